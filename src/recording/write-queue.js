import { concatBytes } from '@noble/hashes/utils.js'
import { BYTES_PER_SECOND } from '#app/audio/format.js'

// A kill loses the queue, so it is written often enough to keep that loss well under one second.
const MIN_WRITE_BYTES = 0.3 * BYTES_PER_SECOND
// During a render, each file call waits for one step of that render. Larger writes then let the queue catch up.
const MAX_WRITE_BYTES = 5 * BYTES_PER_SECOND
const HEADER_INTERVAL_BYTES = 10 * BYTES_PER_SECOND
const BACKLOG_ALERT_BYTES = 3 * BYTES_PER_SECOND
const MAX_BACKLOG_BYTES = 60 * BYTES_PER_SECOND

/**
 * Stands between the input, which cannot wait, and `writer`, which can be slow or fail. A failed write is repeated
 * when the next chunk arrives. With a minute of audio unwritten (17 MB), it refuses chunks and calls `onOverflow`.
 */
export function createWriteQueue ({ writer, onWritten, onOverflow }) {
  const chunks = []
  let backlogBytes = 0
  let bytesSinceHeader = 0
  let runningWrite = null
  let isOverflowed = false

  async function writeBatch () {
    const batch = chunks.slice(0, Math.ceil(MAX_WRITE_BYTES / chunks[0].length))
    const bytes = concatBytes(...batch)

    await writer.append(bytes)
    chunks.splice(0, batch.length)
    backlogBytes -= bytes.length
    bytesSinceHeader += bytes.length
    if (bytesSinceHeader >= HEADER_INTERVAL_BYTES) {
      await writer.updateHeader()
      bytesSinceHeader %= HEADER_INTERVAL_BYTES
    }
    onWritten()
  }

  async function writeBacklog (minimumBytes) {
    try {
      while (backlogBytes >= minimumBytes) await writeBatch()
    } catch {
      // The chunks stay queued. A lasting failure shows as a growing backlog.
    }
  }

  function push (bytes) {
    if (isOverflowed) return
    chunks.push(bytes)
    backlogBytes += bytes.length
    if (backlogBytes >= MIN_WRITE_BYTES) runningWrite ??= writeBacklog(MIN_WRITE_BYTES).then(() => { runningWrite = null })
    if (backlogBytes >= MAX_BACKLOG_BYTES) {
      isOverflowed = true
      onOverflow()
    }
  }

  /** Call after the last `push`. Resolves to whether every chunk was written. */
  async function drain () {
    await runningWrite
    await writeBacklog(1)
    // No further chunk will come to repeat a write that failed just now.
    await writeBacklog(1)
    return backlogBytes === 0 && !isOverflowed
  }

  return { push, drain, isBehind: () => backlogBytes >= BACKLOG_ALERT_BYTES }
}
