import { createObservable } from '#app/common/observable.js'

/** A Network whose state the dev panel or a test sets. */
export function createFakeNetwork () {
  const state = createObservable({ isOnline: true, isMetered: false })

  return {
    state,
    subscribe (listener) {
      listener(state.get())
      return state.subscribe(listener)
    },
    setOnline: isOnline => state.set({ ...state.get(), isOnline }),
    setMetered: isMetered => state.set({ ...state.get(), isMetered })
  }
}
