import { formatDuration } from '#app/common/format.js'
import { convertToSingleLine } from '#app/media/file-name.js'
import { parseTime } from './parse-time.js'

export const MAX_NAME_LENGTH = 300
export const MAX_TRACK_COUNT = 1000

/** One line of composed characters, so that equal names compare equal whichever system wrote them. */
export function normalizeName (text) {
  return convertToSingleLine(text).normalize('NFC')
}

/** Returns `{ atMs }` or `{ error }`. Empty text means that the time is unknown. */
export function readTimeInput ({ text, durationMs }) {
  if (text.trim() === '') return { atMs: null }
  const atMs = parseTime(text)
  if (atMs === null) return { error: 'Type a time such as 6:12 or 1:02:03.' }
  if (atMs >= durationMs) return { error: `That is past the end. This set is ${formatDuration(durationMs)} long.` }
  return { atMs }
}

/** Checks the typed fields of one row. Returns `{ values }`, or `{ errors }` with a message per field. */
export function readTrackInput ({ fields, durationMs }) {
  const time = readTimeInput({ text: fields.time, durationMs })
  const artist = normalizeName(fields.artist)
  const title = normalizeName(fields.title)
  const lengthError = `Use ${MAX_NAME_LENGTH} characters or fewer.`

  const errors = {}
  if (time.error) errors.time = time.error
  if (artist === '' && title === '') errors.title = 'Type a title, or ID if you do not know it.'
  if (title.length > MAX_NAME_LENGTH) errors.title = lengthError
  if (artist.length > MAX_NAME_LENGTH) errors.artist = lengthError
  return Object.keys(errors).length > 0 ? { errors } : { values: { atMs: time.atMs, artist, title } }
}
