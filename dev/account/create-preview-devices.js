import { initializeApp } from 'firebase/app'
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth'
import { createFirebaseAuth } from '#app/api/firebase-auth.js'
import { createEmitter } from '#app/common/emitter.js'
import { createFakeBilling } from './fake-billing.js'
import { createFakeSecureStore } from './fake-secure-store.js'
import { API_KEY, PROJECT_ID, getFunctionsUrl, getLoopbackUrl } from './project.js'
import { requestJson } from './request-json.js'

/** The real Firebase Auth and functions, on the emulators. On a phone, pass React Native's `authPersistence`. */
export function createAccountPreviewDevices ({ deviceStorage, network, platform, ports, devServerUrl, authPersistence = browserLocalPersistence }) {
  const firebaseAuth = initializeAuth(initializeApp({ apiKey: API_KEY, projectId: PROJECT_ID }), { persistence: authPersistence })
  connectAuthEmulator(firebaseAuth, getLoopbackUrl(ports.auth), { disableWarnings: true })

  const auth = createFirebaseAuth({ firebaseAuth })
  // The app reloads its User record whenever Auth reports a credential.
  const repeatedCredentials = createEmitter()
  const callDevServer = (path, body) => requestJson(`${devServerUrl}/account/${path}`, { body })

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

    /** Signs in without a code. The app opens once it has loaded the User record. */
    async signInAs (email) {
      const { customToken } = await callDevServer('test-login', { email })
      await auth.signIn(customToken)
    },

    /** Makes today `day` of the signed-in account's trial. Day 15 is the first after it. */
    async setTrialDay (day) {
      await firebaseAuth.authStateReady()
      const uid = firebaseAuth.currentUser?.uid
      if (!uid) throw new Error('setTrialDay needs a signed-in account')
      await callDevServer('trial-day', { uid, day })
      repeatedCredentials.emit(uid)
    }
  }
}
