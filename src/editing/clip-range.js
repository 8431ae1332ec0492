import { UserError } from '#app/common/errors.js'
import { clampNumber } from '#app/common/numbers.js'

export const MIN_CLIP_MS = 5000
export const MAX_CLIP_MS = 180000

const DEFAULT_CLIP_MS = 30000
const FADE_IN_MS = 150
const FADE_OUT_MS = 600

/** A DJ marks after the moment, so a Mark's Clip reaches further back than that of a highlight, which is the moment itself. */
const PRE_ROLL_FRACTION = { mark: 2 / 3, highlight: 1 / 3 }

/** A range of `lengthMs` around a moment whose `source` is 'mark' or 'highlight', moved or shortened to fit the Session. */
export function getClipRange ({ atMs, source, lengthMs = DEFAULT_CLIP_MS, durationMs }) {
  const fittedLengthMs = Math.min(lengthMs, durationMs)
  const startMs = clampNumber(Math.round(atMs - lengthMs * PRE_ROLL_FRACTION[source]), 0, durationMs - fittedLengthMs)
  return { startMs, endMs: startMs + fittedLengthMs }
}

export function assertClipRange ({ startMs, endMs }) {
  const lengthMs = endMs - startMs
  if (!(lengthMs >= MIN_CLIP_MS && lengthMs <= MAX_CLIP_MS)) throw new UserError('A clip must be between 5 seconds and 3 minutes long.')
}

/** A Clip is an edit of the original: one trim and two short fades. */
export function getClipOperations ({ startMs, endMs }) {
  const lengthMs = endMs - startMs
  return [
    { type: 'trim', startMs, endMs },
    { type: 'fadeIn', startMs: 0, endMs: FADE_IN_MS },
    { type: 'fadeOut', startMs: lengthMs - FADE_OUT_MS, endMs: lengthMs }
  ]
}
