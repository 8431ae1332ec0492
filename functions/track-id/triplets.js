// Three peaks form a triplet. Its shape, two pitch intervals and a ratio of two time intervals, is the same at any speed.
// Its span and the pitch of its first peak do change, so a query probes each value that a plausible speed allows.
import { PITCH_STEPS_PER_OCTAVE, PITCH_STEPS_PER_SEMITONE, REFERENCE_RANK_LIMIT, TICK_MS, getPitch, getRank, getTick } from './peak.js'

/** The fastest speed that is searched; its inverse is the slowest. */
export const MAX_SPEED = 1.12

const MIN_DELAY_TICKS = 60 / TICK_MS
const MAX_DELAY_TICKS = 1500 / TICK_MS
const MIN_SPAN_TICKS = 350 / TICK_MS
// The widest interval that rounds to an octave.
const MAX_INTERVAL = PITCH_STEPS_PER_OCTAVE + PITCH_STEPS_PER_SEMITONE / 2 - 1
const RATIO_STEP_COUNT = 12
const LOG_SPAN_STEP = Math.log(1.06)

/** Calls `visit(anchor, middle, last)` for the first `anchorCount` peaks, with each pair of their `targetCount` best successors. */
export function forEachTriplet ({ peaks, anchorCount = peaks.length, targetCount }, visit) {
  const targets = new Uint32Array(targetCount)
  for (let anchorIndex = 0; anchorIndex < anchorCount; anchorIndex++) {
    const anchor = peaks[anchorIndex]
    if (getRank(anchor) >= REFERENCE_RANK_LIMIT) continue
    const foundCount = selectTargets(peaks, anchorIndex, targets)
    for (let first = 0; first < foundCount; first++) {
      for (let second = first + 1; second < foundCount; second++) {
        const last = Math.max(targets[first], targets[second])
        if (getTick(last) - getTick(anchor) >= MIN_SPAN_TICKS) visit(anchor, Math.min(targets[first], targets[second]), last)
      }
    }
  }
}

/** Fills `targets` with the best-ranked peaks that follow the anchor within an octave, and returns their number. */
function selectTargets (peaks, anchorIndex, targets) {
  const anchor = peaks[anchorIndex]
  let foundCount = 0
  for (let index = anchorIndex + 1; index < peaks.length; index++) {
    const peak = peaks[index]
    const delayTicks = getTick(peak) - getTick(anchor)
    if (delayTicks > MAX_DELAY_TICKS) break
    if (delayTicks < MIN_DELAY_TICKS || Math.abs(getPitch(peak) - getPitch(anchor)) > MAX_INTERVAL) continue

    let position = foundCount
    while (position > 0 && getRank(targets[position - 1]) > getRank(peak)) {
      if (position < targets.length) targets[position] = targets[position - 1]
      position--
    }
    if (position < targets.length) targets[position] = peak
    foundCount = Math.min(foundCount + 1, targets.length)
  }
  return foundCount
}

/** The hash under which a reference's triplet is stored. */
export function hashTriplet (anchor, middle, last) {
  const shapeHash = hashShape(anchor, middle, last, Math.round(getRatioSteps(anchor, middle, last)))
  return combineHash(shapeHash, Math.round(getSpanSteps(anchor, last)), Math.round(getPitch(anchor) / PITCH_STEPS_PER_SEMITONE))
}

/** Calls `visit(hash, speed)` for each hash that the triplet can have had before it was played at another speed. */
export function forEachProbe (anchor, middle, last, visit) {
  const spanSteps = getSpanSteps(anchor, last)
  const spanRadius = Math.log(MAX_SPEED) / LOG_SPAN_STEP
  const lowerRatioStep = Math.floor(getRatioSteps(anchor, middle, last))
  const semitones = getPitch(anchor) / PITCH_STEPS_PER_SEMITONE
  const keyLockSemitone = Math.round(semitones)

  for (let spanStep = Math.round(spanSteps - spanRadius); spanStep <= Math.round(spanSteps + spanRadius); spanStep++) {
    const speed = Math.exp((spanStep - spanSteps) * LOG_SPAN_STEP)
    const resampledSemitone = Math.floor(semitones - 12 * Math.log2(speed))
    for (let ratioStep = lowerRatioStep; ratioStep <= lowerRatioStep + 1; ratioStep++) {
      const shapeHash = hashShape(anchor, middle, last, ratioStep)
      visit(combineHash(shapeHash, spanStep, resampledSemitone), speed)
      visit(combineHash(shapeHash, spanStep, resampledSemitone + 1), speed)
      if (keyLockSemitone < resampledSemitone || keyLockSemitone > resampledSemitone + 1) {
        visit(combineHash(shapeHash, spanStep, keyLockSemitone), speed)
      }
    }
  }
}

const getSpanSteps = (anchor, last) => Math.log(getTick(last) - getTick(anchor)) / LOG_SPAN_STEP

const getRatioSteps = (anchor, middle, last) => RATIO_STEP_COUNT * (getTick(middle) - getTick(anchor)) / (getTick(last) - getTick(anchor))

const getIntervalCode = (anchor, peak) => Math.round((getPitch(peak) - getPitch(anchor)) / PITCH_STEPS_PER_SEMITONE) + 12

// Multiplicative hashing (Knuth) spreads the shapes over the table.
function hashShape (anchor, middle, last, ratioStep) {
  const shape = (getIntervalCode(anchor, middle) << 9) | (getIntervalCode(anchor, last) << 4) | ratioStep
  return Math.imul(shape, 0x9e3779b1) >>> 8
}

// Adding span and pitch keeps the probes of one triplet close together in memory.
const combineHash = (shapeHash, spanStep, semitone) => shapeHash + spanStep * 64 + semitone
