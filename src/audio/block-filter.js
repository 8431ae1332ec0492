import { BLOCK_FRAMES } from './level-records.js'
import { FULL_SCALE, WORDS_PER_FRAME_PAIR } from './pcm.js'

export const GROUP_FRAMES = 24
export const GROUPS_PER_BLOCK = BLOCK_FRAMES / GROUP_FRAMES

const WORDS_PER_GROUP = GROUP_FRAMES / 2 * WORDS_PER_FRAME_PAIR
// Keeps the filters out of the slow denormal range during digital silence. It is 0 once stored as a Float32 energy.
const DENORMAL_GUARD = 1e-30

export function createFilterState () {
  return { left: [0, 0, 0, 0, 0, 0], right: [0, 0, 0, 0, 0, 0], bass: [0, 0] }
}

/**
 * Kernel: unpacks, K-weights and measures the block that starts at the even frame `startFrame` of `words`.
 * Returns `{ energy, bassEnergy }`. For each group of 24 frames it stores the largest |sample| in `groupPeaks` and the
 * largest |second difference| in `groupCurvatures`, in 24-bit units; together they bound the true peak.
 *
 * Hermes has no JIT, and an array access or a call costs as much as ten multiplications. So the filter state lives in
 * locals and the loop is unrolled over a pair of frames, in which the two history variables of each stage swap roles.
 * For each channel, X is the input, H the output of the high-pass stage and K the output of the shelving stage.
 */
export function filterBlock ({ words, startFrame, state, groupPeaks, groupCurvatures }) {
  // ITU-R BS.1770-4, tables 1 and 2. The high-pass numerator is the second difference.
  const highPassA1 = -1.99004745483398
  const highPassA2 = 0.99007225036621
  const shelfB0 = 1.53512485958697
  const shelfB1 = -2.69169618940638
  const shelfB2 = 1.19839281085285
  const shelfA1 = -1.69065929318241
  const shelfA2 = 0.73248077421585
  // Butterworth low-pass at 120 Hz, for one mean per group (2 kHz).
  const bassB0 = 0.02786
  const bassA1 = -1.47548
  const bassA2 = 0.58692

  let leftX0 = +state.left[0]
  let leftX1 = +state.left[1]
  let leftH0 = +state.left[2] + DENORMAL_GUARD
  let leftH1 = +state.left[3]
  let leftK0 = +state.left[4]
  let leftK1 = +state.left[5]
  let rightX0 = +state.right[0]
  let rightX1 = +state.right[1]
  let rightH0 = +state.right[2] + DENORMAL_GUARD
  let rightH1 = +state.right[3]
  let rightK0 = +state.right[4]
  let rightK1 = +state.right[5]
  let bass1 = +state.bass[0]
  let bass2 = +state.bass[1]
  let energy = 0
  let bassEnergy = 0
  let word = startFrame / 2 * WORDS_PER_FRAME_PAIR

  for (let group = 0; group < GROUPS_PER_BLOCK; group++) {
    let peakSquare = 0
    let curvatureSquare = 0
    let monoSum = 0

    for (const endWord = word + WORDS_PER_GROUP; word < endWord; word += 3) {
      const word0 = words[word]
      const word1 = words[word + 1]
      const word2 = words[word + 2]

      let sample = (word0 << 8) >> 8
      let curvature = sample - leftX1 - leftX1 + leftX0
      let highPassed = curvature - highPassA1 * leftH1 - highPassA2 * leftH0
      leftK0 = shelfB0 * highPassed + shelfB1 * leftH1 + shelfB2 * leftH0 - shelfA1 * leftK1 - shelfA2 * leftK0
      leftH0 = highPassed
      leftX0 = sample
      if (sample * sample > peakSquare) peakSquare = sample * sample
      if (curvature * curvature > curvatureSquare) curvatureSquare = curvature * curvature

      sample = ((word1 << 16) >> 8) | (word0 >>> 24)
      curvature = sample - rightX1 - rightX1 + rightX0
      highPassed = curvature - highPassA1 * rightH1 - highPassA2 * rightH0
      rightK0 = shelfB0 * highPassed + shelfB1 * rightH1 + shelfB2 * rightH0 - shelfA1 * rightK1 - shelfA2 * rightK0
      rightH0 = highPassed
      rightX0 = sample
      if (sample * sample > peakSquare) peakSquare = sample * sample
      if (curvature * curvature > curvatureSquare) curvatureSquare = curvature * curvature

      sample = ((word2 << 24) >> 8) | (word1 >>> 16)
      curvature = sample - leftX0 - leftX0 + leftX1
      highPassed = curvature - highPassA1 * leftH0 - highPassA2 * leftH1
      leftK1 = shelfB0 * highPassed + shelfB1 * leftH0 + shelfB2 * leftH1 - shelfA1 * leftK0 - shelfA2 * leftK1
      leftH1 = highPassed
      leftX1 = sample
      if (sample * sample > peakSquare) peakSquare = sample * sample
      if (curvature * curvature > curvatureSquare) curvatureSquare = curvature * curvature

      sample = word2 >> 8
      curvature = sample - rightX0 - rightX0 + rightX1
      highPassed = curvature - highPassA1 * rightH0 - highPassA2 * rightH1
      rightK1 = shelfB0 * highPassed + shelfB1 * rightH0 + shelfB2 * rightH1 - shelfA1 * rightK0 - shelfA2 * rightK1
      rightH1 = highPassed
      rightX1 = sample
      if (sample * sample > peakSquare) peakSquare = sample * sample
      if (curvature * curvature > curvatureSquare) curvatureSquare = curvature * curvature

      energy += leftK0 * leftK0 + leftK1 * leftK1 + rightK0 * rightK0 + rightK1 * rightK1
      monoSum += leftH0 + leftH1 + rightH0 + rightH1
    }

    groupPeaks[group] = Math.sqrt(peakSquare)
    groupCurvatures[group] = Math.sqrt(curvatureSquare)
    const bass0 = monoSum / (2 * GROUP_FRAMES) - bassA1 * bass1 - bassA2 * bass2
    const bass = bassB0 * (bass0 + 2 * bass1 + bass2)
    bassEnergy += bass * bass
    bass2 = bass1
    bass1 = bass0
  }

  state.left = [leftX0, leftX1, leftH0, leftH1, leftK0, leftK1]
  state.right = [rightX0, rightX1, rightH0, rightH1, rightK0, rightK1]
  state.bass = [bass1, bass2]
  return {
    energy: energy / (BLOCK_FRAMES * FULL_SCALE * FULL_SCALE),
    bassEnergy: bassEnergy / (GROUPS_PER_BLOCK * FULL_SCALE * FULL_SCALE)
  }
}
