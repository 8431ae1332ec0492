import { createNextState } from '@reduxjs/toolkit'
import pLimit from 'p-limit'
import { createId } from '#app/common/create-id.js'
import { UserError } from '#app/common/errors.js'
import { RESERVED_BYTES } from '#app/files/free-space.js'
import { libraryLoaded, selectSession, selectSessionsById, sessionChanged, sessionRemoved } from '#app/store/library-slice.js'
import { parseRecord, serializeRecord } from '#app/store/stored-record.js'
import { AUDIO_FILE_NAME, MAX_TITLE_LENGTH, createSessionRecord, getSessionDirectory, isSessionRecord } from './session-record.js'

const KEY_PREFIX = 'session/'

/** One account's Session records: in the store, and in AsyncStorage under one key each. */
export function createLibrary ({ store, storage, mediaStore, tasks, accountDirectory }) {
  const sessionsDirectory = `${accountDirectory}/sessions`
  const runSerially = pLimit(1)
  const unsavedIds = new Set()
  const deleteHooks = []

  const getSession = sessionId => selectSession(store.getState(), sessionId)

  async function activate () {
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX))
    const records = Object.values(await storage.getMany(keys)).map(parseRecord).filter(isSessionRecord)
    const sessions = records.filter(record => !record.isDeleted)
    store.dispatch(libraryLoaded({
      // Immer skips a frozen record. Otherwise it would walk every track and waveform of the library at launch.
      sessions: Object.fromEntries(sessions.map(session => [session.id, Object.freeze(session)])),
      unreadableCount: keys.length - records.length
    }))
    for (const record of records.filter(record => record.isDeleted)) await removeDeletedSession(record)
  }

  /** Writes every record with unsaved changes, so the next save repeats a failed one. */
  async function saveSessions (firstId) {
    for (const sessionId of new Set([firstId, ...unsavedIds])) {
      if (!unsavedIds.delete(sessionId)) continue
      try {
        await storage.setItem(KEY_PREFIX + sessionId, serializeRecord(getSession(sessionId)))
      } catch (cause) {
        unsavedIds.add(sessionId)
        if (sessionId === firstId) throw new UserError('That change could not be saved. Free up some space and try again.', { code: 'save-failed', cause })
      }
    }
  }

  /** Returns the id and paths for a new Session. It writes nothing. */
  function allocateSession () {
    const id = createId()
    const directory = `${sessionsDirectory}/${id}`
    return { id, directory, audioPath: `${directory}/${AUDIO_FILE_NAME}` }
  }

  /** The Session appears in the store only after it is saved. */
  async function addSession (fields) {
    const session = createSessionRecord(fields)
    try {
      await runSerially(() => storage.setItem(KEY_PREFIX + session.id, serializeRecord(session)))
    } catch (cause) {
      throw new UserError('The session could not be saved. Free up some space and try again.', { code: 'save-failed', cause })
    }
    store.dispatch(sessionChanged(session))
    return session
  }

  /** Applies `changeDraft` (an Immer recipe) to the store at once, and resolves when the record is saved. */
  async function updateSession (sessionId, changeDraft) {
    const session = getSession(sessionId)
    if (!session) throw new UserError('This session has been deleted.', { code: 'session-missing' })
    store.dispatch(sessionChanged(createNextState(session, draft => { changeDraft(draft) })))
    unsavedIds.add(sessionId)
    await runSerially(() => saveSessions(sessionId))
  }

  async function renameSession (sessionId, typedTitle) {
    const title = typedTitle.trim()
    if (title === '') throw new UserError('Type a title.')
    if (title.length > MAX_TITLE_LENGTH) throw new UserError(`Use ${MAX_TITLE_LENGTH} characters or fewer.`)
    await updateSession(sessionId, session => { session.title = title })
  }

  async function deleteSession (sessionId) {
    const session = getSession(sessionId)
    if (!session) return
    if (session.state === 'recording') throw new UserError('Stop the recording before you delete it.')
    for (const hook of deleteHooks) hook.assertDeletable?.(session)
    await tasks.cancelForSession(sessionId)
    for (const hook of deleteHooks) await hook.release?.(session)

    await runSerially(async () => {
      await saveTombstone(session)
      unsavedIds.delete(sessionId)
      store.dispatch(sessionRemoved(sessionId))
    })
    await removeDeletedSession(session)
  }

  /** The tombstone lets the next launch finish a deletion that a crash interrupted. */
  async function saveTombstone (session) {
    const writeRecord = () => storage.setItem(KEY_PREFIX + session.id, serializeRecord({ ...session, isDeleted: true }))
    try {
      await writeRecord()
    } catch (error) {
      if (await mediaStore.getFreeBytes() >= RESERVED_BYTES) throw error
      // On a full phone, only the Session's own files can make room for the write.
      await mediaStore.remove(getSessionDirectory(session))
      await writeRecord()
    }
  }

  async function removeDeletedSession (session) {
    try {
      await mediaStore.remove(getSessionDirectory(session))
      await storage.removeItem(KEY_PREFIX + session.id)
    } catch {
      // The tombstone remains, and the next launch tries again.
    }
  }

  /** Session directories that no readable record or tombstone refers to. Launch recovery looks for audio in them. */
  async function listOrphanDirectories () {
    const knownDirectories = new Set(Object.values(selectSessionsById(store.getState())).map(getSessionDirectory))
    const orphans = []
    for (const entry of await mediaStore.list(sessionsDirectory)) {
      if (!entry.isDirectory || knownDirectories.has(entry.path)) continue
      if (!parseRecord(await storage.getItem(KEY_PREFIX + entry.name))?.isDeleted) orphans.push(entry.path)
    }
    return orphans
  }

  return {
    activate,
    dispose: () => runSerially(() => saveSessions(null)),
    getSession,
    getSessionsById: () => selectSessionsById(store.getState()),
    allocateSession,
    addSession,
    updateSession,
    renameSession,
    deleteSession,
    listOrphanDirectories,
    /** `assertDeletable(session)` throws a UserError to refuse; `release(session)` stops using the Session's files. */
    addDeleteHook: hook => { deleteHooks.push(hook) }
  }
}
