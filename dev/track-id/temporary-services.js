import fs from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { launchDiskCore } from '#dev/fakes/node-core.js'
import { createSystemTranscoder } from '#dev/media/system-transcoder.js'

/** Calls `operation(services)` with the core services and a Transcoder, in a directory that is removed afterwards. */
export async function runWithTemporaryServices (operation) {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'boothtape-track-id-'))
  try {
    return await operation({ ...await launchDiskCore({ directory }), transcoder: createSystemTranscoder() })
  } finally {
    await fs.rm(directory, { recursive: true, force: true })
  }
}
