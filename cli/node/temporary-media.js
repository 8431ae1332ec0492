import fs from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { createTemporaryFiles } from '#app/files/temporary-files.js'
import { createDiskMediaStore } from './disk-media-store.js'
import { createSystemTranscoder } from './system-transcoder.js'

/** Calls `operation({ directory, mediaStore, temporaryFiles, transcoder })`, and then removes `directory`, the root of `mediaStore`. */
export async function runWithTemporaryMedia (operation) {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'boothtape-media-'))
  const mediaStore = createDiskMediaStore({ rootDirectory: directory })
  try {
    return await operation({ directory, mediaStore, temporaryFiles: createTemporaryFiles({ mediaStore }), transcoder: createSystemTranscoder() })
  } finally {
    await fs.rm(directory, { recursive: true, force: true })
  }
}
