import { createEmitter } from './common/emitter.js'
import { createTemporaryFiles } from './files/temporary-files.js'
import { createLibrary } from './library/library.js'
import { createSettings } from './settings/settings.js'
import { createScopedStorage } from './store/scoped-storage.js'
import { createTasks } from './tasks/tasks.js'

export const getAccountDirectory = accountKey => `accounts/${accountKey}`

export const createAccountStorage = ({ storage, accountKey }) => createScopedStorage({ storage, prefix: `account/${accountKey}/` })

/** The services that every domain builds on. They see only the records and files of `accountKey`. */
export function createCoreServices ({ store, deviceStorage, mediaStore, accountKey, notices = createEmitter() }) {
  const storage = createAccountStorage({ storage: deviceStorage, accountKey })
  const tasks = createTasks({ store })

  return {
    accountKey,
    storage,
    /** Emits `{ tone: 'info'|'success'|'error', message }` for a flash message. */
    notices,
    temporaryFiles: createTemporaryFiles({ mediaStore }),
    settings: createSettings({ store, storage }),
    library: createLibrary({ store, storage, mediaStore, tasks, accountDirectory: getAccountDirectory(accountKey) }),
    tasks
  }
}
