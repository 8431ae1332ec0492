import { z } from 'zod'
import { parseResponse, requestService } from './service-request.js'

// The JSON contract of docs/publishing.md, for what no open protocol covers.
const accountSchema = z.object({ label: z.string().min(1).max(200) })
const uploadStatusSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('processing') }),
  z.object({ state: z.literal('done'), url: z.url({ protocol: /^https?$/ }) }),
  z.object({ state: z.literal('failed'), reason: z.string().max(500) })
])
const liveEventsSchema = z.object({
  events: z.array(z.object({ id: z.string(), title: z.string(), startsAt: z.iso.datetime({ offset: true }).optional() }))
})
const ingestSchema = z.object({ url: z.url({ protocol: /^rtmps?$/ }), streamKey: z.string().min(1) })

function requestApi ({ service, accessToken }, path, handledStatuses) {
  return requestService({ service, accessToken, url: service.apiUrl.replace(/\/$/, '') + path, handledStatuses })
}

async function fetchJson (account, path, schema) {
  return parseResponse({ service: account.service, response: await requestApi(account, path), schema })
}

export const fetchAccount = account => fetchJson(account, '/account', accountSchema)

export const fetchLiveEvents = account => fetchJson(account, '/live-events', liveEventsSchema)

export const fetchLiveIngest = (account, eventId) => fetchJson(account, `/live-events/${encodeURIComponent(eventId)}/ingest`, ingestSchema)

/** Resolves to null when the service has no complete upload at `uploadUrl`. */
export async function fetchUploadStatus (account, uploadUrl) {
  const response = await requestApi(account, `/upload-status?${new URLSearchParams({ uploadUrl })}`, [404])
  return response.status === 404 ? null : parseResponse({ service: account.service, response, schema: uploadStatusSchema })
}
