import { SIGNAL_THRESHOLD_DB } from './levels.js'

const HOLD_MS = 3000
const LOW_SIGNAL_DB = -24

/** Rates the last three seconds of input, so that a gap between two tracks does not change the rating. */
export function createSignalWindow () {
  const lastSeenMs = { clipping: -Infinity, good: -Infinity, low: -Infinity }

  return {
    addLevels ({ peakDb, isClipped }, monotonicMs) {
      if (isClipped) lastSeenMs.clipping = monotonicMs
      if (peakDb >= LOW_SIGNAL_DB) lastSeenMs.good = monotonicMs
      if (peakDb >= SIGNAL_THRESHOLD_DB) lastSeenMs.low = monotonicMs
    },
    /** 'clipping' | 'good' | 'low' | 'none' */
    getSignal: monotonicMs => Object.keys(lastSeenMs).find(signal => monotonicMs - lastSeenMs[signal] < HOLD_MS) ?? 'none'
  }
}
