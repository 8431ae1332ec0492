import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as excerpts from '#app/track-id/excerpts.js'
import * as referenceFile from '#app/track-id/reference-file.js'
import { createMemoryReferenceStore } from '#dev/track-id/memory-reference-store.js'
import { encodeTrack } from '#test/support/track-id/track-files.js'
import { SAMPLE_RATE, decodeMuLaw } from '../../../functions/track-id/audio-format.js'
import { createTrackIdHandlers } from '../../../functions/track-id/handlers.js'
import { MAX_EXCERPT_MS, MAX_REFERENCE_MS, MAX_TAG_LENGTH, MAX_TOTAL_DURATION_MS, MAX_TRACK_COUNT, assertCapacity } from '../../../functions/track-id/limits.js'
import { addReference } from '../../../functions/track-id/references.js'

const MU_LAW_SILENCE = 0xff
const bytes = encodeTrack({ seed: 1, filter: 'atrim=start=31' })
const otherBytes = encodeTrack({ seed: 2, filter: 'atrim=start=31' })
const createSilence = durationMs => new Uint8Array(durationMs * SAMPLE_RATE / 1000).fill(MU_LAW_SILENCE)

function createFunctions () {
  const referenceStore = createMemoryReferenceStore()
  const handlers = createTrackIdHandlers({ referenceStore })
  return {
    referenceStore,
    handlers,
    addTrack: (uid, bytes, title = 'Dub') => handlers.addReferenceTrack({ uid, body: { artist: 'Artist', title }, bytes }),
    identifyTitles: async (uid, bytes) => (await handlers.identifyExcerpt({ uid, bytes })).matches.map(match => match.title)
  }
}

test('a cached index of one account never matches for another', async () => {
  const { addTrack, identifyTitles } = createFunctions()
  await addTrack('owner', bytes)
  await addTrack('other', otherBytes)

  assert.deepEqual([await identifyTitles('owner', bytes), await identifyTitles('other', bytes)], [['Dub'], []])
})

test('a catalogue track matches for an account without tracks', async () => {
  const { referenceStore, identifyTitles } = createFunctions()
  await addReference({ collection: referenceStore.catalogue, bytes, artist: '', title: 'Shared' })

  assert.deepEqual(await identifyTitles('anyone', bytes), ['Shared'])
})

test('an account without references is told so', async () => {
  assert.deepEqual(await createFunctions().handlers.identifyExcerpt({ uid: 'dj', bytes }), { hasReferences: false, matches: [] })
})

test('a track that is added after a run matches in the next', async () => {
  const { addTrack, identifyTitles } = createFunctions()
  await addTrack('dj', otherBytes)
  await identifyTitles('dj', bytes)

  await addTrack('dj', bytes, 'New')

  assert.deepEqual(await identifyTitles('dj', bytes), ['New'])
})

test('a removed track stops matching', async () => {
  const { handlers, addTrack, identifyTitles } = createFunctions()
  await addTrack('dj', otherBytes)
  const { track } = await addTrack('dj', bytes)
  await identifyTitles('dj', bytes)

  await handlers.removeReferenceTrack({ uid: 'dj', body: { id: track.id } })

  assert.deepEqual(await identifyTitles('dj', bytes), [])
})

test('an unchanged collection is loaded once', async t => {
  const { referenceStore, addTrack, identifyTitles } = createFunctions()
  await addTrack('dj', bytes)
  const loadReferences = t.mock.method(referenceStore.getAccountCollection('dj'), 'loadReferences')

  await identifyTitles('dj', bytes)
  await identifyTitles('dj', bytes)

  assert.equal(loadReferences.mock.callCount(), 1)
})

test('the same audio under a new title renames its track', async () => {
  const { handlers, addTrack } = createFunctions()
  await addTrack('dj', bytes, 'Old')

  await addTrack('dj', bytes, 'New')

  assert.deepEqual((await handlers.listReferenceTracks({ uid: 'dj' })).tracks.map(track => track.title), ['New'])
})

for (const [description, durationMs, message] of [['too short', 4000, /shorter than 5 seconds/], ['too long', MAX_REFERENCE_MS + 1000, /longer than 30 minutes/], ['silent', 20000, /silent/]]) {
  test(`a reference that is ${description} is refused`, () =>
    assert.rejects(createFunctions().addTrack('dj', createSilence(durationMs)), { code: 'invalid-argument', message })
  )
}

test('an excerpt past the size limit is refused', () =>
  assert.rejects(createFunctions().identifyTitles('dj', createSilence(MAX_EXCERPT_MS + 1000)), { code: 'invalid-argument' })
)

test('a collection takes tracks up to the count limit', () => {
  assertCapacity({ trackCount: MAX_TRACK_COUNT - 1, totalDurationMs: 0 }, 1000)
  assert.throws(() => assertCapacity({ trackCount: MAX_TRACK_COUNT, totalDurationMs: 0 }, 1000), { code: 'resource-exhausted' })
})

test('a collection refuses a track past the duration limit', () => {
  assert.throws(() => assertCapacity({ trackCount: 1, totalDurationMs: MAX_TOTAL_DURATION_MS }, 1000), { code: 'resource-exhausted' })
})

test('mu-law decodes to the values of the G.711 table', () => {
  assert.deepEqual([...decodeMuLaw(Uint8Array.of(0x00, 0x7e, 0xff, 0xef, 0x80))].map(sample => sample * 32768), [-32124, -8, 0, 132, 32124])
})

test('the app and the functions agree on the audio format and the limits', () => {
  assert.deepEqual([excerpts.EXCERPT_SAMPLE_RATE, referenceFile.MAX_REFERENCE_MS, referenceFile.MAX_TAG_LENGTH], [SAMPLE_RATE, MAX_REFERENCE_MS, MAX_TAG_LENGTH])
  assert.ok(excerpts.planExcerpts(3600000)[0].durationMs <= MAX_EXCERPT_MS)
})
