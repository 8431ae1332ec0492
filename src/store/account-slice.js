import { createSlice } from '@reduxjs/toolkit'

export const TRIAL_DAYS = 14
export const DAY_MS = 24 * 60 * 60 * 1000

const initialState = { status: 'loading', user: null, accountKey: null, latestTimeMs: 0, isSignInExpired: false, expiredEmail: null }

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    userLoaded: (state, { payload: { user, accountKey, latestTimeMs } }) => ({ ...initialState, status: 'signedIn', user, accountKey, latestTimeMs }),
    signedOut: state => ({ ...initialState, status: 'signedOut', expiredEmail: state.isSignInExpired ? state.user.email : null }),
    signInExpired (state) {
      state.isSignInExpired = state.user !== null
    },
    timeObserved (state, { payload: timeMs }) {
      state.latestTimeMs = Math.max(state.latestTimeMs, timeMs)
    }
  }
})

export const { userLoaded, signedOut, signInExpired, timeObserved } = accountSlice.actions

/** 'loading', 'signedOut' or 'signedIn' */
export const selectAccountStatus = state => state.account.status
export const selectUser = state => state.account.user
export const selectAccountKey = state => state.account.accountKey
export const selectLatestTimeMs = state => state.account.latestTimeMs
export const selectIsUnlocked = state => state.account.user?.unlocked === true

/** The server no longer accepts this phone's credential. Everything that works offline still works. */
export const selectIsSignInExpired = state => state.account.isSignInExpired

/** The address to offer on the sign-in page after an expired sign-in, else null. */
export const selectExpiredEmail = state => state.account.expiredEmail

/** Whole days, rounded up: 14 on the first day, 1 on the last, then 0. */
export function selectTrialDaysLeft ({ account: { user, latestTimeMs } }) {
  if (!user) return 0
  const elapsedDays = Math.floor(Math.max(0, latestTimeMs - user.trialStartedAt) / DAY_MS)
  return Math.max(0, TRIAL_DAYS - elapsedDays)
}

/** Whether a recording or an import may start. Nothing else depends on the trial. */
export const selectCanCreateSessions = state => selectIsUnlocked(state) || selectTrialDaysLeft(state) > 0
