import { TICK_MS, findLowerBound, getTick } from './peak.js'
import { forEachProbe, forEachTriplet, hashTriplet } from './triplets.js'

const REFERENCE_TARGET_COUNT = 3
const QUERY_TARGET_COUNT = 5
const MAX_BUCKET_BITS = 24

// The references lie end to end on one timeline. The margin keeps votes for one from reaching its neighbour.
const MARGIN_TICKS = 8000 / TICK_MS
const CELL_TICKS = 256 / TICK_MS
const FULL_WEIGHT_BUCKET_SIZE = 32
const MAX_BUCKET_SIZE = 1000
const MIN_VOTE_COUNT = 3
const MAX_CANDIDATE_COUNT = 8
const MIN_SHARE_OF_BEST_VOTE = 0.25

/** An inverted index from triplet hashes to positions in `references`, each of which has `peaks` and `durationMs`. */
export function createReferenceIndex (references) {
  const startTicks = new Int32Array(references.length + 1)
  for (const [index, reference] of references.entries()) {
    startTicks[index + 1] = startTicks[index] + Math.ceil(reference.durationMs / TICK_MS) + 2 * MARGIN_TICKS
  }
  const peakCount = references.reduce((sum, reference) => sum + reference.peaks.length, 0)
  const bucketMask = 2 ** Math.min(Math.ceil(Math.log2(peakCount + 1)) + 2, MAX_BUCKET_BITS) - 1
  const { bucketStarts, positions } = buildBuckets({ references, startTicks, bucketMask })
  const votes = new Float32Array(Math.ceil(startTicks.at(-1) / CELL_TICKS) + 1)

  /**
   * The references that the first `anchorCount` of `peaks` most resemble, best first, as `{ reference, referenceTick }`.
   * `referenceTick` is the approximate point of the reference that plays at `centerTick`.
   */
  function findCandidates ({ peaks, anchorCount, centerTick }) {
    const votedCells = []
    let anchorTick = 0

    function addVotes (hash, speed) {
      const bucket = hash & bucketMask
      const entryCount = bucketStarts[bucket + 1] - bucketStarts[bucket]
      if (entryCount === 0 || entryCount > MAX_BUCKET_SIZE) return
      // Inverse document frequency: a triplet that many tracks share says little about which of them is playing.
      const weight = Math.min(1, Math.sqrt(FULL_WEIGHT_BUCKET_SIZE / entryCount))
      const distanceTicks = (centerTick - anchorTick) * speed
      for (let entry = bucketStarts[bucket]; entry < bucketStarts[bucket + 1]; entry++) {
        const cell = Math.floor((positions[entry] + distanceTicks) / CELL_TICKS)
        if (votes[cell] < MIN_VOTE_COUNT && votes[cell] + weight >= MIN_VOTE_COUNT) votedCells.push(cell)
        votes[cell] += weight
      }
    }

    votes.fill(0)
    forEachTriplet({ peaks, anchorCount, targetCount: QUERY_TARGET_COUNT }, (anchor, middle, last) => {
      anchorTick = getTick(anchor)
      forEachProbe(anchor, middle, last, addVotes)
    })
    return selectCandidates(votedCells)
  }

  function selectCandidates (votedCells) {
    // The votes for one position can fall on both sides of a cell boundary.
    const countVotes = cell => votes[cell] + Math.max(votes[cell - 1], votes[cell + 1])
    const bestVoteCount = votedCells.reduce((best, cell) => Math.max(best, countVotes(cell)), 0)
    const rankedCells = votedCells
      .filter(cell => countVotes(cell) >= MIN_SHARE_OF_BEST_VOTE * bestVoteCount)
      .sort((first, second) => countVotes(second) - countVotes(first))

    const candidateByIndex = new Map()
    for (const cell of rankedCells) {
      if (candidateByIndex.size === MAX_CANDIDATE_COUNT) break
      const tick = (cell + 0.5) * CELL_TICKS
      const index = findLowerBound(startTicks, tick) - 1
      if (candidateByIndex.has(index)) continue
      candidateByIndex.set(index, { reference: references[index], referenceTick: tick - startTicks[index] - MARGIN_TICKS })
    }
    return [...candidateByIndex.values()]
  }

  return { findCandidates, sizeBytes: 4 * peakCount + bucketStarts.byteLength + positions.byteLength + votes.byteLength }
}

/** A counting sort in two passes. Bucket `b` holds `positions` from `bucketStarts[b]` to `bucketStarts[b + 1]`. */
function buildBuckets ({ references, startTicks, bucketMask }) {
  function forEachEntry (visit) {
    for (const [index, { peaks }] of references.entries()) {
      forEachTriplet({ peaks, targetCount: REFERENCE_TARGET_COUNT }, (anchor, middle, last) => {
        visit(hashTriplet(anchor, middle, last) & bucketMask, startTicks[index] + MARGIN_TICKS + getTick(anchor))
      })
    }
  }

  const bucketStarts = new Int32Array(bucketMask + 2)
  forEachEntry(bucket => { bucketStarts[bucket]++ })
  for (let bucket = 1; bucket < bucketStarts.length; bucket++) bucketStarts[bucket] += bucketStarts[bucket - 1]

  const positions = new Int32Array(bucketStarts.at(-1))
  forEachEntry((bucket, position) => { positions[--bucketStarts[bucket]] = position })
  return { bucketStarts, positions }
}
