import VideoOff from 'lucide-react-native/icons/video-off'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'
import { Icon } from '#app/components/common/icon.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { FILMING_STOP_MESSAGES } from '#app/media/filming.js'
import { selectFilmingStopReason, selectIsFilming } from '#app/store/media-slice.js'
import { selectSettings } from '#app/store/settings-slice.js'
import { CameraPreview } from './camera-preview.jsx'

// Larger text leaves room for one line above the Mark button.
const MAX_TWO_LINE_FONT_SCALE = 1.3

/** `summary` replaces `title` and `detail` where only one line fits. */
function describeFilming ({ stopReason, cameraPosition }) {
  if (stopReason) return { tone: 'warning', title: 'Recording sound only', detail: FILMING_STOP_MESSAGES[stopReason] }
  return { tone: 'accent', title: 'Filming', detail: `Keep this app on screen for the ${cameraPosition} camera.`, summary: 'Filming, keep open' }
}

/** On Recording: a small preview while filming, or why the recording has gone on without video. */
export function FilmingStatus () {
  const isFilming = useSelector(selectIsFilming)
  const stopReason = useSelector(selectFilmingStopReason)
  const { cameraPosition } = useSelector(selectSettings)
  const isOneLine = useWindowDimensions().fontScale > MAX_TWO_LINE_FONT_SCALE
  if (!isFilming && !stopReason) return null

  const { tone, title, detail, summary = title } = describeFilming({ stopReason, cameraPosition })
  return (
    <Row gap='md' role={isFilming ? undefined : 'alert'} style={!isOneLine && styles.twoLineRow}>
      {isFilming ? <CameraPreview style={isOneLine ? styles.smallPreview : styles.preview} /> : <Icon source={VideoOff} tone='warning' />}
      <View style={styles.text}>
        <Text variant='label' tone={tone}>{isOneLine ? summary : title}</Text>
        {!isOneLine && <Text variant='caption'>{detail}</Text>}
      </View>
    </Row>
  )
}

const styles = StyleSheet.create({
  twoLineRow: { alignItems: 'flex-start' },
  preview: { width: 80, height: 56 },
  smallPreview: { width: 48, height: 30 },
  text: { flex: 1 }
})
