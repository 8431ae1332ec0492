import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getAnalysisPath } from '#app/analysis/analysis-path.js'
import { selectEndedSession } from '#app/store/recording-slice.js'
import { launchAndRecord, launchRecorder, readRecordedBytes, relaunch, renderExpectedBytes } from '#test/support/recording/launch-recorder.js'

async function recordFor (durationMs) {
  const services = await launchAndRecord()
  await services.clock.advance(durationMs)
  return services
}

const listSessions = ({ library }) => Object.values(library.getSessionsById())

test('a kill leaves an interrupted Session that lacks less than one second', async () => {
  const relaunched = await relaunch(await recordFor(14_900))
  const [session] = listSessions(relaunched)
  assert.equal(session.state, 'interrupted')
  assert.ok(session.durationMs > 13_900, `durationMs is ${session.durationMs}`)
  assert.deepEqual(await readRecordedBytes(relaunched, session), renderExpectedBytes(session.frameCount))
})

test('a Mark made just before a kill is kept, at the end of the saved audio', async () => {
  const services = await recordFor(2000)
  await services.marker.pressMarkButton()
  const [session] = listSessions(await relaunch(services))
  assert.deepEqual(session.marks.map(mark => mark.atMs), [session.durationMs])
})

test('a set that was killed moments ago is offered for continuing', async () => {
  const services = await recordFor(900)
  assert.equal((await relaunch(services)).select(selectEndedSession).id, services.sessionId)
})

test('a set that was killed a day ago is not offered for continuing', async () => {
  const services = await recordFor(900)
  services.clock.setTimeMs(services.clock.getTimeMs() + 86_400_000)
  assert.equal((await relaunch(services)).select(selectEndedSession), undefined)
})

test('a partial frame at the end of the file is left out', async () => {
  const services = await recordFor(900)
  const { audioPath } = services.getSession()
  await services.mediaStore.write(audioPath, (await services.mediaStore.get(audioPath)).sizeBytes, new Uint8Array(10))
  assert.equal(listSessions(await relaunch(services))[0].frameCount, 43_201)
})

test('a kill before the first write leaves an empty interrupted Session', async () => {
  const [session] = listSessions(await relaunch(await recordFor(0)))
  assert.deepEqual([session.state, session.durationMs], ['interrupted', 0])
})

test('the waveform is restored, also without an analysis file', async () => {
  const services = await recordFor(3000)
  await services.mediaStore.remove(getAnalysisPath(services.getSession().audioPath))
  const relaunched = await relaunch(services)
  await relaunched.recovery.waitForWaveforms()
  assert.ok(Math.max(...listSessions(relaunched)[0].waveform.peaks) > 0.3)
})

test('activation does not wait for the analysis', async () => {
  const relaunched = await relaunch(await recordFor(3000), { analyses: { open: () => new Promise(() => {}) } })
  assert.equal(listSessions(relaunched)[0].state, 'interrupted')
})

async function recordWithDamagedRecord () {
  const services = await recordFor(3000)
  const recordKey = `account/local/session/${services.sessionId}`
  services.deviceStorage.values.set(recordKey, '{"damaged')
  return { ...services, recordKey }
}

test('a WAV without a readable record becomes a Session under a new id', async () => {
  const services = await recordWithDamagedRecord()
  const [session] = listSessions(await relaunch(services))
  assert.deepEqual([session.audioPath, session.durationMs, session.state], [services.getSession().audioPath, 3000, 'interrupted'])
  assert.equal(services.deviceStorage.values.get(services.recordKey), '{"damaged')
})

test('an orphaned WAV is recovered only once', async () => {
  const services = await recordWithDamagedRecord()
  assert.equal(listSessions(await relaunch(await relaunch(services))).length, 1)
})

test('a header without audio or record is removed', async () => {
  const services = await launchRecorder()
  services.deviceStorage.failWhen(({ method }) => method === 'setItem')
  services.mediaStore.failWhen(({ method }) => method === 'remove')
  await assert.rejects(services.recorder.start(), { code: 'start-failed' })
  services.mediaStore.failWhen(null)
  await relaunch(services)
  assert.deepEqual(services.mediaStore.listFilePaths(), [])
})

test('a saved Session is left unchanged', async () => {
  const services = await recordFor(1000)
  await services.recorder.stop()
  assert.deepEqual(listSessions(await relaunch(services)), [services.getSession()])
})
