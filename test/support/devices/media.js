import { createElement, useImperativeHandle } from 'react'
import { CancelledError } from '#app/common/errors.js'
import { TranscoderError } from '#app/media/transcoder.js'
import { DARK_COLORS } from '#app/styles/colors.js'
import { createWavWriter } from '#app/audio/wav-file.js'
import { BYTES_PER_FRAME, convertMsToFrames } from '#app/audio/format.js'
import { createFakeCamera } from '#dev/media/fake-camera.js'

/**
 * Media devices in memory. A media file here is only its description, which `writeMediaFile` stores:
 * `{ durationMs, channelCount, hasVideo, tags }`. Tests of real files use cli/node/system-transcoder.js.
 */
export function createMediaTestDevices ({ clock, mediaStore, platform }) {
  const writeMediaFile = (path, description) => mediaStore.write(path, 0, new TextEncoder().encode(JSON.stringify(description)))
  const videoSeeksMs = []

  function VideoView ({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ seekTo: positionMs => videoSeeksMs.push(positionMs) }), [])
    return createElement('VideoView', { ...props, testID: 'video-view' })
  }

  return {
    writeMediaFile,
    videoSeeksMs,
    transcoder: createMemoryTranscoder({ mediaStore }),
    mediaPicker: createQueuedMediaPicker({ mediaStore }),
    shareSheet: createRecordingShareSheet({ platform }),
    camera: createFakeCamera({ clock, mediaStore, writeVideo: ({ path, durationMs }) => writeMediaFile(path, { durationMs, channelCount: 0, hasVideo: true }) }),
    titleRenderer: { colors: DARK_COLORS, renderPicture: ({ path }) => mediaStore.write(path, 0, new Uint8Array(8)) },
    CameraView: props => createElement('CameraView', props),
    VideoView
  }
}

/** `commands` lists the arguments of each call. After `holdCommands()`, a command ends only when it is cancelled. */
function createMemoryTranscoder ({ mediaStore }) {
  const commands = []
  let isHolding = false
  const getPath = absolutePath => absolutePath.slice(mediaStore.getAbsolutePath('').length)

  async function readDescription (args) {
    const bytes = await mediaStore.read(getPath(args[args.indexOf('-i') + 1]), 0, 4096)
    try {
      return JSON.parse(new TextDecoder().decode(bytes))
    } catch {
      throw new TranscoderError({ exitCode: 1, log: 'Invalid data found when processing input' })
    }
  }

  async function probe ({ args }) {
    const { durationMs, channelCount = 2, hasVideo = false, tags = {} } = await readDescription(args)
    const common = { duration: durationMs / 1000, start_time: 0, disposition: {} }
    const streams = [
      channelCount > 0 && { ...common, codec_type: 'audio', codec_name: 'aac', sample_rate: 48000, channels: channelCount },
      hasVideo && { ...common, codec_type: 'video', codec_name: 'h264', width: 1920, height: 1080, avg_frame_rate: '30/1', bit_rate: 8e6 }
    ]
    return { format: { ...common, format_name: 'mov', tags }, streams: streams.filter(Boolean).map((stream, index) => ({ ...stream, index })) }
  }

  const waitForCancellation = signal => new Promise((resolve, reject) => signal?.addEventListener('abort', () => reject(new CancelledError())))

  async function runCommand ({ args, signal }) {
    commands.push(args)
    if (isHolding) await waitForCancellation(signal)
    const path = getPath(args.at(-1))
    if (args.at(-2) === 'wav') {
      const writer = createWavWriter({ mediaStore, path })
      await writer.append(new Uint8Array(convertMsToFrames((await readDescription(args)).durationMs) * BYTES_PER_FRAME))
      await writer.finish()
    } else {
      await mediaStore.write(path, 0, new Uint8Array(2000))
    }
    return { log: '' }
  }

  function startStream ({ args, signal }) {
    commands.push(args)
    let end
    const ended = new Promise(resolve => { end = () => resolve({ log: '' }) })
    return { write: async () => {}, end, finished: Promise.race([ended, waitForCancellation(signal)]) }
  }

  return { h264Encoder: 'h264', probe, runCommand, startStream, commands, holdCommands: () => { isHolding = true } }
}

/** The next pick returns what `queueFiles(...paths)` named in the media store. With nothing queued, the user cancels. */
function createQueuedMediaPicker ({ mediaStore }) {
  const queuedFiles = []
  const pickOne = async () => queuedFiles.shift() ?? null
  return {
    pickAudio: async () => queuedFiles.splice(0),
    pickVideo: pickOne,
    pickDocument: pickOne,
    queueFiles: (...paths) => queuedFiles.push(...paths.map(path => ({ uri: mediaStore.getUri(path), name: path.split('/').at(-1), sizeBytes: null })))
  }
}

/** `shares` lists each `{ path, mimeType, saveToFiles }` and `{ text }`. */
export function createRecordingShareSheet ({ platform }) {
  const shares = []
  return {
    shares,
    canSaveToFiles: platform === 'ios',
    shareFile: async file => { shares.push(file) },
    shareText: async text => { shares.push({ text }) }
  }
}
