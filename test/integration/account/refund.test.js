import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createTestAuthority } from '#dev/account/test-authority.js'
import { signInTestUser } from '#test/support/emulator-user.js'
import { isUnlocked, issueReceipt, startLocalPlayStore, submitReceipt } from './receipts.js'

const { applyPlayRefunds } = await import('../../../functions/purchase/endpoints.js')

const issueRefund = ({ store, id }, storeUrl) => issueReceipt({ store, id, state: 'revoked' }, storeUrl)
const reportRefund = ({ api }, { token }) => api.callFunction('reportAppStoreRefund', { body: { token } })

async function unlockNewAccount (store) {
  const account = await signInTestUser()
  const receipt = await issueReceipt({ store })
  await submitReceipt(account, receipt)
  return { account, receipt }
}

test('appStore: a refund locks the account', async () => {
  const { account, receipt } = await unlockNewAccount('appStore')
  const { user } = await reportRefund(account, await issueRefund(receipt))
  assert.deepEqual([user.unlocked, user.unlockReceiptId], [false, null])
})

test('appStore: a receipt that was signed before its refund unlocks no account', async () => {
  const { account, receipt } = await unlockNewAccount('appStore')
  await reportRefund(account, await issueRefund(receipt))
  await assert.rejects(submitReceipt(await signInTestUser(), receipt), { details: { reason: 'revoked' } })
})

test('appStore: a receipt that was signed after the refund overrides it', async () => {
  const { account, receipt } = await unlockNewAccount('appStore')
  const refund = await issueRefund(receipt)
  await reportRefund(account, refund)
  await submitReceipt(account, await issueReceipt({ store: 'appStore', id: receipt.id }))
  assert.equal((await reportRefund(account, refund)).user.unlocked, true)
})

test('appStore: a refund keeps an account unlocked that has another receipt', async () => {
  const { account, receipt } = await unlockNewAccount('appStore')
  await submitReceipt(account, await issueReceipt({ store: 'play' }))
  const { user } = await reportRefund(account, await issueRefund(receipt))
  assert.equal(user.unlocked, true)
  assert.match(user.unlockReceiptId, /^play-/)
})

test('appStore: a forged refund is refused', async () => {
  const { account, receipt } = await unlockNewAccount('appStore')
  const forger = await createTestAuthority()
  const token = await forger.signTransaction({ originalTransactionId: receipt.id, revocationDate: Date.now() })
  await assert.rejects(reportRefund(account, { token }), { details: { reason: 'chain' } })
})

test('appStore: a transaction without a revocation date is refused as a refund', async () => {
  const { account, receipt } = await unlockNewAccount('appStore')
  await assert.rejects(reportRefund(account, receipt), { details: { reason: 'notRevoked' } })
})

test('play: the scheduled function locks only the accounts of refunded purchases', async testContext => {
  const purchases = [await unlockNewAccount('play'), await unlockNewAccount('play'), await unlockNewAccount('play')]
  const storeUrl = await startLocalPlayStore(testContext)
  for (const { receipt } of purchases.slice(0, 2)) await issueRefund(receipt, storeUrl)
  await applyPlayRefunds.run()
  assert.deepEqual(await Promise.all(purchases.map(({ account }) => isUnlocked(account))), [false, false, true])
})
