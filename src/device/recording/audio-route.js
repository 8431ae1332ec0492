import { SAMPLE_RATE } from '#app/audio/format.js'

/**
 * Reads and steers the system's audio route. `nativeModule` is `NativeModules.AudioRoute`, which exists because
 * react-native-audio-api reports neither the hardware format nor, on Android, the current route.
 * `eventEmitter` is React Native's `DeviceEventEmitter`.
 */
export function createAudioRoute ({ nativeModule, eventEmitter }) {
  return {
    /** Resolves to the USB InputDevice (src/recording/audio-input.js), or to null when none is attached. */
    async getInput () {
      const input = await nativeModule.getUsbInput()
      if (!input) return null
      return {
        connectionId: input.connectionId,
        name: input.name,
        sampleRate: input.activeSampleRate || pickSampleRate(input.sampleRates),
        channelCount: pickChannelCount(input.channelCounts),
        canSelectChannels: input.canSelectChannels,
        isRouted: input.isRouted,
        isInterrupted: input.isInterrupted
      }
    },

    /** iOS: routes the active session to the USB input, and requests 48 kHz and every channel. Android routes by itself. */
    preferUsbInput: () => nativeModule.preferUsbInput(SAMPLE_RATE),

    /** iOS: the zero-based first channel of the pair that the patched recorder delivers after its next start. */
    setFirstChannel: firstChannel => nativeModule.setFirstChannel(firstChannel),

    /** Resolves to `{ isUsb }`: whether playback would reach a USB device. */
    getOutput: () => nativeModule.getOutput(),

    /**
     * Asks for the phone's speaker; confirm the result with `getOutput`. iOS honours the request only in an active
     * session of the `playAndRecord` category, and only until the next route change. Android cannot honour it.
     */
    forceSpeaker: () => nativeModule.forceSpeaker(),

    /**
     * Android only: calls `listener({ type })` with 'routeChanged' or 'headphonesRemoved'. On iOS the audio
     * library reports both. Returns the function that unsubscribes.
     */
    subscribe (listener) {
      const subscription = eventEmitter.addListener('AudioRouteEvent', type => listener({ type }))
      return () => subscription.remove()
    }
  }
}

// Android lists the rates that a device supports, and lists none when it does not know.
function pickSampleRate (sampleRates) {
  return sampleRates.includes(SAMPLE_RATE) ? SAMPLE_RATE : sampleRates[0] ?? null
}

// The largest count, because a device that also offers stereo may still carry its mix on a higher pair.
function pickChannelCount (channelCounts) {
  return channelCounts.length === 0 ? null : Math.max(...channelCounts)
}
