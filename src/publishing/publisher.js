import { UserError } from '#app/common/errors.js'
import { REDIRECT_URI, createAuthorizationRequest, readAuthorizationCode } from './authorization.js'
import { TemporaryError, TokenRefusedError } from './publish-errors.js'
import { createServiceTokens } from './service-tokens.js'

/** A multiple of 256 KiB, as Content-Range services require, and a quarter of a function's request limit. */
export const CHUNK_BYTES = 8 * 1024 * 1024

const CALL_TIMEOUT_MS = 30e3
const CHUNK_TIMEOUT_MS = 300e3

/**
 * The outside services. A method rejects with TemporaryError when a later attempt can succeed,
 * with TokenRefusedError when the user must sign in again, and otherwise with a UserError.
 *
 * @typedef {object} Publisher
 * @property {() => Promise<object[]>} listServices The configured services with their formats and limits.
 * @property {({ service, connection }) => Promise<{ accountLabel: string }>} connect Signs in and stores the tokens under `connection.tokenRef`.
 * @property {({ connection }) => Promise<{ isRevoked: boolean }>} disconnect Deletes the tokens and asks the service to revoke them.
 * @property {({ connection, uploadId, file, details, signal, onProgress }) => Promise<void>} upload
 *   Sends what the service lacks of `file` (`{ path, name, mimeType, sizeBytes, version }`), and awaits `onProgress(fraction)` between chunks.
 *   One `uploadId` is published at most once.
 * @property {({ connection, uploadId, signal }) => Promise<{ state: 'processing'|'done'|'failed', url?: string, reason?: string }>} getStatus
 * @property {({ connection, uploadId }) => Promise<{ isComplete: boolean }>} discard Removes the upload unless it is complete.
 * @property {({ connection }) => Promise<{ id: string, title: string, startsAt?: string }[]>} listLiveEvents
 * @property {({ connection, eventId }) => Promise<{ url: string, streamKey: string }>} getLiveIngest
 */

/**
 * OAuth 2 and resumable uploads through the functions.
 * `runWithRequestBody(bytes, send)` calls `send(body)` with the chunk in the form that the platform's `fetch` sends most cheaply.
 * @returns {Publisher}
 */
export function createPublisher ({ api, secureStore, signInPrompt, mediaStore, runWithRequestBody = (bytes, send) => send(bytes) }) {
  const tokens = createServiceTokens({
    secureStore,
    requestRefresh: ({ connection, refreshToken }) => callFunction('refreshServiceTokens', { body: { serviceId: connection.service, refreshToken } })
  })

  async function callFunction (name, request) {
    try {
      return await api.callFunction(name, { timeoutMs: CALL_TIMEOUT_MS, ...request })
    } catch (error) {
      if (error.details?.reason === 'token-refused') throw new TokenRefusedError(error.message)
      if (error.isTransient) throw new TemporaryError(error.message, error.details)
      throw error
    }
  }

  function callWithToken (name, connection, request) {
    return tokens.runWithAccessToken(connection, accessToken => callFunction(name, { ...request, headers: { 'X-Service-Token': accessToken } }))
  }

  function callService (name, { connection, signal, ...fields }) {
    return callWithToken(name, connection, { body: { serviceId: connection.service, ...fields }, signal })
  }

  async function connect ({ service, connection }) {
    const { url, state, codeVerifier } = createAuthorizationRequest(service.authorizationUrl)
    const redirectUrl = await signInPrompt.open({ service, url })
    const code = readAuthorizationCode({ redirectUrl, state })
    const { accountLabel, ...newTokens } = await callFunction('connectService', { body: { serviceId: service.id, code, codeVerifier, redirectUri: REDIRECT_URI } })
    await tokens.saveTokens(connection, newTokens)
    return { accountLabel }
  }

  async function disconnect ({ connection }) {
    const removedTokens = await tokens.takeTokens(connection)
    if (!removedTokens) return { isRevoked: true }
    const body = { serviceId: connection.service, token: removedTokens.refreshToken ?? removedTokens.accessToken }
    return callFunction('revokeServiceToken', { body }).then(() => ({ isRevoked: true }), () => ({ isRevoked: false }))
  }

  async function readChunk (file, offset) {
    const length = Math.min(CHUNK_BYTES, file.sizeBytes - offset)
    const bytes = await mediaStore.read(file.path, offset, length)
    if (bytes.length !== length) throw new UserError('The file changed during the upload. Retry to send it again.')
    return bytes
  }

  async function upload ({ connection, uploadId, file, details, signal, onProgress }) {
    const metadata = { ...details, filename: file.name, filetype: file.mimeType }
    let position = await callService('openUpload', { connection, signal, uploadId, sizeBytes: file.sizeBytes, fileVersion: file.version, metadata })
    while (!position.isComplete) {
      await onProgress(position.offset / file.sizeBytes)
      const query = { serviceId: connection.service, uploadId, offset: position.offset }
      const sendChunk = bytes => callWithToken('sendUploadChunk', connection, { bytes, query, timeoutMs: CHUNK_TIMEOUT_MS, signal })
      position = await runWithRequestBody(await readChunk(file, position.offset), sendChunk)
    }
  }

  return {
    connect,
    disconnect,
    upload,
    listServices: async () => (await callFunction('listServices')).services,
    getStatus: request => callService('getUploadStatus', request),
    discard: request => callService('discardUpload', request),
    listLiveEvents: async request => (await callService('listLiveEvents', request)).events,
    getLiveIngest: request => callService('getLiveIngest', request)
  }
}
