import { createApi } from '#app/api/api.js'
import { createAccount } from './account.js'
import { createUserCache } from './user-cache.js'

export function composeAccount ({ store, deviceStorage, clock, auth, functionsUrl, fetch }) {
  const api = createApi({ auth, functionsUrl, fetch, clock })
  const userCache = createUserCache({ store, deviceStorage, clock })
  return { api, account: createAccount({ store, auth, api, userCache }) }
}
