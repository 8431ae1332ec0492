import { BYTES_PER_FRAME } from '#app/audio/format.js'
import { addFrames, applyGainRamp } from '#app/audio/gain-ramp.js'
import { packFrames, unpackFrames } from '#app/audio/pcm.js'
import { openWavSource } from '#app/audio/wav-file.js'
import { clampNumber } from '#app/common/numbers.js'
import { sliceRegions } from './regions.js'

// Half a second bounds the time that mixing holds the JavaScript thread between two file reads.
const MIX_BLOCK_FRAME_COUNT = 24000

const isPlainCopy = layers => layers.length === 1 && layers[0].ramps.length === 0

/** An AudioSource that computes `timeline` on demand. `sourcesBySessionId` holds the AudioSource of each original. */
export function createTimelineSource ({ timeline, sourcesBySessionId }) {
  async function readLayer ({ sessionId, sourceStartFrame, frameCount }) {
    const bytes = await sourcesBySessionId[sessionId].readFrames(sourceStartFrame, frameCount)
    if (bytes.length < frameCount * BYTES_PER_FRAME) {
      throw new Error(`the original of session ${sessionId} ends before frame ${sourceStartFrame + frameCount}`)
    }
    return bytes
  }

  async function mixLayers (layers, frameCount) {
    const mix = { left: new Float32Array(frameCount), right: new Float32Array(frameCount) }
    for (const layer of layers) {
      const frames = unpackFrames(await readLayer(layer))
      for (const ramp of layer.ramps) applyGainRamp(frames, { ...ramp, startIndex: ramp.sourceStartFrame - layer.sourceStartFrame })
      addFrames(mix, frames, layer.startFrame)
    }
    return packFrames(mix.left, mix.right)
  }

  async function readFrames (startFrame, requestedFrameCount) {
    const frameCount = clampNumber(timeline.frameCount - startFrame, 0, requestedFrameCount)
    const layers = sliceRegions(timeline.layers, startFrame, startFrame + frameCount)
    if (isPlainCopy(layers)) return readLayer(layers[0])

    const bytes = new Uint8Array(frameCount * BYTES_PER_FRAME)
    for (let offset = 0; offset < frameCount; offset += MIX_BLOCK_FRAME_COUNT) {
      const blockFrameCount = Math.min(MIX_BLOCK_FRAME_COUNT, frameCount - offset)
      const blockLayers = sliceRegions(layers, offset, offset + blockFrameCount)
      const block = isPlainCopy(blockLayers) ? await readLayer(blockLayers[0]) : await mixLayers(blockLayers, blockFrameCount)
      bytes.set(block, offset * BYTES_PER_FRAME)
    }
    return bytes
  }

  return { frameCount: timeline.frameCount, readFrames }
}

/** Opens the originals that `timeline` uses and returns its AudioSource. */
export async function openTimelineSource ({ mediaStore, sessions, timeline }) {
  const sourcesBySessionId = {}
  for (const { sessionId } of timeline.layers) {
    sourcesBySessionId[sessionId] ??= await openWavSource({ mediaStore, path: sessions[sessionId].audioPath })
  }
  return createTimelineSource({ timeline, sourcesBySessionId })
}
