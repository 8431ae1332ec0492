import { initializeApp } from 'firebase-admin/app'
import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'

const app = initializeApp()

export const auth = getAuth(app)
export const firestore = getFirestore(app)

/** All server data of a user lives at or under this document, so that one recursive delete removes it. */
export const getUserDocument = uid => firestore.collection('users').doc(uid)
