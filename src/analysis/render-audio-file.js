import { readChunks } from '#app/audio/read-chunks.js'
import { getWavSizeBytes } from '#app/audio/wav-header.js'
import { throwIfCancelled } from '#app/common/errors.js'
import { assertFreeSpace } from '#app/files/free-space.js'
import { estimateAnalysisBytes } from './analysis-file.js'
import { getAnalysisPath } from './analysis-path.js'
import { createAudioFileWriter } from './audio-file-writer.js'

/**
 * Writes the AudioSource `source` to a WAV at `audioPath`, with its analysis file, and resolves to the summary.
 * A failure, cancellation or kill leaves no partial file outside the temporary directory.
 * `beforeMove({ audioPath, summary })` runs when the temporary WAV is complete: the moment to save its record.
 */
export async function renderAudioFile ({ mediaStore, temporaryFiles, source, audioPath, analyzer, signal, onProgress, beforeMove }) {
  await assertFreeSpace({ mediaStore, sizeBytes: getWavSizeBytes(source.frameCount) + estimateAnalysisBytes(source.frameCount) })

  return temporaryFiles.runInDirectory(async directory => {
    const temporaryPath = `${directory}/render.wav`
    const writer = createAudioFileWriter({ mediaStore, audioPath: temporaryPath, analyzer })
    await readChunks({
      source,
      signal,
      async handleChunk (bytes, endFrame) {
        await writer.append(bytes)
        onProgress?.(endFrame / source.frameCount)
      }
    })
    const summary = await writer.finish()

    throwIfCancelled(signal)
    await beforeMove?.({ audioPath: temporaryPath, summary })
    await moveAudioFile({ mediaStore, fromPath: temporaryPath, toPath: audioPath })
    return summary
  })
}

/** Moves a WAV and its analysis file. The analysis is rebuilt on demand when its own move fails. */
export async function moveAudioFile ({ mediaStore, fromPath, toPath }) {
  await mediaStore.remove(getAnalysisPath(toPath))
  await mediaStore.move(fromPath, toPath)
  await mediaStore.move(getAnalysisPath(fromPath), getAnalysisPath(toPath)).catch(() => {})
}
