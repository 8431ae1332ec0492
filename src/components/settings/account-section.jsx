import Hourglass from 'lucide-react-native/icons/hourglass'
import LockOpen from 'lucide-react-native/icons/lock-open'
import LogOut from 'lucide-react-native/icons/log-out'
import Mail from 'lucide-react-native/icons/mail'
import UserX from 'lucide-react-native/icons/user-x'
import { useState } from 'react'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { formatCount } from '#app/common/format.js'
import { Button } from '#app/components/common/button.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { paths } from '#app/paths.js'
import { selectTrialDaysLeft, selectUser } from '#app/store/account-slice.js'

export function AccountSection () {
  const { account } = useServices()
  const navigate = useNavigate()
  const user = useSelector(selectUser)
  const daysLeft = useSelector(selectTrialDaysLeft)
  const [isConfirming, setIsConfirming] = useState(false)
  const closeSheet = () => setIsConfirming(false)
  const signOut = useAction(() => account.signOut().finally(closeSheet))

  return (
    <Section title='Account'>
      <ListRow icon={Mail} title={user.email} />
      {user.unlocked
        ? <ListRow icon={LockOpen} title='Unlocked' subtitle='Record and import without limit' />
        : (
          <ListRow icon={Hourglass} title='Free trial' subtitle={daysLeft > 0 ? `${formatCount(daysLeft, 'day')} left` : 'Ended'}>
            <Button isCompact label='Unlock' onPress={() => navigate(paths.purchase)} />
          </ListRow>
          )}
      <ListRow icon={LogOut} title='Sign out' onPress={() => setIsConfirming(true)} />
      <ListRow icon={UserX} title='Delete account' hasChevron onPress={() => navigate(paths.deleteAccount)} />
      {isConfirming && (
        <ConfirmSheet
          title='Sign out?'
          message='Your recordings stay on this phone for your next sign-in, and uploads stop. Signing in again needs internet, so do not sign out before a set.'
          confirmLabel='Sign out'
          isBusy={signOut.isPending}
          onConfirm={signOut.run}
          onClose={closeSheet}
        />
      )}
    </Section>
  )
}
