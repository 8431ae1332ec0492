import { clampNumber } from '#app/common/numbers.js'

/** Maps the 0 to 1 of one stage onto `start` to `end` of the whole. */
export function scaleProgress (onProgress, start, end) {
  return progress => onProgress?.(start + clampNumber(progress, 0, 1) * (end - start))
}

/** Turns the Transcoder's statistics into progress from 0 to 1. */
export function trackOutputTime (onProgress, durationMs) {
  return ({ timeMs }) => onProgress(durationMs > 0 ? timeMs / durationMs : 0)
}
