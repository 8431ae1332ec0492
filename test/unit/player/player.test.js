import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getOriginalAsset } from '#app/library/assets.js'
import { recordingStarted } from '#app/store/recording-slice.js'
import { saveOperations } from '#test/support/editing/editing-services.js'
import { launchMemoryCore } from '#test/support/memory-core.js'
import { addCounterSession, createCounterSource, launchPlayer, listPlayedFrames, startPlayer } from '#test/support/player/launch-player.js'

async function addEdit (services, operation) {
  const { id } = await saveOperations(services, services.session, [operation])
  return { sessionId: services.session.id, kind: 'edit', id }
}

test('the position follows the played audio', async () => {
  const { player, audioOutput, asset } = await launchPlayer()
  await player.playAsset(asset)
  await audioOutput.advance(2500)
  assert.equal(player.positionMs.get(), 2500)
})

test('playback within one track dispatches no action', async () => {
  const { player, audioOutput, asset, store } = await launchPlayer()
  await player.playAsset(asset)
  const state = store.getState()
  await audioOutput.advance(5000)
  assert.equal(store.getState(), state)
})

test('trackIndex changes when the next track starts', async () => {
  const { player, audioOutput, asset, getState } = await launchPlayer()
  await player.playAsset(asset, { atMs: 5800 })
  await audioOutput.advance(100)
  assert.equal(getState().trackIndex, 0)
  await audioOutput.advance(100)
  assert.equal(getState().trackIndex, 1)
})

test('trackIndex follows a change to the tracklist', async () => {
  const { player, asset, library, getState } = await launchPlayer()
  await player.playAsset(asset, { atMs: 13000 })
  await library.updateSession(asset.id, session => { session.tracks.pop() })
  assert.equal(getState().trackIndex, 1)
})

test('resume continues at the frame where pause stopped', async () => {
  const { player, audioOutput, asset, readPlayedPositionMs } = await launchPlayer()
  await player.playAsset(asset)
  await audioOutput.advance(1200)
  await player.pause()
  assert.equal(audioOutput.isOpen(), false)
  await player.resume()
  assert.equal(await readPlayedPositionMs(), 1200)
})

test('seekTo while paused moves the position and plays nothing', async () => {
  const { player, audioOutput, asset } = await launchPlayer()
  await player.playAsset(asset)
  await player.pause()
  await player.seekTo(9000)
  assert.equal(player.positionMs.get(), 9000)
  assert.equal(audioOutput.isOpen(), false)
})

test('the last of several concurrent seeks is the one that plays', async () => {
  const { player, asset, readPlayedPositionMs } = await launchPlayer()
  await Promise.all([player.playAsset(asset), player.seekTo(15000), player.seekTo(3000), player.seekTo(8000)])
  assert.equal(await readPlayedPositionMs(), 8000)
})

test('pause during loading leaves the output closed', async () => {
  const { player, audioOutput, asset, getState } = await launchPlayer()
  await Promise.all([player.playAsset(asset), player.pause()])
  assert.equal(getState().isPlaying, false)
  assert.equal(audioOutput.isOpen(), false)
})

test('skipBy clamps at the start', async () => {
  const { player, asset, readPlayedPositionMs } = await launchPlayer()
  await player.playAsset(asset, { atMs: 4000 })
  await player.skipBy(-15000)
  assert.equal(await readPlayedPositionMs(), 0)
})

test('the end of the audio pauses and rewinds', async () => {
  const { player, audioOutput, asset, getState } = await launchPlayer()
  await player.playAsset(asset, { atMs: 19500 })
  await audioOutput.advance(1000)
  assert.equal(getState().isPlaying, false)
  assert.equal(player.getResumePositionMs(asset), 0)
})

for (const [method, fromMs, expectedMs] of [
  ['seekToNextTrack', 1000, 6000],
  ['seekToNextTrack', 6000, 12000],
  ['seekToNextTrack', 13000, 13000],
  ['seekToPreviousTrack', 17000, 12000],
  ['seekToPreviousTrack', 13000, 6000],
  ['seekToPreviousTrack', 1000, 0]
]) {
  test(`${method} moves from ${fromMs} ms to ${expectedMs} ms`, async () => {
    const { player, asset, readPlayedPositionMs } = await launchPlayer()
    await player.playAsset(asset, { atMs: fromMs })
    await player[method]()
    assert.equal(await readPlayedPositionMs(), expectedMs)
  })
}

test('track navigation ignores tracks without a time', async () => {
  const tracks = [{ id: 'a', atMs: null, artist: '', title: 'A' }, { id: 'b', atMs: 7000, artist: '', title: 'B' }]
  const { player, asset, getState, readPlayedPositionMs } = await launchPlayer({ tracks })
  await player.playAsset(asset)
  assert.equal(getState().trackIndex, -1)
  await player.seekToNextTrack()
  assert.equal(await readPlayedPositionMs(), 7000)
})

test('each Asset has its own resume position', async () => {
  const services = await launchPlayer()
  const { player, audioOutput, asset, readPlayedPositionMs } = services
  const otherAsset = getOriginalAsset(await addCounterSession(services))
  await player.playAsset(asset)
  await audioOutput.advance(1500)
  await player.playAsset(otherAsset)
  assert.equal(await readPlayedPositionMs(), 0)
  await player.playAsset(asset)
  assert.equal(await readPlayedPositionMs(), 1500)
})

test('a process kill during playback loses under 10 s of the resume position', async () => {
  const services = await launchPlayer()
  await services.player.playAsset(services.asset)
  await services.audioOutput.advance(14000)
  const { player, readPlayedPositionMs } = await startPlayer(await launchMemoryCore(services))
  await player.playAsset(services.asset)
  assert.equal(await readPlayedPositionMs(), 10000)
})

test('switchAsset keeps the point in the music across a cut', async () => {
  const services = await launchPlayer()
  const { player, asset, readPlayedPositionMs } = services
  const edit = await addEdit(services, { type: 'cut', startMs: 2000, endMs: 5000 })
  await player.playAsset(asset, { atMs: 9000 })
  await player.switchAsset(edit)
  assert.equal(player.positionMs.get(), 6000)
  assert.equal(await readPlayedPositionMs(), 9000)
})

test('switchAsset moves to the splice when the point was cut', async () => {
  const services = await launchPlayer()
  const edit = await addEdit(services, { type: 'cut', startMs: 2000, endMs: 5000 })
  await services.player.playAsset(services.asset, { atMs: 3000 })
  await services.player.switchAsset(edit)
  assert.equal(services.player.positionMs.get(), 2000)
})

test('track navigation in an Edit uses the mapped times', async () => {
  const services = await launchPlayer()
  await services.player.playAsset(await addEdit(services, { type: 'cut', startMs: 2000, endMs: 5000 }))
  await services.player.seekToNextTrack()
  assert.equal(await services.readPlayedPositionMs(), 6000)
})

test('playPreview plays exactly the frames from atMs to endMs', async () => {
  const { player, audioOutput } = await launchPlayer()
  await player.playPreview({ key: 'clip', source: createCounterSource({ durationMs: 5000 }), atMs: 1001, endMs: 2234 })
  const expectedFrames = Array.from({ length: 1233 * 48 }, (_, index) => 1001 * 48 + index)
  assert.deepEqual(listPlayedFrames(await audioOutput.advance(5000)), expectedFrames)
})

test('stopPreview restores the displaced Asset, paused', async () => {
  const { player, asset, getState } = await launchPlayer()
  await player.playAsset(asset, { atMs: 7000 })
  await player.playPreview({ key: 'clip', source: createCounterSource({ durationMs: 1000 }) })
  assert.equal(getState().asset, null)
  await player.stopPreview('clip')
  assert.deepEqual([getState().asset, getState().isPlaying, player.positionMs.get()], [asset, false, 7000])
})

test('stopPreview ignores another key', async () => {
  const { player, getState } = await launchPlayer()
  await player.playPreview({ key: 'clip', source: createCounterSource({ durationMs: 1000 }) })
  await player.stopPreview('editor')
  assert.equal(getState().isPlaying, true)
})

test('nothing starts during a recording', async () => {
  const { player, audioOutput, asset, store } = await launchPlayer()
  store.dispatch(recordingStarted('other'))
  await assert.rejects(player.playAsset(asset), { code: 'recording' })
  await assert.rejects(player.playPreview({ key: 'clip', source: createCounterSource({ durationMs: 1000 }) }), { code: 'recording' })
  assert.equal(audioOutput.isOpen(), false)
})

test('a recording that starts empties the queue at once', async () => {
  const { player, audioOutput, asset, store, getState } = await launchPlayer()
  await player.playAsset(asset)
  store.dispatch(recordingStarted('other'))
  assert.equal(audioOutput.getQueuedFrameCount(), 0)
  assert.equal(getState().asset, null)
})

test('a recording that starts during loading cancels the playback', async () => {
  const { player, audioOutput, asset, store } = await launchPlayer()
  const playback = player.playAsset(asset)
  store.dispatch(recordingStarted('other'))
  await playback
  assert.equal(audioOutput.isOpen(), false)
})

test('deleting the Session stops its playback', async () => {
  const { player, audioOutput, asset, library, getState, messages } = await launchPlayer()
  await player.playAsset(asset)
  await library.deleteSession(asset.sessionId)
  assert.deepEqual([getState().asset, audioOutput.isOpen(), messages], [null, false, []])
})

test('deleting the Edit stops its playback', async () => {
  const services = await launchPlayer()
  const edit = await addEdit(services, { type: 'trim', startMs: 0, endMs: 5000 })
  await services.player.playAsset(edit)
  await services.assetAudio.deleteAsset(edit)
  assert.deepEqual([services.getState().asset, services.audioOutput.getQueuedFrameCount()], [null, 0])
})
