import assert from 'node:assert/strict'
import { test } from 'node:test'
import { CancelledError } from '#app/common/errors.js'
import { REDIRECT_URI } from '#app/publishing/authorization.js'
import { TokenRefusedError } from '#app/publishing/publish-errors.js'
import { createServiceTokens } from '#app/publishing/service-tokens.js'
import { selectTarget } from '#app/store/publishing-slice.js'
import { createTestSecureStore, launchConnectedPublishing, launchPublishing } from '#test/support/publishing/launch-publishing.js'

const CONNECTION = { tokenRef: 'ref' }

const getState = (app, serviceId) => selectTarget(app.store.getState(), serviceId).state

async function launchWithServices () {
  const app = await launchPublishing()
  await app.connections.fetchServices()
  return app
}

async function createExpiredTokens (requestRefresh) {
  const secureStore = createTestSecureStore()
  const tokens = createServiceTokens({ secureStore, requestRefresh })
  await tokens.saveTokens(CONNECTION, { accessToken: 'expired', refreshToken: 'first' })
  const callService = () => tokens.runWithAccessToken(CONNECTION, async accessToken => {
    if (accessToken === 'expired') throw new TokenRefusedError()
    return accessToken
  })
  return { tokens, secureStore, callService }
}

test('a Connection and the services survive a restart', async () => {
  const { app } = await launchConnectedPublishing()
  const { state, accountLabel, service } = selectTarget((await launchPublishing({ previous: app })).store.getState(), 'mixPlatform')
  assert.deepEqual([state, accountLabel, service.formats], ['connected', 'dj', ['aac', 'wav']])
})

test('a service without a configuration cannot be connected', async () => {
  const app = await launchWithServices()
  await assert.rejects(app.connections.connect('driveB'), /not set up/)
})

test('closing the sign-in page leaves the service disconnected', async () => {
  const app = await launchWithServices()
  const connecting = app.connections.connect('mixPlatform')
  app.signInPrompt.cancel()
  await assert.rejects(connecting, CancelledError)
  assert.equal(getState(app, 'mixPlatform'), 'disconnected')
})

test('the system browser is used where configured, and only the redirect completes it', async () => {
  const app = await launchWithServices()
  const connecting = app.connections.connect('driveA')
  app.systemBrowser.openLink('boothtape://oauth.example?code=1')
  assert.equal(app.signInPrompt.request.get().url, app.systemBrowser.openedUrls[0])
  app.systemBrowser.openLink(`${REDIRECT_URI}?code=1`)
  await connecting
  assert.equal(getState(app, 'driveA'), 'connected')
})

test('disconnectAll deletes the tokens of every service', async () => {
  const { app } = await launchConnectedPublishing()
  await app.connect('driveA')
  await app.connections.disconnectAll()
  assert.deepEqual([await app.secureStore.get('local.mixPlatform'), await app.secureStore.get('local.driveA')], [null, null])
})

test('a refusal of the previous sign-in does not expire a new one', async () => {
  const { app } = await launchConnectedPublishing()
  await assert.rejects(app.connections.runWithConnection('mixPlatform', async () => {
    await app.connect('mixPlatform')
    throw new TokenRefusedError()
  }))
  assert.equal(getState(app, 'mixPlatform'), 'connected')
})

test('concurrent calls share one refresh', async t => {
  const requestRefresh = t.mock.fn(async () => ({ accessToken: 'fresh', refreshToken: 'second' }))
  const { callService } = await createExpiredTokens(requestRefresh)
  assert.deepEqual(await Promise.all([callService(), callService(), callService()]), ['fresh', 'fresh', 'fresh'])
  assert.equal(requestRefresh.mock.callCount(), 1)
})

test('a refresh that returns no refresh token keeps the current one', async () => {
  const { tokens, callService } = await createExpiredTokens(async () => ({ accessToken: 'fresh', refreshToken: null }))
  await callService()
  assert.deepEqual(await tokens.takeTokens(CONNECTION), { accessToken: 'fresh', refreshToken: 'first' })
})

test('a refresh in progress does not restore deleted tokens', async () => {
  let removal
  const { tokens, secureStore, callService } = await createExpiredTokens(async () => {
    removal = tokens.takeTokens(CONNECTION)
    return { accessToken: 'fresh', refreshToken: 'second' }
  })
  await callService()
  assert.equal((await removal).refreshToken, 'second')
  assert.equal(await secureStore.get('ref'), null)
})
