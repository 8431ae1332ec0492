import assert from 'node:assert/strict'
import { test } from 'node:test'
import { REDIRECT_URI, createAuthorizationRequest, readAuthorizationCode } from '#app/publishing/authorization.js'
import { selectConnections, selectTarget } from '#app/store/publishing-slice.js'
import { getFunctionsUrl } from '#dev/account/project.js'
import { startLoopbackServer } from '#dev/publishing/loopback-server.js'
import { STREAM_KEY, getRtmpUrl } from '#dev/publishing/rtmp-address.js'
import { ports, signInTestUser } from '#test/support/emulator-user.js'
import { launchRealPublishing } from '#test/support/publishing/launch-real-publishing.js'
import { waitUntil } from '#test/support/wait-until.js'
import { firestore } from '../account/local-functions.js'

const readTokens = secrets => JSON.parse([...secrets.values.values()][0])

test('a chunk without an ID token is refused', async () => {
  assert.equal((await fetch(`${getFunctionsUrl(ports)}/sendUploadChunk`, { method: 'POST', body: new Uint8Array(1) })).status, 401)
})

test('another user cannot use an upload id, even with the same service token', async t => {
  const { app, secrets } = await launchRealPublishing(t, 'mixPlatform')
  const { uploadId } = await app.waitForState(await app.publish(await app.addSession()), 'done')
  const { api } = await signInTestUser()
  const headers = { 'X-Service-Token': readTokens(secrets).accessToken }
  const fields = { serviceId: 'mixPlatform', uploadId }
  await assert.rejects(api.callFunction('getUploadStatus', { headers, body: fields }), { code: 'not-found' })
  await assert.rejects(api.callFunction('sendUploadChunk', { headers, bytes: new Uint8Array(1), query: { ...fields, offset: 0 } }), { code: 'not-found' })
})

test('an address in a request is refused and never contacted', async t => {
  const handleRequest = t.mock.fn((request, response) => response.end())
  const { url, stop } = await startLoopbackServer({ handleRequest })
  t.after(stop)
  const { api } = await signInTestUser()
  const query = { serviceId: 'mixPlatform', uploadId: 'upload', offset: 0, url }
  await assert.rejects(api.callFunction('sendUploadChunk', { bytes: new Uint8Array(1), query }), { code: 'invalid-argument' })
  assert.equal(handleRequest.mock.callCount(), 0)
})

test('a code is refused with the verifier of another request', async t => {
  const { app, account } = await launchRealPublishing(t, 'mixPlatform')
  const { authorizationUrl } = selectTarget(app.store.getState(), 'mixPlatform').service
  const { url, state } = createAuthorizationRequest(authorizationUrl)
  const code = readAuthorizationCode({ redirectUrl: await account.signIn(url), state })
  const body = { serviceId: 'mixPlatform', code, redirectUri: REDIRECT_URI, codeVerifier: createAuthorizationRequest(authorizationUrl).codeVerifier }
  await assert.rejects(app.api.callFunction('connectService', { body }), { code: 'permission-denied' })
})

test('denying access connects nothing', async t => {
  const { app, account } = await launchRealPublishing(t, 'mixPlatform')
  await assert.rejects(app.connect('driveA', url => account.signIn(url, 'deny')), { code: 'access-denied' })
  assert.equal(selectTarget(app.store.getState(), 'driveA').state, 'disconnected')
})

test('the tokens are in the secure store only', async t => {
  const { app, secrets, uid } = await launchRealPublishing(t, 'mixPlatform')
  const { uploadId } = await app.waitForState(await app.publish(await app.addSession()), 'done')
  const uploadRecord = (await firestore.doc(`users/${uid}/uploads/${uploadId}`).get()).data()
  const otherData = JSON.stringify([app.store.getState(), [...app.deviceStorage.values], Object.values(uploadRecord)])
  assert.deepEqual(Object.values(readTokens(secrets)).map(token => otherData.includes(token)), [false, false])
})

test('disconnect revokes and deletes the tokens', async t => {
  const { app, account, secrets } = await launchRealPublishing(t, 'mixPlatform')
  assert.equal((await account.getState()).refreshTokenCount, 1)
  await app.connections.disconnect('mixPlatform')
  assert.deepEqual([(await account.getState()).refreshTokenCount, secrets.values.size], [0, 0])
})

test('cancel leaves an upload that a retry starts again', async t => {
  const { app, account } = await launchRealPublishing(t, 'mixPlatform')
  await account.control({ faults: Array(10).fill(503) })
  const discard = t.mock.method(app.publisher, 'discard')
  const job = await app.publish(await app.addSession())
  await waitUntil(async () => (await account.getState()).receivedBytes > 0)
  await app.publishQueue.cancel(job)
  await discard.mock.calls[0].result
  await account.control({ faults: [] })
  await app.publishQueue.retry(job)
  await app.waitForState(job, 'done')
  assert.deepEqual((await account.getState()).uploads.map(upload => upload.completedAt !== null), [false, true])
})

test('the stream key of a listed event comes through the functions', async t => {
  const { app } = await launchRealPublishing(t, 'videoPlatform')
  const connection = selectConnections(app.store.getState()).videoPlatform
  const [event] = await app.publisher.listLiveEvents({ connection })
  assert.deepEqual(await app.publisher.getLiveIngest({ connection, eventId: event.id }), { url: getRtmpUrl(ports.rtmp), streamKey: STREAM_KEY })
})
