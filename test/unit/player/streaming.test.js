import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setImmediate } from 'node:timers/promises'
import { convertMsToFrames } from '#app/audio/format.js'
import { createWavHeader, getWavSizeBytes } from '#app/audio/wav-header.js'
import { launchDiskCore } from '#dev/fakes/node-core.js'
import { getOriginalAsset } from '#app/library/assets.js'
import { createCounterSource, launchPlayer, listPlayedFrames, startPlayer } from '#test/support/player/launch-player.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'

test('every frame of the file is played once, in order', async () => {
  const { player, audioOutput, asset, session } = await launchPlayer()
  await player.playAsset(asset)
  const frames = listPlayedFrames(await audioOutput.advance(30000))
  assert.equal(frames.length, session.frameCount)
  assert.equal(frames.findIndex((frame, index) => frame !== index), -1)
})

test('the queue holds at most 3.5 s', async () => {
  const { player, audioOutput, asset } = await launchPlayer()
  await player.playAsset(asset)
  for (let step = 0; step < 100; step++) {
    await setImmediate()
    assert.ok(audioOutput.getQueuedFrameCount() <= convertMsToFrames(3500))
    await audioOutput.advance(100)
  }
})

test('a seek past 4 GiB plays the frames that are stored there', async testContext => {
  const core = await launchDiskCore({ directory: createTemporaryDirectory(testContext) })
  const { player, audioOutput } = await startPlayer(core)
  const durationMs = 6 * 3600e3
  const frameCount = convertMsToFrames(durationMs)
  const { id, audioPath } = core.library.allocateSession()
  // The file is sparse: only the header and the last second occupy the disk.
  await core.mediaStore.write(audioPath, 0, createWavHeader(frameCount))
  await core.mediaStore.write(audioPath, getWavSizeBytes(frameCount - 48000), await createCounterSource({ durationMs: 1000 }).readFrames(0, 48000))
  const session = await core.library.addSession({ id, audioPath, frameCount, durationMs, title: 'Long', createdAt: 0, source: 'recorded', state: 'saved' })

  await player.playAsset(getOriginalAsset(session))
  await player.seekTo(durationMs - 1000)
  assert.deepEqual(listPlayedFrames(await audioOutput.advance(2000)), Array.from({ length: 48000 }, (_, index) => index))
  await player.dispose()
})

test('a missing file rejects with its cause and leaves the player paused', async () => {
  const { player, asset, session, mediaStore, getState } = await launchPlayer()
  await mediaStore.remove(session.audioPath)
  await assert.rejects(player.playAsset(asset), { code: 'audio-missing' })
  assert.deepEqual([getState().isPlaying, getState().isLoading], [false, false])
})

test('a failure of any one file call is reported, and resume then plays on', async () => {
  for (let failingCallIndex = 0; failingCallIndex < 12; failingCallIndex++) {
    const { player, audioOutput, asset, mediaStore, getState, messages, readPlayedPositionMs } = await launchPlayer()
    let callIndex = 0
    mediaStore.failWhen(() => callIndex++ === failingCallIndex)
    await player.playAsset(asset).catch(error => messages.push(error.message))
    await audioOutput.advance(10000)
    assert.deepEqual([getState().isPlaying, messages], [false, ['This audio could not be played. Press play to try again.']])

    const pausedAtMs = player.positionMs.get()
    await player.resume()
    assert.equal(await readPlayedPositionMs(), pausedAtMs)
  }
})

test('a storage failure does not stop playback', async () => {
  const { player, audioOutput, asset, deviceStorage, messages } = await launchPlayer()
  deviceStorage.failWhen(() => true)
  await player.playAsset(asset)
  await audioOutput.advance(15000)
  assert.deepEqual([player.positionMs.get(), messages], [15000, []])
})
