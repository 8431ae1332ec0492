import CircleDot from 'lucide-react-native/icons/circle-dot'
import { useEffect } from 'react'
import { useSelector } from 'react-redux'
import { formatDuration } from '#app/common/format.js'
import { Banner } from '#app/components/common/banner.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { END_REASONS } from '#app/recording/messages.js'
import { canContinueSession, hasEndedEarly } from '#app/recording/recorded-session.js'
import { selectSessionsById } from '#app/store/library-slice.js'
import { selectEndedSession, selectIsRecording } from '#app/store/recording-slice.js'
import { useContinueSession } from './use-continue-session.js'

/** Says why a Session ended early, and continues the set while it can still be going on. */
export function ContinueRecordingBanner ({ session }) {
  const { clock, recorder } = useServices()
  const continueSession = useContinueSession(session)
  const isLastEnded = useSelector(state => selectEndedSession(state)?.id === session.id)
  const canContinue = useSelector(state =>
    !selectIsRecording(state) && canContinueSession({ session, sessionsById: selectSessionsById(state), timeMs: clock.getTimeMs() })
  )

  useEffect(() => {
    if (isLastEnded) recorder.acknowledgeEnding()
  }, [isLastEnded, recorder])

  if (!hasEndedEarly(session)) return null
  const { title, advice } = END_REASONS[session.endReason]
  const savedText = session.durationMs === 0 ? 'This session holds no audio.' : `Everything up to ${formatDuration(session.durationMs)} is saved.`
  if (!canContinue) return <Banner title={title} message={savedText} />

  const action = { variant: 'primary', icon: CircleDot, label: 'Continue recording', isBusy: continueSession.isPending, onPress: continueSession.run }
  return <Banner tone='warning' title={title} message={`${savedText} ${advice}`} action={action} />
}
