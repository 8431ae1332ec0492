import fs from 'node:fs'
import path from 'node:path'
import { createContentRangeServer } from './content-range-server.js'
import { startLoopbackServer } from './loopback-server.js'
import { createOAuthRecords } from './oauth-records.js'
import { createOAuthServer } from './oauth-server.js'
import { startRtmpReceiver } from './rtmp-receiver.js'
import { createServiceAccounts } from './service-accounts.js'
import { createServiceApi } from './service-api.js'
import { createTusServer } from './tus-server.js'

/** Starts the servers that stand in for the four outside services, on loopback. */
export async function startOutsideServices ({ ports, dataDirectory }) {
  const directory = path.resolve(dataDirectory, 'outside-services')
  const uploadDirectory = path.join(directory, 'uploads')
  fs.mkdirSync(uploadDirectory, { recursive: true })

  const oauthRecords = createOAuthRecords({ filePath: path.join(directory, 'oauth.json') })
  const { app: oauthApp, requireAccessToken } = createOAuthServer({ ports, oauthRecords })
  const dependencies = { ports, uploadDirectory, oauthRecords, requireAccessToken, accounts: createServiceAccounts() }

  const servers = await Promise.all([
    startLoopbackServer({ port: ports.oauth, handleRequest: oauthApp }),
    startLoopbackServer({ port: ports.tus, handleRequest: createTusServer(dependencies) }),
    startLoopbackServer({ port: ports.contentRange, handleRequest: createContentRangeServer(dependencies) }),
    startLoopbackServer({ port: ports.serviceApi, handleRequest: createServiceApi(dependencies) })
  ])
  servers.push(startRtmpReceiver({ port: ports.rtmp, outputPath: path.join(directory, 'live-stream.flv') }))

  return { stop: () => Promise.all(servers.map(server => server.stop())) }
}
