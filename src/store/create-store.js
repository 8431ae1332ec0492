import { combineSlices, configureStore, createAction } from '@reduxjs/toolkit'
import { accountSlice } from './account-slice.js'
import { librarySlice } from './library-slice.js'
import { liveSlice } from './live-slice.js'
import { mediaSlice } from './media-slice.js'
import { networkSlice } from './network-slice.js'
import { playerSlice } from './player-slice.js'
import { publishingSlice } from './publishing-slice.js'
import { recordingSlice } from './recording-slice.js'
import { settingsSlice } from './settings-slice.js'
import { tasksSlice } from './tasks-slice.js'

/** Resets every slice that holds one account's data. */
export const accountDataCleared = createAction('accountDataCleared')

const reduceSlices = combineSlices(
  accountSlice, librarySlice, liveSlice, mediaSlice, networkSlice,
  playerSlice, publishingSlice, recordingSlice, settingsSlice, tasksSlice
)

function reduceRoot (state, action) {
  if (!accountDataCleared.match(action)) return reduceSlices(state, action)
  return reduceSlices({ account: state.account, network: state.network }, action)
}

export function createStore () {
  // The default middleware walks the whole state after each action, which is slow for a large library.
  return configureStore({ reducer: reduceRoot, middleware: () => [] })
}
