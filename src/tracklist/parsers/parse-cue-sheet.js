import { CUE_FRAMES_PER_SECOND } from '../format-tracklist.js'

const COMMAND_PATTERN = /^(\w+)\s*(.*)$/
const INDEX_PATTERN = /^(\d+)\s+(\d+):(\d\d?):(\d\d?)$/
const IGNORED_COMMANDS = ['REM', 'FILE', 'CATALOG', 'CDTEXTFILE', 'FLAGS', 'ISRC', 'PREGAP', 'POSTGAP', 'SONGWRITER']

export const isCueSheet = text => /^[ \t]*TRACK[ \t]+\d+[ \t]+AUDIO\b/im.test(text)

/** From the first quote to the last, because most programs leave inner quotes (12" Mix) unescaped. */
function readQuotedText (text) {
  return (/^"(.*)"/.exec(text)?.[1] ?? text).replace(/\\"/g, '"')
}

/** rekordbox writes hh:mm:ss where the standard has mm:ss:ff. Returns null for a field that is out of range. */
function convertIndexToMs ([first, second, third], { isRekordbox }) {
  if (second >= 60 || third >= (isRekordbox ? 60 : CUE_FRAMES_PER_SECOND)) return null
  return isRekordbox
    ? ((first * 60 + second) * 60 + third) * 1000
    : Math.round((first * 60 + second + third / CUE_FRAMES_PER_SECOND) * 1000)
}

export function parseCueSheet (text) {
  const isRekordbox = /^[ \t]*REM[ \t]+RECORDED_BY[ \t]+"?rekordbox/im.test(text)
  const entries = []
  const skippedLines = []
  // TITLE and PERFORMER before the first TRACK describe the set, and are read into this unlisted entry.
  let entry = {}

  /** Returns whether the line was understood. */
  function readIndex (argumentText) {
    const [indexNumber, ...fields] = INDEX_PATTERN.exec(argumentText)?.slice(1).map(Number) ?? []
    const atMs = indexNumber === undefined ? null : convertIndexToMs(fields, { isRekordbox })
    if (indexNumber === 1) entry.atMs = atMs
    return atMs !== null
  }

  for (const line of text.split('\n').map(line => line.trim()).filter(Boolean)) {
    const [, word = '', argumentText] = COMMAND_PATTERN.exec(line) ?? []
    const command = word.toUpperCase()
    if (command === 'TRACK') {
      entry = { atMs: null, artist: '', title: '' }
      entries.push(entry)
    } else if (command === 'TITLE') {
      entry.title = readQuotedText(argumentText)
    } else if (command === 'PERFORMER') {
      entry.artist = readQuotedText(argumentText)
    } else if (command === 'INDEX' ? !readIndex(argumentText) : !IGNORED_COMMANDS.includes(command)) {
      skippedLines.push(line)
    }
  }

  // In a sheet with one audio file per track, every index counts from the start of its own file.
  const hasOffsets = entries.length === 1 || entries.some(({ atMs }) => atMs > 0)
  return {
    formatName: isRekordbox ? 'rekordbox cue sheet' : 'Cue sheet',
    entries: hasOffsets ? entries : entries.map(untimedEntry => ({ ...untimedEntry, atMs: null })),
    skippedLines
  }
}
