import { openAnalysis } from '#app/analysis/analysis.js'
import { moveAudioFile } from '#app/analysis/render-audio-file.js'
import { BYTES_PER_SECOND } from '#app/audio/format.js'
import { UserError, throwIfCancelled } from '#app/common/errors.js'
import { assertFreeSpace } from '#app/files/free-space.js'
import { MAX_TITLE_LENGTH } from '#app/library/session-record.js'
import { assertImportDuration, decodeImport } from './decode-import.js'
import { convertToSingleLine } from './file-name.js'
import { inspectMedia } from './inspect-media.js'
import { scaleProgress } from './progress.js'
import { VIDEO_FILE_NAME } from './video-sync.js'

export const IMPORT_TASK = 'import'

const FALLBACK_TITLE = 'Imported set'
const DECODE_SHARE = 0.4
// The analysis file adds under 2% to the WAV.
const SESSION_BYTES_PER_MS = 1.02 * BYTES_PER_SECOND / 1000

/** Turns a PickedFile into an ordinary Session. All work happens on a copy, in a temporary directory. */
export function createImporter ({ transcoder, mediaStore, temporaryFiles, library, tasks, notices, clock, canCreateSessions }) {
  /** Runs as a task and resolves to the new Session. */
  async function importFile (file) {
    try {
      if (!canCreateSessions()) throw new UserError('Your trial has ended. Unlock Boothtape to import.', { code: 'locked' })
      const session = await tasks.run({
        kind: IMPORT_TASK,
        label: `Importing ${convertToSingleLine(file.name)}`.trim(),
        operation: options => temporaryFiles.runInDirectory(directory => importInDirectory({ file, directory, ...options }))
      })
      notices.emit({ tone: session.importNotes.length > 0 ? 'info' : 'success', message: ['Imported.', ...session.importNotes].join(' ') })
      return session
    } finally {
      await Promise.allSettled([file.release?.()])
    }
  }

  async function importInDirectory ({ file, directory, signal, onProgress }) {
    // The copy has no extension, so only its content can select a demuxer.
    const sourcePath = `${directory}/source`
    const audioPath = `${directory}/audio.wav`
    await copySource(file, sourcePath)
    throwIfCancelled(signal)

    const media = await inspectMedia({ transcoder, mediaStore, path: sourcePath })
    if (!media.audio) throw new UserError('This file has no audio track. Choose one with sound.', { code: 'no-audio' })
    assertImportDuration(media.durationMs)
    await assertFreeSpace({ mediaStore, sizeBytes: media.durationMs * SESSION_BYTES_PER_MS })

    const importNotes = await decodeImport({ transcoder, mediaStore, media, audioPath, signal, onProgress: scaleProgress(onProgress, 0, DECODE_SHARE) })
    const { summary } = await openAnalysis({ mediaStore, audioPath, signal, onProgress: scaleProgress(onProgress, DECODE_SHARE, 1) })
    throwIfCancelled(signal)

    const fields = { ...summary, importNotes, title: chooseTitle({ tags: media.tags, fileName: file.name }) }
    return storeSession({ fields, audioPath, videoPath: media.video ? sourcePath : null })
  }

  async function copySource (file, sourcePath) {
    await assertFreeSpace({ mediaStore, sizeBytes: file.sizeBytes ?? 0 })
    try {
      await mediaStore.put(file.uri, sourcePath)
    } catch (cause) {
      await assertFreeSpace({ mediaStore, sizeBytes: 0 })
      throw new UserError('This file could not be opened. If it is in the cloud, download it to this phone and try again.', { code: 'copy-failed', cause })
    }
  }

  // The record comes last: after a kill, launch recovery finds complete audio in a directory without one.
  async function storeSession ({ fields, audioPath, videoPath }) {
    const target = library.allocateSession()
    const targetVideoPath = videoPath && `${target.directory}/${VIDEO_FILE_NAME}`
    try {
      await moveAudioFile({ mediaStore, fromPath: audioPath, toPath: target.audioPath })
      if (videoPath) await mediaStore.move(videoPath, targetVideoPath)
      return await library.addSession({
        ...fields, id: target.id, audioPath: target.audioPath, videoPath: targetVideoPath, createdAt: clock.getTimeMs(), source: 'imported', state: 'saved'
      })
    } catch (error) {
      await Promise.allSettled([mediaStore.remove(target.directory)])
      throw error
    }
  }

  return { importFile }
}

function chooseTitle ({ tags, fileName }) {
  const candidates = [tags.title ?? '', fileName.replace(/\.\w{2,4}$/, ''), FALLBACK_TITLE]
  // Cutting can split a surrogate pair, so the text is cleaned again afterwards.
  return candidates.map(text => convertToSingleLine(convertToSingleLine(text).slice(0, MAX_TITLE_LENGTH))).find(Boolean)
}
