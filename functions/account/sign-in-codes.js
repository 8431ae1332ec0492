import { randomInt, timingSafeEqual } from 'node:crypto'
import { HttpsError } from 'firebase-functions/https'
import { firestore } from '../firebase.js'
import { computeKeyedHash, hashEmail } from './keyed-hash.js'

export const CODE_LIFETIME_MINUTES = 10
const MAX_ATTEMPTS = 3

const getCodeDocument = email => firestore.collection('signInCodes').doc(hashEmail(email))
const hashCode = (email, code) => computeKeyedHash('code', email, code)

/** Returns a new six-digit code, which replaces any earlier code of `email`. */
export async function issueCode (email) {
  const code = String(randomInt(1_000_000)).padStart(6, '0')
  await getCodeDocument(email).set({
    codeHash: hashCode(email, code),
    attemptsLeft: MAX_ATTEMPTS,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60000)
  })
  return code
}

function createRefusal (message, attemptsLeft) {
  return new HttpsError('permission-denied', message, { attemptsLeft })
}

// The refusal is returned, since throwing would roll back the attempt count.
async function recordAttempt (transaction, { email, code }) {
  const document = getCodeDocument(email)
  const stored = (await transaction.get(document)).data()
  if (!stored || stored.expiresAt.toMillis() <= Date.now()) return createRefusal('That code no longer works. Get a new one.', 0)

  const isMatch = timingSafeEqual(Buffer.from(stored.codeHash), Buffer.from(hashCode(email, code)))
  const attemptsLeft = stored.attemptsLeft - 1
  if (isMatch || attemptsLeft === 0) transaction.delete(document)
  else transaction.update(document, { attemptsLeft })

  if (isMatch) return null
  if (attemptsLeft === 0) return createRefusal('That was the third wrong code. Get a new one.', 0)
  return createRefusal(`That code is not right. ${attemptsLeft === 1 ? '1 try' : `${attemptsLeft} tries`} left.`, attemptsLeft)
}

/** Uses up the code of `email`, or throws `permission-denied`. The transaction serializes concurrent attempts. */
export async function redeemCode ({ email, code }) {
  const refusal = await firestore.runTransaction(transaction => recordAttempt(transaction, { email, code }))
  if (refusal) throw refusal
}

export const removeCode = email => getCodeDocument(email).delete()
