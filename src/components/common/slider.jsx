import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { clampNumber } from '#app/common/numbers.js'
import { useLayoutWidth } from '#app/hooks/use-layout-width.js'
import { useScrubGesture } from '#app/hooks/use-scrub-gesture.js'
import { createThemedStyles } from '#app/styles/theme.js'
import { DISABLED_OPACITY, TOUCH_TARGET } from '#app/styles/tokens.js'
import { createAdjustableProps } from './adjustable-props.js'

const THUMB_SIZE = 20

/** `onChange` gets each multiple of `step` that the thumb reaches. `valueText` is read by screen readers. */
export function Slider ({ label, value, valueText, minimum, maximum, step, isDisabled = false, onChange }) {
  const styles = useStyles()
  const [width, onLayout] = useLayoutWidth()

  function changeValue (exactValue) {
    const steppedValue = clampNumber(Number((Math.round(exactValue / step) * step).toFixed(6)), minimum, maximum)
    if (!isDisabled && steppedValue !== value) onChange(steppedValue)
  }

  const changeFraction = fraction => changeValue(minimum + fraction * (maximum - minimum))
  const gesture = useScrubGesture({ width, inset: THUMB_SIZE / 2, isEnabled: !isDisabled, onMove: changeFraction, onRelease: changeFraction })
  const fraction = (value - minimum) / (maximum - minimum)

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...createAdjustableProps({ label, valueText, onStep: direction => changeValue(value + direction * step) })}
        onLayout={onLayout}
        style={[styles.slider, isDisabled && styles.disabled]}
      >
        <View style={[styles.filledTrack, { flex: fraction }]} />
        <View style={styles.thumb} />
        <View style={[styles.emptyTrack, { flex: 1 - fraction }]} />
      </View>
    </GestureDetector>
  )
}

const useStyles = createThemedStyles(colors => ({
  slider: { height: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  filledTrack: { height: 2, backgroundColor: colors.text },
  emptyTrack: { height: 2, backgroundColor: colors.border },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, backgroundColor: colors.text }
}))
