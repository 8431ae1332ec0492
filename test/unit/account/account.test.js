import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getAccountKey, isPlausibleEmail } from '#app/account/email.js'
import { USER_STORAGE_KEY } from '#app/account/user-cache.js'
import { createUnreachableError } from '#app/api/api-error.js'
import {
  selectAccountKey, selectAccountStatus, selectCanCreateSessions, selectExpiredEmail, selectIsSignInExpired, selectIsUnlocked, selectUser
} from '#app/store/account-slice.js'
import { createStore } from '#app/store/create-store.js'
import { recordingSlice } from '#app/store/recording-slice.js'
import { TEST_CODE, TEST_EMAIL } from '#test/support/devices/account.js'
import { createFunctionError } from '#test/support/fake-functions.js'
import { createDevices, launchAccount } from './launch-account.js'

const launchSignedOut = () => launchAccount(createDevices({ isSignedIn: false }))
const countCalls = (app, name) => app.functions.calls.filter(call => call.name === name).length

function launchWhileRecording () {
  const store = createStore()
  const recording = { ...recordingSlice.getInitialState(), sessionId: 'session' }
  return launchAccount(createDevices(), { store: { ...store, getState: () => ({ ...store.getState(), recording }) } })
}

/** Makes the next `getUser` wait, and returns the function that answers it with the current record. */
async function deferRefresh (app) {
  const response = { user: app.select(selectUser), serverTimeMs: app.clock.getTimeMs() }
  let respond
  app.functions.setHandler('getUser', () => new Promise(resolve => { respond = () => resolve(response) }))
  app.network.setOnline(false)
  app.network.setOnline(true)
  await app.clock.advance(0)
  return async () => {
    respond()
    await app.clock.advance(0)
  }
}

test('a first launch is signed out', async () => {
  assert.equal((await launchSignedOut()).select(selectAccountStatus), 'signedOut')
})

test('the right code signs in with the normalized address', async () => {
  const app = await launchSignedOut()
  await app.account.verifyCode({ email: ' DJ@Example.com ', code: TEST_CODE })
  assert.equal(app.select(selectUser).email, TEST_EMAIL)
  assert.equal(app.select(selectAccountKey), getAccountKey(TEST_EMAIL))
})

test('a retry after a failed token exchange does not send the used code again', async () => {
  const app = await launchSignedOut()
  const { signIn } = app.auth
  app.auth.signIn = async () => { throw createUnreachableError() }
  await assert.rejects(app.account.verifyCode({ email: TEST_EMAIL, code: TEST_CODE }), { code: 'unreachable' })

  app.auth.signIn = signIn
  await app.account.verifyCode({ email: TEST_EMAIL, code: TEST_CODE })
  assert.equal(app.select(selectAccountStatus), 'signedIn')
  assert.equal(countCalls(app, 'verifyCode'), 1)
})

test('an offline launch uses the cached User record', async () => {
  const app = await launchSignedOut()
  await app.account.verifyCode({ email: TEST_EMAIL, code: TEST_CODE })
  app.network.setOnline(false)
  assert.equal((await app.relaunch()).select(selectCanCreateSessions), true)
})

test('the launch does not wait for Firebase to load its credential', async () => {
  const devices = createDevices()
  devices.auth.subscribe = () => () => {}
  assert.equal((await launchAccount(devices)).select(selectAccountStatus), 'signedIn')
})

test('a damaged cache is reloaded from the server', async () => {
  const devices = createDevices()
  devices.deviceStorage.values.set(USER_STORAGE_KEY, '{"user":')
  assert.equal((await launchAccount(devices)).select(selectUser).email, TEST_EMAIL)
})

test('a failed cache write is repeated within a minute', async () => {
  const app = await launchSignedOut()
  app.deviceStorage.failWhen(({ method }) => method === 'setItem')
  await app.account.verifyCode({ email: TEST_EMAIL, code: TEST_CODE })
  app.deviceStorage.failWhen(null)
  await app.clock.advance(60000)

  app.network.setOnline(false)
  assert.equal((await app.relaunch()).select(selectAccountStatus), 'signedIn')
})

test('a lost credential leaves the account open and able to record', async () => {
  const app = await launchAccount()
  app.auth.credential.set(null)
  assert.equal(app.select(selectIsSignInExpired), true)
  assert.equal(app.select(selectAccountKey), getAccountKey(TEST_EMAIL))
  assert.equal(app.select(selectCanCreateSessions), true)
})

test("another account's credential does not replace the open account", async () => {
  const app = await launchAccount()
  app.functions.setHandler('getUser', () => ({ user: { id: 'other', email: 'other@example.com' }, serverTimeMs: 0 }))
  app.auth.credential.set('other')
  app.network.setOnline(false)
  app.network.setOnline(true)
  await app.clock.advance(0)
  assert.equal(app.select(selectUser).email, TEST_EMAIL)
})

test('a token that the server refuses marks the sign-in as expired', async () => {
  const devices = createDevices()
  devices.functions.setHandler('getUser', () => { throw createFunctionError('unauthenticated', 'Expired') })
  assert.equal((await launchAccount(devices)).select(selectIsSignInExpired), true)
})

test('sign-out after an expired sign-in offers the address again', async () => {
  const app = await launchAccount()
  app.auth.credential.set(null)
  await app.account.signOut()
  assert.equal(app.select(selectExpiredEmail), TEST_EMAIL)
})

test('sign-out leaves no address in the store or on the phone', async () => {
  const app = await launchAccount()
  await app.account.signOut()
  await app.clock.advance(120000)
  assert.equal(app.select(selectExpiredEmail), null)
  assert.deepEqual(await app.deviceStorage.getAllKeys(), [])
  assert.equal((await app.relaunch()).select(selectAccountStatus), 'signedOut')
})

test('sign-out can be repeated after a storage failure', async () => {
  const app = await launchAccount()
  app.deviceStorage.failWhen(({ method }) => method === 'removeItem')
  await assert.rejects(app.account.signOut())
  app.deviceStorage.failWhen(null)
  await app.account.signOut()
  assert.equal((await app.relaunch()).select(selectAccountStatus), 'signedOut')
})

test('sign-out is refused during a recording', async () => {
  const app = await launchWhileRecording()
  await assert.rejects(app.account.signOut(), { code: 'recording' })
  assert.notEqual(app.auth.credential.get(), null)
})

test('a refresh that arrives after sign-out is ignored', async () => {
  const app = await launchAccount()
  const finishRefresh = await deferRefresh(app)
  await app.account.signOut()
  await finishRefresh()
  assert.equal(app.select(selectAccountStatus), 'signedOut')
})

test('a refresh that arrives after the credential was lost leaves the sign-in expired', async () => {
  const app = await launchAccount()
  const finishRefresh = await deferRefresh(app)
  app.auth.credential.set(null)
  await finishRefresh()
  assert.equal(app.select(selectIsSignInExpired), true)
})

test('a refresh that started before a purchase does not undo the unlock', async () => {
  const app = await launchAccount()
  const finishRefresh = await deferRefresh(app)
  await app.purchase.buy()
  await finishRefresh()
  assert.equal(app.select(selectIsUnlocked), true)
})

test('account deletion is refused during a recording', async () => {
  const app = await launchWhileRecording()
  await assert.rejects(app.account.deleteAccount(), { code: 'recording' })
  assert.equal(countCalls(app, 'deleteAccount'), 0)
})

test('a failed account deletion keeps the user signed in', async () => {
  const app = await launchAccount()
  app.network.setOnline(false)
  await assert.rejects(app.account.deleteAccount(), { code: 'unreachable' })
  assert.equal(app.select(selectAccountStatus), 'signedIn')
})

test('a repeated deletion succeeds when the first response was lost', async () => {
  const app = await launchAccount()
  app.functions.setHandler('deleteAccount', () => { throw createFunctionError('unauthenticated', 'Expired', { isAccountDeleted: true }) })
  await app.account.deleteAccount()
  assert.equal(app.select(selectAccountStatus), 'signedOut')
})

test('the account key is file-name-safe and ignores case and spaces', () => {
  assert.match(getAccountKey('../DJ/é@example.com'), /^[0-9a-f]{32}$/)
  assert.equal(getAccountKey(' DJ@Example.com '), getAccountKey(TEST_EMAIL))
  assert.notEqual(getAccountKey('other@example.com'), getAccountKey(TEST_EMAIL))
})

test('isPlausibleEmail rejects incomplete and multiple addresses', () => {
  const texts = [" o'neil+sets@mail.example.co.uk ", '', 'dj', 'dj@example', 'dj@example.', 'd j@example.com', 'a@example.com,b@example.com']
  assert.deepEqual(texts.filter(isPlausibleEmail), [texts[0]])
})
