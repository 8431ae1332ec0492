import { createSlice } from '@reduxjs/toolkit'

export const liveSlice = createSlice({
  name: 'live',
  initialState: {
    /** The name of the chosen event or server while the stream is on. It never holds the stream key. */
    destinationName: null,
    /**
     * Null until the stream starts, then `{ phase, retryCount, bitrateKbps, isSlow }`.
     * `phase` is connecting, live, retrying or failed.
     */
    status: null
  },
  reducers: {
    destinationChosen: (state, { payload: destinationName }) => ({ destinationName, status: null }),
    liveStatusChanged (state, { payload: status }) {
      state.status = status
    }
  }
})

export const { destinationChosen, liveStatusChanged } = liveSlice.actions

export const selectLiveDestinationName = state => state.live.destinationName
export const selectLiveStatus = state => state.live.status
