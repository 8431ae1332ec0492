import { CancelledError, throwIfCancelled } from '#app/common/errors.js'
import { ApiError, createTimeoutError, createUnreachableError } from './api-error.js'

const DEFAULT_TIMEOUT_MS = 10000

// A header and not the URL, because request logs keep the URL and a query can hold the name of a track.
function createQueryHeader (query = {}) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${encodeURIComponent(name)}=${encodeURIComponent(value)}`)
  return pairs.length > 0 ? { 'X-Query': pairs.join('&') } : {}
}

async function readResult (response) {
  // A gateway error or a captive portal's page is not JSON.
  const result = await response.json().catch(() => null)
  if (response.ok && result) return result
  if (!result?.error?.message) throw createUnreachableError(new Error(`unexpected response with HTTP status ${response.status}`))
  throw new ApiError(result.error.message, result.error)
}

/** Calls to the Cloud Functions at `functionsUrl`. */
export function createApi ({ auth, functionsUrl, fetch, clock }) {
  async function sendRequest (name, { body = {}, bytes, query, headers, isAnonymous = false, signal }) {
    const authorization = isAnonymous ? {} : { Authorization: `Bearer ${await auth.getIdToken()}` }
    throwIfCancelled(signal)
    const response = await fetch(`${functionsUrl}/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': bytes ? 'application/octet-stream' : 'application/json', ...createQueryHeader(query), ...headers, ...authorization },
      body: bytes ?? JSON.stringify(body),
      signal
    }).catch(cause => { throw createUnreachableError(cause) })
    return readResult(response)
  }

  return {
    /**
     * Sends `body` as JSON, or `bytes` with `query`, and resolves to the function's JSON result. Rejects with ApiError,
     * or with CancelledError when `signal` is aborted. `timeoutMs` includes the renewal of the ID token.
     */
    async callFunction (name, { timeoutMs = DEFAULT_TIMEOUT_MS, signal, ...request } = {}) {
      throwIfCancelled(signal)
      const controller = new AbortController()
      let abortRequest
      const abortion = new Promise((resolve, reject) => {
        abortRequest = error => {
          reject(error)
          controller.abort()
        }
      })
      const handleAbort = () => abortRequest(new CancelledError())
      const cancelTimer = clock.schedule(() => abortRequest(createTimeoutError()), timeoutMs)
      signal?.addEventListener('abort', handleAbort)

      try {
        return await Promise.race([abortion, sendRequest(name, { ...request, signal: controller.signal })])
      } finally {
        cancelTimer()
        signal?.removeEventListener('abort', handleAbort)
      }
    }
  }
}
