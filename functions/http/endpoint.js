import * as logger from 'firebase-functions/logger'
import { HttpsError, onRequest } from 'firebase-functions/https'
import { auth, firestore, getUserDocument } from '../firebase.js'

const DEFAULT_OPTIONS = { invoker: 'public', maxInstances: 20 }

const REFUSED_TOKEN_CODES = new Set([
  'auth/argument-error', 'auth/id-token-expired', 'auth/id-token-revoked', 'auth/user-disabled', 'auth/user-not-found'
])

function createSignInError (details) {
  return new HttpsError('unauthenticated', 'Your sign-in has expired. Sign in again from Settings.', details)
}

async function authenticateRequest (request) {
  const idToken = request.get('Authorization')?.match(/^Bearer (\S+)$/)?.[1]
  if (!idToken) throw createSignInError()
  try {
    // Without the revocation check, a deleted account could write data for the hour that its token remains valid.
    const { uid, email } = await auth.verifyIdToken(idToken, true)
    return { uid, email }
  } catch (error) {
    if (!REFUSED_TOKEN_CODES.has(error.code)) throw error
    throw createSignInError({ isAccountDeleted: error.code === 'auth/user-not-found' })
  }
}

// A request that passed the guard just before its account was deleted can write after the deletion has finished.
async function removeOrphanedData (uid) {
  try {
    const user = await getUserDocument(uid).get()
    if (!user.exists) await firestore.recursiveDelete(user.ref)
  } catch (error) {
    logger.error('Removal of orphaned user data failed', { code: error.code })
  }
}

function readParameters (request) {
  if (!request.is('application/octet-stream')) return request.body
  return Object.fromEntries(new URLSearchParams(request.get('X-Query')))
}

function parseBody (request, schema) {
  if (!schema) return {}
  const result = schema.safeParse(readParameters(request))
  if (result.success) return result.data
  const issues = result.error.issues.map(({ path, message }) => ({ path: path.join('.'), message }))
  throw new HttpsError('invalid-argument', 'Boothtape could not accept that. Check what you entered and try again.', { issues })
}

function sendError (response, error) {
  if (!(error instanceof HttpsError)) {
    logger.error('Unhandled error in endpoint handler', error)
    return sendError(response, new HttpsError('internal', 'Something went wrong on our side. Try again in a moment.'))
  }
  const { code, message, details } = error
  response.status(error.httpErrorCode.status).json({ error: { code, message, details } })
}

function createEndpoint ({ options, schema, handler, identifyCaller }) {
  return onRequest({ ...DEFAULT_OPTIONS, ...options }, async (request, response) => {
    try {
      if (request.method !== 'POST') throw new HttpsError('invalid-argument', `method must be POST, received ${request.method}`)
      const caller = await identifyCaller(request)
      response.json(await handler({ ...caller, body: parseBody(request, schema), request }) ?? {})
    } catch (error) {
      sendError(response, error)
    }
  })
}

/**
 * A POST function for signed-in users. `handler({ uid, email, body, request })` returns the JSON response, or throws
 * an HttpsError whose message the app shows. `body` is the output of the zod `schema`, which reads the JSON body or,
 * for an `application/octet-stream` request, the `X-Query` header; the bytes are then in `request.rawBody`.
 */
export function defineEndpoint ({ options, schema, handler }) {
  async function handleCall (call) {
    try {
      return await handler(call)
    } finally {
      await removeOrphanedData(call.uid)
    }
  }
  return createEndpoint({ options, schema, handler: handleCall, identifyCaller: authenticateRequest })
}

/** `defineEndpoint` without the ID-token guard, for the two functions that sign a user in. */
export function defineSignInEndpoint ({ options, schema, handler }) {
  return createEndpoint({ options, schema, handler, identifyCaller: () => ({}) })
}
