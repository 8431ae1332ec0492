import path from 'node:path'
import { createSystemClock } from '#app/common/clock.js'
import { createCoreServices } from '#app/core-services.js'
import { createStore } from '#app/store/create-store.js'
import { createDiskMediaStore } from '#cli/node/disk-media-store.js'
import { createDiskStorage } from './disk-storage.js'

/** The core services with their records loaded, as after a launch. */
export async function launchCore ({ deviceStorage, mediaStore, clock, accountKey = 'local' }) {
  const store = createStore()
  const core = createCoreServices({ store, deviceStorage, mediaStore, accountKey })
  await core.temporaryFiles.removeAll()
  await core.settings.activate()
  await core.library.activate()
  return { store, clock, deviceStorage, mediaStore, ...core }
}

/** `launchCore` with records and files in `directory`. */
export function launchDiskCore ({ directory, clock = createSystemClock() }) {
  return launchCore({
    deviceStorage: createDiskStorage({ directory: path.join(directory, 'records') }),
    mediaStore: createDiskMediaStore({ rootDirectory: directory }),
    clock
  })
}
