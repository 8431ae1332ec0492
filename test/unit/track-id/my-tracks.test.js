import assert from 'node:assert/strict'
import { test } from 'node:test'
import { chooseNames } from '#app/track-id/reference-file.js'
import { createFunctionError } from '#test/support/fake-functions.js'
import { launchTrackId } from '#test/support/track-id/launch-track-id.js'
import { waitUntil } from '#test/support/wait-until.js'

/** `descriptions` maps file names to the descriptions of test/support/devices/media.js. */
async function launchWithFiles (descriptions) {
  const app = await launchTrackId()
  app.functions.setHandler('addReferenceTrack', () => ({ isNew: true }))
  for (const [name, description] of Object.entries(descriptions)) {
    await app.writeMediaFile(`picked/${name}`, { durationMs: 300000, ...description })
    app.mediaPicker.queueFiles(`picked/${name}`)
  }
  return { ...app, files: await app.mediaPicker.pickAudio() }
}

test('a track is sent with the artist and title of its tags', async () => {
  const app = await launchWithFiles({ 'a.mp3': { tags: { ARTIST: 'A & B', title: '東京の夜?' } } })

  await app.myTracks.addFiles(app.files)

  assert.deepEqual(app.functions.calls[0].query, { artist: 'A & B', title: '東京の夜?' })
})

test('a refused file does not stop the batch', async () => {
  const app = await launchWithFiles({ 'set.wav': { durationMs: 3600000 }, 'film.mp4': { channelCount: 0, hasVideo: true }, 'b.mp3': {} })

  assert.deepEqual(await app.myTracks.addFiles(app.files), {
    addedCount: 1,
    knownCount: 0,
    refusals: [{ name: 'set.wav', message: 'This track is longer than 30 minutes.' }, { name: 'film.mp4', message: 'This file has no audio.' }],
    interruption: null
  })
})

test('a server failure ends the batch and keeps the remaining files', async () => {
  const app = await launchWithFiles({ 'a.mp3': {}, 'b.mp3': {}, 'c.mp3': {} })
  app.functions.setHandler('addReferenceTrack', ({ query }) => {
    if (query.title === 'b') throw createFunctionError('resource-exhausted', 'The list is full.')
    return { isNew: true }
  })

  const { interruption } = await app.myTracks.addFiles(app.files)

  assert.deepEqual(interruption, { message: 'The list is full.', remainingFiles: app.files.slice(1) })
})

test('cancelling a batch sends no further file', async () => {
  const app = await launchWithFiles({ 'a.mp3': {}, 'b.mp3': {} })
  app.transcoder.holdCommands()
  const batch = app.myTracks.addFiles(app.files)
  await waitUntil(() => app.transcoder.commands.length === 1)

  await Promise.all([app.tasks.dispose(), batch])

  assert.deepEqual(app.functions.calls, [])
})

test('adding a track clears the failure for missing references', async () => {
  const app = await launchWithFiles({ 'a.mp3': {} })
  app.functions.setHandler('identifyExcerpt', () => ({ hasReferences: false }))
  await app.trackId.identifySession(app.sessionId)

  await app.myTracks.addFiles(app.files)

  assert.equal(app.getFailure(), undefined)
})

for (const failingMethod of [null, 'put', 'get', 'read', 'write', 'createDirectory', 'getFreeBytes']) {
  test(`no copy of the audio remains when ${failingMethod ?? 'nothing'} fails`, async () => {
    const app = await launchWithFiles({ 'a.mp3': {} })
    app.mediaStore.failWhen(({ method }) => method === failingMethod)

    const { refusals } = await app.myTracks.addFiles(app.files)

    assert.deepEqual([refusals.length, await app.mediaStore.list('tmp')], [failingMethod ? 1 : 0, []])
  })
}

for (const [fileName, tags, expected] of [
  ['Artist - Title (Dub).flac', {}, { artist: 'Artist', title: 'Title (Dub)' }],
  ['03 - Artist - Title.mp3', {}, { artist: 'Artist', title: 'Title' }],
  ['03 - Title.mp3', {}, { artist: '', title: 'Title' }],
  ['white label.wav', { artist: 'Tagged', title: ' ' }, { artist: 'Tagged', title: 'white label' }],
  ['a.mp3', { album_artist: 'Album', title: 'Two\nlines' }, { artist: 'Album', title: 'Two lines' }],
  ['long.mp3', { title: `${'x'.repeat(199)}🎧` }, { artist: '', title: 'x'.repeat(199) }],
  ['', {}, { artist: '', title: 'Untitled track' }]
]) {
  test(`names are chosen for "${fileName}" with the tags [${Object.keys(tags)}]`, () => assert.deepEqual(chooseNames({ tags, fileName }), expected))
}
