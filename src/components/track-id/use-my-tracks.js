import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useSelector } from 'react-redux'
import { useServices } from '#app/hooks/use-services.js'
import { selectIsOnline } from '#app/store/network-slice.js'

/** The query of the account's tracks, newest first, and `removeTrack(id)`, which keeps it current. */
export function useMyTracks () {
  const { myTracks, accountKey } = useServices()
  const queryClient = useQueryClient()
  const isOnline = useSelector(selectIsOnline)

  const query = useQuery({
    queryKey: ['myTracks', accountKey],
    queryFn: ({ signal }) => myTracks.listTracks({ signal }),
    select: sortNewestFirst,
    enabled: isOnline,
    staleTime: 0
  })

  useEffect(() => myTracks.lastBatch.subscribe(batch => {
    if (batch) queryClient.invalidateQueries({ queryKey: ['myTracks'] })
  }), [myTracks, queryClient])

  // Editing the cached list saves reading every remaining track again.
  async function removeTrack (id) {
    await myTracks.removeTrack(id)
    await queryClient.cancelQueries({ queryKey: ['myTracks'] })
    queryClient.setQueryData(['myTracks', accountKey], list => list && { ...list, tracks: list.tracks.filter(track => track.id !== id) })
  }

  return { query, removeTrack }
}

function sortNewestFirst (list) {
  return { ...list, tracks: [...list.tracks].sort((first, second) => second.addedAt - first.addedAt) }
}
