import assert from 'node:assert/strict'
import { test } from 'node:test'
import { findContinuation } from '#app/editing/joined-sessions.js'
import { addToneSession, launchEditing } from '#test/support/editing/editing-services.js'

async function joinTwoSessions () {
  const services = await launchEditing()
  const first = await addToneSession(services, { title: 'First half' })
  const second = await addToneSession(services, { title: 'Second half' })
  const draftKey = { sessionId: first.id }
  await services.editor.applyOperations(draftKey, [{ type: 'join', sourceSessionId: second.id, startMs: 0, endMs: 1000, durationMs: 100 }])
  return { ...services, first, second, draftKey }
}

test('deleting a session that an edit joins is refused with the name of the edit', async () => {
  const { editor, library, draftKey, second } = await joinTwoSessions()
  await editor.saveEdit(draftKey)

  await assert.rejects(library.deleteSession(second.id), /“Edit 1” of “First half” uses this session/)
})

test('deleting a session that a draft joins is refused', async () => {
  const { library, second } = await joinTwoSessions()

  await assert.rejects(library.deleteSession(second.id), /Unsaved changes to “First half”/)
})

test('deleting the session of an undone join removes that join from the history', async () => {
  const { editor, library, draftKey, first, second } = await joinTwoSessions()
  await editor.undoChange(draftKey)

  await library.deleteSession(second.id)

  assert.deepEqual(library.getSession(first.id).editDraft, { ops: [], undoIndex: 0 })
})

test('a joined session can be deleted after the session that joins it', async () => {
  const { editor, library, draftKey, first, second } = await joinTwoSessions()
  await editor.saveEdit(draftKey)

  await library.deleteSession(first.id)
  await library.deleteSession(second.id)

  assert.deepEqual(library.getSessionsById(), {})
})

const MINUTE_MS = 60000
const createSession = (id, startMinute, fields) => ({ id, createdAt: startMinute * MINUTE_MS, durationMs: 30 * MINUTE_MS, source: 'recorded', state: 'saved', ...fields })
const interruptedSession = createSession('interrupted', 100, { state: 'interrupted' })

test('the continuation of an interrupted session is the next recording', () => {
  const sessions = [createSession('later', 165), createSession('next', 132), createSession('import', 131, { source: 'imported' }), interruptedSession, createSession('earlier', 0)]

  assert.equal(findContinuation({ sessions, session: interruptedSession }).id, 'next')
})

test('a recording over an hour later is no continuation', () => {
  assert.equal(findContinuation({ sessions: [createSession('later', 191)], session: interruptedSession }), undefined)
})

test('a session that was stopped normally has no continuation', () => {
  assert.equal(findContinuation({ sessions: [createSession('next', 132)], session: createSession('saved', 100) }), undefined)
})
