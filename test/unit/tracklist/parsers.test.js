import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { parseTime } from '#app/tracklist/parse-time.js'
import { parseTracklist, parseTracklistBytes } from '#app/tracklist/parse-tracklist.js'
import { FORMATS, SAMPLE_ENTRIES } from '#test/support/tracklist/write-formats.js'

const parseRows = (...lines) => parseTracklist(lines.join('\n')).entries.map(({ atMs, artist, title }) => [atMs, artist, title])
const parseTimes = (...lines) => parseRows(...lines).map(([atMs]) => atMs)

describe('parseTime', () => {
  for (const text of ['1:02:03', '62:03', '62.03', '62,03', '1.02.03', ' 1:2:3 ', '1h 2m 3s', '62m03s', '６２：０３']) {
    test(`reads "${text}"`, () => assert.equal(parseTime(text), 3723000))
  }
  test('reads a bare number as minutes', () => assert.equal(parseTime('62'), 3720000))
  test('reads a fraction after a colon', () => assert.equal(parseTime('41:15.3'), 2475300))
  for (const text of ['', 'soon', '1:75', '1:60:00', '62.5', '-1:00', '1:02:03:04', '1e3']) {
    test(`refuses "${text}"`, () => assert.equal(parseTime(text), null))
  }
})

describe('typed list', () => {
  for (const [line, expectedRow] of [
    ['01:23 Artist - Title', [83000, 'Artist', 'Title']],
    ['[1:02:03] Artist - Title', [3723000, 'Artist', 'Title']],
    ['(1:02:03) Artist — Title', [3723000, 'Artist', 'Title']],
    ['62.03 - Artist | Title', [3723000, 'Artist', 'Title']],
    ['0:10 - 6:12 Artist - Title', [10000, 'Artist', 'Title']],
    ['0:10;Artist;Title', [10000, 'Artist', 'Title']],
    ['0:10\tArtist\tTitle', [10000, 'Artist', 'Title']],
    ['1. Artist – Title', [null, 'Artist', 'Title']],
    ['1) Artist - Title', [null, 'Artist', 'Title']],
    ['#3. Artist - Title', [null, 'Artist', 'Title']],
    ['01 - Artist - Title', [null, 'Artist', 'Title']],
    ['• Artist - Title', [null, 'Artist', 'Title']],
    ['2. [2:10] Artist - Title', [130000, 'Artist', 'Title']],
    ['2:10 2. Artist - Title', [130000, 'Artist', 'Title']],
    ['2:10,Artist - Title', [130000, 'Artist', 'Title']],
    ['\u200e2:10 Artist - Title', [130000, 'Artist', 'Title']],
    ['15:08 w/ Artist - Title', [908000, 'Artist', 'Title']],
    ['w/ [0:45] Artist - Title', [45000, 'Artist', 'Title']],
    ['[042] Artist - Title [Label]', [2520000, 'Artist', 'Title']],
    ['[0??] Artist - Title', [null, 'Artist', 'Title']],
    ['1:00 Artist - Title [Dub Mix]', [60000, 'Artist', 'Title [Dub Mix]']],
    ['ID - ID', [null, 'ID', 'ID']],
    ['?', [null, '', '?']],
    ['A - One vs. B - Two', [null, 'A', 'One vs. B - Two']],
    ['1. Title by Artist', [null, 'Artist', 'Title']],
    ['808 Sample - Jay-Lo', [null, '808 Sample', 'Jay-Lo']],
    ['Artist - 4:44', [null, 'Artist', '4:44']],
    ['0:00 Intro', [0, '', 'Intro']],
    ['3:00 Stand by Me', [180000, '', 'Stand by Me']]
  ]) {
    test(`reads "${line}"`, () => assert.deepEqual(parseRows(line), [expectedRow]))
  }

  test('a w/ row shares the time of the row before it', () => {
    assert.deepEqual(parseTimes('5:00 A - One', 'w/ B - Two'), [300000, 300000])
  })

  test('24-hour times count from the first track and pass midnight', () => {
    assert.deepEqual(parseRows('23:58:00 A - One', '00:04:00 B - Two'), [[0, 'A', 'One'], [360000, 'B', 'Two']])
  })

  test('the last part of a long set keeps its offsets', () => assert.deepEqual(parseTimes('7:00:00 A - One'), [7 * 3600e3]))

  test('12-hour times count from the first track and pass midnight', () => {
    assert.deepEqual(parseRows('11:58 PM A - One', '12:04 a.m. - B - Two'), [[0, 'A', 'One'], [360000, 'B', 'Two']])
  })

  test('one artist that starts with PM keeps its name', () => {
    assert.deepEqual(parseRows('0:00 A - One', '6:12 PM Sample - Two')[1], [372000, 'PM Sample', 'Two'])
  })

  test('bare numbers that count from 1 are row numbers', () => {
    assert.deepEqual(parseRows('1 A - One', '2 B - Two'), [[null, 'A', 'One'], [null, 'B', 'Two']])
  })

  test('ascending times after the names are start times', () => {
    assert.deepEqual(parseRows('A - One 0:00', 'B - Two (6:12)'), [[0, 'A', 'One'], [372000, 'B', 'Two']])
  })

  test('other times after the names are not start times', () => {
    assert.deepEqual(parseTimes('A - One (7:00)', 'B - Two (6:12)'), [null, null])
  })

  test('rows are sorted by time, and an untimed row follows its predecessor', () => {
    assert.deepEqual(parseRows('9:00 C - Three', '1:00 A - One', 'B - Two').map(row => row[2]), ['One', 'Two', 'Three'])
  })

  test('lines that are not tracks are reported', () => {
    const { skippedLines } = parseTracklist('Tracklist:\n0:00 A - One\n1:75 B - Two\nMixed by a friend\n2:00 C - Three')
    assert.deepEqual(skippedLines, ['Tracklist:', '1:75 B - Two', 'Mixed by a friend'])
  })
})

describe('cue sheet', () => {
  const parseIndex = index => parseTracklist(`TRACK 01 AUDIO\nTITLE One\nINDEX 00 00:00:00\nINDEX 01 ${index}`)

  test('the third field counts 75 frames per second', () => assert.equal(parseIndex('101:06:65').entries[0].atMs, 6066867))

  test('an index that is out of range leaves the track untimed and is reported', () => {
    const { entries, skippedLines } = parseIndex('01:00:75')
    assert.deepEqual([entries[0].atMs, skippedLines], [null, ['INDEX 01 01:00:75']])
  })

  test('the PERFORMER of the set is not given to a track', () => {
    assert.deepEqual(parseRows('PERFORMER "DJ"', 'TRACK 01 AUDIO', 'TITLE "One"', 'INDEX 01 00:00:00'), [[0, '', 'One']])
  })

  test('a sheet with one file per track has no times', () => {
    const writeTrack = number => `FILE "${number}.wav" WAVE\nTRACK 0${number} AUDIO\nTITLE "T"\nINDEX 01 00:00:00`
    assert.deepEqual(parseTimes(writeTrack(1), writeTrack(2)), [null, null])
  })
})

describe('table', () => {
  const parseSeratoTimes = (...times) => parseTimes('artist,name,start time', ...times.map(time => `A,One,${time}`))

  test('12-hour times pass midnight', () => {
    assert.deepEqual(parseSeratoTimes('11:58:00 PM', '12:03:00\u202fAM', '1:00:00 a.m.'), [0, 300000, 3720000])
  })

  test('the end of summer time adds its repeated hour', () => {
    assert.deepEqual(parseSeratoTimes('02.55.00 CEST', '02.01.00 CET'), [0, 360000])
  })

  test('an unreadable time leaves its row untimed', () => {
    assert.deepEqual(parseSeratoTimes('22:00:00', '', '22:10:00'), [0, null, 600000])
  })

  test('a spreadsheet with a title row and offsets keeps the offsets', () => {
    assert.deepEqual(parseRows('My set', 'Time;Artist;Title', '0:30;A;One', '6:12;B;Two'), [[30000, 'A', 'One'], [372000, 'B', 'Two']])
  })

  test('translated rekordbox columns are found', () => {
    assert.deepEqual(parseRows('#\tInterpret\tTracktitel', '1\tA\t"One" Again'), [[null, 'A', '"One" Again']])
  })

  test('a rekordbox list that a spreadsheet saved again is unquoted', () => {
    assert.deepEqual(parseRows('#\tTrack Title\tArtist', '1\t"One (12"" Mix)"\tA'), [[null, 'A', 'One (12" Mix)']])
  })

  test('a total row is reported instead of becoming a track', () => {
    const { entries, skippedLines } = parseTracklist('name,artist,playtime\nOne,A,00:05:00\nTotal,,00:05:00')
    assert.deepEqual([entries.length, skippedLines], [1, ['Total  00:05:00']])
  })

  test('an unclosed quote is refused', () => {
    assert.throws(() => parseRows('name,artist', '"One,A', 'Two,B'), /Row 2 .* never closed/)
  })
})

describe('Traktor history', () => {
  const text = FORMATS['Traktor history'].writeLines(SAMPLE_ENTRIES).join('\n')

  test('a track that was not played publicly is left out, and times count from the first that was', () => {
    assert.deepEqual(parseTimes(text.replace('PLAYEDPUBLIC="1"', 'PLAYEDPUBLIC="0"')), [0, 336000, 4361000])
  })

  test('an unresolved key gives the file name without its directory', () => {
    assert.deepEqual(parseRows(text.replace('KEY="HD/:Music/:0.wav"', 'KEY="HD/:Users/:dj/:A - One.wav"'))[0], [0, 'A', 'One'])
  })

  test('a playlist without EXTENDEDDATA has no times', () => {
    assert.deepEqual(parseTimes(text.replace(/<EXTENDEDDATA.*?<\/EXTENDEDDATA>/g, '')), [null, null, null, null])
  })

  test('numeric entities are decoded', () => assert.equal(parseRows(text.replace('Low', '&#76;&#x6f;w'))[0][2], SAMPLE_ENTRIES[0].title))

  test('a long history with many entities is read', () => {
    const entries = Array.from({ length: 1000 }, (_, index) => ({ atMs: index * 1000, artist: 'A & B & C', title: 'One' }))
    assert.deepEqual(parseTracklist(FORMATS['Traktor history'].writeLines(entries).join('\n')).entries, entries)
  })

  test('a truncated file is refused', () => assert.throws(() => parseRows(text.slice(0, -200)), /damaged or cut short/))
})

describe('refusals', () => {
  test('text without a track', () => assert.throws(() => parseRows('Thanks for listening'), /No tracks found/))
  test('over 1,000 tracks', () => assert.throws(() => parseTracklist('A - One\n'.repeat(1001)), /up to 1000/))
  test('over 50,000 lines', () => assert.throws(() => parseTracklist('x\r'.repeat(50001)), /over 50000 lines/))
  test('over 50,000 Unicode line ends', () => assert.throws(() => parseTracklist('x\u2028'.repeat(50001)), /over 50000 lines/))
  // These files are not well formed, so a refusal from the XML parser would have another message.
  test('XML from another program, before parsing', () => assert.throws(() => parseTracklist('<?xml version="1.0"?><DJ_PLAYLISTS>'), /not from Traktor/))
  test('50,000 XML tags, before parsing', () => assert.throws(() => parseTracklist(`<NML>${'<A>'.repeat(50000)}`), /holds too much/))
  test('150,000 XML attributes, before parsing', () => assert.throws(() => parseTracklist(`<NML${' A=""'.repeat(150000)}>`), /holds too much/))
  test('over 5 MB', () => assert.throws(() => parseTracklist('a'.repeat(5e6 + 1)), /over 5 MB/))
  test('a binary file', () => assert.throws(() => parseTracklistBytes(Uint8Array.of(82, 73, 70, 70, 0, 0)), /not a text file/))
  test('an encoding that would garble names', () => {
    assert.throws(() => parseTracklistBytes(new Uint8Array(Buffer.from('A - One\nB - Café', 'latin1'))), /Line 2 .* UTF-8/)
  })
})
