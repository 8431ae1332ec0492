import { composeAccount } from '#app/account/compose.js'
import { createEmitter } from '#app/common/emitter.js'
import { composePurchase } from '#app/purchase/compose.js'
import { createStore } from '#app/store/create-store.js'
import { networkChanged } from '#app/store/network-slice.js'
import { createFakeNetwork } from '#dev/fakes/fake-network.js'
import { createManualClock } from '#dev/fakes/manual-clock.js'
import { createAccountTestDevices } from '#test/support/devices/account.js'
import { STORAGE_METHODS, addFaultInjection } from '#test/support/fault-injection.js'
import { createMemoryStorage } from '#test/support/memory-storage.js'

export function createDevices (options) {
  const base = {
    clock: createManualClock(),
    deviceStorage: addFaultInjection(createMemoryStorage(), STORAGE_METHODS),
    network: createFakeNetwork(),
    platform: 'ios'
  }
  return { ...base, ...createAccountTestDevices({ ...base, ...options }) }
}

/** Launches the account and purchase controllers on `devices`. `relaunch()` starts them again with a new store. */
export async function launchAccount (devices = createDevices(), { store = createStore() } = {}) {
  devices.network.subscribe(state => store.dispatch(networkChanged(state)))
  const notices = createEmitter()
  const { api, account } = composeAccount({ store, ...devices })
  const { purchase } = composePurchase({ store, api, account, notices, ...devices })
  await account.activate()
  await purchase.activate()
  await devices.clock.advance(0)

  return {
    ...devices,
    account,
    purchase,
    notices,
    select: selector => selector(store.getState()),
    async relaunch () {
      await purchase.dispose()
      await account.dispose()
      return launchAccount(devices)
    }
  }
}
