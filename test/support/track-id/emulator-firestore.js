// Points the Admin SDK of this process, and of its children, at the stack's Firestore emulator.
import { PROJECT_ID } from '#dev/account/project.js'
import { ports } from '../emulator-user.js'

Object.assign(process.env, {
  GOOGLE_CLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
  METADATA_SERVER_DETECTION: 'none'
})

export const { firestore } = await import('../../../functions/firebase.js')
export const { firestoreReferenceStore } = await import('../../../functions/track-id/reference-store.js')
