const SUCCESS = { status: 'success' }

const USB_INPUTS = {
  ios: { activeSampleRate: 48000, sampleRates: [], channelCounts: [2], canSelectChannels: true },
  android: { activeSampleRate: 48000, sampleRates: [44100, 48000], channelCounts: [1, 2], canSelectChannels: false }
}

/**
 * react-native-audio-api 0.13.6 and the AudioRoute module, with the library's defects: failures are values, chunks
 * keep coming after an unplug and always have the requested format, and Android reports a denial as undetermined.
 */
export function createFakeAudioApi ({ platform, inputChanges }) {
  const state = { permission: 'Granted', category: 'playback', isSessionActive: false, isRecording: false, isNotificationShown: false }
  const listeners = {}
  let usbInput = { connectionId: '1', name: 'USB Mixer', isRouted: true, isInterrupted: false, ...USB_INPUTS[platform], ...inputChanges }
  let callbackOptions = null
  let firstChannel = 0

  const canCapture = () => platform === 'android' || (state.category === 'record' && state.isSessionActive)

  const AudioManager = {
    setAudioSessionOptions: ({ iosCategory }) => { state.category = iosCategory },
    setAudioSessionActivity: async isActive => { state.isSessionActive = isActive },
    checkRecordingPermissions: async () => platform === 'android' && state.permission === 'Denied' ? 'Undetermined' : state.permission,
    requestRecordingPermissions: async () => state.permission,
    requestNotificationPermissions: async () => 'Granted',
    observeAudioInterruptions: isObserved => { state.areInterruptionsObserved = isObserved },
    addSystemEventListener (name, listener) {
      listeners[name] = listener
      return { remove: () => delete listeners[name] }
    }
  }

  class AudioRecorder {
    onError (listener) { listeners.error = listener }
    clearOnError () { delete listeners.error }
    clearOnAudioReady () { delete listeners.audioReady }

    onAudioReady (options, listener) {
      callbackOptions = options
      listeners.audioReady = listener
      return SUCCESS
    }

    async start () {
      if (state.isRecording) return { status: 'error', message: 'Recorder is already recording' }
      if (!canCapture()) return { status: 'error', message: 'Failed to start audio engine for recording' }
      Object.assign(state, { isRecording: true, firstChannelAtStart: firstChannel })
      return SUCCESS
    }

    async stop () {
      const result = state.isRecording ? SUCCESS : { status: 'error', message: 'Recorder is not in recording state.' }
      state.isRecording = false
      return result
    }
  }

  const RecordingNotificationManager = {
    show: async () => { state.isNotificationShown = true },
    hide: async () => { state.isNotificationShown = false }
  }

  const nativeModule = {
    async getUsbInput () {
      if (!usbInput || !canCapture()) return null
      // Android knows the rate and the route of a capture only while it runs.
      return platform === 'android' && !state.isRecording ? { ...usbInput, activeSampleRate: 0, isRouted: true } : usbInput
    },
    preferUsbInput: async () => {},
    setFirstChannel: async channel => { firstChannel = channel }
  }

  return {
    audioApi: { AudioManager, AudioRecorder, RecordingNotificationManager },
    nativeModule,
    state,
    unplug: () => { usbInput = null },
    changeInput: changes => { usbInput = { ...usbInput, ...changes } },
    emitError: () => listeners.error?.({ message: 'stream error' }),
    emitInterruption: () => state.areInterruptionsObserved && listeners.interruption?.({ type: 'began', shouldResume: false }),
    emitChunk () {
      if (!state.isRecording) return
      const numFrames = callbackOptions.bufferLength
      listeners.audioReady({ numFrames, buffer: { getChannelData: () => new Float32Array(numFrames).fill(0.25) } })
    }
  }
}
