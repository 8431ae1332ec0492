import {
  BLOCKS_PER_INTERVAL, RECORD_LENGTH, countRecords, mergeBlocksToIntervals, sliceRecords
} from '#app/audio/level-records.js'
import { BLOCKS_PER_PAGE, PAGE_FRAMES, createAnalysisFile } from './analysis-file.js'
import { createHeaderBuilder } from './header-builder.js'

/** Writes a stream of block records to the analysis file at `path`. Await each call before the next. */
export function createAnalysisWriter ({ mediaStore, path }) {
  const file = createAnalysisFile({ mediaStore, path })
  const headerBuilder = createHeaderBuilder()
  const pageBlocks = new Float32Array(BLOCKS_PER_PAGE * RECORD_LENGTH)
  const pageIntervals = new Float32Array(BLOCKS_PER_PAGE / BLOCKS_PER_INTERVAL * RECORD_LENGTH)
  let pageIndex = 0
  let blockCount = 0
  let mergedBlockCount = 0

  function mergeBlocksUpTo (endBlock) {
    const intervals = mergeBlocksToIntervals(sliceRecords(pageBlocks, mergedBlockCount, endBlock))
    pageIntervals.set(intervals, mergedBlockCount / BLOCKS_PER_INTERVAL * RECORD_LENGTH)
    headerBuilder.addIntervals(intervals, endBlock - mergedBlockCount)
    mergedBlockCount = endBlock
  }

  async function writePage (frameCount) {
    await file.writePage({
      pageIndex,
      frameCount,
      blocks: sliceRecords(pageBlocks, 0, blockCount),
      intervals: sliceRecords(pageIntervals, 0, Math.ceil(blockCount / BLOCKS_PER_INTERVAL))
    })
    pageIndex++
    blockCount = 0
    mergedBlockCount = 0
  }

  async function appendBlocks (blocks) {
    for (let index = 0; index < countRecords(blocks);) {
      // A full page waits for the next block, which proves that its own last block was not padded.
      if (blockCount === BLOCKS_PER_PAGE) await writePage((pageIndex + 1) * PAGE_FRAMES)
      const taken = sliceRecords(blocks, index, index + BLOCKS_PER_PAGE - blockCount)
      pageBlocks.set(taken, blockCount * RECORD_LENGTH)
      blockCount += countRecords(taken)
      index += countRecords(taken)
      mergeBlocksUpTo(blockCount - blockCount % BLOCKS_PER_INTERVAL)
    }
  }

  /** Resolves to the header: `{ frameCount, loudness, overview }`. */
  async function finish (frameCount) {
    if (blockCount > 0) {
      mergeBlocksUpTo(blockCount)
      await writePage(frameCount)
    }
    const header = headerBuilder.getHeader(frameCount)
    await file.writeHeader(header)
    return header
  }

  return { appendBlocks, finish, getIntegratedLufs: headerBuilder.getIntegratedLufs, getOverview: headerBuilder.getOverview }
}
