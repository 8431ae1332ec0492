import { composeAnalysis } from './analysis/compose.js'
import { createCoreServices } from './core-services.js'
import { composeEditing } from './editing/compose.js'
import { composeLibrary } from './library/compose.js'
import { composeLive } from './live/compose.js'
import { composeMastering } from './mastering/compose.js'
import { composeMedia } from './media/compose.js'
import { composePlayer } from './player/compose.js'
import { composePublishing } from './publishing/compose.js'
import { composePurchase } from './purchase/compose.js'
import { composeRecording } from './recording/compose.js'
import { composeTrackId } from './track-id/compose.js'
import { composeTracklist } from './tracklist/compose.js'

// Each domain may use the controllers of those before it.
const DOMAIN_COMPOSERS = [
  composeAnalysis, composeEditing, composeMastering, composeLibrary, composePlayer, composeRecording,
  composeMedia, composeTracklist, composeTrackId, composePublishing, composeLive, composePurchase
]

/** Builds and activates the controllers of one account. Resolves to `{ services, dispose }`. */
export async function openAccountServices ({ appServices, accountKey }) {
  const core = createCoreServices({ ...appServices, accountKey })
  await core.temporaryFiles.removeAll()
  await core.settings.activate()
  await core.library.activate()

  const services = { ...appServices, ...core }
  const controllers = []
  for (const composeDomain of DOMAIN_COMPOSERS) {
    const domainControllers = composeDomain(services)
    Object.assign(services, domainControllers)
    controllers.push(...Object.values(domainControllers))
  }
  await callEach(controllers, 'activate')

  return { services, dispose: () => callEach([core.tasks, ...[...controllers].reverse(), core.library], 'dispose') }
}

// A failure in one domain must not keep the user from recording or from signing out.
async function callEach (controllers, methodName) {
  for (const controller of controllers) {
    try {
      await controller[methodName]?.()
    } catch (error) {
      console.error(error)
    }
  }
}
