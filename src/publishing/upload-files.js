import { getSessionDirectory } from '#app/library/session-record.js'
import { EXPORT_FORMATS } from '#app/media/export-formats.js'
import { createFileName } from '#app/media/file-name.js'
import { getJobAsset } from './publish-job.js'

/** The file that a job sends: the Asset's own WAV, or an export that stays in the Session's directory until the job needs it no more. */
export function createUploadFiles ({ library, jobs, mediaStore, assetAudio, exporter }) {
  async function prepareExport ({ job, signal, onProgress }) {
    const { format } = job
    const exportPath = `${getSessionDirectory(library.getSession(job.sessionId))}/upload-${job.id}.${EXPORT_FORMATS[format].extension}`
    // Saved first, so that a kill leaves no file that no record refers to.
    await jobs.update(job, { exportPath })
    if (!await mediaStore.get(exportPath)) await exporter.exportAsset({ asset: getJobAsset(job), format, outputPath: exportPath, signal, onProgress })
    return exportPath
  }

  async function prepare ({ job, signal, onProgress }) {
    const path = job.format === 'wav'
      ? await assetAudio.prepareFile(getJobAsset(job), { signal, onProgress })
      : await prepareExport({ job, signal, onProgress })
    const { extension, mimeType } = EXPORT_FORMATS[job.format]
    const { sizeBytes, modifiedAt } = await mediaStore.get(path)
    // A second export can differ from the first in its bytes, so an upload resumes only from the same version.
    return { path, sizeBytes, mimeType, name: createFileName({ title: job.details.title, extension }), version: String(modifiedAt) }
  }

  async function remove (job) {
    const exportPath = jobs.get(job)?.exportPath
    if (!exportPath) return
    try {
      await mediaStore.remove(exportPath)
      await jobs.update(job, { exportPath: null })
    } catch {
      // exportPath remains in the record, and the next launch tries again.
    }
  }

  return { prepare, remove }
}
