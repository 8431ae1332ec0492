import { observeStore } from '#app/store/observe-store.js'
import { selectPlayer } from '#app/store/player-slice.js'

/** Reacts to calls, headphones and route changes. Returns the unsubscribe function. */
export function watchOutput ({ store, audioOutput, transport, pause, resume, restart, onError }) {
  let isPausedByInterruption = false

  async function handleEvent (event) {
    const { isPlaying } = selectPlayer(store.getState())
    switch (event.type) {
      case 'routeChanged':
        // A restart empties the queue, and then forces the speaker or refuses.
        if (isPlaying && await transport.isStreamingToUsb()) await restart()
        break
      case 'headphonesRemoved':
        isPausedByInterruption = false
        await pause()
        break
      case 'interruptionBegan':
        if (!isPlaying) break
        pause()
        isPausedByInterruption = true
        break
      case 'interruptionEnded':
        if (isPausedByInterruption && event.shouldResume) await resume()
        isPausedByInterruption = false
    }
  }

  const unsubscribeFromOutput = audioOutput.subscribe(event => handleEvent(event).catch(onError))
  // Whatever the user does with the player during a call replaces the automatic resume.
  const unsubscribeFromStore = observeStore(store, selectPlayer, () => { isPausedByInterruption = false })

  return () => {
    unsubscribeFromOutput()
    unsubscribeFromStore()
  }
}
