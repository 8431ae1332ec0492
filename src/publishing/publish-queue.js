import { UserError } from '#app/common/errors.js'
import { findAssetRecord } from '#app/library/assets.js'
import { selectTarget } from '#app/store/publishing-slice.js'
import { describeUnusableTarget } from './connections.js'
import { createJobRunner } from './job-runner.js'
import { createJobScheduler } from './job-scheduler.js'
import { createJobRecords, createPublishJob, getJobAsset, isJobActive, isSameUpload, isUploaded } from './publish-job.js'
import { findLimitErrors } from './publish-limits.js'
import { createUploadFiles } from './upload-files.js'

/** The user's commands on PublishJobs. `publish` is the only code that creates one. */
export function createPublishQueue ({ store, clock, keepAwake, notices, library, mediaStore, assetAudio, exporter, connections, publisher }) {
  const jobs = createJobRecords({ library })
  const uploadFiles = createUploadFiles({ library, jobs, mediaStore, assetAudio, exporter })
  const jobRunner = createJobRunner({ store, clock, notices, jobs, uploadFiles, connections, publisher })
  const scheduler = createJobScheduler({ store, clock, keepAwake, jobs, jobRunner })

  function getConnectedService (serviceId) {
    const target = selectTarget(store.getState(), serviceId)
    if (target.state !== 'connected' || !target.service) throw new UserError(describeUnusableTarget(target))
    return target.service
  }

  function getAssetRecord (asset) {
    const record = findAssetRecord(library.getSession(asset.sessionId), asset)
    if (!record) throw new UserError('This file has been deleted. Choose another.')
    return record
  }

  const hasActiveDuplicate = job => jobs.listAll().some(other => isJobActive(other) && isSameUpload(other, job))
  const hasLaterUpload = job => jobs.listAll().some(other => isUploaded(other) && other.uploadedAt > job.createdAt && isSameUpload(other, job))

  async function createCheckedJob ({ asset, serviceId, format, details, isMeteredAllowed }) {
    const service = getConnectedService(serviceId)
    const { durationMs } = getAssetRecord(asset)
    const sizeBytes = await exporter.estimateSizeBytes({ asset, format })
    const [errorMessage] = Object.values(findLimitErrors({ service, format, sizeBytes, durationMs, details }))
    if (errorMessage) throw new UserError(errorMessage)
    return createPublishJob({ asset, serviceId, format, sizeBytes, details, isMeteredAllowed, createdAt: clock.getTimeMs() })
  }

  /** Queues one job for each of `targets` (`{ serviceId, format }`), unless the same job is active, so a double tap adds nothing. */
  async function publish ({ asset, targets, details, isMeteredAllowed = false }) {
    const checkedJobs = await Promise.all(targets.map(target => createCheckedJob({ asset, details, isMeteredAllowed, ...target })))
    const newJobs = checkedJobs.filter(job => !hasActiveDuplicate(job))
    await library.updateSession(asset.sessionId, session => { session.publishJobs.push(...newJobs) })
    return newJobs
  }

  async function stopAndDiscard (job) {
    await Promise.all([scheduler.stopJob(job.id), jobs.update(job, { state: 'cancelled' }).catch(() => {})])
    await uploadFiles.remove(job)
    // Not awaited, so that cancelling needs no network. A service expires an abandoned upload itself.
    discardUpload(job).catch(() => {})
  }

  /** A job that is processing cannot be cancelled: the service has the whole file. */
  async function cancel (job) {
    if (['queued', 'uploading'].includes(jobs.get(job)?.state)) await stopAndDiscard(job)
  }

  async function discardUpload (job) {
    const { isComplete } = await connections.runWithConnection(job.service, connection => publisher.discard({ connection, uploadId: job.uploadId }))
    if (!isComplete || jobs.get(job)?.state !== 'cancelled') return
    notices.emit({ tone: 'info', message: `Too late to cancel: all of “${job.details.title}” had already arrived.` })
    await jobs.update(job, { state: 'processing', progress: 1, uploadedAt: clock.getTimeMs() })
  }

  async function retry (job) {
    const currentJob = jobs.get(job)
    if (currentJob.state !== 'failed' && currentJob.state !== 'cancelled') return
    getConnectedService(job.service)
    if (hasActiveDuplicate(job)) throw new UserError('This file is already on its way there.')
    if (isUploaded(currentJob)) return jobs.update(job, { state: 'processing', error: null })

    getAssetRecord(getJobAsset(job))
    if (hasLaterUpload(job)) throw new UserError('This file has been published there since. For a second copy, use Publish.')
    await jobs.update(job, { state: 'queued', error: null })
  }

  /** Removes an ended job from the list. What it published stays at the service. */
  async function dismiss (job) {
    if (isJobActive(jobs.get(job))) return
    await uploadFiles.remove(job)
    await jobs.remove(job)
  }

  async function activate () {
    for (const job of jobs.listAll()) {
      await scheduler.requeueJob(job)
      if (!isJobActive(job) || isUploaded(job)) await uploadFiles.remove(job)
    }
    scheduler.start()
  }

  library.addDeleteHook({ release: ({ id }) => Promise.all(library.getSession(id).publishJobs.filter(isJobActive).map(stopAndDiscard)) })

  return {
    activate,
    dispose: scheduler.stop,
    publish,
    cancel,
    retry,
    dismiss,
    allowMobileData: job => jobs.update(job, { isMeteredAllowed: true })
  }
}
