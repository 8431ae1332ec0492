import VideoOff from 'lucide-react-native/icons/video-off'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { Icon } from '#app/components/common/icon.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { FILMING_STOP_MESSAGES } from '#app/media/filming.js'
import { selectFilmingStopReason, selectIsFilming } from '#app/store/media-slice.js'
import { selectSettings } from '#app/store/settings-slice.js'
import { CameraPreview } from './camera-preview.jsx'

/** On Recording: a small preview while filming, or why the recording has gone on without video. */
export function FilmingStatus () {
  const isFilming = useSelector(selectIsFilming)
  const stopReason = useSelector(selectFilmingStopReason)
  const { cameraPosition } = useSelector(selectSettings)
  if (!isFilming && !stopReason) return null

  return (
    <Row gap='md' role={isFilming ? undefined : 'alert'} style={styles.row}>
      {isFilming ? <CameraPreview style={styles.preview} /> : <Icon source={VideoOff} tone='warning' />}
      <View style={styles.text}>
        <Text variant='label' tone={isFilming ? 'accent' : 'warning'}>{isFilming ? 'Filming' : 'Recording sound only'}</Text>
        <Text variant='caption'>{isFilming ? `Keep this app on screen for the ${cameraPosition} camera.` : FILMING_STOP_MESSAGES[stopReason]}</Text>
      </View>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  preview: { width: 80, height: 56 },
  text: { flex: 1 }
})
