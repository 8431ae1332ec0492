import pLimit from 'p-limit'
import { convertFramesToMs, convertMsToFrames } from '#app/audio/format.js'
import { UserError } from '#app/common/errors.js'
import { avoidUsbRoute } from './audio-output.js'
import { createPcmStream } from './pcm-stream.js'

/**
 * Starts and stops the sound of one AudioSource at a time. The latest request wins.
 * `onStatus` receives 'loading', 'playing' or 'paused'.
 */
export function createTransport ({ audioOutput, onStatus, onPosition, onEnded, onError }) {
  const runSerially = pLimit(1)
  let currentRequest = null
  let stream = null

  function stopStream () {
    stream?.stop()
    stream = null
  }

  async function startStream (request) {
    const source = await request.openSource()
    await runSerially(async () => {
      if (request !== currentRequest) return
      await audioOutput.open()
      await avoidUsbRoute(audioOutput)
    })
    if (request !== currentRequest) return

    const startFrame = convertMsToFrames(request.startMs)
    const endFrame = Math.min(convertMsToFrames(request.endMs), source.frameCount)
    if (startFrame >= endFrame) return onEnded()
    stream = createPcmStream({
      audioOutput,
      source,
      startFrame,
      endFrame,
      onProgress: frame => onPosition(convertFramesToMs(frame)),
      onEnded,
      onError: error => onError(describeFailure(error))
    })
    await stream.start()
    if (request === currentRequest) onStatus('playing')
  }

  /** `request` is `{ openSource, startMs, endMs }`. A request that a later one replaced never rejects. */
  async function play (request) {
    stopStream()
    currentRequest = request
    onStatus('loading')
    try {
      await startStream(request)
    } catch (error) {
      if (request !== currentRequest) return
      await pause()
      throw describeFailure(error)
    }
  }

  /** The sound stops at once. Resolves when the output is released. */
  function pause () {
    if (currentRequest) {
      stopStream()
      currentRequest = null
      onStatus('paused')
      // The queue is already empty, so an output that fails to close is still silent.
      runSerially(() => audioOutput.close()).catch(() => {})
    }
    return runSerially(() => {})
  }

  return { play, pause, isStreaming: () => stream !== null }
}

function describeFailure (cause) {
  if (cause instanceof UserError) return cause
  return new UserError('This audio could not be played. Press play to try again.', { code: 'playback-failed', cause })
}
