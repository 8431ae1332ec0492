import assert from 'node:assert/strict'
import { EventEmitter } from 'node:events'
import fs from 'node:fs'
import { test } from 'node:test'
import { assertReleaseConfig } from '#app/device/account/release-config.js'
import { createSecureStore } from '#app/device/account/secure-store.js'
import { createStoreBilling } from '#app/device/account/store-billing.js'
import { createFakeBilling } from '#dev/account/fake-billing.js'
import { createFakeSecureStore } from '#dev/account/fake-secure-store.js'
import { createMemoryStorage } from '#test/support/memory-storage.js'

const TRANSACTION = { id: '1', token: 'signed' }
const RELEASE_CONFIG = {
  firebase: { apiKey: 'key', projectId: 'boothtape', appId: 'app' },
  functionsUrl: 'https://functions.example.com',
  unlockProductId: 'unlock'
}

const rejectWithCode = code => async () => { throw Object.assign(new Error(code), { code }) }

/** react-native-keychain resolves `false` for an absent entry. */
function createFakeKeychain () {
  const entries = new Map()
  return {
    entries,
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    setGenericPassword: async (username, password, options) => entries.set(options.service, { username, password, ...options }).get(options.service),
    resetGenericPassword: async ({ service }) => { entries.delete(service); return true }
  }
}

function createBridgeBilling ({ platform = 'ios', events, ...overrides } = {}) {
  let owned = []
  let unfinished = []
  const bridge = {
    getProduct: async () => ({ price: '19,99 €' }),
    async buy () {
      owned = unfinished = [TRANSACTION]
      return TRANSACTION
    },
    restore: async () => owned,
    listUnfinished: async () => unfinished,
    finish: async id => { unfinished = unfinished.filter(transaction => transaction.id !== id) },
    ...overrides
  }
  return createStoreBilling({ bridge, events, platform, productId: 'unlock' })
}

for (const [name, createStore] of Object.entries({
  keychain: () => createSecureStore({ keychain: createFakeKeychain() }),
  fake: () => createFakeSecureStore({ storage: createMemoryStorage() })
})) {
  test(`SecureStore (${name}) keeps one value per key`, async () => {
    const secureStore = createStore()
    await secureStore.set('first', 'one')
    await secureStore.set('second', 'two')
    assert.deepEqual([await secureStore.get('first'), await secureStore.get('second')], ['one', 'two'])
  })

  test(`SecureStore (${name}) returns null for a removed key`, async () => {
    const secureStore = createStore()
    await secureStore.set('key', 'value')
    await secureStore.remove('key')
    assert.equal(await secureStore.get('key'), null)
  })
}

test('a keychain entry is readable on a locked phone and stays out of backups', async () => {
  const keychain = createFakeKeychain()
  await createSecureStore({ keychain }).set('key', 'value')
  assert.equal(keychain.entries.get('key').accessible, 'AccessibleAfterFirstUnlockThisDeviceOnly')
})

for (const [name, createBilling] of Object.entries({
  bridge: createBridgeBilling,
  fake: () => createFakeBilling({ storage: createMemoryStorage(), platform: 'ios', issueReceipt: async ({ store, id }) => ({ store, id, token: id }) })
})) {
  test(`Billing (${name}) lists a purchase as unfinished until it is finished`, async () => {
    const billing = createBilling()
    const { receipt } = await billing.buy()
    assert.deepEqual(await billing.listUnfinished(), [receipt])
    await billing.finish(receipt)
    assert.deepEqual(await billing.listUnfinished(), [])
  })

  test(`Billing (${name}) restores a finished purchase`, async () => {
    const billing = createBilling()
    const { receipt } = await billing.buy()
    await billing.finish(receipt)
    assert.deepEqual(await billing.restore(), [{ ...receipt, store: 'appStore' }])
  })
}

for (const status of ['cancelled', 'pending']) {
  test(`bridge code ${status} becomes a purchase status`, async () => {
    assert.deepEqual(await createBridgeBilling({ buy: rejectWithCode(status) }).buy(), { status })
  })
}

test('buying a product that Play reports as owned returns the earlier receipt', async () => {
  const billing = createBridgeBilling({ platform: 'android', buy: rejectWithCode('alreadyOwned'), restore: async () => [TRANSACTION] })
  assert.deepEqual(await billing.buy(), { status: 'purchased', receipt: { store: 'play', ...TRANSACTION } })
})

test('a refunded App Store transaction becomes a receipt', async () => {
  assert.deepEqual(await createBridgeBilling({ findRefund: async () => TRANSACTION }).findRefund(), { store: 'appStore', ...TRANSACTION })
})

test('the Play bridge, which has no findRefund, reports no refund', async () => {
  assert.equal(await createBridgeBilling({ platform: 'android' }).findRefund(), null)
})

test('an unknown bridge error becomes a UserError', async () => {
  await assert.rejects(createBridgeBilling({ buy: rejectWithCode('EUNSPECIFIED') }).buy(), { name: 'UserError', code: 'failed' })
})

test('a dismissed store sign-in cancels restore', async () => {
  await assert.rejects(createBridgeBilling({ restore: rejectWithCode('cancelled') }).restore(), { name: 'CancelledError' })
})

test('bridge events reach a listener until it unsubscribes', () => {
  const emitter = new EventEmitter()
  const events = { addListener: (name, listener) => emitter.on(name, listener) && { remove: () => emitter.off(name, listener) } }
  let eventCount = 0
  const unsubscribe = createBridgeBilling({ events }).subscribe(() => { eventCount += 1 })
  emitter.emit('storePurchasesChanged')
  unsubscribe()
  emitter.emit('storePurchasesChanged')
  assert.equal(eventCount, 1)
})

test('a complete release configuration is accepted', () => {
  assert.doesNotThrow(() => assertReleaseConfig(RELEASE_CONFIG))
})

test('the unedited example configuration is refused with each missing setting', () => {
  const example = JSON.parse(fs.readFileSync(new URL('../../../config/release.example.json', import.meta.url)))
  assert.throws(() => assertReleaseConfig(example), /firebase\.apiKey.*firebase\.projectId.*firebase\.appId.*functionsUrl/)
})

test('a release configuration cannot name an emulator', () => {
  for (const functionsUrl of ['http://127.0.0.1:5001/app', 'https://localhost:5001', 'https://10.0.2.2/app']) {
    assert.throws(() => assertReleaseConfig({ ...RELEASE_CONFIG, functionsUrl }), /functionsUrl/)
  }
  assert.throws(() => assertReleaseConfig({ ...RELEASE_CONFIG, firebase: { ...RELEASE_CONFIG.firebase, projectId: 'demo-boothtape' } }), /emulator/)
})
