// As on a CD player, Previous restarts a track that has played for this long.
const RESTART_THRESHOLD_MS = 3000

const listStartTimesMs = tracks => tracks.map(track => track.atMs).filter(atMs => atMs !== null)

/** The index of the last timed track that starts at or before `atMs`, or -1. */
export function findTrackIndex (tracks, atMs) {
  return tracks.findLastIndex(track => track.atMs !== null && track.atMs <= atMs)
}

/** Undefined in the last track. */
export function findNextTrackMs (tracks, atMs) {
  return listStartTimesMs(tracks).find(startMs => startMs > atMs)
}

export function findPreviousTrackMs (tracks, atMs) {
  return listStartTimesMs(tracks).findLast(startMs => startMs <= atMs - RESTART_THRESHOLD_MS) ?? 0
}
