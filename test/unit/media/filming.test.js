import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createEmitter } from '#app/common/emitter.js'
import { createFilming } from '#app/media/filming.js'
import { createSpaceEstimator } from '#app/recording/space-estimator.js'
import { selectCameraStatus, selectFilmingStopReason } from '#app/store/media-slice.js'
import { createMediaTestDevices } from '#test/support/devices/media.js'
import { addToneSession } from '#test/support/editing/editing-services.js'
import { launchMemoryCore } from '#test/support/memory-core.js'

const CHUNK_MS = 500
const CHUNK = new Uint8Array(CHUNK_MS * 288)

/** Filming beside a recorder that only emits its events. Pass an earlier result to simulate a restart. */
async function launchFilming (previous) {
  const core = await launchMemoryCore(previous)
  const devices = createMediaTestDevices(core)
  const recorder = { events: createEmitter(), setExtraBytesPerSecond: getRate => { recorder.getExtraRate = getRate } }
  const filming = createFilming({ ...core, ...devices, recorder, spaceEstimator: createSpaceEstimator(core) })
  await filming.activate()
  let sessionId
  let startFrame = 0

  return {
    ...core,
    ...devices,
    filming,
    recorder,
    getSession: () => core.library.getSession(sessionId),
    select: selector => selector(core.store.getState()),
    async startRecording () {
      sessionId = (await addToneSession(core)).id
      recorder.events.emit({ type: 'started', sessionId })
    },
    async recordAudio (durationMs) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CHUNK_MS) {
        await core.clock.advance(CHUNK_MS)
        recorder.events.emit({ type: 'audio', sessionId, bytes: CHUNK, startFrame, monotonicMs: core.clock.getMonotonicMs() })
        startFrame += CHUNK_MS * 48
      }
    },
    async endRecording () {
      recorder.events.emit({ type: 'ended', sessionId, state: 'saved' })
      await core.clock.advance(0)
    }
  }
}

async function startFilmedRecording (prepare) {
  const app = await launchFilming()
  await app.filming.setEnabled(true)
  prepare?.(app)
  await app.startRecording()
  await app.recordAudio(2000)
  return app
}

test('with filming off, the camera stays closed', async () => {
  const app = await launchFilming()
  await app.startRecording()
  await app.recordAudio(1000)
  assert.equal(app.camera.state.get().position, null)
})

test('a filmed recording gets a video file, and the camera closes', async () => {
  const app = await startFilmedRecording()
  await app.endRecording()
  assert.ok(await app.mediaStore.get(app.getSession().videoPath))
  assert.equal(app.camera.state.get().position, null)
})

test('videoOffsetMs is the host time between the start of the audio and of the video', async () => {
  const app = await startFilmedRecording(({ camera, clock }) => {
    const { open } = camera
    camera.open = options => new Promise(resolve => clock.schedule(() => resolve(open(options)), 730))
  })
  await app.endRecording()
  assert.equal(app.getSession().videoOffsetMs, 730)
})

for (const [reason, prepare] of Object.entries({
  permission: ({ camera }) => camera.setPermission('denied'),
  camera: ({ camera }) => camera.setBroken(true),
  space: ({ mediaStore }) => mediaStore.setFreeBytes(1e9)
})) {
  test(`a recording that cannot be filmed says why: ${reason}`, async () => {
    const app = await startFilmedRecording(prepare)
    assert.equal(app.select(selectFilmingStopReason), reason)
    await app.endRecording()
    assert.deepEqual([app.getSession().videoPath, app.getSession().videoStopReason], [null, reason])
  })
}

for (const [reason, interrupt] of Object.entries({
  background: ({ camera }) => camera.setInBackground(true),
  camera: ({ camera }) => camera.setBroken(true),
  space: ({ mediaStore }) => mediaStore.setFreeBytes(1e9)
})) {
  test(`an interruption keeps the video so far and says why: ${reason}`, async () => {
    const app = await startFilmedRecording()
    interrupt(app)
    await app.recordAudio(10000)
    assert.equal(app.select(selectFilmingStopReason), reason)
    assert.ok(app.getSession().videoPath)
  })
}

test('the next part of a set is filmed even if the camera stopped in the first', async () => {
  const app = await startFilmedRecording()
  app.camera.setInBackground(true)
  await app.endRecording()
  app.camera.setInBackground(false)
  await app.startRecording()
  await app.recordAudio(2000)
  await app.endRecording()
  assert.ok(app.getSession().videoPath)
})

test('the next part of a set is filmed when the previous video file is slow to close', async () => {
  const app = await startFilmedRecording(({ camera, clock }) => {
    const { startRecording } = camera
    camera.startRecording = async options => {
      const recording = await startRecording(options)
      return { ...recording, stop: async () => { clock.schedule(recording.stop, 1000) } }
    }
  })
  await app.endRecording()
  await app.startRecording()
  await app.recordAudio(3000)
  await app.endRecording()
  await app.clock.advance(1000)
  assert.ok(app.getSession().videoPath)
})

test('a damaged video file is kept but not attached', async () => {
  const app = await startFilmedRecording(({ camera }) => camera.setDamagesFiles(true))
  await app.endRecording()
  assert.equal(app.getSession().videoPath, null)
  assert.ok(await app.mediaStore.get(app.getSession().damagedVideoPath))
})

test('after a kill, the next launch attaches what the camera wrote', async () => {
  const app = await startFilmedRecording()
  const { id, pendingVideoPath } = app.getSession()
  await app.writeMediaFile(pendingVideoPath, { durationMs: 2000, hasVideo: true })
  const restarted = await launchFilming(app)
  await restarted.filming.dispose()
  assert.equal(restarted.library.getSession(id).videoPath, pendingVideoPath)
})

test('failing storage does not stop filming', async () => {
  const app = await launchFilming()
  await app.filming.setEnabled(true)
  await app.startRecording()
  app.deviceStorage.failWhen(() => true)
  await app.recordAudio(2000)
  await app.endRecording()
  assert.ok(app.getSession().videoPath)
})

test('the space estimate includes video until filming stops', async () => {
  const app = await startFilmedRecording()
  assert.equal(app.recorder.getExtraRate(), 1e6)
  app.camera.setInBackground(true)
  assert.equal(app.recorder.getExtraRate(), 0)
})

test('leaving the preview does not close the camera of a recording', async () => {
  const app = await startFilmedRecording()
  await app.filming.startPreview()()
  assert.equal(app.select(selectCameraStatus), 'ready')
})

test('the preview starts when the user returns from granting the permission', async () => {
  const app = await launchFilming()
  app.camera.setPermission('denied')
  app.filming.startPreview()
  await app.clock.advance(0)
  app.camera.setPermission('granted')
  await app.clock.advance(0)
  assert.equal(app.select(selectCameraStatus), 'ready')
})

test('a sync adjustment drops the stored video Clips', async () => {
  const app = await launchFilming()
  await app.writeMediaFile('clip.mp4', {})
  const { id } = await addToneSession(app, { clips: [{ id: 'clip', path: 'clip.mp4' }] })
  await app.filming.adjustVideoSync(id, 40)
  assert.deepEqual([app.library.getSession(id).clips[0].path, await app.mediaStore.get('clip.mp4')], [null, null])
})
