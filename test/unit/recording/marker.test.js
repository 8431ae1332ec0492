import assert from 'node:assert/strict'
import { test } from 'node:test'
import { selectIsShakeAvailable } from '#app/store/recording-slice.js'
import { launchAndRecord } from '#test/support/recording/launch-recorder.js'

/** Runs each step, a method of the marker or a delay in milliseconds, and resolves to the methods of the Marks. */
async function runSteps (steps, settingChanges = {}) {
  const { clock, marker, settings, getSession } = await launchAndRecord()
  await settings.update(settingChanges)
  for (const step of steps) await (typeof step === 'number' ? clock.advance(step) : marker[step]())
  return getSession().marks.map(mark => mark.method)
}

const BUTTON_TAP = ['touchScreen', 60, 'pressMarkButton']

test('a single touch makes no Mark', async () => {
  assert.deepEqual(await runSteps(['touchScreen', 1000, 'touchScreen']), [])
})

test('a triple tap makes one Mark', async () => {
  assert.deepEqual(await runSteps(['touchScreen', 150, 'touchScreen', 150, 'touchScreen', 150, 'touchScreen']), ['gesture'])
})

test('a double tap on the Mark button makes one gesture Mark', async () => {
  assert.deepEqual(await runSteps([...BUTTON_TAP, 120, ...BUTTON_TAP]), ['gesture'])
})

test('two separate taps on the Mark button make two Marks', async () => {
  assert.deepEqual(await runSteps([...BUTTON_TAP, 500, ...BUTTON_TAP]), ['tap', 'tap'])
})

test('a double tap makes no Mark when it is turned off', async () => {
  assert.deepEqual(await runSteps(['touchScreen', 150, 'touchScreen'], { isDoubleTapEnabled: false }), [])
})

async function countMarksAfter (movePhone, settingChanges = {}) {
  const services = await launchAndRecord()
  await services.settings.update(settingChanges)
  await movePhone(services)
  return services.getSession().marks.length
}

for (const frequencyHz of [2.5, 4, 6]) {
  test(`three seconds of shaking at ${frequencyHz} Hz make one Mark`, async () => {
    assert.equal(await countMarksAfter(({ motionSensor }) => motionSensor.oscillate({ frequencyHz, amplitudeG: 2, durationMs: 3000 })), 1)
  })
}

test('a second shake makes a second Mark', async () => {
  assert.equal(await countMarksAfter(async ({ clock, motionSensor }) => {
    motionSensor.shake()
    await clock.advance(2000)
    motionSensor.shake()
  }), 2)
})

test('bass vibration of 2 g from 25 to 80 Hz makes no Mark', async () => {
  assert.equal(await countMarksAfter(({ motionSensor }) => {
    for (let frequencyHz = 25; frequencyHz <= 80; frequencyHz++) motionSensor.oscillate({ frequencyHz, amplitudeG: 2, durationMs: 2000 })
  }), 0)
})

test('kick drum bursts at 128 bpm make no Mark', async () => {
  const getAcceleration = seconds => 3 * Math.exp(-(seconds % 0.469) / 0.08) * Math.sin(2 * Math.PI * 55 * seconds)
  assert.equal(await countMarksAfter(({ motionSensor }) => motionSensor.move({ durationMs: 10_000, getAcceleration })), 0)
})

test('one knock makes no Mark', async () => {
  assert.equal(await countMarksAfter(({ motionSensor }) => motionSensor.oscillate({ frequencyHz: 5, amplitudeG: 4, durationMs: 200 })), 0)
})

test('a shake makes no Mark when it is turned off', async () => {
  assert.equal(await countMarksAfter(({ motionSensor }) => motionSensor.shake(), { isShakeEnabled: false }), 0)
})

test('a failing sensor is reported as unavailable', async () => {
  const { motionSensor, select } = await launchAndRecord()
  motionSensor.fail()
  assert.equal(select(selectIsShakeAvailable), false)
})
