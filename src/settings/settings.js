import { UserError } from '#app/common/errors.js'
import { selectSettings, settingsChanged } from '#app/store/settings-slice.js'
import { loadRecord, serializeRecord } from '#app/store/stored-record.js'

const STORAGE_KEY = 'settings'

/** The account's preferences. Read them with `selectSettings`. */
export function createSettings ({ store, storage }) {
  return {
    async activate () {
      store.dispatch(settingsChanged(await loadRecord({ storage, key: STORAGE_KEY })))
    },

    async update (changes) {
      store.dispatch(settingsChanged(changes))
      try {
        await storage.setItem(STORAGE_KEY, serializeRecord(selectSettings(store.getState())))
      } catch (cause) {
        throw new UserError('That setting could not be saved. Free up some space and try again.', { cause })
      }
    }
  }
}
