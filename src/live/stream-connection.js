import { concatBytes } from '@noble/hashes/utils.js'
import { BYTES_PER_SECOND } from '#app/audio/format.js'

const MIN_WRITE_BYTES = BYTES_PER_SECOND / 2
const BITRATE_WINDOW_MS = 4000
const SLOW_LAG_MS = 6000
const MAX_LAG_MS = 20000

/**
 * One connection of a live stream. `addAudio` only queues, so the network cannot delay the recorder.
 * The lag is the audio that FFmpeg has not sent yet. Past MAX_LAG_MS the connection is dropped, which bounds the queue.
 */
export function openStreamConnection ({ encoder, ingest }) {
  const abortController = new AbortController()
  const queuedChunks = []
  const samples = []
  let queuedBytes = 0
  let addedBytes = 0
  let sentMs = 0
  let isWriting = false
  let isEnding = false

  const stream = encoder.connect({ ingest, signal: abortController.signal, onProgress: addSample })
  const getAddedMs = () => addedBytes / BYTES_PER_SECOND * 1000

  function addSample ({ timeMs, sizeBytes }) {
    if (!(timeMs > 0)) return
    sentMs = timeMs
    samples.push({ atMs: getAddedMs(), sizeBytes })
    while (samples.length > 2 && getAddedMs() - samples[1].atMs >= BITRATE_WINDOW_MS) samples.shift()
  }

  async function writeQueuedAudio () {
    if (isWriting) return
    isWriting = true
    while (queuedBytes >= (isEnding ? 1 : MIN_WRITE_BYTES)) {
      queuedBytes = 0
      await stream.write(concatBytes(...queuedChunks.splice(0)))
    }
    isWriting = false
    if (isEnding) stream.end()
  }

  function addAudio (bytes) {
    if (abortController.signal.aborted) return
    queuedChunks.push(bytes.slice())
    queuedBytes += bytes.length
    addedBytes += bytes.length
    if (getAddedMs() - sentMs > MAX_LAG_MS) abortController.abort()
    else writeQueuedAudio()
  }

  /** `bitrateKbps` is what left the phone in the last seconds, so it falls when the network stalls. */
  function getHealth () {
    const elapsedMs = getAddedMs() - samples[0]?.atMs
    const bitrateKbps = elapsedMs > 0 ? Math.round((samples[samples.length - 1].sizeBytes - samples[0].sizeBytes) * 8 / elapsedMs) : 0
    return { sentMs, bitrateKbps, isSlow: getAddedMs() - sentMs > SLOW_LAG_MS }
  }

  /** Sends the queued audio and then closes. */
  function end () {
    isEnding = true
    writeQueuedAudio()
  }

  // A server can repeat the stream key in its refusal, which FFmpeg's log quotes, so the error goes no further.
  return { addAudio, getHealth, end, abort: () => abortController.abort(), closed: stream.finished.then(() => {}, () => {}) }
}
