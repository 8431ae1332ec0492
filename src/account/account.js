import { UserError } from '#app/common/errors.js'
import { selectUser, signInExpired } from '#app/store/account-slice.js'
import { selectIsOnline } from '#app/store/network-slice.js'
import { observeStore } from '#app/store/observe-store.js'
import { selectIsRecording } from '#app/store/recording-slice.js'
import { normalizeEmail } from './email.js'

const DELETE_TIMEOUT_MS = 60000

/**
 * Sign-in, sign-out and deletion. The cached User record decides who is signed in, and the Firebase credential only
 * authorizes calls, so neither a missing signal nor a lost credential can close the account during a set.
 */
export function createAccount ({ store, auth, api, userCache }) {
  let subscriptions = []
  let credentialUid = null
  let isChangingAccount = false
  // Counts the changes of the User record and the credential, so that a slow refresh cannot undo a later one.
  let revision = 0
  // A code works once, so its result is kept until Firebase has accepted the token.
  let redemption = null

  const getUser = () => selectUser(store.getState())
  const isCredentialLost = () => getUser() !== null && getUser().id !== credentialUid

  function applyAccount ({ user, serverTimeMs }) {
    revision += 1
    return userCache.setUser({ user, timeMs: serverTimeMs })
  }

  async function refreshUser () {
    if (!credentialUid || isCredentialLost()) return
    const startRevision = revision
    try {
      const response = await api.callFunction('getUser')
      if (revision === startRevision) await applyAccount(response)
    } catch (error) {
      // After any other failure the cached record stays in force until the next launch or reconnection.
      if (revision === startRevision && error.code === 'unauthenticated') store.dispatch(signInExpired())
    }
  }

  function handleCredentialChange (uid) {
    credentialUid = uid
    revision += 1
    if (isChangingAccount) return
    if (isCredentialLost()) store.dispatch(signInExpired())
    else refreshUser()
  }

  function assertNotRecording (message) {
    if (selectIsRecording(store.getState())) throw new UserError(message, { code: 'recording' })
  }

  async function signOut () {
    assertNotRecording('Stop the recording before you sign out.')
    revision += 1
    isChangingAccount = true
    try {
      // The credential goes first: one that remained would sign the user in again at the next launch.
      await auth.signOut()
      await userCache.clear()
    } finally {
      isChangingAccount = false
    }
  }

  return {
    signOut,

    async activate () {
      await userCache.load()
      subscriptions = [
        auth.subscribe(handleCredentialChange),
        observeStore(store, selectIsOnline, isOnline => { if (isOnline) refreshUser() })
      ]
    },

    async dispose () {
      revision += 1
      for (const unsubscribe of subscriptions) unsubscribe()
      userCache.dispose()
    },

    async requestCode (email) {
      await api.callFunction('requestCode', { body: { email: normalizeEmail(email) }, isAnonymous: true })
    },

    async verifyCode ({ email, code }) {
      const body = { email: normalizeEmail(email), code }
      if (redemption?.email !== body.email || redemption?.code !== code) {
        redemption = { ...body, response: await api.callFunction('verifyCode', { body, isAnonymous: true }) }
      }
      const { response } = redemption
      isChangingAccount = true
      try {
        await auth.signIn(response.customToken)
        redemption = null
        await applyAccount(response)
      } finally {
        isChangingAccount = false
      }
    },

    /** Takes `{ user, serverTimeMs }` from a function that changed the User record. */
    async updateUser (response) {
      if (response.user.id === getUser()?.id) await applyAccount(response)
    },

    /** Deletes the account on the server and signs out. The recordings stay on the phone. */
    async deleteAccount () {
      assertNotRecording('Stop the recording before you delete your account.')
      try {
        await api.callFunction('deleteAccount', { timeoutMs: DELETE_TIMEOUT_MS })
      } catch (error) {
        // An earlier attempt can have succeeded without its response arriving.
        if (!error.details?.isAccountDeleted) throw error
      }
      await signOut()
    }
  }
}
