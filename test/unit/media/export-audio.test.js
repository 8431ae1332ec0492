import assert from 'node:assert/strict'
import fs from 'node:fs'
import { test } from 'node:test'
import { getFileName } from '#app/files/media-store.js'
import { getOriginalAsset } from '#app/library/assets.js'
import { addSampleSession } from '#dev/library/sample-session.js'
import { addToneSession, saveOperations } from '#test/support/editing/editing-services.js'
import { decodeAudio, probeAudio } from '#test/support/ffmpeg.js'
import { createSignalInput, launchMedia } from '#test/support/media/media-services.js'

const createTrack = (atMs, title) => ({ id: title, atMs, artist: 'Artist', title })

async function readMetadata (media, filePath) {
  const { format, chapters } = await media.transcoder.probe({ args: ['-show_format', '-show_chapters', '-i', filePath] })
  return { title: format.tags.title, chapters: chapters.map(chapter => [Number(chapter.start_time), chapter.tags.title]) }
}

test('a WAV export is bit-exact and has the estimated size', async t => {
  const media = await launchMedia(t)
  const session = await addToneSession(media, { durationMs: 2500 })
  const asset = getOriginalAsset(session)
  const filePath = await media.exportToFile(asset, 'wav')

  assert.deepEqual(await decodeAudio(filePath), await decodeAudio(media.getAudioPath(session)))
  assert.equal(fs.statSync(filePath).size, await media.exporter.estimateSizeBytes({ asset, format: 'wav' }))
})

test('the WAV export of an import has a plain PCM header', async t => {
  const media = await launchMedia(t)
  const session = await media.importPath(await media.createFile('set.flac', createSignalInput(['0', '0'])))
  const bytes = fs.readFileSync(await media.exportToFile(getOriginalAsset(session), 'wav'))
  assert.equal(bytes.readUInt16LE(bytes.indexOf('fmt ') + 8), 1)
})

// FFmpeg's AAC encoder takes the bitrate as a target, and misses it by up to 25% on some material.
test('an AAC export of music is within 15% of its estimate at 320 kbit/s', async t => {
  const media = await launchMedia(t)
  const asset = getOriginalAsset(await addSampleSession(media, { audioMs: 10000 }))
  const filePath = await media.exportToFile(asset, 'aac')

  assert.deepEqual(await probeAudio(filePath), { codecName: 'aac', sampleRate: 48000, channelCount: 2, frameCount: 480000, durationMs: 10000 })
  assert.equal(await media.exporter.estimateSizeBytes({ asset, format: 'aac' }), 400000)
  assert.ok(Math.abs(fs.statSync(filePath).size / 400000 - 1) < 0.15)
})

test('timed tracks become chapters, after an intro, and tracks at one time share a chapter', async t => {
  const media = await launchMedia(t)
  const tracks = [createTrack(500, 'One'), createTrack(null, 'Untimed'), createTrack(1200, 'Two'), createTrack(1200, 'Three'), createTrack(9000, 'Past the end')]
  const session = await addToneSession(media, { durationMs: 2000, tracks })
  const { chapters } = await readMetadata(media, await media.exportToFile(getOriginalAsset(session), 'aac'))
  assert.deepEqual(chapters, [[0, 'Intro'], [0.5, 'Artist - One'], [1.2, 'Artist - Two / Artist - Three']])
})

test('the chapters of an Edit follow its cuts', async t => {
  const media = await launchMedia(t)
  const session = await addToneSession(media, { durationMs: 4000, tracks: [createTrack(0, 'One'), createTrack(3000, 'Two')] })
  const edit = await saveOperations(media, session, [{ type: 'cut', startMs: 1000, endMs: 2000 }])
  assert.deepEqual(await readMetadata(media, await media.exportToFile(edit, 'aac')), { title: 'Set', chapters: [[0, 'Artist - One'], [2, 'Artist - Two']] })
})

for (const format of ['wav', 'aac', 'video']) {
  test(`a Session with no audio is refused as ${format}`, async t => {
    const media = await launchMedia(t)
    const asset = getOriginalAsset(await addToneSession(media, { durationMs: 0 }))
    await assert.rejects(media.exportToFile(asset, format), { name: 'UserError', code: 'no-audio' })
  })
}

const AWKWARD_TITLES = [
  ['../A/B "live" \'27', '../A/B "live" \'27', 'A-B live \'27.m4a'],
  ['-y -i x; $(a) #1 = 100%', '-y -i x; $(a) #1 = 100%', 'y -i x; $(a) 1 = 100.m4a'],
  ['🔥 夜\n[CHAPTER]\r\ntitle=x', '🔥 夜 [CHAPTER] title=x', '🔥 夜 [CHAPTER] title=x.m4a'],
  ['AC\\DC\\', 'AC\\DC\\ ', 'AC-DC-.m4a']
]
for (const [title, expectedTag, expectedFileName] of AWKWARD_TITLES) {
  test(`the title ${JSON.stringify(title)} is safe in the file name and the metadata`, async t => {
    const media = await launchMedia(t)
    const session = await addToneSession(media, { title, tracks: [createTrack(0, 'One')] })
    await media.exporter.shareAsset({ asset: getOriginalAsset(session), format: 'aac' })

    const [{ path }] = media.shareSheet.shares
    assert.equal(getFileName(path), expectedFileName)
    assert.deepEqual(await readMetadata(media, media.mediaStore.getAbsolutePath(path)), { title: expectedTag, chapters: [[0, 'Artist - One']] })
  })
}
