import { useEffect, useMemo } from 'react'
import { useSelector } from 'react-redux'
import { useServices } from '#app/hooks/use-services.js'
import { selectTask } from '#app/store/tasks-slice.js'
import { listSuggestions } from '#app/track-id/suggestions.js'
import { TRACK_ID_TASK, getTrackIdProgress } from '#app/track-id/track-id.js'
import { ListeningPanel } from './listening-panel.jsx'
import { SuggestionList } from './suggestion-list.jsx'
import { TrackIdStatus } from './track-id-status.jsx'

/** Track ID for one Session. `shouldStart` starts or resumes it, unless a finished run is there to review. */
export function TrackIdPanel ({ session, shouldStart }) {
  const { trackId, tasks, library } = useServices()
  const sessionId = session.id
  const task = useSelector(state => selectTask(state, { kind: TRACK_ID_TASK, sessionId }))
  const suggestions = useMemo(() => listSuggestions(session), [session])

  useEffect(() => {
    if (shouldStart && getTrackIdProgress(library.getSession(sessionId)) < 1) trackId.identifySession(sessionId)
  }, [shouldStart, sessionId, library, trackId])

  return (
    <>
      {task
        ? (
          <ListeningPanel
            label='Track ID'
            waveform={session.waveform}
            progress={task.progress}
            action={{ label: 'Cancel', accessibilityLabel: 'Cancel Track ID', onPress: () => tasks.cancel(task.id) }}
          />
          )
        : <TrackIdStatus session={session} suggestionCount={suggestions.length} onStart={() => trackId.identifySession(sessionId)} />}
      {suggestions.length > 0 && <SuggestionList sessionId={sessionId} suggestions={suggestions} />}
    </>
  )
}
