// Suggestions are derived from a Session's stored matches, decisions and tracks, so a second run cannot duplicate one.
import { listPlays } from './plays.js'

// A DJ's own time for a track can be the moment when it was cued, well before it is heard.
const MAX_LEAD_MS = 120000

const hasSameText = (first, second) => first.toLowerCase() === second.toLowerCase()

function isSameTrack (track, play) {
  if (track.externalId === play.referenceId) return true
  const isSameArtist = track.artist === '' || play.artist === '' || hasSameText(track.artist, play.artist)
  return isSameArtist && hasSameText(track.title, play.title)
}

/**
 * The plays that await a decision, in time order, as `{ referenceId, atMs, artist, title, confidence, untimedTrackId }`.
 * `untimedTrackId` names the user's row for this track that lacks a time, or is null.
 */
export function listSuggestions ({ tracks, trackId }) {
  if (!trackId) return []
  const plays = listPlays(trackId.matches)
  const untimedTracks = new Set(tracks.filter(track => track.atMs === null))

  return plays.flatMap((play, index) => {
    const { referenceId, startMs, endMs, artist, title, confidence } = play
    const earlierPlay = plays.slice(0, index).filter(other => other.referenceId === referenceId).pop()
    const earliestMs = Math.max(startMs - MAX_LEAD_MS, earlierPlay?.endMs ?? 0)
    const isDuringPlay = ({ atMs }) => atMs !== null && atMs >= earliestMs && atMs < endMs

    if (trackId.decisions.some(decision => decision.referenceId === referenceId && isDuringPlay(decision))) return []
    if (tracks.some(track => isDuringPlay(track) && isSameTrack(track, play))) return []

    const untimedTrack = [...untimedTracks].find(track => isSameTrack(track, play))
    untimedTracks.delete(untimedTrack)
    return [{ referenceId, atMs: startMs, artist, title, confidence, untimedTrackId: untimedTrack?.id ?? null }]
  })
}

export const getSuggestionKey = ({ referenceId, atMs }) => `${referenceId}@${atMs}`

export const isRejection = decision => decision.rowId === null
