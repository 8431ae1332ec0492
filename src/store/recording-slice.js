import { createSlice } from '@reduxjs/toolkit'

export const recordingSlice = createSlice({
  name: 'recording',
  initialState: {
    input: {
      /** 'closed' | 'searching' | 'open' | 'unavailable' (a device is attached, but the system withholds its audio) */
      status: 'closed',
      /** null until read, then 'granted' | 'denied' | 'undetermined' */
      permission: null,
      device: null,
      firstChannel: 0,
      /** null until measured, then 'none' | 'low' | 'good' | 'clipping' */
      signal: null
    },
    /** Recording time that fits in the free space; null until measured. */
    remainingMs: null,
    /** 'none' | 'recording' | 'recorded' | 'silent' */
    testStatus: 'none',
    /** 'play-track' | 'close-faders' | 'measuring' | 'passed' | 'failed' */
    routingStep: 'play-track',
    sessionId: null,
    /** True from the end of the capture until the Session's record is final. */
    isSaving: false,
    /** Names of the current problems, most serious first. */
    alerts: [],
    isShakeAvailable: true,
    /** The Session that ended last, until the user has seen how it ended. */
    endedSessionId: null
  },
  reducers: {
    inputChanged (state, { payload }) {
      Object.assign(state.input, payload)
    },
    spaceMeasured (state, { payload }) {
      state.remainingMs = payload
    },
    testStatusChanged (state, { payload }) {
      state.testStatus = payload
    },
    routingStepChanged (state, { payload }) {
      state.routingStep = payload
    },
    recordingStarted: (state, { payload: sessionId }) => ({ ...state, sessionId, endedSessionId: null, isShakeAvailable: true }),
    alertsChanged (state, { payload }) {
      if (!state.isSaving) state.alerts = payload
    },
    motionSensorFailed (state) {
      state.isShakeAvailable = false
    },
    captureEnded: state => ({ ...state, isSaving: true, alerts: [] }),
    recordingEnded: state => ({ ...state, sessionId: null, isSaving: false, endedSessionId: state.sessionId }),
    interruptionFound (state, { payload: sessionId }) {
      state.endedSessionId = sessionId
    },
    endingAcknowledged (state) {
      state.endedSessionId = null
    }
  }
})

export const {
  inputChanged, spaceMeasured, testStatusChanged, routingStepChanged,
  recordingStarted, alertsChanged, motionSensorFailed, captureEnded, recordingEnded, interruptionFound, endingAcknowledged
} = recordingSlice.actions

export const selectIsRecording = state => state.recording.sessionId !== null
export const selectIsSaving = state => state.recording.isSaving
export const selectRecordingSession = state => state.library.sessions[state.recording.sessionId]
export const selectEndedSession = state => state.library.sessions[state.recording.endedSessionId]
export const selectInput = state => state.recording.input
export const selectRemainingMs = state => state.recording.remainingMs
export const selectTestStatus = state => state.recording.testStatus
export const selectRoutingStep = state => state.recording.routingStep
export const selectAlerts = state => state.recording.alerts
export const selectIsShakeAvailable = state => state.recording.isShakeAvailable
