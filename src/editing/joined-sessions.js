import { UserError } from '#app/common/errors.js'
import { getAppliedOperations } from './history.js'

// A DJ who lost the connection starts again within minutes; an hour also covers a phone that had to charge.
const MAX_CONTINUATION_GAP_MS = 3600e3

const joinsSession = (ops, sessionId) => ops.some(operation => operation.sourceSessionId === sessionId)

/** The records that can hold an `editDraft`: the Session for a new Edit, and each Edit that was reopened. */
const listDraftOwners = session => [session, ...session.edits].filter(owner => owner.editDraft)

/** The recording that started soonest after the interrupted `session` ended, if any. */
export function findContinuation ({ sessions, session }) {
  if (session.state !== 'interrupted') return undefined
  const latestStartAt = session.createdAt + session.durationMs + MAX_CONTINUATION_GAP_MS
  return sessions
    .filter(({ source, createdAt }) => source === 'recorded' && createdAt > session.createdAt && createdAt <= latestStartAt)
    .sort((first, second) => first.createdAt - second.createdAt)[0]
}

/** A library delete hook that protects a Session while the Edit or draft of another Session joins it. */
export function createJoinDeleteHook ({ library }) {
  const listOtherSessions = sessionId => Object.values(library.getSessionsById()).filter(session => session.id !== sessionId)

  function assertDeletable ({ id }) {
    for (const session of listOtherSessions(id)) {
      const edit = session.edits.find(edit => joinsSession(edit.ops, id))
      if (edit) {
        throw new UserError(`“${edit.title}” of “${session.title}” uses this session. Delete that edit first.`, { code: 'session-in-use' })
      }
      const owner = listDraftOwners(session).find(({ editDraft }) => joinsSession(getAppliedOperations(editDraft), id))
      if (owner) {
        const name = owner === session ? `“${session.title}”` : `“${owner.title}” of “${session.title}”`
        throw new UserError(`Unsaved changes to ${name} use this session. Open them in the editor and discard them first.`, { code: 'session-in-use' })
      }
    }
  }

  /** A join that was undone does not protect the Session, so it can no longer be redone. */
  async function release ({ id }) {
    const listAffectedOwners = session => listDraftOwners(session).filter(({ editDraft }) => joinsSession(editDraft.ops, id))
    for (const session of listOtherSessions(id).filter(session => listAffectedOwners(session).length > 0)) {
      await library.updateSession(session.id, draft => {
        for (const { editDraft } of listAffectedOwners(draft)) editDraft.ops = getAppliedOperations(editDraft)
      })
    }
  }

  return { assertDeletable, release }
}
