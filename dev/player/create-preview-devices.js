import { createFakeCarDisplay } from './fake-car-display.js'
import { createFakeNowPlaying } from './fake-now-playing.js'
import { createWebAudioOutput } from './web-audio-output.js'

export function createPlayerPreviewDevices ({ audioInput }) {
  const audioOutput = createWebAudioOutput()
  let wasInCall = false

  /** A phone routes its sound to an attached USB device, and one call interrupts both its input and its output. */
  function followMixer ({ isPlugged, isInCall }) {
    audioOutput.setUsbConnected(isPlugged)
    if (isInCall && !wasInCall) audioOutput.beginCall()
    if (!isInCall && wasInCall) audioOutput.endCall()
    wasInCall = isInCall
  }
  followMixer(audioInput.state.get())
  audioInput.state.subscribe(followMixer)

  return { audioOutput, nowPlaying: createFakeNowPlaying(), carDisplay: createFakeCarDisplay() }
}
