import { BLOCKS_PER_INTERVAL, BLOCK_FRAMES, RECORD_LENGTH } from '#app/audio/level-records.js'
import { OVERVIEW_CAPACITY } from './overview.js'

// Layout: a header with the loudness figures and the overview, then one segment per 10 minutes of audio.
// A segment holds 60 pages of intervals and then 60 pages of blocks, so a long range of intervals takes few reads.
// The header and every page start with a checksum that also covers the version, position and frame count.
// Raise FORMAT_VERSION when the layout or the meaning of a value changes: older files are then rebuilt.
const FORMAT_VERSION = 1

export const BLOCKS_PER_PAGE = 2000
export const PAGE_FRAMES = BLOCKS_PER_PAGE * BLOCK_FRAMES
export const PAGES_PER_SEGMENT = 60

const HEADER_PAGE_INDEX = -1
const HEADER_FIELD_COUNT = 5
const getSealedBytes = valueCount => (1 + valueCount) * 4
const HEADER_BYTES = getSealedBytes(HEADER_FIELD_COUNT + OVERVIEW_CAPACITY * RECORD_LENGTH)

const defineTier = (recordFrames, segmentOffset) =>
  ({ recordFrames, segmentOffset, pageBytes: getSealedBytes(PAGE_FRAMES / recordFrames * RECORD_LENGTH) })

export const INTERVAL_TIER = defineTier(BLOCKS_PER_INTERVAL * BLOCK_FRAMES, 0)
export const BLOCK_TIER = defineTier(BLOCK_FRAMES, PAGES_PER_SEGMENT * INTERVAL_TIER.pageBytes)

const SEGMENT_BYTES = PAGES_PER_SEGMENT * (INTERVAL_TIER.pageBytes + BLOCK_TIER.pageBytes)

export const countPages = frameCount => Math.ceil(frameCount / PAGE_FRAMES)
export const getPageFrameCount = ({ frameCount, pageIndex }) => Math.min(PAGE_FRAMES, frameCount - pageIndex * PAGE_FRAMES)

/** An upper bound, for the space check. */
export function estimateAnalysisBytes (frameCount) {
  return getPageOffset(BLOCK_TIER, countPages(frameCount))
}

/**
 * The analysis file at `path`. It is a cache, so no call rejects: a failed write is dropped,
 * and whatever is missing, damaged, unreadable or written for another `frameCount` reads as null.
 */
export function createAnalysisFile ({ mediaStore, path }) {
  const readBytes = (offset, length) => mediaStore.read(path, offset, length).catch(() => new Uint8Array(0))
  const writeBytes = (offset, bytes) => mediaStore.write(path, offset, bytes).catch(() => {})

  /** `frameCount` is the length of the audio so far. */
  async function writePage ({ pageIndex, frameCount, blocks, intervals }) {
    const keys = [pageIndex, getPageFrameCount({ frameCount, pageIndex })]
    await writeBytes(getPageOffset(BLOCK_TIER, pageIndex), sealValues(blocks, BLOCK_TIER.pageBytes, keys))
    await writeBytes(getPageOffset(INTERVAL_TIER, pageIndex), sealValues(intervals, INTERVAL_TIER.pageBytes, keys))
  }

  /** The records of each page, in one read. The pages must lie in one segment. */
  async function readPages ({ tier, startPage, endPage, frameCount }) {
    const bytes = await readBytes(getPageOffset(tier, startPage), (endPage - startPage) * tier.pageBytes)
    return Array.from({ length: endPage - startPage }, (_, index) => {
      const pageIndex = startPage + index
      const pageFrameCount = getPageFrameCount({ frameCount, pageIndex })
      const values = unsealValues(bytes, index * tier.pageBytes, tier.pageBytes, [pageIndex, pageFrameCount])
      return values?.subarray(0, Math.ceil(pageFrameCount / tier.recordFrames) * RECORD_LENGTH) ?? null
    })
  }

  function writeHeader ({ frameCount, loudness, overview }) {
    const values = new Float32Array(HEADER_FIELD_COUNT + overview.records.length)
    values.set([loudness.integratedLufs ?? NaN, loudness.truePeakDb ?? NaN, loudness.lra, overview.recordMs, overview.records.length])
    values.set(overview.records, HEADER_FIELD_COUNT)
    return writeBytes(0, sealValues(values, HEADER_BYTES, [HEADER_PAGE_INDEX, frameCount]))
  }

  async function readHeader (frameCount) {
    const values = unsealValues(await readBytes(0, HEADER_BYTES), 0, HEADER_BYTES, [HEADER_PAGE_INDEX, frameCount])
    if (!values || await isTruncated(frameCount)) return null
    const [integratedLufs, truePeakDb, lra] = Array.from(values.subarray(0, 3), value => Number.isNaN(value) ? null : Math.round(value * 100) / 100)
    const [recordMs, valueCount] = values.subarray(3, HEADER_FIELD_COUNT)
    return {
      frameCount,
      loudness: { integratedLufs, truePeakDb, lra },
      overview: { recordMs, records: values.subarray(HEADER_FIELD_COUNT, HEADER_FIELD_COUNT + valueCount) }
    }
  }

  async function isTruncated (frameCount) {
    const file = await mediaStore.get(path).catch(() => null)
    return !file || (frameCount > 0 && file.sizeBytes < getPageOffset(BLOCK_TIER, countPages(frameCount) - 1) + BLOCK_TIER.pageBytes)
  }

  return { writePage, readPages, writeHeader, readHeader }
}

function getPageOffset (tier, pageIndex) {
  const segmentIndex = Math.floor(pageIndex / PAGES_PER_SEGMENT)
  return HEADER_BYTES + segmentIndex * SEGMENT_BYTES + tier.segmentOffset + (pageIndex % PAGES_PER_SEGMENT) * tier.pageBytes
}

function sealValues (values, sizeBytes, keys) {
  const words = new Int32Array(sizeBytes / 4)
  new Float32Array(words.buffer).set(values, 1)
  words[0] = computeChecksum(words, keys)
  return new Uint8Array(words.buffer)
}

function unsealValues (bytes, offset, sizeBytes, keys) {
  if (offset + sizeBytes > bytes.length) return null
  const words = new Int32Array(bytes.buffer, offset, sizeBytes / 4)
  return words[0] === computeChecksum(words, keys) ? new Float32Array(bytes.buffer, offset + 4, words.length - 1) : null
}

function computeChecksum (words, keys) {
  let checksum = FORMAT_VERSION
  for (const key of keys) checksum = (checksum * 65599 + key) | 0
  for (let index = 1, length = words.length; index < length; index++) checksum = (checksum << 5) - checksum + words[index] | 0
  return checksum
}
