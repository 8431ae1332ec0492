import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth'
import { createSignInExpiredError, createUnreachableError } from './api-error.js'

const LOST_CREDENTIAL_CODES = new Set(['auth/user-token-expired', 'auth/invalid-user-token', 'auth/user-disabled', 'auth/invalid-refresh-token'])

/**
 * @typedef {object} Auth
 * @property {(listener: (uid: string|null) => void) => () => void} subscribe Reports the credential's uid once it is loaded, then each change.
 * @property {(customToken: string) => Promise<void>} signIn
 * @property {() => Promise<void>} signOut
 * @property {() => Promise<string>} getIdToken Rejects with an ApiError: `unauthenticated` or `unreachable`.
 */

/** @returns {Auth} */
export function createFirebaseAuth ({ firebaseAuth }) {
  return {
    subscribe: listener => onAuthStateChanged(firebaseAuth, user => listener(user?.uid ?? null)),

    async signIn (customToken) {
      try {
        await signInWithCustomToken(firebaseAuth, customToken)
      } catch (cause) {
        throw createUnreachableError(cause)
      }
    },

    signOut: () => signOut(firebaseAuth),

    async getIdToken () {
      await firebaseAuth.authStateReady()
      if (!firebaseAuth.currentUser) throw createSignInExpiredError()
      try {
        return await firebaseAuth.currentUser.getIdToken()
      } catch (cause) {
        throw LOST_CREDENTIAL_CODES.has(cause.code) ? createSignInExpiredError(cause) : createUnreachableError(cause)
      }
    }
  }
}
