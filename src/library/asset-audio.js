import { getAnalysisPath } from '#app/analysis/analysis-path.js'
import { openWavSource } from '#app/audio/wav-file.js'
import { UserError } from '#app/common/errors.js'
import { findAssetRecord, getRenderPath, isAssetBeingPublished, removeAssetRecord } from './assets.js'

/** The audio of any Asset, whichever controller makes it. */
export function createAssetAudio ({ library, mediaStore, tasks, editor, mastering, clips }) {
  const renderersByKind = { edit: editor.renderEdit, master: mastering.renderMaster, clip: clips.renderClip }
  const sourceOpenersByKind = { edit: editor.openEditSource, master: mastering.openMasterSource, clip: clips.openClipSource }

  function getRecord (asset) {
    const record = findAssetRecord(library.getSession(asset.sessionId), asset)
    if (!record) throw new UserError('This file has been deleted.', { code: 'asset-missing' })
    return record
  }

  /** Resolves to the path of the Asset's WAV, and renders it first when it is missing. */
  async function prepareFile (asset, { signal, onProgress } = {}) {
    const record = getRecord(asset)
    return asset.kind === 'original' ? record.audioPath : renderersByKind[asset.kind](asset, { signal, onProgress })
  }

  /** Resolves to an AudioSource. It does not wait for the Asset's own render. */
  async function openSource (asset) {
    const record = getRecord(asset)
    return asset.kind === 'original' ? openWavSource({ mediaStore, path: record.audioPath }) : sourceOpenersByKind[asset.kind](asset)
  }

  // The files go before the record changes: a missing file is rendered again, while an unreferenced one would stay forever.
  async function removeFiles (asset) {
    if (asset.kind === 'original') throw new RangeError('asset.kind must be edit, master or clip')
    const session = library.getSession(asset.sessionId)
    const { title, path: videoPath } = getRecord(asset)
    if (isAssetBeingPublished(session, asset)) throw new UserError(`"${title}" is being published. Cancel that upload first.`)

    const audioPath = getRenderPath(session, asset)
    for (const path of [audioPath, getAnalysisPath(audioPath), videoPath].filter(Boolean)) await mediaStore.remove(path)
  }

  /** Removes the files of an Edit, Master or Clip and keeps its record, from which they can be rendered again. */
  async function removeRenderedFiles (asset) {
    if (tasks.isRunningForSession(asset.sessionId)) throw new UserError(`"${getRecord(asset).title}" is in use. Try again when the work on its session has finished.`)
    await removeFiles(asset)
    await library.updateSession(asset.sessionId, draft => {
      const record = findAssetRecord(draft, asset)
      record.renderedPath = null
      if (record.path) record.path = null
    })
  }

  async function deleteAsset (asset) {
    const { title } = getRecord(asset)
    const master = library.getSession(asset.sessionId).masters.find(master => master.editId === asset.id)
    if (master) throw new UserError(`"${master.title}" is made from "${title}". Delete that master first.`)

    await removeFiles(asset)
    await library.updateSession(asset.sessionId, draft => removeAssetRecord(draft, asset))
  }

  return { prepareFile, openSource, removeRenderedFiles, deleteAsset }
}
