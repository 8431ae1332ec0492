import { createId } from '#app/common/create-id.js'
import { UserError } from '#app/common/errors.js'

const MAX_NOTE_LENGTH = 200

export function createMarks ({ library }) {
  return {
    async setNote ({ sessionId, markId, note }) {
      if (note.trim().length > MAX_NOTE_LENGTH) throw new UserError(`Use ${MAX_NOTE_LENGTH} characters or fewer.`)
      await library.updateSession(sessionId, session => {
        session.marks.find(mark => mark.id === markId).note = note.trim() || null
      })
    },

    /** Adds a Mark after the set, at a moment that the DJ missed. */
    add ({ sessionId, atMs }) {
      return library.updateSession(sessionId, session => {
        session.marks.push({ id: createId(), atMs: Math.round(atMs), method: 'tap', note: null })
        session.marks.sort((first, second) => first.atMs - second.atMs)
      })
    },

    remove ({ sessionId, markId }) {
      return library.updateSession(sessionId, session => { session.marks = session.marks.filter(mark => mark.id !== markId) })
    }
  }
}
