import { convertFramesToMs } from '#app/audio/format.js'
import { createId } from '#app/common/create-id.js'
import { CancelledError, UserError, getUserMessage } from '#app/common/errors.js'
import { findAssetRecord } from '#app/library/assets.js'
import { requireAssetRecord } from './asset-timeline.js'
import { EMPTY_HISTORY, appendOperations, getAppliedOperations, redoOperation, undoOperation } from './history.js'
import { createJoinDeleteHook } from './joined-sessions.js'
import { buildTimeline } from './timeline.js'

/**
 * A DraftKey names what the Editor has open: the original, or the Edit `editId`. Each has its own draft.
 *
 * @typedef {{ sessionId: string, editId?: string|null }} DraftKey
 */

const getBaseAsset = ({ sessionId, editId }) => ({ sessionId, kind: editId ? 'edit' : 'original', id: editId ?? sessionId })

/** The History that the Editor shows for a Session or an Edit record. */
export function getDraftHistory (record) {
  return record.editDraft ?? (record.ops ? record : EMPTY_HISTORY)
}

/** Whether the applied Operations differ from those that the Session or Edit record was opened with. */
export function hasDraftChanges (record) {
  return JSON.stringify(getAppliedOperations(getDraftHistory(record))) !== JSON.stringify(record.ops ?? [])
}

function getNextEditTitle (session) {
  const numbers = session.edits.map(edit => Number(/^Edit (\d+)$/.exec(edit.title)?.[1] ?? 0))
  return `Edit ${Math.max(0, ...numbers) + 1}`
}

/** Drafts, saved Edits and their audio. It only ever reads an original. */
export function createEditor ({ library, tasks, notices, clock, renderer }) {
  library.addDeleteHook(createJoinDeleteHook({ library }))

  const getBaseRecord = draftKey => requireAssetRecord({ sessions: library.getSessionsById(), asset: getBaseAsset(draftKey) })

  const buildSessionTimeline = (sessionId, ops) => buildTimeline({ sessions: library.getSessionsById(), sessionId, ops })

  async function changeDraft (draftKey, getNextHistory) {
    const history = getNextHistory(getDraftHistory(getBaseRecord(draftKey)))
    await library.updateSession(draftKey.sessionId, session => {
      findAssetRecord(session, getBaseAsset(draftKey)).editDraft = history
    })
  }

  function assertRecordingEnded (sessionIds) {
    if (sessionIds.some(sessionId => library.getSession(sessionId)?.state === 'recording')) throw new UserError('Stop the recording before you edit it.')
  }

  /** Changes the store before it returns. An invalid Operation rejects with a UserError and changes nothing. */
  function applyOperations (draftKey, operations) {
    return changeDraft(draftKey, history => {
      assertRecordingEnded([draftKey.sessionId, ...operations.map(operation => operation?.sourceSessionId)])
      const nextHistory = appendOperations(history, operations)
      buildSessionTimeline(draftKey.sessionId, nextHistory.ops)
      return nextHistory
    })
  }

  /** Stores the draft as a new Edit, which plays at once, and resolves to its Asset. The opened Edit stays as it was. */
  async function saveEdit (draftKey) {
    const { sessionId } = draftKey
    const history = getDraftHistory(getBaseRecord(draftKey))
    const ops = getAppliedOperations(history)
    const edit = {
      id: createId(),
      title: getNextEditTitle(library.getSession(sessionId)),
      durationMs: convertFramesToMs(buildSessionTimeline(sessionId, ops).frameCount),
      ops,
      undoIndex: ops.length,
      renderedPath: null,
      updatedAt: clock.getTimeMs()
    }
    const storeRecords = (editDraft, addedEdits) => library.updateSession(sessionId, session => {
      findAssetRecord(session, getBaseAsset(draftKey)).editDraft = editDraft
      session.edits = [...session.edits.filter(({ id }) => id !== edit.id), ...addedEdits]
    })

    try {
      await storeRecords(null, [edit])
    } catch (error) {
      // The store keeps a change whose save failed. Restoring the draft lets the user save it again.
      await Promise.allSettled([storeRecords(history, [])])
      throw error
    }
    return { sessionId, kind: 'edit', id: edit.id }
  }

  /** Renders a saved Edit as a task. A failure is only a notice, since the Edit renders again when its file is needed. */
  async function renderInBackground (asset) {
    try {
      await tasks.run({ kind: 'render-edit', sessionId: asset.sessionId, label: 'Rendering edit', operation: options => renderer.renderAsset(asset, options) })
    } catch (error) {
      if (!(error instanceof CancelledError)) notices.emit({ tone: 'error', message: `The edit is saved, but its file was not made. ${getUserMessage(error)}` })
    }
  }

  return {
    applyOperations,
    undoChange: draftKey => changeDraft(draftKey, undoOperation),
    redoChange: draftKey => changeDraft(draftKey, redoOperation),
    discardDraft: draftKey => changeDraft(draftKey, () => null),
    saveEdit,
    renderInBackground,
    openEditSource: ({ sessionId, id }) => renderer.openSource({ sessionId, kind: 'edit', id }),
    renderEdit: ({ sessionId, id }, options) => renderer.renderAsset({ sessionId, kind: 'edit', id }, options)
  }
}
