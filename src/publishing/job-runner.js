import { throwIfCancelled } from '#app/common/errors.js'
import { createId } from '#app/common/create-id.js'
import { jobActivityChanged, selectTarget } from '#app/store/publishing-slice.js'
import { isUploaded } from './publish-job.js'

const MAX_PROCESSING_MS = 24 * 3600e3

/** Takes a job as far as one attempt can: prepare the file, upload what is missing, and ask for the result. */
export function createJobRunner ({ store, clock, notices, jobs, uploadFiles, connections, publisher }) {
  const getServiceName = job => selectTarget(store.getState(), job.service).name

  // An aborted attempt must not overwrite the state that its canceller has set.
  function updateJob (job, changes, signal) {
    throwIfCancelled(signal)
    return jobs.update(job, changes)
  }

  async function prepareFile (job, signal) {
    const setActivity = activity => store.dispatch(jobActivityChanged({ jobId: job.id, activity }))
    let reportedProgress = null
    function onProgress (exactProgress) {
      const progress = Math.floor(exactProgress * 100) / 100
      if (progress !== reportedProgress) setActivity({ step: 'preparing', progress })
      reportedProgress = progress
    }

    try {
      onProgress(0)
      return await uploadFiles.prepare({ job, signal, onProgress })
    } finally {
      setActivity(null)
    }
  }

  async function uploadFile (job, signal) {
    await updateJob(job, { state: 'uploading' }, signal)
    const file = await prepareFile(job, signal)
    await updateJob(job, { sizeBytes: file.sizeBytes }, signal)
    const onProgress = progress => updateJob(job, { progress }, signal)
    await connections.runWithConnection(job.service, connection =>
      publisher.upload({ connection, uploadId: job.uploadId, file, details: job.details, signal, onProgress })
    )
    await updateJob(job, { state: 'processing', progress: 1, uploadedAt: clock.getTimeMs() }, signal)
    await uploadFiles.remove(job)
  }

  /** Never rejects: the store takes the change even when the save fails, and the library repeats the save with the next one. */
  async function endJob (job, changes) {
    await jobs.update(job, changes).catch(() => {})
    await uploadFiles.remove(job)
    if (changes.state === 'done') notices.emit({ tone: 'success', message: `“${job.details.title}” is on ${getServiceName(job)}.` })
    if (changes.state === 'failed') notices.emit({ tone: 'error', message: `“${job.details.title}” was not published. ${changes.error}` })
  }

  function getOutcome (job, { state, url, reason }) {
    if (state === 'done') return { state, remoteUrl: url }
    if (state === 'failed') {
      // Nothing was published, so a retry needs a new upload.
      return { state, error: `${getServiceName(job)} could not use the file. ${reason}`, uploadId: createId(), uploadedAt: null, progress: 0 }
    }
    const isOverdue = clock.getTimeMs() - jobs.get(job).uploadedAt > MAX_PROCESSING_MS
    return isOverdue ? { state: 'failed', error: `${getServiceName(job)} is still processing the file after a day. Retry to check again.` } : null
  }

  /** Resolves to `{ isProcessing }`. When it is false, the job has ended. */
  async function runAttempt ({ job, signal }) {
    if (!isUploaded(job)) await uploadFile(job, signal)
    const status = await connections.runWithConnection(job.service, connection => publisher.getStatus({ connection, uploadId: job.uploadId, signal }))
    throwIfCancelled(signal)
    const outcome = getOutcome(job, status)
    if (outcome) await endJob(job, outcome)
    return { isProcessing: outcome === null }
  }

  return { runAttempt, endJob }
}
