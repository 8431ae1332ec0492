import pLimit from 'p-limit'
import { convertFramesToMs, convertMsToFrames } from '#app/audio/format.js'
import { CancelledError, UserError } from '#app/common/errors.js'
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

  /** Sets `stream` once the route is known to be safe. */
  async function openStream (request, range) {
    if (request !== currentRequest) return
    await audioOutput.open()
    await avoidUsbRoute(audioOutput)
    if (request !== currentRequest) return
    stream = createPcmStream({
      audioOutput,
      ...range,
      onProgress: frame => onPosition(convertFramesToMs(frame)),
      onEnded,
      onError: error => onError(describeFailure(error))
    })
  }

  async function startStream (request) {
    const source = await request.openSource()
    if (request !== currentRequest) return
    const startFrame = convertMsToFrames(request.startMs)
    const endFrame = Math.min(convertMsToFrames(request.endMs), source.frameCount)
    if (startFrame >= endFrame) return onEnded()

    await runSerially(openStream, request, { source, startFrame, endFrame })
    if (request === currentRequest) await stream.start()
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

  /** Waits for a start in progress, whose own check may have read the route before it changed. An unreadable route counts as USB. */
  async function isStreamingToUsb () {
    const { isUsb } = await runSerially(() => audioOutput.getRoute()).catch(() => ({ isUsb: true }))
    return isUsb && stream !== null
  }

  return { play, pause, isStreamingToUsb }
}

function describeFailure (cause) {
  if (cause instanceof UserError || cause instanceof CancelledError) return cause
  return new UserError('This audio could not be played. Press play to try again.', { code: 'playback-failed', cause })
}
