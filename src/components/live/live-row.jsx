import Radio from 'lucide-react-native/icons/radio'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Toggle } from '#app/components/common/toggle.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { paths } from '#app/paths.js'
import { selectLiveDestinationName } from '#app/store/live-slice.js'
import { selectIsOnline } from '#app/store/network-slice.js'

/** The stream toggle of Record setup. Turning it on leads to Live stream setup. */
export function LiveRow () {
  const { liveStream } = useServices()
  const navigate = useNavigate()
  const isOnline = useSelector(selectIsOnline)
  const destinationName = useSelector(selectLiveDestinationName)
  const isOn = destinationName !== null
  const note = isOn ? `On · ${destinationName}` : 'Off'

  return (
    <ListRow icon={Radio} title='Stream live' subtitle={isOnline ? note : 'Needs internet'} subtitleTone={isOn && !isOnline ? 'warning' : undefined}>
      <Toggle label='Stream live' value={isOn} onChange={() => isOn ? liveStream.turnOff() : navigate(paths.liveSetup)} />
    </ListRow>
  )
}
