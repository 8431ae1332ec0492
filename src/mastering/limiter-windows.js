import { countRecords, sliceRecords } from '#app/audio/level-records.js'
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

/**
 * Replaces `analysis` in `readLimiterWindow` for consecutive windows from block 0. It reads ahead to the next multiple of
 * WINDOW_BLOCKS and keeps the overlap, so a window takes one file read and not two more for its context.
 */
export function createSequentialBlockReader (analysis) {
  let buffer = new Float32Array(0)
  let bufferStartBlock = -LOOK_BEHIND_BLOCKS

  async function readBlocks (startBlock, endBlock) {
    const bufferEndBlock = bufferStartBlock + countRecords(buffer)
    const keptBlocks = sliceRecords(buffer, startBlock - bufferStartBlock, countRecords(buffer))
    const addedBlocks = await analysis.readBlocks(bufferEndBlock, Math.ceil(endBlock / WINDOW_BLOCKS) * WINDOW_BLOCKS)
    buffer = new Float32Array(keptBlocks.length + addedBlocks.length)
    buffer.set(keptBlocks)
    buffer.set(addedBlocks, keptBlocks.length)
    bufferStartBlock = startBlock
    return sliceRecords(buffer, 0, endBlock - startBlock)
  }

  return { readBlocks }
}
