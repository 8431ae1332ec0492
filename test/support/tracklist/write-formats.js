// Writes entries as each program does, independently of the app's own exporters.

const padNumber = number => String(number).padStart(2, '0')
const formatClock = (seconds, separator = ':') => [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60].map(padNumber).join(separator)
const quoteCell = text => `"${text.replace(/"/g, '""')}"`
const escapeXml = text => text.replace(/&/g, '&amp;').replace(/"/g, '&quot;').replace(/</g, '&lt;').replace(/>/g, '&gt;')

// Ten minutes before midnight, so that every history passes it.
const SET_START_SECONDS = 86400 - 600
const getClockSeconds = ({ atMs }) => SET_START_SECONDS + atMs / 1000
const formatSeratoTime = entry => `${formatClock(getClockSeconds(entry) % 86400, '.')} CET`

function writeSeratoRows (entries) {
  return [
    ['name', 'artist', 'start time', 'end time', 'playtime', 'deck'],
    ['9.1.2027', '', '9.1.2027, 23.48.10 CET', '10.1.2027, 2.00.00 CET', '02:11:50', ''],
    ...entries.map(entry => [entry.title, entry.artist, formatSeratoTime(entry), '', '00:05:00', '1'])
  ]
}

function writeSeratoText (entries) {
  const rows = writeSeratoRows(entries)
  const widths = rows[0].map((_, column) => Math.max(...rows.map(row => [...row[column]].length)) + 5)
  const [header, summary, ...lines] = rows.map(row => row.map((cell, column) => cell + ' '.repeat(widths[column] - [...cell].length)).join('').trimEnd())
  return [header, '-'.repeat(80), summary, '-'.repeat(80), ...lines]
}

function writeTraktorHistory (entries) {
  const writePlay = (entry, index) => {
    const date = 2027 << 16 | 1 << 8 | 9 + Math.floor(getClockSeconds(entry) / 86400)
    return `<ENTRY><PRIMARYKEY TYPE="TRACK" KEY="HD/:Music/:${index}.wav"></PRIMARYKEY>` +
      `<EXTENDEDDATA PLAYEDPUBLIC="1" STARTDATE="${date}" STARTTIME="${getClockSeconds(entry) % 86400}"></EXTENDEDDATA></ENTRY>`
  }
  const writeTrack = ({ artist, title }, index) =>
    `<ENTRY TITLE="${escapeXml(title)}" ARTIST="${escapeXml(artist)}"><LOCATION DIR="/:Music/:" FILE="${index}.wav" VOLUME="HD"></LOCATION></ENTRY>`
  return [
    '<?xml version="1.0" encoding="UTF-8" standalone="no" ?>',
    '<NML VERSION="19"><COLLECTION ENTRIES="0">', ...entries.map(writeTrack).reverse(), '</COLLECTION>',
    '<PLAYLISTS><NODE TYPE="FOLDER" NAME="$ROOT"><SUBNODES COUNT="1"><NODE TYPE="PLAYLIST" NAME="HISTORY"><PLAYLIST TYPE="PROTOCOL">',
    ...entries.map(writePlay),
    '</PLAYLIST></NODE></SUBNODES></NODE></PLAYLISTS></NML>'
  ]
}

const writeCueTracks = (entries, formatIndex) => entries.flatMap((entry, index) => [
  `\tTRACK ${padNumber(index + 1)} AUDIO`, `\t\tTITLE "${entry.title}"`, `\t\tPERFORMER "${entry.artist}"`,
  `\t\tFILE "/Users/dj/${index}.wav" WAVE`, `\t\tINDEX 01 ${formatIndex(entry.atMs / 1000)}`
])

/** `writeLines(entries)` needs times in whole seconds, from 0. A format without `hasTimes` drops them. */
export const FORMATS = {
  'typed list': { hasTimes: true, writeLines: entries => entries.map(({ atMs, artist, title }) => `${formatClock(atMs / 1000)} ${artist} - ${title}`) },
  'standard cue': {
    hasTimes: true,
    writeLines: entries => ['TITLE "Set"', 'FILE "set.wav" WAVE', ...writeCueTracks(entries, seconds => `${padNumber(Math.floor(seconds / 60))}:${padNumber(seconds % 60)}:00`)]
  },
  'rekordbox cue': {
    hasTimes: true,
    writeLines: entries => ['REM RECORDED_BY "rekordbox-dj"', 'TITLE "Set"', 'PERFORMER "DJ"', 'FILE "set.wav" WAVE', ...writeCueTracks(entries, formatClock)]
  },
  'rekordbox text': {
    writeLines: entries => ['#\tArtwork\tTrack Title\tArtist\tRating\tTime', ...entries.map(({ artist, title }, index) => `${index + 1}\t\t${title}\t${artist}\t     \t06:${padNumber(index)}`)]
  },
  'rekordbox M3U8': {
    writeLines: entries => ['#EXTM3U', ...entries.flatMap(({ artist, title }, index) => [`#EXTINF:372,${artist} - ${title}`, `/Users/dj/${index}.wav`])]
  },
  'Serato CSV': { hasTimes: true, writeLines: entries => writeSeratoRows(entries).map(row => row.map(quoteCell).join(',')) },
  'Serato CSV with semicolons': { hasTimes: true, writeLines: entries => writeSeratoRows(entries).map(row => row.map(quoteCell).join(';')) },
  'Serato text': { hasTimes: true, writeLines: writeSeratoText },
  'Traktor history': { hasTimes: true, writeLines: writeTraktorHistory }
}

export const SAMPLE_ENTRIES = [
  { atMs: 0, artist: 'Sample Artist, Guest & Co', title: 'Low Orbit (12" Mix)' },
  { atMs: 372000, artist: 'Вторая группа', title: 'Ночной автобус; часть 2' },
  { atMs: 708000, artist: '第三の楽団', title: '温室 🌙' },
  { atMs: 4733000, artist: '808 Jay-Lo', title: 'Café - Night Dub' }
]
