import { createFakeRecordingDevices } from '#dev/recording/fake-devices.js'

export function createRecordingTestDevices ({ clock, platform }) {
  return createFakeRecordingDevices({ clock, canSelectChannels: platform === 'ios' })
}
