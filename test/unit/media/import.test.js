import assert from 'node:assert/strict'
import fs from 'node:fs'
import { test } from 'node:test'
import { getAnalysisPath } from '#app/analysis/analysis-path.js'
import { decodeAudio, probeAudio } from '#test/support/ffmpeg.js'
import { createSignalInput, createSine, decodeChannels, findMaxDifference, findPeak, launchMedia } from '#test/support/media/media-services.js'

const STEREO_TONES = [createSine(440), createSine(1000, 0.25)]
const NOISE = ['random(0)*2-1', 'random(0)*2-1']
const PICTURE_INPUT = ['-f', 'lavfi', '-i', 'color=red:s=64x36:r=30:d=2']

test('an import is a saved Session with a 48 kHz, 24-bit stereo WAV and an analysis file', async t => {
  const media = await launchMedia(t)
  const session = await media.importPath(await media.createFile('Night set.flac', createSignalInput(STEREO_TONES, { sampleRate: 44100 })))

  assert.deepEqual(await probeAudio(media.getAudioPath(session)), { codecName: 'pcm_s24le', sampleRate: 48000, channelCount: 2, frameCount: 48000, durationMs: 1000 })
  assert.deepEqual([session.title, session.source, session.state, session.durationMs, session.videoPath], ['Night set', 'imported', 'saved', 1000, null])
  assert.ok(await media.mediaStore.get(getAnalysisPath(session.audioPath)))
  assert.equal(session.waveform.peaks.length, 128)
})

const LOSSLESS_FILES = {
  '16-bit.wav': ['-c:a', 'pcm_s16le'],
  '24-bit.wav': ['-c:a', 'pcm_s24le'],
  '24-bit.aiff': ['-c:a', 'pcm_s24be'],
  '24-bit.flac': ['-sample_fmt', 's32'],
  'alac.m4a': ['-c:a', 'alac'],
  'video.mov': [...PICTURE_INPUT, '-c:a', 'pcm_s24le']
}
for (const [name, args] of Object.entries(LOSSLESS_FILES)) {
  test(`full-scale 48 kHz stereo stays bit-exact in ${name}`, async t => {
    const media = await launchMedia(t)
    const filePath = await media.createFile(name, [...createSignalInput(NOISE, { durationSeconds: 0.2 }), ...args])
    const session = await media.importPath(filePath)
    assert.deepEqual(await decodeAudio(media.getAudioPath(session)), await decodeAudio(filePath))
  })
}

for (const [name, args] of Object.entries({ 'vorbis.ogg': ['-c:a', 'libvorbis'], 'opus.ogg': ['-c:a', 'libopus'], 'adts.aac': [], 'set.mp3': [] })) {
  test(`${name} matches ffmpeg's own decode`, async t => {
    const media = await launchMedia(t)
    const filePath = await media.createFile(name, [...createSignalInput(STEREO_TONES), ...args])
    const [, right] = await decodeChannels(media.getAudioPath(await media.importPath(filePath)))
    assert.ok(findMaxDifference(right, (await decodeChannels(filePath))[1]) < 1e-6)
  })
}

test('mono goes to both channels at unchanged level', async t => {
  const media = await launchMedia(t)
  const filePath = await media.createFile('mono.wav', createSignalInput([createSine(440)]))
  const [expected] = await decodeChannels(filePath, 1)
  assert.deepEqual(await decodeChannels(media.getAudioPath(await media.importPath(filePath))), [expected, expected])
})

test('the first two of six channels are taken, and the user is told', async t => {
  const media = await launchMedia(t)
  const filePath = await media.createFile('surround.wav', createSignalInput([100, 200, 300, 400, 500, 600].map(hz => createSine(hz)), { durationSeconds: 0.2 }))
  const session = await media.importPath(filePath)

  assert.deepEqual(await decodeChannels(media.getAudioPath(session)), (await decodeChannels(filePath, 6)).slice(0, 2))
  assert.deepEqual(media.messages, ['Imported. The file has 6 channels. The first two were imported.'])
})

test('audio above 0 dBFS is attenuated just enough, and the user is told', async t => {
  const media = await launchMedia(t)
  const filePath = await media.createFile('hot.wav', [...createSignalInput([createSine(1000, 2), createSine(1000, 1)]), '-c:a', 'pcm_f32le'])
  const session = await media.importPath(filePath)

  const [left] = await decodeChannels(media.getAudioPath(session))
  assert.ok(findMaxDifference(left, (await decodeChannels(filePath))[0], 0.5) < 1e-4)
  assert.deepEqual(session.importNotes, ['Turned down by 6.0 dB so that it does not clip.'])
})

test('overshoot from resampling integer audio is attenuated, not clipped', async t => {
  const media = await launchMedia(t)
  const filePath = await media.createFile('square.wav', createSignalInput(['sgn(sin(2*PI*1000*t))', '0'], { sampleRate: 44100 }))
  const [left] = await decodeChannels(media.getAudioPath(await media.importPath(filePath)))
  const [expected] = await decodeChannels(filePath)
  assert.ok(findMaxDifference(left, expected, 1 / findPeak(expected)) < 1e-4)
})

test('the format is detected by content, not by extension', async t => {
  const media = await launchMedia(t)
  const session = await media.importPath(await media.createFile('set.mp3', [...createSignalInput(STEREO_TONES), '-f', 'flac']))
  assert.equal(session.frameCount, 48000)
})

for (const [description, dataSize] of [['0', 0], ['stale', 4000], ['0xffffffff', 0xffffffff]]) {
  test(`a WAV whose sizes are ${description} is imported whole`, async t => {
    const media = await launchMedia(t)
    const filePath = await media.createFile('killed.wav', createSignalInput(STEREO_TONES))
    const bytes = fs.readFileSync(filePath)
    for (const offset of [4, bytes.indexOf('data') + 4]) bytes.writeUInt32LE(dataSize, offset)
    fs.writeFileSync(filePath, bytes)
    assert.equal((await media.importPath(filePath)).frameCount, 48000)
  })
}

test('a tag appended to a WAV is not imported as sound', async t => {
  const media = await launchMedia(t)
  const filePath = await media.createFile('tagged.wav', createSignalInput(STEREO_TONES))
  fs.appendFileSync(filePath, 'TAGNight set'.padEnd(128, '\0'))
  assert.equal((await media.importPath(filePath)).frameCount, 48000)
})

test('the user\'s file is unchanged', async t => {
  const media = await launchMedia(t)
  const filePath = await media.createFile('set.mp4', [...PICTURE_INPUT, ...createSignalInput(STEREO_TONES)])
  const expected = fs.readFileSync(filePath)
  await media.importPath(filePath)
  assert.deepEqual(fs.readFileSync(filePath), expected)
})

test('a video keeps its picture file', async t => {
  const media = await launchMedia(t)
  const filePath = await media.createFile('set.mp4', [...PICTURE_INPUT, ...createSignalInput(STEREO_TONES)])
  const session = await media.importPath(filePath)
  assert.deepEqual(fs.readFileSync(media.mediaStore.getAbsolutePath(session.videoPath)), fs.readFileSync(filePath))
})

test('sound that starts after the picture keeps its position', async t => {
  const media = await launchMedia(t)
  const filePath = await media.createFile('late.mov', [...PICTURE_INPUT, '-itsoffset', '0.5', ...createSignalInput(['0.5', '0.5']), '-c:a', 'pcm_s16le'])
  const [left] = await decodeChannels(media.getAudioPath(await media.importPath(filePath)))
  assert.equal(left.findIndex(sample => sample > 0.25), 24000)
})

test('cover art is not a video', async t => {
  const media = await launchMedia(t)
  const coverArgs = ['-f', 'lavfi', '-i', 'color=red:s=64x64:r=1:d=1', '-map', '0', '-map', '1', '-c:v', 'mjpeg', '-disposition:v', 'attached_pic']
  const session = await media.importPath(await media.createFile('cover.m4a', [...createSignalInput(STEREO_TONES), ...coverArgs]))
  assert.equal(session.videoPath, null)
})

test('the title tag is preferred to the file name, as one line', async t => {
  const media = await launchMedia(t)
  const session = await media.importPath(await media.createFile('REC001.flac', [...createSignalInput(STEREO_TONES), '-metadata', 'title=Ночь\nset']))
  assert.equal(session.title, 'Ночь set')
})
