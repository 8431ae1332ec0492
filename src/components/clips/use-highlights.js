import { useQuery } from '@tanstack/react-query'
import { useServices } from '#app/hooks/use-services.js'

export const HIGHLIGHT_LABELS = { drop: 'Drop', peak: 'Peak' }

/** A query for the Highlights of a finished Session, best first. An original never changes, so the result is kept. */
export function useHighlights (session) {
  const { highlights } = useServices()
  return useQuery({
    queryKey: ['highlights', session.id],
    queryFn: ({ signal }) => highlights.findHighlights(session.id, { signal }),
    enabled: session.state !== 'recording',
    staleTime: Infinity,
    gcTime: Infinity
  })
}
