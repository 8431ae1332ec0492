import { createId } from '#app/common/create-id.js'
import { CancelledError, UserError, getUserMessage } from '#app/common/errors.js'
import { formatCount } from '#app/common/format.js'
import { createObservable } from '#app/common/observable.js'
import { formatSeconds } from '#app/media/transcoder.js'
import { selectIsOnline } from '#app/store/network-slice.js'
import { selectTask } from '#app/store/tasks-slice.js'
import { insertTrack, replaceTrack } from '#app/tracklist/track-order.js'
import { encodeExcerpt, planExcerpts } from './excerpts.js'
import { getSuggestionKey, isRejection, listSuggestions } from './suggestions.js'

export const TRACK_ID_TASK = 'track-id'

// A cold function first loads every fingerprint of the account.
const EXCERPT_TIMEOUT_MS = 240000

// These end a run at its start, while the page that explains them is open.
const PRECONDITION_CODES = ['offline', 'no-references']

/** The share of the set that Track ID has listened to, from 0 to 1. */
export function getTrackIdProgress (session) {
  return (session.trackId?.excerptCount ?? 0) / planExcerpts(session.durationMs).length
}

/**
 * Identifies the tracks of a Session. Its state is the optional field `session.trackId`:
 * `{ excerptCount, matches, decisions: [{ referenceId, atMs, rowId }] }`, where a rejection has a null `rowId`.
 */
export function createTrackId ({ store, api, transcoder, mediaStore, temporaryFiles, library, tasks, notices, myTracks }) {
  /** By Session id, the `{ code, message }` that stopped its latest run. */
  const failures = createObservable({})
  const setFailure = (sessionId, failure) => failures.set({ ...failures.get(), [sessionId]: failure })

  // "No references" stops being true once tracks are added.
  myTracks.lastBatch.subscribe(batch => {
    if (batch?.addedCount > 0) failures.set({})
  })

  /** Continues an unfinished run, or starts a new one. It never rejects: a failure goes to `failures`. */
  async function identifySession (sessionId) {
    if (selectTask(store.getState(), { kind: TRACK_ID_TASK, sessionId })) return
    setFailure(sessionId, undefined)
    try {
      if (!selectIsOnline(store.getState())) throw new UserError('Needs internet. Connect and try again.', { code: 'offline' })
      await tasks.run({ kind: TRACK_ID_TASK, sessionId, label: 'Track ID', operation: options => identifyExcerpts(sessionId, options) })
      const suggestionCount = listSuggestions(library.getSession(sessionId)).length
      if (suggestionCount > 0) notices.emit({ tone: 'success', message: `Track ID found ${formatCount(suggestionCount, 'track')}.` })
    } catch (error) {
      if (error instanceof CancelledError) return
      setFailure(sessionId, { code: error.code, message: getUserMessage(error) })
      // A run outlives its page, and only that page shows `failures`.
      if (!PRECONDITION_CODES.includes(error.code)) notices.emit({ tone: 'error', message: 'Track ID did not finish.' })
    }
  }

  async function identifyExcerpts (sessionId, { signal, onProgress }) {
    const session = library.getSession(sessionId)
    const excerpts = planExcerpts(session.durationMs)
    const firstIndex = getTrackIdProgress(session) < 1 ? session.trackId?.excerptCount ?? 0 : 0

    for (let index = firstIndex; index < excerpts.length; index++) {
      onProgress(index / excerpts.length)
      const matches = await identifyExcerpt({ session, excerpt: excerpts[index], signal })
      await library.updateSession(sessionId, draft => {
        // An earlier run's results stay until the new run has its first answer.
        if (index === 0) draft.trackId = createRunState(draft)
        draft.trackId.matches.push(...matches)
        draft.trackId.excerptCount = index + 1
      })
    }
  }

  async function identifyExcerpt ({ session, excerpt: { startMs, durationMs }, signal }) {
    const inputArgs = ['-ss', formatSeconds(startMs), '-f', 'wav', '-i', mediaStore.getAbsolutePath(session.audioPath)]
    const bytes = await temporaryFiles.runInDirectory(directory => encodeExcerpt({ transcoder, mediaStore, directory, inputArgs, durationMs, signal }))
    const { hasReferences, matches } = await api.callFunction('identifyExcerpt', { bytes, timeoutMs: EXCERPT_TIMEOUT_MS, signal })
    if (!hasReferences) throw new UserError('There are no tracks to match against yet.', { code: 'no-references' })
    return matches.map(match => ({ ...match, startMs: startMs + match.startMs, endMs: startMs + match.endMs }))
  }

  /** Only suggestions that are still open are decided, so a repeated call changes nothing. `decide` returns the row's id or null. */
  function decideSuggestions (sessionId, suggestions, decide) {
    const keys = suggestions.map(getSuggestionKey)
    return library.updateSession(sessionId, draft => {
      for (const suggestion of listSuggestions(library.getSession(sessionId)).filter(open => keys.includes(getSuggestionKey(open)))) {
        draft.trackId.decisions.push({ referenceId: suggestion.referenceId, atMs: suggestion.atMs, rowId: decide(draft.tracks, suggestion) })
      }
    })
  }

  return {
    failures,
    identifySession,
    acceptSuggestions: (sessionId, suggestions) => decideSuggestions(sessionId, suggestions, applySuggestion),
    rejectSuggestions: (sessionId, suggestions) => decideSuggestions(sessionId, suggestions, () => null),
    restoreRejected: sessionId => library.updateSession(sessionId, ({ trackId }) => {
      trackId.decisions = trackId.decisions.filter(decision => !isRejection(decision))
    })
  }
}

/** Rejections outlast a run. A track whose accepted row has been deleted is suggested again. */
function createRunState ({ tracks, trackId }) {
  const decisions = (trackId?.decisions ?? []).filter(decision => isRejection(decision) || tracks.some(track => track.id === decision.rowId))
  return { excerptCount: 0, matches: [], decisions }
}

/** Adds a row, or gives the user's row its missing time. Returns the row's id. */
function applySuggestion (tracks, { referenceId, atMs, artist, title, confidence, untimedTrackId }) {
  const index = tracks.findIndex(track => track.id === untimedTrackId)
  if (index !== -1) {
    replaceTrack(tracks, index, { ...tracks[index], atMs })
    return untimedTrackId
  }
  const id = createId()
  insertTrack(tracks, { id, atMs, artist, title, source: 'trackId', confidence, externalId: referenceId })
  return id
}
