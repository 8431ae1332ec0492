import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { Banner } from '#app/components/common/banner.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { paths } from '#app/paths.js'
import { START_BLOCKERS } from '#app/recording/start-blocker.js'
import { selectInput } from '#app/store/recording-slice.js'

const TONE_BY_BLOCKER = { 'wrong-format': 'error', 'no-space': 'error', 'no-device': 'info', playing: 'info' }

/** Says why Start is blocked, and offers the way out. `blocker` is a key of START_BLOCKERS, or null. */
export function BlockerBanner ({ blocker }) {
  const { inputMonitor, openSystemSettings } = useServices()
  const navigate = useNavigate()
  const isDenied = useSelector(state => selectInput(state).permission === 'denied')
  const askForAccess = useAction(isDenied ? openSystemSettings : inputMonitor.requestPermission)
  if (blocker === null || blocker === 'opening') return null

  const actions = {
    'no-permission': { label: isDenied ? 'Open Settings' : 'Allow access', onPress: askForAccess.run },
    'no-device': { label: 'How to connect', onPress: () => navigate(paths.guides) },
    'no-space': { label: 'Manage storage', onPress: () => navigate(paths.storage) },
    'routing-unchecked': { label: 'Check routing', onPress: () => navigate(paths.routingCheck) }
  }
  const { title, advice } = START_BLOCKERS[blocker]
  return <Banner tone={TONE_BY_BLOCKER[blocker] ?? 'warning'} title={title} message={advice} action={actions[blocker]} />
}
