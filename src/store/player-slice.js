import { createSelector, createSlice } from '@reduxjs/toolkit'
import { getAssetCues } from '#app/editing/asset-timeline.js'
import { findAssetRecord } from '#app/library/assets.js'
import { selectSessionsById } from './library-slice.js'

const initialState = {
  /** At most one of `asset` and `previewKey` is set. */
  asset: null,
  previewKey: null,
  durationMs: 0,
  /** True from the request to play, so also while `isLoading`. */
  isPlaying: false,
  isLoading: false,
  /** Index into the tracks of `selectPlayerCues`; -1 before the first track. */
  trackIndex: -1
}

export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    playerLoaded: (state, { payload }) => ({ ...state, asset: null, previewKey: null, trackIndex: -1, ...payload }),
    playerUnloaded: () => initialState,
    playbackStatusChanged (state, { payload: status }) {
      state.isPlaying = status !== 'paused'
      state.isLoading = status === 'loading'
    },
    currentTrackChanged (state, { payload: trackIndex }) {
      state.trackIndex = trackIndex
    }
  }
})

export const { playerLoaded, playerUnloaded, playbackStatusChanged, currentTrackChanged } = playerSlice.actions

const NO_CUES = { marks: [], tracks: [] }

export const selectPlayer = state => state.player

const selectPlayerAsset = state => state.player.asset

export const selectPlayerSession = state => selectSessionsById(state)[selectPlayerAsset(state)?.sessionId]

/** The Marks and tracks of the loaded Asset, on its own timeline. */
export const selectPlayerCues = createSelector(selectSessionsById, selectPlayerAsset, (sessions, asset) =>
  asset && findAssetRecord(sessions[asset.sessionId], asset) ? getAssetCues({ sessions, asset }) : NO_CUES
)

export const selectCurrentTrack = state => selectPlayerCues(state).tracks[state.player.trackIndex]
