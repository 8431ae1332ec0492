import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { launchBrowser, openPhone } from '#test/support/browser.js'
import { probeAudio } from '#test/support/ffmpeg.js'
import { waitUntil } from '#test/support/wait-until.js'

// Longer than a double tap, so that each tap is a gesture of its own.
const GESTURE_GAP_MS = 600

let browser
before(async () => { browser = await launchBrowser() })
after(() => browser.close())

async function startRecording (testContext) {
  const phone = await openPhone(browser)
  testContext.after(phone.close)
  await phone.signIn()
  await phone.page.getByRole('tab', { name: 'Record' }).click()
  await phone.pressButton('Start recording')
  await phone.page.getByRole('button', { name: 'Mark', exact: true }).waitFor()
  return phone
}

const getProgress = phone => phone.evaluate(({ services }) => services.recorder.progress.get())
const waitForSavedAudio = (phone, durationMs) => waitUntil(async () => (await getProgress(phone)).savedMs >= durationMs, { intervalMs: 100 })

/** Both taps happen in one task, so that a busy computer cannot stretch them apart. */
function doubleTap (locator) {
  return locator.evaluate(element => {
    for (const type of ['mousedown', 'mouseup', 'mousedown', 'mouseup']) {
      element.dispatchEvent(new window.MouseEvent(type, { bubbles: true, buttons: type === 'mousedown' ? 1 : 0 }))
    }
  })
}

test('a set is recorded, marked, stopped, read by ffprobe and played', async testContext => {
  const phone = await startRecording(testContext)
  for (let tapCount = 0; tapCount < 2; tapCount++) {
    await phone.pressButton('Mark')
    await phone.page.waitForTimeout(GESTURE_GAP_MS)
  }
  await doubleTap(phone.page.getByText('Loudness'))
  await waitForSavedAudio(phone, 3000)

  await phone.page.getByRole('button', { name: 'Hold to stop' }).hover()
  await phone.page.mouse.down()
  await waitUntil(async () => (await phone.getPath()).startsWith('/sessions/'), { intervalMs: 100 })
  await phone.page.mouse.up()

  const [session] = await phone.getSessions()
  assert.deepEqual(session.marks.map(mark => mark.method), ['tap', 'tap', 'gesture'])
  assert.deepEqual(await probeAudio(await phone.getAbsolutePath(session.audioPath)), {
    codecName: 'pcm_s24le', sampleRate: 48000, channelCount: 2, frameCount: session.frameCount, durationMs: session.durationMs
  })

  await phone.evaluate(({ devices }) => devices.audioInput.unplug())
  await phone.page.getByRole('button', { name: /^Play/ }).first().click()
  await waitUntil(() => phone.evaluate(({ services }) => services.player.positionMs.get() > 300), { intervalMs: 50 })
  assert.deepEqual(phone.errors, [])
})

test('a crash during a recording is recovered at the next launch', async testContext => {
  const phone = await startRecording(testContext)
  await phone.pressButton('Mark')
  await waitForSavedAudio(phone, 2000)
  await phone.relaunch()
  await phone.page.getByText('Interrupted').waitFor()

  const [session] = await phone.getSessions()
  assert.deepEqual([session.state, session.marks.length], ['interrupted', 1])
  assert.ok(session.durationMs >= 2000, `durationMs is ${session.durationMs}`)
  assert.equal((await probeAudio(await phone.getAbsolutePath(session.audioPath))).frameCount, session.frameCount)

  await phone.page.getByText('Recording stopped').click()
  await phone.pressButton('Continue')
  await phone.page.getByRole('button', { name: 'Mark', exact: true }).waitFor()
})
