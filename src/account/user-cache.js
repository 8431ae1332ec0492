import { selectLatestTimeMs, selectUser, signedOut, timeObserved, userLoaded } from '#app/store/account-slice.js'
import { loadRecord, serializeRecord } from '#app/store/stored-record.js'
import { getAccountKey } from './email.js'

export const USER_STORAGE_KEY = 'signed-in-user'
const TICK_INTERVAL_MS = 60000

/** Keeps the User record and the latest time seen in the store and on the phone, so that the app launches offline. */
export function createUserCache ({ store, deviceStorage, clock }) {
  let lastTickMs = 0
  let cancelTick = null

  async function saveState () {
    const state = store.getState()
    const record = { user: selectUser(state), latestTimeMs: selectLatestTimeMs(state) }
    // The next tick repeats a failed write.
    await deviceStorage.setItem(USER_STORAGE_KEY, serializeRecord(record)).catch(() => {})
  }

  function stopTicking () {
    cancelTick?.()
  }

  function scheduleTick () {
    stopTicking()
    lastTickMs = clock.getMonotonicMs()
    cancelTick = clock.schedule(advanceTime, TICK_INTERVAL_MS)
  }

  // Monotonic time keeps the trial running while the wall clock is set back.
  function advanceTime () {
    const elapsedMs = Math.round(clock.getMonotonicMs() - lastTickMs)
    store.dispatch(timeObserved(Math.max(clock.getTimeMs(), selectLatestTimeMs(store.getState()) + elapsedMs)))
    scheduleTick()
    saveState()
  }

  /** `timeMs` replaces the latest time seen, so the server's time undoes a clock that was set forward by mistake. */
  function setUser ({ user, timeMs }) {
    store.dispatch(userLoaded({ user, accountKey: getAccountKey(user.email), latestTimeMs: Math.max(timeMs, clock.getTimeMs()) }))
    scheduleTick()
    return saveState()
  }

  return {
    setUser,
    dispose: stopTicking,

    async load () {
      const record = await loadRecord({ storage: deviceStorage, key: USER_STORAGE_KEY }).catch(() => null)
      if (record?.user?.email) await setUser({ user: record.user, timeMs: record.latestTimeMs })
      else store.dispatch(signedOut())
    },

    async clear () {
      stopTicking()
      await deviceStorage.removeItem(USER_STORAGE_KEY).catch(error => {
        scheduleTick()
        throw error
      })
      store.dispatch(signedOut())
    }
  }
}
