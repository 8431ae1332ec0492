import { randomUUID } from 'node:crypto'
import { assertCapacity } from '../../functions/track-id/limits.js'

/** The reference store of functions/track-id/reference-store.js, without Firestore. */
export function createMemoryReferenceStore () {
  const collectionsByUid = new Map()

  function getAccountCollection (uid) {
    if (!collectionsByUid.has(uid)) collectionsByUid.set(uid, createCollection(`users/${uid}`))
    return collectionsByUid.get(uid)
  }

  return { getAccountCollection, catalogue: createCollection('catalogue') }
}

function createCollection (key) {
  const referencesById = new Map()
  let revision = null

  const loadReferences = async () => [...referencesById.values()]

  async function getSummary () {
    const totalDurationMs = (await loadReferences()).reduce((sum, reference) => sum + reference.durationMs, 0)
    return { revision, trackCount: referencesById.size, totalDurationMs }
  }

  return {
    key,
    getSummary,
    loadReferences,
    listTracks: async () => (await loadReferences()).map(({ peaks, ...track }) => track),

    async saveReference (reference) {
      const isNew = !referencesById.has(reference.id)
      if (isNew) assertCapacity(await getSummary(), reference.durationMs)
      referencesById.set(reference.id, reference)
      revision = randomUUID()
      return { isNew }
    },

    async removeReference (id) {
      if (referencesById.delete(id)) revision = randomUUID()
    }
  }
}
