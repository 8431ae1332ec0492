import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createInputHealth } from '#app/recording/input-health.js'
import { launchAndRecord } from '#test/support/recording/launch-recorder.js'

test('a healthy recording raises no alert through a breakdown and a drop', async () => {
  const { clock, haptics } = await launchAndRecord()
  await clock.advance(70_000)
  assert.deepEqual(haptics.triggeredTypes, [])
})

for (const [alert, changes, durationMs] of [['stalled', { isStalled: true }, 2500], ['silent', { signal: 'silent' }, 10_000], ['clipping', { signal: 'hot' }, 1000]]) {
  test(`a ${alert} input raises its alert with one vibration`, async () => {
    const { audioInput, clock, haptics, getAlerts } = await launchAndRecord()
    audioInput.setState(changes)
    await clock.advance(durationMs)
    assert.deepEqual([getAlerts(), haptics.triggeredTypes], [[alert], ['notificationWarning']])
  })
}

test('the silent alert clears when the signal returns', async () => {
  const { audioInput, clock, getAlerts } = await launchAndRecord()
  audioInput.setState({ signal: 'silent' })
  await clock.advance(11_000)
  audioInput.setState({ signal: 'normal' })
  await clock.advance(100)
  assert.deepEqual(getAlerts(), [])
})

test('200 ms of missing input raises the dropped-frames alert', async () => {
  const { audioInput, clock, getAlerts } = await launchAndRecord()
  await clock.advance(6000)
  audioInput.setState({ isStalled: true })
  await clock.advance(200)
  audioInput.setState({ isStalled: false })
  await clock.advance(11_000)
  assert.deepEqual(getAlerts(), ['dropped-frames'])
})

test('under 30 minutes of space raises the low-space alert', async () => {
  const { clock, mediaStore, getAlerts } = await launchAndRecord()
  mediaStore.setFreeBytes(200e6 + 29 * 60 * 288_000)
  await clock.advance(5500)
  assert.deepEqual(getAlerts(), ['low-space'])
})

/** Every alert raised while chunk `index` arrives at `getArrivalMs(index)`. */
function collectAlerts ({ chunkCount, getArrivalMs }) {
  const health = createInputHealth({ startMs: 0 })
  const alerts = new Set()
  for (let index = 1; index <= chunkCount; index++) {
    health.addChunk({ frameCount: 4800, levels: { peakDb: -6, isClipped: false }, monotonicMs: getArrivalMs(index) })
    for (const alert of health.listAlerts(getArrivalMs(index))) alerts.add(alert)
  }
  return [...alerts]
}

test('chunks that arrive late after a blocked JavaScript thread are no drop', () => {
  for (let blockedIndex = 100; blockedIndex < 160; blockedIndex++) {
    const getArrivalMs = index => 100 * (index >= blockedIndex ? Math.max(index, blockedIndex + 120) : index)
    assert.deepEqual(collectAlerts({ chunkCount: 500, getArrivalMs }), [])
  }
})

test('a clock drift of 200 ppm over six hours is no drop', () => {
  assert.deepEqual(collectAlerts({ chunkCount: 216_000, getArrivalMs: index => 100.02 * index }), [])
})
