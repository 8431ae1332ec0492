import { createSignInExpiredError } from '#app/api/api-error.js'
import { createObservable } from '#app/common/observable.js'

/** An Auth whose custom tokens and ID tokens are the uid itself. Set `credential` to null to lose the sign-in. */
export function createFakeAuth ({ uid = null } = {}) {
  const credential = createObservable(uid)

  return {
    credential,
    subscribe (listener) {
      listener(credential.get())
      return credential.subscribe(listener)
    },
    signIn: async customToken => credential.set(customToken),
    signOut: async () => credential.set(null),
    async getIdToken () {
      if (credential.get() === null) throw createSignInExpiredError()
      return credential.get()
    }
  }
}
