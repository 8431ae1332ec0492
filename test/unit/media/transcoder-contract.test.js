import assert from 'node:assert/strict'
import { once } from 'node:events'
import { describe, test } from 'node:test'
import express from 'express'
import { createFfmpegKitTranscoder } from '#app/device/media/ffmpeg-kit-transcoder.js'
import { createDiskMediaStore } from '#cli/node/disk-media-store.js'
import { createHttpTranscoder } from '#dev/media/http-transcoder.js'
import { createMediaRouter } from '#dev/media/router.js'
import { createSystemTranscoder } from '#cli/node/system-transcoder.js'
import { createToneSource } from '#test/support/editing/editing-services.js'
import { createFakeFfmpegKit } from '#test/support/media/fake-ffmpeg-kit.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'
import { waitUntil } from '#test/support/wait-until.js'

const ENDLESS_PICTURE_ARGS = ['-filter_complex', 'gradients=s=64x36', '-c:v', 'mpeg4']

async function startRouter ({ t, mediaStore }) {
  const app = express().use((request, response, next) => {
    request.mediaStore = mediaStore
    next()
  }, createMediaRouter({ ports: {} }), (error, request, response, next) => response.status(400).json({ message: error.message }))
  const server = app.listen(0, '127.0.0.1')
  t.after(() => server.close().closeAllConnections())
  await once(server, 'listening')
  return `http://127.0.0.1:${server.address().port}`
}

const FACTORIES = {
  system: () => createSystemTranscoder(),
  preview: async options => createHttpTranscoder({ devServerUrl: await startRouter(options) }),
  phone: ({ ffmpegKit, mediaStore }) => createFfmpegKitTranscoder({ ffmpegKit, mediaStore, platform: 'ios' })
}

async function launchTranscoder (t, name) {
  const directory = createTemporaryDirectory(t)
  const mediaStore = createDiskMediaStore({ rootDirectory: directory })
  const ffmpegKit = createFakeFfmpegKit({ directory })
  return { mediaStore, ffmpegKit, outputPath: mediaStore.getAbsolutePath('output'), transcoder: await FACTORIES[name]({ t, mediaStore, ffmpegKit }) }
}

const readTone = (startFrame, frameCount) => createToneSource({ durationMs: 0 }).readFrames(startFrame, frameCount)

// The phone's streams wait for their input timeout, so the tests run side by side.
describe('Transcoder', { concurrency: true }, () => {
  for (const name of Object.keys(FACTORIES)) {
    test(`${name}: probe describes the file that a command wrote`, async t => {
      const { transcoder, outputPath } = await launchTranscoder(t, name)
      await transcoder.runCommand({ args: [...ENDLESS_PICTURE_ARGS, '-t', '2', '-f', 'mp4', outputPath] })
      assert.equal(Number((await transcoder.probe({ args: ['-show_format', '-f', 'mov', '-i', outputPath] })).format.duration), 2)
    })

    test(`${name}: a failure rejects with a TranscoderError that has the log`, async t => {
      const { transcoder, outputPath } = await launchTranscoder(t, name)
      const expected = { name: 'TranscoderError', log: /No such file/ }
      await assert.rejects(transcoder.runCommand({ args: ['-f', 'wav', '-i', `${outputPath}.wav`, '-f', 'wav', outputPath] }), expected)
      await assert.rejects(transcoder.probe({ args: ['-f', 'wav', '-i', outputPath] }), expected)
    })

    test(`${name}: aborting after the first statistics rejects with CancelledError`, async t => {
      const { transcoder, outputPath } = await launchTranscoder(t, name)
      const abortController = new AbortController()
      const onProgress = ({ timeMs }) => timeMs > 0 && abortController.abort()
      const args = [...ENDLESS_PICTURE_ARGS, '-f', 'mp4', outputPath]
      await assert.rejects(transcoder.runCommand({ args, signal: abortController.signal, onProgress }), { name: 'CancelledError' })
    })

    test(`${name}: a stream delivers every byte in order`, async t => {
      const { transcoder, mediaStore, outputPath } = await launchTranscoder(t, name)
      const stream = transcoder.startStream({ args: ['-c:a', 'pcm_s24le', '-f', 's24le', outputPath] })
      for (let index = 0; index < 3; index++) await stream.write(await readTone(index * 20480, 20480))
      stream.end()
      await stream.finished
      assert.deepEqual(await mediaStore.read('output', 0, 1e6), await readTone(0, 3 * 20480))
    })

    test(`${name}: a write to a stream whose command fails still resolves`, async t => {
      const { transcoder, outputPath } = await launchTranscoder(t, name)
      const stream = transcoder.startStream({ args: ['-c:a', 'missing', '-f', 'wav', outputPath] })
      await Promise.all([assert.rejects(stream.finished, { name: 'TranscoderError' }), stream.write(await readTone(0, 96000))])
    })
  }

  test('phone: a stream that never opens its pipe leaves no blocked write, pipe or chunk', async t => {
    const { transcoder, ffmpegKit, mediaStore } = await launchTranscoder(t, 'phone')
    await assert.rejects(transcoder.startStream({ args: ['-unknown_option'] }).finished)
    await waitUntil(async () => ffmpegKit.state.pipeCount === 0 && (await mediaStore.list('tmp')).length === 0)
    assert.equal(ffmpegKit.state.blockedWriteCount, 0)
  })

  test('phone: no log line is printed', async t => {
    const { transcoder, ffmpegKit, outputPath } = await launchTranscoder(t, 'phone')
    await assert.rejects(transcoder.runCommand({ args: ['-i', outputPath] }))
    assert.deepEqual(ffmpegKit.printedLines, [])
  })

  test('preview: the router refuses a path outside the phone\'s directory', async t => {
    const { transcoder } = await launchTranscoder(t, 'preview')
    await assert.rejects(transcoder.runCommand({ args: [...ENDLESS_PICTURE_ARGS, '-t', '1', '-f', 'mp4', `${createTemporaryDirectory(t)}/output`] }), { log: /neither a file/ })
  })
})
