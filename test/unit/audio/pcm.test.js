import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { measureLevels } from '#app/audio/levels.js'
import { packFrames, unpackFrames } from '#app/audio/pcm.js'
import { assertNear } from '#test/support/audio/assert-near.js'
import { readSamples, writeSamples } from '#test/support/audio/textbook.js'

const FULL_SCALE = 2 ** 23
const sampleArbitrary = fc.integer({ min: -FULL_SCALE, max: FULL_SCALE - 1 })
const channelsArbitrary = fc.array(fc.tuple(sampleArbitrary, sampleArbitrary)).map(frames => [0, 1].map(channel => frames.map(frame => frame[channel])))
const convertToFloats = samples => Float32Array.from(samples, sample => sample / FULL_SCALE)

test('packFrames writes 24-bit samples exactly, for any frame count', () => {
  fc.assert(fc.property(channelsArbitrary, channels => {
    assert.deepEqual(packFrames(...channels.map(convertToFloats)), writeSamples(channels))
  }), { seed: 1 })
})

test('unpackFrames reads 24-bit samples exactly, at any byte offset', () => {
  fc.assert(fc.property(channelsArbitrary, fc.nat(3), (channels, byteOffset) => {
    const bytes = Uint8Array.of(...Array(byteOffset), ...writeSamples(channels)).subarray(byteOffset)
    assert.deepEqual(unpackFrames(bytes), { left: convertToFloats(channels[0]), right: convertToFloats(channels[1]) })
  }), { seed: 1 })
})

test('packFrames rounds to the nearest value', () => {
  assert.deepEqual(readSamples(packFrames(convertToFloats([0.4, 0.6]), convertToFloats([-0.4, -0.6]))), [[0, 1], [0, -1]])
})

test('packFrames clamps values beyond full scale and silences NaN', () => {
  const bytes = packFrames(Float32Array.of(1, Infinity, NaN), Float32Array.of(-1.5, -Infinity, 2))
  assert.deepEqual(readSamples(bytes), [[FULL_SCALE - 1, FULL_SCALE - 1, 0], [-FULL_SCALE, -FULL_SCALE, FULL_SCALE - 1]])
})

test('unpackFrames rejects a partial frame', () => {
  assert.throws(() => unpackFrames(new Uint8Array(7)), /multiple of 6/)
})

test('measureLevels reports peak and RMS per channel', () => {
  const levels = measureLevels(Float32Array.of(0.5, -0.5), Float32Array.of(0, -0.25))
  assert.deepEqual([levels.leftPeak, levels.leftRms, levels.rightPeak], [0.5, 0.5, 0.25])
  assertNear(levels.rightRms, 0.25 / Math.SQRT2, 1e-9)
})

test('measureLevels counts the samples at 16-bit full scale and above', () => {
  assert.equal(measureLevels(Float32Array.of(32767 / 32768, 0.99), Float32Array.of(-1, 1.2)).clippedSampleCount, 3)
})
