import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { createThemedStyles } from '#app/styles/theme.js'
import { DURATION_MS, TOUCH_TARGET } from '#app/styles/tokens.js'
import { Touchable } from './touchable.jsx'

const THUMB_SIZE = 20
const THUMB_TRAVEL = 20

export function Toggle ({ label, value, onChange, isDisabled }) {
  const styles = useStyles()
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: DURATION_MS.color }) }]
  }))

  return (
    <Touchable role='switch' label={label} aria-checked={value} isDisabled={isDisabled} onPress={() => onChange(!value)} style={styles.target}>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbPosition]} />
      </View>
    </Touchable>
  )
}

const useStyles = createThemedStyles(colors => ({
  target: { height: TOUCH_TARGET, justifyContent: 'center' },
  track: { width: THUMB_SIZE + THUMB_TRAVEL + 6, padding: 2, borderWidth: 1, borderColor: colors.muted },
  trackOn: { backgroundColor: colors.accent, borderColor: colors.accent },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onAccent }
}))
