import { ApiError } from '#app/api/api-error.js'
import { createTrackIdHandlers } from '../../functions/track-id/handlers.js'
import { createMemoryReferenceStore } from './memory-reference-store.js'

/** An Api that runs the Track ID functions in this process, for one account. */
export function createLocalTrackIdApi () {
  const handlers = createTrackIdHandlers({ referenceStore: createMemoryReferenceStore() })

  return {
    async callFunction (name, { body, query, bytes } = {}) {
      try {
        return await handlers[name]({ uid: 'local', body: body ?? query, bytes })
      } catch (error) {
        throw error.httpErrorCode ? new ApiError(error.message, { code: error.code }) : error
      }
    }
  }
}
