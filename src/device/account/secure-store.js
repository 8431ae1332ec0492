const USERNAME = 'boothtape'

/**
 * Secrets in the Keychain or the Android Keystore.
 * @typedef {object} SecureStore
 * @property {(key: string) => Promise<string|null>} get
 * @property {(key: string, value: string) => Promise<void>} set `value` must not be empty.
 * @property {(key: string) => Promise<void>} remove Succeeds when `key` is absent.
 */

/** @returns {SecureStore} */
export function createSecureStore ({ keychain }) {
  return {
    async get (key) {
      const credentials = await keychain.getGenericPassword({ service: key })
      return credentials ? credentials.password : null
    },

    async set (key, value) {
      const result = await keychain.setGenericPassword(USERNAME, value, {
        service: key,
        // Uploads continue on a locked phone, and a backup must not carry tokens to another one.
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH
      })
      if (!result) throw new Error(`the keychain did not store service ${key}`)
    },

    async remove (key) {
      await keychain.resetGenericPassword({ service: key })
    }
  }
}
