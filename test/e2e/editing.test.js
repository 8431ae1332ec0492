import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getSessionDirectory } from '#app/library/session-record.js'
import { paths } from '#app/paths.js'
import { parseTime } from '#app/tracklist/parse-time.js'
import { openTestPhone } from '#test/support/browser.js'
import { probeAudio, probeMedia, runFfmpeg } from '#test/support/ffmpeg.js'
import { waitUntil } from '#test/support/wait-until.js'

const DURATION_MS = 40000
const MOVE_COUNT = 30

function assertNear (actualMs, expectedMs, name) {
  assert.ok(Math.abs(actualMs - expectedMs) <= 700, `${name} is ${actualMs} ms, expected ${expectedMs} ms`)
}

/** Touch gestures on the Editor's waveform. A position is a fraction of its width. */
async function openTouchEditor (testContext) {
  const phone = await openTestPhone(testContext, { hasTouch: true })
  const { page } = phone
  await phone.signIn()
  const session = await phone.addSession({ audioMs: DURATION_MS })
  await phone.navigate(paths.editor(session.id))
  const track = page.getByRole('slider', { name: /^Playhead/ })
  await track.locator('svg').waitFor()
  const box = await track.boundingBox()
  const devTools = await page.context().newCDPSession(page)
  const dispatchTouches = (type, fractions) => devTools.send('Input.dispatchTouchEvent', {
    type, touchPoints: fractions.map((fraction, id) => ({ id, x: box.x + fraction * box.width, y: box.y + box.height / 2 }))
  })

  /** Each finger is `[from, to]`. The fingers rest before they lift, so that no momentum follows. */
  async function moveFingers (...fingers) {
    await dispatchTouches('touchStart', fingers.map(([from]) => from))
    for (let step = 1; step <= MOVE_COUNT; step++) await dispatchTouches('touchMove', fingers.map(([from, to]) => from + (to - from) * step / MOVE_COUNT))
    await page.waitForTimeout(200)
    await dispatchTouches('touchEnd', [])
  }

  const getEdgeMs = async label => parseTime(await page.getByRole('button', { name: new RegExp(`^${label} \\d`) }).innerText())

  /** The time at a position, read by dragging the end handle there from the right side. */
  async function dragEndHandleTo (fraction) {
    const previousMs = await getEdgeMs('End')
    await moveFingers([0.99, fraction])
    await waitUntil(async () => await getEdgeMs('End') !== previousMs)
    return getEdgeMs('End')
  }

  return { phone, moveFingers, getEdgeMs, dragEndHandleTo }
}

test('a range that is selected by dragging the handles is cut, survives a crash, and renders', async t => {
  const { phone, moveFingers, getEdgeMs, dragEndHandleTo } = await openTouchEditor(t)

  await moveFingers([0.01, 0.25])
  const endMs = await dragEndHandleTo(0.75)
  const startMs = await getEdgeMs('Start')
  assertNear(startMs, 10000, 'the start')
  assertNear(endMs, 30000, 'the end')
  await phone.pressButton('Cut')
  await phone.page.getByText(/^Cut 0:/).waitFor()

  await phone.relaunch()
  await phone.page.getByRole('tab', { name: 'Library' }).waitFor()
  await phone.navigate(paths.editor((await phone.getSessions())[0].id))
  await phone.pressButton('Save edit')

  const renderedPath = await waitUntil(async () => (await phone.getSessions())[0].edits[0]?.renderedPath, { intervalMs: 100 })
  assert.equal((await probeAudio(await phone.getAbsolutePath(renderedPath))).durationMs, DURATION_MS - (endMs - startMs))
  assert.deepEqual(phone.errors, [])
})

test('a pinch zooms around the fingers and a drag scrolls', async t => {
  const { phone, moveFingers, dragEndHandleTo } = await openTouchEditor(t)

  await moveFingers([0.4, 0.1], [0.6, 0.9])
  const centerMs = await dragEndHandleTo(0.5)
  await moveFingers([0.25, 0.85])
  const scrolledCenterMs = await dragEndHandleTo(0.5)

  assertNear(centerMs, DURATION_MS / 2, 'the centre after the pinch')
  assert.ok(scrolledCenterMs > 8000 && scrolledCenterMs < 15000, `the centre after the drag is ${scrolledCenterMs} ms`)
  assert.deepEqual(phone.errors, [])
})

/** Resolves to `[red, green, blue]`, the mean colour of the frame at `atSeconds`. */
async function readMeanColor (videoPath, atSeconds) {
  const { stdout } = await runFfmpeg(['-ss', String(atSeconds), '-i', videoPath, '-frames:v', '1', '-s', '1x1', '-f', 'rawvideo', '-pix_fmt', 'rgb24', '-'])
  return [...stdout]
}

test('a clip of a filmed session shows the footage of its range', async t => {
  const phone = await openTestPhone(t)
  await phone.signIn()
  const session = await phone.addSession({ audioMs: 20000 })
  const videoPath = `${getSessionDirectory(session)}/video.mp4`
  // The picture turns from red to blue at 10 s of the video, which is 12 s of the audio and 7 s of the Clip.
  await runFfmpeg(['-f', 'lavfi', '-i', "color=red:s=160x90:r=30:d=18,drawbox=c=blue:t=fill:enable='gte(t,10)'", await phone.getAbsolutePath(videoPath)])
  await phone.evaluate(
    ({ services }, { id, fields }) => services.library.updateSession(id, draft => { Object.assign(draft, fields) }),
    { id: session.id, fields: { videoPath, videoOffsetMs: 2000 } }
  )

  await phone.navigate(paths.clipMaker(session.id, 15000))
  await phone.page.getByRole('radio', { name: '15 s' }).click()
  await phone.pressButton('Save clip')
  await phone.page.getByText('Your clip is saved').waitFor()

  const clipPath = await phone.getAbsolutePath((await phone.getSessions())[0].clips[0].path)
  const { streams } = await probeMedia(clipPath)
  assert.deepEqual(streams.map(stream => [stream.codec_name, Number(stream.duration)]), [['h264', 15], ['aac', 15]])
  const [[redBefore], [redAfter]] = [await readMeanColor(clipPath, 6.95), await readMeanColor(clipPath, 7.02)]
  assert.ok(redBefore > 200 && redAfter < 50, `the red channel is ${redBefore} before 7 s and ${redAfter} after it`)
  assert.deepEqual(phone.errors, [])
})
