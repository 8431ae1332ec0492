import { useEffect, useState } from 'react'
import { useServices } from '#app/hooks/use-services.js'

/** Counts down in whole seconds. It reads the wall clock, which also runs while the user is in their mail app. */
export function useCountdown (initialMs) {
  const { clock } = useServices()
  const createCountdown = durationMs => ({ endMs: clock.getTimeMs() + durationMs, remainingMs: durationMs })
  const [{ endMs, remainingMs }, setCountdown] = useState(() => createCountdown(initialMs))

  useEffect(() => {
    if (remainingMs <= 0) return
    return clock.schedule(() => {
      const clockRemainingMs = Math.round((endMs - clock.getTimeMs()) / 1000) * 1000
      setCountdown({ endMs, remainingMs: Math.min(remainingMs - 1000, clockRemainingMs) })
    }, 1000)
  }, [clock, endMs, remainingMs])

  return { remainingMs, restart: durationMs => setCountdown(createCountdown(durationMs)) }
}
