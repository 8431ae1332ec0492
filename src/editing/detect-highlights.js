import { clampNumber } from '#app/common/numbers.js'

/**
 * @typedef {{ atMs: number, score: number, kind: 'drop'|'peak' }} Highlight `score` runs from 0 to 1.
 * @typedef {{ intervalMs: number, energy: ArrayLike<number>, bassEnergy: ArrayLike<number> }} Levels Mean squares per interval.
 */

const SILENT_AMPLITUDE = 10 ** (-60 / 20)

// Two bars at club tempo: long enough to average out the beat.
const STEP_WINDOW_S = 4
const MIN_TAIL_S = 2
const CONTEXT_RADIUS_S = 120
const MIN_BASS_RISE_DB = 6
const MAX_BASS_BELOW_CONTEXT_DB = 8
const MAX_BASS_BELOW_MIX_DB = 20
const MAX_RISE_WITHIN_MUSIC_DB = 35

const PEAK_WINDOW_S = 16
const MIN_PEAK_RISE_DB = 1.2
const MAX_PEAK_BELOW_CONTEXT_DB = 1
const MIN_PEAK_PROMINENCE_DB = 3

const MIN_SEPARATION_MS = 15000
const PROXIMITY_PENALTY = 0.25

const getRatioDb = (amplitude, reference) => 20 * Math.log10(Math.max(amplitude, SILENT_AMPLITUDE) / Math.max(reference, SILENT_AMPLITUDE))

const getFraction = (value, minimum, maximum) => clampNumber((value - minimum) / (maximum - minimum), 0, 1)

/** Mean amplitudes over any range of seconds, in constant time. One loud hit moves an amplitude less than an energy. */
function createEnvelope (energies, intervalMs) {
  const intervalCount = energies.length
  const intervalsPerSecond = 1000 / intervalMs
  const sums = new Float64Array(intervalCount + 1)
  for (let index = 0, sum = 0; index < intervalCount; index++) {
    sum += energies[index] ** 0.5
    sums[index + 1] = sum
  }

  function getMean (startS, endS) {
    const startIndex = startS > 0 ? (startS * intervalsPerSecond + 0.5) | 0 : 0
    const unclampedEndIndex = (endS * intervalsPerSecond + 0.5) | 0
    const endIndex = unclampedEndIndex < intervalCount ? unclampedEndIndex : intervalCount
    return endIndex > startIndex ? (sums[endIndex] - sums[startIndex]) / (endIndex - startIndex) : 0
  }

  return { getMean, intervalS: intervalMs / 1000, durationS: intervalCount / intervalsPerSecond }
}

/** The amplitude that `quantile` of the audible windows between the two times stay below. */
function getTypicalAmplitude (envelope, { startS, endS, quantile }) {
  const amplitudes = []
  for (let atS = Math.max(0, startS); atS < Math.min(endS, envelope.durationS); atS += 2 * STEP_WINDOW_S) {
    const amplitude = envelope.getMean(atS, atS + 2 * STEP_WINDOW_S)
    if (amplitude > SILENT_AMPLITUDE) amplitudes.push(amplitude)
  }
  return Float64Array.from(amplitudes).sort()[Math.floor(quantile * (amplitudes.length - 1))] ?? 0
}

const getContextRange = atS => ({ startS: atS - CONTEXT_RADIUS_S, endS: atS + CONTEXT_RADIUS_S })

function isStartOfMusic (mix, atS) {
  const amplitudeBefore = mix.getMean(atS - CONTEXT_RADIUS_S, atS - 1)
  return amplitudeBefore < SILENT_AMPLITUDE || getRatioDb(mix.getMean(atS, atS + STEP_WINDOW_S), amplitudeBefore) > MAX_RISE_WITHIN_MUSIC_DB
}

/** The time within `radiusS` of `centerS` at which the envelope steps up the most. */
function findSteepestRise (envelope, { centerS, radiusS, hopS }) {
  let best = { atS: centerS, step: -Infinity }
  for (let atS = Math.max(STEP_WINDOW_S, centerS - radiusS); atS <= Math.min(centerS + radiusS, envelope.durationS - MIN_TAIL_S); atS += hopS) {
    const step = envelope.getMean(atS, atS + STEP_WINDOW_S) - envelope.getMean(atS - STEP_WINDOW_S, atS)
    if (step > best.step) best = { atS, step }
  }
  return best.atS
}

/** A drop at `atS` if the bass comes in there, stays, and is about as strong as the music around it gets. */
function scoreDrop ({ mix, bass }, atS) {
  const laterS = Math.min(atS + STEP_WINDOW_S, bass.durationS - MIN_TAIL_S)
  const sustainedBass = Math.min(bass.getMean(atS, atS + STEP_WINDOW_S), bass.getMean(laterS, laterS + STEP_WINDOW_S))
  const riseDb = getRatioDb(sustainedBass, bass.getMean(atS - STEP_WINDOW_S, atS))
  if (riseDb < MIN_BASS_RISE_DB || getRatioDb(sustainedBass, mix.getMean(atS, atS + STEP_WINDOW_S)) < -MAX_BASS_BELOW_MIX_DB) return null

  const relativeBassDb = getRatioDb(sustainedBass, getTypicalAmplitude(bass, { ...getContextRange(atS), quantile: 0.8 }))
  if (relativeBassDb < -MAX_BASS_BELOW_CONTEXT_DB || isStartOfMusic(mix, atS)) return null

  // The rise over four windows is large only after a long breakdown.
  const longRiseDb = getRatioDb(sustainedBass, bass.getMean(atS - 4 * STEP_WINDOW_S, atS))
  const contrast = (getFraction(riseDb, 0, 20) + getFraction(longRiseDb, 0, 20)) / 2
  return { atS, kind: 'drop', strength: 0.2 + 0.5 * contrast + 0.3 * getFraction(relativeBassDb, -MAX_BASS_BELOW_CONTEXT_DB, 1) }
}

function findDrops ({ mix, bass }) {
  const minRiseRatio = 10 ** (MIN_BASS_RISE_DB / 20)
  const drops = []
  for (let scanS = STEP_WINDOW_S; scanS + MIN_TAIL_S <= bass.durationS; scanS++) {
    const bassAfter = bass.getMean(scanS, scanS + STEP_WINDOW_S)
    if (bassAfter < SILENT_AMPLITUDE || bassAfter < minRiseRatio * bass.getMean(scanS - STEP_WINDOW_S, scanS)) continue

    const coarseS = findSteepestRise(bass, { centerS: scanS + STEP_WINDOW_S / 2, radiusS: STEP_WINDOW_S / 2 + 1, hopS: 1 })
    const drop = scoreDrop({ mix, bass }, findSteepestRise(bass, { centerS: coarseS, radiusS: 1, hopS: bass.intervalS }))
    if (drop) drops.push(drop)
    scanS = Math.max(scanS, coarseS + 1)
  }
  return drops
}

/** A peak at `atS` if the level rises above what came before and stays about as loud as the music around it. */
function scorePeak (mix, { atS, typicalAmplitude }) {
  const middleS = atS + PEAK_WINDOW_S / 2
  const sustainedAmplitude = Math.min(mix.getMean(atS, middleS), mix.getMean(middleS, atS + PEAK_WINDOW_S))
  const riseDb = getRatioDb(sustainedAmplitude, mix.getMean(atS - PEAK_WINDOW_S, atS))
  if (riseDb < MIN_PEAK_RISE_DB) return null

  const excessDb = getRatioDb(sustainedAmplitude, typicalAmplitude)
  if (excessDb < -MAX_PEAK_BELOW_CONTEXT_DB || riseDb + excessDb < MIN_PEAK_PROMINENCE_DB || isStartOfMusic(mix, atS)) return null
  return { atS, kind: 'peak', strength: 0.2 + 0.4 * getFraction(riseDb + excessDb, MIN_PEAK_PROMINENCE_DB, 15) }
}

function findPeaks ({ mix }) {
  const peaks = []
  let typicalAmplitude = 0
  for (let scanS = 0; scanS + PEAK_WINDOW_S <= mix.durationS; scanS += STEP_WINDOW_S) {
    if (scanS % 60 === 0) typicalAmplitude = getTypicalAmplitude(mix, { ...getContextRange(scanS + 30), quantile: 0.5 })
    if (scanS < PEAK_WINDOW_S || !scorePeak(mix, { atS: scanS, typicalAmplitude })) continue
    const peak = scorePeak(mix, { atS: findSteepestRise(mix, { centerS: scanS, radiusS: PEAK_WINDOW_S / 2, hopS: 0.5 }), typicalAmplitude })
    if (peak) peaks.push(peak)
  }
  return peaks
}

/** Drops a candidate right beside a better one, and lowers the score of one that is near, so that the best few cover the set. */
function rankCandidates (candidates, durationS) {
  const proximityRadiusMs = durationS * 1000 / 12
  const selectedTimesMs = []
  const highlights = []
  for (const { atS, kind, strength } of candidates) {
    const atMs = Math.round(atS * 1000)
    const nextIndex = findInsertionIndex(selectedTimesMs, atMs)
    const distanceMs = Math.min(atMs - (selectedTimesMs[nextIndex - 1] ?? -Infinity), (selectedTimesMs[nextIndex] ?? Infinity) - atMs)
    if (distanceMs < MIN_SEPARATION_MS) continue
    selectedTimesMs.splice(nextIndex, 0, atMs)
    const score = strength * (1 - PROXIMITY_PENALTY * (1 - getFraction(distanceMs, 0, proximityRadiusMs)))
    highlights.push({ atMs, score: Math.round(score * 1000) / 1000, kind })
  }
  return highlights.sort((first, second) => second.score - first.score || first.atMs - second.atMs)
}

function findInsertionIndex (sortedNumbers, number) {
  let low = 0
  let high = sortedNumbers.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (sortedNumbers[middle] < number) low = middle + 1
    else high = middle
  }
  return low
}

const sortByStrength = candidates => candidates.sort((first, second) => second.strength - first.strength)

/**
 * Resolves to the Highlights of `levels`, best first. Flat or silent audio has none.
 * `yieldThread` is awaited between the passes, so that a long set does not hold the JavaScript thread.
 */
export async function detectHighlights ({ levels: { intervalMs, energy, bassEnergy }, yieldThread }) {
  const mix = createEnvelope(energy, intervalMs)
  await yieldThread()
  const bass = createEnvelope(bassEnergy, intervalMs)
  await yieldThread()
  const drops = findDrops({ mix, bass })
  await yieldThread()
  const peaks = findPeaks({ mix })
  await yieldThread()
  return rankCandidates([...sortByStrength(drops), ...sortByStrength(peaks)], mix.durationS)
}
