import assert from 'node:assert/strict'
import { EventEmitter } from 'node:events'
import { describe, test } from 'node:test'
import { setImmediate } from 'node:timers/promises'
import { createEmitter } from '#app/common/emitter.js'
import { createAudioOutput } from '#app/device/player/audio-output.js'
import { createCarDisplay } from '#app/device/player/car-display.js'
import { createNowPlaying } from '#app/device/player/now-playing.js'
import { avoidUsbRoute } from '#app/player/audio-output.js'
import { createFakeAudioOutput } from '#dev/player/fake-audio-output.js'
import { createFakeAudioApi, createFakeNotificationManager } from '#test/support/player/fake-audio-api.js'

const createBuffer = (...samples) => ({ left: Float32Array.from(samples), right: Float32Array.from(samples, sample => -sample) })

function recordEvents (source) {
  const events = []
  source.subscribe(event => events.push(event))
  return events
}

function createPhoneOutput ({ platform = 'ios', isUsb = false } = {}) {
  const audioApi = createFakeAudioApi()
  const routeEvents = createEmitter()
  let isSpeakerForced = false
  const audioRoute = {
    subscribe: routeEvents.subscribe,
    getOutput: async () => ({ isUsb: isUsb && !(isSpeakerForced && audioApi.session.category === 'playAndRecord') }),
    async forceSpeaker () {
      if (audioApi.session.category !== 'playAndRecord') throw new Error('overrideOutputAudioPort needs playAndRecord')
      isSpeakerForced = true
    }
  }
  const audioOutput = createAudioOutput({ audioApi, audioRoute, platform })
  async function playBuffer () {
    const [left, right] = audioApi.renderBuffer()
    await setImmediate()
    return { left, right }
  }
  return { audioApi, routeEvents, audioOutput, playBuffer }
}

function createFakeOutput () {
  const audioOutput = createFakeAudioOutput()
  return { audioOutput, playBuffer: () => audioOutput.advance(1 / 48) }
}

for (const [name, createOutput] of [['phone', createPhoneOutput], ['fake', createFakeOutput]]) {
  describe(`AudioOutput contract: ${name}`, () => {
    test('buffers play in order, with one event each', async () => {
      const { audioOutput, playBuffer } = createOutput()
      const events = recordEvents(audioOutput)
      await audioOutput.open()
      audioOutput.enqueue(createBuffer(0.5))
      audioOutput.enqueue(createBuffer(0.25))
      assert.deepEqual([await playBuffer(), await playBuffer()], [createBuffer(0.5), createBuffer(0.25)])
      assert.deepEqual(events, [{ type: 'bufferEnded' }, { type: 'bufferEnded' }])
    })

    test('a view plays only its own samples', async () => {
      const { audioOutput, playBuffer } = createOutput()
      const { left, right } = createBuffer(0.125, 0.25, 0.5)
      await audioOutput.open()
      audioOutput.enqueue({ left: left.subarray(1, 2), right: right.subarray(1, 2) })
      assert.deepEqual(await playBuffer(), createBuffer(0.25))
    })

    for (const method of ['clear', 'close']) {
      test(`${method} removes the queued buffers`, async () => {
        const { audioOutput, playBuffer } = createOutput()
        await audioOutput.open()
        audioOutput.enqueue(createBuffer(0.5))
        await audioOutput[method]()
        await audioOutput.open()
        audioOutput.enqueue(createBuffer(0.25))
        assert.deepEqual(await playBuffer(), createBuffer(0.25))
      })
    }
  })
}

describe('phone AudioOutput', () => {
  test('open sets the playback category and a 48 kHz context', async () => {
    const { audioOutput, audioApi } = createPhoneOutput()
    await audioOutput.open()
    assert.deepEqual([audioApi.session.category, audioApi.getRunningContext().sampleRate], ['playback', 48000])
  })

  test('close leaves the session and its interruption events to the recorder', async () => {
    const { audioOutput, audioApi } = createPhoneOutput()
    await audioOutput.open()
    await audioOutput.close()
    assert.deepEqual([audioApi.getRunningContext(), audioApi.session.isActive, audioApi.session.isObservingInterruptions], [null, true, true])
  })

  test('an event that was in flight during clear is dropped', async () => {
    const { audioOutput, audioApi } = createPhoneOutput()
    const events = recordEvents(audioOutput)
    await audioOutput.open()
    audioOutput.enqueue(createBuffer(0.5))
    audioApi.renderBuffer()
    audioOutput.clear()
    await setImmediate()
    assert.deepEqual(events, [])
  })

  test('iOS forces the speaker, and a repeated open keeps it', async () => {
    const { audioOutput } = createPhoneOutput({ isUsb: true })
    await audioOutput.open()
    await avoidUsbRoute(audioOutput)
    await audioOutput.open()
    assert.deepEqual(await audioOutput.getRoute(), { isUsb: false })
  })

  test('Android refuses a USB route', async () => {
    const { audioOutput } = createPhoneOutput({ platform: 'android', isUsb: true })
    await audioOutput.open()
    await assert.rejects(avoidUsbRoute(audioOutput), { code: 'usb-output' })
  })

  test('system events become AudioOutputEvents', () => {
    const { audioOutput, audioApi: { systemEvents }, routeEvents } = createPhoneOutput()
    const events = recordEvents(audioOutput)
    systemEvents.emit('interruption', { type: 'began', shouldResume: false })
    systemEvents.emit('interruption', { type: 'ended', shouldResume: true })
    systemEvents.emit('routeChange', { reason: 'OldDeviceUnavailable' })
    systemEvents.emit('routeChange', { reason: 'NewDeviceAvailable' })
    routeEvents.emit({ type: 'headphonesRemoved' })
    assert.deepEqual(events.map(({ type }) => type), ['interruptionBegan', 'interruptionEnded', 'headphonesRemoved', 'routeChanged', 'headphonesRemoved'])
  })
})

describe('phone NowPlaying', () => {
  const INFO = { title: 'Night Bus', artist: 'Second Artist', album: 'Radio show', durationMs: 20000, positionMs: 6500, isPlaying: false, hasTracks: true }

  function createPhoneNowPlaying () {
    const notificationManager = createFakeNotificationManager()
    return { ...notificationManager, nowPlaying: createNowPlaying({ notificationManager }) }
  }

  test('a paused track has times in seconds and a speed of 0', async () => {
    const { nowPlaying, shownInfos } = createPhoneNowPlaying()
    await nowPlaying.setNowPlaying(INFO)
    assert.deepEqual(shownInfos, [{ title: 'Night Bus', artist: 'Second Artist', album: 'Radio show', duration: 20, elapsedTime: 6.5, state: 'paused', speed: 0 }])
  })

  test('the track controls are enabled again after a hide', async () => {
    const { nowPlaying, controls } = createPhoneNowPlaying()
    for (const info of [INFO, null, INFO]) await nowPlaying.setNowPlaying(info)
    assert.deepEqual([...controls], ['play', 'pause', 'seekTo', 'nextTrack', 'previousTrack'])
  })

  test('the skip controls replace the track controls without a tracklist', async () => {
    const { nowPlaying, controls } = createPhoneNowPlaying()
    for (const info of [INFO, { ...INFO, hasTracks: false }]) await nowPlaying.setNowPlaying(info)
    assert.deepEqual([...controls], ['play', 'pause', 'seekTo', 'skipForward', 'skipBackward'])
  })

  test('a burst of updates shows only the last', async () => {
    const { nowPlaying, shownInfos } = createPhoneNowPlaying()
    await Promise.all(['A', 'B', 'C'].map(title => nowPlaying.setNowPlaying({ ...INFO, title })))
    assert.deepEqual(shownInfos.map(({ title }) => title), ['C'])
  })

  test('notification events become RemoteCommands in milliseconds', () => {
    const { nowPlaying, events } = createPhoneNowPlaying()
    const commands = recordEvents(nowPlaying)
    events.emit('playbackNotificationSkipBackward', { value: 15 })
    events.emit('playbackNotificationSeekTo', { value: 6.5 })
    events.emit('playbackNotificationNextTrack', {})
    assert.deepEqual(commands, [{ type: 'skip', offsetMs: -15000 }, { type: 'seek', atMs: 6500 }, { type: 'nextTrack' }])
  })
})

describe('phone CarDisplay', () => {
  test('a native event reaches the listener', () => {
    const events = new EventEmitter()
    const commands = recordEvents(createCarDisplay({ nativeModule: {}, events, platform: 'ios' }))
    events.emit('carCommand', { type: 'selectItem', itemId: 'session/track' })
    assert.deepEqual(commands, [{ type: 'selectItem', itemId: 'session/track' }])
  })

  test('only Android receives the playback information', () => {
    const receivers = []
    for (const platform of ['ios', 'android']) {
      createCarDisplay({ nativeModule: { setNowPlaying: () => receivers.push(platform) }, platform }).setNowPlaying(null)
    }
    assert.deepEqual(receivers, ['android'])
  })
})
