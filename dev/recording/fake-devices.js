import { createFakeMotionSensor } from './fake-motion-sensor.js'
import { createSimulatedMixer } from './simulated-mixer.js'

function createFakeBackgroundService () {
  const service = {
    isRunning: false,
    start: async () => { service.isRunning = true },
    stop: async () => { service.isRunning = false }
  }
  return service
}

/** The devices of the recording domain. `mixerOptions` go to the simulated mixer. */
export function createFakeRecordingDevices (mixerOptions) {
  return {
    audioInput: createSimulatedMixer(mixerOptions),
    motionSensor: createFakeMotionSensor(),
    backgroundService: createFakeBackgroundService()
  }
}
