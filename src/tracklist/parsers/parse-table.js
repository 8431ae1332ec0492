import { parseTime } from '../parse-time.js'
import { parseTrackName } from './track-name.js'
import { containsDate, parseTimeOfDay, readClockTimes } from './wall-clock.js'

// A first track that starts later than this has a time of day.
const MAX_FIRST_OFFSET_MS = 6 * 3600e3

const isAscending = timesMs => timesMs.every((atMs, index) => index === 0 || atMs >= timesMs[index - 1])

function readStartTimes ({ columns, startTexts, isSerato, isRekordbox }) {
  const offsetsMs = startTexts.map(parseTime)
  const hasClockSuffix = startTexts.some((text, index) => /[a-z]/i.test(text) && offsetsMs[index] === null && parseTimeOfDay(text) !== null)
  const hasClockTimes = isSerato || hasClockSuffix || offsetsMs[0] > MAX_FIRST_OFFSET_MS
  if (hasClockTimes) return { timesMs: readClockTimes(startTexts), hasClockTimes }

  // In DJ software and music players, a column named Time is the length of the track.
  const hasLengths = columns.start?.name === 'time' && (isRekordbox || !isAscending(offsetsMs.filter(atMs => atMs !== null)))
  return { timesMs: hasLengths ? offsetsMs.map(() => null) : offsetsMs, hasClockTimes }
}

/** Reads a table from `findTable`: a rekordbox text export, a Serato history or a spreadsheet. */
export function parseTable ({ columns, rows, preambleLines }) {
  const isSerato = columns.title.name === 'name' && columns.start?.name === 'start time'
  const isRekordbox = columns.title.name === 'track title'
  const records = rows.map(cells => {
    const readCell = column => cells[column?.index]?.trim() ?? ''
    return { artist: readCell(columns.artist), title: readCell(columns.title), start: readCell(columns.start), cells }
  })

  const isHeader = record => ['title', 'artist', 'start'].every(field => record[field].toLowerCase() === (columns[field]?.name ?? ''))
  const isTotal = ({ artist, title }) => columns.artist && /^totals?:?$/i.test(artist + title)
  const hasName = ({ artist, title }) => /[^-\s]/.test(artist + title)
  const isTrack = record => record.cells.length > 1 && hasName(record) && !isHeader(record) && !isTotal(record)
  const tracks = records.filter(isTrack)

  // Serato's first row describes the whole set.
  const [first] = tracks
  if (columns.title.name === 'name' && first?.artist === '' && containsDate(first.start || first.title)) tracks.shift()
  const { timesMs, hasClockTimes } = readStartTimes({ columns, startTexts: tracks.map(({ start }) => start), isSerato, isRekordbox })

  return {
    formatName: (isSerato && 'Serato history') || (isRekordbox && 'rekordbox playlist') || 'Table',
    entries: tracks.map(({ artist, title }, index) => ({ atMs: timesMs[index], ...(columns.artist ? { artist, title } : parseTrackName(title)) })),
    skippedLines: [...preambleLines, ...records.filter(record => !isTrack(record)).map(({ cells }) => cells.join(' '))],
    hasClockTimes
  }
}
