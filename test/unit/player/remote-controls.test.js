import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setImmediate } from 'node:timers/promises'
import { recordingStarted } from '#app/store/recording-slice.js'
import { saveOperations } from '#test/support/editing/editing-services.js'
import { TRACKS, addCounterSession, launchPlayer } from '#test/support/player/launch-player.js'

async function sendCommand (device, command) {
  device.sendCommand(command)
  await setImmediate()
}

function selectCarItem (carDisplay, title) {
  const { id } = carDisplay.browseList.get().sessions[0].items.find(item => item.title === title)
  return sendCommand(carDisplay, { type: 'selectItem', itemId: id })
}

test('acceptance check 10: selecting row 2 on the car display jumps to its timestamp', async () => {
  const { carDisplay, readPlayedPositionMs } = await launchPlayer()
  await selectCarItem(carDisplay, 'Night Bus')
  assert.equal(await readPlayedPositionMs(), 6000)
  assert.equal(carDisplay.info.get().title, 'Night Bus')
})

test('the browse list has Sessions, newest first, and their timed tracks', async () => {
  const services = await launchPlayer()
  await addCounterSession(services, { title: 'Newer', createdAt: 1, tracks: [TRACKS[1], { ...TRACKS[2], atMs: null }] })
  const { sessions } = services.carDisplay.browseList.get()
  assert.deepEqual(sessions.map(({ title }) => title), ['Newer', 'Radio show'])
  assert.deepEqual(sessions[0].items.map(({ title, detail }) => [title, detail]), [['Play', 'From where you stopped'], ['Night Bus', '0:06 · Second Artist']])
})

test('the browse list is not sent again for a change that it does not show', async () => {
  const { carDisplay, library, session } = await launchPlayer()
  const browseList = carDisplay.browseList.get()
  await library.updateSession(session.id, draft => { draft.marks.push({ id: 'mark', atMs: 0 }) })
  assert.equal(carDisplay.browseList.get(), browseList)
})

test('the Play item continues from the resume position', async () => {
  const { player, carDisplay, asset, readPlayedPositionMs } = await launchPlayer()
  await player.playAsset(asset, { atMs: 9000 })
  await player.stop()
  await selectCarItem(carDisplay, 'Play')
  assert.equal(await readPlayedPositionMs(), 9000)
})

test('a track selected in the car plays in the loaded Edit', async () => {
  const services = await launchPlayer()
  const { id } = await saveOperations(services, services.session, [{ type: 'cut', startMs: 1000, endMs: 3000 }])
  await services.player.playAsset({ sessionId: services.session.id, kind: 'edit', id })
  await selectCarItem(services.carDisplay, 'Glasshouse')
  assert.deepEqual([services.getState().asset.kind, services.player.positionMs.get()], ['edit', 10000])
})

test('a selection during a recording shows the reason in the car', async () => {
  const { carDisplay, audioOutput, store } = await launchPlayer()
  store.dispatch(recordingStarted('other'))
  await selectCarItem(carDisplay, 'Night Bus')
  assert.match(carDisplay.message.get(), /Stop the recording first/)
  assert.equal(audioOutput.isOpen(), false)
})

for (const deviceName of ['nowPlaying', 'carDisplay']) {
  for (const [command, expectedMs] of [
    [{ type: 'nextTrack' }, 12000],
    [{ type: 'previousTrack' }, 0],
    [{ type: 'skip', offsetMs: -2000 }, 5000],
    [{ type: 'seek', atMs: 15000 }, 15000]
  ]) {
    test(`${deviceName}: ${command.type} moves the audio and the shown position`, async () => {
      const services = await launchPlayer()
      await services.player.playAsset(services.asset, { atMs: 7000 })
      await sendCommand(services[deviceName], command)
      assert.equal(services[deviceName].info.get().positionMs, expectedMs)
      assert.equal(await services.readPlayedPositionMs(), expectedMs)
    })
  }

  test(`${deviceName}: pause and play change the shown state`, async () => {
    const services = await launchPlayer()
    await services.player.playAsset(services.asset)
    await sendCommand(services[deviceName], { type: 'pause' })
    assert.equal(services[deviceName].info.get().isPlaying, false)
    await sendCommand(services[deviceName], { type: 'play' })
    assert.equal(services[deviceName].info.get().isPlaying, true)
  })
}

test('the lock screen follows the current track', async () => {
  const { player, audioOutput, nowPlaying, asset } = await launchPlayer()
  await player.playAsset(asset, { atMs: 5900 })
  await audioOutput.advance(100)
  assert.deepEqual(nowPlaying.info.get(), {
    title: 'Night Bus', artist: 'Second Artist', album: 'Radio show', durationMs: 20000, positionMs: 6000, isPlaying: true, hasTracks: true
  })
})

test('the lock screen shows the Session title when there is no tracklist', async () => {
  const { player, nowPlaying, asset } = await launchPlayer({ tracks: [] })
  await player.playAsset(asset)
  assert.equal(nowPlaying.info.get().title, 'Radio show')
})

test('dispose removes the account\'s Sessions from the car and the lock screen', async () => {
  const { player, remoteControls, nowPlaying, carDisplay, asset } = await launchPlayer()
  await player.playAsset(asset)
  await remoteControls.dispose()
  assert.deepEqual([carDisplay.browseList.get(), carDisplay.info.get(), nowPlaying.info.get()], [{ sessions: [] }, null, null])
})
