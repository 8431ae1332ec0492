import { createFakeAudioOutput } from '#dev/player/fake-audio-output.js'
import { createFakeCarDisplay } from '#dev/player/fake-car-display.js'
import { createFakeNowPlaying } from '#dev/player/fake-now-playing.js'

export function createPlayerTestDevices () {
  return { audioOutput: createFakeAudioOutput(), nowPlaying: createFakeNowPlaying(), carDisplay: createFakeCarDisplay() }
}
