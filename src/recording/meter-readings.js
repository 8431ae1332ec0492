import { FLOOR_DB, SIGNAL_THRESHOLD_DB, averageRmsDb } from './levels.js'

// Long enough to read a peak, and for a gap between two tracks not to count as a lost signal.
const HOLD_MS = 3000
const LOW_SIGNAL_DB = -24

/**
 * What the meters show. `left` and `right` hold the latest RMS and the held peak; `peakDb` and `rmsDb` cover both
 * channels over the hold time; `signal` is 'none', 'low', 'good' or 'clipping'.
 */
function createReadings (heldLevels) {
  const readChannel = channel => ({
    rmsDb: heldLevels.at(-1)?.[channel].rmsDb ?? FLOOR_DB,
    peakDb: Math.max(FLOOR_DB, ...heldLevels.map(levels => levels[channel].peakDb))
  })
  const left = readChannel('left')
  const right = readChannel('right')
  const peakDb = Math.max(left.peakDb, right.peakDb)
  return { left, right, peakDb, rmsDb: averageRmsDb(heldLevels), signal: rateSignal(peakDb, heldLevels) }
}

function rateSignal (peakDb, heldLevels) {
  if (heldLevels.some(levels => levels.isClipped)) return 'clipping'
  if (peakDb >= LOW_SIGNAL_DB) return 'good'
  return peakDb >= SIGNAL_THRESHOLD_DB ? 'low' : 'none'
}

export const SILENT_READINGS = createReadings([])

export function createLevelHistory () {
  let entries = []

  return {
    addLevels: (levels, monotonicMs) => { entries.push({ levels, monotonicMs }) },
    getReadings (monotonicMs) {
      entries = entries.filter(entry => monotonicMs - entry.monotonicMs < HOLD_MS)
      return createReadings(entries.map(entry => entry.levels))
    }
  }
}
