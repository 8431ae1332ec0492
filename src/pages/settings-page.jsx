import AudioLines from 'lucide-react-native/icons/audio-lines'
import Cable from 'lucide-react-native/icons/cable'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import Link from 'lucide-react-native/icons/link'
import Pointer from 'lucide-react-native/icons/pointer'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Shield from 'lucide-react-native/icons/shield'
import Vibrate from 'lucide-react-native/icons/vibrate'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { SignInExpiredNotice } from '#app/components/account/sign-in-expired-notice.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Toggle } from '#app/components/common/toggle.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { AccountSection } from '#app/components/settings/account-section.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { paths } from '#app/paths.js'
import { selectSettings } from '#app/store/settings-slice.js'
import packageManifest from '../../package.json'

export function SettingsPage () {
  const navigate = useNavigate()
  const linkTo = path => ({ hasChevron: true, onPress: () => navigate(path) })

  return (
    <Page title='Settings' exit='none'>
      <SignInExpiredNotice />
      <AccountSection />
      <Section title='Set up'>
        <ListRow icon={Cable} title='Mixer guides' subtitle='Cables, ports and routing' {...linkTo(paths.guides)} />
        <ListRow icon={Link} title='Connections' subtitle='Platforms and cloud drives' {...linkTo(paths.connections)} />
        <ListRow icon={AudioLines} title='My tracks' subtitle='What Track ID listens for' {...linkTo(paths.myTracks)} />
        <ListRow icon={HardDrive} title='Storage' subtitle='See and free up space' {...linkTo(paths.storage)} />
      </Section>
      <Section title='Hands-free marks'>
        <SettingRow icon={Pointer} title='Double tap' subtitle='Anywhere, while recording' name='isDoubleTapEnabled' />
        <SettingRow icon={Vibrate} title='Shake' subtitle='Pick it up and shake it' name='isShakeEnabled' />
      </Section>
      <Section title='About'>
        <ListRow icon={Shield} title='Privacy' {...linkTo(paths.privacy)} />
        <ListRow icon={ScrollText} title='Open-source licences' {...linkTo(paths.licences)} />
      </Section>
      <Text variant='label' style={{ textAlign: 'center' }}>Boothtape {packageManifest.version}</Text>
    </Page>
  )
}

function SettingRow ({ name, ...rowProps }) {
  const { settings } = useServices()
  const value = useSelector(selectSettings)[name]
  const update = useAction(nextValue => settings.update({ [name]: nextValue }))
  return <ListRow {...rowProps}><Toggle label={rowProps.title} value={value} onChange={update.run} /></ListRow>
}
