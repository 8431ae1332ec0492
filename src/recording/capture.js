import { convertFramesToMs } from '#app/audio/format.js'
import { packFrames } from '#app/audio/pcm.js'
import { alertsChanged, selectAlerts } from '#app/store/recording-slice.js'
import { createInputHealth } from './input-health.js'
import { selectIsSpaceLow } from './space-estimator.js'
import { createWriteQueue } from './write-queue.js'

const SPACE_CHECK_INTERVAL_MS = 5000
const ALERT_CHECK_INTERVAL_MS = 500

/**
 * Moves audio from the input to `writer` for one Session, and raises alerts on the way.
 * It calls `onEnd(reason)` when it cannot go on; the owner then calls `finish`.
 */
export function startCapture ({ store, clock, inputMonitor, spaceEstimator, writer, onAudio, onProgress, onAlert, onEnd }) {
  const health = createInputHealth({ startMs: clock.getMonotonicMs() })
  const queue = createWriteQueue({ writer, onWritten: reportProgress, onOverflow: () => onEnd('write-failed') })
  let receivedFrameCount = 0
  let nextSpaceCheckMs = SPACE_CHECK_INTERVAL_MS
  let cancelAlertCheck = clock.schedule(pollAlerts, ALERT_CHECK_INTERVAL_MS)

  function reportProgress () {
    onProgress({ elapsedMs: convertFramesToMs(receivedFrameCount), savedMs: convertFramesToMs(writer.frameCount) })
  }

  function updateAlerts () {
    const state = store.getState()
    const alerts = [
      queue.isBehind() && 'slow-storage',
      ...health.listAlerts(clock.getMonotonicMs()),
      selectIsSpaceLow(state) && 'low-space'
    ].filter(Boolean)
    const previousAlerts = selectAlerts(state)
    if (alerts.join() === previousAlerts.join()) return
    store.dispatch(alertsChanged(alerts))
    if (alerts.some(alert => !previousAlerts.includes(alert))) onAlert()
  }

  // The one timer of a recording. It exists because a stalled input delivers no chunk to react to.
  function pollAlerts () {
    cancelAlertCheck = clock.schedule(pollAlerts, ALERT_CHECK_INTERVAL_MS)
    updateAlerts()
  }

  async function checkSpace () {
    nextSpaceCheckMs += SPACE_CHECK_INTERVAL_MS
    const remainingMs = await spaceEstimator.measureRemainingMs() ?? Infinity
    if (remainingMs <= SPACE_CHECK_INTERVAL_MS) onEnd('storage-full')
  }

  function handleChunk ({ left, right, levels, monotonicMs }) {
    const bytes = packFrames(left, right)
    const startFrame = receivedFrameCount
    receivedFrameCount += left.length
    health.addChunk({ frameCount: left.length, levels, monotonicMs })
    if (convertFramesToMs(receivedFrameCount) >= nextSpaceCheckMs) checkSpace()
    updateAlerts()
    queue.push(bytes)
    reportProgress()
    onAudio({ bytes, startFrame, monotonicMs })
  }

  const unsubscribeFromChunks = inputMonitor.chunks.subscribe(handleChunk)
  const unsubscribeFromLosses = inputMonitor.losses.subscribe(onEnd)

  return {
    /** Stops taking audio at once, and resolves to whether all of it was written. */
    finish () {
      unsubscribeFromChunks()
      unsubscribeFromLosses()
      cancelAlertCheck()
      return queue.drain()
    }
  }
}
