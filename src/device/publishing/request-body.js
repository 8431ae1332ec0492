/**
 * React Native's `fetch` copies a typed array, and then turns it into `{ base64 }` with a JavaScript loop that blocks
 * the thread for each 8 MiB chunk. It passes an object of that shape to the native side unchanged, so a native encoder does the work.
 */
export function createRequestBodyEncoder ({ fromByteArray }) {
  return bytes => ({ base64: fromByteArray(bytes) })
}
