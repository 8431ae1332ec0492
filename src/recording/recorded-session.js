import moment from 'moment'
import { convertFramesToMs } from '#app/audio/format.js'
import { getWavSizeBytes } from '#app/audio/wav-header.js'
import { MAX_TITLE_LENGTH } from '#app/library/session-record.js'

const CLEAN_END_REASONS = ['stopped', 'storage-full']
const CONTINUE_WINDOW_MS = 6 * 60 * 60_000

export const createDefaultTitle = timeMs => `${moment(timeMs).format('dddd D MMM')} set`

/** `Friday set` becomes `Friday set (part 2)`, which becomes `Friday set (part 3)`. */
export function createNextPartTitle (title) {
  const [, baseTitle = title, partNumber = 1] = /^(.*) \(part (\d{1,3})\)$/.exec(title) ?? []
  const suffix = ` (part ${Number(partNumber) + 1})`
  return baseTitle.slice(0, MAX_TITLE_LENGTH - suffix.length) + suffix
}

/** The length fields of a Session whose WAV holds `frameCount` frames. */
export function describeLength (frameCount) {
  return { frameCount, durationMs: convertFramesToMs(frameCount), sizeBytes: getWavSizeBytes(frameCount) }
}

/** Ends a Session draft. A Mark made during audio that was never saved moves to the last saved moment. */
export function closeSession (draft, { endReason, audioFields }) {
  Object.assign(draft, audioFields, { endReason, state: CLEAN_END_REASONS.includes(endReason) ? 'saved' : 'interrupted' })
  for (const mark of draft.marks) mark.atMs = Math.min(mark.atMs, draft.durationMs)
}

export const hasEndedEarly = session => Boolean(session.endReason) && session.endReason !== 'stopped'

/** Whether the set can still be going on: the Session ended early and recently, and no later part exists. */
export function canContinueSession ({ session, sessionsById, timeMs }) {
  return hasEndedEarly(session) &&
    timeMs - (session.createdAt + session.durationMs) < CONTINUE_WINDOW_MS &&
    !Object.values(sessionsById).some(other => other.previousSessionId === session.id)
}
