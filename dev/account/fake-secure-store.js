import { createScopedStorage } from '#app/store/scoped-storage.js'

/** A SecureStore that keeps its values unencrypted in `storage`. */
export function createFakeSecureStore ({ storage }) {
  const secrets = createScopedStorage({ storage, prefix: 'fake-secure-store/' })
  return { get: secrets.getItem, set: secrets.setItem, remove: secrets.removeItem }
}
