import { HttpsError } from 'firebase-functions/https'
import { contentRangeProtocol } from './content-range-protocol.js'
import { fetchUploadStatus } from './service-api.js'
import { assertConfiguredUrl, createProtocolError } from './service-request.js'
import { tusProtocol } from './tus-protocol.js'

/**
 * `account` is `{ service, accessToken }`. An offset is null when the service has lost the upload or expects other bytes.
 *
 * @typedef {object} UploadProtocol
 * @property {(account, { sizeBytes, metadata }) => Promise<string>} createUpload Resolves to the upload's URL.
 * @property {(account, { url, sizeBytes }) => Promise<number|null>} fetchOffset
 * @property {(account, { url, sizeBytes, offset, bytes }) => Promise<number|null>} sendChunk
 * @property {(account, { url }) => Promise<unknown>} removeUpload
 */
const PROTOCOLS = { tus: tusProtocol, contentRange: contentRangeProtocol }

const MAX_CHUNK_BYTES = 8 * 1024 * 1024

/**
 * One upload of one user. `record` (`get`, `replace`) holds the service's URL for it,
 * which never leaves the server and is never taken from a request.
 */
export function createUploadRelay ({ account, record }) {
  const { service } = account
  const protocol = PROTOCOLS[service.upload.protocol]

  async function findUpload () {
    const upload = await record.get()
    return upload?.service === service.id ? upload : null
  }

  async function getUpload () {
    const upload = await findUpload()
    if (!upload) throw new HttpsError('not-found', 'This upload was not found. Retry to send it again.')
    return upload
  }

  function describeOffset (upload, offset) {
    if (offset > upload.sizeBytes) throw createProtocolError(service)
    return { offset, isComplete: offset === upload.sizeBytes }
  }

  // A service may forget the URL of a complete upload. Sending the file again would then publish it twice.
  async function fetchProgress (upload) {
    const offset = await protocol.fetchOffset(account, upload)
    if (offset !== null) return describeOffset(upload, offset)
    return await fetchUploadStatus(account, upload.url) ? describeOffset(upload, upload.sizeBytes) : null
  }

  // Removal is optional in both protocols, and a service expires an abandoned upload itself.
  const abandonUpload = upload => protocol.removeUpload(account, upload).catch(() => {})

  /** Creates the upload or resumes it. A different `fileVersion` restarts an incomplete upload, since its bytes may differ. */
  async function open ({ sizeBytes, fileVersion, metadata }) {
    if (sizeBytes > service.limits.maxSizeBytes) throw new HttpsError('failed-precondition', `The file is too large for ${service.displayName}. Choose a smaller format.`)
    const previousUpload = await findUpload()
    const progress = previousUpload && await fetchProgress(previousUpload)
    if (progress?.isComplete) return progress
    if (progress && previousUpload.fileVersion === fileVersion && previousUpload.sizeBytes === sizeBytes) return progress
    if (progress) await abandonUpload(previousUpload)

    const url = await protocol.createUpload(account, { sizeBytes, metadata })
    assertConfiguredUrl(service, url)
    await record.replace({ previousUrl: previousUpload?.url, upload: { service: service.id, url, sizeBytes, fileVersion } })
    return { offset: 0, isComplete: false }
  }

  async function sendChunk ({ offset, bytes }) {
    const upload = await getUpload()
    if (!bytes?.length || bytes.length > MAX_CHUNK_BYTES || offset + bytes.length > upload.sizeBytes) {
      throw new HttpsError('invalid-argument', `A chunk must hold 1 to ${MAX_CHUNK_BYTES} bytes and end within the file.`)
    }
    const nextOffset = await protocol.sendChunk(account, { ...upload, offset, bytes })
    if (nextOffset === null || nextOffset === offset) throw new HttpsError('aborted', `${service.displayName} did not store a part of the file.`)
    return describeOffset(upload, nextOffset)
  }

  async function getStatus () {
    const upload = await getUpload()
    const status = await fetchUploadStatus(account, upload.url)
    if (status) return status
    // The status API can lag behind the upload server, and `failed` would let a retry publish a second copy.
    const isComplete = await protocol.fetchOffset(account, upload) === upload.sizeBytes
    return isComplete ? { state: 'processing' } : { state: 'failed', reason: 'It no longer has the file.' }
  }

  /** Removes an incomplete upload at the service. The record stays, so that a retry cannot publish twice. */
  async function discard () {
    const upload = await findUpload()
    const progress = upload && await fetchProgress(upload)
    if (progress && !progress.isComplete) await abandonUpload(upload)
    return { isComplete: Boolean(progress?.isComplete) }
  }

  return { open, sendChunk, getStatus, discard }
}
