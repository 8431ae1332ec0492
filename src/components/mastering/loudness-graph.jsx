import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import Svg, { Line, Polyline } from 'react-native-svg'
import { clampNumber } from '#app/common/numbers.js'
import { createAdjustableProps } from '#app/components/common/adjustable-props.js'
import { useLayoutWidth } from '#app/hooks/use-layout-width.js'
import { useObservableSharedValue } from '#app/hooks/use-observable.js'
import { useScrubGesture } from '#app/hooks/use-scrub-gesture.js'
import { TARGET_LUFS } from '#app/mastering/master-settings.js'
import { createThemedStyles, useTheme } from '#app/styles/theme.js'

export const GRAPH_HEIGHT = 96

const HEADROOM_LU = 2
const MAX_DIP_LU = 18
const STROKE_WIDTH = 1.5
const ACCESSIBILITY_STEP_MS = 30000

/** The range depends only on the source, so that the axis stays still while the target moves. */
function createVerticalScale (sourceLufs) {
  const loudestLufs = Math.max(...sourceLufs)
  const topLufs = Math.max(loudestLufs, TARGET_LUFS.maximum) + HEADROOM_LU
  const bottomLufs = Math.min(Math.max(Math.min(...sourceLufs), loudestLufs - MAX_DIP_LU), TARGET_LUFS.minimum) - HEADROOM_LU
  return lufs => clampNumber((topLufs - lufs) / (topLufs - bottomLufs) * GRAPH_HEIGHT, STROKE_WIDTH, GRAPH_HEIGHT - STROKE_WIDTH)
}

/** Loudness over time of the source and of the predicted master, with the target as a dashed line. A tap seeks the preview. */
export function LoudnessGraph ({ sourceLufs, masterLufs, targetLufs, durationMs, positionMs, onSeek }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const [width, onLayout] = useLayoutWidth()
  const playheadMs = useObservableSharedValue(positionMs)

  const gesture = useScrubGesture({
    width,
    onMove: fraction => playheadMs.set(fraction * durationMs),
    onRelease: fraction => onSeek(Math.round(fraction * durationMs))
  })
  const playheadPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: playheadMs.get() / durationMs * Math.max(0, width - 1) }]
  }), [playheadMs, durationMs, width])

  const seekByStep = direction => onSeek(clampNumber(positionMs.get() + direction * ACCESSIBILITY_STEP_MS, 0, durationMs))
  const getY = createVerticalScale(sourceLufs)
  const formatPoints = values => values.map((lufs, index) => `${(index / (values.length - 1) * width).toFixed(1)},${getY(lufs).toFixed(1)}`).join(' ')
  const lineProps = { fill: 'none', strokeWidth: STROKE_WIDTH, strokeLinejoin: 'round' }

  return (
    <GestureDetector gesture={gesture}>
      <View {...createAdjustableProps({ label: 'Preview position on the loudness graph', onStep: seekByStep })} onLayout={onLayout}>
        <View style={styles.plot}>
          <Svg width={width} height={GRAPH_HEIGHT}>
            <Line x1={0} x2={width} y1={getY(targetLufs)} y2={getY(targetLufs)} stroke={colors.muted} strokeDasharray='3 4' />
            <Polyline {...lineProps} points={formatPoints(sourceLufs)} stroke={colors.muted} />
            {masterLufs && <Polyline {...lineProps} points={formatPoints(masterLufs)} stroke={colors.accent} />}
          </Svg>
          <Animated.View style={[styles.playhead, playheadPosition]} />
        </View>
      </View>
    </GestureDetector>
  )
}

const useStyles = createThemedStyles(colors => ({
  plot: { height: GRAPH_HEIGHT, pointerEvents: 'none' },
  playhead: { position: 'absolute', width: 1, height: '100%', backgroundColor: colors.text }
}))
