import { sliceRecords } from '#app/audio/level-records.js'
import { LOOK_AHEAD_BLOCKS, LOOK_BEHIND_BLOCKS, computeEnvelope } from '#app/audio/limiter.js'

/** One minute: a few milliseconds of work on Hermes, and 200 kB. */
export const WINDOW_BLOCKS = 12000

/** The source's `blocks` from `startBlock` to `endBlock` and the limiter's `envelope` at their boundaries. */
export async function readLimiterWindow ({ analysis, startBlock, endBlock }) {
  const blocks = await analysis.readBlocks(startBlock - LOOK_BEHIND_BLOCKS, endBlock + LOOK_AHEAD_BLOCKS)
  const endIndex = LOOK_BEHIND_BLOCKS + endBlock - startBlock
  return {
    blocks: sliceRecords(blocks, LOOK_BEHIND_BLOCKS, endIndex),
    envelope: computeEnvelope(blocks).subarray(LOOK_BEHIND_BLOCKS, endIndex + 1)
  }
}
