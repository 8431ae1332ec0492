import { createId } from '#app/common/create-id.js'

export const TEMPORARY_ROOT = 'tmp'

/** Every unfinished file lives under one directory, which is emptied at launch. */
export function createTemporaryFiles ({ mediaStore }) {
  /** The directory stays until the next launch, unless the caller removes it. */
  async function createDirectory () {
    const directory = `${TEMPORARY_ROOT}/${createId()}`
    await mediaStore.createDirectory(directory)
    return directory
  }

  /** Calls `operation(directory)` and then removes the directory. Move the finished files out of it. */
  async function runInDirectory (operation) {
    const directory = await createDirectory()
    try {
      return await operation(directory)
    } finally {
      await removeIgnoringFailure(directory)
    }
  }

  // The next launch retries a failed removal, so it must not replace the result of the operation.
  function removeIgnoringFailure (directory) {
    return mediaStore.remove(directory).catch(() => {})
  }

  return { createDirectory, runInDirectory, removeAll: () => removeIgnoringFailure(TEMPORARY_ROOT) }
}
