import { convertDbToGain } from '#app/audio/decibels.js'
import { convertToGraphLufs } from './loudness-graph.js'
import { DRIVE_STEP_DB } from './loudness-response.js'
import { MAX_GAIN_DB, TARGET_LUFS, getThresholdDb } from './master-settings.js'

const MAX_COMFORTABLE_MAKE_UP_DB = 9
// The last decibels of make-up add almost no loudness, so the offered target stays well under the warning.
const OFFERED_MAKE_UP_DB = 4.5
const TARGET_TOLERANCE_LU = 0.05
const MIN_SHOWN_REDUCTION_DB = 0.05
const BISECTION_COUNT = 20

const MAX_MAKE_UP_DB_BY_EFFORT = { light: 1, moderate: 3, heavy: MAX_COMFORTABLE_MAKE_UP_DB, extreme: Infinity }

/**
 * What a render with these settings will do, from the source's loudness response. It is quick enough for a slider.
 * `makeUpDb` is the loudness that the limiter removes and the gain restores. `effort` is 'none' or a key of the table above.
 * `lowerTargetLufs` is a gentler target when the make-up passes 9 dB and one exists, else null.
 */
export function planMaster ({ response, targetLufs, ceilingDb }) {
  const solution = solveGain({ response, targetLufs, ceilingDb })
  const { gainDb, thresholdDb, predictedLufs, makeUpDb } = solution
  const peakReductionDb = Math.max(0, response.source.truePeakDb + gainDb - thresholdDb)
  const { drive, offsetDb } = findNearestDrive(response, gainDb - thresholdDb)

  return {
    ...solution,
    peakReductionDb,
    isTargetReached: predictedLufs >= targetLufs - TARGET_TOLERANCE_LU,
    effort: peakReductionDb < MIN_SHOWN_REDUCTION_DB ? 'none' : Object.keys(MAX_MAKE_UP_DB_BY_EFFORT).find(effort => makeUpDb <= MAX_MAKE_UP_DB_BY_EFFORT[effort]),
    lowerTargetLufs: makeUpDb > MAX_COMFORTABLE_MAKE_UP_DB ? findLowerTarget({ response, targetLufs, ceilingDb }) : null,
    graphLufs: drive.graphEnergies.map(energy => convertToGraphLufs(energy * convertDbToGain(thresholdDb + offsetDb) ** 2))
  }
}

/** Starts from gain = target - measured, and bisects for the make-up. */
function solveGain ({ response, targetLufs, ceilingDb }) {
  const sourceLufs = response.source.integratedLufs
  const thresholdDb = getThresholdDb(ceilingDb)
  const predictLufs = gainDb => thresholdDb + interpolateLufs(response, gainDb - thresholdDb)

  let lowGainDb = Math.min(targetLufs - sourceLufs, MAX_GAIN_DB)
  let gainDb = lowGainDb - thresholdDb <= response.firstDriveDb ? lowGainDb : MAX_GAIN_DB
  for (let count = 0; count < BISECTION_COUNT; count++) {
    const middleGainDb = (lowGainDb + gainDb) / 2
    if (predictLufs(middleGainDb) < targetLufs) lowGainDb = middleGainDb
    else gainDb = middleGainDb
  }

  const predictedLufs = predictLufs(gainDb)
  return { gainDb, thresholdDb, predictedLufs, makeUpDb: Math.max(0, sourceLufs + gainDb - predictedLufs) }
}

function findLowerTarget ({ response, targetLufs, ceilingDb }) {
  const { minimum, step } = TARGET_LUFS
  for (let lowerLufs = Math.ceil(targetLufs / step - 1) * step; lowerLufs >= minimum; lowerLufs -= step) {
    const { makeUpDb } = solveGain({ response, targetLufs: lowerLufs, ceilingDb })
    if (makeUpDb <= (lowerLufs === minimum ? MAX_COMFORTABLE_MAKE_UP_DB : OFFERED_MAKE_UP_DB)) return lowerLufs
  }
  return null
}

function interpolateLufs ({ firstDriveDb, drives }, driveDb) {
  if (driveDb <= firstDriveDb) return drives[0].integratedLufs + driveDb - firstDriveDb
  const position = (driveDb - firstDriveDb) / DRIVE_STEP_DB
  const lower = drives[Math.floor(position)]
  const upper = drives[Math.floor(position) + 1] ?? lower
  return lower.integratedLufs + (upper.integratedLufs - lower.integratedLufs) * (position % 1)
}

/** The measured drive nearest to `driveDb`, and the loudness difference between the two. */
function findNearestDrive (response, driveDb) {
  const drive = response.drives[Math.max(0, Math.round((driveDb - response.firstDriveDb) / DRIVE_STEP_DB))]
  return { drive, offsetDb: interpolateLufs(response, driveDb) - drive.integratedLufs }
}
