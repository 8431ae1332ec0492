import { clampNumber } from '#app/common/numbers.js'

/**
 * @typedef {{ startMs: number, endMs: number }} Selection
 * @typedef {'startMs'|'endMs'} Edge
 * @typedef {{ durationMs: number, minLengthMs: number, maxLengthMs: number }} SelectionLimits
 */

const DEFAULT_FADE_MS = 5000
const PRE_ROLL_MS = 3000

/** Moves one Edge to `atMs`. The other Edge moves only as far as the length limits require. */
export function moveEdge ({ selection, edge, atMs, limits: { durationMs, minLengthMs, maxLengthMs } }) {
  'worklet'
  const shortestMs = Math.min(minLengthMs, durationMs)
  if (edge === 'startMs') {
    const startMs = clampNumber(Math.round(atMs), 0, durationMs - shortestMs)
    return { startMs, endMs: clampNumber(selection.endMs, startMs + shortestMs, Math.min(startMs + maxLengthMs, durationMs)) }
  }
  const endMs = clampNumber(Math.round(atMs), shortestMs, durationMs)
  return { startMs: clampNumber(selection.startMs, Math.max(endMs - maxLengthMs, 0), endMs - shortestMs), endMs }
}

/** `moveEdge` for a typed time or the playhead: a jump that the limits do not allow takes the whole Selection along. */
export function jumpEdge ({ selection, edge, atMs, limits }) {
  const lengthMs = edge === 'startMs' ? selection.endMs - atMs : atMs - selection.startMs
  const offsetMs = lengthMs > 0 && lengthMs <= limits.maxLengthMs ? 0 : Math.round(atMs) - selection[edge]
  return moveEdge({ selection: { startMs: selection.startMs + offsetMs, endMs: selection.endMs + offsetMs }, edge, atMs, limits })
}

/** Moves one Edge to the next multiple of `stepMs` in `direction` (1 or -1). */
export function stepEdge ({ selection, edge, direction, stepMs, limits }) {
  const stepIndex = direction > 0 ? Math.floor(selection[edge] / stepMs) : Math.ceil(selection[edge] / stepMs)
  return moveEdge({ selection, edge, atMs: (stepIndex + direction) * stepMs, limits })
}

export const isWholeSelection = ({ startMs, endMs }, durationMs) => startMs === 0 && endMs === durationMs

/** The Operation of a tool. With everything selected, a fade covers the first or last seconds and not the whole set. */
export function createRangeOperation ({ type, selection, durationMs }) {
  if (isWholeSelection(selection, durationMs)) {
    if (type === 'fadeIn') return { type, startMs: 0, endMs: Math.min(DEFAULT_FADE_MS, durationMs) }
    if (type === 'fadeOut') return { type, startMs: Math.max(0, durationMs - DEFAULT_FADE_MS), endMs: durationMs }
  }
  return { type, ...selection }
}

/** Where playback starts so that the user hears what `operation` did. `durationMs` is the length after it. */
export function getAuditionStartMs ({ operation: { type, startMs, endMs }, durationMs }) {
  if (type === 'trim') return 0
  if (type === 'fadeIn') return startMs
  return Math.max(0, (type === 'join' ? durationMs - (endMs - startMs) : startMs) - PRE_ROLL_MS)
}
