import assert from 'node:assert/strict'
import { test } from 'node:test'
import { composeAnalysis } from '#app/analysis/compose.js'
import { composeEditing } from '#app/editing/compose.js'
import { getOriginalAsset } from '#app/library/assets.js'
import { composeLibrary } from '#app/library/compose.js'
import { measureStorageUsage } from '#app/library/storage-usage.js'
import { composeMastering } from '#app/mastering/compose.js'
import { addSampleSession } from '#dev/library/sample-session.js'
import { launchMemoryCore } from '#test/support/memory-core.js'

/** A Session with an Edit, and a rendered Master of that Edit. */
async function launchWithMaster () {
  const services = await launchMemoryCore()
  for (const composeDomain of [composeAnalysis, composeEditing, composeMastering, composeLibrary]) Object.assign(services, composeDomain(services))
  const { id: sessionId } = await addSampleSession(services, { audioMs: 6000 })
  await services.editor.applyOperations({ sessionId }, [{ type: 'cut', startMs: 1000, endMs: 2000 }])
  const edit = await services.editor.saveEdit({ sessionId })
  const { id, renderedPath } = await services.mastering.createMaster({ sessionId, editId: edit.id, targetLufs: -9, ceilingDb: -1 })

  const getSession = () => services.library.getSession(sessionId)
  const queueUpload = () => services.library.updateSession(sessionId, session => {
    session.publishJobs.push({ id: 'job', assetKind: 'master', assetId: id, state: 'queued' })
  })
  return { ...services, edit, master: { sessionId, kind: 'master', id }, masterPath: renderedPath, getSession, queueUpload }
}

test('a removed file is rendered again with the same bytes', async () => {
  const { assetAudio, mediaStore, edit, master, masterPath } = await launchWithMaster()
  const expectedBytes = await mediaStore.read(masterPath, 0, 1e7)
  await assetAudio.removeRenderedFiles(master)
  await assetAudio.removeRenderedFiles(edit)
  assert.equal(await mediaStore.get(masterPath), null)
  assert.deepEqual(await mediaStore.read(await assetAudio.prepareFile(master), 0, 1e7), expectedBytes)
})

test('the file of a queued upload is not removed', async () => {
  const { assetAudio, master, queueUpload } = await launchWithMaster()
  await queueUpload()
  await assert.rejects(assetAudio.removeRenderedFiles(master), /being published/)
})

test('a file is not removed while a task of its Session runs', async () => {
  const { assetAudio, tasks, master } = await launchWithMaster()
  const operation = () => assert.rejects(assetAudio.removeRenderedFiles(master), /in use/)
  await tasks.run({ kind: 'export', sessionId: master.sessionId, operation })
})

test('a file whose removal failed is still listed in the storage usage', async () => {
  const { assetAudio, mediaStore, master, getSession } = await launchWithMaster()
  mediaStore.failWhen(({ method }) => method === 'remove')
  await assert.rejects(assetAudio.removeRenderedFiles(master))
  const { renderedAssets } = await measureStorageUsage({ sessions: [getSession()], mediaStore })
  assert.ok(renderedAssets.some(({ id }) => id === master.id))
})

test('an original is never removed as a rendered file', async () => {
  const { assetAudio, mediaStore, getSession } = await launchWithMaster()
  await assert.rejects(assetAudio.removeRenderedFiles(getOriginalAsset(getSession())), RangeError)
  assert.ok(await mediaStore.get(getSession().audioPath))
})

test('an Edit that a Master is made from is not deleted', async () => {
  const { assetAudio, edit } = await launchWithMaster()
  await assert.rejects(assetAudio.deleteAsset(edit), /Delete that master first/)
})

test('deleting the Master and the Edit leaves only the original and its analysis', async () => {
  const { assetAudio, mediaStore, edit, master, getSession } = await launchWithMaster()
  await assetAudio.deleteAsset(master)
  await assetAudio.deleteAsset(edit)
  assert.deepEqual([getSession().edits, getSession().masters], [[], []])
  assert.deepEqual(mediaStore.listFilePaths().filter(path => !path.includes('/original.')), [])
})

test('storage usage counts the rendered files apart from the original', async () => {
  const { mediaStore, masterPath, getSession } = await launchWithMaster()
  const usage = await measureStorageUsage({ sessions: [getSession()], mediaStore })
  assert.equal(usage.originalBytes, (await mediaStore.get(getSession().audioPath)).sizeBytes)
  assert.equal(usage.renderedBytes, 2 * (await mediaStore.get(masterPath)).sizeBytes)
})
