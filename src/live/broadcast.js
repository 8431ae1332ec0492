import { openStreamConnection } from './stream-connection.js'

export const MAX_RETRY_COUNT = 3

const RETRY_DELAY_MS = 5000
const STABLE_CONNECTION_MS = 10000
const REPORT_INTERVAL_MS = 1000
const FLUSH_TIMEOUT_MS = 10000

/**
 * A live stream across its connections. Audio drives every step, because Android suspends timers in the background.
 * Audio that arrives between two connections is not sent, so a retry rejoins at the live position.
 * `onStatus` receives `{ phase, retryCount, bitrateKbps, isSlow }`.
 */
export function createBroadcast ({ encoder, ingest, clock, onStatus }) {
  let phase = 'connecting'
  let connection = null
  let connectAtMs = 0
  let reportAtMs = 0
  let retryCount = 0

  function reportPhase (nextPhase, { bitrateKbps = 0, isSlow = false } = {}) {
    phase = nextPhase
    reportAtMs = clock.getMonotonicMs() + REPORT_INTERVAL_MS
    onStatus({ phase, retryCount, bitrateKbps, isSlow })
  }

  function handleDrop () {
    connection = null
    if (phase === 'ended') return
    if (retryCount === MAX_RETRY_COUNT) return reportPhase('failed')
    retryCount += 1
    connectAtMs = clock.getMonotonicMs() + RETRY_DELAY_MS
    reportPhase('retrying')
  }

  function addAudio (bytes) {
    if (phase === 'failed' || phase === 'ended' || clock.getMonotonicMs() < connectAtMs) return
    if (!connection) {
      connection = openStreamConnection({ encoder, ingest })
      connection.closed.then(handleDrop)
    }
    connection.addAudio(bytes)

    const health = connection.getHealth()
    // A server that accepts a stream and drops it at once must not be retried for ever.
    if (health.sentMs >= STABLE_CONNECTION_MS) retryCount = 0
    if (health.sentMs > 0 && (phase !== 'live' || clock.getMonotonicMs() >= reportAtMs)) reportPhase('live', health)
  }

  /** Resolves when the connection has closed. With `shouldFlush`, the listeners still get the end of the set. */
  async function stop ({ shouldFlush }) {
    phase = 'ended'
    if (!connection) return
    const cancelTimer = clock.schedule(connection.abort, FLUSH_TIMEOUT_MS)
    if (shouldFlush) connection.end()
    else connection.abort()
    await connection.closed
    cancelTimer()
  }

  return { addAudio, stop }
}
