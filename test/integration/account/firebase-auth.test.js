import assert from 'node:assert/strict'
import http from 'node:http'
import { test } from 'node:test'
import { deleteApp, initializeApp } from 'firebase/app'
import { connectAuthEmulator, deleteUser, inMemoryPersistence, initializeAuth } from 'firebase/auth'
import { createFirebaseAuth } from '#app/api/firebase-auth.js'
import { API_KEY, PROJECT_ID, getLoopbackUrl } from '#dev/account/project.js'
import { createTestLogin } from '#dev/account/test-logins.js'
import { startLoopbackServer } from '#dev/publishing/loopback-server.js'
import { createTestEmail, ports } from '#test/support/emulator-user.js'

const TOKEN_LIFETIME_MS = 3600000

/** Forwards to the Auth emulator, so that a test can disconnect one client. */
function startAuthProxy () {
  return startLoopbackServer({
    handleRequest (request, response) {
      const { method, headers, url: path } = request
      request.pipe(http.request({ host: '127.0.0.1', port: ports.auth, method, headers, path }, upstream => {
        upstream.pipe(response.writeHead(upstream.statusCode, upstream.headers))
      }))
    }
  })
}

async function signIn (testContext, { email = createTestEmail(), authUrl = getLoopbackUrl(ports.auth) } = {}) {
  const app = initializeApp({ apiKey: API_KEY, projectId: PROJECT_ID }, createTestEmail())
  testContext.after(() => deleteApp(app))
  const firebaseAuth = initializeAuth(app, { persistence: inMemoryPersistence })
  connectAuthEmulator(firebaseAuth, authUrl, { disableWarnings: true })

  const auth = createFirebaseAuth({ firebaseAuth })
  await auth.signIn((await createTestLogin({ ports, email })).customToken)
  return { auth, firebaseAuth }
}

const expireIdToken = testContext => testContext.mock.timers.enable({ apis: ['Date'], now: Date.now() + TOKEN_LIFETIME_MS })

test('after sign-out there is no ID token', async testContext => {
  const { auth } = await signIn(testContext)
  await auth.signOut()
  await assert.rejects(auth.getIdToken(), { code: 'unauthenticated' })
})

test('an ID token that cannot be renewed offline does not end the sign-in', async testContext => {
  const proxy = await startAuthProxy()
  const { auth, firebaseAuth } = await signIn(testContext, { authUrl: proxy.url }).finally(proxy.stop)
  expireIdToken(testContext)
  await assert.rejects(auth.getIdToken(), { code: 'unreachable' })
  assert.notEqual(firebaseAuth.currentUser, null)
})

test('the ID token of an account that another phone deleted is not renewed', async testContext => {
  const email = createTestEmail()
  const [phone, otherPhone] = [await signIn(testContext, { email }), await signIn(testContext, { email })]
  await deleteUser(otherPhone.firebaseAuth.currentUser)
  expireIdToken(testContext)
  await assert.rejects(phone.auth.getIdToken(), { code: 'unauthenticated' })
})
