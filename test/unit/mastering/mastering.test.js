import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getAnalysisPath } from '#app/analysis/analysis-path.js'
import { selectTasks } from '#app/store/tasks-slice.js'
import { launchMastering } from '#test/support/audio/launch-mastering.js'
import { synthesizeMusic } from '#test/support/audio/signals.js'

const music = synthesizeMusic({ durationSeconds: 2.5 })
const SETTINGS = { targetLufs: -9, ceilingDb: -1 }

async function launchWithSession (bytes = music) {
  const services = await launchMastering()
  const session = await services.addSession(bytes)
  return {
    ...services,
    session,
    sessionId: session.id,
    originalPaths: services.mediaStore.listFilePaths(),
    createMaster: fields => services.mastering.createMaster({ sessionId: session.id, ...SETTINGS, ...fields }),
    listMasters: () => services.library.getSession(session.id).masters,
    readFile: path => services.mediaStore.read(path, 0, Infinity)
  }
}

/** Calls `callback` once, when a task first reports progress. */
function callOnProgress (store, callback) {
  const unsubscribe = store.subscribe(() => {
    const [task] = selectTasks(store.getState())
    if (!(task?.progress > 0)) return
    unsubscribe()
    callback(task)
  })
}

test('a Master survives a restart with its settings and file', async () => {
  const app = await launchWithSession()
  const master = await app.createMaster()
  const { library, mediaStore } = await launchMastering(app)
  assert.deepEqual(library.getSession(app.sessionId).masters, [{ ...master, ...SETTINGS, title: 'Master 1', editId: null, durationMs: 2500 }])
  assert.equal((await mediaStore.get(master.renderedPath)).sizeBytes, master.sizeBytes)
})

test('mastering does not change the original', async () => {
  const app = await launchWithSession()
  const before = await app.readFile(app.session.audioPath)
  await app.createMaster()
  assert.deepEqual(await app.readFile(app.session.audioPath), before)
})

test('each render makes a new Master with the next number', async () => {
  const app = await launchWithSession()
  await Promise.all([app.createMaster(), app.createMaster({ targetLufs: -14 })])
  assert.deepEqual(app.listMasters().map(master => master.title), ['Master 1', 'Master 2'])
})

test('a Master of an Edit has the length of the Edit', async () => {
  const app = await launchWithSession()
  await app.editor.applyOperations(app, [{ type: 'cut', startMs: 500, endMs: 1500 }])
  const { id: editId } = await app.editor.saveEdit(app)
  const master = await app.createMaster({ editId })
  assert.deepEqual([master.editId, master.durationMs], [editId, 1500])
})

test('a removed file is rendered again with the same bytes', async () => {
  const app = await launchWithSession()
  const { id, renderedPath } = await app.createMaster()
  const expected = await app.readFile(renderedPath)
  await app.mediaStore.remove(renderedPath)
  assert.deepEqual(await app.readFile(await app.mastering.renderMaster({ sessionId: app.sessionId, id })), expected)
})

test('an existing file is not rendered again', async () => {
  const app = await launchWithSession()
  const { id, renderedPath } = await app.createMaster()
  app.mediaStore.failWhen(({ method }) => method === 'write')
  assert.equal(await app.mastering.renderMaster({ sessionId: app.sessionId, id }), renderedPath)
})

test('a Master without its file plays the same samples', async () => {
  const app = await launchWithSession()
  const { id, renderedPath } = await app.createMaster()
  const readSource = async () => (await app.mastering.openMasterSource({ sessionId: app.sessionId, id })).readFrames(0, Infinity)
  const expected = await readSource()
  await app.mediaStore.remove(renderedPath)
  assert.deepEqual(await readSource(), expected)
})

test('a Master deleted while it is rendered again leaves no file', async () => {
  const app = await launchWithSession()
  const { id, renderedPath } = await app.createMaster()
  for (const path of [renderedPath, getAnalysisPath(renderedPath)]) await app.mediaStore.remove(path)
  const onProgress = () => app.library.updateSession(app.sessionId, session => { session.masters = [] })
  await assert.rejects(app.mastering.renderMaster({ sessionId: app.sessionId, id }, { onProgress }), { code: 'asset-missing' })
  assert.deepEqual(app.mediaStore.listFilePaths(), app.originalPaths)
})

for (const [name, bytes, fields, code] of [
  ['silence', new Uint8Array(music.length), {}, 'silent'],
  ['half a second of audio', music.slice(0, 144000), {}, 'too-short'],
  ['a target above -6 LUFS', music, { targetLufs: -5.9 }, 'invalid-setting'],
  ['a target that is not a number', music, { targetLufs: NaN }, 'invalid-setting'],
  ['a ceiling of 0 dBTP', music, { ceilingDb: 0 }, 'invalid-setting'],
  ['an Edit that does not exist', music, { editId: 'missing' }, 'asset-missing']
]) {
  test(`${name} is refused`, async () => {
    await assert.rejects((await launchWithSession(bytes)).createMaster(fields), { name: 'UserError', code })
  })
}

test('a render is refused without enough free space', async () => {
  const app = await launchWithSession()
  app.mediaStore.setFreeBytes(200.5e6)
  await assert.rejects(app.createMaster(), { code: 'insufficient-space' })
})

test('a cancelled render leaves no record and no file', async () => {
  const app = await launchWithSession()
  callOnProgress(app.store, task => app.tasks.cancel(task.id))
  await assert.rejects(app.createMaster(), { name: 'CancelledError' })
  assert.deepEqual([app.listMasters(), app.mediaStore.listFilePaths()], [[], app.originalPaths])
})

for (const [name, shouldFail] of [
  ['one failed call', (callIndex, faultIndex) => callIndex === faultIndex],
  ['a kill', (callIndex, faultIndex) => callIndex >= faultIndex]
]) {
  test(`after ${name} at any point, the original is intact and a Master is either absent or complete`, async () => {
    const reference = await launchWithSession()
    const expected = await reference.readFile((await reference.createMaster()).renderedPath)

    for (let faultIndex = 0, hasFailed = true; hasFailed; faultIndex++) {
      const app = await launchWithSession()
      let callCount = 0
      for (const device of [app.mediaStore, app.deviceStorage]) device.failWhen(() => shouldFail(callCount++, faultIndex))
      await Promise.allSettled([app.createMaster()])
      for (const device of [app.mediaStore, app.deviceStorage]) device.failWhen(null)
      hasFailed = callCount > faultIndex

      const { library, mastering, mediaStore } = await launchMastering(app)
      const [master] = library.getSession(app.sessionId).masters
      if (master) assert.deepEqual(await app.readFile(await mastering.renderMaster({ sessionId: app.sessionId, id: master.id })), expected)
      assert.deepEqual(mediaStore.listFilePaths().filter(path => !master || !path.startsWith(master.renderedPath)), app.originalPaths)
      assert.deepEqual(await mediaStore.read(app.session.audioPath, 80, Infinity), music)
    }
  })
}
