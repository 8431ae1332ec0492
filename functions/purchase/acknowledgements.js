import * as logger from 'firebase-functions/logger'
import { firestore } from '../firebase.js'

const acknowledgements = firestore.collection('playAcknowledgements')

async function sendAcknowledgement ({ playStore, document, token }) {
  try {
    // The purchase is read again, since an earlier attempt can have succeeded without its response arriving.
    const { needsAcknowledgement } = await playStore.verifyPurchase(token)
    if (needsAcknowledgement) await playStore.acknowledgePurchase(token)
  } catch (error) {
    logger.warn('Google Play acknowledgement failed', { receiptId: document.id, code: error.code })
    if (error.code !== 'permission-denied') return
  }
  await document.delete()
}

/** Google refunds a purchase that is not acknowledged within three days, so the token is kept until it has been. */
export async function acknowledgePurchase ({ playStore, receiptId, token }) {
  const document = acknowledgements.doc(receiptId)
  await document.set({ token })
  await sendAcknowledgement({ playStore, document, token })
}

export async function retryAcknowledgements ({ playStore }) {
  const { docs } = await acknowledgements.get()
  for (const snapshot of docs) await sendAcknowledgement({ playStore, document: snapshot.ref, token: snapshot.get('token') })
}
