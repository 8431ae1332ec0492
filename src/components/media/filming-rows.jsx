import Video from 'lucide-react-native/icons/video'
import VideoOff from 'lucide-react-native/icons/video-off'
import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { Banner } from '#app/components/common/banner.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { SegmentedControl } from '#app/components/common/segmented-control.jsx'
import { Column } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Toggle } from '#app/components/common/toggle.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { selectCameraStatus } from '#app/store/media-slice.js'
import { selectSettings } from '#app/store/settings-slice.js'
import { SPACE } from '#app/styles/tokens.js'
import { CameraPreview } from './camera-preview.jsx'

const POSITION_OPTIONS = [{ value: 'back', label: 'Back camera' }, { value: 'front', label: 'Front camera' }]

/** The filming switch of Record setup, with the camera's preview while it is on. */
export function FilmingRows () {
  const { filming } = useServices()
  const { isFilmingEnabled, cameraPosition } = useSelector(selectSettings)
  const cameraStatus = useSelector(selectCameraStatus)
  const toggle = useAction(filming.setEnabled)
  const positionLabel = POSITION_OPTIONS.find(option => option.value === cameraPosition).label
  const enabledSubtitle = ['denied', 'failed'].includes(cameraStatus) ? 'No camera, sound only' : `${positionLabel}, mixer sound`

  return (
    <>
      <ListRow icon={Video} title='Film the set' subtitle={isFilmingEnabled ? enabledSubtitle : 'Off'}>
        <Toggle label='Film the set' value={isFilmingEnabled} onChange={toggle.run} />
      </ListRow>
      {isFilmingEnabled && <Column style={styles.details}><CameraSetup status={cameraStatus} position={cameraPosition} /></Column>}
    </>
  )
}

function CameraSetup ({ status, position }) {
  const { filming, openSystemSettings } = useServices()
  const choosePosition = useAction(filming.setCameraPosition)

  useEffect(() => {
    const stopPreview = filming.startPreview()
    return () => { stopPreview() }
  }, [filming])

  if (status === 'denied') {
    return (
      <Banner
        tone='warning'
        icon={VideoOff}
        title='Camera not allowed'
        message='Allow the camera in Settings to film. You can still record the sound.'
        action={{ label: 'Open Settings', onPress: () => openSystemSettings() }}
      />
    )
  }
  return (
    <>
      {status === 'failed'
        ? (
          <Banner
            tone='warning'
            icon={VideoOff}
            title='The camera did not start'
            message='Close other apps that use it. You can still record the sound.'
            action={{ label: 'Try again', onPress: () => filming.retryCamera() }}
          />
          )
        : <CameraPreview style={styles.preview} />}
      <SegmentedControl label='Camera' options={POSITION_OPTIONS} value={position} onChange={choosePosition.run} />
      {status !== 'failed' && <Text variant='caption'>Put the phone in place before you start, and keep Boothtape on screen.</Text>}
    </>
  )
}

const styles = StyleSheet.create({
  details: { paddingBottom: SPACE.md },
  preview: { aspectRatio: 16 / 9 }
})
