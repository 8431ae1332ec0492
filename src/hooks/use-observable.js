import { useEffect, useSyncExternalStore } from 'react'
import { useSharedValue } from 'react-native-reanimated'

const getSameValue = value => value

/** Renders again when `selectValue(observable.get())` changes. Select a primitive or a stable reference. */
export function useObservable (observable, selectValue = getSameValue) {
  return useSyncExternalStore(observable.subscribe, () => selectValue(observable.get()))
}

/** Copies `selectValue(observable.get())` into a Reanimated shared value, with no React render. */
export function useObservableSharedValue (observable, selectValue = getSameValue) {
  const sharedValue = useSharedValue(selectValue(observable.get()))

  useEffect(() => {
    const copyValue = value => sharedValue.set(selectValue(value))
    copyValue(observable.get())
    return observable.subscribe(copyValue)
  }, [observable, selectValue, sharedValue])

  return sharedValue
}
