import fs from 'node:fs'
import { startMailServer } from './account/mail-server.js'
import { startPlayStore } from './account/play-store.js'
import { startEmulators } from './emulators.js'
import { assertPortsFree, assertProgramsInstalled } from './prerequisites.js'
import { startOutsideServices } from './publishing/outside-services.js'
import { startDevServer } from './server/dev-server.js'
import { startPreviewServer } from './server/preview-server.js'

/** Starts every local server on loopback. When one fails, the others are stopped again. */
export async function startStack ({ ports, dataDirectory }) {
  assertProgramsInstalled()
  await assertPortsFree(ports)
  fs.mkdirSync(dataDirectory, { recursive: true })

  const mailServer = await startMailServer({ ports })
  const starters = [startEmulators, startPlayStore, startOutsideServices, startDevServer, startPreviewServer]
  const results = await Promise.allSettled(starters.map(startServer => startServer({ ports, dataDirectory, mailServer })))
  const servers = [mailServer, ...results.map(result => result.value).filter(Boolean)]
  const stop = () => Promise.allSettled(servers.map(server => server.stop()))

  const failure = results.find(result => result.status === 'rejected')
  if (failure) {
    await stop()
    throw failure.reason
  }
  return { stop }
}
