import { clampNumber } from '#app/common/numbers.js'

/**
 * The visible range of a timeline. The worklets here also run on the UI thread, during gestures.
 *
 * @typedef {{ startMs: number, spanMs: number }} Viewport
 */

export const MIN_SPAN_MS = 1000

const FINE_STEP_SPAN_MS = 5000
const RANGE_MARGIN = 0.25
const TICK_INTERVALS_MS = [0.2, 0.5, 1, 2, 5, 10, 20, 30, 60, 120, 300, 600, 1200, 1800, 3600, 7200, 14400, 43200].map(seconds => seconds * 1000)

export function clampViewport ({ startMs, spanMs }, durationMs) {
  'worklet'
  const clampedSpanMs = Math.max(1, clampNumber(spanMs, MIN_SPAN_MS, durationMs))
  return { startMs: clampNumber(startMs, 0, Math.max(0, durationMs - clampedSpanMs)), spanMs: clampedSpanMs }
}

/** The Viewport of `spanMs` that shows `anchorMs` at `anchorFraction` of its width. */
export function anchorViewport ({ anchorMs, anchorFraction, spanMs }, durationMs) {
  'worklet'
  const clampedSpanMs = clampViewport({ startMs: 0, spanMs }, durationMs).spanMs
  return clampViewport({ startMs: anchorMs - anchorFraction * clampedSpanMs, spanMs: clampedSpanMs }, durationMs)
}

export function isTimeVisible ({ startMs, spanMs }, atMs) {
  'worklet'
  return atMs >= startMs && atMs <= startMs + spanMs
}

/** The Viewport that shows a range with a margin on both sides. */
export function fitViewportToRange ({ startMs, endMs }, durationMs) {
  return anchorViewport({ anchorMs: (startMs + endMs) / 2, anchorFraction: 0.5, spanMs: (endMs - startMs) * (1 + 2 * RANGE_MARGIN) }, durationMs)
}

/** The resolution of a selection edge: hundredths of a second when single beats are visible, else tenths. */
export function getStepMs (spanMs) {
  'worklet'
  return spanMs <= FINE_STEP_SPAN_MS ? 10 : 100
}

/**
 * The range to draw ahead of a scroll: the Viewport and one more width on each side, with `barCount` bars per width.
 * It starts on a whole bar, so that the bars keep their heights from one tile to the next.
 */
export function getTile ({ viewport: { startMs, spanMs }, barCount, durationMs }) {
  const barMs = spanMs / barCount
  const firstBar = Math.max(0, Math.floor(startMs / barMs) - barCount)
  const tileBarCount = clampNumber(Math.round(durationMs / barMs) - firstBar, 1, 3 * barCount)
  return { startMs: firstBar * barMs, endMs: (firstBar + tileBarCount) * barMs, barCount: tileBarCount }
}

/** Round times for the ruler around the Viewport, at most `maxVisibleCount` of them per width. */
export function listTicks ({ viewport: { startMs, spanMs }, maxVisibleCount, durationMs }) {
  const intervalMs = TICK_INTERVALS_MS.find(intervalMs => spanMs / intervalMs <= maxVisibleCount) ?? spanMs
  const firstIndex = Math.max(0, Math.ceil((startMs - spanMs) / intervalMs))
  const lastIndex = Math.floor(Math.min(durationMs, startMs + 2 * spanMs) / intervalMs)
  return { intervalMs, timesMs: Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => (firstIndex + index) * intervalMs) }
}
