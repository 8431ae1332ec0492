import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createMemoryReferenceStore } from '#dev/track-id/memory-reference-store.js'
import { encodeTrack } from '#test/support/track-id/track-files.js'
import { SAMPLE_RATE } from '../../../functions/track-id/audio-format.js'
import { createTrackIdHandlers } from '../../../functions/track-id/handlers.js'

const uid = 'dj'
// Synthetic tracks have their melody from 31 s.
const MELODY_FILTER = 'atrim=start=31'

async function createMatcher (bytesByTitle) {
  const handlers = createTrackIdHandlers({ referenceStore: createMemoryReferenceStore() })
  for (const [title, bytes] of Object.entries(bytesByTitle)) await handlers.addReferenceTrack({ uid, body: { artist: '', title }, bytes })
  return async bytes => (await handlers.identifyExcerpt({ uid, bytes })).matches
}

const findMatches = await createMatcher(Object.fromEntries([1, 2, 3, 4, 5, 6].map(seed => [`track ${seed}`, encodeTrack({ seed, durationMs: 90000 })])))
const listTitles = matches => [...new Set(matches.filter(match => match.isConclusive).map(match => match.title))]
const encodeMelody = (seed, filter = 'anull') => encodeTrack({ seed, durationMs: 70000, filter: `${MELODY_FILTER},${filter}` })
const sliceSeconds = (bytes, start, end) => bytes.subarray(start * SAMPLE_RATE, end * SAMPLE_RATE)

const FILTER_BY_CONDITION = {
  unchanged: 'anull',
  'resampled 8% faster': 'asetrate=5400',
  'resampled 8% slower': 'asetrate=4600',
  'key-locked 8% faster': 'aresample=16000,atempo=1.08',
  'key-locked 8% slower': 'aresample=16000,atempo=0.92',
  'with the bass cut': 'bass=g=-24:f=250',
  'with the mids cut': 'equalizer=f=1000:t=o:w=2:g=-15',
  'recorded 30 dB lower': 'volume=-30dB'
}

for (const [condition, filter] of Object.entries(FILTER_BY_CONDITION)) {
  test(`a track is identified ${condition}`, async () => {
    assert.deepEqual(listTitles(await findMatches(encodeMelody(2, filter))), ['track 2'])
  })
}

test('an unknown track with the same drums and tempo has no match', async () => {
  assert.deepEqual(listTitles(await findMatches(encodeTrack({ seed: 50, durationMs: 120000 }))), [])
})

test('silence has no match', async () => {
  assert.deepEqual(await findMatches(encodeMelody(2, 'volume=0')), [])
})

test('an empty excerpt has no match', async () => {
  assert.deepEqual(await findMatches(new Uint8Array(0)), [])
})

test('a match starts within one window of a cut', async () => {
  const unknownBytes = encodeMelody(50)

  const [match] = await findMatches(Buffer.concat([unknownBytes, encodeMelody(3)]))

  assert.ok(Math.abs(match.startMs - 39000) <= 6000, `startMs is ${match.startMs}`)
})

test('a match that the end of the excerpt cuts short is inconclusive', async () => {
  const matches = await findMatches(Buffer.concat([sliceSeconds(encodeMelody(50), 0, 30), sliceSeconds(encodeMelody(3), 0, 6)]))

  assert.deepEqual(matches.map(({ title, isConclusive }) => ({ title, isConclusive })), [{ title: 'track 3', isConclusive: false }])
})

test('a reference of 10 s is identified', async () => {
  const findShortMatches = await createMatcher({ short: sliceSeconds(encodeMelody(4), 9, 19) })

  assert.deepEqual(listTitles(await findShortMatches(encodeMelody(4, 'asetrate=5200'))), ['short'])
})

test('a longer match has a higher confidence', async () => {
  const [shortMatch] = await findMatches(sliceSeconds(encodeMelody(2), 0, 18))
  const [longMatch] = await findMatches(encodeMelody(2))

  assert.ok(shortMatch.confidence < longMatch.confidence && longMatch.confidence < 1)
})
