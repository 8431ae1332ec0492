import { formatDateTime, formatDuration } from '#app/common/format.js'
import { getTrackTitle } from '#app/tracklist/format-tracklist.js'

/**
 * @typedef {{ id: string, title: string, detail: string }} BrowseItem
 * @typedef {{ sessions: (BrowseItem & { items: BrowseItem[] })[] }} BrowseList
 */

// Cars shorten long lists while moving, and the whole list crosses the native bridge at each change.
const MAX_SESSION_COUNT = 100

const createItemId = (sessionId, trackId) => `${sessionId}/${trackId}`

/** `trackId` is empty for the item that plays the whole Session. */
export function parseItemId (itemId) {
  const [sessionId, trackId] = itemId.split('/')
  return { sessionId, trackId }
}

function listItems (session) {
  const trackItems = session.tracks.filter(track => track.atMs !== null).map(track => ({
    id: createItemId(session.id, track.id),
    title: getTrackTitle(track),
    detail: [formatDuration(track.atMs), track.artist].filter(Boolean).join(' · ')
  }))
  return [{ id: createItemId(session.id, ''), title: 'Play', detail: 'From where you stopped' }, ...trackItems]
}

export function createBrowseList ({ sessions, nowMs }) {
  return {
    sessions: sessions.slice(0, MAX_SESSION_COUNT).map(session => ({
      id: session.id,
      title: session.title,
      detail: `${formatDateTime(session.createdAt, nowMs)} · ${formatDuration(session.durationMs)}`,
      items: listItems(session)
    }))
  }
}

/** Upload progress changes a Session often, and a car list that reloads loses its scroll position. */
export function hasSameBrowseList (sessions, otherSessions) {
  return sessions.length === otherSessions.length &&
    sessions.every((session, index) => ['id', 'title', 'durationMs', 'tracks'].every(field => session[field] === otherSessions[index][field]))
}
