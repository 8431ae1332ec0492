import { ApiError } from '#app/api/api-error.js'
import { CancelledError, getUserMessage, throwIfCancelled } from '#app/common/errors.js'
import { formatCount } from '#app/common/format.js'
import { createObservable } from '#app/common/observable.js'
import { readReferenceFile } from './reference-file.js'

export const ADD_TRACKS_TASK = 'add-tracks'

const UPLOAD_TIMEOUT_MS = 180000
const LIST_TIMEOUT_MS = 30000

// The next file would fail in the same way, so these end the batch.
function isBatchFailure (error) {
  return error instanceof ApiError ? error.code !== 'invalid-argument' : error.code === 'insufficient-space'
}

/** The account's reference tracks. The server keeps them, as names and fingerprints. */
export function createMyTracks ({ api, transcoder, mediaStore, temporaryFiles, tasks, notices }) {
  /**
   * The outcome of the latest `addFiles`, or null: `{ addedCount, knownCount, refusals: [{ name, message }], interruption }`.
   * `interruption` is null or `{ message, remainingFiles }`.
   */
  const lastBatch = createObservable(null)

  async function addFile (file, signal) {
    const { artist, title, bytes } = await readReferenceFile({ transcoder, mediaStore, temporaryFiles, file, signal })
    return api.callFunction('addReferenceTrack', { bytes, query: { artist, title }, timeoutMs: UPLOAD_TIMEOUT_MS, signal })
  }

  async function addEachFile (files, { signal, onProgress }) {
    const batch = { addedCount: 0, knownCount: 0, refusals: [], interruption: null }
    for (const [index, file] of files.entries()) {
      try {
        throwIfCancelled(signal)
        const { isNew } = await addFile(file, signal)
        batch[isNew ? 'addedCount' : 'knownCount']++
      } catch (error) {
        if (error instanceof CancelledError) break
        if (isBatchFailure(error)) return { ...batch, interruption: { message: error.message, remainingFiles: files.slice(index) } }
        batch.refusals.push({ name: file.name, message: getUserMessage(error) })
      }
      onProgress((index + 1) / files.length)
    }
    return batch
  }

  /** Adds PickedFiles as one task, and resolves to the outcome. A file that is refused does not stop the others. */
  async function addFiles (files) {
    if (files.length === 0) return null
    lastBatch.set(null)
    const batch = await tasks.run({
      kind: ADD_TRACKS_TASK,
      label: `Adding ${formatCount(files.length, 'track')}`,
      operation: options => addEachFile(files, options)
    })
    const finishedFiles = files.slice(0, files.length - (batch.interruption?.remainingFiles.length ?? 0))
    await Promise.allSettled(finishedFiles.map(file => file.release?.()))
    lastBatch.set(batch)
    announceBatch(batch)
    return batch
  }

  function announceBatch ({ addedCount, knownCount, refusals, interruption }) {
    const failedCount = refusals.length + (interruption?.remainingFiles.length ?? 0)
    const sentences = [
      addedCount > 0 && `Added ${formatCount(addedCount, 'track')}.`,
      knownCount > 0 && `${formatCount(knownCount, 'track')} already in My tracks.`,
      failedCount > 0 && `${formatCount(failedCount, 'file')} not added to My tracks.`
    ].filter(Boolean)
    if (sentences.length > 0) notices.emit({ tone: failedCount > 0 ? 'error' : 'success', message: sentences.join(' ') })
  }

  return {
    lastBatch,
    addFiles,
    dismissBatch: () => lastBatch.set(null),
    /** Resolves to `{ tracks, maxTrackCount, catalogueTrackCount }`. */
    listTracks: ({ signal } = {}) => api.callFunction('listReferenceTracks', { timeoutMs: LIST_TIMEOUT_MS, signal }),
    removeTrack: id => api.callFunction('removeReferenceTrack', { body: { id } })
  }
}
