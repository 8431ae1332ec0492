import { useQuery } from '@tanstack/react-query'
import { useSelector } from 'react-redux'
import { useServices } from '#app/hooks/use-services.js'
import { selectIsOnline } from '#app/store/network-slice.js'
import { selectServices, selectTargets } from '#app/store/publishing-slice.js'

/** The four services with their connection states. The last known configuration shows while a fresh one loads, and offline. */
export function useTargets () {
  const { connections } = useServices()
  const isOnline = useSelector(selectIsOnline)
  const isKnown = useSelector(selectServices) !== null
  const targets = useSelector(selectTargets)
  const query = useQuery({ queryKey: ['services'], queryFn: connections.fetchServices, enabled: isOnline })
  return { targets, isKnown, query }
}
