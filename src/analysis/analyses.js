import { createEmitter } from '#app/common/emitter.js'
import { CancelledError, throwIfCancelled } from '#app/common/errors.js'
import { getSessionDirectory } from '#app/library/session-record.js'
import { openAnalysis } from './analysis.js'

/** Opens analyses. Callers of the same path share one rebuild, which stops when the last of them cancels. */
export function createAnalyses ({ mediaStore, library }) {
  const requests = new Set()

  function startRequest (audioPath) {
    const request = { audioPath, abortController: new AbortController(), progress: createEmitter(), callerCount: 0 }
    request.result = openAnalysis({ mediaStore, audioPath, signal: request.abortController.signal, onProgress: request.progress.emit })
      .finally(() => requests.delete(request))
    requests.add(request)
    return request
  }

  function open (audioPath, { signal, onProgress } = {}) {
    return new Promise((resolve, reject) => {
      throwIfCancelled(signal)
      const request = [...requests].find(other => other.audioPath === audioPath && !other.abortController.signal.aborted) ?? startRequest(audioPath)
      const unsubscribe = request.progress.subscribe(progress => onProgress?.(progress))
      request.callerCount++

      function handleAbort () {
        unsubscribe()
        if (--request.callerCount === 0) request.abortController.abort()
        reject(new CancelledError())
      }
      signal?.addEventListener('abort', handleAbort)
      request.result.finally(() => signal?.removeEventListener('abort', handleAbort)).then(resolve, reject)
    })
  }

  async function cancelRequests (pathPrefix) {
    const matches = [...requests].filter(request => request.audioPath.startsWith(pathPrefix))
    for (const request of matches) request.abortController.abort()
    await Promise.allSettled(matches.map(request => request.result))
  }

  // A page written after the deletion would create the Session's directory again.
  library.addDeleteHook({ release: session => cancelRequests(`${getSessionDirectory(session)}/`) })

  return { open, dispose: () => cancelRequests('') }
}
