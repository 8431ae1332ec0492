import assert from 'node:assert/strict'
import { test } from 'node:test'
import { selectStartBlocker } from '#app/recording/start-blocker.js'
import { TEST_DURATION_MS } from '#app/recording/test-recording.js'
import { DAY_MS, timeObserved } from '#app/store/account-slice.js'
import { playbackStatusChanged } from '#app/store/player-slice.js'
import { selectInput, selectTestStatus } from '#app/store/recording-slice.js'
import { MIXER_LAYOUTS } from '#dev/recording/simulated-mixer.js'
import { launchRecorder, relaunch, renderExpectedBytes } from '#test/support/recording/launch-recorder.js'

test('acceptance check 2: a 48 kHz stereo input moves the meters and enables Start', async () => {
  const { clock, inputMonitor, select } = await launchRecorder()
  const barLevels = new Set()
  inputMonitor.readings.subscribe(readings => barLevels.add(readings.left.rmsDb))
  await clock.advance(1000)
  assert.ok(barLevels.size >= 10, `the meter showed ${barLevels.size} levels`)
  assert.equal(select(selectStartBlocker), null)
})

test('acceptance check 3: a 44.1 kHz input blocks Start with the 48 kHz message', async () => {
  const { recorder, library } = await launchRecorder({ mixerOptions: { sampleRate: 44100 } })
  await assert.rejects(recorder.start(), /^UserError: Input must be 48 kHz stereo/)
  assert.deepEqual(library.getSessionsById(), {})
})

for (const [code, mixerOptions] of [
  ['wrong-format', MIXER_LAYOUTS.mono],
  ['no-device', { isPlugged: false }],
  ['no-signal', { signal: 'silent' }],
  ['no-permission', { permission: 'denied' }],
  ['input-unavailable', { isInCall: true }],
  ['routing-unchecked', MIXER_LAYOUTS.xone24c],
  ['test-required', MIXER_LAYOUTS.unreported]
]) {
  test(`start rejects with ${code}`, async () => {
    const { recorder } = await launchRecorder({ mixerOptions })
    await assert.rejects(recorder.start(), { code })
  })
}

test('start rejects after the trial', async () => {
  const { store, clock, recorder } = await launchRecorder()
  store.dispatch(timeObserved(clock.getTimeMs() + 14 * DAY_MS))
  await assert.rejects(recorder.start(), { code: 'trial-ended' })
})

test('start rejects with less than a minute of space above the reserve', async () => {
  const { mediaStore, recorder } = await launchRecorder()
  mediaStore.setFreeBytes(210e6)
  await assert.rejects(recorder.start(), { code: 'no-space' })
})

test('the input stays closed without a USB device, so the microphone is never captured', async () => {
  const { audioInput } = await launchRecorder({ mixerOptions: { isPlugged: false } })
  assert.equal(audioInput.isOpen(), false)
})

test('a device that is plugged in later is found', async () => {
  const { audioInput, clock, select } = await launchRecorder({ mixerOptions: { isPlugged: false } })
  audioInput.plug()
  await clock.advance(1000)
  assert.equal(select(selectStartBlocker), null)
})

test('granting the permission opens the input', async () => {
  const { audioInput, inputMonitor } = await launchRecorder({ mixerOptions: { permission: 'undetermined' } })
  await inputMonitor.requestPermission()
  assert.equal(audioInput.isOpen(), true)
})

test('an input that stalls loses its signal rating', async () => {
  const { audioInput, clock, select } = await launchRecorder()
  audioInput.setState({ isStalled: true })
  await clock.advance(4000)
  assert.equal(select(selectStartBlocker), 'no-signal')
})

for (const [signal, expectedRating] of [['normal', 'good'], ['quiet', 'low'], ['hot', 'clipping']]) {
  test(`a ${signal} signal is rated ${expectedRating}`, async () => {
    const { select } = await launchRecorder({ mixerOptions: { signal } })
    assert.equal(select(selectInput).signal, expectedRating)
  })
}

test('releasing the last hold closes the input', async () => {
  const { audioInput, clock, releaseInput } = await launchRecorder()
  releaseInput()
  await clock.advance(0)
  assert.equal(audioInput.isOpen(), false)
})

test('the input is closed during playback', async () => {
  const { audioInput, clock, store } = await launchRecorder()
  store.dispatch(playbackStatusChanged({ isPlaying: true }))
  await clock.advance(500)
  assert.equal(audioInput.isOpen(), false)
})

test('steady metering dispatches no store action', async () => {
  const { clock, store } = await launchRecorder()
  const state = store.getState()
  await clock.advance(5000)
  assert.equal(store.getState(), state)
})

async function recordTest ({ clock, testRecording }) {
  await testRecording.record()
  await clock.advance(TEST_DURATION_MS)
}

test('the test recording plays ten seconds of the input while the input is closed', async () => {
  const playback = {}
  const player = {
    stopPreview () {},
    async playPreview ({ source }) {
      playback.isInputOpen = services.audioInput.isOpen()
      playback.bytes = await source.readFrames(0, source.frameCount)
    }
  }
  const services = await launchRecorder({ player })
  await recordTest(services)
  await services.testRecording.play()
  assert.deepEqual(playback, { isInputOpen: false, bytes: renderExpectedBytes(480000) })
})

test('one test recording enables Start for an unreported format, also after a relaunch', async () => {
  const services = await launchRecorder({ mixerOptions: MIXER_LAYOUTS.unreported })
  await recordTest(services)
  const { audioInput, clock, select } = await relaunch(services)
  audioInput.plug(MIXER_LAYOUTS.unreported)
  await clock.advance(1000)
  assert.equal(select(selectInput).device.sampleRate, null)
  assert.equal(select(selectStartBlocker), null)
})

test('a silent test recording does not count as a test', async () => {
  const services = await launchRecorder({ mixerOptions: { ...MIXER_LAYOUTS.unreported, signal: 'silent' } })
  await recordTest(services)
  services.audioInput.setState({ signal: 'normal' })
  await services.clock.advance(200)
  assert.equal(services.select(selectStartBlocker), 'test-required')
})

test('an unplug abandons a running test', async () => {
  const { audioInput, clock, testRecording, select } = await launchRecorder()
  await testRecording.record()
  audioInput.unplug()
  await clock.advance(200)
  assert.equal(select(selectTestStatus), 'none')
})

test('a finished test outlasts an unplug', async () => {
  const services = await launchRecorder()
  await recordTest(services)
  services.audioInput.unplug()
  await services.clock.advance(1000)
  assert.equal(services.select(selectTestStatus), 'recorded')
})
