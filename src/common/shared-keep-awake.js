/** Lets the recorder and the tasks share one KeepAwake: the screen may sleep once every `activate` has its `deactivate`. */
export function shareKeepAwake (keepAwake) {
  let activationCount = 0

  return {
    activate () {
      if (activationCount++ === 0) keepAwake.activate()
    },
    deactivate () {
      if (--activationCount === 0) keepAwake.deactivate()
    }
  }
}
