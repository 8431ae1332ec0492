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
export function startCapture ({ store, clock, inputMonitor, spaceEstimator, writer, reclaimSpace, onAudio, onProgress, onAlert, onEnd }) {
  const health = createInputHealth({ startMs: clock.getMonotonicMs() })
  const queue = createWriteQueue({ writer, onWritten: reportProgress, onOverflow: () => onEnd('write-failed') })
  let receivedFrameCount = 0
  let nextSpaceCheckMs = SPACE_CHECK_INTERVAL_MS
  let cancelAlertCheck = clock.schedule(pollAlerts, ALERT_CHECK_INTERVAL_MS)
  let lastPollMs = clock.getMonotonicMs()

  function reportProgress () {
    onProgress({ elapsedMs: convertFramesToMs(receivedFrameCount), savedMs: convertFramesToMs(writer.frameCount) })
  }

  function updateAlerts (monotonicMs) {
    const state = store.getState()
    const alerts = [
      queue.isBehind() && 'slow-storage',
      ...health.listAlerts(monotonicMs),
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
    const monotonicMs = clock.getMonotonicMs()
    // A late timer means that the JavaScript thread was blocked, so chunks may be queued behind this call.
    const isLate = monotonicMs - lastPollMs > 2 * ALERT_CHECK_INTERVAL_MS
    lastPollMs = monotonicMs
    if (!isLate) updateAlerts(monotonicMs)
  }

  const hasSpace = async () => (await spaceEstimator.measureRemainingMs() ?? Infinity) > SPACE_CHECK_INTERVAL_MS

  async function checkSpace () {
    nextSpaceCheckMs += SPACE_CHECK_INTERVAL_MS
    if (await hasSpace()) return
    await reclaimSpace()
    if (!await hasSpace()) onEnd('storage-full')
  }

  function handleChunk ({ left, right, levels, monotonicMs }) {
    const bytes = packFrames(left, right)
    const startFrame = receivedFrameCount
    receivedFrameCount += left.length
    // The write comes first, because the calls after it reach the store's and the pages' listeners, which can throw.
    queue.push(bytes)
    onAudio({ bytes, startFrame, monotonicMs })
    health.addChunk({ frameCount: left.length, levels, monotonicMs })
    if (convertFramesToMs(receivedFrameCount) >= nextSpaceCheckMs) checkSpace()
    updateAlerts(monotonicMs)
    reportProgress()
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
