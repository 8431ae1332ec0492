import { useStore } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { paths } from '#app/paths.js'
import { selectCanCreateSessions } from '#app/store/account-slice.js'

/** A `useAction` that starts the next part of `session`, or opens Purchase after the trial. */
export function useContinueSession (session, navigateOptions) {
  const { recorder } = useServices()
  const store = useStore()
  const navigate = useNavigate()

  async function continueSession () {
    if (!selectCanCreateSessions(store.getState())) return paths.purchase
    await recorder.continueSession(session.id)
    return paths.recording
  }

  return useAction(continueSession, { onSuccess: path => navigate(path, navigateOptions) })
}
