import { useEffect, useState } from 'react'
import { useServices } from '#app/hooks/use-services.js'

const TICK_INTERVAL_MS = 1000

/** Counts down in whole seconds. It reads the wall clock, which also runs while the user is in their mail app. */
export function useCountdown (initialMs) {
  const { clock } = useServices()
  const [endMs, setEndMs] = useState(() => clock.getTimeMs() + initialMs)
  const [remainingMs, setRemainingMs] = useState(initialMs)

  useEffect(() => {
    let cancelTick = clock.schedule(handleTick, TICK_INTERVAL_MS)
    function handleTick () {
      const clockRemainingMs = Math.round((endMs - clock.getTimeMs()) / TICK_INTERVAL_MS) * TICK_INTERVAL_MS
      setRemainingMs(previousMs => Math.min(clockRemainingMs, previousMs - TICK_INTERVAL_MS))
      if (clockRemainingMs > 0) cancelTick = clock.schedule(handleTick, TICK_INTERVAL_MS)
    }
    return () => cancelTick()
  }, [clock, endMs])

  function restart (durationMs) {
    setEndMs(clock.getTimeMs() + durationMs)
    setRemainingMs(durationMs)
  }

  return { remainingMs, restart }
}
