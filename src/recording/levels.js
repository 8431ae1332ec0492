import { convertGainToDb } from '#app/audio/decibels.js'
import { measureLevels } from '#app/audio/levels.js'

export const FLOOR_DB = -96

/** Below this peak an input counts as silent. It is well above the noise floor of an analogue mixer. */
export const SIGNAL_THRESHOLD_DB = -54

// A mastered track can touch full scale for a sample or two. A converter that overloads stays there.
const MIN_CLIPPED_SAMPLE_COUNT = 6

export const convertLevelToDb = level => Math.max(FLOOR_DB, convertGainToDb(level))

/** Peak and RMS of one chunk in dBFS, per channel and for both. `power` is the mean square of both channels. */
export function measureChunkLevels (left, right) {
  const { leftPeak, rightPeak, leftRms, rightRms, clippedSampleCount } = measureLevels(left, right)
  const power = (leftRms ** 2 + rightRms ** 2) / 2
  return {
    left: { peakDb: convertLevelToDb(leftPeak), rmsDb: convertLevelToDb(leftRms) },
    right: { peakDb: convertLevelToDb(rightPeak), rmsDb: convertLevelToDb(rightRms) },
    peakDb: convertLevelToDb(Math.max(leftPeak, rightPeak)),
    rmsDb: convertLevelToDb(Math.sqrt(power)),
    power,
    isClipped: clippedSampleCount >= MIN_CLIPPED_SAMPLE_COUNT
  }
}

export const SILENT_LEVELS = measureChunkLevels(new Float32Array(0), new Float32Array(0))
