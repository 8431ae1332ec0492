import { createSlice } from '@reduxjs/toolkit'

export const playerSlice = createSlice({ name: 'player', initialState: { asset: null, previewKey: null, isPlaying: false }, reducers: {} })

export const selectPlayer = state => state.player
