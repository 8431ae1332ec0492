import { createId } from '#app/common/create-id.js'
import { taskEnded, taskProgressed, taskStarted } from '#app/store/tasks-slice.js'

/** Long work that outlives its page. The store lists each running task with its progress. */
export function createTasks ({ store }) {
  const runningTasks = new Map()

  /**
   * Settles as `operation({ signal, onProgress })` does. `onProgress` takes 0 to 1.
   * `label` is shown to the user, for example "Rendering master".
   */
  function run ({ kind, sessionId = null, label, operation }) {
    const id = createId()
    const abortController = new AbortController()
    let reportedProgress = 0

    function onProgress (exactProgress) {
      const progress = Math.floor(exactProgress * 100) / 100
      if (progress === reportedProgress) return
      reportedProgress = progress
      store.dispatch(taskProgressed({ id, progress }))
    }

    const result = Promise.resolve()
      .then(() => operation({ signal: abortController.signal, onProgress }))
      .finally(() => {
        runningTasks.delete(id)
        store.dispatch(taskEnded(id))
      })
    runningTasks.set(id, { id, sessionId, abortController, result })
    store.dispatch(taskStarted({ id, kind, sessionId, label }))
    return result
  }

  /** Resolves when the matching tasks have stopped. */
  async function cancelMatching (isMatch) {
    const matches = [...runningTasks.values()].filter(isMatch)
    for (const task of matches) task.abortController.abort()
    await Promise.allSettled(matches.map(task => task.result))
  }

  return {
    run,
    isRunningForSession: sessionId => [...runningTasks.values()].some(task => task.sessionId === sessionId),
    cancel: id => cancelMatching(task => task.id === id),
    cancelForSession: sessionId => cancelMatching(task => task.sessionId === sessionId),
    dispose: () => cancelMatching(() => true)
  }
}
