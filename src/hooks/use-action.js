import { useEffect, useRef, useState } from 'react'
import { CancelledError, UserError, getUserMessage } from '#app/common/errors.js'
import { useServices } from './use-services.js'

/**
 * Wraps a controller call for a button. `run` never rejects and ignores a second press while it is pending.
 * A failure is shown as a flash message, also after the user has left the page.
 * `onSuccess(result)` is called only while the component is mounted, so it may navigate.
 */
export function useAction (operation, { onSuccess } = {}) {
  const { notices } = useServices()
  const [isPending, setIsPending] = useState(false)
  const isRunning = useRef(false)
  const isMounted = useRef(true)

  useEffect(() => {
    isMounted.current = true
    return () => { isMounted.current = false }
  }, [])

  async function run (...args) {
    if (isRunning.current) return
    isRunning.current = true
    setIsPending(true)
    try {
      const result = await operation(...args)
      if (isMounted.current) onSuccess?.(result)
    } catch (error) {
      if (error instanceof CancelledError) return
      if (!(error instanceof UserError)) console.error(error)
      notices.emit({ tone: 'error', message: getUserMessage(error) })
    } finally {
      isRunning.current = false
      setIsPending(false)
    }
  }

  return { run, isPending }
}
