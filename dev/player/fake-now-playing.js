import { createEmitter } from '#app/common/emitter.js'
import { createObservable } from '#app/common/observable.js'

/** A NowPlaying that records what the lock screen would show. */
export function createFakeNowPlaying () {
  const commands = createEmitter()
  const info = createObservable(null)

  return {
    setNowPlaying: async nextInfo => info.set(nextInfo),
    subscribe: commands.subscribe,

    // Controls
    info,
    sendCommand: commands.emit
  }
}
