import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { getAnalysisPath } from '#app/analysis/analysis-path.js'
import { openAnalysis } from '#app/analysis/analysis.js'
import { createAudioFileWriter } from '#app/analysis/audio-file-writer.js'
import { renderAudioFile } from '#app/analysis/render-audio-file.js'
import { BYTES_PER_SECOND } from '#app/audio/format.js'
import { openWavSource, repairWav } from '#app/audio/wav-file.js'
import { assertNear } from '#test/support/audio/assert-near.js'
import { launchMastering } from '#test/support/audio/launch-mastering.js'
import { synthesizeMusic, writeWav } from '#test/support/audio/signals.js'

const audioPath = 'set.wav'
const analysisPath = getAnalysisPath(audioPath)
const music = synthesizeMusic({ durationSeconds: 23.456 })

async function recordMusic (mediaStore, bytes = music) {
  const writer = createAudioFileWriter({ mediaStore, audioPath })
  for (let offset = 0; offset < bytes.length; offset += 6 * 14401) await writer.append(bytes.subarray(offset, offset + 6 * 14401))
  return writer
}

/** From now on, counts the seconds of audio that are read. */
function countAudioReads (mediaStore) {
  const counter = { seconds: 0 }
  mediaStore.failWhen(({ method, args: [path, , length] }) => {
    if (method === 'read' && path === audioPath) counter.seconds += length / BYTES_PER_SECOND
  })
  return counter
}

async function readEverything (mediaStore) {
  const { loudness, summary, readLevels, readWaveform } = await openAnalysis({ mediaStore, audioPath })
  return { loudness, summary, levels: await readLevels(), waveform: await readWaveform({ startMs: 0, endMs: 24000, barCount: 300 }) }
}

const reference = await launchMastering()
const referenceSummary = await (await recordMusic(reference.mediaStore)).finish()
const expected = await readEverything(reference.mediaStore)

test('finish resolves to the summary that open reports', () => {
  assert.deepEqual(referenceSummary, { ...expected.summary, frameCount: music.length / 6, durationMs: 23456, sizeBytes: music.length + 80 })
})

for (const frameCount of [0, 1, 479900, 480000, 480001]) {
  test(`a finished file of ${frameCount} frames opens without analysing audio`, async () => {
    const { mediaStore } = await launchMastering()
    await (await recordMusic(mediaStore, music.subarray(0, frameCount * 6))).finish()
    const counter = countAudioReads(mediaStore)
    await readEverything(mediaStore)
    assert.ok(counter.seconds < 0.001)
  })
}

test('the writer reports loudness and waveform before it finishes', async () => {
  const writer = await recordMusic((await launchMastering()).mediaStore)
  assertNear(writer.getIntegratedLufs(), expected.loudness.integratedLufs, 0.05)
  assert.equal(writer.getWaveform(50).peaks.filter(peak => peak > 0.3).length, 50)
})

test('a missing analysis file is rebuilt with the same values', async () => {
  const { mediaStore } = await launchMastering()
  await writeWav({ mediaStore, path: audioPath, bytes: music })
  assert.deepEqual(await readEverything(mediaStore), expected)
})

test('after a kill, only the audio since the last page is analysed', async () => {
  const { mediaStore } = await launchMastering()
  await recordMusic(mediaStore)
  await repairWav({ mediaStore, path: audioPath })
  const counter = countAudioReads(mediaStore)
  assert.deepEqual(await readEverything(mediaStore), expected)
  assert.ok(counter.seconds < 4)
})

test('an analysis of another length of the audio is not reused', async () => {
  const { mediaStore } = await launchMastering()
  await (await recordMusic(mediaStore, music.subarray(0, 15 * BYTES_PER_SECOND))).finish()
  await writeWav({ mediaStore, path: audioPath, bytes: music })
  assert.deepEqual(await readEverything(mediaStore), expected)
})

test('damage anywhere in the analysis file, or its truncation, changes no value', async () => {
  const { mediaStore } = await launchMastering()
  await writeWav({ mediaStore, path: audioPath, bytes: music })
  const intact = await reference.mediaStore.read(analysisPath, 0, Infinity)
  await fc.assert(fc.asyncProperty(fc.noBias(fc.nat(intact.length)), fc.boolean(), async (offset, isTruncated) => {
    await mediaStore.remove(analysisPath)
    await mediaStore.write(analysisPath, 0, isTruncated ? intact.slice(0, offset) : intact.slice().fill(0x7f, offset, offset + 100))
    assert.deepEqual(await readEverything(mediaStore), expected)
  }), { seed: 1, numRuns: 12 })
})

test('failing analysis writes do not fail the audio or its summary', async () => {
  const { mediaStore } = await launchMastering()
  mediaStore.failWhen(({ method, args }) => method === 'write' && args[0] === analysisPath)
  assert.deepEqual(await (await recordMusic(mediaStore)).finish(), referenceSummary)
  assert.deepEqual(await readEverything(mediaStore), expected)
})

test('a rejected append leaves the analysis unchanged', async () => {
  const { mediaStore } = await launchMastering()
  const writer = createAudioFileWriter({ mediaStore, audioPath })
  mediaStore.failWhen(() => true)
  await assert.rejects(writer.append(music.subarray(0, BYTES_PER_SECOND)))
  mediaStore.failWhen(null)
  await writer.append(music)
  assert.deepEqual(await writer.finish(), referenceSummary)
})

test('one caller cancelling does not stop the rebuild for another', async () => {
  const { mediaStore, analyses } = await launchMastering()
  await writeWav({ mediaStore, path: audioPath, bytes: music })
  const abortController = new AbortController()
  const cancelled = analyses.open(audioPath, { signal: abortController.signal, onProgress: () => abortController.abort() })
  const completed = analyses.open(audioPath)
  await assert.rejects(cancelled, { name: 'CancelledError' })
  assert.deepEqual((await completed).loudness, expected.loudness)
})

test('deleting a Session during its rebuild leaves no file', async () => {
  const { mediaStore, analyses, library, addSession } = await launchMastering()
  const session = await addSession(music)
  await mediaStore.remove(getAnalysisPath(session.audioPath))
  let deletion
  const opening = analyses.open(session.audioPath, { onProgress: () => { deletion ??= library.deleteSession(session.id) } })
  await assert.rejects(opening, { name: 'CancelledError' })
  await deletion
  assert.deepEqual(mediaStore.listFilePaths(), [])
})

test('renderAudioFile moves the WAV and its analysis into place', async () => {
  const { mediaStore, temporaryFiles } = await launchMastering()
  const source = await openWavSource({ mediaStore: reference.mediaStore, path: audioPath })
  assert.deepEqual(await renderAudioFile({ mediaStore, temporaryFiles, source, audioPath }), referenceSummary)
  assert.deepEqual(mediaStore.listFilePaths(), [audioPath, analysisPath])
})
