import { initializeApp } from 'firebase/app'
import { connectAuthEmulator, getReactNativePersistence, initializeAuth } from 'firebase/auth'
import { USER_STORAGE_KEY } from '#app/account/user-cache.js'
import { createFirebaseAuth } from '#app/api/firebase-auth.js'
import { waitForDelay } from '#app/common/clock.js'
import { createEmitter } from '#app/common/emitter.js'
import { loadRecord } from '#app/store/stored-record.js'
import { createFakeBilling } from './fake-billing.js'
import { createFakeSecureStore } from './fake-secure-store.js'
import { API_KEY, PROJECT_ID, getFunctionsUrl, getLoopbackUrl } from './project.js'
import { requestJson } from './request-json.js'

const POLL_INTERVAL_MS = 100
const POLLS_PER_RELOAD = 120
const MAX_RELOAD_COUNT = 5

/** The real Firebase Auth and functions, on the emulators. Metro selects Firebase's React Native build for the browser too. */
export function createAccountPreviewDevices ({ clock, deviceStorage, network, platform, ports, devServerUrl }) {
  const firebaseAuth = initializeAuth(initializeApp({ apiKey: API_KEY, projectId: PROJECT_ID }), { persistence: getReactNativePersistence(deviceStorage) })
  connectAuthEmulator(firebaseAuth, getLoopbackUrl(ports.auth), { disableWarnings: true })

  const auth = createFirebaseAuth({ firebaseAuth })
  // The app reloads its User record whenever Auth reports a credential.
  const repeatedCredentials = createEmitter()
  const callDevServer = (path, body) => requestJson(`${devServerUrl}/account/${path}`, { body })
  const loadCachedUser = async () => (await loadRecord({ storage: deviceStorage, key: USER_STORAGE_KEY }))?.user

  // On a busy host the emulator's cold start can exceed the app's timeout, so the reload is repeated.
  async function waitForCachedUser (isExpected) {
    for (let pollCount = 1; pollCount <= POLLS_PER_RELOAD * MAX_RELOAD_COUNT; pollCount++) {
      const user = await loadCachedUser()
      if (user && isExpected(user)) return
      if (pollCount % POLLS_PER_RELOAD === 0) repeatedCredentials.emit(firebaseAuth.currentUser?.uid ?? null)
      await waitForDelay({ clock, delayMs: POLL_INTERVAL_MS })
    }
    throw new Error('the app did not load the User record from the getUser function')
  }

  return {
    auth: {
      ...auth,
      subscribe (listener) {
        const subscriptions = [auth.subscribe(listener), repeatedCredentials.subscribe(listener)]
        return () => subscriptions.forEach(unsubscribe => unsubscribe())
      }
    },
    functionsUrl: getFunctionsUrl(ports),
    fetch: (url, init) => network.state.get().isOnline ? fetch(url, init) : Promise.reject(new TypeError('Network request failed')),
    secureStore: createFakeSecureStore({ storage: deviceStorage }),
    billing: createFakeBilling({ storage: deviceStorage, platform, issueReceipt: purchase => callDevServer('receipts', purchase) }),

    listMessages: () => callDevServer('messages'),

    /** Signs a signed-out app in without a code. */
    async signInAs (email) {
      const { uid, customToken } = await callDevServer('test-login', { email })
      await auth.signIn(customToken)
      await waitForCachedUser(user => user.id === uid)
    },

    /** Makes today `day` of the signed-in account's trial. Day 15 is the first after it. */
    async setTrialDay (day) {
      await firebaseAuth.authStateReady()
      const uid = firebaseAuth.currentUser?.uid
      if (!uid) throw new Error('setTrialDay needs a signed-in account')
      const { trialStartedAt } = await loadCachedUser()
      await callDevServer('trial-day', { uid, day })
      repeatedCredentials.emit(uid)
      await waitForCachedUser(user => user.trialStartedAt !== trialStartedAt)
    }
  }
}
