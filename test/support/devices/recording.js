import { createFakeRecordingDevices } from '#dev/recording/fake-devices.js'

export function createRecordingTestDevices ({ clock }) {
  return createFakeRecordingDevices({ clock })
}
