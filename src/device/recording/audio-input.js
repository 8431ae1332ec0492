import { CHANNEL_COUNT, SAMPLE_RATE } from '#app/audio/format.js'
import { CHUNK_FRAMES } from '#app/recording/audio-input.js'

// The `measurement` mode turns off the system's input processing. `record` cannot play, so nothing reaches the mixer.
const SESSION_OPTIONS = { iosCategory: 'record', iosMode: 'measurement', iosOptions: [], iosAllowHaptics: true }

/** The AudioInput (src/recording/audio-input.js) on react-native-audio-api. */
export function createAudioInput ({ audioApi: { AudioManager, AudioRecorder }, audioRoute, platform }) {
  let recorder = null
  let interruptionSubscription = null
  let wasDenied = false

  async function getPermission () {
    const permission = (await AudioManager.checkRecordingPermissions()).toLowerCase()
    // Android reports a permanent denial as undetermined.
    return permission === 'undetermined' && wasDenied ? 'denied' : permission
  }

  async function requestPermission () {
    const permission = (await AudioManager.requestRecordingPermissions()).toLowerCase()
    wasDenied = permission === 'denied'
    // The recording notification needs this on Android 13 and later. A refusal only hides the notification.
    if (permission === 'granted' && platform === 'android') await AudioManager.requestNotificationPermissions()
    return permission
  }

  async function selectDevice () {
    AudioManager.setAudioSessionOptions(SESSION_OPTIONS)
    await AudioManager.setAudioSessionActivity(true)
    await audioRoute.preferUsbInput()
    return audioRoute.getInput()
  }

  // On Android this event means lost audio focus, which a ringtone causes while the capture goes on unharmed.
  // There, `isInterrupted` of the device tells a real interruption.
  function watchInterruptions (onFailure) {
    AudioManager.observeAudioInterruptions(true)
    interruptionSubscription = AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') onFailure('phone-call')
    })
  }

  async function open ({ firstChannel, onChunk, onFailure }) {
    await audioRoute.setFirstChannel(firstChannel)
    recorder ??= new AudioRecorder()
    try {
      recorder.onError(() => onFailure('input-failed'))
      assertSuccess(recorder.onAudioReady({ sampleRate: SAMPLE_RATE, bufferLength: CHUNK_FRAMES, channelCount: CHANNEL_COUNT }, ({ buffer, numFrames }) => {
        onChunk({ left: buffer.getChannelData(0).subarray(0, numFrames), right: buffer.getChannelData(1).subarray(0, numFrames) })
      }))
      if (platform === 'ios') watchInterruptions(onFailure)
      assertSuccess(await recorder.start())
    } catch (error) {
      removeListeners()
      throw error
    }
  }

  function removeListeners () {
    interruptionSubscription?.remove()
    interruptionSubscription = null
    recorder.clearOnAudioReady()
    recorder.clearOnError()
  }

  async function close () {
    if (!recorder) return
    // The result is an error when the system has already stopped the recorder, which is the intended state.
    await recorder.stop()
    removeListeners()
  }

  return { getPermission, requestPermission, selectDevice, getDevice: audioRoute.getInput, open, close }
}

// The library returns its failures as values.
function assertSuccess (result) {
  if (result.status !== 'success') throw new Error(`AudioRecorder failed: ${result.message}`)
}
