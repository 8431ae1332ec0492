import pLimit from 'p-limit'
import { CancelledError, UserError, throwIfCancelled } from '#app/common/errors.js'
import { createObservable } from '#app/common/observable.js'

/**
 * A TitleRenderer that has a mounted view draw the picture. The view watches `pendingSnapshot`, which is null or
 * `{ picture, complete(base64) }`, and completes it with a PNG, or with undefined when the snapshot failed.
 */
export function createSnapshotTitleRenderer ({ colors, mediaStore, decodeBase64 }) {
  const pendingSnapshot = createObservable(null)
  const runSerially = pLimit(1)

  async function takeSnapshot ({ picture, signal }) {
    throwIfCancelled(signal)
    let handleAbort
    try {
      return await new Promise((resolve, reject) => {
        handleAbort = () => reject(new CancelledError())
        signal?.addEventListener('abort', handleAbort)
        pendingSnapshot.set({ picture, complete: resolve })
      })
    } finally {
      signal?.removeEventListener('abort', handleAbort)
      pendingSnapshot.set(null)
    }
  }

  async function renderPicture ({ picture, path, signal }) {
    const base64 = await runSerially(takeSnapshot, { picture, signal })
    if (!base64) throw new UserError('The title card could not be drawn. Try again with Boothtape on screen.', { code: 'title-card-failed' })
    await mediaStore.remove(path)
    await mediaStore.write(path, 0, decodeBase64(base64))
  }

  return { colors, renderPicture, pendingSnapshot }
}
