import { SAMPLE_RATE } from '#app/audio/format.js'
import { ENERGY, extractField, resampleRecords } from '#app/audio/level-records.js'
import { convertEnergyToLufs } from '#app/audio/loudness.js'
import { clampNumber } from '#app/common/numbers.js'

const MAX_POINT_COUNT = 96
const MIN_POINT_SECONDS = 2
const FLOOR_LUFS = -70

export function countGraphPoints (frameCount) {
  return clampNumber(Math.floor(frameCount / SAMPLE_RATE / MIN_POINT_SECONDS), 2, MAX_POINT_COUNT)
}

export function convertToGraphLufs (energy) {
  return Math.max(FLOOR_LUFS, convertEnergyToLufs(energy))
}

/** The loudness in LUFS of equal parts of the audio. */
export function getLoudnessGraph ({ overview, frameCount }) {
  const points = resampleRecords({ ...overview, outputCount: countGraphPoints(frameCount) })
  return Array.from(extractField(points, ENERGY), convertToGraphLufs)
}
