import { mergeDevices } from '#app/common/merge-devices.js'
import { createFakeNetwork } from '#dev/fakes/fake-network.js'
import { createFakeSystem } from '#dev/fakes/fake-system.js'
import { createManualClock } from '#dev/fakes/manual-clock.js'
import { createAccountTestDevices } from './devices/account.js'
import { createMediaTestDevices } from './devices/media.js'
import { createPlayerTestDevices } from './devices/player.js'
import { createPublishingTestDevices } from './devices/publishing.js'
import { createRecordingTestDevices } from './devices/recording.js'
import { MEDIA_STORE_METHODS, STORAGE_METHODS, addFaultInjection } from './fault-injection.js'
import { createMemoryMediaStore } from './memory-media-store.js'
import { createMemoryStorage } from './memory-storage.js'

const DEVICE_FACTORIES = [
  createAccountTestDevices, createRecordingTestDevices, createPlayerTestDevices, createMediaTestDevices, createPublishingTestDevices
]

/** Every device of the app as an in-memory fake. `overrides` replace base devices or set options such as `isSignedIn`. */
export function createTestDevices (overrides = {}) {
  const base = {
    isSignedIn: true,
    platform: 'ios',
    clock: createManualClock(),
    deviceStorage: addFaultInjection(createMemoryStorage(), STORAGE_METHODS),
    mediaStore: addFaultInjection(createMemoryMediaStore(), MEDIA_STORE_METHODS),
    network: createFakeNetwork(),
    ...createFakeSystem(),
    ...overrides
  }
  return mergeDevices(base, DEVICE_FACTORIES)
}
