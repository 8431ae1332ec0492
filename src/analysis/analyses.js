import { throwIfCancelled } from '#app/common/errors.js'
import { createSharedRuns } from '#app/common/shared-runs.js'
import { getSessionDirectory } from '#app/library/session-record.js'
import { openAnalysis } from './analysis.js'

/** Opens analyses. Callers of the same path share one rebuild, which stops when the last of them cancels. */
export function createAnalyses ({ mediaStore, library }) {
  const runs = createSharedRuns()
  const requests = new Set()

  async function open (audioPath, { signal, onProgress } = {}) {
    throwIfCancelled(signal)
    const abortController = new AbortController()
    const cancel = () => abortController.abort()
    const result = runs.run(audioPath, { signal: abortController.signal, onProgress }, options => openAnalysis({ mediaStore, audioPath, ...options }))
    const request = { audioPath, cancel, result }
    requests.add(request)
    signal?.addEventListener('abort', cancel)
    try {
      return await result
    } finally {
      requests.delete(request)
      signal?.removeEventListener('abort', cancel)
    }
  }

  async function cancelRequests (pathPrefix) {
    const matches = [...requests].filter(request => request.audioPath.startsWith(pathPrefix))
    for (const request of matches) request.cancel()
    await Promise.allSettled(matches.map(request => request.result))
  }

  // A page written after the deletion would create the Session's directory again.
  library.addDeleteHook({ release: session => cancelRequests(`${getSessionDirectory(session)}/`) })

  return { open, dispose: () => cancelRequests('') }
}
