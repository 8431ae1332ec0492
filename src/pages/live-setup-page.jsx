import { useSelector } from 'react-redux'
import { Navigate } from 'react-router-native'
import { Banner } from '#app/components/common/banner.jsx'
import { OfflineBanner } from '#app/components/common/offline-banner.jsx'
import { SegmentedControl } from '#app/components/common/segmented-control.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { EventPicker } from '#app/components/live/event-picker.jsx'
import { GoLiveButtons } from '#app/components/live/go-live-buttons.jsx'
import { LivePreview } from '#app/components/live/live-preview.jsx'
import { PastedKeyFields } from '#app/components/live/pasted-key-fields.jsx'
import { useLiveDestination } from '#app/components/live/use-live-destination.js'
import { useHeldInput } from '#app/components/recording/use-held-input.js'
import { paths } from '#app/paths.js'
import { selectLiveStatus } from '#app/store/live-slice.js'
import { selectIsOnline } from '#app/store/network-slice.js'
import { selectSettings } from '#app/store/settings-slice.js'

const SOURCE_OPTIONS = [{ value: 'account', label: 'My account' }, { value: 'pasted', label: 'Paste a key' }]

export function LiveSetupPage () {
  const isOnline = useSelector(selectIsOnline)
  const isStreaming = useSelector(state => ![undefined, 'failed'].includes(selectLiveStatus(state)?.phase))
  const { isFilmingEnabled } = useSelector(selectSettings)
  const destination = useLiveDestination()
  useHeldInput()

  if (isStreaming) return <Navigate replace to={paths.recording} />

  return (
    <Page title='Live stream' footer={<GoLiveButtons destination={destination} />}>
      {!isOnline && <OfflineBanner message='Go online to stream. Recording works without it.' />}
      <LivePreview />
      {isFilmingEnabled && <Banner message='The stream shows this card, not the camera. Your video is still filmed and saved with the set.' />}
      <SegmentedControl label='Stream to' options={SOURCE_OPTIONS} value={destination.source} onChange={destination.setSource} />
      {destination.source === 'pasted' && <PastedKeyFields destination={destination} />}
      {destination.source === 'account' && isOnline && <EventPicker destination={destination} />}
      <Text variant='caption'>Streams 720p with the mixer’s sound, using up to 1 GB an hour. If the stream drops, the recording carries on.</Text>
    </Page>
  )
}
