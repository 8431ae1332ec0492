import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getOriginalAsset } from '#app/library/assets.js'
import { TranscoderError } from '#app/media/transcoder.js'
import { selectTasks } from '#app/store/tasks-slice.js'
import { addToneSession, readWholeFile } from '#test/support/editing/editing-services.js'
import { launchMemoryCore } from '#test/support/memory-core.js'
import { launchMemoryMedia } from '#test/support/media/media-services.js'

/** Runs `prepare`, then its operation with the first, second, … file or storage call failing, until no call is left. */
async function failEachCall ({ prepare, verify }) {
  for (let failingIndex = 0; ; failingIndex++) {
    const media = await launchMemoryMedia()
    const { runOperation, ...prepared } = await prepare(media)
    let callCount = 0
    const shouldFail = () => callCount++ === failingIndex
    for (const target of [media.mediaStore, media.deviceStorage]) target.failWhen(shouldFail)
    const [{ status }] = await Promise.allSettled([runOperation()])
    for (const target of [media.mediaStore, media.deviceStorage]) target.failWhen(null)
    if (callCount <= failingIndex) return assert.equal(status, 'fulfilled')

    assert.deepEqual(selectTasks(media.store.getState()), [])
    await verify({ ...prepared, restarted: await launchMemoryCore(media), hasSucceeded: status === 'fulfilled' })
  }
}

test('an import with any one failing call gives a whole Session or nothing', async () => {
  await failEachCall({
    async prepare (media) {
      await media.writeMediaFile('picked.mp4', { durationMs: 1500, hasVideo: true })
      return { runOperation: () => media.importer.importFile({ uri: media.mediaStore.getUri('picked.mp4'), name: 'picked.mp4' }) }
    },
    async verify ({ restarted: { library, mediaStore }, hasSucceeded }) {
      const sessions = Object.values(library.getSessionsById())
      const expectedPaths = [...sessions.flatMap(session => [session.audioPath, session.videoPath]), 'picked.mp4']
      assert.deepEqual(sessions.map(session => session.frameCount), hasSucceeded ? [72000] : [])
      assert.deepEqual(mediaStore.listFilePaths().filter(path => !(hasSucceeded && path.endsWith('.analysis'))), expectedPaths)
    }
  })
})

for (const format of ['wav', 'aac', 'video']) {
  test(`a ${format} export with any one failing call keeps the original and leaves no file`, async () => {
    await failEachCall({
      async prepare (media) {
        const session = await addToneSession(media, { marks: [{ id: 'mark', atMs: 100 }] })
        const runOperation = () => media.exporter.shareAsset({ asset: getOriginalAsset(session), format })
        return { session, expectedAudio: await readWholeFile(media, session.audioPath), runOperation }
      },
      async verify ({ restarted, session, expectedAudio }) {
        assert.deepEqual(restarted.library.getSession(session.id), session)
        assert.deepEqual(await readWholeFile(restarted, session.audioPath), expectedAudio)
        assert.deepEqual(restarted.mediaStore.listFilePaths(), [session.audioPath])
      }
    })
  })
}

test('a video Clip with any one failing call leaves no unreferenced video', async () => {
  await failEachCall({
    async prepare (media) {
      const session = await addToneSession(media, { durationMs: 5000 })
      const asset = await media.clips.createClip({ sessionId: session.id, startMs: 0, endMs: 5000 })
      return { session, runOperation: () => media.exporter.renderVideoClip(asset) }
    },
    async verify ({ restarted, session, hasSucceeded }) {
      const [clip] = restarted.library.getSession(session.id).clips
      assert.deepEqual(restarted.mediaStore.listFilePaths().filter(path => path.endsWith('.mp4')), hasSucceeded ? [clip.path] : [])
    }
  })
})

test('a disk that fills while FFmpeg decodes is reported as a lack of space', async () => {
  const media = await launchMemoryMedia()
  await media.writeMediaFile('picked.mp3', { durationMs: 1000 })
  media.transcoder.runCommand = async () => {
    media.mediaStore.setFreeBytes(0)
    throw new TranscoderError({ exitCode: 1, log: 'No space left on device' })
  }
  await assert.rejects(media.importer.importFile({ uri: media.mediaStore.getUri('picked.mp3'), name: '' }), { code: 'insufficient-space' })
})

test('a failing encoder is reported in the user\'s words and leaves no file', async () => {
  const media = await launchMemoryMedia()
  const session = await addToneSession(media)
  media.transcoder.runCommand = async () => { throw new TranscoderError({ exitCode: 1, log: '' }) }
  await assert.rejects(media.exporter.shareAsset({ asset: getOriginalAsset(session), format: 'video' }), { code: 'encoding-failed' })
  assert.deepEqual(media.mediaStore.listFilePaths(), [session.audioPath])
})
