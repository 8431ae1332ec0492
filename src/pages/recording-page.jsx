import { useSelector } from 'react-redux'
import { Navigate } from 'react-router-native'
import { RunningRecording } from '#app/components/recording/running-recording.jsx'
import { StoppedRecording } from '#app/components/recording/stopped-recording.jsx'
import { paths } from '#app/paths.js'
import { hasEndedEarly } from '#app/recording/recorded-session.js'
import { selectEndedSession, selectRecordingSession } from '#app/store/recording-slice.js'

export function RecordingPage () {
  const session = useSelector(selectRecordingSession)
  const endedSession = useSelector(selectEndedSession)

  if (session) return <RunningRecording session={session} />
  if (!endedSession) return <Navigate replace to={paths.library} />
  if (hasEndedEarly(endedSession)) return <StoppedRecording session={endedSession} />
  return <Navigate replace to={paths.session(endedSession.id)} />
}
