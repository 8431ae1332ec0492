import { createId } from '#app/common/create-id.js'

/** Above this size, an upload uses mobile data only with the user's consent. */
export const LARGE_UPLOAD_BYTES = 50e6

export const isJobActive = job => ['queued', 'uploading', 'processing'].includes(job.state)

/** Whether the service has the whole file, which it then publishes whatever becomes of the job. */
export const isUploaded = job => job.uploadedAt !== null

export const getJobAsset = job => ({ sessionId: job.sessionId, kind: job.assetKind, id: job.assetId })

export const isSameUpload = (first, second) => ['assetKind', 'assetId', 'service', 'format'].every(field => first[field] === second[field])

export function createPublishJob ({ asset, serviceId, format, sizeBytes, details, isMeteredAllowed, createdAt }) {
  return {
    id: createId(),
    sessionId: asset.sessionId,
    assetKind: asset.kind,
    assetId: asset.id,
    service: serviceId,
    state: 'queued',
    progress: 0,
    remoteUrl: null,
    error: null,
    format,
    sizeBytes,
    details,
    isMeteredAllowed,
    createdAt,
    // The server keeps one upload per id, which makes every attempt of this job resume the same upload.
    uploadId: createId(),
    uploadedAt: null,
    exportPath: null
  }
}

/** Reads and changes the jobs inside their Session records. A `job` argument needs only `id` and `sessionId`. */
export function createJobRecords ({ library }) {
  const findJob = (session, { id }) => session?.publishJobs.find(job => job.id === id)

  return {
    get: job => findJob(library.getSession(job.sessionId), job),
    listAll: () => Object.values(library.getSessionsById()).flatMap(session => session.publishJobs),
    update: (job, changes) => library.updateSession(job.sessionId, session => { Object.assign(findJob(session, job), changes) }),
    remove: job => library.updateSession(job.sessionId, session => { session.publishJobs = session.publishJobs.filter(({ id }) => id !== job.id) })
  }
}
