import fs from 'node:fs'
import { after, test } from 'node:test'
import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing'
import { setLogLevel } from 'firebase/firestore'
import { ports } from '#test/support/emulator-user.js'

const PATHS = ['users/owner/trackId/references', 'users/owner/trackId/references/tracks/track', 'trackId/catalogue', 'trackId/catalogue/tracks/track']

setLogLevel('silent')
const environment = await initializeTestEnvironment({
  projectId: 'demo-boothtape-track-id-rules',
  firestore: { host: '127.0.0.1', port: ports.firestore, rules: fs.readFileSync(new URL('../../../firestore.rules', import.meta.url), 'utf8') }
})
after(() => environment.cleanup())
await environment.withSecurityRulesDisabled(async context => {
  const firestore = context.firestore()
  await Promise.all(PATHS.map(path => firestore.doc(path).set({ title: 'Dub' })))
})

const clients = [environment.authenticatedContext('owner'), environment.authenticatedContext('other'), environment.unauthenticatedContext()]
  .map(context => context.firestore())

for (const path of PATHS) {
  const documents = clients.map(client => client.doc(path))

  test(`no client reads ${path}`, () => Promise.all(documents.flatMap(document => [document.get(), document.parent.get()]).map(assertFails)))

  test(`no client writes ${path}`, () =>
    Promise.all(documents.flatMap(document => [document.parent.add({}), document.update({ title: '' }), document.delete()]).map(assertFails))
  )
}
