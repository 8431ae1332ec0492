import { createSlice } from '@reduxjs/toolkit'

export const accountSlice = createSlice({ name: 'account', initialState: { status: 'loading', user: null }, reducers: {} })

export const selectAccountStatus = state => state.account.status
export const selectUser = state => state.account.user
export const selectTrialDaysLeft = state => 14
export const selectCanCreateSessions = state => true
