import { createEmitter } from './emitter.js'

/** A value that changes too often for the store, such as a meter level or the play position. */
export function createObservable (initialValue) {
  const changes = createEmitter()
  let value = initialValue

  return {
    get: () => value,
    set (nextValue) {
      value = nextValue
      changes.emit(value)
    },
    subscribe: changes.subscribe
  }
}
