import { HttpsError } from 'firebase-functions/https'
import { z } from 'zod'
import { defineEndpoint } from '../http/endpoint.js'
import { enforceRateLimit } from '../http/rate-limit.js'
import { createTrackIdHandlers } from './handlers.js'
import { MAX_TAG_LENGTH, RATE_LIMITS } from './limits.js'
import { firestoreReferenceStore } from './reference-store.js'

const handlers = createTrackIdHandlers({ referenceStore: firestoreReferenceStore })

function defineTrackIdEndpoint (name, { options, schema, hasAudio = false }) {
  async function handler ({ uid, body, request }) {
    if (hasAudio && !request.is('application/octet-stream')) {
      throw new HttpsError('invalid-argument', 'the request body must be mu-law audio of type application/octet-stream')
    }
    await enforceRateLimit({ name, key: uid, ...RATE_LIMITS[name] })
    return handlers[name]({ uid, body, bytes: request.rawBody })
  }
  return defineEndpoint({ options, schema, handler })
}

// Fingerprinting and matching occupy the processor, so an instance takes one such request at a time.
export const identifyExcerpt = defineTrackIdEndpoint('identifyExcerpt', {
  options: { memory: '2GiB', concurrency: 1, timeoutSeconds: 240 },
  hasAudio: true
})

export const addReferenceTrack = defineTrackIdEndpoint('addReferenceTrack', {
  options: { memory: '1GiB', concurrency: 1, timeoutSeconds: 120 },
  schema: z.object({ artist: z.string().trim().max(MAX_TAG_LENGTH).default(''), title: z.string().trim().min(1).max(MAX_TAG_LENGTH) }),
  hasAudio: true
})

export const listReferenceTracks = defineTrackIdEndpoint('listReferenceTracks', { options: { memory: '512MiB' } })

export const removeReferenceTrack = defineTrackIdEndpoint('removeReferenceTrack', {
  schema: z.object({ id: z.string().regex(/^[0-9a-f]{24}$/) })
})
