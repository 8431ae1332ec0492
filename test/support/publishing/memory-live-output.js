import { BYTES_PER_SECOND } from '#app/audio/format.js'

export const MEMORY_BITRATE_KBPS = 2000

/** A LiveOutput that keeps each connection in `connections`. With `isStalled` set, no write is accepted. */
export function createMemoryLiveOutput ({ clock }) {
  const liveOutput = { connections: [], openCount: 0, isStalled: false, open }

  function connect ({ ingest, signal, onProgress }) {
    const connection = { ingest, startedAtMs: clock.getMonotonicMs(), writes: [], isClosed: false }
    let sentBytes = 0
    let end
    const finished = new Promise((resolve, reject) => {
      end = resolve
      signal.addEventListener('abort', () => reject(new Error(`could not write to ${ingest.url}/${ingest.streamKey}`)))
    }).finally(() => { connection.isClosed = true })

    async function write (bytes) {
      if (liveOutput.isStalled) return finished.catch(() => {})
      connection.writes.push(bytes)
      sentBytes += bytes.length
      const timeMs = sentBytes / BYTES_PER_SECOND * 1000
      onProgress({ timeMs, sizeBytes: timeMs * MEMORY_BITRATE_KBPS / 8 })
    }

    liveOutput.connections.push(connection)
    return { write, end, finished }
  }

  async function open () {
    liveOutput.openCount += 1
    return { connect, close: async () => { liveOutput.openCount -= 1 } }
  }

  return liveOutput
}
