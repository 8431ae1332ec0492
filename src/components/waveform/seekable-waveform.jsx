import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { clampNumber } from '#app/common/numbers.js'
import { createAdjustableProps } from '#app/components/common/adjustable-props.js'
import { useLayoutWidth } from '#app/hooks/use-layout-width.js'
import { useObservableSharedValue } from '#app/hooks/use-observable.js'
import { useScrubGesture } from '#app/hooks/use-scrub-gesture.js'
import { createThemedStyles } from '#app/styles/theme.js'
import { MarkFlags } from './mark-flags.jsx'
import { Waveform } from './waveform.jsx'

const ACCESSIBILITY_STEP_MS = 30000
const NO_MARKS = []

/** A waveform with Marks and a playhead that follows the `positionMs` observable with no React render. */
export function SeekableWaveform ({ waveform, marks = NO_MARKS, durationMs, positionMs, hasPlayhead = true, height, barCount, onSeek }) {
  const styles = useStyles()
  const [width, onLayout] = useLayoutWidth()
  const playedMs = useObservableSharedValue(positionMs)
  const dragFraction = useSharedValue(null)

  const gesture = useScrubGesture({
    width,
    onMove: fraction => dragFraction.set(fraction),
    onRelease (fraction) {
      playedMs.set(fraction * durationMs)
      dragFraction.set(null)
      onSeek(Math.round(fraction * durationMs))
    }
  })

  const playheadPosition = useAnimatedStyle(() => {
    const fraction = dragFraction.get() ?? clampNumber(playedMs.get() / Math.max(1, durationMs), 0, 1)
    return {
      opacity: hasPlayhead || dragFraction.get() !== null ? 1 : 0,
      transform: [{ translateX: fraction * Math.max(0, width - 2) }]
    }
  })

  const seekByStep = direction => onSeek(clampNumber(positionMs.get() + direction * ACCESSIBILITY_STEP_MS, 0, durationMs))

  return (
    <GestureDetector gesture={gesture}>
      <View {...createAdjustableProps({ label: 'Play position', onStep: seekByStep })} onLayout={onLayout}>
        <MarkFlags marks={marks} durationMs={durationMs} />
        <View style={styles.frame}>
          <Waveform waveform={waveform} height={height} barCount={barCount} />
          <Animated.View style={[styles.unplayed, playheadPosition]}>
            <View style={styles.playhead} />
            <View style={styles.shade} />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  )
}

const useStyles = createThemedStyles(colors => ({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  unplayed: { position: 'absolute', width: '100%', height: '100%', flexDirection: 'row' },
  playhead: { width: 2, backgroundColor: colors.text },
  shade: { flex: 1, backgroundColor: colors.surface, opacity: 0.45 }
}))
