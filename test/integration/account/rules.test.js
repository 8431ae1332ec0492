import fs from 'node:fs'
import { after, test } from 'node:test'
import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing'
import { setLogLevel } from 'firebase/firestore'
import { ports } from '#test/support/emulator-user.js'

const SERVER_ONLY_PATHS = [
  'signInCodes/owner', 'rateLimits/owner', 'trials/owner', 'receipts/owner', 'playAcknowledgements/owner', 'unknown/owner',
  'trackId/catalogue', 'trackId/catalogue/tracks/track', 'users/owner/trackId/references', 'users/owner/trackId/references/tracks/track',
  'users/owner/uploads/upload'
]

setLogLevel('silent')
const environment = await initializeTestEnvironment({
  projectId: 'demo-boothtape-rules',
  firestore: { host: '127.0.0.1', port: ports.firestore, rules: fs.readFileSync(new URL('../../../firestore.rules', import.meta.url), 'utf8') }
})
after(() => environment.cleanup())

await environment.withSecurityRulesDisabled(async context => {
  const firestore = context.firestore()
  await Promise.all(['users/owner', ...SERVER_ONLY_PATHS].map(path => firestore.doc(path).set({ uid: 'owner', unlocked: false })))
})

const owner = environment.authenticatedContext('owner').firestore()
const newcomer = environment.authenticatedContext('newcomer').firestore()
const visitor = environment.unauthenticatedContext().firestore()

test('an owner reads their own User record', () => assertSucceeds(owner.doc('users/owner').get()))

test('another user cannot read a User record', () => assertFails(newcomer.doc('users/owner').get()))

test('a signed-out client cannot read a User record', () => assertFails(visitor.doc('users/owner').get()))

test('a client cannot list User records', () => assertFails(owner.collection('users').get()))

test('a client cannot create its User record', () => assertFails(newcomer.doc('users/newcomer').set({ unlocked: false })))

test('an owner cannot delete their User record', () => assertFails(owner.doc('users/owner').delete()))

for (const [field, value] of Object.entries({ unlocked: true, unlockReceiptId: 'receipt', trialStartedAt: new Date(), email: 'other@example.com' })) {
  test(`an owner cannot write ${field}`, () => assertFails(owner.doc('users/owner').update({ [field]: value })))
}

for (const path of SERVER_ONLY_PATHS) {
  test(`no client reads or writes ${path}`, async () => {
    for (const client of [owner, visitor]) {
      const document = client.doc(path)
      await assertFails(document.get())
      await assertFails(document.parent.get())
      await assertFails(document.parent.add({ uid: 'owner' }))
      await assertFails(document.update({ uid: 'owner' }))
      await assertFails(document.delete())
    }
  })
}
