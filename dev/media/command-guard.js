import path from 'node:path'

const FLAGS = new Set(['-vn', '-an', '-shortest', '-noaccurate_seek', '-show_format', '-show_streams'])
const PLAIN_OPTIONS = new Set([
  '-map', '-map_metadata', '-map_chapters', '-t', '-ss', '-itsoffset', '-itsscale', '-ignore_length', '-frames:v',
  '-c', '-c:a', '-c:v', '-b:a', '-b:v', '-maxrate', '-bufsize', '-ar', '-ac', '-r', '-g', '-pix_fmt', '-colorspace', '-aac_coder',
  '-rf64', '-movflags', '-flvflags', '-rw_timeout', '-rtmp_app', '-rtmp_playpath', '-flush_packets', '-max_interleave_delta'
])
const FILTER_OPTIONS = new Set(['-af', '-vf', '-filter_complex'])

// No format here follows an address in its input. `concat` takes only relative names below its list, unless `-safe` is given.
const FORMATS = new Set(['wav', 'aiff', 'flac', 'mp3', 'aac', 'ogg', 'mov', 'mp4', 'ipod', 'flv', 'mulaw', 's16le', 's24le', 'f32le', 'png_pipe', 'ffmetadata', 'concat'])
// No filter here has an option that names a file.
const FILTERS = new Set([
  'aformat', 'apad', 'aresample', 'asplit', 'astats', 'crop', 'drawbox', 'drawgrid', 'format', 'fps', 'gradients', 'highpass', 'lowpass', 'overlay',
  'pad', 'pan', 'scale', 'setparams', 'setpts', 'setsar', 'showwaves', 'split', 'tpad', 'volume'
])

/**
 * Throws a RangeError unless `args` can touch only files under `rootDirectory`, and stream only to `rtmpPort` on loopback.
 * Every option, format and filter must be listed above, because many of FFmpeg's others open files or addresses.
 */
export function assertConfinedCommand ({ args, rootDirectory, rtmpPort }) {
  if (!Array.isArray(args) || args.some(arg => typeof arg !== 'string')) throw new RangeError('args must be an array of strings')
  const isOwnFile = value => path.isAbsolute(value) && path.resolve(value).startsWith(rootDirectory + path.sep)
  const isReceiver = value => ['127.0.0.1', 'localhost'].some(host => value.startsWith(`rtmp://${host}:${rtmpPort}/`)) && !/[\s@]/.test(value)
  let hasFormat = false

  // Without a format, FFmpeg would choose one by content or extension, and that could be a playlist.
  function assertTarget (isAllowed, description) {
    if (!isAllowed) throw new RangeError(`${description} is neither a file of this phone nor the local stream receiver`)
    if (!hasFormat) throw new RangeError(`${description} needs -f or -format_whitelist`)
    hasFormat = false
  }

  function assertOption (name, value = '') {
    if (name === '-i') return assertTarget(isOwnFile(value), `input "${value}"`)
    if (FILTER_OPTIONS.has(name)) return assertListed(listFilterNames(value), FILTERS, 'filter')
    if (name === '-protocol_whitelist') return assertListed(value.split(','), new Set(['file']), 'protocol')
    if (name !== '-f' && name !== '-format_whitelist') return assertListed([name], PLAIN_OPTIONS, 'option')
    assertListed(value.split(','), FORMATS, 'format')
    hasFormat = true
  }

  for (let index = 0; index < args.length; index++) {
    const arg = args[index]
    if (FLAGS.has(arg)) continue
    if (arg.startsWith('-')) assertOption(arg, args[++index])
    else assertTarget(isOwnFile(arg) || isReceiver(arg), 'the output')
  }
}

function assertListed (names, allowedNames, kind) {
  const name = names.find(name => !allowedNames.has(name))
  if (name !== undefined) throw new RangeError(`${kind} "${name}" is not listed in dev/media/command-guard.js`)
}

function listFilterNames (graph) {
  // Quotes and other escapes could hide a separator from this parser, and since FFmpeg 7 `/option=` reads a file.
  if (/['"]|\\(?!,)|[=:]\s*\//.test(graph)) throw new RangeError(`filter graph "${graph}" has a quote, an escape or a file option`)
  return graph.split(/(?<!\\)[,;]/).map(filter => filter.replace(/\[[\w:]+\]/g, '').split('=')[0])
}
