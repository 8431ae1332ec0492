// Verifies a candidate: finds the speed and position at which most of its peaks coincide with the set's, and counts them.
import { PITCH_STEPS_PER_OCTAVE, TICK_MS, findLowerBound, getPitch, getRank, getTick, isTonalPeak, slicePeaks } from './peak.js'
import { MAX_SPEED } from './triplets.js'

const SPEED_STEP_COUNT = 23
const SPEEDS = Array.from({ length: 2 * SPEED_STEP_COUNT + 1 }, (_, step) => MAX_SPEED ** (step / SPEED_STEP_COUNT - 1))
const PITCH_SHIFTS = Float64Array.from(SPEEDS, speed => Math.log2(speed) * PITCH_STEPS_PER_OCTAVE)

const SEARCH_RADIUS_TICKS = 480 / TICK_MS
const OFFSET_STEP_TICKS = 16 / TICK_MS
const OFFSET_STEP_COUNT = 2 * SEARCH_RADIUS_TICKS / OFFSET_STEP_TICKS
const TIME_TOLERANCE_TICKS = 40 / TICK_MS
const PITCH_TOLERANCE = 2

const STRONGEST_RANK_LIMIT = 3
// Different tracks can share every drum hit, so the notes decide wherever there are any.
const PERCUSSIVE_WEIGHT = 0.15
// A few peaks coincide by chance, so a nearly empty window cannot reach a high share.
const MIN_TOTAL_WEIGHT = 4

/**
 * Aligns `reference` with `windowPeaks`, which lie within `radiusTicks` of `centerTick`, near `referenceTick`.
 * Returns the refined `referenceTick`, the `speed` and two shares from 0 to 1: `presence`, of the reference's peaks
 * that the window contains, and `dominance`, of the window's strongest peaks that the reference explains.
 * `tonalCount` is the number of the reference's tonal peaks that were found, and `startTick` is where it enters the window.
 */
export function alignCandidate ({ reference, referenceTick }, { windowPeaks, centerTick, radiusTicks }) {
  const reachTicks = radiusTicks * MAX_SPEED + SEARCH_RADIUS_TICKS
  const nearbyPeaks = slicePeaks(reference.peaks, referenceTick - reachTicks, referenceTick + reachTicks)
  const { speed, pitchShift, offsetTicks } = estimateTransform({ nearbyPeaks, referenceTick, windowPeaks, centerTick })

  const alignedTick = referenceTick + offsetTicks
  const expectedPeaks = slicePeaks(nearbyPeaks, alignedTick - radiusTicks * speed, alignedTick + radiusTicks * speed)
  const foundPeaks = []
  const explainedPeaks = new Set()
  for (const expected of expectedPeaks) {
    const tick = centerTick + (getTick(expected) - alignedTick) / speed
    const match = slicePeaks(windowPeaks, tick - TIME_TOLERANCE_TICKS, tick + TIME_TOLERANCE_TICKS)
      .find(peak => Math.abs(getPitch(peak) - getPitch(expected) - pitchShift) <= PITCH_TOLERANCE)
    if (match === undefined) continue
    foundPeaks.push(expected)
    explainedPeaks.add(match)
  }

  // The reference cannot explain what plays before its start or after its end.
  const startTick = centerTick - alignedTick / speed
  const strongestPeaks = slicePeaks(windowPeaks, startTick, startTick + reference.durationMs / TICK_MS / speed)
    .filter(peak => getRank(peak) < STRONGEST_RANK_LIMIT)
  return {
    reference,
    referenceTick: alignedTick,
    speed,
    startTick: Math.max(startTick, centerTick - radiusTicks),
    presence: getWeightedShare(foundPeaks, expectedPeaks),
    dominance: getWeightedShare(strongestPeaks.filter(peak => explainedPeaks.has(peak)), strongestPeaks),
    tonalCount: foundPeaks.filter(isTonalPeak).length
  }
}

const sumWeights = peaks => peaks.reduce((sum, peak) => sum + (isTonalPeak(peak) ? 1 : PERCUSSIVE_WEIGHT), 0)

const getWeightedShare = (somePeaks, allPeaks) => sumWeights(somePeaks) / Math.max(sumWeights(allPeaks), MIN_TOTAL_WEIGHT)

/** A Hough transform: each pair of peaks votes for the offset that it implies at each speed, with and without key lock. */
function estimateTransform ({ nearbyPeaks, referenceTick, windowPeaks, centerTick }) {
  const keyLockVotes = new Uint16Array(SPEEDS.length * OFFSET_STEP_COUNT)
  const resampledVotes = new Uint16Array(keyLockVotes.length)

  for (const referencePeak of nearbyPeaks) {
    const referenceDistance = getTick(referencePeak) - referenceTick
    const reachTicks = (SEARCH_RADIUS_TICKS + Math.abs(referenceDistance) * (MAX_SPEED - 1)) * MAX_SPEED
    for (const peak of slicePeaks(windowPeaks, centerTick + referenceDistance - reachTicks, centerTick + referenceDistance + reachTicks)) {
      const pitchShift = getPitch(peak) - getPitch(referencePeak)
      if (Math.abs(pitchShift) > PITCH_SHIFTS.at(-1) + PITCH_TOLERANCE) continue

      const pair = { referenceDistance, windowDistance: getTick(peak) - centerTick }
      if (Math.abs(pitchShift) <= PITCH_TOLERANCE) addVotes(keyLockVotes, pair, 0, SPEEDS.length)
      const startStep = findLowerBound(PITCH_SHIFTS, pitchShift - PITCH_TOLERANCE)
      addVotes(resampledVotes, pair, startStep, findLowerBound(PITCH_SHIFTS, pitchShift + PITCH_TOLERANCE))
    }
  }

  const keyLock = findBestCell(keyLockVotes)
  const resampled = findBestCell(resampledVotes)
  return keyLock.score >= resampled.score
    ? { ...keyLock, pitchShift: 0 }
    : { ...resampled, pitchShift: Math.log2(resampled.speed) * PITCH_STEPS_PER_OCTAVE }
}

function addVotes (votes, { referenceDistance, windowDistance }, startStep, endStep) {
  for (let speedStep = startStep; speedStep < endStep; speedStep++) {
    const offsetStep = Math.floor((referenceDistance - windowDistance * SPEEDS[speedStep] + SEARCH_RADIUS_TICKS) / OFFSET_STEP_TICKS)
    if (offsetStep >= 0 && offsetStep < OFFSET_STEP_COUNT) votes[speedStep * OFFSET_STEP_COUNT + offsetStep]++
  }
}

function findBestCell (votes) {
  let bestCell = 0
  let bestScore = 0
  for (let cell = 2; cell < votes.length - 2; cell++) {
    const score = 3 * votes[cell] + 2 * (votes[cell - 1] + votes[cell + 1]) + votes[cell - 2] + votes[cell + 2]
    if (score > bestScore) {
      bestScore = score
      bestCell = cell
    }
  }
  return {
    score: bestScore,
    speed: SPEEDS[Math.floor(bestCell / OFFSET_STEP_COUNT)],
    offsetTicks: (bestCell % OFFSET_STEP_COUNT + 0.5) * OFFSET_STEP_TICKS - SEARCH_RADIUS_TICKS
  }
}
