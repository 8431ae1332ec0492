import Radio from 'lucide-react-native/icons/radio'
import { useSelector } from 'react-redux'
import { Button } from '#app/components/common/button.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useGoBack } from '#app/hooks/use-go-back.js'
import { useServices } from '#app/hooks/use-services.js'
import { START_BLOCKERS, selectStartBlocker } from '#app/recording/start-blocker.js'
import { selectIsOnline } from '#app/store/network-slice.js'
import { selectIsRecording } from '#app/store/recording-slice.js'

export function GoLiveButtons ({ destination }) {
  const { liveStream } = useServices()
  const goBack = useGoBack()
  const isOnline = useSelector(selectIsOnline)
  const isRecording = useSelector(selectIsRecording)
  const blocker = useSelector(state => selectIsRecording(state) ? null : START_BLOCKERS[selectStartBlocker(state)])

  const goLive = useAction(async () => liveStream.goLive(await destination.fetchDestination()))
  const turnOn = useAction(async () => liveStream.turnOn(await destination.fetchDestination()), { onSuccess: goBack })
  const isDisabled = !isOnline || !destination.isChosen || goLive.isPending || turnOn.isPending

  return (
    <>
      {blocker && <Text variant='caption' style={{ textAlign: 'center' }}>{blocker.title}. {blocker.advice}</Text>}
      <Button variant='primary' icon={Radio} label='Go live' isDisabled={isDisabled || Boolean(blocker)} isBusy={goLive.isPending} onPress={goLive.run} />
      {!isRecording && <Button label='Go live when I start recording' isDisabled={isDisabled} isBusy={turnOn.isPending} onPress={turnOn.run} />}
    </>
  )
}
