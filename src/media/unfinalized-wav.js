const FIRST_CHUNK_OFFSET = 12
const CHUNK_HEADER_BYTES = 8
const MAX_CHUNK_COUNT = 256
const RF64_SIZE_PLACEHOLDER = 0xffffffff
const APPENDED_TAG = /^(ID3|TAG|APET)/

/**
 * A recorder that was killed leaves a data size of 0, or the size of its last header update, and FFmpeg stops there.
 * Returns the number of sample bytes that such a file really holds, or null when the header is right.
 */
export async function findUnfinalizedDataSize ({ mediaStore, path, sizeBytes }) {
  async function readChunk (offset) {
    const bytes = await mediaStore.read(path, offset, 3 * CHUNK_HEADER_BYTES)
    if (bytes.length < CHUNK_HEADER_BYTES) return null
    const view = new DataView(bytes.buffer)
    return { id: String.fromCharCode(...bytes.subarray(0, 4)), size: view.getUint32(4, true), bodyOffset: offset + CHUNK_HEADER_BYTES, view }
  }

  async function isFollowedBySamples (endOffset) {
    // Some writers omit the pad byte after an odd size.
    for (const offset of new Set([endOffset, endOffset + endOffset % 2])) {
      const chunk = await readChunk(offset)
      if (!chunk || APPENDED_TAG.test(chunk.id)) return false
      if (/^[ -~]{4}$/.test(chunk.id) && chunk.bodyOffset + chunk.size <= sizeBytes + 1) return false
    }
    return true
  }

  // Big-endian RIFX files, and files behind an ID3 tag, are left to FFmpeg.
  const riff = await readChunk(0)
  if (!['RIFF', 'RF64', 'BW64'].includes(riff?.id)) return null

  let rf64DataSize = null
  let chunk = await readChunk(FIRST_CHUNK_OFFSET)
  for (let chunkCount = 0; chunk && chunk.id !== 'data' && chunkCount < MAX_CHUNK_COUNT; chunkCount++) {
    if (chunk.id === 'ds64') rf64DataSize = chunk.view.getUint32(16, true) + chunk.view.getUint32(20, true) * 2 ** 32
    chunk = await readChunk(chunk.bodyOffset + chunk.size + chunk.size % 2)
  }
  if (chunk?.id !== 'data') return null

  const declaredSize = chunk.size === RF64_SIZE_PLACEHOLDER ? rf64DataSize ?? Infinity : chunk.size
  const availableSize = sizeBytes - chunk.bodyOffset
  const isHeaderCurrent = declaredSize > 0 && riff.bodyOffset + riff.size === sizeBytes
  const isUnfinalized = declaredSize > availableSize || (!isHeaderCurrent && await isFollowedBySamples(chunk.bodyOffset + declaredSize))
  return isUnfinalized ? availableSize : null
}
