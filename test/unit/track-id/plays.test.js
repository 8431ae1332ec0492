import assert from 'node:assert/strict'
import { test } from 'node:test'
import { listPlays } from '#app/track-id/plays.js'
import { createMatch } from '#test/support/track-id/matches.js'

const listStarts = matchFields => listPlays(matchFields.map(createMatch)).map(play => [play.title, play.startMs])

test('matches from overlapping excerpts make one play', () => {
  assert.deepEqual(listStarts([{ title: 'A', startMs: 200000, endMs: 306000 }, { title: 'A', startMs: 288000 }]), [['A', 200000]])
})

test('an inconclusive match alone makes no play', () => {
  assert.deepEqual(listStarts([{ title: 'A', isConclusive: false }]), [])
})

test('an inconclusive match gives its start to the play that continues it', () => {
  assert.deepEqual(listStarts([{ title: 'A', startMs: 270000, endMs: 306000, isConclusive: false }, { title: 'A', startMs: 288000 }]), [['A', 270000]])
})

test('a play continues after a minute without a match', () => {
  assert.deepEqual(listStarts([{ title: 'A', endMs: 60000 }, { title: 'A', startMs: 120000 }]), [['A', 0]])
})

test('a track that returns after another makes a second play', () => {
  const matches = [{ title: 'A', endMs: 40000 }, { title: 'B', startMs: 40000, endMs: 80000 }, { title: 'A', startMs: 80000 }]

  assert.deepEqual(listStarts(matches), [['A', 0], ['B', 40000], ['A', 80000]])
})

test('of two versions that match the same stretch, the stronger is kept', () => {
  assert.deepEqual(listStarts([{ title: 'Original', evidence: 5 }, { title: 'Edit', startMs: 6000, evidence: 9 }]), [['Edit', 6000]])
})

test('a short track between two blends is kept', () => {
  const matches = [{ title: 'A' }, { title: 'B', startMs: 150000, endMs: 220000, evidence: 1 }, { title: 'C', startMs: 190000 }]

  assert.deepEqual(listStarts(matches), [['A', 0], ['B', 150000], ['C', 190000]])
})
