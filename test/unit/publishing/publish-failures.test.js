import assert from 'node:assert/strict'
import { test } from 'node:test'
import { TemporaryError } from '#app/publishing/publish-errors.js'
import { isJobActive } from '#app/publishing/publish-job.js'
import { selectTarget } from '#app/store/publishing-slice.js'
import { holdNextUpload, launchConnectedPublishing, launchPublishing } from '#test/support/publishing/launch-publishing.js'

const FAILURE_MODES = { at: (index, failingIndex) => index === failingIndex, from: (index, failingIndex) => index >= failingIndex }

async function publishWithFault (fault) {
  const { app, asset } = await launchConnectedPublishing()
  app.publisherScript.fault.set(fault)
  const job = await app.publish(asset)
  await app.clock.advance(0)
  return { app, job }
}

async function recordAttemptTimes ({ retryAfterMs, durationMs }) {
  const { app, asset } = await launchConnectedPublishing()
  const timesMs = []
  app.remote.beforeChunk = async () => {
    timesMs.push(app.clock.getMonotonicMs())
    throw new TemporaryError('Busy.', { retryAfterMs })
  }
  await app.publish(asset)
  await app.clock.advance(durationMs)
  return timesMs
}

test('the delay doubles after each temporary failure', async () => {
  assert.deepEqual(await recordAttemptTimes({ durationMs: 30e3 }), [0, 2000, 6000, 14000, 30000])
})

test('Retry-After lengthens the delay', async () => {
  assert.deepEqual(await recordAttemptTimes({ retryAfterMs: 20e3, durationMs: 45e3 }), [0, 20000, 40000])
})

test('a job fails after repeated failures without progress', async () => {
  const { app, job } = await publishWithFault('busy')
  await app.clock.advance(3600e3)
  assert.equal(app.getJob(job).error, 'The service is busy. Retry later.')
})

test('reconnecting ends the backoff at once', async () => {
  const { app, job } = await publishWithFault('busy')
  app.publisherScript.fault.set('none')
  app.setNetwork({ isOnline: false })
  app.setNetwork({ isOnline: true })
  await app.clock.advance(0)
  assert.equal(app.getJob(job).state, 'done')
})

test('a refused token expires the Connection and fails all of its jobs with the reason', async () => {
  const { app } = await launchConnectedPublishing()
  app.setNetwork({ isOnline: false })
  await app.publish(await app.addSession())
  await app.publish(await app.addSession())
  app.publisherScript.fault.set('tokenRefused')
  app.setNetwork({ isOnline: true })
  await app.clock.advance(0)

  assert.equal(selectTarget(app.store.getState(), 'mixPlatform').state, 'expired')
  const failure = { state: 'failed', error: 'Mix platform no longer accepts your sign-in. Reconnect it, then retry.' }
  assert.deepEqual(app.listJobs().map(({ state, error }) => ({ state, error })), [failure, failure])
})

test('disconnecting fails the running job', async () => {
  const { app, asset } = await launchConnectedPublishing()
  const held = holdNextUpload(app.remote)
  const job = await app.publish(asset)
  await held
  await app.connections.disconnect('mixPlatform')
  assert.match((await app.waitForState(job, 'failed')).error, /not connected/)
})

test('a permanent refusal fails the job without a retry', async () => {
  const { app, job } = await publishWithFault('accountFull')
  assert.match(app.getJob(job).error, /account is full/)
})

test('a processing job is polled until it is done', async () => {
  const { app, job } = await publishWithFault('slowProcessing')
  await app.clock.advance(600e3)
  assert.equal(app.getJob(job).state, 'processing')
  app.publisherScript.fault.set('none')
  await app.clock.advance(120e3)
  assert.equal(app.getJob(job).state, 'done')
})

test('a retry after a failed status check uploads nothing again', async () => {
  const { app, job } = await publishWithFault('slowProcessing')
  await app.clock.advance(25 * 3600e3)
  assert.equal(app.getJob(job).state, 'failed')
  app.publisherScript.fault.set('none')
  await app.publishQueue.retry(job)
  await app.waitForState(job, 'done')
  assert.equal(app.remote.sentBytes, 4000)
})

test('a retry after the service rejected the file is a new upload', async () => {
  const { app, job } = await publishWithFault('fileRejected')
  app.publisherScript.fault.set('none')
  await app.publishQueue.retry(job)
  assert.notEqual((await app.waitForState(job, 'done')).uploadId, job.uploadId)
})

for (const deviceName of ['mediaStore', 'deviceStorage', 'secureStore']) {
  for (const [mode, isFailing] of Object.entries(FAILURE_MODES)) {
    test(`failing ${deviceName} ${mode} each call in turn publishes once and leaves no file after a restart`, async () => {
      for (let failingIndex = 0, callCount = 1; failingIndex < callCount; failingIndex++) {
        const { app, asset } = await launchConnectedPublishing()
        const { audioPath } = app.library.getSession(asset.sessionId)
        callCount = 0
        app[deviceName].failWhen(() => isFailing(callCount++, failingIndex))
        await app.publish(asset, { format: 'aac' }).catch(() => {})
        await app.clock.advance(600e3)
        assert.ok(!app.listJobs().some(isJobActive), `a job is stuck after failure ${failingIndex}`)
        app[deviceName].failWhen(null)

        const restarted = await launchPublishing({ previous: app })
        await restarted.publishQueue.retry(restarted.listJobs()[0] ?? await restarted.publish(asset, { format: 'aac' }))
        await restarted.clock.advance(600e3)
        assert.deepEqual(restarted.listJobs().map(job => job.state), ['done'], `failure ${failingIndex}`)
        assert.equal(app.remote.uploads.size, 1)
        assert.deepEqual(app.mediaStore.listFilePaths(), [audioPath])
      }
    })
  }
}
