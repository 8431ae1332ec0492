import assert from 'node:assert/strict'
import { createHash, randomInt, randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { startMailServer } from '#dev/account/mail-server.js'
import { createTestEmail } from '#test/support/emulator-user.js'
import { auth, callSignInFunction, firestore, listMessagesTo, requestMailedCode, signInWithCode } from './local-functions.js'
import { hashEmail } from '../../../functions/account/keyed-hash.js'

const { enforceRateLimit } = await import('../../../functions/http/rate-limit.js')

const verifyCode = (email, code) => callSignInFunction('verifyCode', { email, code })
const getWrongCode = (code, offset = 1) => String((Number(code) + offset) % 1e6).padStart(6, '0')
const getCodeDocument = email => firestore.collection('signInCodes').doc(hashEmail(email))

async function setUpCode () {
  const email = createTestEmail()
  return { email, code: await requestMailedCode(email) }
}

function setParameter (testContext, name, value) {
  const previousValue = process.env[name]
  process.env[name] = value
  testContext.after(() => { process.env[name] = previousValue })
}

/** Holds the wall clock still, so that no rate-limit window ends during the test. */
const freezeTime = testContext => testContext.mock.timers.enable({ apis: ['Date'], now: Date.now() })

test('the e-mailed code signs in and starts the trial', async () => {
  const startMs = Date.now()
  const email = createTestEmail()
  const { user, api } = await signInWithCode(email)
  assert.deepEqual({ email: user.email, unlocked: user.unlocked, unlockReceiptId: user.unlockReceiptId }, { email, unlocked: false, unlockReceiptId: null })
  assert.ok(user.trialStartedAt >= startMs && user.trialStartedAt <= Date.now())
  assert.deepEqual((await api.callFunction('getUser')).user, user)
})

test('a second sign-in in another letter case and with spaces finds the same User record', async () => {
  const email = createTestEmail()
  const first = await signInWithCode(email)
  const second = await signInWithCode(`  ${email.toUpperCase()} `)
  assert.deepEqual(second.user, first.user)
})

test('the database holds neither the code, its plain hash nor the address', async () => {
  const { email, code } = await setUpCode()
  const stored = (await getCodeDocument(email).get()).data()
  assert.deepEqual(Object.keys(stored).sort(), ['attemptsLeft', 'codeHash', 'expiresAt'])
  assert.match(stored.codeHash, /^[0-9a-f]{64}$/)
  assert.notEqual(stored.codeHash, createHash('sha256').update(code).digest('hex'))
})

test('requesting a code creates no account', async () => {
  const { email } = await setUpCode()
  await assert.rejects(auth.getUserByEmail(email), { code: 'auth/user-not-found' })
})

test('a code works once', async () => {
  const { email, code } = await setUpCode()
  await verifyCode(email, code)
  await assert.rejects(verifyCode(email, code), { code: 'permission-denied' })
})

test('of two concurrent uses of a code, one succeeds', async () => {
  const { email, code } = await setUpCode()
  const results = await Promise.allSettled([verifyCode(email, code), verifyCode(email, code)])
  assert.deepEqual(results.map(result => result.status).sort(), ['fulfilled', 'rejected'])
})

test('a code works until 10 minutes after it was sent', async testContext => {
  freezeTime(testContext)
  const [first, second] = [await setUpCode(), await setUpCode()]
  testContext.mock.timers.tick(10 * 60000 - 1)
  await verifyCode(first.email, first.code)
  testContext.mock.timers.tick(1)
  await assert.rejects(verifyCode(second.email, second.code), { details: { attemptsLeft: 0 } })
})

test('a new code replaces the earlier one', async () => {
  const { email, code } = await setUpCode()
  await requestMailedCode(email)
  await assert.rejects(verifyCode(email, code), { code: 'permission-denied' })
})

test('a code does not work for another address', async () => {
  const { code } = await setUpCode()
  await assert.rejects(verifyCode(createTestEmail(), code), { code: 'permission-denied' })
})

test('the right code works after two wrong ones', async () => {
  const { email, code } = await setUpCode()
  for (const attemptsLeft of [2, 1]) await assert.rejects(verifyCode(email, getWrongCode(code)), { details: { attemptsLeft } })
  assert.equal((await verifyCode(email, code)).user.email, email)
})

test('three concurrent wrong codes void the code', async () => {
  const { email, code } = await setUpCode()
  const errors = await Promise.all([1, 2, 3].map(offset => verifyCode(email, getWrongCode(code, offset)).catch(error => error)))
  assert.deepEqual(errors.map(error => error.details.attemptsLeft).sort(), [0, 1, 2])
  await assert.rejects(verifyCode(email, code), { code: 'permission-denied' })
})

test('a disabled account cannot sign in', async () => {
  const email = createTestEmail()
  await auth.createUser({ email, disabled: true })
  await assert.rejects(signInWithCode(email), { code: 'failed-precondition' })
})

test('malformed addresses are refused', async () => {
  for (const email of ['', 'dj', 'dj@example', 'a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com', `${'a'.repeat(250)}@example.com`, 7, undefined]) {
    await assert.rejects(callSignInFunction('requestCode', { email }), { code: 'invalid-argument' })
  }
})

test('a recipient that the mail server refuses is reported as a wrong address', async () => {
  await assert.rejects(callSignInFunction('requestCode', { email: `${randomUUID()}@example.invalid` }), { code: 'invalid-argument', message: /spelling/ })
})

test('a stopped mail server is reported as unavailable', async testContext => {
  const stoppedServer = await startMailServer({ ports: { smtp: 0 } })
  await stoppedServer.stop()
  setParameter(testContext, 'SMTP_URL', `smtp://127.0.0.1:${stoppedServer.port}`)
  await assert.rejects(callSignInFunction('requestCode', { email: createTestEmail() }), { code: 'unavailable' })
})

test('an address gets five codes an hour', async testContext => {
  freezeTime(testContext)
  const email = createTestEmail()
  for (let index = 0; index < 5; index++) await requestMailedCode(email)
  await assert.rejects(requestMailedCode(email.toUpperCase()), { code: 'resource-exhausted' })
  assert.equal(listMessagesTo(email).length, 5)
})

test('a caller is limited across addresses', async testContext => {
  freezeTime(testContext)
  setParameter(testContext, 'SIGN_IN_REQUESTS_PER_CALLER_PER_HOUR', '2')
  const headers = { 'X-Forwarded-For': `2001:db8:${randomInt(0xffff).toString(16)}:${randomInt(0xffff).toString(16)}::1` }
  const requestCode = () => callSignInFunction('requestCode', { email: createTestEmail() }, headers)
  await requestCode()
  await requestCode()
  await assert.rejects(requestCode(), { code: 'resource-exhausted' })
})

test('a rate limit admits no more than its limit under concurrency', async () => {
  const rateLimit = { name: 'test', key: randomUUID(), limit: 3, windowMs: 1000, nowMs: 0 }
  const results = await Promise.allSettled(Array.from({ length: 8 }, () => enforceRateLimit(rateLimit)))
  assert.ok(results.filter(result => result.status === 'fulfilled').length <= 3)
})

test('a rate limit resets in the next window', async () => {
  const rateLimit = { name: 'test', key: randomUUID(), limit: 1, windowMs: 1000 }
  await enforceRateLimit({ ...rateLimit, nowMs: 0 })
  await assert.rejects(enforceRateLimit({ ...rateLimit, nowMs: 999 }), { details: { retryAfterMs: 1 } })
  await enforceRateLimit({ ...rateLimit, nowMs: 1000 })
})
