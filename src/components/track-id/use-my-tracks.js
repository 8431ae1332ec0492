import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useSelector } from 'react-redux'
import { useServices } from '#app/hooks/use-services.js'
import { selectIsOnline } from '#app/store/network-slice.js'

const QUERY_KEY = ['myTracks']

/** The query of the account's tracks, newest first, and `removeTrack(id)`, which keeps it current. */
export function useMyTracks () {
  const { myTracks } = useServices()
  const queryClient = useQueryClient()
  const isOnline = useSelector(selectIsOnline)

  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) => myTracks.listTracks({ signal }),
    select: sortNewestFirst,
    enabled: isOnline,
    // The last known list stays available offline.
    gcTime: Infinity
  })

  useEffect(() => myTracks.lastBatch.subscribe(batch => {
    if (batch) queryClient.invalidateQueries({ queryKey: QUERY_KEY })
  }), [myTracks, queryClient])

  // Editing the cached list saves reading every remaining track again.
  async function removeTrack (id) {
    await myTracks.removeTrack(id)
    await queryClient.cancelQueries({ queryKey: QUERY_KEY })
    queryClient.setQueryData(QUERY_KEY, list => list && { ...list, tracks: list.tracks.filter(track => track.id !== id) })
  }

  return { query, removeTrack }
}

function sortNewestFirst (list) {
  return { ...list, tracks: [...list.tracks].sort((first, second) => second.addedAt - first.addedAt) }
}
