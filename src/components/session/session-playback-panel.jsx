import Maximize from 'lucide-react-native/icons/maximize-2'
import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'
import { formatBytes, formatDateTime, formatDuration } from '#app/common/format.js'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { LiveText } from '#app/components/common/live-text.jsx'
import { Panel } from '#app/components/common/panel.jsx'
import { PlayButton } from '#app/components/common/play-button.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { SeekableWaveform } from '#app/components/waveform/seekable-waveform.jsx'
import { useObservable } from '#app/hooks/use-observable.js'
import { useServices } from '#app/hooks/use-services.js'
import { getOriginalAsset } from '#app/library/assets.js'
import { paths } from '#app/paths.js'
import { useAssetPlayback } from './use-asset-playback.js'

const countTimeCharacters = positionMs => formatDuration(positionMs).length

export function SessionPlaybackPanel ({ session }) {
  const { clock } = useServices()
  const navigate = useNavigate()
  const playback = useAssetPlayback(getOriginalAsset(session))
  const timeCharacterCount = useObservable(playback.positionMs, countTimeCharacters)
  const facts = [
    formatDateTime(session.createdAt, clock.getTimeMs()),
    Number.isFinite(session.integratedLufs) && `${session.integratedLufs.toFixed(1)} LUFS`,
    formatBytes(session.sizeBytes)
  ].filter(Boolean)

  return (
    <Panel>
      <SeekableWaveform
        waveform={session.waveform}
        marks={session.marks}
        durationMs={session.durationMs}
        positionMs={playback.positionMs}
        hasPlayhead={playback.isLoaded || playback.positionMs.get() > 0}
        height={92}
        onSeek={playback.seekTo}
      />
      <Row gap='md'>
        <PlayButton isPlaying={playback.isPlaying} onPress={playback.togglePlayback} />
        <View style={styles.readout}>
          <Row canWrap>
            <LiveText label='Position' variant='figure' observable={playback.positionMs} formatValue={formatDuration} characterCount={timeCharacterCount} />
            <Text variant='figure' tone='muted'>/ {formatDuration(session.durationMs)}</Text>
          </Row>
        </View>
        {playback.isLoaded && <IconButton icon={Maximize} iconSize={18} label='Open player' onPress={() => navigate(paths.player)} style={styles.expand} />}
      </Row>
      <Text variant='caption'>{facts.map(fact => fact.replaceAll(' ', '\u00a0')).join(' · ')}</Text>
    </Panel>
  )
}

const styles = StyleSheet.create({
  readout: { flex: 1 },
  expand: { marginHorizontal: -12 }
})
