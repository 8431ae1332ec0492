import { HttpsError } from 'firebase-functions/https'
import { defineJsonSecret } from 'firebase-functions/params'
import { z } from 'zod'
import { defineEndpoint } from '../http/endpoint.js'
import { exchangeCode, refreshTokens, revokeToken } from './oauth-client.js'
import { fetchAccount, fetchLiveEvents, fetchLiveIngest } from './service-api.js'
import { SERVICE_IDS, getPublicService, parseServices } from './service-config.js'
import { createUploadRecord } from './upload-record.js'
import { createUploadRelay } from './upload-relay.js'

const servicesSecret = defineJsonSecret('PUBLISHING_SERVICES')

// An instance holds the chunk of each concurrent request in memory.
const OPTIONS = { secrets: [servicesSecret], timeoutSeconds: 300, memory: '1GiB', concurrency: 20 }

const token = z.string().min(1).max(8192)
const uploadId = z.string().regex(/^[a-z0-9]{1,64}$/)
const metadata = z.strictObject({
  filename: z.string().min(1).max(255),
  filetype: z.string().regex(/^[\w.+-]+\/[\w.+-]+$/),
  title: z.string().min(1).max(1000),
  description: z.string().max(100000),
  tags: z.array(z.string().max(500)).max(500)
})

function getService (serviceId) {
  const service = parseServices(servicesSecret.value()).find(({ id }) => id === serviceId)
  if (!service) throw new HttpsError('failed-precondition', 'This service is not set up for Boothtape. Use the share sheet instead.')
  return service
}

/** A function that acts on one configured service. The service's access token arrives in a header, which is not logged, and is never stored. */
function defineServiceEndpoint (fields, handler) {
  return defineEndpoint({
    options: OPTIONS,
    schema: z.strictObject({ serviceId: z.enum(SERVICE_IDS), ...fields }),
    handler ({ uid, body, request }) {
      const service = getService(body.serviceId)
      return handler({ uid, body, request, service, account: { service, accessToken: request.get('X-Service-Token') } })
    }
  })
}

function defineUploadEndpoint (fields, handler) {
  return defineServiceEndpoint({ uploadId, ...fields }, ({ uid, body, request, account }) => {
    const relay = createUploadRelay({ account, record: createUploadRecord({ uid, uploadId: body.uploadId }) })
    return handler({ relay, body, request })
  })
}

export const listServices = defineEndpoint({
  options: OPTIONS,
  handler: () => ({ services: parseServices(servicesSecret.value()).map(getPublicService) })
})

export const connectService = defineServiceEndpoint({ code: token, codeVerifier: token, redirectUri: token }, async ({ service, body }) => {
  const tokens = await exchangeCode({ ...body, service })
  const { label } = await fetchAccount({ service, accessToken: tokens.accessToken })
  return { ...tokens, accountLabel: label }
})

export const refreshServiceTokens = defineServiceEndpoint({ refreshToken: token }, ({ service, body }) => refreshTokens({ ...body, service }))

export const revokeServiceToken = defineServiceEndpoint({ token }, ({ service, body }) => revokeToken({ ...body, service }))

export const openUpload = defineUploadEndpoint(
  { sizeBytes: z.number().int().positive(), fileVersion: z.string().max(100), metadata },
  ({ relay, body }) => relay.open(body)
)

export const sendUploadChunk = defineUploadEndpoint(
  { offset: z.coerce.number().int().nonnegative() },
  ({ relay, body, request }) => relay.sendChunk({ offset: body.offset, bytes: request.is('application/octet-stream') && request.rawBody })
)

export const getUploadStatus = defineUploadEndpoint({}, ({ relay }) => relay.getStatus())

export const discardUpload = defineUploadEndpoint({}, ({ relay }) => relay.discard())

export const listLiveEvents = defineServiceEndpoint({}, ({ account }) => fetchLiveEvents(account))

export const getLiveIngest = defineServiceEndpoint(
  { eventId: z.string().min(1).max(200).regex(/[^.]/) },
  ({ account, body }) => fetchLiveIngest(account, body.eventId)
)
