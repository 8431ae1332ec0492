import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { test } from 'node:test'
import { createEmulatorApi, signInTestUser } from '#test/support/emulator-user.js'
import { firestore } from '#test/support/track-id/emulator-firestore.js'
import { encodeTrack } from '#test/support/track-id/track-files.js'
import { MAX_TRACK_COUNT, RATE_LIMITS } from '../../../functions/track-id/limits.js'

const bytes = encodeTrack({ seed: 301, filter: 'atrim=start=31' })
const addTrack = (api, query = { artist: 'A & B', title: '東京の夜' }) => api.callFunction('addReferenceTrack', { bytes, query })
const listTracks = async api => (await api.callFunction('listReferenceTracks')).tracks
const identifyTitles = async api => (await api.callFunction('identifyExcerpt', { bytes })).matches.map(match => match.title)

const owner = await signInTestUser()
const { track } = await addTrack(owner.api)

test('an added track is listed with its names and duration', async () => {
  assert.deepEqual(await listTracks(owner.api), [{ id: track.id, artist: 'A & B', title: '東京の夜', durationMs: 29000, addedAt: track.addedAt }])
})

test('an added track matches for its owner only', async () => {
  const other = await signInTestUser()

  assert.deepEqual([await identifyTitles(owner.api), await identifyTitles(other.api)], [['東京の夜'], []])
})

test('the stored track holds a fingerprint and no audio', async () => {
  const stored = (await firestore.doc(`users/${owner.uid}/trackId/references/tracks/${track.id}`).get()).data()

  assert.deepEqual(Object.keys(stored).sort(), ['addedAt', 'artist', 'durationMs', 'peaks', 'title'])
  assert.ok(stored.peaks.length < bytes.length / 50)
})

test('a removal affects only the account that asks for it', async () => {
  const other = await signInTestUser()
  await addTrack(other.api)

  await other.api.callFunction('removeReferenceTrack', { body: { id: track.id } })

  assert.deepEqual([(await listTracks(other.api)).length, (await listTracks(owner.api)).length], [0, 1])
})

test('a full account refuses another track', async () => {
  const { uid, api } = await signInTestUser()
  await firestore.doc(`users/${uid}/trackId/references`).set({ revision: 'full', trackCount: MAX_TRACK_COUNT, totalDurationMs: 0 })

  await assert.rejects(addTrack(api), { code: 'resource-exhausted', message: /5,000 tracks/ })
})

test('an excerpt past the rate limit is refused', async () => {
  const { uid, api } = await signInTestUser()
  const { limit, windowMs } = RATE_LIMITS.identifyExcerpt
  // The next window is filled too, in case the test crosses into it.
  for (const windowCount of [1, 2]) {
    const windowEndMs = (Math.floor(Date.now() / windowMs) + windowCount) * windowMs
    const counterId = createHash('sha256').update(JSON.stringify(['identifyExcerpt', uid, windowEndMs])).digest('hex')
    await firestore.doc(`rateLimits/${counterId}`).set({ count: limit })
  }

  await assert.rejects(identifyTitles(api), { code: 'resource-exhausted' })
})

test('an excerpt that is not audio is refused', () =>
  assert.rejects(owner.api.callFunction('identifyExcerpt', { body: { audio: '' } }), { code: 'invalid-argument' })
)

test('a track without a title is refused', () => assert.rejects(addTrack(owner.api, { title: ' ' }), { code: 'invalid-argument' }))

test('an id that is a path is refused', () =>
  assert.rejects(owner.api.callFunction('removeReferenceTrack', { body: { id: 'a/b/c' } }), { code: 'invalid-argument' })
)

for (const name of Object.keys(RATE_LIMITS)) {
  test(`${name} refuses an invalid ID token`, () =>
    assert.rejects(createEmulatorApi({ idToken: 'invalid' }).callFunction(name, { bytes }), { code: 'unauthenticated' })
  )
}
