import { createSlice } from '@reduxjs/toolkit'

const initialState = {
  /** 'off', 'starting', 'ready', 'denied' or 'failed' */
  cameraStatus: 'off',
  /** True while the camera belongs to the current recording. */
  isFilming: false,
  /** Why the current recording has gone on without video: 'permission', 'camera', 'background' or 'space'. */
  filmingStopReason: null,
  /** The latest export, kept for sharing again: `{ key, sessionId, path, sizeBytes }`. */
  exportedFile: null
}

export const mediaSlice = createSlice({
  name: 'media',
  initialState,
  reducers: {
    cameraStatusChanged (state, { payload: cameraStatus }) {
      state.cameraStatus = cameraStatus
    },
    filmingStarted: state => ({ ...state, isFilming: true, filmingStopReason: null }),
    filmingStopped: (state, { payload: filmingStopReason }) => ({ ...state, isFilming: false, filmingStopReason }),
    exportedFileChanged (state, { payload: exportedFile }) {
      state.exportedFile = exportedFile
    }
  }
})

export const { cameraStatusChanged, filmingStarted, filmingStopped, exportedFileChanged } = mediaSlice.actions

export const selectCameraStatus = state => state.media.cameraStatus
export const selectIsFilming = state => state.media.isFilming
export const selectFilmingStopReason = state => state.media.filmingStopReason
export const selectExportedFile = state => state.media.exportedFile
