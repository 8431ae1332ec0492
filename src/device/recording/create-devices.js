import { DeviceEventEmitter, NativeModules } from 'react-native'
import { AudioManager, AudioRecorder, RecordingNotificationManager } from 'react-native-audio-api'
import { accelerometer, setUpdateIntervalForType } from 'react-native-sensors'
import { createAudioInput } from './audio-input.js'
import { createAudioRoute } from './audio-route.js'
import { createBackgroundService } from './background-service.js'
import { createMotionSensor } from './motion-sensor.js'

export function createRecordingDevices ({ platform }) {
  const audioApi = { AudioManager, AudioRecorder, RecordingNotificationManager }
  const audioRoute = createAudioRoute({ nativeModule: NativeModules.AudioRoute, eventEmitter: DeviceEventEmitter })

  return {
    audioInput: createAudioInput({ audioApi, audioRoute, platform }),
    motionSensor: createMotionSensor({ sensors: { accelerometer, setUpdateIntervalForType }, platform }),
    backgroundService: createBackgroundService({ audioApi, platform })
  }
}
