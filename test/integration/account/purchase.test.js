import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { createTestAuthority } from '#dev/account/test-authority.js'
import { signInTestUser } from '#test/support/emulator-user.js'
import { firestore } from './local-functions.js'
import { isAcknowledged, isUnlocked, issueReceipt, startLocalPlayStore, submitReceipt } from './receipts.js'

const { retryPlayAcknowledgements } = await import('../../../functions/purchase/endpoints.js')

async function assertRefusal (receipt, expectedError = { code: 'permission-denied' }) {
  const account = await signInTestUser()
  await assert.rejects(submitReceipt(account, receipt), expectedError)
  assert.equal(await isUnlocked(account), false)
}

for (const store of ['appStore', 'play']) {
  test(`${store}: a valid receipt unlocks the account`, async () => {
    const account = await signInTestUser()
    const { status, user } = await submitReceipt(account, await issueReceipt({ store }))
    assert.equal(status, 'unlocked')
    assert.match(user.unlockReceiptId, new RegExp(`^${store}-`))
    assert.equal(await isUnlocked(account), true)
  })

  test(`${store}: the same account can submit its receipt again`, async () => {
    const account = await signInTestUser()
    const receipt = await issueReceipt({ store })
    await submitReceipt(account, receipt)
    assert.equal((await submitReceipt(account, receipt)).status, 'unlocked')
  })

  test(`${store}: a revoked receipt is refused`, async () => {
    await assertRefusal(await issueReceipt({ store, state: 'revoked' }), { details: { reason: 'revoked' } })
  })

  test(`${store}: a wrong-product receipt is refused`, async () => {
    await assertRefusal(await issueReceipt({ store, productId: 'com.boothtape.tip' }))
  })

  test(`${store}: a wrong-bundle receipt is refused`, async () => {
    await assertRefusal(await issueReceipt({ store, appId: 'com.example.other' }))
  })

  test(`${store}: a purchase that is bound to another account is refused, also with a fresh receipt`, async () => {
    const purchase = { store, id: randomUUID() }
    await submitReceipt(await signInTestUser(), await issueReceipt(purchase))
    await assertRefusal(await issueReceipt(purchase), { code: 'already-exists' })
  })
}

test('appStore: a forged receipt is refused, whatever root and environment the request names', async () => {
  const forger = await createTestAuthority()
  const token = await forger.signTransaction({ originalTransactionId: randomUUID() })
  await assertRefusal({ store: 'appStore', token, rootCertificates: [forger.rootCertificate], environment: 'Xcode' }, { details: { reason: 'chain' } })
})

test('play: a forged token is refused', async () => {
  await assertRefusal({ store: 'play', token: randomUUID() })
})

test('play: a token cannot change the API path', async () => {
  await assertRefusal({ store: 'play', token: '..' }, { details: { reason: 'format' } })
})

test('play: a pending purchase is neither unlocked nor acknowledged', async () => {
  const account = await signInTestUser()
  const receipt = await issueReceipt({ store: 'play', state: 'pending' })
  assert.deepEqual(await submitReceipt(account, receipt), { status: 'pending' })
  assert.deepEqual([await isUnlocked(account), await isAcknowledged(receipt)], [false, false])
})

test('play: a purchase is acknowledged', async () => {
  const receipt = await issueReceipt({ store: 'play' })
  await submitReceipt(await signInTestUser(), receipt)
  assert.equal(await isAcknowledged(receipt), true)
})

test('play: a failed acknowledgement keeps the unlock and is retried', async testContext => {
  const receipt = await issueReceipt({ store: 'play', refusesAcknowledgement: true })
  const { status, user } = await submitReceipt(await signInTestUser(), receipt)
  assert.equal(status, 'unlocked')

  const storeUrl = await startLocalPlayStore(testContext)
  await issueReceipt({ store: 'play', id: receipt.id }, storeUrl)
  await retryPlayAcknowledgements.run()

  assert.equal(await isAcknowledged(receipt, storeUrl), true)
  assert.equal((await firestore.doc(`playAcknowledgements/${user.unlockReceiptId}`).get()).exists, false)
})

test('of two accounts that submit one receipt concurrently, one is unlocked', async () => {
  const accounts = [await signInTestUser(), await signInTestUser()]
  const receipt = await issueReceipt({ store: 'appStore' })
  await Promise.allSettled(accounts.map(account => submitReceipt(account, receipt)))
  assert.deepEqual((await Promise.all(accounts.map(isUnlocked))).sort(), [false, true])
})
