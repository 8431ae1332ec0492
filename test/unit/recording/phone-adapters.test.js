import assert from 'node:assert/strict'
import fs from 'node:fs'
import { test } from 'node:test'
import { createAudioInput } from '#app/device/recording/audio-input.js'
import { createAudioRoute } from '#app/device/recording/audio-route.js'
import { createBackgroundService } from '#app/device/recording/background-service.js'
import { createMotionSensor } from '#app/device/recording/motion-sensor.js'
import { selectStartBlocker } from '#app/recording/start-blocker.js'
import { createFakeAudioApi } from '#test/support/recording/fake-audio-api.js'
import { launchRecorder } from '#test/support/recording/launch-recorder.js'

function createPhone (platform, inputChanges) {
  const phone = createFakeAudioApi({ platform, inputChanges })
  const audioRoute = createAudioRoute({ nativeModule: phone.nativeModule })
  return { ...phone, audioRoute, audioInput: createAudioInput({ audioApi: phone.audioApi, audioRoute, platform }) }
}

/** The real controllers on the phone adapter. */
async function launchOnPhone (platform, inputChanges) {
  const phone = createPhone(platform, inputChanges)
  const services = await launchRecorder({ audioInput: phone.audioInput })
  async function playChunks (chunkCount) {
    for (let index = 0; index < chunkCount; index++) {
      phone.emitChunk()
      await services.clock.advance(100)
    }
  }
  await playChunks(1)
  return { ...services, phone, playChunks }
}

async function recordOnPhone (platform, interrupt) {
  const { phone, playChunks, recorder, library } = await launchOnPhone(platform)
  const sessionId = await recorder.start()
  await playChunks(10)
  interrupt(phone)
  await playChunks(10)
  await recorder.stop()
  const { endReason, durationMs } = library.getSession(sessionId)
  return { endReason, durationMs }
}

for (const platform of ['ios', 'android']) {
  test(`${platform}: the chunks that the library delivers after an unplug are discarded`, async () => {
    assert.deepEqual(await recordOnPhone(platform, phone => phone.unplug()), { endReason: 'unplugged', durationMs: 1000 })
  })

  test(`${platform}: a 44.1 kHz stream is blocked although the library converts it`, async () => {
    const { select } = await launchOnPhone(platform, { activeSampleRate: 44100 })
    assert.equal(select(selectStartBlocker), 'wrong-format')
  })

  test(`${platform}: a recorder error interrupts the Session`, async () => {
    assert.deepEqual(await recordOnPhone(platform, phone => phone.emitError()), { endReason: 'input-failed', durationMs: 1000 })
  })
}

test('ios: an audio session interruption ends the Session as a call', async () => {
  assert.deepEqual(await recordOnPhone('ios', phone => phone.emitInterruption()), { endReason: 'phone-call', durationMs: 1000 })
})

test('android: lost audio focus does not end the Session', async () => {
  assert.deepEqual(await recordOnPhone('android', phone => phone.emitInterruption()), { endReason: 'stopped', durationMs: 2000 })
})

test('android: a silenced capture ends the Session as a call', async () => {
  assert.deepEqual(await recordOnPhone('android', phone => phone.changeInput({ isInterrupted: true })), { endReason: 'phone-call', durationMs: 1000 })
})

test('android: a sample rate that becomes unknown is not a format change', async () => {
  const hideSampleRate = phone => phone.changeInput({ activeSampleRate: 0, sampleRates: [] })
  assert.deepEqual(await recordOnPhone('android', hideSampleRate), { endReason: 'stopped', durationMs: 2000 })
})

test('android: a capture that is routed to the microphone never counts as the mixer', async () => {
  const { select } = await launchOnPhone('android', { isRouted: false })
  assert.equal(select(selectStartBlocker), 'input-unavailable')
})

test('android: a device without listed formats has a null rate and channel count', async () => {
  const { sampleRate, channelCount } = await createPhone('android', { sampleRates: [], channelCounts: [] }).audioRoute.getInput()
  assert.deepEqual([sampleRate, channelCount], [null, null])
})

test('android: a refused permission stays denied although the library reports it as undetermined', async () => {
  const { audioInput, state } = createPhone('android')
  state.permission = 'Denied'
  await audioInput.requestPermission()
  assert.equal(await audioInput.getPermission(), 'denied')
})

test('ios: the channel pair is set before the recorder starts', async () => {
  const { audioInput, state } = createPhone('ios')
  await audioInput.selectDevice()
  await audioInput.open({ firstChannel: 10 })
  assert.equal(state.firstChannelAtStart, 10)
})

test('open rejects when the library returns an error value', async () => {
  const { audioInput } = createPhone('ios')
  await assert.rejects(audioInput.open({ firstChannel: 0 }), /Failed to start audio engine/)
})

for (const [platform, expectedIsShown] of [['android', true], ['ios', false]]) {
  test(`${platform}: the recording notification is ${expectedIsShown ? 'shown' : 'not requested'}`, async () => {
    const { audioApi, state } = createPhone(platform)
    await createBackgroundService({ audioApi, platform }).start({ title: 'Friday set' })
    assert.equal(state.isNotificationShown, expectedIsShown)
  })
}

for (const [platform, z] of [['ios', 1], ['android', 9.80665]]) {
  test(`${platform}: acceleration is reported in g`, () => {
    const samples = []
    const accelerometer = { subscribe: ({ next }) => next({ x: 0, y: 0, z, timestamp: 7 }) }
    createMotionSensor({ sensors: { accelerometer, setUpdateIntervalForType () {} }, platform }).subscribe({ onSample: sample => samples.push(sample) })
    assert.deepEqual(samples, [{ x: 0, y: 0, z: 1, timeMs: 7 }])
  })
}

const readSource = path => fs.readFileSync(path, 'utf8')

test('the patched iOS recorder reads the key that the bridge writes', () => {
  const [, key] = /firstChannelKey = "(\w+)"/.exec(readSource('ios/Boothtape/AudioRoute.swift'))
  assert.ok(readSource('node_modules/react-native-audio-api/ios/audioapi/ios/core/utils/IOSRecorderCallback.mm').includes(`integerForKey:@"${key}"`))
})

test('the patched Android notification has no Pause action', () => {
  const path = 'node_modules/react-native-audio-api/android/src/main/java/com/swmansion/audioapi/system/notification/RecordingNotification.kt'
  assert.doesNotMatch(readSource(path), /pauseActionTitle \?: "Pause"/)
})

test('the patched Android recorder requests a stereo stream', () => {
  const path = 'node_modules/react-native-audio-api/android/src/main/cpp/audioapi/android/core/AndroidAudioRecorder.cpp'
  assert.match(readSource(path), /setChannelCount\(2\)/)
})

test('the patched react-native-sensors build does not use jcenter', () => {
  assert.doesNotMatch(readSource('node_modules/react-native-sensors/android/build.gradle'), /jcenter/)
})

test('both bridges export every method that the route adapter calls', () => {
  const listMatches = (path, pattern) => [...readSource(path).matchAll(pattern)].map(match => match[1]).sort()
  const calledMethods = listMatches('src/device/recording/audio-route.js', /nativeModule\.(\w+)\(/g)
  assert.deepEqual(listMatches('ios/Boothtape/AudioRoute.m', /RCT_EXTERN_METHOD\((\w+)/g), calledMethods)
  assert.deepEqual(listMatches('ios/Boothtape/AudioRoute.swift', /@objc\((\w+):/g), calledMethods)
  assert.deepEqual(listMatches('android/app/src/main/java/com/boothtape/AudioRouteModule.kt', /@ReactMethod\s+fun (\w+)/g), calledMethods)
})
