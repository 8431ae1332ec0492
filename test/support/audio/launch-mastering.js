import { composeAnalysis } from '#app/analysis/compose.js'
import { createAudioFileWriter } from '#app/analysis/audio-file-writer.js'
import { launchDiskCore } from '#dev/fakes/node-core.js'
import { composeEditing } from '#app/editing/compose.js'
import { composeMastering } from '#app/mastering/compose.js'
import { launchMemoryCore } from '#test/support/memory-core.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'

function composeServices (core) {
  const services = { ...core, ...composeAnalysis(core), ...composeEditing(core) }

  /** Adds a saved Session that holds the s24le `bytes`, with its analysis file. */
  async function addSession (bytes) {
    const { id, audioPath } = core.library.allocateSession()
    const writer = createAudioFileWriter({ mediaStore: core.mediaStore, audioPath })
    await writer.append(bytes)
    return core.library.addSession({ id, audioPath, title: 'Set', createdAt: 0, source: 'recorded', state: 'saved', ...await writer.finish() })
  }

  return { ...services, ...composeMastering(services), addSession }
}

/** Pass an earlier result to simulate a restart. */
export async function launchMastering (previous) {
  return composeServices(await launchMemoryCore(previous))
}

export async function launchDiskMastering (testContext) {
  return composeServices(await launchDiskCore({ directory: createTemporaryDirectory(testContext) }))
}
