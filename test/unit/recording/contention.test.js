import assert from 'node:assert/strict'
import { once } from 'node:events'
import { test } from 'node:test'
import { waitForDelay } from '#app/common/clock.js'
import { selectTasks } from '#app/store/tasks-slice.js'
import { launchAndRecord, launchRecorder, readRecordedBytes, renderExpectedBytes } from '#test/support/recording/launch-recorder.js'

/** Time passes with no callback. Then an overdue timer runs first, and the input delivers its queued chunks at once. */
async function blockThread ({ clock }, durationMs) {
  await clock.advance(400)
  const { getMonotonicMs } = clock
  clock.getMonotonicMs = () => getMonotonicMs() + durationMs
  await clock.advance(600)
}

test('a JavaScript thread that is blocked for 45 seconds loses no audio', async () => {
  const services = await launchAndRecord()
  await blockThread(services, 45_000)
  await services.recorder.stop()
  assert.deepEqual([services.getSession().endReason, services.getSession().durationMs], ['stopped', 46_000])
})

test('a blocked JavaScript thread is not reported as a stalled input', async () => {
  const services = await launchAndRecord()
  await blockThread(services, 2200)
  assert.deepEqual(services.haptics.triggeredTypes, [])
})

test('writes keep up when a render delays each by 1.5 seconds', async () => {
  const { clock, mediaStore, recorder } = await launchAndRecord()
  const { write } = mediaStore
  mediaStore.write = (...args) => waitForDelay({ clock, delayMs: 1500 }).then(() => write(...args))
  await clock.advance(60_000)
  const { elapsedMs, savedMs } = recorder.progress.get()
  assert.ok(elapsedMs - savedMs < 15_000, `${elapsedMs - savedMs} ms are unwritten`)
})

for (const [listenerName, getObservable] of [['progress', services => services.recorder.progress], ['meter', services => services.inputMonitor.readings]]) {
  test(`a ${listenerName} listener that throws loses no audio`, async testContext => {
    testContext.mock.method(console, 'error', () => {})
    const services = await launchAndRecord()
    const unsubscribe = getObservable(services).subscribe(() => { throw new Error('listener failure') })
    services.audioInput.skipAhead(1000)
    await services.clock.advance(0)
    unsubscribe()
    await services.recorder.stop()
    assert.deepEqual(await readRecordedBytes(services, services.getSession()), renderExpectedBytes(48_000))
  })
}

/** Starts a recording, with `operation` running while its Session is being saved. */
async function startDuring ({ deviceStorage, recorder, library }, operation) {
  const { setItem } = deviceStorage
  deviceStorage.setItem = async (...args) => {
    deviceStorage.setItem = setItem
    await operation()
    await setItem(...args)
  }
  const sessionId = await recorder.start()
  return () => library.getSession(sessionId)
}

test('a page that releases the input during Start does not close it', async () => {
  const services = await launchRecorder()
  await startDuring(services, async () => {
    services.releaseInput()
    await services.inputMonitor.refresh()
  })
  await services.clock.advance(1000)
  assert.equal(services.recorder.progress.get().elapsedMs, 1000)
})

test('playback that closes the input during Start interrupts the Session', async () => {
  const services = await launchRecorder()
  const getSession = await startDuring(services, () => new Promise(resolve => {
    services.inputMonitor.runWithInputClosed(() => {
      resolve()
      return waitForDelay({ clock: services.clock, delayMs: 100 })
    })
  }))
  await services.clock.advance(1000)
  assert.equal(getSession().endReason, 'input-failed')
})

/** A task that takes the remaining space, and leaves `freeBytesAfterCancel` when it is cancelled. */
function fillStorage ({ tasks, mediaStore }, freeBytesAfterCancel) {
  async function operation ({ signal }) {
    mediaStore.setFreeBytes(200e6)
    await once(signal, 'abort')
    mediaStore.setFreeBytes(freeBytesAfterCancel)
  }
  tasks.run({ kind: 'master', label: 'Rendering master', operation })
}

test('a render that fills the storage is cancelled, and the recording continues', async () => {
  const services = await launchAndRecord()
  fillStorage(services, 5e9)
  await services.clock.advance(11_000)
  assert.deepEqual([services.select(selectTasks), services.getSession().state], [[], 'recording'])
})

test('the recording stops when cancelling a render frees no space', async () => {
  const services = await launchAndRecord()
  fillStorage(services, 200e6)
  await services.clock.advance(6000)
  assert.equal(services.getSession().endReason, 'storage-full')
})
