// Plain, slow versions of the kernels in src/audio/, written for reading. The tests compare the kernels with them.
import { BLOCK_FRAMES } from '#app/audio/level-records.js'

const FULL_SCALE = 2 ** 23
const QUARTER_TAPS = [
  -0.006788, 0.016086, -0.026734, 0.040797, -0.05879, 0.091743, -0.174199, 0.899017,
  0.296885, -0.121061, 0.071993, -0.048166, 0.033807, -0.022146, 0.013134, -0.005578
]
const HALF_TAPS = [-0.008707, 0.020577, -0.034419, 0.0525, -0.075138, 0.114477, -0.202715, 0.633425]

/** The interpolation filters for a quarter, a half and three quarters of the way from sample 7 to sample 8. */
export const PHASE_TAPS = [QUARTER_TAPS, [...HALF_TAPS, ...HALF_TAPS.toReversed()], QUARTER_TAPS.toReversed()]

/** `[left, right]` as arrays of integers. */
export function readSamples (bytes) {
  const buffer = Buffer.from(bytes)
  return [0, 3].map(offset => Array.from({ length: bytes.length / 6 }, (_, frame) => buffer.readIntLE(6 * frame + offset, 3)))
}

export function writeSamples ([left, right]) {
  const buffer = Buffer.alloc(6 * left.length)
  left.forEach((sample, frame) => {
    buffer.writeIntLE(sample, 6 * frame, 3)
    buffer.writeIntLE(right[frame], 6 * frame + 3, 3)
  })
  return new Uint8Array(buffer)
}

function applyBiquad (input, [b0, b1, b2], [a1, a2]) {
  const output = []
  input.forEach((sample, n) => {
    output[n] = b0 * sample + b1 * (input[n - 1] ?? 0) + b2 * (input[n - 2] ?? 0) - a1 * (output[n - 1] ?? 0) - a2 * (output[n - 2] ?? 0)
  })
  return output
}

/** ITU-R BS.1770-4, tables 1 and 2. The result is in units of full scale. */
export function applyKWeighting (samples) {
  const shelved = applyBiquad(samples, [1.53512485958697, -2.69169618940638, 1.19839281085285], [-1.69065929318241, 0.73248077421585])
  return applyBiquad(shelved, [1, -2, 1], [-1.99004745483398, 0.99007225036621]).map(sample => sample / FULL_SCALE)
}

/** The largest magnitude from each sample up to the next, in units of full scale. */
export function listTruePeaks (samples) {
  return samples.map((sample, n) => {
    const interpolated = PHASE_TAPS.map(taps => taps.reduce((sum, tap, index) => sum + tap * (samples[Math.abs(n - 7 + index)] ?? 0), 0))
    return Math.max(...[sample, ...interpolated].map(Math.abs)) / FULL_SCALE
  })
}

/** The limiter's envelope at each block boundary, from the block peaks. */
export function listEnvelopeLevels (peaks) {
  const slideWindow = (getValue, select, direction) => block => select(...[0, 1, 2, 3].map(distance => getValue(block + direction * distance)))
  const getFastLevel = slideWindow(slideWindow(block => peaks[block] ?? 0, Math.max, 1), Math.min, -1)
  const getSustainedLevel = slideWindow(slideWindow(getFastLevel, Math.min, 1), Math.max, -1)
  const slowInputs = peaks.map((_, block) => Math.max(getSustainedLevel(block), getFastLevel(block) / 2))
  const levels = peaks.map((_, block) => {
    const releasedLevels = slowInputs.slice(0, block + 1).map((level, earlierBlock) => level * 10 ** (-(block - earlierBlock) / 20))
    return Math.max(getFastLevel(block), ...releasedLevels)
  })
  return [...levels, 0].map((level, block) => Math.max(level, levels[block - 1] ?? 0))
}

export function applyGainRamps (samples, gains) {
  return samples.map((sample, frame) => {
    const block = Math.floor(frame / BLOCK_FRAMES)
    return Math.round(sample * (gains[block] + (gains[block + 1] - gains[block]) * (frame % BLOCK_FRAMES) / BLOCK_FRAMES))
  })
}
