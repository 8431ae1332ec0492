/** What a handler throws in place of an HttpsError. */
export function createFunctionError (code, message, details) {
  return Object.assign(new Error(message), { code, details })
}

const createResponse = (status, result) => ({ ok: status === 200, status, json: async () => JSON.parse(JSON.stringify(result)) })

function parseQuery (text = '') {
  return Object.fromEntries(text.split('&').filter(Boolean).map(pair => pair.split('=').map(decodeURIComponent)))
}

/**
 * The Cloud Functions in memory, behind a `fetch` that fails while `network` is offline.
 * A handler receives `{ name, uid, body, bytes, query, headers }`, and `calls` lists the same objects.
 */
export function createFakeFunctions ({ network } = {}) {
  const handlers = new Map()
  const calls = []

  return {
    calls,
    setHandler: (name, handler) => { handlers.set(name, handler) },

    async fetch (url, { headers, body }) {
      if (network?.state.get().isOnline === false) throw new TypeError('Network request failed')
      const name = url.slice(url.lastIndexOf('/') + 1)
      const payload = typeof body === 'string' ? { body: JSON.parse(body) } : { bytes: body }
      const call = { name, uid: headers.Authorization?.replace('Bearer ', ''), query: parseQuery(headers['X-Query']), headers, ...payload }
      calls.push(call)

      if (!handlers.has(name)) return createResponse(404, null)
      try {
        return createResponse(200, await handlers.get(name)(call) ?? {})
      } catch ({ code = 'internal', message, details }) {
        return createResponse(400, { error: { code, message, details } })
      }
    }
  }
}
