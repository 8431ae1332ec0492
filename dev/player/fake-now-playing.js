import { createEmitter } from '#app/common/emitter.js'
import { createObservable } from '#app/common/observable.js'

/** A NowPlaying that records what the lock screen and the car would show. */
export function createFakeNowPlaying () {
  const commands = createEmitter()
  const info = createObservable(null)

  return {
    show: async nextInfo => info.set(nextInfo),
    hide: async () => info.set(null),
    subscribe: commands.subscribe,

    // Controls
    info,
    sendCommand: commands.emit
  }
}
