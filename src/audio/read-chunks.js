import { throwIfCancelled } from '#app/common/errors.js'
import { SAMPLE_RATE } from './format.js'

// One second takes under 20 ms to process on Hermes. The read between two chunks yields to the interface.
const CHUNK_FRAMES = SAMPLE_RATE

/** Awaits `handleChunk(bytes, chunkEndFrame)` for each chunk of an AudioSource, in order. */
export async function readChunks ({ source, startFrame = 0, endFrame = source.frameCount, signal, handleChunk }) {
  for (let frame = startFrame; frame < endFrame; frame += CHUNK_FRAMES) {
    throwIfCancelled(signal)
    const frameCount = Math.min(CHUNK_FRAMES, endFrame - frame)
    await handleChunk(await source.readFrames(frame, frameCount), frame + frameCount)
  }
  throwIfCancelled(signal)
}
