import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Timer from 'lucide-react-native/icons/timer'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { getUserMessage } from '#app/common/errors.js'
import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { useGoBack } from '#app/hooks/use-go-back.js'

const PERMANENT_ERRORS_BY_CODE = {
  silent: { icon: VolumeX, title: 'Nothing to master' },
  'too-short': { icon: Timer, title: 'Too short to master' },
  'asset-missing': { icon: CircleAlert, title: 'Nothing to master' }
}

/** Why the source cannot be mastered. It offers a retry only where one can help. */
export function InputError ({ error, onRetry }) {
  const goBack = useGoBack()
  const permanentError = PERMANENT_ERRORS_BY_CODE[error.code]

  return (
    <EmptyState icon={CircleAlert} title='Could not measure this set' {...permanentError} message={getUserMessage(error)}>
      {permanentError ? <Button label='Back to the session' onPress={goBack} /> : <Button variant='primary' label='Try again' onPress={onRetry} />}
    </EmptyState>
  )
}
