import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedReaction, useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { formatPreciseDuration } from '#app/common/format.js'
import { clampNumber } from '#app/common/numbers.js'
import { createAdjustableProps } from '#app/components/common/adjustable-props.js'
import { anchorViewport, isTimeVisible } from '#app/editing/viewport.js'
import { createThemedStyles } from '#app/styles/theme.js'
import { HANDLE_SIZE, convertTimeToX, getHandleX } from './timeline-geometry.js'
import { useTimelineGesture } from './use-timeline-gesture.js'

const PLAYHEAD_WIDTH = 2
const FOLLOW_FRACTION = 0.1
const ACCESSIBILITY_STEP_COUNT = 20

/** The selection, its handles and the playhead around `children`, which draw the waveform. Nothing here renders as they move. */
export function TimelineTrack ({ view, selection, limits, playback, playheadMs, width, height, onSelect, children }) {
  const styles = useStyles()
  const { startMs, spanMs } = view
  const { durationMs } = limits
  const { isPlaying, positionMs, seekTo } = playback
  const shownSelection = useSharedValue(selection)
  const draggedHandle = useSharedValue(null)
  const gesture = useTimelineGesture({ view, shownSelection, draggedHandle, limits, width, height, onSelect, onSeek: seekTo })

  // During a drag, `selection` lags behind the finger.
  useEffect(() => {
    if (!draggedHandle.get()) shownSelection.set(selection)
  }, [selection, shownSelection, draggedHandle])

  // The view turns a page when playback runs out of it, and stays where it is when the user has scrolled away.
  useAnimatedReaction(() => playheadMs.get(), (atMs, previousMs) => {
    const viewport = view.getViewport()
    if (!isPlaying || draggedHandle.get() || previousMs === null || !isTimeVisible(viewport, previousMs) || isTimeVisible(viewport, atMs)) return
    view.setViewport(anchorViewport({ anchorMs: atMs, anchorFraction: FOLLOW_FRACTION, spanMs: viewport.spanMs }, durationMs))
  })

  const selectionStyle = useAnimatedStyle(() => {
    const getX = atMs => clampNumber(convertTimeToX({ atMs, startMs: startMs.get(), spanMs: spanMs.get(), width }), -2, width + 2)
    const startX = getX(shownSelection.get().startMs)
    return { width: getX(shownSelection.get().endMs) - startX, transform: [{ translateX: startX }] }
  })
  const playheadStyle = useAnimatedStyle(() => {
    const x = convertTimeToX({ atMs: playheadMs.get(), startMs: startMs.get(), spanMs: spanMs.get(), width })
    return { transform: [{ translateX: clampNumber(x - PLAYHEAD_WIDTH / 2, -10, width + 10) }] }
  })

  const seekByStep = direction => seekTo(clampNumber(Math.round(positionMs.get() + direction * spanMs.get() / ACCESSIBILITY_STEP_COUNT), 0, durationMs))
  const accessibilityProps = createAdjustableProps({
    label: `Playhead. Selected ${formatPreciseDuration(selection.startMs)} to ${formatPreciseDuration(selection.endMs)}`,
    onStep: seekByStep
  })

  return (
    <GestureDetector gesture={gesture}>
      <View {...accessibilityProps} style={[styles.track, { height }]}>
        <View style={styles.layers}>
          <Animated.View style={[styles.selectionFill, selectionStyle]} />
          {children}
          <Animated.View style={[styles.selectionOutline, selectionStyle]} />
          <Animated.View style={[styles.playhead, playheadStyle]}><View style={styles.playheadFoot} /></Animated.View>
          {['startMs', 'endMs'].map(edge => <Handle key={edge} {...{ edge, shownSelection, startMs, spanMs, width }} />)}
        </View>
      </View>
    </GestureDetector>
  )
}

function Handle ({ edge, shownSelection, startMs, spanMs, width }) {
  const styles = useStyles()
  const position = useAnimatedStyle(() => {
    const { x, isVisible } = getHandleX({ selection: shownSelection.get(), edge, startMs: startMs.get(), spanMs: spanMs.get(), width })
    return { opacity: isVisible ? 1 : 0.6, transform: [{ translateX: x - HANDLE_SIZE.width / 2 }] }
  })

  return <Animated.View style={[styles.handle, position]}><View style={styles.grip} /></Animated.View>
}

const useStyles = createThemedStyles(colors => ({
  track: { overflow: 'hidden' },
  layers: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  selectionFill: { position: 'absolute', height: '100%', backgroundColor: colors.accentWash },
  selectionOutline: { position: 'absolute', height: '100%', borderWidth: 1, borderColor: colors.text },
  playhead: { position: 'absolute', width: PLAYHEAD_WIDTH, height: '100%', alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.text },
  playheadFoot: { borderBottomWidth: 8, borderLeftWidth: 6, borderRightWidth: 6, borderBottomColor: colors.text, borderLeftColor: 'transparent', borderRightColor: 'transparent' },
  handle: { ...HANDLE_SIZE, position: 'absolute', top: '50%', marginTop: -HANDLE_SIZE.height / 2, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.text },
  grip: { width: 2, height: 20, backgroundColor: colors.muted }
}))
