import { convertDbToGain } from '#app/audio/decibels.js'
import { BYTES_PER_FRAME } from '#app/audio/format.js'
import { BASS_ENERGY, BLOCK_FRAMES, ENERGY, PEAK, RECORD_LENGTH, countBlocks, sliceRecords } from '#app/audio/level-records.js'
import { applyBlockGains, getLimitedGain } from '#app/audio/limiter.js'
import { countFrames } from '#app/audio/pcm.js'
import { WINDOW_BLOCKS, readLimiterWindow } from './limiter-windows.js'

/**
 * The AudioSource `source` with `gainDb` applied and its true peak limited to `thresholdDb`.
 * A frame's value does not depend on where reading starts, so the preview and the render are identical.
 */
export function createMasterSource ({ source, analysis, gainDb, thresholdDb }) {
  const gain = convertDbToGain(gainDb)
  const threshold = convertDbToGain(thresholdDb)
  const { frameCount } = source
  let latestWindow = null

  async function loadWindow (startBlock, minEndBlock) {
    const endBlock = Math.max(minEndBlock, Math.min(startBlock + WINDOW_BLOCKS, countBlocks(frameCount)))
    const { blocks, envelope } = await readLimiterWindow({ analysis, startBlock, endBlock })
    const gains = new Float64Array(envelope.length)
    for (let index = 0; index < gains.length; index++) gains[index] = getLimitedGain(envelope[index], gain, threshold)
    return { startBlock, endBlock, blocks, gains }
  }

  async function readBlockGains (startBlock, endBlock) {
    const isLoaded = latestWindow && startBlock >= latestWindow.startBlock && endBlock <= latestWindow.endBlock
    if (!isLoaded) latestWindow = await loadWindow(startBlock, endBlock)
    const [startIndex, endIndex] = [startBlock - latestWindow.startBlock, endBlock - latestWindow.startBlock]
    return { blocks: sliceRecords(latestWindow.blocks, startIndex, endIndex), gains: latestWindow.gains.subarray(startIndex, endIndex + 1) }
  }

  async function readFrames (startFrame, requestedFrameCount) {
    const endFrame = Math.min(frameCount, startFrame + requestedFrameCount)
    if (endFrame <= startFrame) return new Uint8Array(0)
    const startBlock = Math.floor(startFrame / BLOCK_FRAMES)
    const blockStartFrame = startBlock * BLOCK_FRAMES
    const { gains } = await readBlockGains(startBlock, countBlocks(endFrame))
    const bytes = applyBlockGains(await source.readFrames(blockStartFrame, endFrame - blockStartFrame), gains)
    return startFrame === blockStartFrame ? bytes : bytes.slice((startFrame - blockStartFrame) * BYTES_PER_FRAME)
  }

  /** Stands in for the block analyzer in a render: it derives the output's records, at a fiftieth of the cost of measuring them. */
  function createOutputAnalyzer () {
    let writtenFrameCount = 0
    let nextBlock = 0

    async function deriveBlocksUpTo (endBlock) {
      const range = await readBlockGains(nextBlock, endBlock)
      nextBlock = endBlock
      return scaleBlocks(range)
    }

    return {
      analyzeFrames (bytes) {
        writtenFrameCount += countFrames(bytes)
        return deriveBlocksUpTo(Math.floor(writtenFrameCount / BLOCK_FRAMES))
      },
      flushFrames: () => deriveBlocksUpTo(countBlocks(writtenFrameCount))
    }
  }

  return { frameCount, readFrames, createOutputAnalyzer }
}

function scaleBlocks ({ blocks, gains }) {
  const output = new Float32Array(blocks.length)
  let startGain = gains[0]
  for (let offset = 0, boundary = 1; offset < blocks.length; offset += RECORD_LENGTH, boundary++) {
    const endGain = gains[boundary]
    const meanSquareGain = (startGain * startGain + startGain * endGain + endGain * endGain) / 3
    output[offset + PEAK] = blocks[offset + PEAK] * (startGain > endGain ? startGain : endGain)
    output[offset + ENERGY] = blocks[offset + ENERGY] * meanSquareGain
    output[offset + BASS_ENERGY] = blocks[offset + BASS_ENERGY] * meanSquareGain
    startGain = endGain
  }
  return output
}
