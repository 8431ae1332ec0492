import { BYTES_PER_FRAME, convertMsToFrames } from '#app/audio/format.js'
import { unpackFrames } from '#app/audio/pcm.js'

// Each ended buffer reports the position, so the buffer length is also its resolution.
const BUFFER_FRAME_COUNT = convertMsToFrames(100)
const READ_FRAME_COUNT = 5 * BUFFER_FRAME_COUNT
// Covers a JavaScript thread that a render or a page change keeps busy.
const READ_AHEAD_FRAME_COUNT = 6 * READ_FRAME_COUNT

/**
 * Feeds the frames from `startFrame` to `endFrame` of an AudioSource to an open AudioOutput.
 * The output's events drive the reads, because Android suspends timers in the background.
 */
export function createPcmStream ({ audioOutput, source, startFrame, endFrame, onProgress, onEnded, onError }) {
  let playedFrame = startFrame
  let queuedFrame = startFrame
  let isReading = false
  let isStopped = false
  const queuedFrameCounts = []
  const unsubscribe = audioOutput.subscribe(event => {
    if (event.type === 'bufferEnded') handleBufferEnded()
  })

  async function enqueueNextChunk () {
    const frameCount = Math.min(READ_FRAME_COUNT, endFrame - queuedFrame)
    const bytes = await source.readFrames(queuedFrame, frameCount)
    if (isStopped) return
    if (bytes.length !== frameCount * BYTES_PER_FRAME) {
      throw new Error(`readFrames(${queuedFrame}, ${frameCount}) returned ${bytes.length} bytes`)
    }

    const { left, right } = unpackFrames(bytes)
    for (let offset = 0; offset < frameCount; offset += BUFFER_FRAME_COUNT) {
      const end = Math.min(offset + BUFFER_FRAME_COUNT, frameCount)
      queuedFrameCounts.push(end - offset)
      audioOutput.enqueue({ left: left.subarray(offset, end), right: right.subarray(offset, end) })
    }
    queuedFrame += frameCount
  }

  const needsAudio = () => !isStopped && queuedFrame < endFrame && queuedFrame - playedFrame < READ_AHEAD_FRAME_COUNT

  async function fillQueue () {
    if (isReading) return
    isReading = true
    try {
      while (needsAudio()) await enqueueNextChunk()
    } catch (error) {
      if (!isStopped) onError(error)
    } finally {
      isReading = false
    }
  }

  function handleBufferEnded () {
    playedFrame += queuedFrameCounts.shift()
    onProgress(playedFrame)
    if (playedFrame === endFrame) onEnded()
    else fillQueue()
  }

  return {
    /** Resolves when the first audio is queued. Later failures go to `onError`. */
    async start () {
      await enqueueNextChunk()
      fillQueue()
    },

    stop () {
      isStopped = true
      unsubscribe()
      audioOutput.clear()
    }
  }
}
