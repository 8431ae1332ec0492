import assert from 'node:assert/strict'
import fs from 'node:fs'
import { test } from 'node:test'
import { setImmediate } from 'node:timers/promises'
import { createMediaPicker } from '#app/device/media/media-picker.js'
import { createShareSheet } from '#app/device/media/share-sheet.js'
import { createSnapshotTitleRenderer } from '#app/device/media/snapshot-title-renderer.js'
import { createVisionCamera } from '#app/device/media/vision-camera.js'
import { createMemoryMediaStore } from '#test/support/memory-media-store.js'

/** react-native-vision-camera 5.2.3: `stopRecording` resolves before the file is final, and rejects once the recording has ended. */
async function openCamera () {
  const native = { events: [] }
  native.recorder = {
    recordedDuration: NaN,
    startRecording: async (onFinished, onError) => Object.assign(native, { onFinished, onError }),
    async stopRecording () { if (native.hasEnded) throw new Error('Not currently recording!') }
  }
  const visionCamera = {
    createCameraSession: async () => ({
      configure: async (...args) => { native.configureArgs = args },
      start: async () => {},
      addOnErrorListener: listener => { native.emitError = listener },
      addOnInterruptionStartedListener: listener => { native.emitInterruption = listener }
    }),
    createPreviewOutput: () => ({}),
    createVideoOutput: options => (native.videoOutput = { options, createRecorder: async () => native.recorder }),
    createOrientationManager: () => ({ currentOrientation: 'left', startOrientationUpdates () {}, stopOrientationUpdates () {} })
  }
  const appState = { addEventListener: (name, listener) => { native.emitAppState = listener } }
  const camera = createVisionCamera({ visionCamera, appState, mediaStore: createMemoryMediaStore(), bitsPerSecond: 1 })
  camera.subscribe(event => native.events.push(event))
  await camera.open({ position: 'front' })
  return { native, recording: await camera.startRecording({ path: 'video.mp4' }) }
}

test('the camera records no sound and passes no audio session option', async () => {
  const { native } = await openCamera()
  assert.deepEqual([native.videoOutput.options.enableAudio, native.configureArgs.length], [false, 1])
})

test('the video takes the orientation of the phone', async () => {
  assert.equal((await openCamera()).native.videoOutput.outputOrientation, 'left')
})

test('a recording is finished only when the library reports the file', async () => {
  const { native, recording } = await openCamera()
  await recording.stop()
  assert.equal(await Promise.race([recording.finished, setImmediate('pending')]), 'pending')
  native.onFinished('/video.mp4', 'stopped')
  assert.equal(await recording.finished, undefined)
})

test('stopping a recording that failed is no error', async () => {
  const { native, recording } = await openCamera()
  native.hasEnded = true
  native.onError(new Error('encoder died'))
  await assert.doesNotReject(Promise.all([recording.stop(), recording.finished]))
})

test('an unknown recorded duration is 0', async () => {
  assert.equal((await openCamera()).recording.getRecordedMs(), 0)
})

test('interruptions and app states become camera events, except the inactive state', async () => {
  const { native } = await openCamera()
  native.emitAppState('inactive')
  native.emitInterruption('video-device-not-available-in-background')
  native.emitAppState('active')
  native.emitInterruption('video-device-not-available-due-to-system-pressure')
  assert.deepEqual(native.events, ['background', 'foreground', 'error'])
})

test('a picked audio file has its name and size', async () => {
  const fileSystem = { pickFile: async () => ['bookmark://Ym9vaw'], stat: async () => ({ originalFilepath: '/private/Night set.flac', size: 12 }) }
  assert.deepEqual(await createMediaPicker({ fileSystem, platform: 'ios' }).pickAudio(), [{ uri: 'bookmark://Ym9vaw', name: 'Night set.flac', sizeBytes: 12 }])
})

test('a picked file that cannot be described is still returned', async () => {
  const fileSystem = { pickFile: async () => ['content://files/7'], stat: () => Promise.reject(new Error('ENOENT')) }
  assert.deepEqual(await createMediaPicker({ fileSystem, platform: 'android' }).pickDocument(), { uri: 'content://files/7', name: '', sizeBytes: null })
})

test('releasing a picked video removes the picker\'s copy', async t => {
  const fileSystem = { unlink: t.mock.fn() }
  const launchImageLibrary = async () => ({ assets: [{ uri: 'file:///tmp/My%20set.mov', fileName: 'My set.mov' }] })
  await (await createMediaPicker({ fileSystem, launchImageLibrary }).pickVideo()).release()
  assert.deepEqual(fileSystem.unlink.mock.calls[0].arguments, ['/tmp/My set.mov'])
})

test('releasing a picked video keeps the user\'s file when the picker made no copy', async t => {
  const fileSystem = { unlink: t.mock.fn() }
  const uri = 'file:///storage/emulated/0/Movies/set.mp4'
  const launchImageLibrary = async () => ({ assets: [{ uri, originalPath: uri }] })
  await (await createMediaPicker({ fileSystem, launchImageLibrary }).pickVideo()).release()
  assert.equal(fileSystem.unlink.mock.callCount(), 0)
})

test('the image picker\'s error value becomes a UserError', async () => {
  await assert.rejects(createMediaPicker({ launchImageLibrary: async () => ({ errorCode: 'others' }) }).pickVideo(), { name: 'UserError' })
})

test('a shared file is passed as a percent-encoded URL', async t => {
  const share = { open: t.mock.fn() }
  await createShareSheet({ share, mediaStore: createMemoryMediaStore() }).shareFile({ path: 'tmp/A é.wav', mimeType: 'audio/wav' })
  assert.equal(share.open.mock.calls[0].arguments[0].url, 'file:///tmp/A%20%C3%A9.wav')
})

test('closing the Files picker is no error', async () => {
  const share = { open: () => Promise.reject(Object.assign(new Error('CANCELLED'), { code: 'CANCELLED' })) }
  await assert.doesNotReject(createShareSheet({ share, mediaStore: createMemoryMediaStore() }).shareFile({ path: 'tmp/a.wav', saveToFiles: true }))
})

test('the title renderer stores the snapshot of its view', async () => {
  const mediaStore = createMemoryMediaStore()
  const renderer = createSnapshotTitleRenderer({ mediaStore, decodeBase64: text => Buffer.from(text, 'base64') })
  renderer.pendingSnapshot.subscribe(snapshot => snapshot?.complete('AQID'))
  await renderer.renderPicture({ picture: {}, path: 'card.png' })
  assert.deepEqual(await mediaStore.read('card.png', 0, 9), new Uint8Array([1, 2, 3]))
})

test('a snapshot that never comes can be cancelled', async () => {
  const renderer = createSnapshotTitleRenderer({})
  const abortController = new AbortController()
  renderer.pendingSnapshot.subscribe(() => abortController.abort())
  await assert.rejects(renderer.renderPicture({ picture: {}, signal: abortController.signal }), { name: 'CancelledError' })
})

const readLibraryFile = path => fs.readFileSync(new URL(`../../../node_modules/${path}`, import.meta.url), 'utf8')

test('the FFmpegKit patch names a maintained build on both platforms', () => {
  assert.match(readLibraryFile('ffmpeg-kit-react-native/ffmpeg-kit-react-native.podspec'), /subspec 'https' do(?:.*\n){3}.*'ffmpeg-mobile-https'/)
  assert.match(readLibraryFile('ffmpeg-kit-react-native/android/build.gradle'), /implementation 'io\.github\.maitrungduc1410:ffmpeg-kit-https:/)
})

test('the image picker patch leaves one copy of a picked video', () => {
  const source = readLibraryFile('react-native-image-picker/android/src/main/java/com/imagepicker/Utils.java')
  assert.equal(source.match(/= getAppSpecificStorageUri\(uri, context\)/g).length, 1)
})
