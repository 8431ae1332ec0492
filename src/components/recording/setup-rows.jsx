import HardDrive from 'lucide-react-native/icons/hard-drive'
import Split from 'lucide-react-native/icons/split'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { formatHoursAndMinutes } from '#app/common/format.js'
import { ListRow } from '#app/components/common/list-row.jsx'
import { paths } from '#app/paths.js'
import { formatChannelPair, isMultichannel } from '#app/recording/device-settings.js'
import { selectIsSpaceLow } from '#app/recording/space-estimator.js'
import { selectIsRoutingVerified } from '#app/recording/start-blocker.js'
import { selectInput, selectRemainingMs } from '#app/store/recording-slice.js'

export function SpaceRow () {
  const remainingMs = useSelector(selectRemainingMs)
  const isLow = useSelector(selectIsSpaceLow)
  const title = remainingMs === null ? 'Checking the space' : `${formatHoursAndMinutes(remainingMs)} of space`
  return <ListRow icon={HardDrive} title={title} tone={isLow ? 'warning' : undefined} subtitle={isLow && 'Free up space before a long set'} />
}

/** Shown only for a device with more than two channels. */
export function ChannelPairRow () {
  const navigate = useNavigate()
  const { device, firstChannel } = useSelector(selectInput)
  const isVerified = useSelector(selectIsRoutingVerified)
  if (!device || !isMultichannel(device)) return null

  return (
    <ListRow
      hasChevron
      icon={Split}
      title={`Channels ${formatChannelPair(firstChannel)}`}
      subtitle={isVerified ? 'Routing checked' : 'Routing not checked'}
      subtitleTone={isVerified ? 'success' : 'warning'}
      onPress={() => navigate(paths.routingCheck)}
    />
  )
}
