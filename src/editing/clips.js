import { createId } from '#app/common/create-id.js'
import { CancelledError, throwIfCancelled } from '#app/common/errors.js'
import { formatDuration } from '#app/common/format.js'
import { findAssetRecord, getRenderPath } from '#app/library/assets.js'
import { MAX_TITLE_LENGTH } from '#app/library/session-record.js'
import { scaleProgress } from '#app/media/progress.js'
import { requireAssetRecord } from './asset-timeline.js'
import { assertClipRange, getClipOperations } from './clip-range.js'
import { buildTimeline } from './timeline.js'

export const CREATE_CLIP_TASK = 'create-clip'

// Encoding the picture takes most of the time of a video Clip.
const AUDIO_SHARE_OF_VIDEO_PROGRESS = 0.1

export const getDefaultClipTitle = startMs => `Clip at ${formatDuration(startMs)}`

/** Short excerpts of a Session's original. */
export function createClips ({ library, tasks, renderer }) {
  function createClipRecord ({ sessionId, startMs, endMs, kind = 'audio', isVertical = false, title = '' }) {
    const sessions = library.getSessionsById()
    requireAssetRecord({ sessions, asset: { sessionId, kind: 'original', id: sessionId } })
    assertClipRange({ startMs, endMs })
    buildTimeline({ sessions, sessionId, ops: getClipOperations({ startMs, endMs }) })
    return {
      id: createId(),
      title: title.trim().slice(0, MAX_TITLE_LENGTH) || getDefaultClipTitle(startMs),
      durationMs: endMs - startMs,
      startMs,
      endMs,
      kind,
      isVertical: kind === 'video' && isVertical,
      renderedPath: null,
      path: null
    }
  }

  /** The files go first: a record without files renders again, while a file without a record is never removed. */
  async function discardClip (asset) {
    await Promise.allSettled([renderer.removeAudioFile(getRenderPath(library.getSession(asset.sessionId), asset))])
    await library.updateSession(asset.sessionId, session => { session.clips = session.clips.filter(({ id }) => id !== asset.id) })
  }

  /** Session Detail lists a Clip while it renders. Deleting it there cancels the encoder at its next progress report. */
  async function renderVideoUnlessDeleted ({ asset, renderVideo }, { signal, onProgress }) {
    const isDeleted = () => !findAssetRecord(library.getSession(asset.sessionId), asset)
    const abortController = new AbortController()
    throwIfCancelled(signal)
    signal.addEventListener('abort', () => abortController.abort())
    try {
      await renderVideo(asset, { signal: abortController.signal, onProgress: progress => isDeleted() ? abortController.abort() : onProgress(progress) })
    } catch (error) {
      throw isDeleted() ? new CancelledError() : error
    }
  }

  async function storeAndRenderClip ({ sessionId, clip, renderVideo }, { signal, onProgress }) {
    const asset = { sessionId, kind: 'clip', id: clip.id }
    const audioShare = clip.kind === 'video' ? AUDIO_SHARE_OF_VIDEO_PROGRESS : 1
    try {
      await library.updateSession(sessionId, session => { session.clips.push(clip) })
      await renderer.renderAsset(asset, { signal, onProgress: scaleProgress(onProgress, 0, audioShare) })
      if (clip.kind === 'video') await renderVideoUnlessDeleted({ asset, renderVideo }, { signal, onProgress: scaleProgress(onProgress, audioShare, 1) })
    } catch (error) {
      await Promise.allSettled([discardClip(asset)])
      throw error
    }
    return asset
  }

  /**
   * Stores and renders a Clip as a task, and resolves to its Asset. A failed or cancelled Clip is not kept.
   * A Clip of `kind` 'video' needs `renderVideo(asset, { signal, onProgress })`.
   */
  async function createClip ({ renderVideo, ...fields }) {
    const { sessionId } = fields
    const clip = createClipRecord(fields)
    return tasks.run({
      kind: CREATE_CLIP_TASK,
      sessionId,
      label: clip.kind === 'video' ? 'Making video clip' : 'Making clip',
      operation: options => storeAndRenderClip({ sessionId, clip, renderVideo }, options)
    })
  }

  return {
    createClip,
    openClipSource: ({ sessionId, id }) => renderer.openSource({ sessionId, kind: 'clip', id }),
    renderClip: ({ sessionId, id }, options) => renderer.renderAsset({ sessionId, kind: 'clip', id }, options)
  }
}
