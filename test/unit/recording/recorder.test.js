import assert from 'node:assert/strict'
import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { concatenateBytes } from '#app/audio/pcm.js'
import { createNextPartTitle } from '#app/recording/recorded-session.js'
import { DAY_MS, timeObserved } from '#app/store/account-slice.js'
import { selectIsRecording, selectRemainingMs } from '#app/store/recording-slice.js'
import { probeAudio } from '#test/support/ffmpeg.js'
import { launchAndRecord, launchRecorder, readRecordedBytes, renderExpectedBytes } from '#test/support/recording/launch-recorder.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'

async function probeSession (testContext, { mediaStore }, session) {
  const filePath = path.join(createTemporaryDirectory(testContext), 'session.wav')
  fs.writeFileSync(filePath, await mediaStore.read(session.audioPath, 0, Infinity))
  return probeAudio(filePath)
}

test('acceptance check 4: two minutes with two taps and a double tap save a WAV with three Marks', async testContext => {
  const services = await launchAndRecord()
  const { clock, marker, recorder, getSession } = services
  for (const makeMark of [marker.pressMarkButton, marker.pressMarkButton, () => marker.touchScreen().then(marker.touchScreen)]) {
    await clock.advance(30_000)
    await makeMark()
  }
  await clock.advance(30_000)
  await recorder.stop()

  assert.equal(getSession().state, 'saved')
  assert.deepEqual(getSession().marks.map(({ atMs, method }) => [atMs, method]), [[30_000, 'tap'], [60_000, 'tap'], [90_000, 'gesture']])
  assert.deepEqual(await probeSession(testContext, services, getSession()), {
    codecName: 'pcm_s24le', sampleRate: 48000, channelCount: 2, frameCount: 5_760_000, durationMs: 120_000
  })
})

test('acceptance check 5: an unplug interrupts the Session, and its audio ends at the unplug', async () => {
  const services = await launchAndRecord()
  await services.clock.advance(5000)
  services.audioInput.unplug()
  await services.clock.advance(3000)

  assert.equal(services.getSession().state, 'interrupted')
  assert.deepEqual(await readRecordedBytes(services, services.getSession()), renderExpectedBytes(240_000))
})

test('room audio between an unplug and an unnoticed replug is discarded', async () => {
  const { audioInput, clock, getSession } = await launchAndRecord()
  await clock.advance(1000)
  audioInput.unplug()
  audioInput.deliverChunk({ left: new Float32Array(4800), right: new Float32Array(4800) })
  audioInput.plug()
  await clock.advance(1000)
  assert.deepEqual([getSession().endReason, getSession().durationMs], ['unplugged', 1000])
})

for (const [cause, endReason, interrupt] of [
  ['a new sample rate', 'format-changed', audioInput => audioInput.setState({ sampleRate: 44100 })],
  ['a new channel count', 'format-changed', audioInput => audioInput.setState({ channelCount: 1 })],
  ['a call', 'phone-call', audioInput => audioInput.startCall()],
  ['an unplug without further chunks', 'unplugged', audioInput => audioInput.setState({ isStalled: true, isPlugged: false })]
]) {
  test(`${cause} interrupts the Session as ${endReason}`, async () => {
    const { audioInput, clock, getSession } = await launchAndRecord()
    await clock.advance(1000)
    interrupt(audioInput)
    await clock.advance(1000)
    assert.deepEqual([getSession().state, getSession().endReason, getSession().durationMs], ['interrupted', endReason, 1000])
  })
}

test('continueSession opens the input and starts the next part', async () => {
  const { audioInput, clock, library, recorder, releaseInput, sessionId, getSession } = await launchAndRecord()
  releaseInput()
  audioInput.startCall()
  await clock.advance(1000)
  audioInput.endCall()

  const [nextSessionId] = await Promise.all([recorder.continueSession(sessionId), clock.advance(1000)])
  const { state, title, previousSessionId } = library.getSession(nextSessionId)
  assert.deepEqual({ state, title, previousSessionId }, { state: 'recording', title: `${getSession().title} (part 2)`, previousSessionId: sessionId })
})

test('continueSession rejects while the mixer is unplugged', async () => {
  const { audioInput, clock, recorder, sessionId } = await launchAndRecord()
  audioInput.unplug()
  await clock.advance(1000)
  await assert.rejects(recorder.continueSession(sessionId), { code: 'no-device' })
})

test('part numbers count up within the title limit', () => {
  assert.equal(createNextPartTitle('Club (part 9)'), 'Club (part 10)')
  assert.equal(createNextPartTitle('x'.repeat(120)), `${'x'.repeat(111)} (part 2)`)
})

test('the header on disk covers the audio every 10 seconds', async () => {
  const { clock, mediaStore, getSession } = await launchAndRecord()
  await clock.advance(21_000)
  const header = new DataView((await mediaStore.read(getSession().audioPath, 0, 80)).buffer)
  assert.equal(Math.floor(header.getUint32(76, true) / 288_000), 20)
})

test('the Session records its device and mixer model', async () => {
  const { settings, recorder, library } = await launchRecorder()
  await settings.update({ mixerModelId: 'xone-92' })
  const { deviceName, mixerModelId } = library.getSession(await recorder.start())
  assert.deepEqual({ deviceName, mixerModelId }, { deviceName: 'USB Mixer', mixerModelId: 'xone-92' })
})

test('two concurrent starts make one Session', async () => {
  const { recorder, library } = await launchRecorder()
  await Promise.all([recorder.start(), recorder.start()])
  assert.equal(Object.keys(library.getSessionsById()).length, 1)
})

test('an unplug while the Session is being created interrupts it', async () => {
  const { audioInput, deviceStorage, inputMonitor, library, recorder } = await launchRecorder()
  const { setItem } = deviceStorage
  deviceStorage.setItem = async (...args) => {
    audioInput.unplug()
    await inputMonitor.flush()
    await setItem(...args)
  }
  assert.equal(library.getSession(await recorder.start()).endReason, 'unplugged')
})

test('a trial that ends during a set does not stop it', async () => {
  const { store, clock, recorder, getSession } = await launchAndRecord()
  store.dispatch(timeObserved(clock.getTimeMs() + 15 * DAY_MS))
  await clock.advance(6000)
  await recorder.stop()
  assert.deepEqual([getSession().state, getSession().durationMs], ['saved', 6000])
})

test('the recording continues after the page releases the input', async () => {
  const { clock, recorder, releaseInput } = await launchAndRecord()
  releaseInput()
  await clock.advance(2000)
  assert.equal(recorder.progress.get().elapsedMs, 2000)
})

test('the screen lock and the background service last as long as the recording', async () => {
  const { recorder, keepAwake, backgroundService } = await launchAndRecord()
  assert.deepEqual([keepAwake.isActive, backgroundService.isRunning], [true, true])
  await recorder.stop()
  assert.deepEqual([keepAwake.isActive, backgroundService.isRunning], [false, false])
})

test('listeners get started, all audio and ended, in order', async () => {
  const services = await launchRecorder()
  const events = []
  services.recorder.events.subscribe(event => events.push(event))
  const sessionId = await services.recorder.start()
  await services.clock.advance(200)
  await services.recorder.stop()

  assert.deepEqual(events.map(event => event.type), ['started', 'audio', 'audio', 'ended'])
  assert.deepEqual(concatenateBytes(events[1].bytes, events[2].bytes), await readRecordedBytes(services, services.library.getSession(sessionId)))
})

test('a listener that throws does not affect the recording', async testContext => {
  testContext.mock.method(console, 'error', () => {})
  const { clock, recorder, getSession } = await launchAndRecord()
  recorder.events.subscribe(() => { throw new Error('listener failure') })
  await clock.advance(1000)
  await recorder.stop()
  assert.deepEqual([getSession().state, getSession().durationMs], ['saved', 1000])
})

test('the recording stops cleanly before free space falls to 200 MB', async () => {
  const { clock, mediaStore, getSession, select } = await launchAndRecord()
  mediaStore.setFreeBytes(201e6)
  await clock.advance(6000)
  assert.deepEqual([select(selectIsRecording), getSession().state, getSession().endReason], [false, 'saved', 'storage-full'])
})

test('video shortens the space estimate', async () => {
  const { mediaStore, recorder, spaceEstimator, select } = await launchRecorder()
  mediaStore.setFreeBytes(1200e6)
  recorder.setExtraBytesPerSecond(() => 712_000)
  await spaceEstimator.measureRemainingMs()
  assert.equal(select(selectRemainingMs), 1_000_000)
})
