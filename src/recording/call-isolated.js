/** Calls `listener(value)` and logs its failure, so that a page, the camera or a live stream cannot break a recording. */
export async function callIsolated (listener, value) {
  try {
    await listener(value)
  } catch (error) {
    console.error('A recording listener failed', error)
  }
}
