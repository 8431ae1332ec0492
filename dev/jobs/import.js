import fs from 'node:fs/promises'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { createImporter } from '#app/media/importer.js'
import { runInJobLibrary } from '#dev/job-session.js'
import { createSystemTranscoder } from '#cli/node/system-transcoder.js'

export const usage = '<input> <output.wav>'
export const positionalCount = 2

export function runJob ([inputPath, outputPath]) {
  return runInJobLibrary({ inputPath, outputPath }, async ({ core, moveToOutput }) => {
    const importer = createImporter({ ...core, transcoder: createSystemTranscoder(), canCreateSessions: () => true })
    const session = await importer.importFile({ uri: pathToFileURL(inputPath).href, name: path.basename(inputPath), sizeBytes: (await fs.stat(inputPath)).size })
    await moveToOutput(session.audioPath)
    for (const note of session.importNotes) console.error(note)
    return { durationMs: session.durationMs }
  })
}
