import assert from 'node:assert/strict'
import fs from 'node:fs'
import { test } from 'node:test'
import { startApplication } from '#app/application.js'
import { SAMPLE_RATE } from '#app/audio/format.js'
import { packFrames, unpackFrames } from '#app/audio/pcm.js'
import { createLiveOutput } from '#app/live/live-output.js'
import { selectLiveStatus } from '#app/store/live-slice.js'
import { createDiskMediaStore } from '#cli/node/disk-media-store.js'
import { createBoxTitleRenderer } from '#dev/media/box-title-renderer.js'
import { createSystemTranscoder } from '#cli/node/system-transcoder.js'
import { STREAM_KEY, getRtmpUrl } from '#dev/publishing/rtmp-address.js'
import { createSimulatedMixer } from '#dev/recording/simulated-mixer.js'
import { decodeAudio, probeMedia } from '#test/support/ffmpeg.js'
import { startTestReceiver } from '#test/support/publishing/test-receiver.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'
import { createTestDevices } from '#test/support/test-devices.js'
import { waitUntil } from '#test/support/wait-until.js'

const LEFT_HZ = 440
const RIGHT_HZ = 1000

const renderTone = (frequencyHz, startFrame, frameCount) =>
  Float32Array.from({ length: frameCount }, (_, index) => 0.5 * Math.sin(2 * Math.PI * frequencyHz * (startFrame + index) / SAMPLE_RATE))
const renderFrames = (startFrame, frameCount) => ({ left: renderTone(LEFT_HZ, startFrame, frameCount), right: renderTone(RIGHT_HZ, startFrame, frameCount) })

function measureAmplitude (samples, frequencyHz) {
  const correlate = wave => samples.reduce((sum, sample, index) => sum + sample * wave(2 * Math.PI * frequencyHz * index / SAMPLE_RATE), 0)
  return Math.round(20 * Math.hypot(correlate(Math.sin), correlate(Math.cos)) / samples.length) / 10
}

/** The whole app on disk with the real LiveOutput, recording two tones and streaming them to a real receiver. Time moves by `clock`. */
async function goLive (t) {
  const directory = createTemporaryDirectory(t)
  const { port, outputPath, receiver } = await startTestReceiver(t)

  const mediaStore = createDiskMediaStore({ rootDirectory: directory })
  const devices = createTestDevices({ mediaStore })
  const { clock } = devices
  const transcoder = createSystemTranscoder()
  const startStream = t.mock.method(transcoder, 'startStream')
  const titleRenderer = createBoxTitleRenderer({ transcoder, mediaStore })
  const renderPicture = t.mock.method(titleRenderer, 'renderPicture')
  const application = startApplication({
    ...devices,
    transcoder,
    titleRenderer,
    createLiveOutput: dependencies => createLiveOutput({ ...dependencies, rootCertificates: [] }),
    audioInput: createSimulatedMixer({ clock, mix: { renderFrames } })
  })
  t.after(application.stop)
  const services = await waitUntil(() => application.accountScope.get().services)

  services.inputMonitor.hold()
  await clock.advance(1000)
  await services.liveStream.goLive({ name: 'Receiver', ingest: { url: getRtmpUrl(port), streamKey: STREAM_KEY } })
  await (await waitUntil(() => renderPicture.mock.calls[0])).result
  return { ...services, receiver, outputPath, startStream, getStatus: () => selectLiveStatus(services.store.getState()) }
}

test('the receiver gets H.264 and 48 kHz stereo AAC with the right tone in each channel', async t => {
  const { clock, recorder, receiver, outputPath } = await goLive(t)
  await clock.advance(3000)
  await recorder.stop()
  await receiver.ended

  const { streams } = await probeMedia(outputPath)
  assert.deepEqual(streams.map(stream => [stream.codec_name, stream.height ?? stream.sample_rate]).sort(), [['aac', '48000'], ['h264', 720]])
  const { left, right } = unpackFrames(await decodeAudio(outputPath))
  const amplitudes = [left, right].map(samples => [LEFT_HZ, RIGHT_HZ].map(frequencyHz => measureAmplitude(samples.subarray(SAMPLE_RATE, 2 * SAMPLE_RATE), frequencyHz)))
  assert.deepEqual(amplitudes, [[0.5, 0], [0, 0.5]])
})

test('killing the receiver gives exactly three retries while the local WAV stays bit-exact', async t => {
  const { clock, library, mediaStore, recorder, receiver, outputPath, startStream, getStatus } = await goLive(t)
  await clock.advance(5000)
  await waitUntil(() => fs.existsSync(outputPath))
  await receiver.kill()

  // FFmpeg notices the loss only when it has more to send, and a retry is due after 5 s.
  for (const retryCount of [1, 2, 3]) {
    await clock.advance(retryCount === 1 ? 3000 : 6000)
    await waitUntil(() => getStatus().retryCount === retryCount)
  }
  await clock.advance(6000)
  await waitUntil(() => getStatus().phase === 'failed')
  await clock.advance(6000)
  const session = library.getSession(await recorder.stop())

  assert.equal(startStream.mock.callCount(), 1 + 3)
  assert.deepEqual([session.state, session.durationMs, session.liveStreams[0].state], ['saved', 32000, 'failed'])
  const { left, right } = renderFrames(SAMPLE_RATE, session.frameCount)
  assert.equal(Buffer.compare(await decodeAudio(mediaStore.getAbsolutePath(session.audioPath)), packFrames(left, right)), 0)
})
