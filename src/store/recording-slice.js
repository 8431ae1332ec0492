import { createSlice } from '@reduxjs/toolkit'

export const recordingSlice = createSlice({ name: 'recording', initialState: { sessionId: null }, reducers: {} })

export const selectIsRecording = state => state.recording.sessionId !== null
