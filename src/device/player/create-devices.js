import { DeviceEventEmitter, NativeEventEmitter, NativeModules } from 'react-native'
import { AudioContext, AudioManager, PlaybackNotificationManager } from 'react-native-audio-api'
import { createAudioRoute } from '../recording/audio-route.js'
import { createAudioOutput } from './audio-output.js'
import { createCarDisplay } from './car-display.js'
import { createNowPlaying } from './now-playing.js'

export function createPlayerDevices ({ platform }) {
  return {
    audioOutput: createAudioOutput({
      audioApi: { AudioContext, AudioManager },
      audioRoute: createAudioRoute({ nativeModule: NativeModules.AudioRoute, eventEmitter: DeviceEventEmitter }),
      platform
    }),
    nowPlaying: createNowPlaying({ notificationManager: PlaybackNotificationManager }),
    carDisplay: createCarDisplay({ nativeModule: NativeModules.CarDisplay, events: new NativeEventEmitter(NativeModules.CarDisplay), platform })
  }
}
