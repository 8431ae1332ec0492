import { convertGainToDb } from '#app/audio/decibels.js'
import { measureLevels } from '#app/audio/levels.js'

export const FLOOR_DB = -96

/** Below this peak an input counts as silent. It is well above the noise floor of an analogue mixer. */
export const SIGNAL_THRESHOLD_DB = -54

// A mastered track can touch full scale for a sample or two. A converter that overloads stays there.
const MIN_CLIPPED_SAMPLE_COUNT = 6

const convertLevelToDb = level => Math.max(FLOOR_DB, convertGainToDb(level))

/** Peak and RMS of one chunk in dBFS. `power` is the mean square of both channels. */
export function measureChunkLevels (left, right) {
  const { leftPeak, rightPeak, leftRms, rightRms, clippedSampleCount } = measureLevels(left, right)
  return {
    left: { peakDb: convertLevelToDb(leftPeak), rmsDb: convertLevelToDb(leftRms) },
    right: { peakDb: convertLevelToDb(rightPeak), rmsDb: convertLevelToDb(rightRms) },
    peakDb: convertLevelToDb(Math.max(leftPeak, rightPeak)),
    power: (leftRms ** 2 + rightRms ** 2) / 2,
    isClipped: clippedSampleCount >= MIN_CLIPPED_SAMPLE_COUNT
  }
}

/** The RMS of several chunks together. */
export function averageRmsDb (chunkLevels) {
  const powerSum = chunkLevels.reduce((sum, levels) => sum + levels.power, 0)
  return convertLevelToDb(Math.sqrt(powerSum / Math.max(1, chunkLevels.length)))
}
