import CircleDot from 'lucide-react-native/icons/circle-dot'
import { useEffect } from 'react'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { Button } from '#app/components/common/button.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { paths } from '#app/paths.js'
import { END_REASONS } from '#app/recording/messages.js'
import { START_BLOCKERS, selectStartBlocker } from '#app/recording/start-blocker.js'
import { BoothButton } from './booth-button.jsx'
import { BoothLayout } from './booth-layout.jsx'
import { BoothNotice } from './booth-notice.jsx'
import { ElapsedTime } from './elapsed-time.jsx'
import { LevelMeters } from './level-meters.jsx'
import { useContinueSession } from './use-continue-session.js'
import { useHeldInput } from './use-held-input.js'

/** Takes the place of a recording that ended by itself, and keeps the way back into the set one tap away. */
export function StoppedRecording ({ session }) {
  const { recorder, keepAwake } = useServices()
  const navigate = useNavigate()
  const blocker = useSelector(selectStartBlocker)
  const continueSession = useContinueSession(session, { replace: true })
  useHeldInput()

  // Nobody touches the phone during a set, so it would lock before the DJ sees that the recording has ended.
  useEffect(() => {
    keepAwake.activate()
    return keepAwake.deactivate
  }, [keepAwake])

  const controls = (
    <>
      <BoothButton
        icon={CircleDot}
        label='Continue'
        caption={blocker ? START_BLOCKERS[blocker].title : 'Ready. The set goes on in a new session.'}
        onPress={continueSession.run}
      />
      <Button label='Open the saved part' onPress={() => navigate(paths.session(session.id), { replace: true })} />
    </>
  )

  function openLibrary () {
    recorder.acknowledgeEnding()
    navigate(paths.library, { replace: true })
  }

  return (
    <BoothLayout title='Stopped' controls={controls} onLeave={openLibrary}>
      <BoothNotice tone='accent' {...END_REASONS[session.endReason]} />
      <ElapsedTime tone='muted' />
      <LevelMeters barHeight={24} />
    </BoothLayout>
  )
}
