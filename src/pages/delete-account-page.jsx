import { useMutation } from '@tanstack/react-query'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Link from 'lucide-react-native/icons/link'
import LockOpen from 'lucide-react-native/icons/lock-open'
import User from 'lucide-react-native/icons/user'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useState } from 'react'
import { useSelector } from 'react-redux'
import { removeAccount } from '#app/account/remove-account.js'
import { getUserMessage } from '#app/common/errors.js'
import { SignInExpiredNotice } from '#app/components/account/sign-in-expired-notice.jsx'
import { Banner } from '#app/components/common/banner.jsx'
import { Button } from '#app/components/common/button.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Toggle } from '#app/components/common/toggle.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { selectIsSignInExpired, selectIsUnlocked, selectUser } from '#app/store/account-slice.js'
import { selectIsOnline } from '#app/store/network-slice.js'
import { selectIsRecording } from '#app/store/recording-slice.js'

const KEEP_TEXTS = {
  subtitle: 'They stay here. Sign in with the same address to get them back.',
  confirmation: 'Your account and its data on our server will be gone for good. Your recordings stay on this phone.'
}
const ERASE_TEXTS = {
  subtitle: 'Every set, edit, master and clip is erased. We keep no copy.',
  confirmation: 'Your account, its data on our server and all its recordings on this phone will be gone for good.'
}

export function DeleteAccountPage () {
  const services = useServices()
  const user = useSelector(selectUser)
  const isUnlocked = useSelector(selectIsUnlocked)
  const isOnline = useSelector(selectIsOnline)
  const isRecording = useSelector(selectIsRecording)
  const isSignInExpired = useSelector(selectIsSignInExpired)
  const [shouldEraseRecordings, setShouldEraseRecordings] = useState(false)
  const [isConfirming, setIsConfirming] = useState(false)
  const deletion = useMutation({ mutationFn: () => removeAccount({ ...services, shouldEraseRecordings }) })
  const texts = shouldEraseRecordings ? ERASE_TEXTS : KEEP_TEXTS
  const isBlocked = !isOnline || isRecording || isSignInExpired

  function confirmDeletion () {
    setIsConfirming(false)
    deletion.mutate()
  }

  return (
    <Page
      title='Delete account'
      footer={<Button variant='destructive' label='Delete my account' isBusy={deletion.isPending} isDisabled={isBlocked} onPress={() => setIsConfirming(true)} />}
    >
      <SignInExpiredNotice />
      {isRecording && <Banner tone='warning' title='You are recording' message='Stop the recording before you delete your account.' />}
      {!isOnline && <Banner tone='warning' icon={WifiOff} title='Needs internet' message='Connect to the internet to delete your account.' />}
      {deletion.isError && <Banner tone='error' title='Not deleted' message={getUserMessage(deletion.error)} />}
      <Section title='What goes'>
        <ListRow icon={User} title='Your account' subtitle={user?.email} />
        <ListRow icon={AudioLines} title='My tracks' subtitle='Everything you added for Track ID' />
        <ListRow icon={Link} title='Connections' subtitle='What you have published stays online' />
      </Section>
      <Section title='On this phone'>
        <ListRow title='Remove the recordings too' subtitle={texts.subtitle} subtitleTone={shouldEraseRecordings ? 'accent' : undefined}>
          <Toggle label='Remove the recordings too' value={shouldEraseRecordings} isDisabled={deletion.isPending} onChange={setShouldEraseRecordings} />
        </ListRow>
      </Section>
      <Section title='If you come back'>
        {isUnlocked && <ListRow icon={LockOpen} title='Your unlock returns' subtitle='Tap Restore purchase on the new account' />}
        <ListRow icon={CalendarClock} title='The trial does not restart' subtitle='We keep only the day it began, with a keyed hash of your address' />
      </Section>
      {isConfirming && (
        <ConfirmSheet title='Delete your account?' message={texts.confirmation} confirmLabel='Delete' onConfirm={confirmDeletion} onClose={() => setIsConfirming(false)} />
      )}
    </Page>
  )
}
