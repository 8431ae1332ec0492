/**
 * The Network on the phone. `subscribe` reports `{ isOnline, isMetered }` now and after each change.
 * `netInfo` is @react-native-community/netinfo.
 */
export function createNetwork ({ netInfo }) {
  // On iOS the library would probe an outside address. A failed call to our own functions says the same.
  netInfo.configure({ reachabilityShouldRun: () => false })

  return {
    subscribe: listener => netInfo.addEventListener(state => listener({
      isOnline: state.isConnected !== false,
      isMetered: state.details?.isConnectionExpensive === true
    }))
  }
}
