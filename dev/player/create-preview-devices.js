import { createFakeCarDisplay } from './fake-car-display.js'
import { createFakeNowPlaying } from './fake-now-playing.js'
import { createWebAudioOutput } from './web-audio-output.js'

export function createPlayerPreviewDevices () {
  return { audioOutput: createWebAudioOutput(), nowPlaying: createFakeNowPlaying(), carDisplay: createFakeCarDisplay() }
}
