import { CancelledError, throwIfCancelled } from './errors.js'

/**
 * Controllers read time only through a Clock, so that tests can advance it.
 * Android suspends timers while the app is in the background.
 */
export function createSystemClock () {
  return {
    /** Wall-clock time in epoch milliseconds. The user can change it. */
    getTimeMs: () => Date.now(),
    /** Milliseconds from an arbitrary origin. It never decreases. */
    getMonotonicMs: () => performance.now(),
    /** Calls `callback` once after `delayMs`. Returns the function that cancels the call. */
    schedule (callback, delayMs) {
      const timer = setTimeout(callback, delayMs)
      return () => clearTimeout(timer)
    }
  }
}

/** Resolves after `delayMs`, or rejects with CancelledError when `signal` is aborted. */
export function waitForDelay ({ clock, delayMs, signal }) {
  return new Promise((resolve, reject) => {
    throwIfCancelled(signal)
    const cancelTimer = clock.schedule(() => {
      signal?.removeEventListener('abort', handleAbort)
      resolve()
    }, delayMs)
    function handleAbort () {
      cancelTimer()
      reject(new CancelledError())
    }
    signal?.addEventListener('abort', handleAbort)
  })
}
