import { useMemo } from 'react'
import { convertFramesToMs } from '#app/audio/format.js'
import { useTimelineWaveform } from '#app/components/editing/use-timeline-waveform.js'
import { useBarCount } from '#app/components/waveform/waveform.jsx'
import { getAssetTimeline } from '#app/editing/asset-timeline.js'
import { useServices } from '#app/hooks/use-services.js'

/** The waveform of any Asset, whether or not it is rendered. */
export function useAssetWaveform ({ session, asset }) {
  const { library } = useServices()
  const timeline = useMemo(() => getAssetTimeline({ sessions: library.getSessionsById(), asset }), [library, asset])
  const { data } = useTimelineWaveform(timeline, { startMs: 0, endMs: convertFramesToMs(timeline.frameCount), barCount: useBarCount() })
  return asset.kind === 'original' ? session.waveform : data?.waveform
}
