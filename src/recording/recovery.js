import { BYTES_PER_FRAME, convertFramesToMs } from '#app/audio/format.js'
import { repairWav } from '#app/audio/wav-file.js'
import { WAV_HEADER_BYTES } from '#app/audio/wav-header.js'
import { createId } from '#app/common/create-id.js'
import { AUDIO_FILE_NAME } from '#app/library/session-record.js'
import { canContinueSession, closeSession, describeLength } from './recorded-session.js'

/**
 * Launch recovery. It repairs headers and records, which is quick, and then restores waveforms in the background.
 * Each step that fails is repeated at the next launch, and none deletes audio.
 */
export function createRecovery ({ clock, mediaStore, library, tasks, analyses, recorder }) {
  let restoringPromise = Promise.resolve()

  const listSessions = () => Object.values(library.getSessionsById())

  async function repairSession (session) {
    const repair = await repairWav({ mediaStore, path: session.audioPath }).catch(() => null)
    // Without a repair the length is unknown. The Session becomes visible, and its Marks keep their times.
    await library.updateSession(session.id, draft => {
      const endReason = draft.endReason ?? 'app-closed'
      if (repair) closeSession(draft, { endReason, audioFields: { ...describeLength(repair.frameCount), isRepairPending: false } })
      else Object.assign(draft, { endReason, state: 'interrupted', isRepairPending: true })
    })
  }

  /** The new id leaves an unreadable record of this directory untouched. */
  async function adoptDirectory (directory) {
    const entries = await mediaStore.list(directory)
    const audioFile = entries.find(entry => entry.name === AUDIO_FILE_NAME)
    if (!audioFile) return
    if (audioFile.sizeBytes < WAV_HEADER_BYTES + BYTES_PER_FRAME) {
      // A kill between creating the file and saving the record leaves a header without audio.
      if (entries.every(entry => entry.sizeBytes <= audioFile.sizeBytes)) await mediaStore.remove(directory)
      return
    }
    const { frameCount } = await repairWav({ mediaStore, path: audioFile.path })
    await library.addSession({
      ...describeLength(frameCount),
      id: createId(),
      title: 'Recovered set',
      createdAt: audioFile.modifiedAt - convertFramesToMs(frameCount),
      source: 'recorded',
      state: 'interrupted',
      audioPath: audioFile.path
    })
  }

  function restoreWaveform ({ id: sessionId, audioPath }) {
    async function operation ({ signal, onProgress }) {
      const { summary: { integratedLufs, waveform } } = await analyses.open(audioPath, { signal, onProgress })
      await library.updateSession(sessionId, draft => { Object.assign(draft, { integratedLufs, waveform }) })
    }
    return tasks.run({ kind: 'recovery', sessionId, label: 'Restoring waveform', operation })
  }

  function offerToContinue (sessionId) {
    const session = library.getSession(sessionId)
    if (canContinueSession({ session, sessionsById: library.getSessionsById(), timeMs: clock.getTimeMs() })) recorder.reportInterruption(session)
  }

  async function activate () {
    const killedSessions = listSessions().filter(session => session.state === 'recording')
    await Promise.allSettled([...killedSessions, ...listSessions().filter(session => session.isRepairPending)].map(repairSession))
    for (const { id } of killedSessions) offerToContinue(id)

    const orphanDirectories = await library.listOrphanDirectories().catch(() => [])
    await Promise.allSettled(orphanDirectories.map(adoptDirectory))

    const sessionsWithoutWaveform = listSessions().filter(session => session.source === 'recorded' && session.frameCount > 0 && !session.waveform)
    restoringPromise = Promise.allSettled(sessionsWithoutWaveform.map(restoreWaveform))
  }

  return { activate, waitForWaveforms: () => restoringPromise }
}
