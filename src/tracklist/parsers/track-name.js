// Spaces around the hyphen keep names such as "Jay-Z" whole. The second pattern covers lists typed without them.
const SEPARATOR_PATTERNS = [/\s[-‐‑–—―−|]{1,2}\s/, /[\t;–—]/]

/** Splits `Artist - Title` at its first separator. Returns null when there is none. */
export function splitTrackName (name) {
  const match = SEPARATOR_PATTERNS.map(pattern => pattern.exec(name)).find(Boolean)
  return match ? { artist: name.slice(0, match.index), title: name.slice(match.index + match[0].length) } : null
}

/** Text without a separator is a title. */
export function parseTrackName (name) {
  return splitTrackName(name) ?? { artist: '', title: name }
}

/** The name of an audio file without its extension or directory, which can hold the computer's user name. */
export function parseTrackPath (path) {
  return parseTrackName(path.split(/\/:?|\\/).pop().replace(/\.\w{2,4}$/, ''))
}

export const isUnidentifiedTitle = title => /^(?:id|unknown|\?*)$/i.test(title)
