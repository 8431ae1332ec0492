import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { createRangeOperation, jumpEdge, moveEdge, stepEdge } from '#app/editing/selection.js'
import { anchorViewport, clampViewport, getTile, listTicks } from '#app/editing/viewport.js'

const SIX_HOURS_MS = 6 * 3600e3
const limits = { durationMs: SIX_HOURS_MS, minLengthMs: 5000, maxLengthMs: 180000 }
const selection = { startMs: 60000, endMs: 90000 }

const viewports = fc.record({ startMs: fc.integer({ min: -1e8, max: 1e8 }), spanMs: fc.integer({ min: 1, max: 1e8 }) })
  .map(viewport => clampViewport(viewport, SIX_HOURS_MS))

test('no edge movement breaks the limits', () => {
  fc.assert(fc.property(fc.constantFrom(moveEdge, jumpEdge), fc.constantFrom('startMs', 'endMs'), fc.integer({ min: -1e6, max: 3e7 }), (changeEdge, edge, atMs) => {
    const { startMs, endMs } = changeEdge({ selection, edge, atMs, limits })
    return startMs >= 0 && endMs <= SIX_HOURS_MS && endMs - startMs >= 5000 && endMs - startMs <= 180000
  }), { seed: 1, numRuns: 1000 })
})

test('an edge that is dragged past the other pushes it', () => {
  assert.deepEqual(moveEdge({ selection, edge: 'startMs', atMs: 100000, limits }), { startMs: 100000, endMs: 105000 })
})

test('an edge that jumps past the other keeps the length', () => {
  assert.deepEqual(jumpEdge({ selection, edge: 'endMs', atMs: 40000, limits }), { startMs: 10000, endMs: 40000 })
})

test('a step from between two multiples lands on the nearest one in its direction', () => {
  const endTimesMs = [-1, 1].map(direction => stepEdge({ selection: { ...selection, endMs: 90042 }, edge: 'endMs', direction, stepMs: 100, limits }).endMs)

  assert.deepEqual(endTimesMs, [90000, 90100])
})

test('a fade out with everything selected covers the last 5 s', () => {
  assert.deepEqual(createRangeOperation({ type: 'fadeOut', selection: { startMs: 0, endMs: 90000 }, durationMs: 90000 }), { type: 'fadeOut', startMs: 85000, endMs: 90000 })
})

test('a zoom past the limit keeps its anchor in position', () => {
  assert.deepEqual(anchorViewport({ anchorMs: 50000, anchorFraction: 0.25, spanMs: 10 }, SIX_HOURS_MS), { startMs: 49750, spanMs: 1000 })
})

test('audio shorter than the zoom limit fills the viewport', () => {
  assert.deepEqual(clampViewport({ startMs: 100, spanMs: 5000 }, 400), { startMs: 0, spanMs: 400 })
})

test('a tile covers the viewport with at most three widths of bars', () => {
  fc.assert(fc.property(viewports, viewport => {
    const tile = getTile({ viewport, barCount: 100, durationMs: SIX_HOURS_MS })
    return tile.barCount <= 300 && tile.startMs <= viewport.startMs && tile.endMs >= viewport.startMs + viewport.spanMs * 0.99
  }), { seed: 1 })
})

test('the ruler shows at least one tick, and few enough to read, at every zoom', () => {
  fc.assert(fc.property(viewports, viewport => {
    const { timesMs } = listTicks({ viewport, maxVisibleCount: 5, durationMs: SIX_HOURS_MS })
    const visibleCount = timesMs.filter(atMs => atMs >= viewport.startMs && atMs < viewport.startMs + viewport.spanMs).length
    return visibleCount >= 1 && visibleCount <= 5
  }), { seed: 1 })
})
