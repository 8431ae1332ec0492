import { createHmac } from 'node:crypto'
import { defineSecret } from 'firebase-functions/params'

export const hashKey = defineSecret('HASH_KEY')

/** HMAC-SHA-256 of `values`, in hex. Without HASH_KEY, a database copy reveals no address and no code. */
export function computeKeyedHash (...values) {
  if (!hashKey.value()) throw new Error('secret HASH_KEY is empty')
  return createHmac('sha256', hashKey.value()).update(JSON.stringify(values)).digest('hex')
}

export const hashEmail = email => computeKeyedHash('email', email)
