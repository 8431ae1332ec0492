import { createManualClock } from '#dev/fakes/manual-clock.js'
import { launchCore } from '#dev/fakes/node-core.js'
import { MEDIA_STORE_METHODS, STORAGE_METHODS, addFaultInjection } from './fault-injection.js'
import { createMemoryMediaStore } from './memory-media-store.js'
import { createMemoryStorage } from './memory-storage.js'

/** The core services on in-memory fakes. Pass an earlier result to simulate a restart with the same data. */
export function launchMemoryCore ({
  deviceStorage = addFaultInjection(createMemoryStorage(), STORAGE_METHODS),
  mediaStore = addFaultInjection(createMemoryMediaStore(), MEDIA_STORE_METHODS),
  clock = createManualClock()
} = {}) {
  return launchCore({ deviceStorage, mediaStore, clock })
}
