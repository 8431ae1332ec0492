import assert from 'node:assert/strict'
import { test } from 'node:test'
import { launchTrackId } from '#test/support/track-id/launch-track-id.js'
import { createManualTrack, createMatch } from '#test/support/track-id/matches.js'

const MATCH = createMatch({ startMs: 60000 })

async function launchWithSuggestion ({ tracks = [] } = {}) {
  const app = await launchTrackId()
  const setTracks = tracks => app.library.updateSession(app.sessionId, session => { session.tracks = tracks })
  await setTracks(tracks)
  await app.identifySession([MATCH])
  return {
    ...app,
    setTracks,
    acceptAll: () => app.trackId.acceptSuggestions(app.sessionId, app.getSuggestions()),
    rejectAll: () => app.trackId.rejectSuggestions(app.sessionId, app.getSuggestions())
  }
}

test('a run adds no row by itself', async () => {
  assert.deepEqual((await launchWithSuggestion()).getSession().tracks, [])
})

test('accepting adds a row with the source, confidence and reference id', async () => {
  const app = await launchWithSuggestion()

  await app.acceptAll()

  const [{ id, ...track }] = app.getSession().tracks
  assert.deepEqual(track, { atMs: 60000, artist: 'Fifth Artist', title: 'Paper Moon', source: 'trackId', confidence: 0.96, externalId: MATCH.referenceId })
})

test('accepting keeps a typed row that has the same time', async () => {
  const typedTrack = createManualTrack({ atMs: 60000, title: 'Mine' })
  const app = await launchWithSuggestion({ tracks: [typedTrack] })

  await app.acceptAll()

  assert.deepEqual(app.getSession().tracks.map(track => track.title), ['Mine', 'Paper Moon'])
})

test('accepting twice adds one row', async () => {
  const app = await launchWithSuggestion()
  const suggestions = app.getSuggestions()

  await Promise.all([1, 2].map(() => app.trackId.acceptSuggestions(app.sessionId, suggestions)))

  assert.equal(app.getSession().tracks.length, 1)
})

test('accepting gives a typed row its missing time and changes nothing else', async () => {
  const typedTrack = createManualTrack({ atMs: null, title: 'PAPER MOON' })
  const app = await launchWithSuggestion({ tracks: [typedTrack] })

  await app.acceptAll()

  assert.deepEqual(app.getSession().tracks, [{ ...typedTrack, atMs: 60000 }])
})

test('a track that the user has listed near that time is not suggested', async () => {
  const app = await launchWithSuggestion({ tracks: [createManualTrack({ atMs: 20000, artist: '' })] })

  assert.deepEqual(app.getSuggestions(), [])
})

test('a second play of a listed track is suggested', async () => {
  const app = await launchWithSuggestion({ tracks: [createManualTrack({ atMs: 60000 })] })

  await app.identifySession([MATCH], [], [createMatch()])

  assert.deepEqual(app.getSuggestions().map(suggestion => suggestion.atMs), [576000])
})

test('a second run repeats no open suggestion', async () => {
  const app = await launchWithSuggestion()

  await app.identifySession([MATCH])

  assert.equal(app.getSuggestions().length, 1)
})

for (const decision of ['acceptAll', 'rejectAll']) {
  test(`after ${decision}, a second run with a slightly different start suggests nothing`, async () => {
    const app = await launchWithSuggestion()
    await app[decision]()

    await app.identifySession([createMatch({ startMs: 66000 })])

    assert.deepEqual(app.getSuggestions(), [])
  })
}

test('an accepted row that was renamed and moved is not suggested again', async () => {
  const app = await launchWithSuggestion()
  await app.acceptAll()
  await app.setTracks([createManualTrack({ id: app.getSession().tracks[0].id, atMs: 700000, title: 'Renamed' })])

  await app.identifySession([MATCH])

  assert.deepEqual(app.getSuggestions(), [])
})

test('a deleted row returns as a suggestion only with the next run', async () => {
  const app = await launchWithSuggestion()
  await app.acceptAll()
  await app.setTracks([])
  assert.equal(app.getSuggestions().length, 0)

  await app.identifySession([MATCH])

  assert.equal(app.getSuggestions().length, 1)
})

test('rejected suggestions can be restored', async () => {
  const app = await launchWithSuggestion()
  await app.rejectAll()

  await app.trackId.restoreRejected(app.sessionId)

  assert.equal(app.getSuggestions().length, 1)
})
