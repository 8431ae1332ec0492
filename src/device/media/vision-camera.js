import { createEmitter } from '#app/common/emitter.js'

const FULL_HD = { width: 1080, height: 1920 }
const FRAME_RATE = 30

/**
 * A Camera on react-native-vision-camera's imperative API, so that it does not depend on any mounted view.
 * `getPreviewOutput` serves the CameraView.
 */
export function createVisionCamera ({ visionCamera, appState, mediaStore, bitsPerSecond }) {
  const events = createEmitter()
  let parts = null

  appState.addEventListener('change', state => {
    // iOS reports `inactive` for Control Centre and for alerts, where the camera keeps running.
    if (state !== 'inactive') events.emit(state === 'active' ? 'foreground' : 'background')
  })

  async function createParts () {
    const session = await visionCamera.createCameraSession(false)
    session.addOnErrorListener(() => events.emit('error'))
    session.addOnInterruptionStartedListener(reason => events.emit(reason === 'video-device-not-available-in-background' ? 'background' : 'error'))
    return {
      session,
      previewOutput: visionCamera.createPreviewOutput(),
      videoOutput: visionCamera.createVideoOutput({ targetResolution: FULL_HD, targetBitRate: bitsPerSecond, enableAudio: false, fileType: 'mp4' }),
      orientationManager: visionCamera.createOrientationManager('device')
    }
  }

  async function open ({ position }) {
    parts ??= await createParts()
    const { session, previewOutput, videoOutput, orientationManager } = parts
    // No session options are passed, because each of them changes the shared audio session.
    await session.configure([{
      input: position,
      // Only the preview of the front camera is mirrored, so that lettering reads correctly in the video.
      outputs: [{ output: previewOutput, mirrorMode: 'auto' }, { output: videoOutput, mirrorMode: 'off' }],
      constraints: [{ fps: FRAME_RATE }, { resolutionBias: videoOutput }]
    }])
    orientationManager.stopOrientationUpdates()
    orientationManager.startOrientationUpdates(() => {})
    await session.start()
  }

  async function close () {
    if (!parts) return
    parts.orientationManager.stopOrientationUpdates()
    await parts.session.stop()
  }

  async function startRecording ({ path }) {
    const { videoOutput, orientationManager } = parts
    // A file has one orientation: that of the phone when the recording starts.
    videoOutput.outputOrientation = orientationManager.currentOrientation ?? 'up'
    const recorder = await videoOutput.createRecorder({ filePath: mediaStore.getAbsolutePath(path) })
    let handleEnd
    const finished = new Promise(resolve => { handleEnd = () => resolve() })
    await recorder.startRecording(handleEnd, handleEnd)

    return {
      finished,
      // iOS gives NaN until the first frame is written.
      getRecordedMs: () => recorder.recordedDuration * 1000 || 0,
      // Android rejects when the system has ended the recording already.
      stop: async () => { await Promise.allSettled([recorder.stopRecording()]) }
    }
  }

  return {
    hasPermission: () => visionCamera.cameraPermissionStatus === 'authorized',
    requestPermission: () => visionCamera.requestCameraPermission(),
    open,
    close,
    startRecording,
    subscribe: events.subscribe,
    getPreviewOutput: () => parts?.previewOutput
  }
}
