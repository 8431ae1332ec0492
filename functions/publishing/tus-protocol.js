import { createProtocolError, readUploadUrl, requestService } from './service-request.js'

const GONE_STATUSES = [404, 410]
const OFFSET_CONFLICT = 409

const requestTus = (account, { headers, ...request }) => requestService({ ...account, ...request, headers: { ...headers, 'Tus-Resumable': '1.0.0' } })

function readOffset ({ service }, response) {
  if (response.status >= 400) return null
  const header = response.headers.get('upload-offset')
  if (!/^\d+$/.test(header)) throw createProtocolError(service)
  return Number(header)
}

function encodeMetadata ({ tags, ...fields }) {
  return Object.entries({ ...fields, tags: JSON.stringify(tags) })
    .map(([key, value]) => `${key} ${Buffer.from(value).toString('base64')}`.trim())
    .join(',')
}

/** tus 1.0.0 with the creation and termination extensions. See `UploadProtocol` in upload-relay.js. */
export const tusProtocol = {
  async createUpload (account, { sizeBytes, metadata }) {
    const headers = { 'Upload-Length': String(sizeBytes), 'Upload-Metadata': encodeMetadata(metadata) }
    const response = await requestTus(account, { url: account.service.upload.url, method: 'POST', headers })
    return readUploadUrl({ service: account.service, response })
  },

  async fetchOffset (account, { url }) {
    return readOffset(account, await requestTus(account, { url, method: 'HEAD', handledStatuses: GONE_STATUSES }))
  },

  async sendChunk (account, { url, offset, bytes }) {
    const headers = { 'Upload-Offset': String(offset), 'Content-Type': 'application/offset+octet-stream' }
    const handledStatuses = [...GONE_STATUSES, OFFSET_CONFLICT]
    return readOffset(account, await requestTus(account, { url, method: 'PATCH', headers, body: bytes, handledStatuses }))
  },

  removeUpload: (account, { url }) => requestTus(account, { url, method: 'DELETE' })
}
