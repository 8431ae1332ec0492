import { createFakeRecordingDevices } from './fake-devices.js'

export function createRecordingPreviewDevices ({ clock, platform }) {
  return createFakeRecordingDevices({ clock, canSelectChannels: platform === 'ios' })
}
