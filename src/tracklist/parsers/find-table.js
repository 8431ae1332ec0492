import Papa from 'papaparse'
import { UserError } from '#app/common/errors.js'
import { parseTime } from '../parse-time.js'

const DELIMITERS = ['\t', ',', ';', '|']
const MAX_PREAMBLE_LINE_COUNT = 20
const MAX_HEADER_LENGTH = 5000
const RULE_PATTERN = /^\s*-{5,}\s*$/

// rekordbox translates its column names. The earlier name wins when a table has several.
const COLUMN_NAMES = {
  title: [
    'track title', 'title', 'name', 'track name', 'song', 'track', 'trackname', 'tracktitel', 'titel', 'titre du morceau', 'titre',
    'título de la pista', 'título', 'titolo traccia', 'titolo', 'название дорожки', 'название', 'トラックタイトル', 'タイトル'
  ],
  artist: ['artist', 'artists', 'performer', 'interpret', 'künstler', 'artiest', 'artiste', 'artista', 'исполнитель', 'アーティスト'],
  start: ['start time', 'start', 'timestamp', 'time']
}

const normalizeColumnName = name => name.replace(/[\s_-]+/g, ' ').trim().toLowerCase().normalize('NFC')

/** `{ title, artist, start }`, each `{ name, index }` or undefined. Null when `cells` is no header. */
function findColumns (cells) {
  if (cells.some(cell => /^\d+:\d\d/.test(cell))) return null
  const names = cells.map(normalizeColumnName)
  const findColumn = field => COLUMN_NAMES[field].map(name => ({ name, index: names.indexOf(name) })).find(({ index }) => index !== -1)
  const columns = { title: findColumn('title'), artist: findColumn('artist'), start: findColumn('start') }
  return columns.title && (columns.artist || columns.start || names[0] === '#') ? columns : null
}

function splitRows (lines, delimiter) {
  const parseCells = options => Papa.parse(lines.join('\n'), { delimiter, newline: '\n', skipEmptyLines: 'greedy', ...options })
  const { data, errors } = parseCells()
  // Spreadsheets quote tab-separated cells. rekordbox never does, so there a quote that fits no rule is part of a name.
  const hasLiteralQuotes = delimiter === '\t' && (errors.length > 0 || data.flat().some(cell => cell.includes('\n') && cell.includes('\t')))
  if (hasLiteralQuotes) return { rows: parseCells({ fastMode: true }).data, hasUnclosedQuote: false }
  return { rows: data, hasUnclosedQuote: errors.some(error => error.code === 'MissingQuotes') }
}

function readDelimitedTable (lines) {
  for (const delimiter of DELIMITERS) {
    const columns = findColumns(splitRows(lines.slice(0, 1), delimiter).rows[0] ?? [])
    if (!columns) continue
    const { rows, hasUnclosedQuote } = splitRows(lines, delimiter)
    if (hasUnclosedQuote) throw new UserError(`Row ${rows.length} of the table has a quote that is never closed. Fix it, or export the file again.`)
    return { columns, rows: rows.slice(1) }
  }
  return null
}

/** Serato's text export pads each cell with spaces to the width of its column. */
function readFixedWidthTable ([header, ...lines]) {
  const headerCells = [...header.matchAll(/\S+(?: \S+)*/g)]
  const columns = RULE_PATTERN.test(lines[0]) && findColumns(headerCells.map(([name]) => name))
  if (!columns) return null
  const splitLine = characters => headerCells.map((cell, index) => characters.slice(cell.index, headerCells[index + 1]?.index).join(''))
  return { columns, rows: lines.filter(line => !RULE_PATTERN.test(line)).map(line => splitLine([...line])) }
}

/** Cells copied from a spreadsheet: time, artist and title. */
function readHeaderlessTable (lines) {
  const delimiter = /^"?\d+(?::\d\d){1,2}"?([,;\t])/.exec(lines[0])?.[1]
  if (!delimiter) return null
  const { rows } = splitRows(lines, delimiter)
  if (!rows.every(row => row.length === 3 && (row[0] === '' || parseTime(row[0]) !== null))) return null
  return { columns: { start: { name: 'start', index: 0 }, artist: { name: 'artist', index: 1 }, title: { name: 'title', index: 2 } }, rows }
}

/** Returns `{ columns, rows, preambleLines }`, or null when `text` is no table. */
export function findTable (text) {
  const lines = text.split('\n').filter(line => line.trim() !== '' && !/^"?sep=.?"?$/i.test(line))
  for (let index = 0; index < Math.min(lines.length, MAX_PREAMBLE_LINE_COUNT); index++) {
    if (lines[index].length > MAX_HEADER_LENGTH) continue
    const table = readDelimitedTable(lines.slice(index)) ?? readFixedWidthTable(lines.slice(index))
    if (table) return { ...table, preambleLines: lines.slice(0, index) }
  }
  if (/^#\t/.test(lines[0])) {
    throw new UserError('This list has no Track Title column. Show that column in rekordbox, set its language to English, and export again.')
  }
  const table = readHeaderlessTable(lines)
  return table && { ...table, preambleLines: [] }
}
