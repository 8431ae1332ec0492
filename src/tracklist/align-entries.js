import { UserError } from '#app/common/errors.js'
import { isUnidentifiedTitle } from './parsers/track-name.js'
import { readTimeInput } from './track-input.js'

// A history can hold several sets, so a track that started longer than this before the recording had ended by then.
const MAX_TRACK_DURATION_MS = 20 * 60e3

export const hasSameName = (first, second) => first.artist === second.artist && first.title === second.title

// DJ software logs a track again when it is loaded on another deck. Two unidentified tracks are different tracks.
const isRepeat = (entry, previousEntry) => hasSameName(entry, previousEntry) && !isUnidentifiedTitle(entry.title)

/**
 * Fits a ParsedTracklist to a recording, with every time moved by `shiftMs`. Returns one row per entry, with a `status`:
 * 'included', 'pastEnd' (included without a time), 'outside' or 'repeat' (both left out).
 */
export function alignEntries ({ parsedTracklist: { entries, hasClockTimes }, shiftMs, durationMs }) {
  const timesMs = entries.map(({ atMs }) => atMs === null ? null : atMs + shiftMs)
  // This track was already playing when the recording started.
  const openingIndex = timesMs.findLastIndex(atMs => atMs !== null && atMs <= 0)

  function getStatus (index) {
    const atMs = timesMs[index]
    if (atMs !== null && atMs < 0 && (index < openingIndex || atMs < -MAX_TRACK_DURATION_MS)) return 'outside'
    if (atMs !== null && atMs >= durationMs) return hasClockTimes ? 'outside' : 'pastEnd'
    if (index > 0 && index !== openingIndex && isRepeat(entries[index], entries[index - 1])) return 'repeat'
    return 'included'
  }

  return entries.map((entry, index) => {
    const status = getStatus(index)
    return { ...entry, atMs: status === 'included' && timesMs[index] !== null ? Math.max(0, timesMs[index]) : null, status }
  })
}

export const isRowIncluded = ({ status }) => status === 'included' || status === 'pastEnd'

/** The `shiftMs` that moves the entry at `anchorMs` to the typed time. Throws a UserError for an invalid time. */
export function readShiftInput ({ text, anchorMs, durationMs }) {
  const { atMs, error } = readTimeInput({ text, durationMs })
  if (error || atMs === null) throw new UserError(error ?? 'Type the time at which this track starts.')
  return atMs - anchorMs
}
