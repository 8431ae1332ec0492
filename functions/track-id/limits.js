import { HttpsError } from 'firebase-functions/https'

const MINUTE_MS = 60 * 1000
const HOUR_MS = 60 * MINUTE_MS

export const MAX_EXCERPT_MS = 6 * MINUTE_MS
export const MIN_REFERENCE_MS = 5000
/** A packed peak holds times of up to 34 minutes. */
export const MAX_REFERENCE_MS = 30 * MINUTE_MS
export const MAX_TAG_LENGTH = 200

// Per account, and again for the catalogue. An index of 500 hours takes about 520 MB.
export const MAX_TRACK_COUNT = 5000
export const MAX_TOTAL_DURATION_MS = 500 * HOUR_MS

export const RATE_LIMITS = {
  // 24 hours of sets.
  identifyExcerpt: { limit: 300, windowMs: HOUR_MS },
  addReferenceTrack: { limit: 3000, windowMs: HOUR_MS },
  listReferenceTracks: { limit: 120, windowMs: HOUR_MS },
  removeReferenceTrack: { limit: 3000, windowMs: HOUR_MS }
}

/** Throws unless a collection that holds `trackCount` tracks of `totalDurationMs` can take one more of `durationMs`. */
export function assertCapacity ({ trackCount, totalDurationMs }, durationMs) {
  if (trackCount < MAX_TRACK_COUNT && totalDurationMs + durationMs <= MAX_TOTAL_DURATION_MS) return
  const limits = `${MAX_TRACK_COUNT.toLocaleString('en')} tracks or ${MAX_TOTAL_DURATION_MS / HOUR_MS} hours of music`
  throw new HttpsError('resource-exhausted', `The list is full: it holds ${limits}. Remove some tracks to add more.`)
}
