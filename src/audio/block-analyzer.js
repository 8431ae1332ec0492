import { GROUPS_PER_BLOCK, GROUP_FRAMES, createFilterState, filterBlock } from './block-filter.js'
import { BYTES_PER_FRAME, CHANNEL_COUNT } from './format.js'
import { BASS_ENERGY, BLOCK_FRAMES, ENERGY, PEAK, RECORD_LENGTH, countBlocks } from './level-records.js'
import { FULL_SCALE, concatenateBytes, countFrames } from './pcm.js'
import { CONTEXT_FRAMES, CURVATURE_FACTOR, measureTruePeak } from './true-peak.js'

// A group that could raise the peak by under 0.02 dB is not oversampled, which skips the crests of plain bass.
const PEAK_TOLERANCE = 1.002

/**
 * Turns a stream of s24le frames into one level record per block. The result does not depend on the chunk sizes.
 *
 * The filters run 8 frames ahead of the block, so that the interpolation window of each group lies within
 * filtered groups: the current one and the one before it.
 */
export function createBlockAnalyzer () {
  const state = createFilterState()
  const groupPeaks = new Float64Array(GROUPS_PER_BLOCK)
  const groupCurvatures = new Float64Array(GROUPS_PER_BLOCK)
  let previousPeak = 0
  let previousCurvature = Infinity
  let isAtStart = true
  // The context before the next block, then the frames that do not yet make a block with its context after it.
  let pendingBytes = new Uint8Array(CONTEXT_FRAMES * BYTES_PER_FRAME)

  /** Oversamples each run of groups whose bound exceeds the peak so far. */
  function measureBlockPeak (halfWords, blockStartFrame) {
    let peak = 0
    for (let group = 0; group < GROUPS_PER_BLOCK; group++) {
      const groupPeak = groupPeaks[group]
      if (groupPeak > peak) peak = groupPeak
    }

    let runStartFrame = blockStartFrame
    let maxOvershoot = 0
    for (let group = 0; group < GROUPS_PER_BLOCK; group++) {
      const groupPeak = groupPeaks[group]
      const curvature = groupCurvatures[group]
      const overshoot = CURVATURE_FACTOR * (curvature > previousCurvature ? curvature : previousCurvature)
      const isCandidate = (groupPeak > previousPeak ? groupPeak : previousPeak) + overshoot > peak * PEAK_TOLERANCE
      const groupStartFrame = blockStartFrame + group * GROUP_FRAMES
      previousPeak = groupPeak
      previousCurvature = curvature

      if (!isCandidate) {
        if (runStartFrame < groupStartFrame) peak = measureRun(halfWords, runStartFrame, groupStartFrame, peak, maxOvershoot)
        runStartFrame = groupStartFrame + GROUP_FRAMES
        maxOvershoot = 0
      } else if (overshoot > maxOvershoot) {
        maxOvershoot = overshoot
      }
    }
    const blockEndFrame = blockStartFrame + BLOCK_FRAMES
    return runStartFrame < blockEndFrame ? measureRun(halfWords, runStartFrame, blockEndFrame, peak, maxOvershoot) : peak
  }

  /** Returns the records of the blocks that `bytes` completes. */
  function analyzeFrames (bytes) {
    const input = concatenateBytes(pendingBytes, bytes)
    const blockCount = Math.max(0, Math.floor((countFrames(input) - 2 * CONTEXT_FRAMES) / BLOCK_FRAMES))
    if (isAtStart && blockCount > 0) {
      mirrorStart(input)
      isAtStart = false
    }

    const words = new Int32Array(input.buffer, 0, Math.floor(input.length / 4))
    const halfWords = new Int16Array(input.buffer)
    const blocks = new Float32Array(blockCount * RECORD_LENGTH)
    for (let block = 0; block < blockCount; block++) {
      const startFrame = CONTEXT_FRAMES + block * BLOCK_FRAMES
      const { energy, bassEnergy } = filterBlock({ words, startFrame: startFrame + CONTEXT_FRAMES, state, groupPeaks, groupCurvatures })
      blocks[block * RECORD_LENGTH + PEAK] = measureBlockPeak(halfWords, startFrame) / FULL_SCALE
      blocks[block * RECORD_LENGTH + ENERGY] = energy
      blocks[block * RECORD_LENGTH + BASS_ENERGY] = bassEnergy
    }
    pendingBytes = input.slice(blockCount * BLOCK_FRAMES * BYTES_PER_FRAME)
    return blocks
  }

  /** Ends the stream with silence, and returns the records of the remaining frames. */
  function flushFrames () {
    const frameCount = countFrames(pendingBytes) - CONTEXT_FRAMES
    const paddingFrameCount = countBlocks(frameCount) * BLOCK_FRAMES + CONTEXT_FRAMES - frameCount
    return analyzeFrames(new Uint8Array(paddingFrameCount * BYTES_PER_FRAME))
  }

  return { analyzeFrames, flushFrames }
}

function measureRun (halfWords, startFrame, endFrame, knownPeak, maxOvershoot) {
  let peak = knownPeak
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    peak = measureTruePeak({ halfWords, channel, startFrame, endFrame, knownPeak: peak, maxOvershoot })
  }
  return peak
}

// Audio that starts in mid-waveform would read as a step with overshoot after a context of silence.
function mirrorStart (input) {
  for (let distance = 1; distance <= CONTEXT_FRAMES; distance++) {
    const sourceOffset = (CONTEXT_FRAMES + distance) * BYTES_PER_FRAME
    input.copyWithin((CONTEXT_FRAMES - distance) * BYTES_PER_FRAME, sourceOffset, sourceOffset + BYTES_PER_FRAME)
  }
}
