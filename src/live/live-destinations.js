import { UserError } from '#app/common/errors.js'
import { findIngestErrors, getIngestHost, normalizeIngest } from './ingest.js'

function checkIngest (ingest) {
  const normalizedIngest = normalizeIngest(ingest)
  const [errorMessage] = Object.values(findIngestErrors(normalizedIngest))
  if (errorMessage) throw new UserError(errorMessage)
  return normalizedIngest
}

/**
 * Where a stream can go: an event of a connected account, or a pasted address and key.
 * A destination is `{ name, ingest }`. Only `name` may be shown or stored outside the secure store.
 */
export function createLiveDestinations ({ accountKey, secureStore, connections, publisher }) {
  const secureKey = `${accountKey}.liveIngest`
  const removePasted = () => secureStore.remove(secureKey)

  async function getPastedDestination () {
    const ingest = JSON.parse(await secureStore.get(secureKey) ?? 'null')
    return ingest && { name: getIngestHost(ingest), ingest }
  }

  async function getEventDestination ({ serviceId, event }) {
    const ingest = await connections.runWithConnection(serviceId, connection => publisher.getLiveIngest({ connection, eventId: event.id }))
    return { name: event.title, ingest: checkIngest(ingest) }
  }

  connections.addCleanupHook(removePasted)

  return {
    listEvents: serviceId => connections.runWithConnection(serviceId, connection => publisher.listLiveEvents({ connection })),
    getEventDestination,
    getPastedDestination,
    getPastedName: async () => (await getPastedDestination())?.name ?? null,
    savePasted: async ingest => secureStore.set(secureKey, JSON.stringify(checkIngest(ingest))),
    removePasted
  }
}
