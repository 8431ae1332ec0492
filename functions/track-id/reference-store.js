import { randomUUID } from 'node:crypto'
import { firestore, getUserDocument } from '../firebase.js'
import { assertCapacity } from './limits.js'

const PAGE_SIZE = 200
const EMPTY_SUMMARY = { revision: null, trackCount: 0, totalDurationMs: 0 }

/**
 * One collection of references. A reference is `{ id, artist, title, durationMs, addedAt, peaks }`.
 *
 * @typedef {object} ReferenceCollection
 * @property {string} key Unique among collections.
 * @property {() => Promise<{ revision: string|null, trackCount: number, totalDurationMs: number }>} getSummary
 *   `revision` changes with each write.
 * @property {() => Promise<object[]>} listTracks The references without their peaks.
 * @property {() => Promise<object[]>} loadReferences
 * @property {(reference: object) => Promise<{ isNew: boolean }>} saveReference Replaces a reference with the same id.
 * @property {(id: string) => Promise<void>} removeReference An unknown id is no error.
 */

export const firestoreReferenceStore = {
  getAccountCollection: uid => createCollection(getUserDocument(uid).collection('trackId').doc('references')),
  catalogue: createCollection(firestore.doc('trackId/catalogue'))
}

/** @returns {ReferenceCollection} */
function createCollection (summaryDocument) {
  const tracks = summaryDocument.collection('tracks')

  async function listTracks () {
    const { docs } = await tracks.select('artist', 'title', 'durationMs', 'addedAt').get()
    return docs.map(snapshot => ({ id: snapshot.id, ...snapshot.data() }))
  }

  async function loadReferences () {
    const references = []
    let page = await tracks.limit(PAGE_SIZE).get()
    while (true) {
      references.push(...page.docs.map(parseReference))
      if (page.size < PAGE_SIZE) return references
      page = await tracks.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get()
    }
  }

  /** Calls `change({ transaction, summary, snapshot })` with the collection's summary and the track's document. */
  function runTrackTransaction (id, change) {
    return firestore.runTransaction(async transaction => {
      const [summarySnapshot, snapshot] = await transaction.getAll(summaryDocument, tracks.doc(id))
      return change({ transaction, summary: summarySnapshot.data() ?? EMPTY_SUMMARY, snapshot })
    })
  }

  function updateSummary ({ transaction, summary }, { addedCount, addedMs }) {
    transaction.set(summaryDocument, {
      revision: randomUUID(),
      trackCount: summary.trackCount + addedCount,
      totalDurationMs: summary.totalDurationMs + addedMs
    })
  }

  const saveReference = ({ id, peaks, ...fields }) => runTrackTransaction(id, ({ transaction, summary, snapshot }) => {
    const isNew = !snapshot.exists
    if (isNew) assertCapacity(summary, fields.durationMs)
    transaction.set(snapshot.ref, { ...fields, peaks: Buffer.from(peaks.buffer, peaks.byteOffset, peaks.byteLength) })
    updateSummary({ transaction, summary }, { addedCount: isNew ? 1 : 0, addedMs: fields.durationMs - (snapshot.get('durationMs') ?? 0) })
    return { isNew }
  })

  const removeReference = id => runTrackTransaction(id, ({ transaction, summary, snapshot }) => {
    if (!snapshot.exists) return
    transaction.delete(snapshot.ref)
    updateSummary({ transaction, summary }, { addedCount: -1, addedMs: -snapshot.get('durationMs') })
  })

  return {
    key: summaryDocument.path,
    getSummary: async () => (await summaryDocument.get()).data() ?? EMPTY_SUMMARY,
    listTracks,
    loadReferences,
    saveReference,
    removeReference
  }
}

function parseReference (snapshot) {
  const { peaks, ...fields } = snapshot.data()
  // The copy aligns the bytes and releases the response's buffer.
  return { id: snapshot.id, ...fields, peaks: new Uint32Array(new Uint8Array(peaks).buffer) }
}
