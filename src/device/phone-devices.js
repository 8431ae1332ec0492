import { mergeDevices } from '#app/common/merge-devices.js'
import { createMediaDevices } from './media/create-devices.js'
import { createPlayerDevices } from './player/create-devices.js'
import { createPublishingDevices } from './publishing/create-devices.js'
import { createRecordingDevices } from './recording/create-devices.js'
import { createSystemDevices } from './system/create-devices.js'

/** Every adapter of the phone. The entry point supplies `createAccountDevices`, which decides the server and the store. */
export function createPhoneDevices (createAccountDevices) {
  return mergeDevices(createSystemDevices(), [
    createAccountDevices, createRecordingDevices, createPlayerDevices, createMediaDevices, createPublishingDevices
  ])
}
