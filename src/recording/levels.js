const FLOOR_DB = -96

/** Below this peak an input counts as silent. It is well above the noise floor of an analogue mixer. */
export const SIGNAL_THRESHOLD_DB = -54

// A mastered track can touch full scale for one sample. A converter that overloads stays there.
const CLIP_AMPLITUDE = 0.999
const CLIP_RUN_LENGTH = 3

export const SILENT_LEVELS = combineChannels(measureChannel([]), measureChannel([]))

export function convertPowerToDb (power) {
  return Math.max(FLOOR_DB, 10 * Math.log10(power))
}

/** Peak and RMS of one chunk in dBFS, per channel and for both. `power` is the mean square of both channels. */
export function measureLevels (left, right) {
  return combineChannels(measureChannel(left), measureChannel(right))
}

function combineChannels (left, right) {
  const power = (left.power + right.power) / 2
  return {
    left,
    right,
    power,
    peakDb: Math.max(left.peakDb, right.peakDb),
    rmsDb: convertPowerToDb(power),
    isClipped: left.isClipped || right.isClipped
  }
}

function measureChannel (samples) {
  const sampleCount = samples.length
  let peakSquare = 0
  let squareSum = 0
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index]
    const square = sample * sample
    squareSum += square
    if (square > peakSquare) peakSquare = square
  }
  const power = squareSum / Math.max(1, sampleCount)
  return {
    power,
    peakDb: convertPowerToDb(peakSquare),
    rmsDb: convertPowerToDb(power),
    isClipped: peakSquare >= CLIP_AMPLITUDE ** 2 && hasClippedRun(samples)
  }
}

function hasClippedRun (samples) {
  let runLength = 0
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index]
    runLength = sample >= CLIP_AMPLITUDE || sample <= -CLIP_AMPLITUDE ? runLength + 1 : 0
    if (runLength === CLIP_RUN_LENGTH) return true
  }
  return false
}
