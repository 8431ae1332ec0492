import { createHash } from 'node:crypto'
import { HttpsError } from 'firebase-functions/https'
import { decodeMuLaw, getDurationMs } from './audio-format.js'
import { computeFingerprint } from './fingerprint.js'
import { MAX_REFERENCE_MS, MIN_REFERENCE_MS } from './limits.js'
import { REFERENCE_RANK_LIMIT } from './peak.js'

const MIN_PEAK_COUNT = 20

/** Fingerprints the mu-law `bytes` into `collection`. The id is the fingerprint's hash, so a repeated request adds nothing. */
export async function addReference ({ collection, bytes, artist, title }) {
  const durationMs = getDurationMs(bytes)
  if (durationMs < MIN_REFERENCE_MS) throw new HttpsError('invalid-argument', `This track is shorter than ${MIN_REFERENCE_MS / 1000} seconds.`)
  if (durationMs > MAX_REFERENCE_MS) throw new HttpsError('invalid-argument', `This track is longer than ${MAX_REFERENCE_MS / 60000} minutes.`)

  const peaks = computeFingerprint(decodeMuLaw(bytes), REFERENCE_RANK_LIMIT)
  if (peaks.length < MIN_PEAK_COUNT) throw new HttpsError('invalid-argument', 'This track is silent, or too quiet to recognise.')

  const id = createHash('sha256').update(peaks).digest('hex').slice(0, 24)
  const track = { id, artist, title, durationMs, addedAt: Date.now() }
  const { isNew } = await collection.saveReference({ ...track, peaks })
  return { track, isNew }
}
