import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'
import { convertDbToGain } from '#app/audio/decibels.js'
import { Panel } from '#app/components/common/panel.jsx'
import { Column, Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Waveform } from '#app/components/waveform/waveform.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { getLiveSubtitle } from '#app/live/live-stream.js'
import { BAR_COUNT } from '#app/media/title-card-layout.js'
import { createDefaultTitle } from '#app/recording/recorded-session.js'
import { selectRecordingSession } from '#app/store/recording-slice.js'

const SILENCE = Array(BAR_COUNT).fill(0)

const appendLevel = (levels, level) => [...levels.slice(1), level]

/** The stream's title card, moved by the mixer's signal. */
export function LivePreview () {
  const { clock } = useServices()
  const [openedAtMs] = useState(clock.getTimeMs)
  const { title, createdAt } = useSelector(selectRecordingSession) ?? { title: createDefaultTitle(openedAtMs), createdAt: openedAtMs }

  return (
    <Panel accessible role='img' aria-label={`Stream preview: ${title}`} style={{ padding: 20 }}>
      <Column gap='xs'>
        <Row isSpread>
          <Text variant='label' style={{ flexShrink: 1 }}>{getLiveSubtitle(createdAt)}</Text>
          <Text variant='label' tone='accent'>Preview</Text>
        </Row>
        <Text variant='heading' numberOfLines={2}>{title}</Text>
      </Column>
      <InputWaveform />
    </Panel>
  )
}

function InputWaveform () {
  const { inputMonitor } = useServices()
  const [waveform, setWaveform] = useState({ peaks: SILENCE, bass: SILENCE })
  useEffect(() => inputMonitor.chunks.subscribe(({ levels: { peakDb, power } }) => {
    setWaveform(({ peaks, bass }) => ({ peaks: appendLevel(peaks, convertDbToGain(peakDb)), bass: appendLevel(bass, Math.sqrt(power)) }))
  }), [inputMonitor])

  return <Waveform waveform={waveform} height={96} barCount={BAR_COUNT} />
}
