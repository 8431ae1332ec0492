import assert from 'node:assert/strict'
import fs from 'node:fs'
import { test } from 'node:test'
import { getOriginalAsset } from '#app/library/assets.js'
import { addSampleSession } from '#dev/library/sample-session.js'
import { saveOperations } from '#test/support/editing/editing-services.js'
import { probeMedia, runFfmpeg } from '#test/support/ffmpeg.js'
import { createSignalInput, createSine, decodeChannels, findPeak, launchMedia } from '#test/support/media/media-services.js'
import { addFlashSession } from '#test/support/media/sync-signals.js'

const SILENT_SET = { durationMs: 6000, eventsMs: [] }

const probeStream = async (filePath, type) => (await probeMedia(filePath)).streams.find(stream => stream.codec_type === type)

async function hashFrames (filePath, args = []) {
  const { stdout } = await runFfmpeg(['-i', filePath, '-map', '0:v', ...args, '-f', 'framemd5', '-'])
  return stdout.toString().match(/[0-9a-f]{32}$/gm)
}

/** The brightness of each frame, averaged over the picture. */
async function readBrightness (filePath) {
  return [...(await runFfmpeg(['-i', filePath, '-vf', 'scale=1:1:flags=area', '-pix_fmt', 'gray', '-f', 'rawvideo', '-'])).stdout]
}

async function replaceVideo (media, session, args) {
  fs.copyFileSync(await media.createFile('replacement.mp4', args), media.mediaStore.getAbsolutePath(session.videoPath))
}

async function exportTrimmed (media, session) {
  const edit = await saveOperations(media, session, [{ type: 'trim', startMs: 500, endMs: 4000 }])
  await media.editor.renderEdit(edit)
  return media.exportToFile(edit, 'video')
}

async function exportClip (media, session, fields) {
  const asset = await media.clips.createClip({ sessionId: session.id, kind: 'video', renderVideo: media.exporter.renderVideoClip, ...fields })
  return media.mediaStore.getAbsolutePath(media.library.getSession(session.id).clips.find(clip => clip.id === asset.id).path)
}

async function addRotatedSession (media) {
  const session = await addFlashSession(media, SILENT_SET)
  await replaceVideo(media, session, ['-i', media.mediaStore.getAbsolutePath(session.videoPath), '-c', 'copy', '-metadata:s:v', 'rotate=90'])
  return session
}

test('the video stream is copied when nothing is cut', async t => {
  const media = await launchMedia(t)
  const session = await addFlashSession(media, { durationMs: 2000, eventsMs: [1000], videoOffsetMs: 200 })
  const filePath = await media.exportToFile(getOriginalAsset(session), 'video')
  assert.deepEqual(await hashFrames(filePath, ['-c', 'copy']), await hashFrames(media.mediaStore.getAbsolutePath(session.videoPath), ['-c', 'copy']))
})

test('the camera\'s audio is replaced', async t => {
  const media = await launchMedia(t)
  const session = await addFlashSession(media, { durationMs: 1000, eventsMs: [] })
  await replaceVideo(media, session, ['-f', 'lavfi', '-i', 'color=s=64x36:d=1', ...createSignalInput([createSine(440)])])
  const filePath = await media.exportToFile(getOriginalAsset(session), 'video')

  assert.equal((await probeMedia(filePath)).streams.filter(stream => stream.codec_type === 'audio').length, 1)
  assert.ok(findPeak((await decodeChannels(filePath))[0]) < 1e-4)
})

test('a copied video keeps its rotation', async t => {
  const media = await launchMedia(t)
  const filePath = await media.exportToFile(getOriginalAsset(await addRotatedSession(media)), 'video')
  assert.equal(Math.abs((await probeStream(filePath, 'video')).side_data_list[0].rotation), 90)
})

test('an encoded video is turned upright', async t => {
  const media = await launchMedia(t)
  const stream = await probeStream(await exportTrimmed(media, await addRotatedSession(media)), 'video')
  assert.deepEqual([stream.width, stream.height, stream.side_data_list], [36, 64, undefined])
})

test('the audio is whole when a copied video is shorter', async t => {
  const media = await launchMedia(t)
  const session = await addFlashSession(media, { ...SILENT_SET, videoMs: 1000 })
  assert.equal(Number((await probeStream(await media.exportToFile(getOriginalAsset(session), 'video'), 'audio')).duration), 6)
})

test('a copied video that is longer ends with the audio', async t => {
  const media = await launchMedia(t)
  const session = await addFlashSession(media, { durationMs: 2000, eventsMs: [], videoMs: 5000 })
  assert.ok((await probeMedia(await media.exportToFile(getOriginalAsset(session), 'video'))).format.duration < 2.2)
})

for (const [filler, videoMs] of [['the last frame', 3000], ['the title card', 1900]]) {
  test(`${filler} fills the end of an encoded video that is shorter than the audio`, async t => {
    const media = await launchMedia(t)
    const { streams } = await probeMedia(await exportTrimmed(media, await addFlashSession(media, { ...SILENT_SET, videoMs })))
    assert.deepEqual(streams.map(stream => Number(stream.duration)), [3.5, 3.5])
  })
}

test('a Clip holds exactly the frames of its range', async t => {
  const media = await launchMedia(t)
  const session = await addFlashSession(media, { durationMs: 8000, eventsMs: [] })
  await replaceVideo(media, session, ['-f', 'lavfi', '-i', 'color=s=64x36:r=30:d=8,geq=lum=30+40*mod(N\\,5):cb=128:cr=128', '-g', '30'])
  const convertToSteps = levels => levels.map(level => Math.round((level - 16) / 46.6))

  const clipPath = await exportClip(media, session, { startMs: 1400, endMs: 6400 })
  assert.deepEqual(convertToSteps(await readBrightness(clipPath)), Array.from({ length: 150 }, (_, index) => (42 + index) % 5))
})

test('a vertical Clip is the 9:16 centre of the picture', async t => {
  const media = await launchMedia(t)
  const session = await addFlashSession(media, SILENT_SET)
  await replaceVideo(media, session, ['-f', 'lavfi', '-i', 'color=white:s=64x180:r=24:d=6,pad=128:180:-1:0:white,pad=320:180:-1:0:black'])
  const clipPath = await exportClip(media, session, { startMs: 0, endMs: 5000, isVertical: true })

  const { width, height } = await probeStream(clipPath, 'video')
  assert.deepEqual([width, height], [720, 1280])
  assert.ok((await readBrightness(clipPath)).every(level => level > 250))
})

test('a Session with no video gets a title card with a moving waveform', async t => {
  const media = await launchMedia(t)
  const session = await addSampleSession(media, { audioMs: 500, title: 'Ночь 東京' })
  const filePath = await media.exportToFile(getOriginalAsset(session), 'video')

  const { codec_name: codecName, width, nb_frames: frameCount } = await probeStream(filePath, 'video')
  assert.deepEqual([codecName, width, frameCount], ['h264', 1280, '15'])
  assert.equal(new Set(await hashFrames(filePath)).size, 15)
  assert.equal(media.titleRenderer.pictures[0].texts.at(-1).text, 'НОЧЬ 東京')
})

test('a damaged video file gives the title card, the whole audio and a notice', async t => {
  const media = await launchMedia(t)
  const session = await addFlashSession(media, { durationMs: 300, eventsMs: [] })
  fs.truncateSync(media.mediaStore.getAbsolutePath(session.videoPath), 100)
  const filePath = await media.exportToFile(getOriginalAsset(session), 'video')

  assert.equal(Number((await probeStream(filePath, 'audio')).duration), 0.3)
  assert.deepEqual(media.messages, ['The video file is damaged, so the title card takes its place.'])
})
