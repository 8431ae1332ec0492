import { useMemo } from 'react'
import { useTimelineWaveform } from '#app/components/editing/use-timeline-waveform.js'
import { SeekableWaveform } from '#app/components/waveform/seekable-waveform.jsx'
import { useBarCount } from '#app/components/waveform/waveform.jsx'
import { getAssetTimeline } from '#app/editing/asset-timeline.js'
import { useServices } from '#app/hooks/use-services.js'

/** The SeekableWaveform of an Edit, Master or Clip, drawn from its originals so that it needs no rendered file. */
export function DerivedWaveform ({ asset, ...props }) {
  const { library } = useServices()
  const timeline = useMemo(() => getAssetTimeline({ sessions: library.getSessionsById(), asset }), [library, asset])
  const { data } = useTimelineWaveform(timeline, { startMs: 0, endMs: props.durationMs, barCount: useBarCount() })
  return <SeekableWaveform {...props} waveform={data?.waveform} />
}
