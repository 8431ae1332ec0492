import { SAMPLE_RATE } from '#app/audio/format.js'
import { SIGNAL_THRESHOLD_DB } from './levels.js'

const STALL_MS = 2000
const SILENCE_MS = 10_000
const CLIP_HOLD_MS = 5000
const DROP_HOLD_MS = 30_000
const LAG_WINDOW_MS = 5000
const MIN_DROP_MS = 80

/**
 * Detects a stalled, silent, clipping or incomplete input during a recording.
 *
 * Lag is clock time minus received audio time. Late delivery raises it only until the input catches up, whereas
 * dropped frames raise it for good, so a drop is a rise of the minimum lag from one window to the next.
 * Comparing neighbouring windows also ignores the slow drift between the mixer's clock and the phone's.
 */
export function createInputHealth ({ startMs }) {
  let receivedFrameCount = 0
  let lastChunkMs = startMs
  let lastSignalMs = startMs
  let lastClipMs = -Infinity
  let lastDropMs = -Infinity
  let lagWindow = null
  let previousMinimumLagMs = Infinity

  function trackLag (monotonicMs) {
    const lagMs = monotonicMs - receivedFrameCount * 1000 / SAMPLE_RATE
    lagWindow ??= { startMs: monotonicMs, minimumLagMs: lagMs }
    lagWindow.minimumLagMs = Math.min(lagWindow.minimumLagMs, lagMs)
    if (monotonicMs - lagWindow.startMs < LAG_WINDOW_MS) return

    if (lagWindow.minimumLagMs - previousMinimumLagMs >= MIN_DROP_MS) lastDropMs = monotonicMs
    previousMinimumLagMs = lagWindow.minimumLagMs
    lagWindow = null
  }

  function addChunk ({ frameCount, levels, monotonicMs }) {
    receivedFrameCount += frameCount
    lastChunkMs = monotonicMs
    if (levels.peakDb >= SIGNAL_THRESHOLD_DB) lastSignalMs = monotonicMs
    if (levels.isClipped) lastClipMs = monotonicMs
    trackLag(monotonicMs)
  }

  function listAlerts (monotonicMs) {
    if (monotonicMs - lastChunkMs >= STALL_MS) return ['stalled']
    return [
      monotonicMs - lastSignalMs >= SILENCE_MS && 'silent',
      monotonicMs - lastClipMs < CLIP_HOLD_MS && 'clipping',
      monotonicMs - lastDropMs < DROP_HOLD_MS && 'dropped-frames'
    ].filter(Boolean)
  }

  return { addChunk, listAlerts }
}
