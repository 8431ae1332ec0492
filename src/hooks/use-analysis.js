import { useQuery } from '@tanstack/react-query'
import { useServices } from './use-services.js'

/** A query for the analysis of a finished audio file. The analysis file is rebuilt first when it is missing. */
export function useAnalysis (audioPath) {
  const { analyses } = useServices()
  return useQuery({
    queryKey: ['analysis', audioPath],
    queryFn: ({ signal }) => analyses.open(audioPath, { signal }),
    enabled: Boolean(audioPath),
    structuralSharing: false,
    staleTime: Infinity
  })
}
