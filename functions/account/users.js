import { Timestamp } from 'firebase-admin/firestore'
import { HttpsError } from 'firebase-functions/https'
import { auth, firestore, getUserDocument } from '../firebase.js'
import { releaseReceipts } from '../purchase/receipts.js'
import { hashEmail } from './keyed-hash.js'
import { removeCode } from './sign-in-codes.js'

async function findOrCreateAuthUser (email) {
  try {
    return await auth.createUser({ email, emailVerified: true })
  } catch (error) {
    if (error.code !== 'auth/email-already-exists') throw error
    return auth.getUserByEmail(email)
  }
}

// The trial document outlives the account, so that signing up again does not restart the trial.
async function createMissingUserRecord (transaction, { uid, email }) {
  const trialDocument = firestore.collection('trials').doc(hashEmail(email))
  const [user, trial] = await transaction.getAll(getUserDocument(uid), trialDocument)
  if (user.get('trialStartedAt')) return

  const createdAt = Timestamp.now()
  const trialStartedAt = trial.get('startedAt') ?? createdAt
  transaction.set(trialDocument, { startedAt: trialStartedAt })
  transaction.set(user.ref, { email, createdAt, trialStartedAt, unlocked: false, unlockReceiptId: null }, { merge: true })
}

/** Returns the uid of `email`. The first sign-in creates the Auth user and the User record. */
export async function registerUser (email) {
  const { uid, disabled } = await findOrCreateAuthUser(email)
  if (disabled) throw new HttpsError('failed-precondition', 'This account has been suspended. Contact Boothtape support.')
  await firestore.runTransaction(transaction => createMissingUserRecord(transaction, { uid, email }))
  return uid
}

/** `{ user, serverTimeMs }`, with times in epoch milliseconds. The app measures the trial against `serverTimeMs`. */
export async function readAccount (uid) {
  const record = (await getUserDocument(uid).get()).data()
  if (!record?.trialStartedAt) throw new HttpsError('unauthenticated', 'This account no longer exists. Sign in again from Settings.')

  const { email, createdAt, trialStartedAt, unlocked, unlockReceiptId } = record
  return {
    user: { id: uid, email, createdAt: createdAt.toMillis(), trialStartedAt: trialStartedAt.toMillis(), unlocked, unlockReceiptId },
    serverTimeMs: Date.now()
  }
}

/** The Auth user goes after the data, so that the user can repeat a deletion that failed part of the way. */
export async function deleteUser ({ uid, email }) {
  await firestore.recursiveDelete(getUserDocument(uid))
  await Promise.all([releaseReceipts(uid), removeCode(email)])
  await auth.deleteUser(uid)
}
