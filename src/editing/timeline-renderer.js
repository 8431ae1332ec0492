import { getAnalysisPath } from '#app/analysis/analysis-path.js'
import { renderAudioFile } from '#app/analysis/render-audio-file.js'
import { CancelledError } from '#app/common/errors.js'
import { createSharedRuns } from '#app/common/shared-runs.js'
import { findAssetRecord, getRenderPath } from '#app/library/assets.js'
import { getAssetTimeline, requireAssetRecord } from './asset-timeline.js'
import { openTimelineSource } from './timeline-source.js'

/** Plays and renders Edits and Clips, which are both Timelines over originals. */
export function createTimelineRenderer ({ library, mediaStore, temporaryFiles }) {
  const renders = createSharedRuns()

  const findRecord = asset => findAssetRecord(library.getSession(asset.sessionId), asset)

  async function openSource (asset) {
    const sessions = library.getSessionsById()
    return openTimelineSource({ mediaStore, sessions, timeline: getAssetTimeline({ sessions, asset }) })
  }

  async function removeAudioFile (audioPath) {
    await mediaStore.remove(audioPath)
    await mediaStore.remove(getAnalysisPath(audioPath))
  }

  async function renderMissingFile (asset, { signal, onProgress }) {
    const { renderedPath } = requireAssetRecord({ sessions: library.getSessionsById(), asset })
    const audioPath = getRenderPath(library.getSession(asset.sessionId), asset)
    if (renderedPath && await mediaStore.get(renderedPath)) return renderedPath

    function handleProgress (progress) {
      if (!findRecord(asset)) throw new CancelledError()
      onProgress(progress)
    }
    const source = await openSource(asset)
    const { sizeBytes } = await renderAudioFile({ mediaStore, temporaryFiles, source, audioPath, signal, onProgress: handleProgress })
    // The record can also be deleted after the last progress report.
    if (!findRecord(asset)) {
      await removeAudioFile(audioPath)
      throw new CancelledError()
    }
    await library.updateSession(asset.sessionId, session => {
      Object.assign(findAssetRecord(session, asset), { renderedPath: audioPath, sizeBytes })
    })
    return audioPath
  }

  /** Resolves to the path of the Asset's WAV. An existing file is never written again. */
  function renderAsset (asset, options = {}) {
    return renders.run(asset.id, options, runOptions => renderMissingFile(asset, runOptions))
  }

  return { openSource, renderAsset, removeAudioFile }
}
