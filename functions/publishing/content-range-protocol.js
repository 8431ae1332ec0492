import { createProtocolError, readUploadUrl, requestService } from './service-request.js'

const GONE_STATUSES = [404, 410]
const RESUME_INCOMPLETE = 308

async function putRange (account, { url, sizeBytes, range, bytes }) {
  const headers = { 'Content-Range': `bytes ${range}/${sizeBytes}` }
  const handledStatuses = [...GONE_STATUSES, RESUME_INCOMPLETE]
  const response = await requestService({ ...account, url, method: 'PUT', headers, body: bytes, handledStatuses })
  if (GONE_STATUSES.includes(response.status)) return null
  if (response.status !== RESUME_INCOMPLETE) return sizeBytes
  if (!response.headers.has('range')) return 0

  const lastByte = /^bytes=0-(\d+)$/.exec(response.headers.get('range'))?.[1]
  if (lastByte === undefined) throw createProtocolError(account.service)
  return Number(lastByte) + 1
}

/** The `Content-Range` convention of cloud drives and video platforms. See `UploadProtocol` in upload-relay.js. */
export const contentRangeProtocol = {
  async createUpload (account, { sizeBytes, metadata }) {
    const headers = { 'Content-Type': 'application/json', 'X-Upload-Content-Length': String(sizeBytes), 'X-Upload-Content-Type': metadata.filetype }
    const response = await requestService({ ...account, url: account.service.upload.url, method: 'POST', headers, body: JSON.stringify(metadata) })
    return readUploadUrl({ service: account.service, response })
  },

  fetchOffset: (account, upload) => putRange(account, { ...upload, range: '*' }),

  sendChunk: (account, { offset, bytes, ...upload }) => putRange(account, { ...upload, bytes, range: `${offset}-${offset + bytes.length - 1}` }),

  removeUpload: (account, { url }) => requestService({ ...account, url, method: 'DELETE' })
}
