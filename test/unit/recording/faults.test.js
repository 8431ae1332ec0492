import assert from 'node:assert/strict'
import { test } from 'node:test'
import { launchAndRecord, launchRecorder, readRecordedBytes, relaunch, renderExpectedBytes } from '#test/support/recording/launch-recorder.js'

const isAudioWrite = ({ method, args }) => method === 'write' && args[0].endsWith('.wav')

/** Fails the file and storage calls for which `isFailing(callIndex)` is true. Returns the function that ends it and gives the call count. */
function injectFaults ({ mediaStore, deviceStorage }, isFailing) {
  let callCount = 0
  for (const device of [mediaStore, deviceStorage]) device.failWhen(() => isFailing(callCount++))
  return () => {
    for (const device of [mediaStore, deviceStorage]) device.failWhen(null)
    return callCount
  }
}

/** Records two seconds with one Mark. Resolves to null when the start is refused. */
async function recordShortSet ({ clock, marker, recorder }) {
  const sessionId = await recorder.start().catch(error => { assert.equal(error.code, 'start-failed') })
  if (!sessionId) return null
  await clock.advance(1000)
  await marker.pressMarkButton()
  await clock.advance(1000)
  return recorder.stop()
}

/** Calls `runCase(callIndex)` for each index until the case makes fewer calls than that. */
async function forEachCallIndex (runCase) {
  let callIndex = 0
  while (await runCase(callIndex) > callIndex) callIndex++
  assert.ok(callIndex > 4, `only ${callIndex} calls were made`)
}

test('no single failed call during a recording loses audio or a Mark', () => forEachCallIndex(async failingIndex => {
  const services = await launchRecorder()
  const endFaults = injectFaults(services, callIndex => callIndex === failingIndex)
  const sessionId = await recordShortSet(services)
  const callCount = endFaults()

  const relaunched = await relaunch(services)
  if (sessionId === null) {
    assert.deepEqual([relaunched.library.getSessionsById(), services.mediaStore.listFilePaths()], [{}, []])
  } else {
    const session = relaunched.library.getSession(sessionId)
    assert.notEqual(session.state, 'recording')
    assert.deepEqual([session.durationMs, session.marks.length], [2000, 1], `call ${failingIndex} failed`)
    assert.deepEqual(await readRecordedBytes(relaunched, session), renderExpectedBytes(96_000))
  }
  return callCount
}))

test('storage that fails for good from any call keeps all that was written', () => forEachCallIndex(async firstFailingIndex => {
  const services = await launchRecorder()
  const endFaults = injectFaults(services, callIndex => callIndex >= firstFailingIndex)
  const sessionId = await recordShortSet(services)
  const callCount = endFaults()

  const relaunched = await relaunch(services)
  if (sessionId !== null) {
    const session = relaunched.library.getSession(sessionId)
    assert.notEqual(session.state, 'recording')
    assert.equal(session.durationMs, services.recorder.progress.get().savedMs)
    assert.deepEqual(await readRecordedBytes(relaunched, session), renderExpectedBytes(session.frameCount))
  }
  return callCount
}))

test('a failed call during recovery is repeated at the next launch', () => forEachCallIndex(async failingIndex => {
  const services = await launchAndRecord()
  await services.clock.advance(600)
  await services.marker.pressMarkButton()
  let callCount = 0
  services.mediaStore.failWhen(() => callCount++ === failingIndex)
  await (await relaunch(services)).recovery.waitForWaveforms()
  services.mediaStore.failWhen(null)

  const { library, recovery } = await relaunch(services)
  await recovery.waitForWaveforms()
  const { state, durationMs, marks, waveform } = library.getSession(services.sessionId)
  assert.deepEqual([state, durationMs, marks[0].atMs, waveform.peaks.length], ['interrupted', 600, 600, 128])
  return callCount
}))

test('writes that fail for 20 seconds raise an alert and lose nothing', async () => {
  const services = await launchAndRecord()
  services.mediaStore.failWhen(isAudioWrite)
  await services.clock.advance(20_000)
  assert.deepEqual(services.getAlerts(), ['slow-storage'])

  services.mediaStore.failWhen(null)
  await services.clock.advance(1000)
  await services.recorder.stop()
  assert.deepEqual(await readRecordedBytes(services, services.getSession()), renderExpectedBytes(21 * 48_000))
})

test('writes that fail for a minute interrupt the Session at the last written frame', async () => {
  const { clock, mediaStore, getSession } = await launchAndRecord()
  await clock.advance(3000)
  mediaStore.failWhen(isAudioWrite)
  await clock.advance(61_000)
  assert.deepEqual([getSession().state, getSession().endReason, getSession().durationMs], ['interrupted', 'write-failed', 3000])
})

test('a write that hangs bounds the backlog at one minute, which is saved when the write returns', async () => {
  const { clock, mediaStore, getSession } = await launchAndRecord()
  const { write } = mediaStore
  let releaseWrite
  const blockedWrite = new Promise(resolve => { releaseWrite = resolve })
  mediaStore.write = (...args) => blockedWrite.then(() => write(...args))
  await clock.advance(70_000)
  releaseWrite()
  await clock.advance(0)
  assert.deepEqual([getSession().endReason, getSession().durationMs], ['write-failed', 60_000])
})

test('route checks that fail for a while delay the audio and lose none', async () => {
  const services = await launchAndRecord()
  const { getDevice } = services.audioInput
  services.audioInput.getDevice = () => Promise.reject(new Error('route failure'))
  await services.clock.advance(3000)
  services.audioInput.getDevice = getDevice
  await services.recorder.stop()
  assert.deepEqual(await readRecordedBytes(services, services.getSession()), renderExpectedBytes(144_000))
})

test('route checks that never answer interrupt the Session', async () => {
  const { audioInput, clock, getSession } = await launchAndRecord()
  audioInput.getDevice = () => new Promise(() => {})
  await clock.advance(31_000)
  assert.equal(getSession().endReason, 'input-failed')
})

test('a background service that cannot start is reported, and the recording continues', async () => {
  const backgroundService = { start: () => Promise.reject(new Error('service failure')), stop: async () => {} }
  const { clock, recorder, noticeMessages } = await launchAndRecord({ backgroundService })
  await clock.advance(500)
  assert.match(noticeMessages[0], /Keep Boothtape on screen/)
  assert.equal(recorder.progress.get().elapsedMs, 500)
})
