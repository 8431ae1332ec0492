import pLimit from 'p-limit'
import { composeAccount } from './account/compose.js'
import { createEmitter } from './common/emitter.js'
import { createObservable } from './common/observable.js'
import { shareKeepAwake } from './common/shared-keep-awake.js'
import { createAccountStorage, getAccountDirectory } from './core-services.js'
import { openAccountServices } from './services.js'
import { selectAccountKey } from './store/account-slice.js'
import { accountDataCleared, createStore } from './store/create-store.js'
import { networkChanged } from './store/network-slice.js'
import { observeStore } from './store/observe-store.js'
import { selectTasks } from './store/tasks-slice.js'

const CLOSED_SCOPE = { status: 'closed' }

/**
 * Starts the app on `devices`, outside React, so that no page change or render error stops a controller.
 * `accountScope` is an observable of `{ status: 'closed'|'open'|'failed', accountKey, services }`.
 */
export function startApplication (devices) {
  const store = createStore()
  const accountScope = createObservable(CLOSED_SCOPE)
  const runSerially = pLimit(1)
  const keepAwake = shareKeepAwake(devices.keepAwake)
  const appServices = { ...devices, store, keepAwake, notices: createEmitter(), eraseAccountData, ...composeAccount({ ...devices, store }) }

  async function closeAccount () {
    const { dispose } = accountScope.get()
    accountScope.set(CLOSED_SCOPE)
    await dispose?.()
    store.dispatch(accountDataCleared())
  }

  /** Opens the services of whichever account is signed in now. */
  function synchronizeAccount () {
    return runSerially(async () => {
      const accountKey = selectAccountKey(store.getState())
      if (accountKey === accountScope.get().accountKey) return
      await closeAccount()
      if (!accountKey) return
      try {
        accountScope.set({ status: 'open', accountKey, ...await openAccountServices({ appServices, accountKey }) })
      } catch (error) {
        console.error(error)
        accountScope.set({ status: 'failed' })
      }
    })
  }

  /** Removes every file and record of the account from this phone. */
  function eraseAccountData (accountKey) {
    return runSerially(async () => {
      if (accountScope.get().accountKey === accountKey) await closeAccount()
      const storage = createAccountStorage({ storage: devices.deviceStorage, accountKey })
      await devices.mediaStore.remove(getAccountDirectory(accountKey))
      await storage.removeMany(await storage.getAllKeys())
    })
  }

  devices.network.subscribe(state => store.dispatch(networkChanged(state)))
  observeStore(store, selectAccountKey, synchronizeAccount)
  // iOS suspends the app when the phone locks itself, which would pause a render or an import.
  observeStore(store, state => selectTasks(state).length > 0, hasTasks => hasTasks ? keepAwake.activate() : keepAwake.deactivate())
  appServices.account.activate()

  async function stop () {
    await runSerially(closeAccount)
    await appServices.account.dispose()
  }

  return { appServices, accountScope, retryAccount: synchronizeAccount, stop }
}
