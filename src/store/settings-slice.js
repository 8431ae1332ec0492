import { createSlice } from '@reduxjs/toolkit'

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    isDoubleTapEnabled: true,
    isShakeEnabled: true,
    mixerModelId: null,
    /** Channel pair and passed checks, by input device. */
    inputDevices: {},
    isFilmingEnabled: false,
    cameraPosition: 'back'
  },
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload })
  }
})

export const { settingsChanged } = settingsSlice.actions

export const selectSettings = state => state.settings
