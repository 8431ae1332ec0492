import { createFakeCarDisplay } from './fake-car-display.js'
import { createFakeNowPlaying } from './fake-now-playing.js'
import { createWebAudioOutput } from './web-audio-output.js'

export function createPlayerPreviewDevices ({ audioInput }) {
  const audioOutput = createWebAudioOutput()
  // A phone routes its sound to an attached USB device.
  const followMixer = ({ isPlugged }) => audioOutput.setUsbConnected(isPlugged)
  followMixer(audioInput.state.get())
  audioInput.state.subscribe(followMixer)

  return { audioOutput, nowPlaying: createFakeNowPlaying(), carDisplay: createFakeCarDisplay() }
}
