import fs from 'node:fs'
import { selectFinishedSessions } from '#app/store/library-slice.js'
import { launchDiskCore } from '#dev/fakes/node-core.js'
import { describeSession, launchRecording } from '#dev/recording/node-recording.js'

export const usage = '<directory>'
export const positionalCount = 1
export const options = {}

export async function runJob ([directory]) {
  if (!fs.existsSync(directory)) throw new Error(`directory "${directory}" does not exist`)
  const core = await launchDiskCore({ directory })
  const { recovery } = await launchRecording({ core })
  await recovery.waitForWaveforms()

  const [newestSession] = selectFinishedSessions(core.store.getState())
  if (!newestSession) throw new Error(`directory "${directory}" holds no recording`)
  return describeSession({ mediaStore: core.mediaStore, session: newestSession })
}
