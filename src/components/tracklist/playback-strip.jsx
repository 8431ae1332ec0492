import { StyleSheet, View } from 'react-native'
import { Panel } from '#app/components/common/panel.jsx'
import { PlayButton } from '#app/components/common/play-button.jsx'
import { PositionText } from '#app/components/player/position-text.jsx'
import { SeekableWaveform } from '#app/components/waveform/seekable-waveform.jsx'
import { SPACE, TOUCH_TARGET } from '#app/styles/tokens.js'

const BAR_COUNT = 60

/** A compact transport, for finding by ear where a track starts. `playback` comes from `useTrackPlayback`. */
export function PlaybackStrip ({ session, playback }) {
  return (
    <Panel style={styles.strip}>
      <PlayButton isPlaying={playback.isPlaying} size={TOUCH_TARGET} onPress={playback.togglePlayback} />
      <View style={styles.waveform}>
        <SeekableWaveform
          waveform={session.waveform}
          marks={session.marks}
          durationMs={session.durationMs}
          positionMs={playback.positionMs}
          height={32}
          barCount={BAR_COUNT}
          onSeek={playback.seekTo}
        />
      </View>
      <PositionText positionMs={playback.positionMs} durationMs={session.durationMs} />
    </Panel>
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm, paddingRight: SPACE.md },
  // The padding balances the strip of Mark flags above the bars.
  waveform: { flex: 1, paddingBottom: SPACE.sm }
})
