import { loadRecord, serializeRecord } from '#app/store/stored-record.js'

const STORAGE_KEY = 'resume-positions'
const MAX_ENTRY_COUNT = 200

const getAssetKey = ({ kind, id }) => `${kind}-${id}`

/** Where the listener stopped in each Asset. Storage failures are ignored, so that they never stop playback. */
export function createResumePositions ({ storage }) {
  let positionsMs = new Map()

  return {
    async load () {
      const record = await loadRecord({ storage, key: STORAGE_KEY }).catch(() => null)
      positionsMs = new Map(Object.entries(record?.positionsMs ?? {}))
    },

    get: asset => positionsMs.get(getAssetKey(asset)) ?? 0,

    async set (asset, atMs) {
      // Insertion order is recency, so the oldest entries are the ones dropped.
      positionsMs.delete(getAssetKey(asset))
      positionsMs = new Map([...positionsMs, [getAssetKey(asset), atMs]].slice(-MAX_ENTRY_COUNT))
      await storage.setItem(STORAGE_KEY, serializeRecord({ positionsMs: Object.fromEntries(positionsMs) })).catch(() => {})
    }
  }
}
