import Bookmark from 'lucide-react-native/icons/bookmark'
import { useEffect, useRef } from 'react'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated'
import { useSelector } from 'react-redux'
import { useServices } from '#app/hooks/use-services.js'
import { selectIsShakeAvailable } from '#app/store/recording-slice.js'
import { selectSettings } from '#app/store/settings-slice.js'
import { useTheme } from '#app/styles/theme.js'
import { BoothButton } from './booth-button.jsx'

const FLASH_MS = 600

function selectGestureStatus (state) {
  const { isDoubleTapEnabled, isShakeEnabled } = selectSettings(state)
  const canShake = isShakeEnabled && selectIsShakeAvailable(state)
  if (isDoubleTapEnabled && canShake) return 'Double-tap anywhere or shake: on'
  const shakeStatus = canShake ? 'on' : isShakeEnabled ? 'unavailable' : 'off'
  return `Double-tap: ${isDoubleTapEnabled ? 'on' : 'off'} · Shake: ${shakeStatus}`
}

/** It flashes for every new Mark, so that a gesture is confirmed too. */
export function MarkButton ({ markCount }) {
  const { marker } = useServices()
  const { colors } = useTheme()
  const gestureStatus = useSelector(selectGestureStatus)
  const flashOpacity = useSharedValue(0)
  const flashStyle = useAnimatedStyle(() => ({ opacity: flashOpacity.get() }))
  const confirmedCount = useRef(markCount)

  useEffect(() => {
    if (markCount === confirmedCount.current) return
    confirmedCount.current = markCount
    flashOpacity.set(withSequence(withTiming(0.6, { duration: 0 }), withTiming(0, { duration: FLASH_MS })))
    AccessibilityInfo.announceForAccessibility(`Mark ${markCount}`)
  }, [markCount, flashOpacity])

  return (
    <BoothButton icon={Bookmark} label='Mark' caption={gestureStatus} onPress={marker.pressMarkButton}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.accent }, flashStyle]} />
    </BoothButton>
  )
}
