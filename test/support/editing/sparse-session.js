import { convertFramesToMs, convertMsToFrames } from '#app/audio/format.js'
import { createWavHeader, getWavSizeBytes } from '#app/audio/wav-header.js'

/** Adds a Session of silence as a sparse file on a disk MediaStore. `inserts` are `{ atMs, bytes }` of real audio. */
export async function addSparseSession ({ library, mediaStore }, { durationMs, inserts }) {
  const { id, audioPath } = library.allocateSession()
  const frameCount = convertMsToFrames(durationMs)
  await mediaStore.write(audioPath, 0, createWavHeader(frameCount))
  await mediaStore.write(audioPath, getWavSizeBytes(frameCount) - 1, new Uint8Array(1))
  for (const { atMs, bytes } of inserts) await mediaStore.write(audioPath, getWavSizeBytes(convertMsToFrames(atMs)), bytes)
  return library.addSession({ id, audioPath, frameCount, durationMs: convertFramesToMs(frameCount), title: 'Long set', createdAt: 0, source: 'recorded', state: 'saved' })
}
