import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { createWavWriter, openWavSource, repairWav } from '#app/audio/wav-file.js'
import { WAV_HEADER_BYTES, createWavHeader, getWavSizeBytes } from '#app/audio/wav-header.js'
import { UserError } from '#app/common/errors.js'
import { createDiskMediaStore } from '#cli/node/disk-media-store.js'
import { synthesizeNoise, writeWav } from '#test/support/audio/signals.js'
import { decodeAudio, probeAudio, runFfmpeg } from '#test/support/ffmpeg.js'
import { addFaultInjection } from '#test/support/fault-injection.js'
import { createMemoryMediaStore } from '#test/support/memory-media-store.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'

const path = 'set.wav'
const audio = synthesizeNoise({ durationSeconds: 0.01, amplitude: 0.9 })
const FRAME_COUNT = 480
const FORMAT_BODY = createWavHeader(0).slice(56, 72)

const createDiskStore = t => createDiskMediaStore({ rootDirectory: createTemporaryDirectory(t) })

async function storeBytes (bytes) {
  const mediaStore = createMemoryMediaStore()
  await mediaStore.write(path, 0, bytes)
  return mediaStore
}

const openBytes = async bytes => openWavSource({ mediaStore: await storeBytes(bytes), path })

function encodeChunk (tag, body, declaredBytes = body.length) {
  const head = Buffer.alloc(8, tag)
  head.writeUInt32LE(declaredBytes, 4)
  return Buffer.concat([head, body, Buffer.alloc(body.length % 2)])
}

const encodeWav = chunks => encodeChunk('RIFF', Buffer.concat([Buffer.from('WAVE'), ...chunks]))

test('ffmpeg reads a written file as the same 48 kHz, 24-bit stereo samples', async t => {
  const mediaStore = createDiskStore(t)
  await writeWav({ mediaStore, path, bytes: audio })
  const filePath = mediaStore.getAbsolutePath(path)
  assert.deepEqual(await probeAudio(filePath), { codecName: 'pcm_s24le', sampleRate: 48000, channelCount: 2, frameCount: FRAME_COUNT, durationMs: 10 })
  assert.deepEqual(await decodeAudio(filePath), audio)
})

test('a failed append adds no frame and can be repeated', async () => {
  const mediaStore = addFaultInjection(createMemoryMediaStore(), ['write'])
  const writer = createWavWriter({ mediaStore, path })
  mediaStore.failWhen(({ args }) => args[1] > 0)
  await assert.rejects(writer.append(audio))
  mediaStore.failWhen(null)
  await writer.append(audio)
  await writer.finish()
  assert.deepEqual(await (await openWavSource({ mediaStore, path })).readFrames(0, Infinity), audio)
})

for (const [name, frameCount, expectedTag] of [
  ['past 2 GiB', 360000000, 'RIFF'],
  ['at the RIFF limit', 715827870, 'RIFF'],
  ['one frame past the RIFF limit', 715827871, 'RF64'],
  ['of 6 hours', 1036800000, 'RF64']
]) {
  test(`a sparse file ${name} is repaired as ${expectedTag} and read to its last frame`, async t => {
    const mediaStore = createDiskStore(t)
    await mediaStore.write(path, 0, createWavHeader(0))
    await mediaStore.write(path, getWavSizeBytes(frameCount - FRAME_COUNT), audio)
    await repairWav({ mediaStore, path })

    const source = await openWavSource({ mediaStore, path })
    assert.equal(Buffer.from(await mediaStore.read(path, 0, 4)).toString(), expectedTag)
    assert.equal((await probeAudio(mediaStore.getAbsolutePath(path))).frameCount, frameCount)
    assert.deepEqual(await source.readFrames(frameCount - FRAME_COUNT, 1000), audio)
  })
}

test('repairWav keeps every whole frame of a file that was cut at any byte', async () => {
  const file = Buffer.concat([createWavHeader(7), audio])
  await fc.assert(fc.asyncProperty(fc.nat(file.length), async sizeBytes => {
    const mediaStore = await storeBytes(file.subarray(0, sizeBytes))
    const expectedFrameCount = Math.max(0, Math.floor((sizeBytes - WAV_HEADER_BYTES) / 6))
    assert.deepEqual(await repairWav({ mediaStore, path }), { frameCount: expectedFrameCount })
    assert.deepEqual(await (await openWavSource({ mediaStore, path })).readFrames(0, Infinity), audio.slice(0, expectedFrameCount * 6))
  }), { seed: 1 })
})

test('repairWav restores a header with any damaged byte', async () => {
  for (let offset = 0; offset < WAV_HEADER_BYTES; offset++) {
    const file = Buffer.concat([createWavHeader(FRAME_COUNT), audio])
    file[offset] ^= 0x55
    const mediaStore = await storeBytes(file)
    await repairWav({ mediaStore, path })
    assert.deepEqual(await mediaStore.read(path, 0, Infinity), Uint8Array.of(...createWavHeader(FRAME_COUNT), ...audio))
  }
})

test('repairWav does not overwrite the audio of a WAV with another layout', async () => {
  const file = encodeWav([encodeChunk('fmt ', FORMAT_BODY), encodeChunk('data', audio)])
  const mediaStore = await storeBytes(file)
  assert.deepEqual(await repairWav({ mediaStore, path }), { frameCount: FRAME_COUNT })
  assert.deepEqual(await mediaStore.read(path, 0, Infinity), new Uint8Array(file))
})

test('the reader finds the audio among any other chunks, in any order', async () => {
  const otherChunks = fc.array(fc.tuple(fc.constantFrom('LIST', 'bext', 'JUNK', 'id3 '), fc.uint8Array({ maxLength: 41 })), { maxLength: 5 })
  const chunkLists = otherChunks.chain(others => {
    const chunks = [['fmt ', FORMAT_BODY], ['data', audio], ...others]
    return fc.shuffledSubarray(chunks, { minLength: chunks.length })
  })
  await fc.assert(fc.asyncProperty(chunkLists, fc.nat(500), fc.nat(500), async (chunks, startFrame, frameCount) => {
    const source = await openBytes(encodeWav(chunks.map(([tag, body]) => encodeChunk(tag, body))))
    assert.deepEqual(await source.readFrames(startFrame, frameCount), audio.slice(startFrame * 6, (startFrame + frameCount) * 6))
  }), { seed: 1 })
})

test('a damaged file is refused with a UserError, or read within its size', async () => {
  const damageArbitrary = fc.array(fc.tuple(fc.nat(WAV_HEADER_BYTES), fc.nat(255)), { maxLength: 4 })
  await fc.assert(fc.asyncProperty(damageArbitrary, fc.nat(300), async (damage, sizeBytes) => {
    const file = Buffer.concat([createWavHeader(FRAME_COUNT), audio])
    for (const [offset, value] of damage) file[offset] = value
    const source = await openBytes(file.subarray(0, sizeBytes)).catch(error => assert.ok(error instanceof UserError, error))
    if (source) assert.equal((await source.readFrames(0, Infinity)).length, source.frameCount * 6)
  }), { seed: 1, numRuns: 1000 })
})

for (const declaredBytes of [0, 0xffffffff]) {
  test(`an unfinalised data size of ${declaredBytes} runs to the end of the file`, async () => {
    const source = await openBytes(encodeWav([encodeChunk('fmt ', FORMAT_BODY), encodeChunk('data', audio, declaredBytes)]))
    assert.equal(source.frameCount, FRAME_COUNT)
  })
}

async function openFfmpegWav (t, outputArgs) {
  const mediaStore = createDiskStore(t)
  await runFfmpeg(['-f', 'lavfi', '-i', 'sine=d=0.01:r=48000', '-ac', '2', '-c:a', 'pcm_s24le', ...outputArgs, mediaStore.getAbsolutePath(path)])
  return openWavSource({ mediaStore, path })
}

test('the reader opens an extensible RF64 file from ffmpeg', async t => {
  assert.equal((await openFfmpegWav(t, ['-rf64', 'always'])).frameCount, FRAME_COUNT)
})

for (const outputArgs of [['-ar', '44100'], ['-ac', '1'], ['-c:a', 'pcm_s16le'], ['-c:a', 'pcm_f32le']]) {
  test(`the reader refuses a WAV written with ${outputArgs.join(' ')}`, async t => {
    await assert.rejects(openFfmpegWav(t, outputArgs), { code: 'unsupported-wav' })
  })
}

test('a missing file is a UserError', async () => {
  await assert.rejects(openWavSource({ mediaStore: createMemoryMediaStore(), path }), { name: 'UserError', code: 'audio-missing' })
})
