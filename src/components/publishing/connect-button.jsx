import { useSelector } from 'react-redux'
import { UserError } from '#app/common/errors.js'
import { Button } from '#app/components/common/button.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { selectIsOnline } from '#app/store/network-slice.js'
import { SignInScreen } from './sign-in-screen.jsx'

/** Signs in to `target` without leaving the page, and then calls `onConnected`. */
export function ConnectButton ({ target, onConnected }) {
  const { connections } = useServices()
  const isOnline = useSelector(selectIsOnline)
  const connect = useAction(async () => {
    if (!isOnline) throw new UserError('Needs internet. Go online to connect.')
    await connections.connect(target.id)
    await onConnected?.()
  })

  const isExpired = target.state === 'expired'
  const label = isExpired ? 'Reconnect' : 'Connect'
  return (
    <>
      <Button
        isCompact
        variant={isExpired ? 'selected' : 'outline'}
        label={label}
        accessibilityLabel={`${label} ${target.name}`}
        isBusy={connect.isPending}
        onPress={connect.run}
      />
      {connect.isPending && <SignInScreen serviceId={target.id} />}
    </>
  )
}
