import { createId } from '#app/common/create-id.js'
import { UserError } from '#app/common/errors.js'
import { hasSameName } from './align-entries.js'
import { assertTracklistSize, parseTracklistFile } from './parse-tracklist.js'
import { MAX_TRACK_COUNT } from './track-input.js'
import { insertTrack, replaceTrack } from './track-order.js'

const createManualTrack = ({ id = createId(), atMs, artist, title }) => ({ id, atMs, artist, title, source: 'manual', confidence: null, externalId: null })

// An exported list has whole seconds, so its rows differ from the originals by less than one.
const isSameRow = (first, second) => hasSameName(first, second) && (first.atMs === null || second.atMs === null || Math.abs(first.atMs - second.atMs) < 1000)

function assertTrackCount (tracks) {
  if (tracks.length > MAX_TRACK_COUNT) throw new UserError(`A tracklist holds up to ${MAX_TRACK_COUNT} tracks. Delete some first.`)
}

/** An imported row that is already there can only supply a missing time. A new row without a time follows its predecessor. */
function mergeTracks (tracks, importedTracks) {
  const unmatchedTracks = new Set(tracks)
  let previousId = null
  const findIndex = id => tracks.findIndex(track => track.id === id)

  for (const track of importedTracks) {
    const match = [...unmatchedTracks].find(other => isSameRow(other, track))
    unmatchedTracks.delete(match)
    if (match) replaceTrack(tracks, findIndex(match.id), { ...match, atMs: match.atMs ?? track.atMs })
    else if (track.atMs === null && previousId) tracks.splice(findIndex(previousId) + 1, 0, track)
    else insertTrack(tracks, track)
    previousId = (match ?? track).id
  }
}

/** Changes the tracks of a Session. Every change can be repeated after a failed save without adding a row twice. */
export function createTracklists ({ library, mediaStore, temporaryFiles, mediaPicker }) {
  // A plain copy, because searching an Immer draft for each imported row is slow.
  const updateTracks = (sessionId, changeTracks) => library.updateSession(sessionId, session => {
    const tracks = [...library.getSession(sessionId).tracks]
    changeTracks(tracks)
    assertTrackCount(tracks)
    session.tracks = tracks
  })

  /** Adds the row, or changes the row that has this `id`. The values come from `readTrackInput`. */
  function saveTrack (sessionId, { id, atMs, artist, title }) {
    return updateTracks(sessionId, tracks => {
      const index = tracks.findIndex(track => track.id === id)
      const track = createManualTrack({ id, atMs, artist, title })
      if (index === -1) insertTrack(tracks, track)
      // A match stays a match while only its time changes.
      else replaceTrack(tracks, index, hasSameName(tracks[index], track) ? { ...tracks[index], atMs } : track)
    })
  }

  function deleteTracks (sessionId, trackIds) {
    return library.updateSession(sessionId, session => {
      session.tracks = session.tracks.filter(track => !trackIds.includes(track.id))
    })
  }

  /** `rows` are in play order. Unless `shouldReplace`, they join the existing rows and those already there are skipped. */
  function importTracks (sessionId, { rows, shouldReplace }) {
    return updateTracks(sessionId, tracks => {
      if (shouldReplace) tracks.length = 0
      mergeTracks(tracks, rows.map(({ atMs, artist, title }) => createManualTrack({ atMs, artist, title })))
    })
  }

  /** Resolves to a ParsedTracklist, or to null when the user picks no file. */
  async function pickTracklistFile () {
    const file = await mediaPicker.pickDocument()
    if (!file) return null
    // The picker offers every file, including recordings of several gigabytes.
    assertTracklistSize(file.sizeBytes ?? 0)
    return temporaryFiles.runInDirectory(async directory => {
      const path = `${directory}/tracklist`
      await mediaStore.put(file.uri, path)
      return parseTracklistFile({ mediaStore, path })
    })
  }

  return { saveTrack, deleteTracks, importTracks, pickTracklistFile }
}
