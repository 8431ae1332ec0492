import { useEffect, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { useServices } from '#app/hooks/use-services.js'
import { selectPlayer } from '#app/store/player-slice.js'

function subscribeToAppState (listener) {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

/**
 * Keeps the input open while the component is on screen, pausing any playback first.
 * Outside a recording, the app never listens in the background.
 */
export function useHeldInput () {
  const { store, inputMonitor, player, spaceEstimator } = useServices()
  const isInBackground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'background')

  useEffect(() => {
    if (selectPlayer(store.getState()).isPlaying) inputMonitor.runWithInputClosed(player.pause)
  }, [store, player, inputMonitor])

  useEffect(() => {
    if (isInBackground) return
    spaceEstimator.measureRemainingMs()
    return inputMonitor.hold()
  }, [isInBackground, inputMonitor, spaceEstimator])
}
