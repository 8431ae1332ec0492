import { UserError } from '#app/common/errors.js'
import { BIT_DEPTH, BYTES_PER_FRAME, BYTES_PER_SECOND, CHANNEL_COUNT, SAMPLE_RATE } from './format.js'

/** RIFF (12 bytes), JUNK or ds64 (36), fmt (24) and the head of the data chunk (8). */
export const WAV_HEADER_BYTES = 80

const MAX_UINT32 = 0xffffffff
const CHUNK_HEAD_BYTES = 8
const DS64_BYTES = 28
const FORMAT_BYTES = 16
const EXTENSIBLE_FORMAT_BYTES = 40
const PCM_FORMAT_TAG = 1
const EXTENSIBLE_FORMAT_TAG = 0xfffe
const MAX_CHUNK_COUNT = 256

export function getWavSizeBytes (frameCount) {
  return WAV_HEADER_BYTES + frameCount * BYTES_PER_FRAME
}

/** Past 4 GiB the JUNK chunk becomes ds64 and the file becomes RF64 (EBU Tech 3306), so the audio never moves. */
export function createWavHeader (frameCount) {
  const dataBytes = frameCount * BYTES_PER_FRAME
  const riffBytes = getWavSizeBytes(frameCount) - CHUNK_HEAD_BYTES
  const isRf64 = riffBytes >= MAX_UINT32
  const view = new DataView(new ArrayBuffer(WAV_HEADER_BYTES))

  writeChunkHead(view, 0, isRf64 ? 'RF64' : 'RIFF', isRf64 ? MAX_UINT32 : riffBytes)
  writeTag(view, 8, 'WAVE')
  writeChunkHead(view, 12, isRf64 ? 'ds64' : 'JUNK', DS64_BYTES)
  if (isRf64) {
    writeUint64(view, 20, riffBytes)
    writeUint64(view, 28, dataBytes)
    writeUint64(view, 36, frameCount)
  }
  writeChunkHead(view, 48, 'fmt ', FORMAT_BYTES)
  view.setUint16(56, PCM_FORMAT_TAG, true)
  view.setUint16(58, CHANNEL_COUNT, true)
  view.setUint32(60, SAMPLE_RATE, true)
  view.setUint32(64, BYTES_PER_SECOND, true)
  view.setUint16(68, BYTES_PER_FRAME, true)
  view.setUint16(70, BIT_DEPTH, true)
  writeChunkHead(view, 72, 'data', isRf64 ? MAX_UINT32 : dataBytes)
  return new Uint8Array(view.buffer)
}

/**
 * Finds the audio of a RIFF, RF64 or BW64 file of `sizeBytes`, through `readBytes(offset, length)`.
 * Resolves to `{ dataOffset, frameCount }`, counting only the whole frames that the file holds.
 */
export async function parseWavHeader ({ readBytes, sizeBytes }) {
  async function readView (offset, length) {
    const bytes = await readBytes(offset, length)
    if (bytes.length < length) throw createInvalidWavError()
    return new DataView(bytes.buffer, bytes.byteOffset, length)
  }

  const riff = await readView(0, 12)
  if (!['RIFF', 'RF64', 'BW64'].includes(readTag(riff, 0)) || readTag(riff, 8) !== 'WAVE') throw createInvalidWavError()

  let offset = 12
  let ds64DataBytes = 0
  let hasFormat = false
  let data = null
  for (let chunkCount = 0; chunkCount < MAX_CHUNK_COUNT; chunkCount++) {
    const head = await readView(offset, CHUNK_HEAD_BYTES)
    const tag = readTag(head, 0)
    const bodyOffset = offset + CHUNK_HEAD_BYTES
    let bodyBytes = head.getUint32(4, true)

    if (tag === 'ds64') {
      ds64DataBytes = readUint64(await readView(bodyOffset, 16), 8)
    } else if (tag === 'fmt ') {
      assertSupportedFormat(await readView(bodyOffset, Math.min(bodyBytes, EXTENSIBLE_FORMAT_BYTES)))
      hasFormat = true
    } else if (tag === 'data') {
      const declaredBytes = bodyBytes === MAX_UINT32 ? ds64DataBytes : bodyBytes
      // A writer that never finished leaves a size of 0 or 0xffffffff: the audio runs to the end of the file.
      bodyBytes = Math.min(declaredBytes || Infinity, sizeBytes - bodyOffset)
      data = { dataOffset: bodyOffset, frameCount: Math.floor(bodyBytes / BYTES_PER_FRAME) }
    }
    if (hasFormat && data) return data
    offset = bodyOffset + bodyBytes + bodyBytes % 2
  }
  throw createInvalidWavError()
}

function assertSupportedFormat (view) {
  if (view.byteLength < FORMAT_BYTES) throw createInvalidWavError()
  const isExtensible = view.getUint16(0, true) === EXTENSIBLE_FORMAT_TAG && view.byteLength === EXTENSIBLE_FORMAT_BYTES
  const isSupported = view.getUint16(isExtensible ? 24 : 0, true) === PCM_FORMAT_TAG &&
    view.getUint16(2, true) === CHANNEL_COUNT &&
    view.getUint32(4, true) === SAMPLE_RATE &&
    view.getUint16(12, true) === BYTES_PER_FRAME &&
    view.getUint16(14, true) === BIT_DEPTH
  if (!isSupported) {
    throw new UserError('This WAV file is not 48 kHz, 24-bit stereo. Import it to convert it.', { code: 'unsupported-wav' })
  }
}

function createInvalidWavError () {
  return new UserError('This audio file is damaged, or is not a WAV file. If you have another copy, import it.', { code: 'invalid-wav' })
}

function readTag (view, offset) {
  return String.fromCharCode(...new Uint8Array(view.buffer, view.byteOffset + offset, 4))
}

function writeTag (view, offset, tag) {
  for (let index = 0; index < 4; index++) view.setUint8(offset + index, tag.charCodeAt(index))
}

function writeChunkHead (view, offset, tag, bodyBytes) {
  writeTag(view, offset, tag)
  view.setUint32(offset + 4, bodyBytes, true)
}

function readUint64 (view, offset) {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32
}

function writeUint64 (view, offset, value) {
  view.setUint32(offset, value % 2 ** 32, true)
  view.setUint32(offset + 4, Math.floor(value / 2 ** 32), true)
}
