import assert from 'node:assert/strict'
import { test } from 'node:test'
import { CancelledError, UserError } from '#app/common/errors.js'
import { waitForDelay } from '#app/common/clock.js'
import { launchCore } from '#dev/fakes/node-core.js'
import { addSampleSession } from '#dev/library/sample-session.js'
import { launchMemoryCore } from '#test/support/memory-core.js'

async function launchWithSession (fields) {
  const core = await launchMemoryCore()
  const session = await addSampleSession(core, { audioMs: 500, ...fields })
  return { core, session, recordKey: `account/local/session/${session.id}` }
}

test('a Session is the same after a restart', async () => {
  const { core, session } = await launchWithSession()
  const { library } = await launchMemoryCore(core)
  assert.deepEqual(library.getSession(session.id), session)
})

test('another account sees none of the Sessions', async () => {
  const { core } = await launchWithSession()
  const { library } = await launchCore({ ...core, accountKey: 'other' })
  assert.deepEqual(library.getSessionsById(), {})
})

test('concurrent updates are all saved', async () => {
  const { core, session } = await launchWithSession()
  await Promise.all([1, 2, 3].map(atMs => core.library.updateSession(session.id, draft => draft.marks.push({ atMs }))))
  const { library } = await launchMemoryCore(core)
  assert.deepEqual(library.getSession(session.id).marks, [{ atMs: 1 }, { atMs: 2 }, { atMs: 3 }])
})

test('a failed save is reported', async () => {
  const { core, session } = await launchWithSession()
  core.deviceStorage.failWhen(({ method }) => method === 'setItem')
  await assert.rejects(core.library.renameSession(session.id, 'New'), { code: 'save-failed' })
})

test('a failed save is repeated by the next save of another Session', async () => {
  const { core, session } = await launchWithSession()
  const otherSession = await addSampleSession(core, { audioMs: 500 })
  core.deviceStorage.failWhen(({ method }) => method === 'setItem')
  await core.library.renameSession(session.id, 'New').catch(() => {})
  core.deviceStorage.failWhen(null)
  await core.library.renameSession(otherSession.id, 'Other')
  assert.equal((await launchMemoryCore(core)).library.getSession(session.id).title, 'New')
})

test('rename refuses a blank title', async () => {
  const { core, session } = await launchWithSession()
  await assert.rejects(core.library.renameSession(session.id, '  '), UserError)
})

for (const [description, text] of [['damaged', '{"schemaVer'], ['newer', '{"schemaVersion":2}'], ['incomplete', '{"schemaVersion":1,"id":"a"}']]) {
  test(`a ${description} record is counted and left unchanged`, async () => {
    const { core, recordKey } = await launchWithSession()
    core.deviceStorage.values.set(recordKey, text)
    const { store } = await launchMemoryCore(core)
    assert.equal(store.getState().library.unreadableCount, 1)
    assert.equal(core.deviceStorage.values.get(recordKey), text)
  })
}

test('the directory of an unreadable record is an orphan', async () => {
  const { core, session, recordKey } = await launchWithSession()
  core.deviceStorage.values.set(recordKey, '')
  const { library } = await launchMemoryCore(core)
  assert.deepEqual(await library.listOrphanDirectories(), [`accounts/local/sessions/${session.id}`])
})

test('delete removes every file and the record', async () => {
  const { core, session } = await launchWithSession()
  await core.library.deleteSession(session.id)
  assert.deepEqual(core.mediaStore.listFilePaths(), [])
  assert.deepEqual([...core.deviceStorage.values.keys()], [])
})

test('delete succeeds when the storage has no room for a write', async () => {
  const { core, session } = await launchWithSession()
  core.mediaStore.getFreeBytes = async () => 0
  core.deviceStorage.failWhen(({ method }) => method === 'setItem' && core.mediaStore.listFilePaths().length > 0)
  await core.library.deleteSession(session.id)
  assert.equal(core.library.getSession(session.id), undefined)
})

test('delete refuses the Session that is being recorded', async () => {
  const { core, session } = await launchWithSession({ state: 'recording' })
  await assert.rejects(core.library.deleteSession(session.id), /Stop the recording/)
})

test('delete cancels the tasks of the Session', async () => {
  const { core, session } = await launchWithSession()
  const task = core.tasks.run({ kind: 'render', sessionId: session.id, operation: ({ signal }) => waitForDelay({ clock: core.clock, delayMs: 1, signal }) })
  await Promise.all([assert.rejects(task, CancelledError), core.library.deleteSession(session.id)])
})

for (const failingCallIndex of [0, 1, 2]) {
  test(`after delete fails at call ${failingCallIndex}, a restart finds the Session whole or gone`, async () => {
    const { core, session } = await launchWithSession()
    const filePaths = core.mediaStore.listFilePaths()
    let callIndex = 0
    for (const device of [core.deviceStorage, core.mediaStore]) device.failWhen(() => callIndex++ === failingCallIndex)
    await core.library.deleteSession(session.id).catch(() => {})
    assert.ok(callIndex > failingCallIndex)

    const { library } = await launchMemoryCore(core)
    assert.deepEqual(core.mediaStore.listFilePaths(), library.getSession(session.id) ? filePaths : [])
  })
}
