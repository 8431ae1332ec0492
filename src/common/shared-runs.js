import { CancelledError, throwIfCancelled } from '#app/common/errors.js'

/** Runs one operation per key at a time. Later callers join it, and it is cancelled only when every caller has cancelled. */
export function createSharedRuns () {
  const runs = new Map()

  function startRun (key, operation) {
    const abortController = new AbortController()
    const callers = new Set()
    const onProgress = progress => callers.forEach(caller => caller.onProgress?.(progress))
    const result = Promise.resolve()
      .then(() => operation({ signal: abortController.signal, onProgress }))
      .finally(() => runs.delete(key))
    runs.set(key, { abortController, callers, result })
  }

  /** The last caller to cancel waits for the operation to stop, so that its files are gone by then. */
  function joinRun ({ abortController, callers, result }, caller) {
    return new Promise((resolve, reject) => {
      function handleAbort () {
        callers.delete(caller)
        if (callers.size > 0) reject(new CancelledError())
        else abortController.abort()
      }
      callers.add(caller)
      caller.signal?.addEventListener('abort', handleAbort)
      result.then(resolve, reject).finally(() => caller.signal?.removeEventListener('abort', handleAbort))
    })
  }

  async function run (key, { signal, onProgress }, operation) {
    while (runs.get(key)?.abortController.signal.aborted) await Promise.allSettled([runs.get(key).result])
    throwIfCancelled(signal)
    if (!runs.has(key)) startRun(key, operation)
    return joinRun(runs.get(key), { signal, onProgress })
  }

  return { run }
}
