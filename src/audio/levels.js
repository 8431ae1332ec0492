// The largest 16-bit sample, so that an input with a 16-bit converter also shows its clipping.
const CLIP_LEVEL = 32767 / 32768

/** Sample peak and RMS of each channel (linear, 1 is full scale), and the number of samples at full scale. */
export function measureLevels (left, right) {
  const leftLevels = measureChannel(left)
  const rightLevels = measureChannel(right)
  return {
    leftPeak: leftLevels.peak,
    rightPeak: rightLevels.peak,
    leftRms: leftLevels.rms,
    rightRms: rightLevels.rms,
    clippedSampleCount: leftLevels.clippedSampleCount + rightLevels.clippedSampleCount
  }
}

function measureChannel (samples) {
  const sampleCount = samples.length
  let squareSum = 0
  let peakSquare = 0
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index]
    const square = sample * sample
    squareSum += square
    if (square > peakSquare) peakSquare = square
  }

  const peak = Math.sqrt(peakSquare)
  return {
    peak,
    rms: sampleCount > 0 ? Math.sqrt(squareSum / sampleCount) : 0,
    clippedSampleCount: peak >= CLIP_LEVEL ? countClippedSamples(samples) : 0
  }
}

function countClippedSamples (samples) {
  const clipLevel = CLIP_LEVEL
  let clippedSampleCount = 0
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index]
    if (sample >= clipLevel || sample <= -clipLevel) clippedSampleCount++
  }
  return clippedSampleCount
}
