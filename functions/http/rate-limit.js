import { createHash } from 'node:crypto'
import { FieldValue } from 'firebase-admin/firestore'
import { HttpsError } from 'firebase-functions/https'
import { firestore } from '../firebase.js'

function describeDelay (delayMs) {
  const minutes = Math.ceil(delayMs / 60000)
  if (minutes === 1) return 'a minute'
  return minutes <= 90 ? `${minutes} minutes` : `${Math.ceil(minutes / 60)} hours`
}

/**
 * Counts one request of `key` against the limit called `name`, and throws `resource-exhausted` past `limit` requests
 * in a fixed window of `windowMs`. Pass a keyed hash as `key` when the value is guessable, such as an address.
 */
export async function enforceRateLimit ({ name, key, limit, windowMs, nowMs = Date.now() }) {
  const windowEndMs = (Math.floor(nowMs / windowMs) + 1) * windowMs
  const counterId = createHash('sha256').update(JSON.stringify([name, key, windowEndMs])).digest('hex')
  const counter = firestore.collection('rateLimits').doc(counterId)

  // An increment needs no transaction: concurrent requests can read a count that is too high, but never too low.
  await counter.set({ count: FieldValue.increment(1), expiresAt: new Date(windowEndMs) }, { merge: true })
  const snapshot = await counter.get()
  if (snapshot.get('count') <= limit) return

  const retryAfterMs = windowEndMs - nowMs
  throw new HttpsError('resource-exhausted', `Too many tries. Try again in ${describeDelay(retryAfterMs)}.`, { retryAfterMs })
}
