import { UserError } from '#app/common/errors.js'

/**
 * React Native's `fetch` encodes a typed array as base64 in JavaScript, which blocks the thread for seconds at 8 MiB.
 * It reads a `{ uri }` body natively, so each chunk is sent from a temporary file.
 */
export function createFileBodyRunner ({ mediaStore, temporaryFiles }) {
  return function runWithRequestBody (bytes, send) {
    return temporaryFiles.runInDirectory(async directory => {
      const chunkPath = `${directory}/chunk.bin`
      try {
        await mediaStore.write(chunkPath, 0, bytes)
      } catch (cause) {
        throw new UserError('This phone has no room to prepare the upload. Free up some space and retry.', { code: 'save-failed', cause })
      }
      return send({ uri: mediaStore.getUri(chunkPath) })
    })
  }
}
