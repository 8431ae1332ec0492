/** Frames that the 16-tap interpolation filter needs on each side. */
export const CONTEXT_FRAMES = 8

/**
 * Each phase of the filter equals linear interpolation plus a filter on the second difference. So an interpolated
 * value exceeds its larger neighbour by at most this factor times the largest |second difference| in its window.
 */
export const CURVATURE_FACTOR = 0.42

/**
 * Kernel: oversamples one channel 4 times from `startFrame` to `endFrame`, and returns the larger of its peak and
 * `knownPeak`, in 24-bit units. `halfWords` is an Int16Array over s24le stereo frames, with context on both sides.
 * `maxOvershoot` bounds how far an interpolated value can exceed its neighbours.
 *
 * The taps are a least-squares fit to a 32-tap Kaiser-windowed sinc. They follow content above 18 kHz more closely than
 * the 12 taps of BS.1770 Annex 2, which under-read noise by more than the limiter's margin. The window lives in locals
 * and mirrored taps are folded, because Hermes has no JIT.
 */
export function measureTruePeak ({ halfWords, channel, startFrame, endFrame, knownPeak, maxOvershoot }) {
  const shift = channel === 0 ? 8 : 0
  const firstIndex = (startFrame + CONTEXT_FRAMES) * 3 + channel
  const endIndex = (endFrame + CONTEXT_FRAMES) * 3 + channel
  const gateSquare = Math.max(0, knownPeak - maxOvershoot) ** 2
  let peakSquare = knownPeak * knownPeak
  let x1 = 0; let x2 = 0; let x3 = 0; let x4 = 0; let x5 = 0; let x6 = 0; let x7 = 0; let x8 = 0
  let x9 = 0; let x10 = 0; let x11 = 0; let x12 = 0; let x13 = 0; let x14 = 0; let x15 = 0

  for (let index = firstIndex - 15 * 3; index < endIndex; index += 3) {
    const x0 = x1
    x1 = x2; x2 = x3; x3 = x4; x4 = x5; x5 = x6; x6 = x7; x7 = x8
    x8 = x9; x9 = x10; x10 = x11; x11 = x12; x12 = x13; x13 = x14; x14 = x15
    x15 = (((halfWords[index] & 0xffff) | (halfWords[index + 1] << 16)) << shift) >> 8
    if (index < firstIndex || (x7 * x7 < gateSquare && x8 * x8 < gateSquare)) continue

    const sum0 = x0 + x15; const sum1 = x1 + x14; const sum2 = x2 + x13; const sum3 = x3 + x12
    const sum4 = x4 + x11; const sum5 = x5 + x10; const sum6 = x6 + x9; const sum7 = x7 + x8
    const half = -0.008707 * sum0 + 0.020577 * sum1 - 0.034419 * sum2 + 0.0525 * sum3 -
      0.075138 * sum4 + 0.114477 * sum5 - 0.202715 * sum6 + 0.633425 * sum7
    const halfSquare = half * half
    if (x7 * x7 > peakSquare) peakSquare = x7 * x7
    if (halfSquare > peakSquare) peakSquare = halfSquare
    // Within a quarter of a sample of its peak, a band-limited signal falls by at most 3 dB.
    if (halfSquare + halfSquare < peakSquare) continue

    // The phases at 1/4 and 3/4 mirror each other: they are `even + odd` and `even - odd`.
    const even = -0.006183 * sum0 + 0.01461 * sum1 - 0.02444 * sum2 + 0.037302 * sum3 -
      0.053478 * sum4 + 0.081868 * sum5 - 0.14763 * sum6 + 0.597951 * sum7
    const odd = -0.000605 * (x0 - x15) + 0.001476 * (x1 - x14) - 0.002294 * (x2 - x13) + 0.003495 * (x3 - x12) -
      0.005312 * (x4 - x11) + 0.009875 * (x5 - x10) - 0.026569 * (x6 - x9) + 0.301066 * (x7 - x8)
    const quarter = even * odd > 0 ? even + odd : even - odd
    if (quarter * quarter > peakSquare) peakSquare = quarter * quarter
  }
  return Math.sqrt(peakSquare)
}
