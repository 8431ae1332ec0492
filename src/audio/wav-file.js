import pLimit from 'p-limit'
import { UserError } from '#app/common/errors.js'
import { clampNumber } from '#app/common/numbers.js'
import { BYTES_PER_FRAME } from './format.js'
import { countFrames } from './pcm.js'
import { WAV_HEADER_BYTES, createWavHeader, getWavSizeBytes, parseWavHeader } from './wav-header.js'

/**
 * Random access to s24le stereo frames.
 *
 * @typedef {object} AudioSource
 * @property {number} frameCount
 * @property {(startFrame: number, frameCount: number) => Promise<Uint8Array>} readFrames
 *   Fewer frames at the end. The result is the caller's own and has a byteOffset of 0.
 */

/** Writes a new WAV at `path`. Calls run in order. A failed `append` adds no frame and can be repeated. */
export function createWavWriter ({ mediaStore, path }) {
  const runSerially = pLimit(1)
  let frameCount = 0
  let hasHeader = false

  async function writeHeader () {
    await mediaStore.write(path, 0, createWavHeader(frameCount))
    hasHeader = true
  }

  async function writeFrames (bytes) {
    const addedFrameCount = countFrames(bytes)
    if (!hasHeader) await writeHeader()
    await mediaStore.write(path, getWavSizeBytes(frameCount), bytes)
    frameCount += addedFrameCount
  }

  return {
    get frameCount () { return frameCount },
    append: bytes => runSerially(writeFrames, bytes),
    updateHeader: () => runSerially(writeHeader),
    async finish () {
      await runSerially(writeHeader)
      return { frameCount, sizeBytes: getWavSizeBytes(frameCount) }
    }
  }
}

/** Resolves to an AudioSource with its `dataOffset`. Rejects with a UserError unless the WAV is in the app's format. */
export async function openWavSource ({ mediaStore, path }) {
  const file = await mediaStore.get(path)
  if (!file) throw new UserError('The audio file is no longer on this phone.', { code: 'audio-missing' })
  const { dataOffset, frameCount } = await parseWavHeader({
    readBytes: (offset, length) => mediaStore.read(path, offset, length),
    sizeBytes: file.sizeBytes
  })

  async function readFrames (startFrame, requestedFrameCount) {
    if (!Number.isInteger(startFrame) || startFrame < 0) {
      throw new RangeError(`startFrame must be a non-negative integer, got ${startFrame}`)
    }
    const length = clampNumber(frameCount - startFrame, 0, requestedFrameCount) * BYTES_PER_FRAME
    if (length <= 0) return new Uint8Array(0)
    const bytes = await mediaStore.read(path, dataOffset + startFrame * BYTES_PER_FRAME, length)
    if (bytes.length < length) throw new Error(`read ${bytes.length} of ${length} bytes at frame ${startFrame} of "${path}"`)
    return bytes
  }

  return { frameCount, dataOffset, readFrames }
}

/**
 * Rewrites the header of a `createWavWriter` file so that it covers every whole frame on disk.
 * It leaves alone a missing file and a readable WAV with another layout, whose audio the header could overwrite.
 */
export async function repairWav ({ mediaStore, path }) {
  const file = await mediaStore.get(path)
  if (!file) return { frameCount: 0 }

  const source = await openWavSource({ mediaStore, path }).catch(ignoreInvalidHeader)
  if (source && source.dataOffset !== WAV_HEADER_BYTES) return { frameCount: source.frameCount }

  const frameCount = Math.max(0, Math.floor((file.sizeBytes - WAV_HEADER_BYTES) / BYTES_PER_FRAME))
  await mediaStore.write(path, 0, createWavHeader(frameCount))
  return { frameCount }
}

function ignoreInvalidHeader (error) {
  if (!(error instanceof UserError)) throw error
}
