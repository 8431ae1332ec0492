import { useMemo } from 'react'
import { useSelector } from 'react-redux'
import { convertFramesToMs } from '#app/audio/format.js'
import { getDraftHistory, hasDraftChanges } from '#app/editing/editor.js'
import { canRedo, canUndo, getAppliedOperations } from '#app/editing/history.js'
import { buildTimeline, getRemovedMs, listSegments } from '#app/editing/timeline.js'
import { getTimelineCues } from '#app/editing/timeline-cues.js'
import { useServices } from '#app/hooks/use-services.js'
import { selectSessionsById } from '#app/store/library-slice.js'

/** What the Editor shows for the draft of `record`, which is the Session `sessionId` or one of its Edits. */
export function useEditDraft ({ sessionId, record }) {
  const { library } = useServices()
  const sessions = useSelector(selectSessionsById)
  const history = useMemo(() => getDraftHistory(record), [record])
  const { ops, undoIndex } = history

  // An original never changes, so other changes to the library keep the Timeline, and its playback, as they are.
  const result = useMemo(() => {
    const appliedOps = getAppliedOperations({ ops, undoIndex })
    const timeline = buildTimeline({ sessions: library.getSessionsById(), sessionId, ops: appliedOps })
    return {
      timeline,
      durationMs: convertFramesToMs(timeline.frameCount),
      removedMs: getRemovedMs({ session: library.getSession(sessionId), ops: appliedOps, timeline }),
      partCount: listSegments(timeline).length,
      lastOperation: appliedOps.at(-1)
    }
  }, [library, sessionId, ops, undoIndex])
  const marks = useMemo(() => getTimelineCues({ sessions, timeline: result.timeline }).marks, [sessions, result])
  const hasChanges = useMemo(() => hasDraftChanges(record), [record])

  return { ...result, marks, hasChanges, canUndo: canUndo(history), canRedo: canRedo(history) }
}
