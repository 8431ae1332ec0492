import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setImmediate } from 'node:timers/promises'
import { launchPlayer } from '#test/support/player/launch-player.js'

async function launchPlaying () {
  const services = await launchPlayer()
  await services.player.playAsset(services.asset)
  await services.audioOutput.advance(1000)
  return services
}

test('a USB output is replaced by the speaker before any audio is queued', async () => {
  const { player, audioOutput, asset } = await launchPlayer()
  audioOutput.setUsbConnected(true)
  await player.playAsset(asset)
  assert.deepEqual(await audioOutput.getRoute(), { isUsb: false })
  assert.ok(audioOutput.getQueuedFrameCount() > 0)
})

test('a USB output that cannot be overridden refuses playback', async testContext => {
  const { player, audioOutput, asset, getState } = await launchPlayer()
  const enqueue = testContext.mock.method(audioOutput, 'enqueue')
  audioOutput.setCanForceSpeaker(false)
  audioOutput.setUsbConnected(true)
  await assert.rejects(player.playAsset(asset), /Unplug the mixer first/)
  assert.equal(enqueue.mock.callCount(), 0)
  assert.equal(getState().isPlaying, false)
})

test('a route that cannot be read refuses playback', async testContext => {
  const { player, audioOutput, asset } = await launchPlayer()
  testContext.mock.method(audioOutput, 'getRoute', () => Promise.reject(new Error('no route')))
  await assert.rejects(player.playAsset(asset), { code: 'playback-failed' })
  assert.equal(audioOutput.isOpen(), false)
})

test('a mixer plugged in during playback moves the sound to the speaker', async () => {
  const { audioOutput, readPlayedPositionMs } = await launchPlaying()
  audioOutput.setUsbConnected(true)
  await setImmediate()
  assert.deepEqual(await audioOutput.getRoute(), { isUsb: false })
  assert.equal(await readPlayedPositionMs(), 1000)
})

test('a mixer plugged in during playback pauses it when the speaker cannot be forced', async () => {
  const { audioOutput, getState, messages } = await launchPlaying()
  audioOutput.setCanForceSpeaker(false)
  audioOutput.setUsbConnected(true)
  await setImmediate()
  assert.deepEqual([getState().isPlaying, audioOutput.isOpen()], [false, false])
  assert.match(messages.at(-1), /Unplug the mixer first/)
})

test('a mixer plugged in while the route is being read is noticed', async testContext => {
  const { player, audioOutput, asset, getState } = await launchPlayer()
  audioOutput.setCanForceSpeaker(false)
  testContext.mock.method(audioOutput, 'getRoute', async () => {
    queueMicrotask(() => audioOutput.setUsbConnected(true))
    return { isUsb: false }
  }, { times: 1 })
  await player.playAsset(asset)
  await setImmediate()
  assert.equal(getState().isPlaying, false)
})

test('removing the headphones pauses', async () => {
  const { audioOutput, getState } = await launchPlaying()
  audioOutput.removeHeadphones()
  assert.deepEqual([getState().isPlaying, audioOutput.getQueuedFrameCount()], [false, 0])
})

test('a call pauses, and its end resumes at the same position', async () => {
  const { audioOutput, getState, readPlayedPositionMs } = await launchPlaying()
  audioOutput.beginCall()
  assert.equal(getState().isPlaying, false)
  audioOutput.endCall()
  await setImmediate()
  assert.equal(await readPlayedPositionMs(), 1000)
})

test('the end of a call does not resume without shouldResume', async () => {
  const { audioOutput, getState } = await launchPlaying()
  audioOutput.beginCall()
  audioOutput.endCall({ shouldResume: false })
  assert.equal(getState().isPlaying, false)
})

test('the end of a call does not resume a player that the user paused', async () => {
  const { player, audioOutput, getState } = await launchPlaying()
  await player.pause()
  audioOutput.beginCall()
  audioOutput.endCall()
  assert.equal(getState().isPlaying, false)
})

test('the end of a call does not resume after the headphones were removed', async () => {
  const { audioOutput, getState } = await launchPlaying()
  audioOutput.beginCall()
  audioOutput.removeHeadphones()
  audioOutput.endCall()
  assert.equal(getState().isPlaying, false)
})
