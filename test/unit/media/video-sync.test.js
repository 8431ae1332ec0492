import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getOriginalAsset } from '#app/library/assets.js'
import { saveOperations } from '#test/support/editing/editing-services.js'
import { launchMedia } from '#test/support/media/media-services.js'
import { addFlashSession, detectClicksMs, detectFlashesMs } from '#test/support/media/sync-signals.js'

const TOLERANCE_MS = 40
const SHORT_SET = { durationMs: 6000, eventsMs: [1000, 5500] }

async function assertInSync (t, filePath, expectedEventsMs) {
  const [flashesMs, clicksMs] = await Promise.all([detectFlashesMs(filePath), detectClicksMs(filePath)])
  assert.deepEqual(clicksMs.map(clickMs => Math.round(clickMs / 10) * 10), expectedEventsMs)
  assert.equal(flashesMs.length, clicksMs.length)
  const errorsMs = flashesMs.map((flashMs, index) => Math.round(flashMs - clicksMs[index]))
  t.diagnostic(`flash minus click: ${errorsMs} ms`)
  assert.ok(errorsMs.every(errorMs => Math.abs(errorMs) <= TOLERANCE_MS), `flash minus click: ${errorsMs} ms`)
}

/** Saves an Edit and waits for its render, which would otherwise outlive the test's directory. */
async function createEdit (media, session, operations) {
  const asset = await saveOperations(media, session, operations)
  await media.editor.renderEdit(asset)
  return asset
}

for (const videoOffsetMs of [437, -437, -1712]) {
  test(`a copied video with an offset of ${videoOffsetMs} ms is in sync at both ends`, async t => {
    const media = await launchMedia(t)
    const session = await addFlashSession(media, { ...SHORT_SET, videoOffsetMs })
    await assertInSync(t, await media.exportToFile(getOriginalAsset(session), 'video'), SHORT_SET.eventsMs)
  })

  test(`a video with an offset of ${videoOffsetMs} ms is in sync after a cut`, async t => {
    const media = await launchMedia(t)
    const session = await addFlashSession(media, { ...SHORT_SET, videoOffsetMs })
    const edit = await createEdit(media, session, [{ type: 'cut', startMs: 2013, endMs: 4423 }])
    await assertInSync(t, await media.exportToFile(edit, 'video'), [1000, 3090])
  })
}

// Uncorrected, 100 ppm would put the last flash 72 ms off.
test('100 ppm of drift over 12 minutes', async t => {
  const media = await launchMedia(t)
  const eventsMs = [1000, 719000]
  const session = await addFlashSession(media, { durationMs: 720000, eventsMs, videoOffsetMs: 250, videoDriftPpm: 100, size: '16x16' })

  await t.test('is corrected in a copied video', async t => {
    await assertInSync(t, await media.exportToFile(getOriginalAsset(session), 'video'), eventsMs)
  })
  await t.test('is corrected after a cut', async t => {
    const edit = await createEdit(media, session, [{ type: 'cut', startMs: 2000, endMs: 718000 }])
    await assertInSync(t, await media.exportToFile(edit, 'video'), [1000, 3000])
  })
})

test('negative drift is corrected within one encoded part', async t => {
  const media = await launchMedia(t)
  const session = await addFlashSession(media, { ...SHORT_SET, videoDriftPpm: -20000, videoMs: 6200 })
  const edit = await createEdit(media, session, [{ type: 'cut', startMs: 0, endMs: 500 }])
  await assertInSync(t, await media.exportToFile(edit, 'video'), [500, 5000])
})

test('rounding does not add up over many cuts', async t => {
  const media = await launchMedia(t)
  const session = await addFlashSession(media, SHORT_SET)
  const cuts = Array.from({ length: 8 }, (_, index) => ({ type: 'cut', startMs: 1500 + 215 * index, endMs: 1600 + 215 * index }))
  await assertInSync(t, await media.exportToFile(await createEdit(media, session, cuts), 'video'), [1000, 4700])
})

test('a joined Session with another size, rate and offset is in sync', async t => {
  const media = await launchMedia(t)
  const first = await addFlashSession(media, { durationMs: 2000, eventsMs: [1000], videoOffsetMs: 300 })
  const second = await addFlashSession(media, { durationMs: 3000, eventsMs: [2000], videoOffsetMs: -200, size: '96x64', frameRate: 25 })
  const edit = await createEdit(media, first, [{ type: 'join', sourceSessionId: second.id, startMs: 500, endMs: 3000, durationMs: 0 }])
  await assertInSync(t, await media.exportToFile(edit, 'video'), [1000, 3500])
})

test('the picture is in sync after a stretch of title card', async t => {
  const media = await launchMedia(t)
  const session = await addFlashSession(media, { durationMs: 5000, eventsMs: [4000], videoOffsetMs: 2600 })
  const edit = await createEdit(media, session, [{ type: 'cut', startMs: 0, endMs: 300 }])
  await assertInSync(t, await media.exportToFile(edit, 'video'), [3700])
})

test('a Clip that starts between keyframes is in sync at both ends', async t => {
  const media = await launchMedia(t)
  const session = await addFlashSession(media, { durationMs: 9000, eventsMs: [3000, 7500], videoOffsetMs: 437 })
  const asset = await media.clips.createClip({ sessionId: session.id, startMs: 2710, endMs: 7810, kind: 'video', renderVideo: media.exporter.renderVideoClip })
  await assertInSync(t, await media.exportToFile(asset, 'video'), [290, 4790])
})

test('the manual adjustment moves the picture', async t => {
  const media = await launchMedia(t)
  const session = await addFlashSession(media, { ...SHORT_SET, videoOffsetMs: 100 })
  await media.library.updateSession(session.id, draft => Object.assign(draft, { videoOffsetMs: 400, videoAdjustmentMs: -300 }))
  await assertInSync(t, await media.exportToFile(getOriginalAsset(session), 'video'), SHORT_SET.eventsMs)
})

test('an imported video is in sync when it is exported again', async t => {
  const media = await launchMedia(t)
  const recorded = await addFlashSession(media, { ...SHORT_SET, videoOffsetMs: 437 })
  const imported = await media.importPath(await media.exportToFile(getOriginalAsset(recorded), 'video'))
  await assertInSync(t, await media.exportToFile(getOriginalAsset(imported), 'video'), SHORT_SET.eventsMs)
})
