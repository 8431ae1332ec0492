import { useCallback } from 'react'
import { useSelector } from 'react-redux'
import { formatDuration } from '#app/common/format.js'
import { LiveText } from '#app/components/common/live-text.jsx'
import { Column, Row } from '#app/components/common/stack.jsx'
import { SeekableWaveform } from '#app/components/waveform/seekable-waveform.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { selectPlayer, selectPlayerCues } from '#app/store/player-slice.js'
import { DerivedWaveform } from './derived-waveform.jsx'

export function PlayerTimeline ({ session, asset }) {
  const { player } = useServices()
  const durationMs = useSelector(state => selectPlayer(state).durationMs)
  const { marks } = useSelector(selectPlayerCues)
  const seek = useAction(player.seekTo)
  // Whole seconds, so that both times change at the same moment.
  const formatRemaining = useCallback(atMs => `-${formatDuration(durationMs - Math.floor(atMs / 1000) * 1000)}`, [durationMs])
  const waveformProps = { marks, durationMs, positionMs: player.positionMs, height: 112, onSeek: seek.run }
  const timeProps = { variant: 'caption', observable: player.positionMs, characterCount: formatDuration(durationMs).length + 1 }

  return (
    <Column>
      {asset.kind === 'original' ? <SeekableWaveform {...waveformProps} waveform={session.waveform} /> : <DerivedWaveform {...waveformProps} asset={asset} />}
      <Row isSpread>
        <LiveText {...timeProps} label='Position' formatValue={formatDuration} />
        <LiveText {...timeProps} label='Time left' align='right' formatValue={formatRemaining} />
      </Row>
    </Column>
  )
}
