import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import fc from 'fast-check'
import { UserError } from '#app/common/errors.js'
import { formatCueSheet, formatTracklistText } from '#app/tracklist/format-tracklist.js'
import { parseTracklist, parseTracklistBytes } from '#app/tracklist/parse-tracklist.js'
import { FORMATS, SAMPLE_ENTRIES } from '#test/support/tracklist/write-formats.js'

const PROPERTY_OPTIONS = { seed: 5, numRuns: 150 }

const ENCODERS = {
  'LF line ends': lines => Buffer.from(lines.join('\n')),
  'CRLF line ends': lines => Buffer.from(lines.join('\r\n') + '\r\n'),
  'CR line ends': lines => Buffer.from(lines.join('\r')),
  'a UTF-8 BOM': lines => Buffer.from('\ufeff' + lines.join('\n')),
  'UTF-16LE with a BOM': lines => Buffer.from('\ufeff' + lines.join('\r\n'), 'utf16le'),
  'UTF-16BE with a BOM': lines => Buffer.from('\ufeff' + lines.join('\r\n'), 'utf16le').swap16(),
  'blank lines': lines => Buffer.from(`\n \n${lines.join('\n\n')}\n\n\t\n`),
  'no-break spaces': lines => Buffer.from(lines.join('\n').replaceAll(' ', '\u00a0')),
  'decomposed letters': lines => Buffer.from(lines.join('\n').normalize('NFD'))
}

const wordArbitrary = fc.constantFrom('Low', 'Orbit', 'Night', '(Dub)', '[VIP]', 'Jay-Z', '12"', 'R&B', 'a,b', 'x;y', "it's", '<3', 'Ночь', '温室', 'שלום', 'é', '🌙', '4', 'by')
const nameArbitrary = fc.array(wordArbitrary, { minLength: 1, maxLength: 4 }).map(words => words.join(' '))
const entriesArbitrary = fc.array(fc.record({ gapSeconds: fc.integer({ min: 1, max: 900 }), artist: nameArbitrary, title: nameArbitrary }), { minLength: 1, maxLength: 20 })
  .map(rows => rows.map(({ artist, title }, index) => ({ atMs: 1000 * rows.slice(0, index).reduce((sum, row) => sum + row.gapSeconds, 0), artist, title })))

for (const [formatName, { hasTimes, writeLines }] of Object.entries(FORMATS)) {
  const getExpectedEntries = entries => entries.map(entry => ({ ...entry, atMs: hasTimes ? entry.atMs : null }))

  describe(formatName, () => {
    for (const [variantName, encode] of Object.entries(ENCODERS)) {
      test(`gives the same rows with ${variantName}`, () => {
        const { entries, skippedLines } = parseTracklistBytes(new Uint8Array(encode(writeLines(SAMPLE_ENTRIES))))
        assert.deepEqual(entries, getExpectedEntries(SAMPLE_ENTRIES))
        assert.deepEqual(skippedLines, [])
      })
    }

    for (const method of ['toLowerCase', 'toUpperCase']) {
      test(`gives the same rows after ${method}`, () => {
        // XML's entity names and declaration are case-sensitive.
        const text = writeLines(SAMPLE_ENTRIES).join('\n')[method]().replace(/&\w+;|<\?xml.*/gi, markup => markup.toLowerCase())
        const expectedEntries = SAMPLE_ENTRIES.map(({ atMs, artist, title }) => ({ atMs, artist: artist[method](), title: title[method]() }))
        assert.deepEqual(parseTracklist(text).entries, getExpectedEntries(expectedEntries))
      })
    }

    test('property: any written entries are read back', () => {
      fc.assert(fc.property(entriesArbitrary, entries => {
        assert.deepEqual(parseTracklist(writeLines(entries).join('\n')).entries, getExpectedEntries(entries))
      }), PROPERTY_OPTIONS)
    })

    test('property: a damaged file gives ordered, valid rows or a UserError', () => {
      const text = writeLines(SAMPLE_ENTRIES).join('\n')
      fc.assert(fc.property(fc.nat(text.length), fc.nat(200), fc.string(), (startIndex, removedCount, insertion) => {
        assertValidOrRefused(() => parseTracklist(text.slice(0, startIndex) + insertion + text.slice(startIndex + removedCount)))
      }), PROPERTY_OPTIONS)
    })
  })
}

function assertValidOrRefused (parse) {
  let entries
  try {
    entries = parse().entries
  } catch (error) {
    return assert.ok(error instanceof UserError, error)
  }
  const timesMs = entries.map(({ atMs }) => atMs).filter(atMs => atMs !== null)
  assert.ok(timesMs.every((atMs, index) => Number.isInteger(atMs) && atMs >= (timesMs[index - 1] ?? 0)), `timesMs: ${timesMs}`)
}

test('property: arbitrary bytes give valid rows or a UserError', () => {
  fc.assert(fc.property(fc.uint8Array({ maxLength: 300 }), bytes => assertValidOrRefused(() => parseTracklistBytes(bytes))), PROPERTY_OPTIONS)
})

test('property: the exported text is read back as the same rows', () => {
  fc.assert(fc.property(entriesArbitrary, tracks => {
    assert.deepEqual(parseTracklist(formatTracklistText({ tracks })).entries, tracks)
  }), PROPERTY_OPTIONS)
})

test('property: the exported cue sheet is read back with the same times', () => {
  fc.assert(fc.property(entriesArbitrary, tracks => {
    const { entries } = parseTracklist(formatCueSheet({ tracks, title: 'Set', audioFileName: 'Set.wav' }))
    assert.deepEqual(entries.map(({ atMs }) => atMs), tracks.map(({ atMs }) => atMs))
  }), PROPERTY_OPTIONS)
})
