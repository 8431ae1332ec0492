import { createObservable } from '#app/common/observable.js'
import { createFakeNowPlaying } from './fake-now-playing.js'

/** A CarDisplay that records what the car would show. */
export function createFakeCarDisplay () {
  const browseList = createObservable({ sessions: [] })
  const message = createObservable(null)

  return {
    ...createFakeNowPlaying(),
    setBrowseList: browseList.set,
    showMessage: message.set,

    // Controls
    browseList,
    message
  }
}
