import assert from 'node:assert/strict'
import { test } from 'node:test'
import { launchDiskCore } from '#dev/fakes/node-core.js'
import { addEditingServices, createToneSource, saveOperations } from '#test/support/editing/editing-services.js'
import { addSparseSession } from '#test/support/editing/sparse-session.js'
import { decodeAudio } from '#test/support/ffmpeg.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'

const SIX_HOURS_MS = 6 * 3600e3
const TONE_MS = 6000
const tone = await createToneSource({ durationMs: TONE_MS }).readFrames(0, TONE_MS * 48)
const sliceMs = (bytes, startMs, endMs) => Buffer.from(bytes.subarray(startMs * 288, endMs * 288))

async function addSixHourSession (testContext, toneStartMs) {
  const services = addEditingServices(await launchDiskCore({ directory: createTemporaryDirectory(testContext) }))
  return { ...services, session: await addSparseSession(services, { durationMs: SIX_HOURS_MS, inserts: [{ atMs: toneStartMs, bytes: tone }] }) }
}

for (const gibibytes of [2, 4]) {
  // The middle of the tone lies on the byte offset, in the original and, within a second, in the edit.
  const toneStartMs = Math.round(gibibytes * 2 ** 30 / 288) - TONE_MS / 2

  test(`an edit plays across the ${gibibytes} GiB offset`, async t => {
    const services = await addSixHourSession(t, toneStartMs)
    const asset = await saveOperations(services, services.session, [{ type: 'cut', startMs: 1000, endMs: 2000 }])

    const source = await services.editor.openEditSource(asset)

    assert.equal(source.frameCount, (SIX_HOURS_MS - 1000) * 48)
    assert.ok(Buffer.from(await source.readFrames((toneStartMs - 1000) * 48, TONE_MS * 48)).equals(tone))
  })

  test(`an edit with a splice at the ${gibibytes} GiB offset renders bit-exact around it`, async t => {
    const services = await addSixHourSession(t, toneStartMs)
    const asset = await saveOperations(services, services.session, [
      { type: 'cut', startMs: toneStartMs + 3000, endMs: toneStartMs + 4000 },
      { type: 'trim', startMs: toneStartMs, endMs: toneStartMs + 5000 }
    ])

    const rendered = await decodeAudio(services.mediaStore.getAbsolutePath(await services.editor.renderEdit(asset)))

    assert.ok(sliceMs(rendered, 0, 2995).equals(sliceMs(tone, 0, 2995)))
    assert.ok(sliceMs(rendered, 3005, Infinity).equals(sliceMs(tone, 4005, 6000)))
  })

  test(`a clip renders across the ${gibibytes} GiB offset`, async t => {
    const { clips, mediaStore, session } = await addSixHourSession(t, toneStartMs)

    const asset = await clips.createClip({ sessionId: session.id, startMs: toneStartMs, endMs: toneStartMs + TONE_MS })

    const rendered = await decodeAudio(mediaStore.getAbsolutePath(await clips.renderClip(asset)))
    assert.ok(sliceMs(rendered, 1000, 5000).equals(sliceMs(tone, 1000, 5000)))
  })
}
