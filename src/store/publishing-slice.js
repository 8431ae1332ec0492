import { createSlice } from '@reduxjs/toolkit'

export const publishingSlice = createSlice({ name: 'publishing', initialState: {}, reducers: {} })
