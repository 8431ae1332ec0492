import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getFileName } from '#app/files/media-store.js'
import { getOriginalAsset } from '#app/library/assets.js'
import { recordingStarted } from '#app/store/recording-slice.js'
import { addToneSession, saveOperations } from '#test/support/editing/editing-services.js'
import { launchMemoryMedia } from '#test/support/media/media-services.js'
import { waitUntil } from '#test/support/wait-until.js'

async function launchWithSession (fields) {
  const media = await launchMemoryMedia()
  const session = await addToneSession(media, fields)
  return {
    ...media,
    session,
    shareOriginal: (format = 'aac') => media.exporter.shareAsset({ asset: getOriginalAsset(session), format }),
    listTemporaryFileNames: () => media.mediaStore.listFilePaths().filter(path => path.startsWith('tmp/')).map(getFileName)
  }
}

test('an Edit, a Master and a Clip each reach the share sheet under their own name', async () => {
  const media = await launchWithSession({ durationMs: 6000 })
  const sessionId = media.session.id
  const assets = [
    await saveOperations(media, media.session, [{ type: 'cut', startMs: 0, endMs: 500 }]),
    { sessionId, kind: 'master', id: (await media.mastering.createMaster({ sessionId, targetLufs: -9, ceilingDb: -1 })).id },
    await media.clips.createClip({ sessionId, startMs: 0, endMs: 5000, title: 'Drop' })
  ]
  for (const asset of assets) await media.exporter.shareAsset({ asset, format: 'wav' })

  const { edits, masters } = media.library.getSession(sessionId)
  assert.deepEqual(media.shareSheet.shares.map(({ path }) => getFileName(path)), [`Set - ${edits[0].title}.wav`, `Set - ${masters[0].title}.wav`, 'Set - Drop.wav'])
})

test('sharing the same export again does not encode it again', async () => {
  const media = await launchWithSession()
  await media.shareOriginal()
  await media.shareOriginal()
  assert.deepEqual([media.transcoder.commands.length, media.shareSheet.shares.length], [1, 2])
})

test('a renamed Session is exported again, and the earlier file is removed', async () => {
  const media = await launchWithSession()
  await media.shareOriginal()
  await media.library.renameSession(media.session.id, 'Renamed')
  await media.shareOriginal()
  assert.deepEqual(media.listTemporaryFileNames(), ['Renamed.m4a'])
})

test('deleting a Session removes its exported file', async () => {
  const media = await launchWithSession()
  await media.shareOriginal()
  await media.library.deleteSession(media.session.id)
  assert.deepEqual(media.mediaStore.listFilePaths(), [])
})

test('a cancelled export opens no sheet and leaves no file', async () => {
  const media = await launchWithSession()
  media.transcoder.holdCommands()
  const rejection = assert.rejects(media.shareOriginal(), { name: 'CancelledError' })
  await waitUntil(() => media.transcoder.commands.length > 0)
  await media.tasks.cancelForSession(media.session.id)
  await rejection
  assert.deepEqual([media.shareSheet.shares, media.listTemporaryFileNames()], [[], []])
})

test('too little space is refused before any encoding', async () => {
  const media = await launchWithSession()
  media.mediaStore.setFreeBytes(200e6)
  await assert.rejects(media.shareOriginal(), { code: 'insufficient-space' })
  assert.deepEqual(media.transcoder.commands, [])
})

test('an export that finishes after a recording has started opens no sheet', async () => {
  const media = await launchWithSession()
  const shared = media.shareOriginal()
  media.store.dispatch(recordingStarted('next'))
  await shared
  assert.deepEqual(media.shareSheet.shares, [])
})

test('starting a recording removes the exported file', async () => {
  const media = await launchWithSession()
  await media.shareOriginal()
  media.store.dispatch(recordingStarted('next'))
  await media.clock.advance(0)
  assert.deepEqual(media.listTemporaryFileNames(), [])
})
