import { once } from 'node:events'
import http from 'node:http'

/** Serves `handleRequest` on 127.0.0.1. A `port` of 0 selects a free port. */
export async function startLoopbackServer ({ port = 0, handleRequest }) {
  const server = http.createServer(handleRequest).listen(port, '127.0.0.1')
  await once(server, 'listening')

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async stop () {
      server.close()
      server.closeAllConnections()
      await once(server, 'close')
    }
  }
}
