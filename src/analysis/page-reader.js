import { createBlockAnalyzer } from '#app/audio/block-analyzer.js'
import { BLOCK_FRAMES, RECORD_LENGTH, countBlocks, mergeBlocksToIntervals, sliceRecords } from '#app/audio/level-records.js'
import { readChunks } from '#app/audio/read-chunks.js'
import { CONTEXT_FRAMES } from '#app/audio/true-peak.js'
import { throwIfCancelled } from '#app/common/errors.js'
import { BLOCK_TIER, PAGES_PER_SEGMENT, PAGE_FRAMES, countPages, getPageFrameCount } from './analysis-file.js'

// After 200 ms the filters have forgotten their initial state, so a page can be analysed on its own.
const PRE_ROLL_FRAMES = 40 * BLOCK_FRAMES
// Bounds the work between two reads to a few milliseconds. Each count divides PAGES_PER_SEGMENT.
const getPagesPerRead = tier => tier === BLOCK_TIER ? 6 : PAGES_PER_SEGMENT

/** Reads the analysis `file` of the AudioSource `source`. A missing or damaged page is analysed again and stored. */
export function createPageReader ({ file, source }) {
  const { frameCount } = source

  async function rebuildPage ({ pageIndex, signal }) {
    const pageStartFrame = pageIndex * PAGE_FRAMES
    const startFrame = Math.max(0, pageStartFrame - PRE_ROLL_FRAMES)
    const endFrame = Math.min(frameCount, pageStartFrame + PAGE_FRAMES + CONTEXT_FRAMES)
    const analyzer = createBlockAnalyzer()
    const analysed = new Float32Array(countBlocks(endFrame - startFrame) * RECORD_LENGTH)
    let offset = 0
    const storeBlocks = blocks => {
      analysed.set(blocks, offset)
      offset += blocks.length
    }
    await readChunks({ source, startFrame, endFrame, signal, handleChunk: bytes => storeBlocks(analyzer.analyzeFrames(bytes)) })
    storeBlocks(analyzer.flushFrames())

    const firstBlock = (pageStartFrame - startFrame) / BLOCK_FRAMES
    const blocks = sliceRecords(analysed, firstBlock, firstBlock + countBlocks(getPageFrameCount({ frameCount, pageIndex })))
    const page = { blocks, intervals: mergeBlocksToIntervals(blocks) }
    await file.writePage({ ...page, pageIndex, frameCount })
    return page
  }

  /** Calls `handlePage(records, pageIndex)` for each page, in order. */
  async function readPages ({ tier, startPage = 0, endPage = countPages(frameCount), signal, handlePage }) {
    const pagesPerRead = getPagesPerRead(tier)
    for (let pageIndex = startPage; pageIndex < endPage;) {
      throwIfCancelled(signal)
      const readEndPage = Math.min(endPage, pageIndex - pageIndex % pagesPerRead + pagesPerRead)
      for (const stored of await file.readPages({ tier, startPage: pageIndex, endPage: readEndPage, frameCount })) {
        const records = stored ?? (await rebuildPage({ pageIndex, signal }))[tier === BLOCK_TIER ? 'blocks' : 'intervals']
        handlePage(records, pageIndex++)
      }
    }
  }

  /** The records from `startIndex` to `endIndex`. Those outside the audio are silent. */
  async function readRecords ({ tier, startIndex, endIndex }) {
    const recordsPerPage = PAGE_FRAMES / tier.recordFrames
    const output = new Float32Array((endIndex - startIndex) * RECORD_LENGTH)
    await readPages({
      tier,
      startPage: Math.max(0, Math.floor(startIndex / recordsPerPage)),
      endPage: Math.min(countPages(frameCount), Math.ceil(endIndex / recordsPerPage)),
      handlePage (records, pageIndex) {
        const pageStartIndex = pageIndex * recordsPerPage
        const overlap = sliceRecords(records, Math.max(0, startIndex - pageStartIndex), endIndex - pageStartIndex)
        if (overlap.length > 0) output.set(overlap, Math.max(0, pageStartIndex - startIndex) * RECORD_LENGTH)
      }
    })
    return output
  }

  return { readPages, readRecords }
}
