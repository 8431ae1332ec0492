/** The phone's CarDisplay (src/player/remote-controls.js). `nativeModule` is `NativeModules.CarDisplay`, and `events` its emitter. */
export function createCarDisplay ({ nativeModule, events, platform }) {
  return {
    setBrowseList: ({ sessions }) => nativeModule.setSessions(sessions),
    showMessage: message => nativeModule.showMessage(message),

    setNowPlaying (info) {
      // CarPlay shows the lock screen's information, and sends its transport commands to NowPlaying.
      if (platform === 'android') nativeModule.setNowPlaying(info)
    },

    subscribe (listener) {
      const subscription = events.addListener('carCommand', listener)
      return () => subscription.remove()
    }
  }
}
