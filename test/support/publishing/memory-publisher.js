import { throwIfCancelled } from '#app/common/errors.js'
import { TokenRefusedError } from '#app/publishing/publish-errors.js'

const CHUNK_COUNT = 4

const createService = (id, fields) => ({
  id, authorizationUrl: `https://${id}.invalid/auth?client_id=app`, browser: 'webView', hasChapters: false, hasLiveEvents: false, limits: {}, ...fields
})

export const TEST_INGEST = { url: 'rtmp://ingest.invalid/live', streamKey: 'secret-stream-key' }

/** The state of the outside services. It outlives a restart of the app. */
export function createMemoryRemote () {
  return {
    uploads: new Map(),
    sentBytes: 0,
    /** Awaited before each chunk. A test replaces it to hold or fail an upload. */
    beforeChunk: async () => {},
    liveEvents: [{ id: 'friday', title: 'Friday stream', startsAt: '2027-01-15T21:00:00Z' }],
    services: [
      createService('mixPlatform', { displayName: 'Mix platform', formats: ['aac', 'wav'], limits: { maxTitleLength: 100, maxTagCount: 5 } }),
      createService('videoPlatform', { displayName: 'Video platform', formats: ['video'], hasChapters: true, hasLiveEvents: true }),
      createService('driveA', { displayName: 'Cloud drive A', formats: ['wav'], browser: 'system' })
    ]
  }
}

/** A Publisher whose services are `remote`. */
export function createMemoryPublisher ({ remote, secureStore, signInPrompt, mediaStore }) {
  const isComplete = upload => Boolean(upload) && upload.offset === upload.file.sizeBytes

  const requireToken = method => async request => {
    if (!await secureStore.get(request.connection.tokenRef)) throw new TokenRefusedError()
    return method(request)
  }

  async function upload ({ uploadId, file, details, signal, onProgress }) {
    const previous = remote.uploads.get(uploadId)
    if (!isComplete(previous) && previous?.file.version !== file.version) remote.uploads.set(uploadId, { file, details, offset: 0 })
    const upload = remote.uploads.get(uploadId)

    while (!isComplete(upload)) {
      await onProgress(upload.offset / file.sizeBytes)
      const bytes = await mediaStore.read(file.path, upload.offset, Math.ceil(file.sizeBytes / CHUNK_COUNT))
      await remote.beforeChunk({ offset: upload.offset, signal })
      throwIfCancelled(signal)
      upload.offset += bytes.length
      remote.sentBytes += bytes.length
    }
  }

  function discard ({ uploadId }) {
    if (!isComplete(remote.uploads.get(uploadId))) remote.uploads.delete(uploadId)
    return { isComplete: remote.uploads.has(uploadId) }
  }

  return {
    listServices: async () => remote.services,
    async connect ({ service, connection }) {
      await signInPrompt.open({ service, url: service.authorizationUrl })
      await secureStore.set(connection.tokenRef, 'secret-token')
      return { accountLabel: 'dj' }
    },
    async disconnect ({ connection }) {
      await secureStore.remove(connection.tokenRef)
      return { isRevoked: true }
    },
    upload: requireToken(upload),
    discard: requireToken(discard),
    getStatus: requireToken(({ uploadId }) => ({ state: 'done', url: `https://published.invalid/${uploadId}` })),
    listLiveEvents: requireToken(() => remote.liveEvents),
    getLiveIngest: requireToken(() => TEST_INGEST)
  }
}
