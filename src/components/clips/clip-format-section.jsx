import { StyleSheet, View } from 'react-native'
import { Section } from '#app/components/common/section.jsx'
import { SegmentedControl } from '#app/components/common/segmented-control.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Toggle } from '#app/components/common/toggle.jsx'

const KIND_OPTIONS = [{ value: 'audio', label: 'Audio' }, { value: 'video', label: 'Video' }]

/** `format` is `{ kind, isVertical }`. */
export function ClipFormatSection ({ hasVideo, format, onChange }) {
  return (
    <Section isPadded title='Format'>
      <SegmentedControl label='Format' options={KIND_OPTIONS} value={format.kind} onChange={kind => onChange({ ...format, kind })} />
      {format.kind === 'video' && (
        <Row gap='md'>
          <View style={styles.text}>
            <Text>Vertical 9:16</Text>
            <Text variant='caption'>{hasVideo ? 'Crops the picture for stories and reels.' : 'This set was not filmed, so the picture is a title card with a moving waveform.'}</Text>
          </View>
          <Toggle label='Vertical 9:16' value={format.isVertical} onChange={isVertical => onChange({ ...format, isVertical })} />
        </Row>
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  text: { flex: 1 }
})
