import { useStore } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { paths } from '#app/paths.js'
import { selectCanCreateSessions } from '#app/store/account-slice.js'
import { selectIsRecording } from '#app/store/recording-slice.js'

function selectRecordPath (state) {
  if (selectIsRecording(state)) return paths.recording
  return selectCanCreateSessions(state) ? paths.record : paths.purchase
}

/** Where a Record button leads: the running recording, Record setup, or Purchase after the trial. */
export function useOpenRecordPage () {
  const store = useStore()
  const navigate = useNavigate()
  return () => navigate(selectRecordPath(store.getState()))
}
