import { setImmediate } from 'node:timers/promises'

/** A Clock that moves only through `advance`. */
export function createManualClock ({ timeMs = Date.UTC(2027, 0, 9, 22, 0) } = {}) {
  const timers = new Set()
  let monotonicMs = 0

  function moveTo (nextMonotonicMs) {
    timeMs += nextMonotonicMs - monotonicMs
    monotonicMs = nextMonotonicMs
  }

  function findDueTimer (endMs) {
    return [...timers].filter(timer => timer.dueMs <= endMs).sort((first, second) => first.dueMs - second.dueMs)[0]
  }

  return {
    getTimeMs: () => timeMs,
    getMonotonicMs: () => monotonicMs,
    schedule (callback, delayMs) {
      const timer = { callback, dueMs: monotonicMs + delayMs }
      timers.add(timer)
      return () => { timers.delete(timer) }
    },

    /** Runs the due timers in order, and lets promise continuations run after each. */
    async advance (durationMs) {
      const endMs = monotonicMs + durationMs
      await setImmediate()
      for (let timer = findDueTimer(endMs); timer; timer = findDueTimer(endMs)) {
        timers.delete(timer)
        moveTo(timer.dueMs)
        timer.callback()
        await setImmediate()
      }
      moveTo(endMs)
    },

    /** Changes the wall clock only, as a user can. */
    setTimeMs: nextTimeMs => { timeMs = nextTimeMs }
  }
}
