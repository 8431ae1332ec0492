import { BYTES_PER_FRAME, BYTES_PER_SECOND, SAMPLE_RATE } from '#app/audio/format.js'
import { RESERVED_BYTES } from '#app/files/free-space.js'
import { getSessionDirectory } from '#app/library/session-record.js'
import { createSyncEstimator } from './sync-estimator.js'
import { VIDEO_FILE_NAME } from './video-sync.js'

export const VIDEO_BITS_PER_SECOND = 8e6

// Filming stops while there is still room for an hour of audio.
const MIN_FREE_BYTES = RESERVED_BYTES + 3600 * BYTES_PER_SECOND
const CHECKPOINT_INTERVAL_MS = 10000

/**
 * Films one recording. Nothing here throws into the recorder: a failure ends the capture, and `onStop(reason)` says why.
 * The reason is null when the recording itself ended. `finished` resolves once the video file is closed.
 * The camera writes one file at a time, so filming starts after `previousCaptureFinished`.
 */
export function startVideoCapture ({ sessionId, previousCaptureFinished, camera, cameraAccess, mediaStore, library, clock, onStop }) {
  const estimator = createSyncEstimator()
  let recording = null
  let isStopped = false
  let stopReason = null
  let nextCheckpointMs = 0
  let resolveStop
  const stopRequested = new Promise(resolve => { resolveStop = resolve })

  function stop (reason) {
    if (isStopped) return
    isStopped = true
    stopReason = reason
    resolveStop()
    onStop(reason)
  }

  const saveFields = fields => library.updateSession(sessionId, session => { Object.assign(session, fields) })

  async function checkFreeSpace () {
    if (await mediaStore.getFreeBytes() < MIN_FREE_BYTES) stop('space')
  }

  async function recordVideo (cameraOpened) {
    const cameraStatus = await cameraOpened
    if (cameraStatus !== 'ready') return stop(cameraStatus === 'denied' ? 'permission' : 'camera')
    await previousCaptureFinished
    await checkFreeSpace()
    if (isStopped) return

    const path = `${getSessionDirectory(library.getSession(sessionId))}/${VIDEO_FILE_NAME}`
    // A failed save stays in the store, and the library's next save repeats it.
    await Promise.allSettled([saveFields({ pendingVideoPath: path })])
    recording = await camera.startRecording({ path })
    await Promise.race([recording.finished, stopRequested])
    stop('camera')
    await recording.stop()
    await recording.finished
  }

  async function runCapture () {
    const cameraHold = cameraAccess.hold()
    await recordVideo(cameraHold.opened).catch(() => stop('camera'))
    await Promise.allSettled([saveFields({ ...estimator.getEstimate(), videoStopReason: stopReason }), cameraHold.release()])
  }

  /** Takes the recorder's `audio` events, which also serve as the timer: Android suspends real ones in the background. */
  function handleAudio ({ bytes, startFrame, monotonicMs }) {
    if (!recording || isStopped) return
    const audioMs = (startFrame + bytes.length / BYTES_PER_FRAME) * 1000 / SAMPLE_RATE
    estimator.addSample({ audioMs, audioHostMs: monotonicMs, videoMs: recording.getRecordedMs(), videoHostMs: clock.getMonotonicMs() })

    const estimate = estimator.getEstimate()
    if (audioMs < nextCheckpointMs || !estimate) return
    nextCheckpointMs = audioMs + CHECKPOINT_INTERVAL_MS
    Promise.allSettled([saveFields(estimate), checkFreeSpace()])
  }

  return { handleAudio, stop, finished: runCapture() }
}
