import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useServices } from '#app/hooks/use-services.js'

/** A query whose `load({ signal, onProgress })` stops when the page is left. `progress` is null unless work is under way. */
function useProgressQuery ({ queryKey, enabled, load }) {
  const id = queryKey.join('/')
  const [latest, setLatest] = useState(null)
  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: ({ signal }) => load({ signal, onProgress: progress => reportProgress(Math.floor(progress * 100) / 100) }),
    enabled,
    networkMode: 'always',
    structuralSharing: false,
    staleTime: Infinity,
    // Settings can remove the file of an Edit before the page opens again.
    gcTime: 0
  })

  function reportProgress (progress) {
    setLatest(previous => previous?.id === id && previous.progress === progress ? previous : { id, progress })
  }

  return { data, error: isFetching ? null : error, progress: latest?.id === id && latest.progress < 1 ? latest.progress : null, retry: () => refetch() }
}

/** The source's audio and figures, which open at once, and then its loudness response, which takes seconds on a long set. */
export function useMasteringInput ({ sessionId, editId }) {
  const { mastering } = useServices()
  const inputQuery = useProgressQuery({
    queryKey: ['mastering-input', sessionId, editId],
    load: options => mastering.openInput({ sessionId, editId }, options)
  })
  const responseQuery = useProgressQuery({
    queryKey: ['mastering-response', sessionId, editId],
    enabled: Boolean(inputQuery.data),
    load: options => mastering.getResponse(inputQuery.data, options)
  })
  const { error, progress, retry } = inputQuery.data ? responseQuery : inputQuery

  return { input: inputQuery.data, response: inputQuery.data && responseQuery.data, error, progress, retry }
}
