/** The part of an AudioOutput that the operating system decides: the route, calls and headphones. */
export function createSimulatedRoute ({ events }) {
  let isUsbConnected = false
  let canForceSpeaker = true
  let isSpeakerForced = false

  return {
    getRoute: async () => ({ isUsb: isUsbConnected && !isSpeakerForced }),
    forceSpeaker: async () => { isSpeakerForced = canForceSpeaker },

    // Controls
    setUsbConnected (isConnected) {
      if (isConnected === isUsbConnected) return
      isUsbConnected = isConnected
      isSpeakerForced = false
      events.emit({ type: 'routeChanged' })
    },
    setCanForceSpeaker (canForce) {
      canForceSpeaker = canForce
      isSpeakerForced &&= canForce
      events.emit({ type: 'routeChanged' })
    },
    removeHeadphones: () => events.emit({ type: 'headphonesRemoved' }),
    beginCall: () => events.emit({ type: 'interruptionBegan' }),
    endCall: ({ shouldResume = true } = {}) => events.emit({ type: 'interruptionEnded', shouldResume })
  }
}
