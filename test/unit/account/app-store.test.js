import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY_MS } from '#app/store/account-slice.js'
import { APP_ID, PRODUCT_ID } from '#dev/account/project.js'
import { createTestAuthority } from '#dev/account/test-authority.js'
import { createAppStore } from '../../../functions/purchase/app-store.js'

const authority = await createTestAuthority()
const forger = await createTestAuthority()
const VALID_FIELDS = { originalTransactionId: '2000000123' }

function verifyToken (token, { rootCertificate } = authority) {
  return createAppStore({ rootCertificates: [rootCertificate], bundleId: APP_ID, productId: PRODUCT_ID, environments: ['Sandbox'] }).verifyPurchase(token)
}

const assertRefusal = (verification, reason) => assert.rejects(verification, { code: 'permission-denied', details: { reason } })
const encodePart = value => Buffer.from(JSON.stringify(value)).toString('base64url')

test('a valid transaction is keyed by its original transaction id', async () => {
  const signedDate = Date.now()
  const token = await authority.signTransaction({ ...VALID_FIELDS, signedDate })
  assert.deepEqual(await verifyToken(token), { receiptId: 'appStore-Sandbox-2000000123', signedAtMs: signedDate })
})

for (const [description, fields, reason] of [
  ['another bundle', { bundleId: 'com.example.other' }, 'bundle'],
  ['another product', { productId: 'com.boothtape.tip' }, 'product'],
  ['a consumable type', { type: 'Consumable' }, 'product'],
  ['an environment that is not configured', { environment: 'Xcode' }, 'environment'],
  ['a revocation date', { revocationDate: Date.now() }, 'revoked'],
  ['a date after the certificates expire', { signedDate: Date.now() + 400 * DAY_MS }, 'validity'],
  ['no date', { signedDate: undefined }, 'validity']
]) {
  test(`a transaction with ${description} is refused`, async () => {
    await assertRefusal(verifyToken(await authority.signTransaction({ ...VALID_FIELDS, ...fields })), reason)
  })
}

for (const [description, x5c, reason] of [
  ['its own root', forger.chain, 'chain'],
  ['the pinned root appended', [forger.chain[0], forger.chain[1], authority.chain[2]], 'chain'],
  ['the real intermediate', [forger.chain[0], authority.chain[1], authority.chain[2]], 'chain'],
  ['the whole real chain', authority.chain, 'signature'],
  ['two certificates', forger.chain.slice(0, 2), 'format']
]) {
  test(`a forged transaction with ${description} is refused`, async () => {
    await assertRefusal(verifyToken(await forger.signTransaction(VALID_FIELDS, { x5c })), reason)
  })
}

for (const [description, options, reason] of [
  ['a leaf without the receipt extension', { leafOptions: { extensionOid: null } }, 'extension'],
  ['an intermediate without its extension', { intermediateOptions: { extensionOid: null } }, 'extension'],
  ['an intermediate that is not an authority', { intermediateOptions: { isAuthority: false } }, 'chain']
]) {
  test(`a chain to the pinned root with ${description} is refused`, async () => {
    const defectiveAuthority = await createTestAuthority(options)
    await assertRefusal(verifyToken(await defectiveAuthority.signTransaction(VALID_FIELDS), defectiveAuthority), reason)
  })
}

test('a changed payload is refused', async () => {
  const [header, , signature] = (await authority.signTransaction({ ...VALID_FIELDS, revocationDate: 1 })).split('.')
  const [, payload] = (await authority.signTransaction(VALID_FIELDS)).split('.')
  await assertRefusal(verifyToken([header, payload, signature].join('.')), 'signature')
})

test('an unsigned transaction is refused', async () => {
  const [, payload] = (await authority.signTransaction(VALID_FIELDS)).split('.')
  await assertRefusal(verifyToken(`${encodePart({ alg: 'none', x5c: authority.chain })}.${payload}.`), 'signature')
})

test('malformed tokens are refused', async () => {
  for (const token of ['text', '..', `${encodePart({})}.e30.`, `${encodePart({ x5c: ['a', 'b', 'c'] })}.e30.`]) {
    await assertRefusal(verifyToken(token), 'format')
  }
})
