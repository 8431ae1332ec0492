import { initializeApp } from 'firebase/app'
import { getReactNativePersistence, initializeAuth } from 'firebase/auth'
import { NativeEventEmitter, NativeModules } from 'react-native'
import * as keychain from 'react-native-keychain'
import { createFirebaseAuth } from '#app/api/firebase-auth.js'
import { assertReleaseConfig } from './release-config.js'
import { createSecureStore } from './secure-store.js'
import { createStoreBilling } from './store-billing.js'

export function createAccountDevices ({ deviceStorage, platform, config }) {
  assertReleaseConfig(config)
  const firebaseAuth = initializeAuth(initializeApp(config.firebase), { persistence: getReactNativePersistence(deviceStorage) })
  const bridge = NativeModules.StoreBilling

  return {
    auth: createFirebaseAuth({ firebaseAuth }),
    functionsUrl: config.functionsUrl,
    fetch: (url, init) => fetch(url, init),
    secureStore: createSecureStore({ keychain }),
    billing: createStoreBilling({ bridge, events: new NativeEventEmitter(bridge), platform, productId: config.unlockProductId })
  }
}
