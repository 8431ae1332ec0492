import assert from 'node:assert/strict'
import { test } from 'node:test'
import { detectHighlights } from '#app/editing/detect-highlights.js'
import { findSourceHighlights, runDropTrial } from '#test/support/editing/drop-trials.js'
import { createToneSource } from '#test/support/editing/editing-services.js'

const GROOVE = { mixDb: -14, bassDb: -18 }
const BREAKDOWN = { mixDb: -18, bassDb: -45 }
const SILENCE = { mixDb: -Infinity, bassDb: -Infinity }

/** The Highlights of `[seconds, { mixDb, bassDb }]` sections, with the bass pulsing at 120 beats per minute. */
function detectInSections (sections) {
  const intervals = sections.flatMap(([seconds, levels]) => Array(seconds * 10).fill(levels))
  const energy = intervals.map(({ mixDb }) => 10 ** (mixDb / 10))
  const bassEnergy = intervals.map(({ bassDb }, index) => 10 ** (bassDb / 10) * (index % 5 === 0 ? 3 : 0.5))
  return detectHighlights({ levels: { intervalMs: 100, energy, bassEnergy }, yieldThread () {} })
}

const listMoments = async sections => (await detectInSections(sections)).map(({ kind, atMs }) => [kind, Math.round(atMs / 1000)])

test('at least 90% of the drops in synthesized sets are found within 2 s', async () => {
  const errorsMs = []
  for (const seed of [11, 12, 13]) errorsMs.push(...(await runDropTrial({ seed, durationMs: 200000 })).errorsMs)

  assert.ok(errorsMs.length >= 9)
  assert.ok(errorsMs.filter(errorMs => errorMs <= 2000).length >= 0.9 * errorsMs.length, `errors: ${errorsMs}`)
})

test('a steady bass tone has no highlight', async () => {
  assert.deepEqual(await findSourceHighlights(createToneSource({ durationMs: 40000, frequencyHz: 60 })), [])
})

test('an unchanging groove has no highlight', async () => {
  assert.deepEqual(await listMoments([[600, GROOVE]]), [])
})

test('silence has no highlight', async () => {
  assert.deepEqual(await listMoments([[600, SILENCE]]), [])
})

test('empty audio has no highlight', async () => {
  assert.deepEqual(await listMoments([]), [])
})

test('the start of the music after silence is no highlight', async () => {
  assert.deepEqual(await listMoments([[40, SILENCE], [200, GROOVE]]), [])
})

test('the music returning after a silent pause is a drop', async () => {
  assert.deepEqual(await listMoments([[60, GROOVE], [8, SILENCE], [60, GROOVE]]), [['drop', 68]])
})

test('a single bass hit in a breakdown is no drop', async () => {
  assert.deepEqual(await listMoments([[60, GROOVE], [20, BREAKDOWN], [2, GROOVE], [20, BREAKDOWN], [60, GROOVE]]), [['drop', 102]])
})

test('a riser without bass does not move the drop', async () => {
  assert.deepEqual(await listMoments([[60, GROOVE], [16, BREAKDOWN], [8, { ...BREAKDOWN, mixDb: -10 }], [60, GROOVE]]), [['drop', 84]])
})

test('a drop in the last seconds of a set is found', async () => {
  assert.deepEqual(await listMoments([[60, GROOVE], [16, BREAKDOWN], [3, GROOVE]]), [['drop', 76]])
})

test('a passage that stays louder is a peak', async () => {
  assert.deepEqual(await listMoments([[200, GROOVE], [40, { mixDb: -10, bassDb: -17 }], [200, GROOVE]]), [['peak', 200]])
})

test('a drop after a long breakdown ranks above one after a short break', async () => {
  assert.deepEqual(await listMoments([[100, GROOVE], [5, BREAKDOWN], [100, GROOVE], [30, BREAKDOWN], [100, GROOVE]]), [['drop', 235], ['drop', 105]])
})

test('among equal drops, a distant one ranks above a neighbour of the best', async () => {
  const moments = await listMoments([[100, GROOVE], [20, BREAKDOWN], [20, GROOVE], [20, BREAKDOWN], [1000, GROOVE], [20, BREAKDOWN], [100, GROOVE]])

  assert.ok(moments.slice(0, 2).some(([, atS]) => atS === 1180), `ranking: ${moments}`)
})
