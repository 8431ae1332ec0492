import fs from 'node:fs'
import { after, test } from 'node:test'
import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing'
import { setLogLevel } from 'firebase/firestore'
import { ports } from '#test/support/emulator-user.js'

const UPLOAD_PATH = 'users/owner/uploads/upload'

setLogLevel('silent')
const environment = await initializeTestEnvironment({
  projectId: 'demo-boothtape-upload-rules',
  firestore: { host: '127.0.0.1', port: ports.firestore, rules: fs.readFileSync('firestore.rules', 'utf8') }
})
after(() => environment.cleanup())
await environment.withSecurityRulesDisabled(context => context.firestore().doc(UPLOAD_PATH).set({ url: 'https://service.invalid' }))

for (const uid of ['owner', 'other']) {
  const upload = environment.authenticatedContext(uid).firestore().doc(UPLOAD_PATH)

  test(`the ${uid} client cannot read an upload record`, () => Promise.all([upload.get(), upload.parent.get()].map(assertFails)))

  test(`the ${uid} client cannot write an upload record`, () =>
    Promise.all([upload.parent.add({ url: '' }), upload.update({ url: '' }), upload.delete()].map(assertFails))
  )
}
