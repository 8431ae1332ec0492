import { useEffect } from 'react'
import { useServices } from '#app/hooks/use-services.js'

/** Calls `listener(progress)` at once, and then once per second of recorded audio. `listener` must be stable. */
export function useEverySecond (listener) {
  const { progress } = useServices().recorder

  useEffect(() => {
    let lastSecond = null
    function handleProgress (value) {
      const second = Math.floor(value.elapsedMs / 1000)
      if (second !== lastSecond) listener(value)
      lastSecond = second
    }
    handleProgress(progress.get())
    return progress.subscribe(handleProgress)
  }, [progress, listener])
}
