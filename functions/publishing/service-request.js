import { HttpsError } from 'firebase-functions/https'
import { isConfiguredUrl } from './service-config.js'

const REQUEST_TIMEOUT_MS = 120e3

export const createTokenRefusedError = service =>
  new HttpsError('permission-denied', `${service.displayName} no longer accepts this sign-in. Reconnect it.`, { reason: 'token-refused' })

export const createProtocolError = service =>
  new HttpsError('failed-precondition', `${service.displayName} gave an answer that Boothtape does not understand. Try again later.`)

export function assertConfiguredUrl (service, url) {
  if (isConfiguredUrl(service, url)) return
  throw new HttpsError('failed-precondition', `${service.displayName} pointed to an address that is not approved, so nothing was sent there.`, { reason: 'unconfigured-host' })
}

/**
 * The only way in which a function contacts an outside service: configured origins only, and no redirect is followed.
 * Resolves to `{ status, headers, text }` for 2xx and for `handledStatuses`. Any other status becomes an HttpsError.
 */
export async function requestService ({ service, accessToken, url, method = 'GET', headers = {}, body, handledStatuses = [] }) {
  assertConfiguredUrl(service, url)
  let response, text
  try {
    response = await fetch(url, {
      method,
      body,
      headers: { ...headers, ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
      redirect: 'manual',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)
    })
    text = await response.text()
  } catch {
    throw new HttpsError('unavailable', `${service.displayName} could not be reached.`)
  }
  if (!response.ok && !handledStatuses.includes(response.status)) throw createStatusError(service, response)
  return { status: response.status, headers: response.headers, text }
}

export function parseResponse ({ service, response, schema }) {
  try {
    return schema.parse(JSON.parse(response.text))
  } catch {
    throw createProtocolError(service)
  }
}

/** The absolute address in the `Location` header of the response that created an upload. */
export function readUploadUrl ({ service, response }) {
  const location = response.headers.get('location')
  if (!location || !URL.canParse(location, service.upload.url)) throw createProtocolError(service)
  return new URL(location, service.upload.url).href
}

function createStatusError (service, { status, headers }) {
  const { displayName } = service
  if (status === 401) return createTokenRefusedError(service)
  if (status === 413) return new HttpsError('failed-precondition', `The file is too large for ${displayName}. Choose a smaller format.`)
  if (status === 507) return new HttpsError('failed-precondition', `Your ${displayName} account is full. Free up space there and retry.`)
  if (status === 408 || status === 423 || status === 429 || status >= 500) {
    return new HttpsError('unavailable', `${displayName} is busy.`, { retryAfterMs: parseRetryAfterMs(headers.get('retry-after')) })
  }
  return new HttpsError('failed-precondition', `${displayName} refused the request (${status}). Check your account there.`)
}

// The header holds seconds or an HTTP date.
function parseRetryAfterMs (header) {
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now()
  return delayMs > 0 ? delayMs : 0
}
