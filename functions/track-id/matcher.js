// Finds references in an excerpt of a set. The index proposes candidates for each window, alignment verifies them,
// and each good alignment is followed through the neighbouring windows. Similar music can resemble a reference for
// one window, but only the reference itself stays aligned while the melody moves on.
import { alignCandidate } from './alignment.js'
import { SAMPLE_RATE } from './audio-format.js'
import { computeFingerprint } from './fingerprint.js'
import { QUERY_RANK_LIMIT, TICK_MS, slicePeaks } from './peak.js'

const WINDOW_MS = 6000
const WINDOW_TICKS = WINDOW_MS / TICK_MS

/** A window adds to the evidence by the amount that its similarity exceeds this. */
const BASE_SIMILARITY = 0.55
const MIN_FOLLOW_PRESENCE = 0.4
const MAX_SKIPPED_WINDOWS = 1
const MIN_AUDIBLE_PRESENCE = 0.55
const MIN_AUDIBLE_DOMINANCE = 0.3

// Drums alone count for less, because two tracks can open with the same loop.
const FULL_WEIGHT_TONAL_COUNT = 20
const MIN_WINDOW_WEIGHT = 0.25

// About 12 s of a clean match. A short reference cannot give that much.
const REQUIRED_EVIDENCE = 0.8
const REQUIRED_EVIDENCE_PER_REFERENCE_MS = 0.04 / 1000

const getSimilarity = ({ presence, dominance }) => Math.sqrt(presence * dominance)

/**
 * Returns the matches of `samples` in `indexes`, with times from the excerpt's start.
 *
 * @returns {{ referenceId: string, artist: string, title: string, startMs: number, endMs: number, evidence: number,
 *   confidence: number, isConclusive: boolean }[]} An inconclusive match is one that the excerpt's end cut short.
 */
export function matchExcerpt ({ indexes, samples }) {
  const peaks = computeFingerprint(samples, QUERY_RANK_LIMIT)
  const durationMs = samples.length / SAMPLE_RATE * 1000
  const windows = Array.from({ length: Math.round(durationMs / WINDOW_MS) }, (_, index) => ({
    windowPeaks: slicePeaks(peaks, index * WINDOW_TICKS, (index + 1) * WINDOW_TICKS),
    centerTick: (index + 0.5) * WINDOW_TICKS,
    radiusTicks: WINDOW_TICKS / 2
  }))

  const runs = []
  for (const seed of findSeeds({ indexes, peaks, windows })) {
    if (runs.some(run => run.some(alignment => isExplainedBy(seed, alignment)))) continue
    runs.push([...followAlignment(seed, windows, -1).reverse(), seed, ...followAlignment(seed, windows, 1)])
  }
  const matches = runs.map(describeRun).filter(match => match.isConclusive || match.endMs === windows.length * WINDOW_MS)
  return removeContainedMatches(matches)
}

/** The alignments that add to the evidence, best first. */
function findSeeds ({ indexes, peaks, windows }) {
  return windows
    .flatMap((window, windowIndex) => {
      // The triplets of the window's last peaks end in the next window.
      const query = {
        peaks: slicePeaks(peaks, windowIndex * WINDOW_TICKS, (windowIndex + 2) * WINDOW_TICKS),
        anchorCount: window.windowPeaks.length,
        centerTick: window.centerTick
      }
      return indexes.flatMap(index => index.findCandidates(query)).map(candidate => ({ ...alignCandidate(candidate, window), windowIndex }))
    })
    .filter(alignment => getSimilarity(alignment) > BASE_SIMILARITY)
    .sort((first, second) => getSimilarity(second) - getSimilarity(first))
}

// A loop aligns almost equally well at each of its repeats.
function isExplainedBy (seed, alignment) {
  return alignment.windowIndex === seed.windowIndex && alignment.reference === seed.reference &&
    getSimilarity(alignment) > getSimilarity(seed) - 0.1
}

/** Each window is aligned afresh from the one before, so the speed may drift. `direction` is 1 or -1. */
function followAlignment (seed, windows, direction) {
  const alignments = []
  let previous = seed
  for (let windowIndex = seed.windowIndex + direction; windows[windowIndex]; windowIndex += direction) {
    const windowDistance = windowIndex - previous.windowIndex
    if (Math.abs(windowDistance) > MAX_SKIPPED_WINDOWS + 1) break
    const referenceTick = previous.referenceTick + windowDistance * WINDOW_TICKS * previous.speed
    const alignment = alignCandidate({ reference: seed.reference, referenceTick }, windows[windowIndex])
    if (alignment.presence < MIN_FOLLOW_PRESENCE) continue
    previous = { ...alignment, windowIndex }
    alignments.push(previous)
  }
  return alignments
}

function describeRun (run) {
  const { id, artist, title, durationMs } = run[0].reference
  const similar = run.filter(alignment => getSimilarity(alignment) > BASE_SIMILARITY)
  const firstAudible = run.find(alignment =>
    alignment === similar[0] || (alignment.presence >= MIN_AUDIBLE_PRESENCE && alignment.dominance >= MIN_AUDIBLE_DOMINANCE)
  )
  const evidence = similar.reduce((sum, alignment) => sum + getWindowWeight(alignment) * (getSimilarity(alignment) - BASE_SIMILARITY), 0)
  const evidenceRatio = evidence / Math.min(REQUIRED_EVIDENCE, REQUIRED_EVIDENCE_PER_REFERENCE_MS * durationMs)
  const meanSimilarity = similar.reduce((sum, alignment) => sum + getSimilarity(alignment), 0) / similar.length

  return {
    referenceId: id,
    artist,
    title,
    startMs: Math.round(firstAudible.startTick * TICK_MS),
    endMs: (similar.at(-1).windowIndex + 1) * WINDOW_MS,
    evidence: Math.round(100 * evidence) / 100,
    confidence: Math.floor(100 * meanSimilarity * (1 - Math.exp(-evidenceRatio))) / 100,
    isConclusive: evidenceRatio >= 1
  }
}

function getWindowWeight ({ tonalCount }) {
  return Math.max(MIN_WINDOW_WEIGHT, Math.min(1, tonalCount / FULL_WEIGHT_TONAL_COUNT))
}

/** Keeps a match unless a stronger match of the same reference spans it. */
function removeContainedMatches (matches) {
  const ranked = matches.sort((first, second) => second.evidence - first.evidence)
  return ranked.filter((match, index) => !ranked.slice(0, index).some(stronger =>
    stronger.referenceId === match.referenceId && stronger.startMs <= match.startMs && stronger.endMs >= match.endMs
  ))
}
