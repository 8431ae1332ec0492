import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'
import { useServices } from './use-services.js'

/** Handles Android's back button. `onBack` returns false to let the system leave the app. */
export function useHardwareBack (onBack) {
  const { platform } = useServices()
  const handleBack = useEffectEvent(() => onBack() !== false)

  useEffect(() => {
    if (platform !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack())
    return () => subscription.remove()
  }, [platform])
}
