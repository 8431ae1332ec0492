import { StyleSheet, View } from 'react-native'
import { formatPreciseDuration } from '#app/common/format.js'
import { LiveText } from '#app/components/common/live-text.jsx'
import { PlayButton } from '#app/components/common/play-button.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'

/** The play button of a preview with the time of its playhead. `subject` completes the button's label. */
export function TransportRow ({ playback, subject, caption, hasButton = true, onToggle = playback.togglePlayback }) {
  return (
    <Row gap='md'>
      {hasButton && <PlayButton size={56} subject={subject} isPlaying={playback.isPlaying} onPress={onToggle} />}
      <View style={styles.text}>
        <LiveText label='Playhead' variant='strong' observable={playback.positionMs} formatValue={formatPreciseDuration} characterCount={10} />
        <Text variant='caption' aria-live='polite'>{caption}</Text>
      </View>
    </Row>
  )
}

const styles = StyleSheet.create({
  text: { flex: 1 }
})
