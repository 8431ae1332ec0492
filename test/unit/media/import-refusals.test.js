import assert from 'node:assert/strict'
import fs from 'node:fs'
import { test } from 'node:test'
import { selectTasks } from '#app/store/tasks-slice.js'
import { createSignalInput, createSine, describeFile, launchMedia } from '#test/support/media/media-services.js'

const NOISE_INPUT = createSignalInput(['random(0)-0.5', 'random(0)-0.5'], { durationSeconds: 3 })

async function assertRefused (media, filePath, expectedError) {
  await assert.rejects(media.importPath(filePath), expectedError)
  assert.deepEqual(media.library.getSessionsById(), {})
  assert.deepEqual(media.listStoredFiles(), [])
}

function writeUserFile (media, name, content) {
  fs.writeFileSync(media.getUserPath(name), content)
  return media.getUserPath(name)
}

function corruptMiddle (filePath) {
  const bytes = fs.readFileSync(filePath)
  fs.writeFileSync(filePath, bytes.fill(0xa5, Math.floor(bytes.length * 0.4), Math.floor(bytes.length * 0.5)))
}

test('a video with no audio track is refused', async t => {
  const media = await launchMedia(t)
  await assertRefused(media, await media.createFile('mute.mp4', ['-f', 'lavfi', '-i', 'color=s=64x36:d=0.2']), /no audio track/)
})

test('an empty file is refused', async t => {
  const media = await launchMedia(t)
  await assertRefused(media, writeUserFile(media, 'set.wav', ''), /is empty/)
})

test('a WAV with no samples is refused', async t => {
  const media = await launchMedia(t)
  await assertRefused(media, await media.createFile('set.wav', [...NOISE_INPUT, '-t', '0']), /holds no sound/)
})

test('a container that is not listed is refused', async t => {
  const media = await launchMedia(t)
  await assertRefused(media, await media.createFile('set.mka', [...NOISE_INPUT, '-c:a', 'flac']), /not in a format Boothtape opens/)
})

const PLAYLISTS = {
  'an HLS playlist': filePath => `#EXTM3U\n#EXT-X-TARGETDURATION:3\n#EXTINF:3,\n${filePath}\n#EXT-X-ENDLIST\n`,
  'a concat script': filePath => `ffconcat version 1.0\nfile '${filePath}'\n`
}
for (const [description, createPlaylist] of Object.entries(PLAYLISTS)) {
  test(`${description} is refused by the format whitelist`, async t => {
    const media = await launchMedia(t)
    const playlistPath = writeUserFile(media, 'set.mp3', createPlaylist(await media.createFile('other.aac', NOISE_INPUT)))
    await assertRefused(media, playlistPath, error => /not in a format/.test(error.message) && !error.cause.log.includes('Opening'))
  })
}

for (const name of ['set.flac', 'set.aiff', 'set.m4a']) {
  test(`a truncated ${name} is refused as damaged`, async t => {
    const media = await launchMedia(t)
    const filePath = await media.createFile(name, NOISE_INPUT)
    fs.truncateSync(filePath, Math.floor(fs.statSync(filePath).size / 2))
    await assertRefused(media, filePath, /damaged or incomplete/)
  })
}

test('a FLAC with corrupt frames is refused as damaged', async t => {
  const media = await launchMedia(t)
  const filePath = await media.createFile('set.flac', NOISE_INPUT)
  corruptMiddle(filePath)
  await assertRefused(media, filePath, /damaged or incomplete/)
})

test('an AAC file with a few corrupt packets is imported with a note', async t => {
  const media = await launchMedia(t)
  const filePath = await media.createFile('set.m4a', NOISE_INPUT)
  corruptMiddle(filePath)
  assert.ok((await media.importPath(filePath)).importNotes.includes('Parts of the file are damaged and were skipped.'))
})

for (const sample of [Infinity, NaN]) {
  test(`a float sample of ${sample} is refused as damaged`, async t => {
    const media = await launchMedia(t)
    const filePath = await media.createFile('set.wav', [...createSignalInput([createSine(440)]), '-c:a', 'pcm_f32le'])
    const bytes = fs.readFileSync(filePath)
    bytes.writeFloatLE(sample, bytes.length - 400)
    fs.writeFileSync(filePath, bytes)
    await assertRefused(media, filePath, /damaged or incomplete/)
  })
}

test('more than 12 hours is refused', async t => {
  const media = await launchMedia(t)
  const filePath = await media.createFile('long.wav', ['-f', 'lavfi', '-i', 'anullsrc=r=10:cl=mono', '-t', String(12 * 3600 + 60), '-c:a', 'pcm_u8'])
  await assertRefused(media, filePath, /longer than 12 hours/)
})

test('too little space for the decoded audio is refused with the missing amount', async t => {
  const media = await launchMedia(t)
  const filePath = await media.createFile('set.flac', ['-f', 'lavfi', '-i', 'anullsrc=r=8000', '-t', '100'])
  media.mediaStore.getFreeBytes = async () => 210e6
  await assertRefused(media, filePath, /Not enough space. Free up 19 MB/)
})

test('importing needs an active trial or the unlock', async t => {
  const media = await launchMedia(t, { canCreateSessions: () => false })
  await assertRefused(media, await media.createFile('set.wav', NOISE_INPUT), { code: 'locked' })
})

for (const [stage, minProgress] of [['decoding', 0.01], ['analysis', 0.5]]) {
  test(`cancelling during ${stage} leaves nothing behind`, async t => {
    const media = await launchMedia(t)
    const filePath = await media.createFile('set.wav', NOISE_INPUT)
    media.store.subscribe(() => {
      const [task] = selectTasks(media.store.getState())
      if (task?.progress >= minProgress) media.tasks.cancel(task.id)
    })
    await assertRefused(media, filePath, { name: 'CancelledError' })
  })
}

test('the picker\'s own copy is released after a refusal', async t => {
  const media = await launchMedia(t)
  const release = t.mock.fn()
  await assert.rejects(media.importer.importFile({ ...describeFile(writeUserFile(media, 'set.mp4', '')), release }))
  assert.equal(release.mock.callCount(), 1)
})
