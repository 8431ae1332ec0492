import { createSlice } from '@reduxjs/toolkit'

export const networkSlice = createSlice({
  name: 'network',
  initialState: { isOnline: true, isMetered: false },
  reducers: {
    networkChanged: (state, { payload }) => payload
  }
})

export const { networkChanged } = networkSlice.actions

export const selectIsOnline = state => state.network.isOnline
export const selectIsMetered = state => state.network.isMetered
