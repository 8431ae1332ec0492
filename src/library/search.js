const searchTextBySession = new WeakMap()

/** Lower case and without accents, so that "beyonce" finds "Beyoncé". */
export function foldText (text) {
  return text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '').toLowerCase()
}

// Records are immutable, so the folded text is valid for as long as its record exists.
function getSearchText (session) {
  if (!searchTextBySession.has(session)) {
    const trackTexts = session.tracks.map(track => `${track.artist} ${track.title}`)
    searchTextBySession.set(session, foldText([session.title, ...trackTexts].join('\n')))
  }
  return searchTextBySession.get(session)
}

export const splitWords = query => foldText(query).split(/\s+/).filter(Boolean)

/** The Sessions whose title, artists and track titles together contain every word of `query`. */
export function searchSessions (sessions, query) {
  const words = splitWords(query)
  if (words.length === 0) return sessions
  return sessions.filter(session => words.every(word => getSearchText(session).includes(word)))
}

/** The track that best explains why the Session matches, or undefined when its title does. */
export function findMatchingTrack (session, query) {
  const title = foldText(session.title)
  const words = splitWords(query).filter(word => !title.includes(word))
  if (words.length === 0) return undefined
  const matchCounts = session.tracks.map(track => foldText(`${track.artist} ${track.title}`)).map(text => words.filter(word => text.includes(word)).length)
  return session.tracks[matchCounts.indexOf(Math.max(1, ...matchCounts))]
}
