/**
 * A tracklist is in play order: the timed tracks ascend, and a track whose `atMs` is null
 * stays between its neighbours. These functions change `tracks` in place, so they suit an Immer draft.
 */

const hasTime = track => track.atMs !== null

/** Inserts before the first track that starts later. A track without a time goes last. */
export function insertTrack (tracks, track) {
  const laterIndex = hasTime(track) ? tracks.findIndex(other => hasTime(other) && other.atMs > track.atMs) : -1
  tracks.splice(laterIndex === -1 ? tracks.length : laterIndex, 0, track)
}

/** Replaces the track at `index`, and moves it only when its time requires that. */
export function replaceTrack (tracks, index, track) {
  const isInOrder = !hasTime(track) || tracks.every((other, otherIndex) =>
    otherIndex === index || !hasTime(other) || (otherIndex < index ? other.atMs <= track.atMs : other.atMs >= track.atMs)
  )
  if (isInOrder) {
    tracks[index] = track
  } else {
    tracks.splice(index, 1)
    insertTrack(tracks, track)
  }
}

/** Returns a copy in play order. A track without a time stays behind the timed track that precedes it. */
export function sortTracks (tracks) {
  let precedingMs = -1
  return tracks
    .map((track, index) => {
      precedingMs = track.atMs ?? precedingMs
      return { track, index, sortMs: precedingMs }
    })
    .sort((first, second) => first.sortMs - second.sortMs || first.index - second.index)
    .map(({ track }) => track)
}
