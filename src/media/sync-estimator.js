const WINDOW_MS = 20000
// Clocks differ by about 100 ppm. Far more than that is a dropout, which stretching the video would not repair.
const MAX_DRIFT_PPM = 2000

/**
 * Measures the offset between audio and video from samples of both clocks against host time.
 *
 * A sample gives the host time at which each clock read zero. Late callbacks and stale readings can only make that time
 * later, so the earliest value of a window is the best one. The first window gives the offset, and the last the drift.
 */
export function createSyncEstimator () {
  let firstWindow = null
  let lastFullWindow = null
  let currentWindow = null

  /** `audioMs` was the audio position at `audioHostMs`, and `videoMs` the video position at `videoHostMs`. */
  function addSample ({ audioMs, audioHostMs, videoMs, videoHostMs }) {
    if (!(videoMs > 0)) return
    if (!currentWindow || videoMs - currentWindow.startMs >= WINDOW_MS) {
      lastFullWindow = currentWindow
      currentWindow = { startMs: videoMs, audioOriginMs: Infinity, videoOriginMs: Infinity }
      firstWindow ??= currentWindow
    }
    currentWindow.audioOriginMs = Math.min(currentWindow.audioOriginMs, audioHostMs - audioMs)
    currentWindow.videoOriginMs = Math.min(currentWindow.videoOriginMs, videoHostMs - videoMs)
  }

  /** Session fields, or null before the first sample. */
  function getEstimate () {
    if (!firstWindow) return null
    const getOffsetMs = ({ audioOriginMs, videoOriginMs }) => videoOriginMs - audioOriginMs
    const spanMs = (lastFullWindow ?? firstWindow).startMs - firstWindow.startMs
    const driftPpm = spanMs > 0 ? (getOffsetMs(lastFullWindow) - getOffsetMs(firstWindow)) / spanMs * 1e6 : 0
    return { videoOffsetMs: Math.round(getOffsetMs(firstWindow)), videoDriftPpm: Math.abs(driftPpm) > MAX_DRIFT_PPM ? 0 : Math.round(driftPpm * 100) / 100 }
  }

  return { addSample, getEstimate }
}
