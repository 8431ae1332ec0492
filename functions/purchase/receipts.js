import { HttpsError } from 'firebase-functions/https'
import { firestore, getUserDocument } from '../firebase.js'
import { createReceiptRefusal } from './receipt-errors.js'

const receipts = firestore.collection('receipts')

const queryReceipts = uid => receipts.where('uid', '==', uid)

/**
 * Unlocks `uid` with a verified receipt. The receipt's document names its one account, so a second is refused.
 * A refunded receipt needs a `signedAtMs` after the refund, which the App Store issues when it reverses one.
 */
export function bindReceipt ({ uid, receiptId, signedAtMs = 0 }) {
  return firestore.runTransaction(async transaction => {
    const receipt = await transaction.get(receipts.doc(receiptId))
    const stored = { uid, signedAtMs, revokedAtMs: -Infinity, ...receipt.data() }
    if (stored.revokedAtMs >= signedAtMs) throw createReceiptRefusal('revoked')
    if (stored.uid !== uid) {
      throw new HttpsError('already-exists', 'This purchase already unlocks another Boothtape account. Sign in with that e-mail, or delete that account first.')
    }
    transaction.set(receipt.ref, { uid, signedAtMs: Math.max(stored.signedAtMs, signedAtMs) }, { merge: true })
    transaction.update(getUserDocument(uid), { unlocked: true, unlockReceiptId: receiptId })
  })
}

async function recordRefund (transaction, { receiptId, revokedAtMs }) {
  const receipt = await transaction.get(receipts.doc(receiptId))
  const stored = { signedAtMs: 0, revokedAtMs: 0, ...receipt.data() }
  if (revokedAtMs <= Math.max(stored.signedAtMs, stored.revokedAtMs)) return

  if (stored.uid) {
    const user = await transaction.get(getUserDocument(stored.uid))
    const otherReceipt = (await transaction.get(queryReceipts(stored.uid))).docs.find(({ id }) => id !== receiptId)
    if (user.exists) transaction.update(user.ref, { unlocked: Boolean(otherReceipt), unlockReceiptId: otherReceipt?.id ?? null })
  }
  // Without a uid the document outlives the account, so a receipt from before the refund stays refused.
  transaction.set(receipt.ref, { revokedAtMs })
}

/** Locks the account of a refunded receipt, unless it has another. A refund older than the stored state is ignored. */
export const revokeReceipt = refund => firestore.runTransaction(transaction => recordRefund(transaction, refund))

/** Frees the receipts of `uid`, so that Restore can bind them to a new account. */
export async function releaseReceipts (uid) {
  const { docs } = await queryReceipts(uid).get()
  await Promise.all(docs.map(receipt => receipt.ref.delete()))
}
