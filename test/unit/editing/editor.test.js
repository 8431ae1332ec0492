import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getDraftHistory, hasDraftChanges } from '#app/editing/editor.js'
import { canUndo, getAppliedOperations } from '#app/editing/history.js'
import { addToneSession, launchEditing, readWholeFile, saveOperations } from '#test/support/editing/editing-services.js'

const createCut = (startMs, lengthMs = 100) => ({ type: 'cut', startMs, endMs: startMs + lengthMs })
const CUT = createCut(100)

async function openDraft (fields) {
  const services = await launchEditing()
  const session = await addToneSession(services, fields)
  const getSession = () => services.library.getSession(session.id)
  return { services, session, getSession, editor: services.editor, draftKey: { sessionId: session.id }, getHistory: () => getDraftHistory(getSession()) }
}

test('a new operation discards the operations that could be redone', async () => {
  const { editor, draftKey, getHistory } = await openDraft()
  await editor.applyOperations(draftKey, [CUT, createCut(200)])
  await editor.undoChange(draftKey)

  await editor.applyOperations(draftKey, [createCut(300)])

  assert.deepEqual(getHistory(), { ops: [CUT, createCut(300)], undoIndex: 2 })
})

test('undo and redo stop at the ends of the history', async () => {
  const { editor, draftKey, getHistory } = await openDraft()
  await editor.applyOperations(draftKey, [CUT])
  const undoIndexes = []

  for (const changeDraft of [editor.redoChange, editor.undoChange, editor.undoChange, editor.redoChange]) {
    await changeDraft(draftKey)
    undoIndexes.push(getHistory().undoIndex)
  }

  assert.deepEqual(undoIndexes, [1, 0, 0, 1])
})

test('an undone operation can be redone after a restart', async () => {
  const { services, editor, draftKey } = await openDraft()
  await editor.applyOperations(draftKey, [CUT])
  await editor.undoChange(draftKey)

  const restarted = await launchEditing(services)
  await restarted.editor.redoChange(draftKey)

  assert.deepEqual(getAppliedOperations(getDraftHistory(restarted.library.getSession(draftKey.sessionId))), [CUT])
})

test('operation 101 keeps the first 100 applied', async () => {
  const { editor, draftKey, getSession } = await openDraft()

  for (let index = 0; index < 101; index++) await editor.applyOperations(draftKey, [createCut(index * 3, 2)])
  await editor.saveEdit(draftKey)

  assert.equal(getSession().edits[0].durationMs, 1000 - 202)
})

test('the history undoes 100 operations and no more', async () => {
  const { editor, draftKey, getHistory } = await openDraft()
  await editor.applyOperations(draftKey, Array.from({ length: 103 }, (_, index) => createCut(index, 1)))

  while (canUndo(getHistory())) await editor.undoChange(draftKey)

  assert.equal(getHistory().undoIndex, 3)
})

test('operation 501 is refused', async () => {
  const { editor, draftKey } = await openDraft()

  await assert.rejects(editor.applyOperations(draftKey, Array(501).fill(createCut(0, 1))), /up to 500 changes/)
})

test('an invalid operation leaves the draft unchanged', async () => {
  const { editor, draftKey, getSession } = await openDraft()

  await assert.rejects(editor.applyOperations(draftKey, [createCut(0, 1000)]), /cut everything/)

  assert.equal(hasDraftChanges(getSession()), false)
})

test('a session that is being recorded cannot be edited', async () => {
  const { editor, draftKey } = await openDraft({ state: 'recording' })

  await assert.rejects(editor.applyOperations(draftKey, [CUT]), /Stop the recording/)
})

test('saving stores the applied operations and clears the draft', async () => {
  const { services, editor, draftKey, getSession } = await openDraft()
  await editor.applyOperations(draftKey, [CUT, createCut(200)])
  await editor.undoChange(draftKey)

  const { id } = await editor.saveEdit(draftKey)

  assert.deepEqual(getSession().edits, [{ id, title: 'Edit 1', durationMs: 900, ops: [CUT], undoIndex: 1, renderedPath: null, updatedAt: services.clock.getTimeMs() }])
  assert.equal(getSession().editDraft, null)
})

test('a failed save keeps the draft and adds no edit', async () => {
  const { services, editor, draftKey, getSession, getHistory } = await openDraft()
  await editor.applyOperations(draftKey, [CUT])
  services.deviceStorage.failWhen(() => true)

  await assert.rejects(editor.saveEdit(draftKey), { code: 'save-failed' })

  assert.deepEqual([getSession().edits, getHistory().ops], [[], [CUT]])
})

test('saving a reopened edit adds a new edit and leaves the first file unchanged', async () => {
  const { services, session, editor, getSession } = await openDraft()
  const first = await saveOperations(services, session, [CUT])
  const firstPath = await editor.renderEdit(first)
  const firstBytes = await readWholeFile(services, firstPath)
  const draftKey = { sessionId: session.id, editId: first.id }

  await editor.applyOperations(draftKey, [createCut(300)])
  await editor.renderEdit(await editor.saveEdit(draftKey))

  assert.deepEqual(getSession().edits.map(edit => [edit.title, edit.durationMs]), [['Edit 1', 900], ['Edit 2', 800]])
  assert.deepEqual(await readWholeFile(services, firstPath), firstBytes)
})

test('the draft of a reopened edit is separate from the draft of the original', async () => {
  const { services, session, editor, draftKey, getHistory } = await openDraft()
  const { id: editId } = await saveOperations(services, session, [CUT])
  await editor.applyOperations(draftKey, [createCut(500)])

  await editor.applyOperations({ ...draftKey, editId }, [createCut(300)])

  assert.deepEqual(getHistory().ops, [createCut(500)])
})

test('an edit plays without a rendered file', async () => {
  const { services, session, editor } = await openDraft()

  const source = await editor.openEditSource(await saveOperations(services, session, [CUT]))

  assert.equal((await source.readFrames(0, 48000)).length, 900 * 48 * 6)
  assert.deepEqual(services.mediaStore.listFilePaths(), [session.audioPath])
})
