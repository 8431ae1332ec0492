import { HttpsError } from 'firebase-functions/https'
import { LRUCache } from 'lru-cache'
import { decodeMuLaw, getDurationMs } from './audio-format.js'
import { MAX_EXCERPT_MS, MAX_TRACK_COUNT } from './limits.js'
import { matchExcerpt } from './matcher.js'
import { createReferenceIndex } from './reference-index.js'
import { addReference } from './references.js'

// Room for a full catalogue and a full account, and for building a third index within 2 GiB.
const MAX_CACHE_BYTES = 1.15e9

/** The Track ID functions by name, without HTTP. Each takes `{ uid, body, bytes }`. */
export function createTrackIdHandlers ({ referenceStore }) {
  const { catalogue, getAccountCollection } = referenceStore
  const indexCache = new LRUCache({ maxSize: MAX_CACHE_BYTES, sizeCalculation: ({ index }) => index.sizeBytes })

  /** Null for an empty collection. The summary is read before the tracks, so a concurrent write forces another load. */
  async function loadIndex (collection) {
    const { revision, trackCount } = await collection.getSummary()
    const cached = indexCache.get(collection.key)
    if (cached?.revision === revision) return cached.index

    indexCache.delete(collection.key)
    if (trackCount === 0) return null
    const index = createReferenceIndex(await collection.loadReferences())
    indexCache.set(collection.key, { revision, index })
    return index
  }

  return {
    async identifyExcerpt ({ uid, bytes }) {
      if (getDurationMs(bytes) > MAX_EXCERPT_MS) {
        throw new HttpsError('invalid-argument', `Track ID takes up to ${MAX_EXCERPT_MS / 60000} minutes of a set at a time.`)
      }
      const indexes = [await loadIndex(getAccountCollection(uid)), await loadIndex(catalogue)].filter(Boolean)
      if (indexes.length === 0) return { hasReferences: false, matches: [] }
      return { hasReferences: true, matches: matchExcerpt({ indexes, samples: decodeMuLaw(bytes) }) }
    },

    addReferenceTrack: ({ uid, body: { artist, title }, bytes }) => addReference({ collection: getAccountCollection(uid), bytes, artist, title }),

    async listReferenceTracks ({ uid }) {
      const [tracks, catalogueSummary] = await Promise.all([getAccountCollection(uid).listTracks(), catalogue.getSummary()])
      return { tracks, maxTrackCount: MAX_TRACK_COUNT, catalogueTrackCount: catalogueSummary.trackCount }
    },

    async removeReferenceTrack ({ uid, body: { id } }) {
      await getAccountCollection(uid).removeReference(id)
      return {}
    }
  }
}
