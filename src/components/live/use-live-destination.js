import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useSelector } from 'react-redux'
import { UserError } from '#app/common/errors.js'
import { useTargets } from '#app/components/publishing/use-targets.js'
import { useServices } from '#app/hooks/use-services.js'
import { findIngestErrors, normalizeIngest } from '#app/live/ingest.js'
import { selectIsOnline } from '#app/store/network-slice.js'

const EMPTY_INGEST = { url: '', streamKey: '' }

/** The choice on Live stream setup. Queries hold only names: the stream key never enters their cache. */
export function useLiveDestination () {
  const { liveDestinations } = useServices()
  const isOnline = useSelector(selectIsOnline)
  const services = useTargets()
  const [chosenSource, setSource] = useState(null)
  const [eventId, setEventId] = useState(null)
  const [typedIngest, setTypedIngest] = useState(EMPTY_INGEST)
  const [isSubmitted, setIsSubmitted] = useState(false)

  const liveTargets = services.targets.filter(target => target.service?.hasLiveEvents)
  const target = liveTargets.find(({ state }) => state === 'connected') ?? liveTargets[0]
  const isConnected = target?.state === 'connected'
  const eventsQuery = useQuery({
    queryKey: ['liveEvents', target?.id, target?.accountLabel],
    queryFn: () => liveDestinations.listEvents(target.id),
    enabled: isOnline && isConnected
  })
  const savedNameQuery = useQuery({ queryKey: ['pastedIngestName'], queryFn: liveDestinations.getPastedName })

  const savedName = savedNameQuery.data ?? null
  const source = chosenSource ?? (!isConnected && (savedName || (services.isKnown && !target)) ? 'pasted' : 'account')
  const events = (isConnected && eventsQuery.data) || []
  const event = events.find(({ id }) => id === eventId) ?? events[0]
  const ingestErrors = findIngestErrors(normalizeIngest(typedIngest))

  async function saveTypedIngest () {
    setIsSubmitted(true)
    if (Object.keys(ingestErrors).length > 0) throw new UserError('Check the address and the key.')
    await liveDestinations.savePasted(typedIngest)
    await savedNameQuery.refetch()
    setTypedIngest(EMPTY_INGEST)
    setIsSubmitted(false)
  }

  async function fetchDestination () {
    if (source === 'account') return liveDestinations.getEventDestination({ serviceId: target.id, event })
    if (!savedName) await saveTypedIngest()
    return liveDestinations.getPastedDestination()
  }

  return {
    source,
    setSource,
    services,
    target,
    eventsQuery,
    event,
    setEventId,
    savedName,
    typedIngest,
    changeIngest: changes => setTypedIngest({ ...typedIngest, ...changes }),
    ingestErrors: isSubmitted ? ingestErrors : {},
    removeSaved: () => liveDestinations.removePasted().then(() => savedNameQuery.refetch()),
    isChosen: source === 'pasted' || Boolean(event),
    fetchDestination
  }
}
