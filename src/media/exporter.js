import { assertFreeSpace } from '#app/files/free-space.js'
import { getParentDirectory } from '#app/files/media-store.js'
import { findAssetRecord } from '#app/library/assets.js'
import { getSessionDirectory } from '#app/library/session-record.js'
import { exportedFileChanged, selectExportedFile } from '#app/store/media-slice.js'
import { observeStore } from '#app/store/observe-store.js'
import { selectIsRecording } from '#app/store/recording-slice.js'
import { createAssetEncoder } from './asset-encoder.js'
import { EXPORT_FORMATS } from './export-formats.js'
import { getExportFileName, getExportKey } from './export-metadata.js'

export const EXPORT_TASK = 'export'

/** Files for the share sheet, for publishing and for video Clips. */
export function createExporter ({ transcoder, titleRenderer, shareSheet, mediaStore, temporaryFiles, library, assetAudio, tasks, notices, store }) {
  const { planExport, exportAsset } = createAssetEncoder({ transcoder, titleRenderer, mediaStore, temporaryFiles, library, assetAudio, notices })
  const getExportedFile = () => selectExportedFile(store.getState())

  async function discardExportedFile () {
    const exportedFile = getExportedFile()
    if (!exportedFile) return
    store.dispatch(exportedFileChanged(null))
    await Promise.allSettled([mediaStore.remove(getParentDirectory(exportedFile.path))])
  }

  // The file outlives the share sheet, because Android's receivers read it later. The next export, recording or launch removes it.
  async function createExportedFile ({ asset, format, key, signal, onProgress }) {
    await discardExportedFile()
    const fileName = getExportFileName({ sessions: library.getSessionsById(), asset, format })
    const directory = await temporaryFiles.createDirectory()
    try {
      const path = `${directory}/${fileName}`
      await exportAsset({ asset, format, outputPath: path, signal, onProgress })
      const { sizeBytes } = await mediaStore.get(path)
      await discardExportedFile()
      store.dispatch(exportedFileChanged({ key, sessionId: asset.sessionId, path, sizeBytes }))
      return path
    } catch (error) {
      await Promise.allSettled([mediaStore.remove(directory)])
      throw error
    }
  }

  /** Exports as a task, unless the same file is ready, and then opens the share sheet or the Files picker. */
  async function shareAsset ({ asset, format, saveToFiles = false }) {
    const wasRecording = selectIsRecording(store.getState())
    const key = getExportKey({ sessions: library.getSessionsById(), asset, format })
    const runExportTask = () => tasks.run({
      kind: EXPORT_TASK,
      sessionId: asset.sessionId,
      label: `Exporting ${EXPORT_FORMATS[format].label}`,
      operation: options => createExportedFile({ asset, format, key, ...options })
    })
    const path = getExportedFile()?.key === key ? getExportedFile().path : await runExportTask()

    // A sheet over the Recording page would hide the Mark and Stop buttons in the middle of a set.
    if (selectIsRecording(store.getState()) && !wasRecording) {
      return notices.emit({ tone: 'success', message: 'Your export is ready. Open Export again to share it.' })
    }
    await shareSheet.shareFile({ path, mimeType: EXPORT_FORMATS[format].mimeType, saveToFiles })
  }

  /** Stores the video of a Clip with its Session, and resolves to the Clip's `path`. */
  async function renderVideoClip ({ sessionId, id }, { signal, onProgress } = {}) {
    const asset = { sessionId, kind: 'clip', id }
    return temporaryFiles.runInDirectory(async directory => {
      const temporaryPath = `${directory}/clip.mp4`
      await exportAsset({ asset, format: 'video', outputPath: temporaryPath, signal, onProgress })
      const path = `${getSessionDirectory(library.getSession(sessionId))}/clip-${id}.mp4`
      // The record comes first, so that a kill leaves no unreferenced file.
      await library.updateSession(sessionId, session => { findAssetRecord(session, asset).path = path })
      await mediaStore.move(temporaryPath, path)
      return path
    })
  }

  /** What the Export page shows beforehand: the plan, and a `spaceWarning` when the export would not fit. */
  async function previewExport (request) {
    const plan = await planExport(request)
    const sizeBytes = plan.requiredBytes - (getExportedFile()?.sizeBytes ?? 0)
    const [{ reason }] = await Promise.allSettled([assertFreeSpace({ mediaStore, sizeBytes })])
    return { ...plan, spaceWarning: reason?.code === 'insufficient-space' ? reason.message : null }
  }

  library.addDeleteHook({
    release: session => getExportedFile()?.sessionId === session.id ? discardExportedFile() : undefined
  })

  // A recording needs the space more than a file that can be exported again.
  const stopObserving = observeStore(store, selectIsRecording, isRecording => isRecording && discardExportedFile())

  return {
    previewExport,
    estimateSizeBytes: async request => (await planExport(request)).sizeBytes,
    exportAsset,
    shareAsset,
    renderVideoClip,
    async dispose () {
      stopObserving()
      await discardExportedFile()
    }
  }
}
