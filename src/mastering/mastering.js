import { getAnalysisPath } from '#app/analysis/analysis-path.js'
import { renderAudioFile } from '#app/analysis/render-audio-file.js'
import { openWavSource } from '#app/audio/wav-file.js'
import { createId } from '#app/common/create-id.js'
import { CancelledError, UserError } from '#app/common/errors.js'
import { createSharedRuns } from '#app/common/shared-runs.js'
import { requireAssetRecord } from '#app/editing/asset-timeline.js'
import { findAssetRecord, getRenderPath, removeAssetRecord } from '#app/library/assets.js'
import { measureLoudnessResponse } from './loudness-response.js'
import { planMaster } from './master-plan.js'
import { assertMasterSettings, assertMasterable, getThresholdDb } from './master-settings.js'
import { createMasterSource } from './master-source.js'

export const RENDER_MASTER_TASK = 'render-master'

/**
 * Makes Masters. An InputKey, `{ sessionId, editId }`, names the source: the Edit, or the original when `editId` is null.
 * It only ever reads that source.
 */
export function createMastering ({ library, mediaStore, temporaryFiles, tasks, clock, analyses, editor }) {
  const renders = createSharedRuns()
  const responseRuns = createSharedRuns()
  let latestResponse = null

  const requireRecord = asset => requireAssetRecord({ sessions: library.getSessionsById(), asset })
  const requireSession = sessionId => requireRecord({ sessionId, kind: 'original', id: sessionId })

  /** Resolves to `{ audioPath, source, analysis }`. It renders an Edit that has no file. Silent or very short audio rejects. */
  async function openInput ({ sessionId, editId }, { signal, onProgress } = {}) {
    const session = requireSession(sessionId)
    if (session.state === 'recording') throw new UserError('Stop the recording before you master it.')
    const audioPath = editId ? await editor.renderEdit({ sessionId, id: editId }, { signal, onProgress }) : session.audioPath
    const analysis = await analyses.open(audioPath, { signal, onProgress })
    assertMasterable(analysis)
    return { audioPath, analysis, source: await openWavSource({ mediaStore, path: audioPath }) }
  }

  /** The input's loudness response, for `planMaster`. The latest one is kept, so a render reuses the page's. */
  async function getResponse ({ audioPath, analysis }, options = {}) {
    if (latestResponse?.audioPath === audioPath) return latestResponse.response
    const response = await responseRuns.run(audioPath, options, runOptions => measureLoudnessResponse({ analysis, ...runOptions }))
    latestResponse = { audioPath, response }
    return response
  }

  /** Renders `recipe` and saves its record just before the file moves into place. Resolves to the record. */
  async function writeMaster ({ sessionId, input, recipe, saveRecord, signal, onProgress }) {
    const renderedPath = getRenderPath(requireSession(sessionId), { kind: 'master', id: recipe.id })
    const source = createMasterSource({ ...input, gainDb: recipe.gainDb, thresholdDb: getThresholdDb(recipe.ceilingDb) })
    let record = null

    async function beforeMove ({ audioPath, summary: { durationMs, sizeBytes } }) {
      const { integratedLufs, truePeakDb, lra } = (await analyses.open(audioPath, { signal })).loudness
      record = { ...recipe, durationMs, sizeBytes, measuredLufs: integratedLufs, truePeakDb, lra, renderedPath }
      await saveRecord(record)
    }
    await renderAudioFile({
      mediaStore, temporaryFiles, source, audioPath: renderedPath, analyzer: source.createOutputAnalyzer(), signal, onProgress, beforeMove
    })
    return record
  }

  async function renderNewMaster ({ sessionId, editId, targetLufs, ceilingDb }, asset, { signal, onProgress }) {
    const input = await openInput({ sessionId, editId }, { signal })
    const { gainDb } = planMaster({ response: await getResponse(input, { signal }), targetLufs, ceilingDb })
    const recipe = { id: asset.id, editId, targetLufs, ceilingDb, gainDb, createdAt: clock.getTimeMs() }

    function saveRecord (record) {
      if (editId) requireRecord({ sessionId, kind: 'edit', id: editId })
      const title = getNextMasterTitle(requireSession(sessionId))
      return library.updateSession(sessionId, session => { session.masters.push({ ...record, title }) })
    }
    try {
      await writeMaster({ sessionId, input, recipe, saveRecord, signal, onProgress })
    } catch (error) {
      // The store keeps a record whose save or move failed.
      if (findAssetRecord(library.getSession(sessionId), asset)) {
        await Promise.allSettled([library.updateSession(sessionId, session => removeAssetRecord(session, asset))])
      }
      throw error
    }
  }

  /** Solves and renders a new Master as a task, and resolves to its record. A failure or a cancellation leaves nothing. */
  async function createMaster ({ sessionId, editId = null, targetLufs, ceilingDb }) {
    assertMasterSettings({ targetLufs, ceilingDb })
    const asset = { sessionId, kind: 'master', id: createId() }
    const render = options => renderNewMaster({ sessionId, editId, targetLufs, ceilingDb }, asset, options)
    await tasks.run({ kind: RENDER_MASTER_TASK, sessionId, label: 'Rendering master', operation: render })
    return requireRecord(asset)
  }

  async function hasRenderedFile ({ renderedPath }) {
    return Boolean(renderedPath && await mediaStore.get(renderedPath))
  }

  async function renderMissingFile (asset, { signal, onProgress }) {
    const { sessionId } = asset
    const recipe = requireRecord(asset)
    if (await hasRenderedFile(recipe)) return recipe.renderedPath

    function saveRecord ({ renderedPath }) {
      requireRecord(asset)
      return library.updateSession(sessionId, session => { findAssetRecord(session, asset).renderedPath = renderedPath })
    }
    const input = await openInput({ sessionId, editId: recipe.editId }, { signal, onProgress })
    const { renderedPath } = await writeMaster({ sessionId, input, recipe, saveRecord, signal, onProgress })
    // The Master can also be deleted while its file is being moved.
    if (findAssetRecord(library.getSession(sessionId), asset)) return renderedPath
    for (const path of [renderedPath, getAnalysisPath(renderedPath)]) await mediaStore.remove(path)
    throw new CancelledError()
  }

  /** Resolves to the path of the Master's WAV. A removed file is rendered again, with the same samples. */
  function renderMaster ({ sessionId, id }, options = {}) {
    return renders.run(id, options, runOptions => renderMissingFile({ sessionId, kind: 'master', id }, runOptions))
  }

  /** The Master's AudioSource. Without its file, it plays through the limiter instead of waiting for a render. */
  async function openMasterSource ({ sessionId, id }) {
    const master = requireRecord({ sessionId, kind: 'master', id })
    if (await hasRenderedFile(master)) return openWavSource({ mediaStore, path: master.renderedPath })
    const input = await openInput({ sessionId, editId: master.editId })
    return createMasterSource({ ...input, gainDb: master.gainDb, thresholdDb: getThresholdDb(master.ceilingDb) })
  }

  return { openInput, getResponse, createMaster, renderMaster, openMasterSource }
}

function getNextMasterTitle (session) {
  const numbers = session.masters.map(master => Number(/^Master (\d+)$/.exec(master.title)?.[1] ?? 0))
  return `Master ${Math.max(0, ...numbers) + 1}`
}
