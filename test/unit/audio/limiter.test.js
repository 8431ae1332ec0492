import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { applyBlockGains, computeEnvelope } from '#app/audio/limiter.js'
import { assertNear } from '#test/support/audio/assert-near.js'
import { synthesizeNoise } from '#test/support/audio/signals.js'
import { applyGainRamps, listEnvelopeLevels, readSamples } from '#test/support/audio/textbook.js'

const computePeakEnvelope = peaks => computeEnvelope(Float32Array.from(peaks.flatMap(peak => [peak, 0, 0])))
const peaksArbitrary = fc.array(fc.oneof(fc.integer({ min: 0, max: 20 }), fc.nat(1400)).map(value => Math.fround(value / 1000)), { maxLength: 60, size: 'max' })

test('the envelope equals the textbook version', () => {
  fc.assert(fc.property(peaksArbitrary, peaks => {
    const envelope = computePeakEnvelope(peaks)
    listEnvelopeLevels(peaks).forEach((expected, boundary) => assertNear(envelope[boundary], expected, 1e-6))
  }), { seed: 1 })
})

test('the envelope covers each peak at both boundaries of its block', () => {
  fc.assert(fc.property(peaksArbitrary, peaks => {
    const envelope = computePeakEnvelope(peaks)
    assert.ok(peaks.every((peak, block) => envelope[block] >= peak && envelope[block + 1] >= peak))
  }), { seed: 1 })
})

test('the fast stage releases a short transient within one block', () => {
  assert.deepEqual([...computePeakEnvelope([0.5, 0.5, 1, 0.5, 0.5, 0.5])], [0.5, 0.5, 1, 1, 0.5, 0.5, 0.5])
})

test('the slow stage releases a sustained level at 1 dB per block', () => {
  const envelope = computePeakEnvelope([1, 1, 1, 1, ...Array(10).fill(0.1)])
  assertNear(20 * Math.log10(envelope[10]), -6, 1e-4)
})

test('the gain kernel equals the textbook ramp, for any frame count', () => {
  const bytes = synthesizeNoise({ durationSeconds: 0.02, amplitude: 0.25 })
  const gainsArbitrary = fc.array(fc.nat(3999).map(value => value / 1000), { minLength: 5, maxLength: 5 })
  fc.assert(fc.property(gainsArbitrary, fc.nat(960), (gains, frameCount) => {
    const input = bytes.slice(0, frameCount * 6)
    const expected = readSamples(input).flatMap(samples => applyGainRamps(samples, gains))
    const actual = readSamples(applyBlockGains(input, gains)).flat()
    assert.equal(actual.length, expected.length)
    assert.ok(actual.every((sample, index) => Math.abs(sample - expected[index]) <= 1))
  }), { seed: 1 })
})

test('a gain of 1 is bit-exact up to full scale', () => {
  const bytes = synthesizeNoise({ durationSeconds: 0.01, amplitude: 1.5 })
  assert.deepEqual(applyBlockGains(bytes.slice(), [1, 1, 1]), bytes)
})
