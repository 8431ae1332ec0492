import assert from 'node:assert/strict'
import { test } from 'node:test'
import { CancelledError } from '#app/common/errors.js'
import { selectIsUnlocked } from '#app/store/account-slice.js'
import { createFunctionError } from '#test/support/fake-functions.js'
import { createDevices, launchAccount } from './launch-account.js'

async function launchWithOutcome (outcome) {
  const app = await launchAccount()
  app.billing.outcome.set(outcome)
  return app
}

async function buyOffline () {
  const app = await launchAccount()
  app.network.setOnline(false)
  await assert.rejects(app.purchase.buy(), { code: 'unconfirmed' })
  return app
}

test('a verified purchase unlocks and is finished', async () => {
  const app = await launchAccount()
  assert.equal(await app.purchase.buy(), 'unlocked')
  assert.equal(app.select(selectIsUnlocked), true)
  assert.deepEqual(await app.billing.listUnfinished(), [])
})

test('the unlock survives an offline relaunch', async () => {
  const app = await launchAccount()
  await app.purchase.buy()
  app.network.setOnline(false)
  assert.equal((await app.relaunch()).select(selectIsUnlocked), true)
})

for (const [outcome, status] of [['cancel', 'cancelled'], ['pending', 'pending']]) {
  test(`a ${status} purchase does not unlock`, async () => {
    const app = await launchWithOutcome(outcome)
    assert.equal(await app.purchase.buy(), status)
    assert.equal(app.select(selectIsUnlocked), false)
  })
}

for (const [outcome, code] of [['failure', 'failed'], ['unreachable', 'storeUnreachable']]) {
  test(`store error ${code} does not unlock`, async () => {
    const app = await launchWithOutcome(outcome)
    await assert.rejects(app.purchase.buy(), { name: 'UserError', code })
    assert.equal(app.select(selectIsUnlocked), false)
  })
}

test('a receipt that the server refuses does not unlock', async () => {
  const app = await launchAccount()
  app.functions.setHandler('verifyPurchase', () => { throw createFunctionError('permission-denied', 'Refused') })
  await assert.rejects(app.purchase.buy(), { code: 'permission-denied' })
  assert.equal(app.select(selectIsUnlocked), false)
})

test('a purchase made just before a crash is verified at the next launch', async () => {
  const devices = createDevices()
  await devices.billing.buy()
  assert.equal((await launchAccount(devices)).select(selectIsUnlocked), true)
})

test('a purchase made just before a loss of signal is verified on reconnection', async () => {
  const app = await buyOffline()
  app.network.setOnline(true)
  await app.clock.advance(0)
  assert.equal(app.select(selectIsUnlocked), true)
})

test('an approved pending payment unlocks with a notice', async () => {
  const app = await launchWithOutcome('pending')
  const tones = []
  app.notices.subscribe(notice => tones.push(notice.tone))
  await app.purchase.buy()
  await app.billing.approvePendingPurchase()
  await app.clock.advance(0)
  assert.equal(app.select(selectIsUnlocked), true)
  assert.deepEqual(tones, ['success'])
})

test('a refund that the store reports locks the account', async () => {
  const app = await launchAccount()
  await app.purchase.buy()
  await app.billing.refundPurchase()
  await app.clock.advance(0)
  assert.equal(app.select(selectIsUnlocked), false)
})

test('a refund during a loss of signal is reported on reconnection', async () => {
  const app = await launchAccount()
  await app.purchase.buy()
  app.network.setOnline(false)
  await app.billing.refundPurchase()
  await app.clock.advance(0)
  assert.equal(app.select(selectIsUnlocked), true)

  app.network.setOnline(true)
  await app.clock.advance(0)
  assert.equal(app.select(selectIsUnlocked), false)
})

test('a failure to finish the transaction does not hide the unlock', async () => {
  const app = await launchAccount()
  app.billing.finish = async () => { throw new Error('finish failed') }
  assert.equal(await app.purchase.buy(), 'unlocked')
})

test('restore without a purchase reports nothing to restore', async () => {
  assert.equal(await (await launchAccount()).purchase.restore(), 'nothingToRestore')
})

test('restore reports a dismissed store sign-in as cancelled', async () => {
  const app = await launchAccount()
  app.billing.restore = async () => { throw new CancelledError() }
  assert.equal(await app.purchase.restore(), 'cancelled')
})

test('restore tries the next receipt after a refused one', async () => {
  const app = await launchAccount()
  app.billing.restore = async () => ['refunded', 'unpaid'].map(token => ({ store: 'play', id: token, token }))
  app.functions.setHandler('verifyPurchase', ({ body }) => {
    if (body.token === 'refunded') throw createFunctionError('permission-denied', 'Refused')
    return { status: 'pending' }
  })
  assert.equal(await app.purchase.restore(), 'pending')
})
