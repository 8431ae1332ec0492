import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useServices } from '#app/hooks/use-services.js'

/** A query for `{ waveform, startMs, endMs, barCount }`. It keeps the previous range until the new one is read. */
export function useTimelineWaveform (timeline, range) {
  const { timelinePreviews } = useServices()
  const timelineKey = useMemo(() => JSON.stringify(timeline.layers), [timeline])

  return useQuery({
    queryKey: ['timeline-waveform', timelineKey, range],
    queryFn: async ({ signal }) => ({ ...range, waveform: await timelinePreviews.readWaveform({ timeline, ...range, signal }) }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0
  })
}
