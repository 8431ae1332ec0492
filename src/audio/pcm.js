import { BYTES_PER_FRAME } from './format.js'

// Three 32-bit words hold two stereo frames (left 0, right 0, left 1, right 1). On Hermes, word access is
// nearly twice as fast as byte access, so every kernel reads and writes pairs of frames.
export const FULL_SCALE = 0x800000
export const WORDS_PER_FRAME_PAIR = 3

const BYTES_PER_FRAME_PAIR = 2 * BYTES_PER_FRAME

export function countFrames (bytes) {
  if (bytes.length % BYTES_PER_FRAME !== 0) {
    throw new RangeError(`bytes.length must be a multiple of ${BYTES_PER_FRAME}, got ${bytes.length}`)
  }
  return bytes.length / BYTES_PER_FRAME
}

/** A view of `bytes` as words, or a copy when they are unaligned or end in half a pair (padded with silence). */
export function getFrameWords (bytes) {
  if (bytes.byteOffset % 4 === 0 && bytes.length % BYTES_PER_FRAME_PAIR === 0) {
    return new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4)
  }
  const words = new Int32Array(Math.ceil(bytes.length / BYTES_PER_FRAME_PAIR) * WORDS_PER_FRAME_PAIR)
  new Uint8Array(words.buffer).set(bytes)
  return words
}

/** Rounds samples of -1 to 1 to s24le. Values outside that range are clamped, and NaN becomes silence. */
export function packFrames (left, right) {
  const frameCount = left.length
  const words = new Int32Array(Math.ceil(frameCount / 2) * WORDS_PER_FRAME_PAIR)

  for (let frame = 0, word = 0; frame < frameCount; frame += 2, word += 3) {
    // After an odd last frame, left1 and right1 are NaN. They become 0 and are cut off below.
    let left0 = left[frame] * 8388608
    let right0 = right[frame] * 8388608
    let left1 = left[frame + 1] * 8388608
    let right1 = right[frame + 1] * 8388608
    left0 = left0 < 0 ? (left0 < -8388608 ? -8388608 : left0 - 0.5) : (left0 > 8388607 ? 8388607 : left0 + 0.5)
    right0 = right0 < 0 ? (right0 < -8388608 ? -8388608 : right0 - 0.5) : (right0 > 8388607 ? 8388607 : right0 + 0.5)
    left1 = left1 < 0 ? (left1 < -8388608 ? -8388608 : left1 - 0.5) : (left1 > 8388607 ? 8388607 : left1 + 0.5)
    right1 = right1 < 0 ? (right1 < -8388608 ? -8388608 : right1 - 0.5) : (right1 > 8388607 ? 8388607 : right1 + 0.5)
    words[word] = (left0 & 0xffffff) | (right0 << 24)
    words[word + 1] = ((right0 >> 8) & 0xffff) | (left1 << 16)
    words[word + 2] = ((left1 >> 16) & 0xff) | (right1 << 8)
  }

  const bytes = new Uint8Array(words.buffer)
  return frameCount % 2 === 0 ? bytes : bytes.slice(0, frameCount * BYTES_PER_FRAME)
}

/** The exact inverse of `packFrames`: a Float32 holds every 24-bit value. */
export function unpackFrames (bytes) {
  const frameCount = countFrames(bytes)
  const words = getFrameWords(bytes)
  const left = new Float32Array(frameCount)
  const right = new Float32Array(frameCount)

  for (let frame = 0, word = 0; frame < frameCount; frame += 2, word += 3) {
    const word0 = words[word]
    const word1 = words[word + 1]
    const word2 = words[word + 2]
    left[frame] = (word0 << 8) / 2147483648
    right[frame] = ((word1 << 16) | ((word0 >>> 24) << 8)) / 2147483648
    // A typed array ignores the two writes past an odd last frame.
    left[frame + 1] = ((word2 << 24) | ((word1 >>> 16) << 8)) / 2147483648
    right[frame + 1] = (word2 >> 8) / 8388608
  }
  return { left, right }
}

export function concatenateBytes (first, second) {
  if (first.length === 0) return second
  const bytes = new Uint8Array(first.length + second.length)
  bytes.set(first)
  bytes.set(second, first.length)
  return bytes
}
