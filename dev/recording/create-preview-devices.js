import { createFakeRecordingDevices } from './fake-devices.js'

export function createRecordingPreviewDevices ({ clock }) {
  return createFakeRecordingDevices({ clock })
}
