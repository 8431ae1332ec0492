import { composeAnalysis } from '#app/analysis/compose.js'
import { convertFramesToMs, convertMsToFrames } from '#app/audio/format.js'
import { packFrames } from '#app/audio/pcm.js'
import { createWavWriter } from '#app/audio/wav-file.js'
import { composeEditing } from '#app/editing/compose.js'
import { launchMemoryCore } from '#test/support/memory-core.js'

export function addEditingServices (core) {
  const services = { ...core, ...composeAnalysis(core) }
  return { ...services, ...composeEditing(services) }
}

/** The editing services in memory. Pass an earlier result to simulate a restart. */
export async function launchEditing (previousServices) {
  return addEditingServices(await launchMemoryCore(previousServices))
}

/** An AudioSource of a sine at half of full scale. */
export function createToneSource ({ durationMs, frequencyHz = 443 }) {
  async function readFrames (startFrame, frameCount) {
    const samples = new Float32Array(frameCount)
    for (let index = 0; index < frameCount; index++) samples[index] = 0.5 * Math.sin(2 * Math.PI * frequencyHz * (startFrame + index) / 48000)
    return packFrames(samples, samples)
  }
  return { frameCount: convertMsToFrames(durationMs), readFrames }
}

/** Adds a saved Session whose original is a sine. It has no analysis file. */
export async function addToneSession ({ library, mediaStore }, { durationMs = 1000, frequencyHz, ...fields } = {}) {
  const { id, audioPath } = library.allocateSession()
  const { frameCount, readFrames } = createToneSource({ durationMs, frequencyHz })
  const writer = createWavWriter({ mediaStore, path: audioPath })
  await writer.append(await readFrames(0, frameCount))
  await writer.finish()
  return library.addSession({
    id, audioPath, frameCount, durationMs: convertFramesToMs(frameCount), title: 'Set', createdAt: 0, source: 'recorded', state: 'saved', ...fields
  })
}

export async function saveOperations ({ editor }, session, operations) {
  await editor.applyOperations({ sessionId: session.id }, operations)
  return editor.saveEdit({ sessionId: session.id })
}

export const readWholeFile = ({ mediaStore }, path) => mediaStore.read(path, 0, Number.MAX_SAFE_INTEGER)
