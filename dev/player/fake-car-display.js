import { createEmitter } from '#app/common/emitter.js'
import { createObservable } from '#app/common/observable.js'

/** A CarDisplay that records its browse list and its last message. */
export function createFakeCarDisplay () {
  const selections = createEmitter()
  const browseList = createObservable({ emptyText: '', sessions: [] })
  const message = createObservable(null)

  return {
    setBrowseList: browseList.set,
    showNowPlaying: () => message.set(null),
    showMessage: message.set,
    subscribe: selections.subscribe,

    // Controls
    browseList,
    message,
    selectItem: selections.emit
  }
}
