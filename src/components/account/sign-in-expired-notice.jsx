import { useSelector } from 'react-redux'
import { Banner } from '#app/components/common/banner.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { selectIsSignInExpired } from '#app/store/account-slice.js'
import { selectIsOnline } from '#app/store/network-slice.js'

/** Shown only while the server refuses this phone's credential. The user chooses when to sign in again. */
export function SignInExpiredNotice () {
  const { account } = useServices()
  const isExpired = useSelector(selectIsSignInExpired)
  // Signing out with no signal would hide the recordings until the signal returns.
  const isOnline = useSelector(selectIsOnline)
  const signOut = useAction(() => account.signOut())
  if (!isExpired) return null

  return (
    <Banner
      tone='warning'
      title='Your sign-in has expired'
      message='Your recordings are safe. Sign in again for anything that needs the internet.'
      action={{ label: isOnline ? 'Sign in again' : 'Needs internet', isDisabled: !isOnline, isBusy: signOut.isPending, onPress: signOut.run }}
    />
  )
}
