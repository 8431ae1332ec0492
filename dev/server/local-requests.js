const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost']

/**
 * Express middleware that admits only the preview page and clients that are not browsers.
 * The Host check stops DNS rebinding, and the fetch-site check stops requests that carry no Origin, such as images.
 */
export function admitLocalRequests ({ ports }) {
  const allowedOrigins = LOOPBACK_HOSTS.map(host => `http://${host}:${ports.preview}`)

  return (request, response, next) => {
    const origin = request.get('Origin')
    const isAllowedOrigin = origin ? allowedOrigins.includes(origin) : request.get('Sec-Fetch-Site') !== 'cross-site'
    if (!isAllowedOrigin || !LOOPBACK_HOSTS.includes(request.hostname)) {
      return response.status(403).json({ message: `origin "${origin}" or host "${request.hostname}" is not the preview` })
    }

    if (origin) response.set({ 'Access-Control-Allow-Origin': origin, 'Access-Control-Allow-Headers': '*', 'Access-Control-Allow-Methods': '*', 'Access-Control-Max-Age': '600' })
    if (request.method === 'OPTIONS') return response.sendStatus(204)
    next()
  }
}
