import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useServices } from '#app/hooks/use-services.js'
import { selectCameraStatus } from '#app/store/media-slice.js'
import { DARK_COLORS } from '#app/styles/colors.js'

/** The camera's picture, or a dark frame while the camera starts. */
export function CameraPreview ({ style }) {
  const { CameraView } = useServices()
  const isReady = useSelector(selectCameraStatus) === 'ready'

  return (
    <View accessible role='img' aria-label={isReady ? 'Camera preview' : 'Camera starting'} style={[styles.frame, style]}>
      {isReady && <CameraView style={StyleSheet.absoluteFill} />}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: DARK_COLORS.sunken }
})
