import { memo } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { createAdjustableProps } from '#app/components/common/adjustable-props.js'
import { Waveform, useBarCount } from '#app/components/waveform/waveform.jsx'
import { anchorViewport } from '#app/editing/viewport.js'
import { useScrubGesture } from '#app/hooks/use-scrub-gesture.js'
import { createThemedStyles } from '#app/styles/theme.js'
import { TOUCH_TARGET } from '#app/styles/tokens.js'
import { useTimelineWaveform } from './use-timeline-waveform.js'

const MIN_WINDOW_WIDTH = 6

/** The whole timeline, with a frame around the visible range. A tap or a drag moves that range. */
export const TimelineOverview = memo(function TimelineOverview ({ timeline, durationMs, view, playheadMs, width }) {
  const styles = useStyles()
  const { data } = useTimelineWaveform(timeline, { startMs: 0, endMs: durationMs, barCount: useBarCount() })
  const { startMs, spanMs } = view

  const centerView = anchorMs => view.setViewport(anchorViewport({ anchorMs, anchorFraction: 0.5, spanMs: spanMs.get() }, durationMs))
  const centerOnFraction = fraction => centerView(fraction * durationMs)
  const gesture = useScrubGesture({ width, onMove: centerOnFraction, onRelease: centerOnFraction })
  const scrollByPage = direction => centerView(startMs.get() + (0.5 + direction) * spanMs.get())

  const windowStyle = useAnimatedStyle(() => {
    const windowWidth = Math.max(MIN_WINDOW_WIDTH, spanMs.get() / durationMs * width)
    return {
      width: windowWidth,
      opacity: spanMs.get() < durationMs ? 1 : 0,
      transform: [{ translateX: Math.min(startMs.get() / durationMs * width, width - windowWidth) }]
    }
  })
  const playheadStyle = useAnimatedStyle(() => ({ transform: [{ translateX: playheadMs.get() / durationMs * (width - 1) }] }))

  return (
    <GestureDetector gesture={gesture}>
      <View {...createAdjustableProps({ label: 'Overview', onStep: scrollByPage })} style={styles.overview}>
        <Waveform waveform={data?.waveform} height={TOUCH_TARGET - 8} />
        <Animated.View style={[styles.window, windowStyle]} />
        <Animated.View style={[styles.playhead, playheadStyle]} />
      </View>
    </GestureDetector>
  )
})

const useStyles = createThemedStyles(colors => ({
  overview: { height: TOUCH_TARGET, justifyContent: 'center', overflow: 'hidden' },
  window: { position: 'absolute', height: '100%', borderWidth: 1, borderColor: colors.text },
  playhead: { position: 'absolute', width: 1, height: '100%', backgroundColor: colors.text }
}))
