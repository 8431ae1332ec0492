import { USER_STORAGE_KEY } from '#app/account/user-cache.js'
import { DAY_MS } from '#app/store/account-slice.js'
import { serializeRecord } from '#app/store/stored-record.js'
import { createFakeBilling } from '#dev/account/fake-billing.js'
import { createFakeSecureStore } from '#dev/account/fake-secure-store.js'
import { createFakeAuth } from '../fake-auth.js'
import { createFakeFunctions, createFunctionError } from '../fake-functions.js'
import { createMemoryStorage } from '../memory-storage.js'

export const TEST_EMAIL = 'dj@example.com'
export const TEST_CODE = '481516'

function addAccountHandlers ({ functions, clock, user }) {
  const readAccount = () => ({ user, serverTimeMs: clock.getTimeMs() })

  functions.setHandler('requestCode', () => {})
  functions.setHandler('getUser', readAccount)
  functions.setHandler('deleteAccount', () => {})
  functions.setHandler('verifyCode', ({ body }) => {
    if (body.code !== TEST_CODE) throw createFunctionError('permission-denied', 'That code is not right. 2 tries left.', { attemptsLeft: 2 })
    if (body.email !== user.email) Object.assign(user, { id: `uid-${body.email}`, email: body.email, unlocked: false, unlockReceiptId: null })
    return { customToken: user.id, ...readAccount() }
  })
  functions.setHandler('reportAppStoreRefund', () => {
    Object.assign(user, { unlocked: false, unlockReceiptId: null })
    return readAccount()
  })
  functions.setHandler('verifyPurchase', ({ body }) => {
    Object.assign(user, { unlocked: true, unlockReceiptId: body.token })
    return { status: 'unlocked', ...readAccount() }
  })
}

/** A phone that is signed in as TEST_EMAIL on `trialDay`. Script the server with `functions.setHandler(name, handler)`. */
export function createAccountTestDevices ({ clock, deviceStorage, network, platform, isSignedIn = true, trialDay = 1, isUnlocked = false }) {
  const trialStartedAt = clock.getTimeMs() - (trialDay - 1) * DAY_MS
  const user = { id: `uid-${TEST_EMAIL}`, email: TEST_EMAIL, createdAt: trialStartedAt, trialStartedAt, unlocked: isUnlocked, unlockReceiptId: null }
  if (isSignedIn) deviceStorage.setItem(USER_STORAGE_KEY, serializeRecord({ user, latestTimeMs: clock.getTimeMs() }))

  const functions = createFakeFunctions({ network })
  addAccountHandlers({ functions, clock, user })

  return {
    auth: createFakeAuth({ uid: isSignedIn ? user.id : null }),
    functionsUrl: 'https://functions.invalid',
    fetch: functions.fetch,
    functions,
    secureStore: createFakeSecureStore({ storage: createMemoryStorage() }),
    billing: createFakeBilling({ storage: createMemoryStorage(), platform, issueReceipt: async ({ store, id }) => ({ store, id, token: id }) })
  }
}
