import { BLOCK_FRAMES, BLOCK_MS, PEAK, extractField } from './level-records.js'
import { WORDS_PER_FRAME_PAIR, getFrameWords } from './pcm.js'

const RELEASE_DB_PER_SECOND = 200
const RELEASE_FACTOR = 10 ** (-RELEASE_DB_PER_SECOND * BLOCK_MS / 1000 / 20)
// The fast stage takes at most 6 dB. The rest of a taller transient goes through the slow release.
const FAST_STAGE_FLOOR = 0.5

/** Blocks of context after which the envelope no longer depends on what came before (40 dB of release), or after. */
export const LOOK_BEHIND_BLOCKS = 48
export const LOOK_AHEAD_BLOCKS = 8

const WORDS_PER_BLOCK = BLOCK_FRAMES / 2 * WORDS_PER_FRAME_PAIR

/**
 * The level that the limiter holds down at each boundary of `blocks` (one more value than there are blocks).
 * It depends only on the true peaks, so one envelope serves every gain and ceiling: see `getLimitedGain`.
 *
 * Fast stage: follows each peak, but bridges dips of under 20 ms, so the gain stays level between the crests of a bass note.
 * Slow stage: follows only the levels that last 20 ms, and releases at 200 dB/s. A click so ducks nothing after it.
 * A boundary takes the higher of its two blocks, so the gain is already down when a peak arrives.
 */
export function computeEnvelope (blocks) {
  const fastLevels = filterMinimum(filterMaximum(extractField(blocks, PEAK)))
  const sustainedLevels = filterMaximum(filterMinimum(fastLevels))
  const blockCount = fastLevels.length - 6
  const envelope = new Float32Array(blockCount + 1)
  let slowLevel = 0
  let previousLevel = 0

  for (let block = 0; block < blockCount; block++) {
    // Each pair of filters delays its result by 3 blocks.
    const fastLevel = fastLevels[block + 3]
    const sustainedLevel = sustainedLevels[block + 6]
    slowLevel *= RELEASE_FACTOR
    if (sustainedLevel > slowLevel) slowLevel = sustainedLevel
    if (fastLevel * FAST_STAGE_FLOOR > slowLevel) slowLevel = fastLevel * FAST_STAGE_FLOOR
    const level = fastLevel > slowLevel ? fastLevel : slowLevel
    envelope[block] = level > previousLevel ? level : previousLevel
    previousLevel = level
  }
  envelope[blockCount] = previousLevel
  return envelope
}

/** The gain at a boundary whose envelope is `level`: `gain`, unless that would pass `threshold`. All are linear. */
export function getLimitedGain (level, gain, threshold) {
  return level * gain > threshold ? threshold / level : gain
}

const filterMaximum = values => filterExtreme(values, 1)
const filterMinimum = values => filterExtreme(values, -1)

/** The maximum (`sign` 1) or minimum (-1) of each 4 values in a row. Zeros surround `values`, so the result has 3 more. */
function filterExtreme (values, sign) {
  const inputLength = values.length
  const output = new Float32Array(inputLength + 3)
  let previous = 0
  let pairExtreme1 = 0
  let pairExtreme2 = 0
  for (let index = 0; index < inputLength + 3; index++) {
    const value = index < inputLength ? sign * values[index] : 0
    const pairExtreme = value > previous ? value : previous
    output[index] = sign * (pairExtreme > pairExtreme2 ? pairExtreme : pairExtreme2)
    previous = value
    pairExtreme2 = pairExtreme1
    pairExtreme1 = pairExtreme
  }
  return output
}

/**
 * Kernel: multiplies s24le frames that start at a block boundary by a gain that ramps linearly from `gains[n]` to
 * `gains[n + 1]` across block n. Returns the result, which may be `bytes` itself. It does not clamp: the gains must keep
 * every sample within full scale. Samples are held in the top 24 bits of a word, where adding 128 rounds to nearest.
 */
export function applyBlockGains (bytes, gains) {
  const words = getFrameWords(bytes)
  const wordCount = words.length

  for (let block = 0, word = 0; word < wordCount; block++) {
    let gain = +gains[block]
    const gainStep = (gains[block + 1] - gain) / BLOCK_FRAMES
    for (const endWord = +Math.min(wordCount, word + WORDS_PER_BLOCK); word < endWord; word += 3) {
      const word0 = words[word]
      const word1 = words[word + 1]
      const word2 = words[word + 2]
      const left0 = ((word0 << 8) * gain + 128) >>> 8
      const right0 = (((word1 << 16) | ((word0 >>> 24) << 8)) * gain + 128) >>> 8
      gain += gainStep
      const left1 = (((word2 << 24) | ((word1 >>> 16) << 8)) * gain + 128) >>> 8
      const right1 = ((word2 & -256) * gain + 128) & -256
      gain += gainStep
      words[word] = left0 | (right0 << 24)
      words[word + 1] = (right0 >>> 8) | (left1 << 16)
      words[word + 2] = (left1 >>> 16) | right1
    }
  }
  return words.buffer === bytes.buffer ? bytes : new Uint8Array(words.buffer.slice(0, bytes.length))
}
