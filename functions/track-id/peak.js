// A peak is one unsigned 32-bit integer: 18 bits of time, 9 of pitch, 1 for tonality and 4 of rank.
// Time is in the high bits, so numeric order is time order. A fingerprint is a sorted Uint32Array of peaks.

export const TICK_MS = 8
export const PITCH_STEPS_PER_SEMITONE = 8
export const PITCH_STEPS_PER_OCTAVE = 12 * PITCH_STEPS_PER_SEMITONE

/** A reference keeps the ranks below this limit. */
export const REFERENCE_RANK_LIMIT = 6
/** A set keeps weaker peaks too, because a second track pushes the first one's peaks down the ranking. */
export const QUERY_RANK_LIMIT = 15

/** `rank` is the number of stronger peaks nearby. A tonal peak is narrow in frequency: a note rather than a drum hit. */
export const packPeak = ({ tick, pitch, isTonal, rank }) => ((tick << 14) | (pitch << 5) | (isTonal << 4) | rank) >>> 0

export const getTick = peak => peak >>> 14
export const getPitch = peak => (peak >>> 5) & 0x1ff
export const isTonalPeak = peak => (peak & 0x10) !== 0
export const getRank = peak => peak & 0xf

/** The index of the first element of the ascending `values` that is not below `limit`. */
export function findLowerBound (values, limit) {
  let low = 0
  let high = values.length
  while (low < high) {
    const middle = (low + high) >>> 1
    if (values[middle] < limit) low = middle + 1
    else high = middle
  }
  return low
}

/** A view of the peaks from `startTick` up to, and without, `endTick`. */
export function slicePeaks (peaks, startTick, endTick) {
  return peaks.subarray(findLowerBound(peaks, startTick * 2 ** 14), findLowerBound(peaks, endTick * 2 ** 14))
}
