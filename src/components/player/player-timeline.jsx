import { useCallback } from 'react'
import { useSelector } from 'react-redux'
import { formatDuration } from '#app/common/format.js'
import { LiveText } from '#app/components/common/live-text.jsx'
import { Column, Row } from '#app/components/common/stack.jsx'
import { SeekableWaveform } from '#app/components/waveform/seekable-waveform.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { selectPlayer, selectPlayerCues } from '#app/store/player-slice.js'
import { useAssetWaveform } from './use-asset-waveform.js'

export function PlayerTimeline ({ session, asset }) {
  const { player } = useServices()
  const durationMs = useSelector(state => selectPlayer(state).durationMs)
  const { marks } = useSelector(selectPlayerCues)
  const waveform = useAssetWaveform({ session, asset })
  const seek = useAction(player.seekTo)
  // Whole seconds, so that both times change at the same moment.
  const formatRemaining = useCallback(atMs => `-${formatDuration(durationMs - Math.floor(atMs / 1000) * 1000)}`, [durationMs])
  const timeProps = { variant: 'caption', observable: player.positionMs, characterCount: formatDuration(durationMs).length + 1 }

  return (
    <Column>
      <SeekableWaveform waveform={waveform} marks={marks} durationMs={durationMs} positionMs={player.positionMs} height={112} onSeek={seek.run} />
      <Row isSpread>
        <LiveText {...timeProps} label='Position' formatValue={formatDuration} />
        <LiveText {...timeProps} label='Time left' align='right' formatValue={formatRemaining} />
      </Row>
    </Column>
  )
}
