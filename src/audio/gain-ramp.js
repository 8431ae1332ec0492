/**
 * Multiplies a stereo block in place by the part of a gain ramp that overlaps it.
 * The ramp starts at `startIndex` of the block, which may be negative, and lasts `frameCount` frames.
 *
 * With the angle a running from 0 to π/2, a rising ramp is sin(a) for `equalPower` and sin²(a) for `raisedCosine`.
 * The loop rotates a unit vector instead of calling Math.sin, since a call per sample is slow on Hermes.
 */
export function applyGainRamp ({ left, right }, { curve, isRising, startIndex, frameCount }) {
  const firstIndex = Math.max(0, startIndex)
  const endIndex = Math.min(left.length, startIndex + frameCount)
  const isSquared = curve === 'raisedCosine'

  const angleStep = (isRising ? 1 : -1) * Math.PI / 2 / frameCount
  const firstAngle = (isRising ? 0 : Math.PI / 2) + (firstIndex - startIndex + 0.5) * angleStep
  const stepSine = Math.sin(angleStep)
  const stepCosine = Math.cos(angleStep)
  let sine = Math.sin(firstAngle)
  let cosine = Math.cos(firstAngle)

  for (let index = firstIndex; index < endIndex; index++) {
    const gain = isSquared ? sine * sine : sine
    left[index] *= gain
    right[index] *= gain
    const nextSine = sine * stepCosine + cosine * stepSine
    cosine = cosine * stepCosine - sine * stepSine
    sine = nextSine
  }
}

/** Adds the stereo block `source` into `target`, from `startIndex` of the target. */
export function addFrames (target, source, startIndex) {
  const { left: targetLeft, right: targetRight } = target
  const { left, right } = source
  for (let index = 0, length = left.length; index < length; index++) {
    targetLeft[startIndex + index] += left[index]
    targetRight[startIndex + index] += right[index]
  }
}
