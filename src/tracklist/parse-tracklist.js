import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import { UserError } from '#app/common/errors.js'
import { formatTrackName } from './format-tracklist.js'
import { countOccurrences } from './parsers/count-occurrences.js'
import { findTable } from './parsers/find-table.js'
import { isCueSheet, parseCueSheet } from './parsers/parse-cue-sheet.js'
import { isM3uPlaylist, parseM3uPlaylist } from './parsers/parse-m3u.js'
import { parseTable } from './parsers/parse-table.js'
import { isXml, parseTraktorHistory } from './parsers/parse-traktor-history.js'
import { parseTypedList } from './parsers/parse-typed-list.js'
import { MAX_NAME_LENGTH, MAX_TRACK_COUNT, normalizeName } from './track-input.js'
import { sortTracks } from './track-order.js'

/**
 * @typedef {object} ParsedTracklist
 * @property {string} formatName Shown to the user.
 * @property {{ atMs: number|null, artist: string, title: string }[]} entries In play order; at least one.
 * @property {string[]} skippedLines Lines that were not understood.
 * @property {boolean} hasClockTimes The source had times of day, and `atMs` counts from its first track.
 */

const MAX_SIZE_MB = 5
// Parsing blocks the JavaScript thread, and 5 MB of short lines would take most of a minute on Hermes.
const MAX_LINE_COUNT = 50000
const LINE_ENDS = ['\n', '\r', '\u0085', '\u2028', '\u2029']

export function assertTracklistSize (sizeBytes) {
  if (sizeBytes > MAX_SIZE_MB * 1e6) throw new UserError(`That is over ${MAX_SIZE_MB} MB, too large for a tracklist. Export only the one set.`)
}

function assertLineCount (text) {
  if (LINE_ENDS.some(character => countOccurrences({ text, character, maxCount: MAX_LINE_COUNT }) === MAX_LINE_COUNT)) {
    throw new UserError(`That has over ${MAX_LINE_COUNT} lines, too many for a tracklist. Export only the one set.`)
  }
}

function normalizeWhitespace (text) {
  return text.replace(/^\ufeff/, '').replace(/\r\n?|[\u0085\u2028\u2029]/g, '\n').replace(/[\u00a0\u202f]/g, ' ')
}

// The content decides, because three of the formats use the extension .txt.
function parseByContent (text) {
  if (isXml(text)) return parseTraktorHistory(text)
  if (isM3uPlaylist(text)) return parseM3uPlaylist(text)
  if (isCueSheet(text)) return parseCueSheet(text)
  const table = findTable(text)
  return table ? parseTable(table) : parseTypedList(text)
}

/** Returns a ParsedTracklist, or throws a UserError. */
export function parseTracklist (text) {
  assertTracklistSize(text.length)
  assertLineCount(text)
  const result = parseByContent(normalizeWhitespace(text))
  if (result.entries.length > MAX_TRACK_COUNT) {
    throw new UserError(`This list has ${result.entries.length} tracks, and a tracklist holds up to ${MAX_TRACK_COUNT}. Export only the one set.`)
  }

  const entries = result.entries.map(({ atMs, artist, title }) => ({ atMs, artist: normalizeName(artist), title: normalizeName(title) }))
  const isTooLong = ({ artist, title }) => Math.max(artist.length, title.length) > MAX_NAME_LENGTH
  if (entries.every(isTooLong)) throw new UserError('No tracks found. Put one track on each line, like 6:12 Artist - Title.')
  return {
    formatName: result.formatName,
    entries: sortTracks(entries.filter(entry => !isTooLong(entry))),
    skippedLines: [...result.skippedLines, ...entries.filter(isTooLong).map(formatTrackName)].map(line => line.trim().slice(0, MAX_NAME_LENGTH)),
    hasClockTimes: result.hasClockTimes ?? false
  }
}

/** Reads UTF-8, or UTF-16 with a byte order mark. Any other encoding is refused, because a guess would garble names. */
export function parseTracklistBytes (bytes) {
  const text = legacyHookDecode(bytes, 'utf-8')
  if (text.includes('\0')) throw new UserError('This is not a text file. Choose a .txt, .cue, .csv, .m3u8 or .nml file, saved as UTF-8.')
  if (text.includes('\ufffd')) {
    const lineNumber = text.slice(0, text.indexOf('\ufffd')).split(/\r\n?|\n/).length
    throw new UserError(`Line ${lineNumber} has letters that cannot be read. Save the file as UTF-8, or paste its text.`)
  }
  return parseTracklist(text)
}

export async function parseTracklistFile ({ mediaStore, path }) {
  const file = await mediaStore.get(path)
  if (!file || file.isDirectory) throw new UserError('That file could not be opened. Choose it again.')
  assertTracklistSize(file.sizeBytes)
  return parseTracklistBytes(await mediaStore.read(path, 0, file.sizeBytes))
}
