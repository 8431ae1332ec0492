import { HttpsError } from 'firebase-functions/https'
import { firestore } from '../firebase.js'

/** The record of one upload. Its path holds the caller's uid, so no id can reach another user's upload. */
export function createUploadRecord ({ uid, uploadId }) {
  const document = firestore.doc(`users/${uid}/uploads/${uploadId}`)

  /** Of two concurrent calls for one id only the first succeeds, so that only one upload at the service receives bytes. */
  function replace ({ previousUrl, upload }) {
    return firestore.runTransaction(async transaction => {
      const snapshot = await transaction.get(document)
      if (snapshot.data()?.url !== previousUrl) throw new HttpsError('aborted', 'This upload was changed by another request.')
      transaction.set(document, upload)
    })
  }

  return { get: async () => (await document.get()).data(), replace }
}
