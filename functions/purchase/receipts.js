import { HttpsError } from 'firebase-functions/https'
import { firestore, getUserDocument } from '../firebase.js'

const getReceiptDocument = receiptId => firestore.collection('receipts').doc(receiptId)

/** Unlocks `uid` with a verified receipt. The receipt's document names its one account, so a second is refused. */
export function bindReceipt ({ uid, receiptId }) {
  return firestore.runTransaction(async transaction => {
    const receipt = await transaction.get(getReceiptDocument(receiptId))
    if (receipt.exists && receipt.get('uid') !== uid) {
      throw new HttpsError('already-exists', 'This purchase already unlocks another Boothtape account. Sign in with that e-mail, or delete that account first.')
    }
    transaction.set(receipt.ref, { uid }, { merge: true })
    transaction.update(getUserDocument(uid), { unlocked: true, unlockReceiptId: receiptId })
  })
}

/** Frees the receipts of `uid`, so that Restore can bind them to a new account. */
export async function releaseReceipts (uid) {
  const receipts = await firestore.collection('receipts').where('uid', '==', uid).get()
  await Promise.all(receipts.docs.map(receipt => receipt.ref.delete()))
}
