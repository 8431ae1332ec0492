import Square from 'lucide-react-native/icons/square'
import { useState } from 'react'
import { Pressable } from 'react-native'
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { createThemedStyles } from '#app/styles/theme.js'
import { DURATION_MS, SPACE } from '#app/styles/tokens.js'

const HOLD_MS = 1500
// The fill tells how long to keep holding, so it runs with reduced motion too.
const FILL_TIMING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never }

/** A tap does nothing. A screen reader, which cannot hold, gets a confirmation in its place. */
export function HoldToStopButton ({ isSaving, onStop }) {
  const styles = useStyles()
  const [isHeld, setIsHeld] = useState(false)
  const [isConfirming, setIsConfirming] = useState(false)
  const fill = useSharedValue(0)
  const fillStyle = useAnimatedStyle(() => ({ width: `${100 * fill.get()}%` }))

  function setHeld (nextIsHeld) {
    setIsHeld(nextIsHeld)
    fill.set(nextIsHeld ? withTiming(1, FILL_TIMING) : withTiming(0, { duration: DURATION_MS.color }))
  }

  return (
    <>
      <Pressable
        role='button'
        aria-label='Hold to stop'
        disabled={isSaving}
        delayLongPress={HOLD_MS}
        onPressIn={() => setHeld(true)}
        onPressOut={() => setHeld(false)}
        onLongPress={() => onStop()}
        accessibilityActions={[{ name: 'activate', label: 'Stop recording' }]}
        onAccessibilityAction={() => setIsConfirming(true)}
        onAccessibilityTap={() => setIsConfirming(true)}
        style={styles.button}
      >
        <Animated.View style={[styles.fill, fillStyle]} />
        <Icon source={Square} size={18} />
        <Text variant='action' selectable={false}>{isSaving ? 'Saving' : isHeld ? 'Keep holding' : 'Hold to stop'}</Text>
      </Pressable>
      {isConfirming && (
        <ConfirmSheet title='Stop recording?' message='The set is saved to your library.' confirmLabel='Stop and save' onConfirm={onStop} onClose={() => setIsConfirming(false)} />
      )}
    </>
  )
}

const useStyles = createThemedStyles(colors => ({
  button: { minHeight: 48, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, borderWidth: 1, borderColor: colors.border },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.waveformPeak }
}))
