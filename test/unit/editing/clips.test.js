import assert from 'node:assert/strict'
import { test } from 'node:test'
import { unpackFrames } from '#app/audio/pcm.js'
import { openWavSource } from '#app/audio/wav-file.js'
import { CancelledError } from '#app/common/errors.js'
import { getClipRange } from '#app/editing/clip-range.js'
import { addToneSession, launchEditing } from '#test/support/editing/editing-services.js'

async function openSession () {
  const services = await launchEditing()
  const session = await addToneSession(services, { durationMs: 7000 })
  return {
    ...services,
    session,
    createClip: fields => services.clips.createClip({ sessionId: session.id, startMs: 1000, endMs: 6000, ...fields }),
    listClips: () => services.library.getSession(session.id).clips
  }
}

test('the default range starts 20 s before a mark', () => {
  assert.deepEqual(getClipRange({ atMs: 90000, source: 'mark', durationMs: 600000 }), { startMs: 70000, endMs: 100000 })
})

test('the default range keeps its length at both ends of the session', () => {
  const ranges = [1000, 599000].map(atMs => getClipRange({ atMs, source: 'mark', durationMs: 600000 }))

  assert.deepEqual(ranges, [{ startMs: 0, endMs: 30000 }, { startMs: 570000, endMs: 600000 }])
})

test('the default range covers a session shorter than it', () => {
  assert.deepEqual(getClipRange({ atMs: 6000, source: 'mark', durationMs: 8000 }), { startMs: 0, endMs: 8000 })
})

test('a clip is bit-exact between its fades', async () => {
  const { createClip, listClips, mediaStore, session } = await openSession()
  const original = await openWavSource({ mediaStore, path: session.audioPath })

  await createClip()

  const clip = await openWavSource({ mediaStore, path: listClips()[0].renderedPath })
  assert.equal(clip.frameCount, 5 * 48000)
  assert.deepEqual(await clip.readFrames(150 * 48, 4250 * 48), await original.readFrames(1150 * 48, 4250 * 48))
})

test('a clip starts and ends in silence', async () => {
  const { createClip, clips } = await openSession()

  const source = await clips.openClipSource(await createClip({ startMs: 1001, endMs: 6001 }))

  const { left } = unpackFrames(await source.readFrames(0, source.frameCount))
  assert.ok([...left.subarray(0, 48), ...left.subarray(-48)].every(sample => Math.abs(sample) < 0.0001))
})

test('a length outside 5 to 180 s is refused', async () => {
  const { createClip } = await openSession()

  for (const endMs of [5999, 181001, NaN]) await assert.rejects(createClip({ endMs }), /between 5 seconds and 3 minutes/)
})

test('a range past the end of the session stores no clip', async () => {
  const { createClip, listClips } = await openSession()

  await assert.rejects(createClip({ endMs: 9000 }), /ends after the audio/)

  assert.deepEqual(listClips(), [])
})

test('a blank title is replaced by the start time', async () => {
  const { createClip, listClips } = await openSession()

  await createClip({ title: '  ' })

  assert.equal(listClips()[0].title, 'Clip at 0:01')
})

test('a video clip is stored with its crop and audio before the video renders', async () => {
  const { createClip, listClips } = await openSession()
  let storedClip

  await createClip({ kind: 'video', isVertical: true, renderVideo: async ({ id }) => { storedClip = listClips().find(clip => clip.id === id) } })

  assert.deepEqual([storedClip.kind, storedClip.isVertical, typeof storedClip.renderedPath], ['video', true, 'string'])
})

test('a failed video render leaves no clip and no file', async () => {
  const { createClip, listClips, mediaStore, session } = await openSession()

  await assert.rejects(createClip({ kind: 'video', renderVideo: () => Promise.reject(new Error('encoder failed')) }), /encoder failed/)

  assert.deepEqual([listClips(), mediaStore.listFilePaths()], [[], [session.audioPath]])
})

test('deleting a clip during its video render aborts the encoder and rejects as cancelled', async () => {
  const { createClip, library, session } = await openSession()
  let encoderSignal

  async function renderVideo (asset, { signal, onProgress }) {
    encoderSignal = signal
    await library.updateSession(session.id, draft => { draft.clips = [] })
    onProgress(0.5)
    throw new Error('the audio input is missing')
  }

  await assert.rejects(createClip({ kind: 'video', renderVideo }), CancelledError)
  assert.equal(encoderSignal.aborted, true)
})

test('cancelling the task leaves no clip and no file', async () => {
  const { createClip, listClips, mediaStore, session, tasks } = await openSession()
  const rejection = assert.rejects(createClip(), CancelledError)

  await tasks.cancelForSession(session.id)

  await rejection
  assert.deepEqual([listClips(), mediaStore.listFilePaths()], [[], [session.audioPath]])
})

test('a clip whose record cannot be saved is not listed', async () => {
  const { createClip, listClips, deviceStorage } = await openSession()
  deviceStorage.failWhen(() => true)

  await assert.rejects(createClip(), { code: 'save-failed' })

  assert.deepEqual(listClips(), [])
})
