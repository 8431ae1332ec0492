import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getAnalysisPath } from '#app/analysis/analysis-path.js'
import { createAnalysisWriter } from '#app/analysis/analysis-writer.js'
import { openAnalysis } from '#app/analysis/analysis.js'
import { convertEnergyToLufs } from '#app/audio/loudness.js'
import { createWavHeader, getWavSizeBytes } from '#app/audio/wav-header.js'
import { createDanceMusic } from '#dev/recording/dance-music.js'
import { assertNear } from '#test/support/audio/assert-near.js'
import { launchDiskMastering, launchMastering } from '#test/support/audio/launch-mastering.js'
import { synthesizeFrames, synthesizeMusic, synthesizeNoise, synthesizeSine } from '#test/support/audio/signals.js'

const MINUTE_MS = 60000
const [dropMs] = createDanceMusic({ seed: 1 }).listDropTimesMs(2 * MINUTE_MS)
const aroundDrop = { startSeconds: Math.round(dropMs / 1000) - 10, durationSeconds: 20 }

async function analyzeBytes (bytes) {
  const { analyses, addSession } = await launchMastering()
  return analyses.open((await addSession(bytes)).audioPath)
}

/** A sparse 6-hour WAV with an analysis file in which the last minute of each half hour is quiet. */
async function writeLongSet (mediaStore, audioPath) {
  const frameCount = 6 * 3600 * 48000
  await mediaStore.write(audioPath, 0, createWavHeader(frameCount))
  await mediaStore.write(audioPath, getWavSizeBytes(frameCount - 1), new Uint8Array(6))
  const [loudMinute, quietMinute] = [0.5, 0.005].map(level => new Float32Array(12000 * 3).fill(level))
  const writer = createAnalysisWriter({ mediaStore, path: getAnalysisPath(audioPath) })
  for (let minute = 0; minute < 360; minute++) await writer.appendBlocks(minute % 30 === 29 ? quietMinute : loudMinute)
  await writer.finish(frameCount)
}

test('a breakdown is lower than the drop, and has almost no bass', async () => {
  const { peaks, bass } = await (await analyzeBytes(synthesizeMusic(aroundDrop))).readWaveform({ startMs: 0, endMs: 20000, barCount: 10 })
  assert.ok(peaks[1] < 0.6 * peaks[8] && peaks[8] > 0.8, `peaks are ${peaks}`)
  assert.ok(bass[1] < 0.1 && bass[8] > 0.5 && bass[8] < peaks[8], `bass is ${bass}`)
})

test('a set recorded 26 dB lower draws the same', async () => {
  const [loud, quiet] = await Promise.all([1, 0.05].map(gain => analyzeBytes(synthesizeMusic({ ...aroundDrop, gain }))))
  for (const tone of ['peaks', 'bass']) {
    loud.summary.waveform[tone].forEach((height, bar) => assertNear(quiet.summary.waveform[tone][bar], height, 0.011))
  }
})

test('hiss is not drawn at full height', async () => {
  const { summary } = await analyzeBytes(synthesizeNoise({ durationSeconds: 2, amplitude: 0.0003 }))
  assert.ok(Math.max(...summary.waveform.peaks) < 0.1)
})

test('at the finest zoom a click is in the bar of its time, and bars outside the audio are 0', async () => {
  const analysis = await analyzeBytes(synthesizeFrames(1, time => Math.round(time * 48000) === 600 ? 0.5 : 0))
  const { peaks } = await analysis.readWaveform({ startMs: -10, endMs: 30, barCount: 8 })
  assert.deepEqual(peaks.map(peak => peak > 0), [false, false, false, false, true, false, false, false])
})

test('readLevels gives one energy per 100 ms', async () => {
  const analysis = await analyzeBytes(synthesizeSine({ durationSeconds: 10.25, frequencyHz: 1000, amplitude: 0.1 }))
  const { intervalMs, energy, bassEnergy } = await analysis.readLevels()
  assert.deepEqual([intervalMs, energy.length, bassEnergy.length], [100, 103, 103])
  assertNear(convertEnergyToLufs(energy[101]), -20, 0.1)
})

test('a 6-hour set', async t => {
  const { mediaStore: diskStore } = await launchDiskMastering(t)
  await writeLongSet(diskStore, 'set.wav')
  let readBytes = 0
  const mediaStore = { ...diskStore, read: (path, offset, length) => { readBytes += length; return diskStore.read(path, offset, length) } }
  const analysis = await openAnalysis({ mediaStore, audioPath: 'set.wav' })

  await t.test('opens and draws whole from the header alone', async () => {
    const { peaks } = await analysis.readWaveform({ startMs: 0, endMs: 360 * MINUTE_MS, barCount: 360 })
    assert.equal(peaks.filter(peak => peak < 0.3).length, 12)
    assert.ok(readBytes < 60e3, `read ${readBytes} bytes`)
  })

  for (const spanMs of [1000, 30000, 2 * MINUTE_MS]) {
    await t.test(`draws ${spanMs} ms across a segment boundary from a few pages`, async () => {
      readBytes = 0
      const { peaks } = await analysis.readWaveform({ startMs: 330 * MINUTE_MS - spanMs / 2, endMs: 330 * MINUTE_MS + spanMs / 2, barCount: 200 })
      assert.deepEqual(peaks.map(peak => peak > 0.5), [...Array(100).fill(false), ...Array(100).fill(true)])
      assert.ok(readBytes < 100e3, `read ${readBytes} bytes`)
    })
  }
})
