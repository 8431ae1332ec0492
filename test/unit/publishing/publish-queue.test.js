import assert from 'node:assert/strict'
import { test } from 'node:test'
import { recordingEnded, recordingStarted } from '#app/store/recording-slice.js'
import { DETAILS, holdNextUpload, launchConnectedPublishing, launchPublishing } from '#test/support/publishing/launch-publishing.js'
import { waitUntil } from '#test/support/wait-until.js'

const listExports = app => app.mediaStore.listFilePaths().filter(path => !path.endsWith('original.wav'))

async function startHeldUpload (options) {
  const { app, asset } = await launchConnectedPublishing()
  const held = holdNextUpload(app.remote)
  const job = await app.publish(asset, options)
  await held
  return { app, asset, job }
}

async function queueLargeUploadOnMobileData (options) {
  const { app, asset } = await launchConnectedPublishing()
  app.exporter.estimateSizeBytes = async () => 2e9
  app.setNetwork({ isMetered: true })
  const job = await app.publish(asset, options)
  await app.clock.advance(60e3)
  return { app, job }
}

test('a published file ends as done with the final link', async () => {
  const { app, asset } = await launchConnectedPublishing()
  const job = await app.waitForState(await app.publish(asset), 'done')
  assert.equal(job.remoteUrl, `https://published.invalid/${job.uploadId}`)
  assert.deepEqual(app.remote.uploads.get(job.uploadId).details, DETAILS)
})

test('connecting and saving a Session create no job', async () => {
  const { app } = await launchConnectedPublishing()
  await app.clock.advance(60e3)
  assert.deepEqual(app.listJobs(), [])
})

test('a double tap creates one job', async () => {
  const { app, asset } = await launchConnectedPublishing()
  await Promise.all([app.publish(asset), app.publish(asset)])
  assert.equal(app.listJobs().length, 1)
})

test('a broken limit is refused before a job exists', async () => {
  const { app, asset } = await launchConnectedPublishing()
  await assert.rejects(app.publish(asset, { details: { ...DETAILS, title: 'x'.repeat(101) } }), /up to 100 characters/)
  assert.deepEqual(app.listJobs(), [])
})

test('a service that is not connected is refused', async () => {
  const { app, asset } = await launchConnectedPublishing()
  await assert.rejects(app.publish(asset, { serviceId: 'driveA' }), /Cloud drive A is not connected/)
})

test('acceptance check 11: a job queued offline moves to uploading on reconnect', async () => {
  const { app, asset } = await launchConnectedPublishing()
  app.setNetwork({ isOnline: false })
  const job = await app.publish(asset)
  await app.clock.advance(3600e3)
  assert.equal(app.getJob(job).state, 'queued')

  const held = holdNextUpload(app.remote)
  app.setNetwork({ isOnline: true })
  await held
  assert.equal(app.getJob(job).state, 'uploading')
})

test('going offline returns an upload to queued with its progress', async () => {
  const { app, job } = await startHeldUpload()
  app.setNetwork({ isOnline: false })
  assert.equal((await app.waitForState(job, 'queued')).progress, 0.5)
})

test('an upload resumes from the same export after a kill', async () => {
  const { app, job } = await startHeldUpload({ format: 'aac' })
  const restarted = await launchPublishing({ previous: app })
  await restarted.waitForState(job, 'done')
  assert.equal(restarted.exporter.exportCount, 0)
  assert.equal(app.remote.sentBytes, 2000)
})

test('the export is removed when the job is done', async () => {
  const { app, asset } = await launchConnectedPublishing()
  await app.waitForState(await app.publish(asset, { format: 'aac' }), 'done')
  assert.deepEqual(listExports(app), [])
})

test('cancel removes the export and the partial upload', async () => {
  const { app, job } = await startHeldUpload({ format: 'aac' })
  await app.publishQueue.cancel(job)
  await waitUntil(() => app.remote.uploads.size === 0)
  assert.equal(app.getJob(job).state, 'cancelled')
  assert.deepEqual(listExports(app), [])
})

test('a cancel that comes after the last chunk reports the published file', async () => {
  const { app, job } = await startHeldUpload()
  app.remote.uploads.get(job.uploadId).offset = 4000
  await app.publishQueue.cancel(job)
  assert.ok((await app.waitForState(job, 'done')).remoteUrl)
})

test('retry publishes a cancelled job', async () => {
  const { app, job } = await startHeldUpload()
  await app.publishQueue.cancel(job)
  await app.publishQueue.retry(job)
  await app.waitForState(job, 'done')
  assert.equal(app.remote.uploads.size, 1)
})

test('retry is refused while the same file is being sent by another job', async () => {
  const { app, asset, job } = await startHeldUpload()
  await app.publishQueue.cancel(job)
  app.setNetwork({ isOnline: false })
  await app.publish(asset)
  await assert.rejects(app.publishQueue.retry(job), /already on its way/)
})

test('retry is refused after a later job has published the same file', async () => {
  const { app, asset, job } = await startHeldUpload()
  await app.publishQueue.cancel(job)
  await app.clock.advance(1000)
  await app.waitForState(await app.publish(asset), 'done')
  await assert.rejects(app.publishQueue.retry(job), /published there since/)
})

test('retry continues a job that repeats an earlier publication on purpose', async () => {
  const { app, asset } = await launchConnectedPublishing()
  await app.waitForState(await app.publish(asset), 'done')
  app.setNetwork({ isOnline: false })
  const job = await app.publish(asset)
  await app.publishQueue.cancel(job)
  await app.publishQueue.retry(job)
  assert.equal(app.getJob(job).state, 'queued')
})

test('deleting a Session stops its upload and leaves no file', async () => {
  const { app, asset } = await startHeldUpload({ format: 'aac' })
  await app.library.deleteSession(asset.sessionId)
  await waitUntil(() => app.remote.uploads.size === 0)
  assert.deepEqual(app.mediaStore.listFilePaths(), [])
})

test('dispose stops the upload and leaves the job queued', async () => {
  const { app, job } = await startHeldUpload()
  await app.publishQueue.dispose()
  await app.clock.advance(60e3)
  assert.equal(app.getJob(job).state, 'queued')
  assert.equal(app.remote.sentBytes, 2000)
})

test('one upload runs at a time', async () => {
  const { app } = await startHeldUpload()
  const secondJob = await app.publish(await app.addSession())
  await app.clock.advance(60e3)
  assert.equal(app.getJob(secondJob).state, 'queued')
})

test('an upload pauses during a recording and continues after it', async () => {
  const { app, job } = await startHeldUpload()
  app.store.dispatch(recordingStarted('other'))
  await app.waitForState(job, 'queued')
  app.store.dispatch(recordingEnded())
  await app.waitForState(job, 'done')
  assert.equal(app.remote.sentBytes, 4000)
})

test('the screen stays awake until the upload ends', async t => {
  const { app, asset } = await launchConnectedPublishing()
  const calls = []
  for (const name of ['activate', 'deactivate']) t.mock.method(app.keepAwake, name, () => calls.push([name, app.remote.sentBytes]))
  await app.publish(asset)
  await app.clock.advance(0)
  assert.deepEqual(calls, [['activate', 0], ['deactivate', 4000]])
})

test('an upload that pauses for a recording releases its hold on the screen', async t => {
  const { app } = await startHeldUpload()
  const deactivate = t.mock.method(app.keepAwake, 'deactivate')
  app.store.dispatch(recordingStarted('other'))
  await app.clock.advance(0)
  assert.equal(deactivate.mock.callCount(), 1)
})

test('a large upload waits on mobile data until the user allows it', async () => {
  const { app, job } = await queueLargeUploadOnMobileData()
  assert.equal(app.getJob(job).state, 'queued')
  await app.publishQueue.allowMobileData(job)
  await app.waitForState(job, 'done')
})

test('a large upload uses mobile data when it was allowed at Publish', async () => {
  const { app, job } = await queueLargeUploadOnMobileData({ isMeteredAllowed: true })
  assert.equal(app.getJob(job).state, 'done')
})

test('dismiss leaves an active job in place', async () => {
  const { app, job } = await startHeldUpload()
  await app.publishQueue.dismiss(job)
  assert.equal(app.getJob(job).state, 'uploading')
})
