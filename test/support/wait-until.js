import { setTimeout } from 'node:timers/promises'

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil (getValue, { timeoutMs = 30000, intervalMs = 5 } = {}) {
  const deadlineMs = performance.now() + timeoutMs
  while (performance.now() < deadlineMs) {
    const value = await getValue()
    if (value) return value
    await setTimeout(intervalMs)
  }
  throw new Error(`condition was not met within ${timeoutMs} ms: ${getValue}`)
}
