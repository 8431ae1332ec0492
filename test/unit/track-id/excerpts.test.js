import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { EXCERPT_SAMPLE_RATE, planExcerpts } from '#app/track-id/excerpts.js'

const HOUR_MS = 3600000

const assertForEachDuration = check => fc.assert(fc.property(fc.integer({ min: 1, max: 12 * HOUR_MS }), check), { seed: 1, numRuns: 500 })

test('excerpts cover a set without a gap', () => assertForEachDuration(setDurationMs => {
  let coveredMs = 0
  for (const { startMs, durationMs } of planExcerpts(setDurationMs)) {
    assert.ok(startMs <= coveredMs)
    coveredMs = startMs + durationMs
  }
  assert.equal(coveredMs, setDurationMs)
}))

test('excerpts total at most 20 MB per hour', () => assertForEachDuration(setDurationMs => {
  const sizeBytes = planExcerpts(setDurationMs).reduce((sum, excerpt) => sum + excerpt.durationMs / 1000 * EXCERPT_SAMPLE_RATE, 0)
  assert.ok(sizeBytes <= 20e6 * setDurationMs / HOUR_MS)
}))
