import { createSelector, createSlice } from '@reduxjs/toolkit'

export const librarySlice = createSlice({
  name: 'library',
  initialState: { sessions: {}, unreadableCount: 0 },
  reducers: {
    libraryLoaded: (state, { payload }) => payload,
    sessionChanged (state, { payload: session }) {
      state.sessions[session.id] = session
    },
    sessionRemoved (state, { payload: sessionId }) {
      delete state.sessions[sessionId]
    }
  }
})

export const { libraryLoaded, sessionChanged, sessionRemoved } = librarySlice.actions

export const selectSessionsById = state => state.library.sessions
export const selectSession = (state, sessionId) => state.library.sessions[sessionId]
export const selectUnreadableCount = state => state.library.unreadableCount

/** Newest first, without the Session that is being recorded. */
export const selectFinishedSessions = createSelector(selectSessionsById, sessions =>
  Object.values(sessions)
    .filter(session => session.state !== 'recording')
    .sort((first, second) => second.createdAt - first.createdAt)
)
