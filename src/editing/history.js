import { UserError } from '#app/common/errors.js'

/**
 * The first `undoIndex` Operations are applied, and the rest can be redone.
 * Operations beyond the undo depth stay in `ops`, since the later ones refer to their result.
 *
 * @typedef {{ ops: import('./timeline.js').Operation[], undoIndex: number }} History
 */

const UNDO_DEPTH = 100
const MAX_OPERATION_COUNT = 500

export const EMPTY_HISTORY = { ops: [], undoIndex: 0 }

export const getAppliedOperations = ({ ops, undoIndex }) => ops.slice(0, undoIndex)

export const canUndo = ({ ops, undoIndex }) => undoIndex > Math.max(0, ops.length - UNDO_DEPTH)

export const canRedo = ({ ops, undoIndex }) => undoIndex < ops.length

export function appendOperations (history, operations) {
  const ops = [...getAppliedOperations(history), ...operations]
  if (ops.length > MAX_OPERATION_COUNT) throw new UserError(`An edit can hold up to ${MAX_OPERATION_COUNT} changes. Undo one to make another.`)
  return { ops, undoIndex: ops.length }
}

export function undoOperation (history) {
  return { ops: history.ops, undoIndex: history.undoIndex - (canUndo(history) ? 1 : 0) }
}

export function redoOperation (history) {
  return { ops: history.ops, undoIndex: history.undoIndex + (canRedo(history) ? 1 : 0) }
}
