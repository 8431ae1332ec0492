import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { createBlockAnalyzer } from '#app/audio/block-analyzer.js'
import { BASS_ENERGY, BLOCK_FRAMES, ENERGY, PEAK, countBlocks, countRecords, extractField } from '#app/audio/level-records.js'
import { CONTEXT_FRAMES, CURVATURE_FACTOR } from '#app/audio/true-peak.js'
import { assertNear } from '#test/support/audio/assert-near.js'
import { createNoise, synthesizeFrames, synthesizeMusic, synthesizeNoise, synthesizeSine } from '#test/support/audio/signals.js'
import { PHASE_TAPS, applyKWeighting, listTruePeaks, readSamples } from '#test/support/audio/textbook.js'

const getNoise = createNoise()
const SIGNALS = {
  music: synthesizeMusic({ durationSeconds: 1 }),
  'full-scale noise': synthesizeNoise({ durationSeconds: 0.3, amplitude: 1 }),
  'sparse clicks': synthesizeFrames(0.5, () => Math.abs(getNoise()) > 0.995 ? getNoise() : 0),
  'a sweep on the right channel': synthesizeFrames(0.5, (time, channel) => channel * 0.8 * Math.sin(2 * Math.PI * 23000 * time * time))
}

function analyzeChunks (chunks) {
  const analyzer = createBlockAnalyzer()
  return Float32Array.from([...chunks.map(analyzer.analyzeFrames), analyzer.flushFrames()].flatMap(blocks => [...blocks]))
}

const sliceBlock = (values, block, extraFrameCount = 0) => values.slice(block * BLOCK_FRAMES, (block + 1) * BLOCK_FRAMES + extraFrameCount)

for (const [name, bytes] of Object.entries(SIGNALS)) {
  test(`block energy equals the textbook K-weighting for ${name}`, () => {
    // The kernel's filters run CONTEXT_FRAMES ahead of the blocks.
    const channels = readSamples(bytes).map(samples => applyKWeighting([...samples.slice(CONTEXT_FRAMES), ...Array(CONTEXT_FRAMES).fill(0)]))
    extractField(analyzeChunks([bytes]), ENERGY).forEach((energy, block) => {
      const expected = channels.flatMap(samples => sliceBlock(samples, block)).reduce((sum, sample) => sum + sample * sample, 0) / BLOCK_FRAMES
      assertNear(energy, expected, expected * 1e-5 + 1e-20, `energy of block ${block}`)
    })
  })

  test(`block peaks equal full oversampling for ${name}`, () => {
    const channels = readSamples(bytes).map(listTruePeaks)
    const findPeak = (block, extraFrameCount) => Math.max(...channels.flatMap(peaks => sliceBlock(peaks, block, extraFrameCount)))
    extractField(analyzeChunks([bytes]), PEAK).forEach((peak, block) => {
      assert.ok(peak >= findPeak(block, 0) / 1.003, `block ${block} has peak ${peak}, under ${findPeak(block, 0)}`)
      assert.ok(peak <= findPeak(block, CONTEXT_FRAMES) * 1.0001, `block ${block} has peak ${peak}, over ${findPeak(block, CONTEXT_FRAMES)}`)
    })
  })
}

test('CURVATURE_FACTOR bounds what each phase adds to linear interpolation', () => {
  const accumulate = values => values.map((_, index) => values.slice(0, index + 1).reduce((sum, value) => sum + value))
  PHASE_TAPS.forEach((taps, phase) => {
    const fraction = (phase + 1) / 4
    const residualTaps = taps.with(7, taps[7] - 1 + fraction).with(8, taps[8] - fraction)
    assert.ok(accumulate(accumulate(residualTaps)).reduce((sum, tap) => sum + Math.abs(tap), 0) <= CURVATURE_FACTOR + 0.001)
  })
})

test('the records do not depend on how the stream is split', () => {
  const bytes = SIGNALS.music.slice(0, 6 * 3001)
  const expected = analyzeChunks([bytes])
  fc.assert(fc.property(fc.array(fc.nat(3001)), splitFrames => {
    const offsets = [0, ...splitFrames.sort((first, second) => first - second)].map(frame => frame * 6)
    assert.deepEqual(analyzeChunks(offsets.map((offset, index) => bytes.subarray(offset, offsets[index + 1]))), expected)
  }), { seed: 1 })
})

test('every started block gets one record', () => {
  for (const frameCount of [0, 1, 239, 240, 241, 247, 248, 249, 480]) {
    assert.equal(countRecords(analyzeChunks([SIGNALS.music.slice(0, frameCount * 6)])), countBlocks(frameCount))
  }
})

test('bass energy passes 70 Hz and rejects 500 Hz', () => {
  const measureBassDb = frequencyHz => {
    const energies = extractField(analyzeChunks([synthesizeSine({ durationSeconds: 0.5, frequencyHz, amplitude: 1 })]), BASS_ENERGY).slice(40, 80)
    return 10 * Math.log10(energies.reduce((sum, energy) => sum + energy) / energies.length / 0.5)
  }
  assert.ok(measureBassDb(70) > -4)
  assert.ok(measureBassDb(500) < -25)
})
