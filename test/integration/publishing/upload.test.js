import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { describe, test } from 'node:test'
import { createUnreachableError } from '#app/api/api-error.js'
import { CHUNK_BYTES } from '#app/publishing/publisher.js'
import { selectTarget } from '#app/store/publishing-slice.js'
import { launchRealPublishing } from '#test/support/publishing/launch-real-publishing.js'
import { computeSha256, downloadSha256 } from '#test/support/publishing/local-account.js'

const TWO_CHUNKS = new Uint8Array(randomBytes(CHUNK_BYTES + 12345))
const ONE_CHUNK = TWO_CHUNKS.slice(0, 12345)
const SERVICE_BY_PROTOCOL = { tus: 'driveB', contentRange: 'driveA' }

for (const [protocol, serviceId] of Object.entries(SERVICE_BY_PROTOCOL)) {
  describe(protocol, () => {
    async function publishAfter (t, { bytes, controls = {}, ...fields }) {
      const { app, account } = await launchRealPublishing(t, serviceId)
      await account.control(controls)
      const job = await app.publish(await app.addSession(bytes), { serviceId, ...fields })
      return { app, account, job }
    }

    async function assertPublishedOnce ({ app, account, job }, bytes) {
      const { remoteUrl } = await app.waitForState(job, 'done')
      assert.equal(await downloadSha256(remoteUrl), await computeSha256([bytes]))
      assert.equal((await account.getState()).uploads.length, 1)
    }

    test('the details arrive as text', async t => {
      const details = { title: 'Ночь, "live" 🎧', description: 'first\r\nX-Header: second', tags: ['drum, bass', 'é'] }
      const { app, account, job } = await publishAfter(t, { bytes: ONE_CHUNK, details })
      await app.waitForState(job, 'done')
      assert.deepEqual((await account.getState()).uploads[0].metadata, { ...details, filename: 'Ночь, live 🎧.wav', filetype: 'audio/wav' })
    })

    test('the file arrives intact after dropped connections, 429 and 503, and stored chunks are not sent again', async t => {
      const upload = await publishAfter(t, { bytes: TWO_CHUNKS, controls: { faults: ['dropResponse', 429, 503, 'dropRequest'] } })
      await assertPublishedOnce(upload, TWO_CHUNKS)
      assert.equal((await upload.account.getState()).receivedBytes, TWO_CHUNKS.length + 3 * ONE_CHUNK.length)
    })

    test('a lost answer to the last chunk does not publish twice', async t => {
      await assertPublishedOnce(await publishAfter(t, { bytes: ONE_CHUNK, controls: { faults: ['dropResponse'] } }), ONE_CHUNK)
    })

    test('an upload that the service has lost starts again', async t => {
      const upload = await publishAfter(t, { bytes: ONE_CHUNK, controls: { faults: [403] } })
      await upload.app.waitForState(upload.job, 'failed')
      await upload.account.control({ forgetUploads: true })
      await upload.app.publishQueue.retry(upload.job)
      await assertPublishedOnce(upload, ONE_CHUNK)
    })
  })
}

test('an expired access token is refreshed', async t => {
  const { app, account } = await launchRealPublishing(t, 'mixPlatform')
  await account.control({ expireAccessTokens: true })
  assert.ok((await app.waitForState(await app.publish(await app.addSession()), 'done')).remoteUrl)
})

test('revoked access expires the Connection and fails the job', async t => {
  const { app, account } = await launchRealPublishing(t, 'mixPlatform')
  await account.control({ revokeAccess: true })
  assert.match((await app.waitForState(await app.publish(await app.addSession()), 'failed')).error, /Reconnect/)
  assert.equal(selectTarget(app.store.getState(), 'mixPlatform').state, 'expired')
})

for (const functionName of ['openUpload', 'sendUploadChunk', 'getUploadStatus']) {
  test(`a lost answer from ${functionName} does not publish twice`, async t => {
    const { app, account } = await launchRealPublishing(t, 'mixPlatform')
    const { callFunction } = app.api
    let isLost = false
    t.mock.method(app.api, 'callFunction', async (name, request) => {
      const result = await callFunction(name, request)
      if (name !== functionName || isLost) return result
      isLost = true
      throw createUnreachableError()
    })
    await app.waitForState(await app.publish(await app.addSession(ONE_CHUNK)), 'done')
    const { uploads, receivedBytes } = await account.getState()
    assert.deepEqual([uploads.length, receivedBytes], [1, ONE_CHUNK.length])
  })
}
