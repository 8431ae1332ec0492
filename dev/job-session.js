import fs from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { convertFramesToMs } from '#app/audio/format.js'
import { openWavSource } from '#app/audio/wav-file.js'
import { launchDiskCore } from './fakes/node-core.js'

async function assertDistinctFiles (inputPath, outputPath) {
  const [input, output] = await Promise.all([fs.stat(inputPath), fs.stat(outputPath).catch(() => null)])
  if (input.dev === output?.dev && input.ino === output.ino) throw new Error(`The output "${outputPath}" would replace the input`)
}

/**
 * Calls `operation({ core, moveToOutput })` with an empty temporary library.
 * `moveToOutput(storePath)` renames a rendered file to `outputPath`, so the library lies on that file's volume.
 */
export async function runInJobLibrary ({ inputPath, outputPath }, operation) {
  await fs.access(inputPath, fs.constants.R_OK)
  if (outputPath) await assertDistinctFiles(inputPath, outputPath)
  const parentDirectory = outputPath ? path.dirname(path.resolve(outputPath)) : os.tmpdir()
  await fs.mkdir(parentDirectory, { recursive: true })
  const directory = await fs.mkdtemp(path.join(parentDirectory, '.boothtape-job-'))
  try {
    const core = await launchDiskCore({ directory })
    return await operation({ core, moveToOutput: storePath => fs.rename(core.mediaStore.getAbsolutePath(storePath), outputPath) })
  } finally {
    await fs.rm(directory, { recursive: true, force: true })
  }
}

/** `runInJobLibrary` with one Session, whose original is a link to the WAV at `inputPath`. `operation` also gets `session`. */
export function runWithSession ({ inputPath, outputPath }, operation) {
  return runInJobLibrary({ inputPath, outputPath }, async ({ core, moveToOutput }) => {
    const { library, mediaStore, clock } = core
    const { id, directory, audioPath } = library.allocateSession()
    await mediaStore.createDirectory(directory)
    await fs.symlink(path.resolve(inputPath), mediaStore.getAbsolutePath(audioPath))

    const { frameCount } = await openWavSource({ mediaStore, path: audioPath })
    const session = await library.addSession({
      id, audioPath, frameCount, durationMs: convertFramesToMs(frameCount), title: path.basename(inputPath), createdAt: clock.getTimeMs(), source: 'imported', state: 'saved'
    })
    return operation({ core, session, moveToOutput })
  })
}
