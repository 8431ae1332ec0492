import { memo } from 'react'
import { View, useWindowDimensions } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { formatDuration, formatPreciseDuration } from '#app/common/format.js'
import { Text } from '#app/components/common/text.jsx'
import { listTicks } from '#app/editing/viewport.js'
import { createThemedStyles } from '#app/styles/theme.js'
import { MAX_FONT_SCALE, SPACE, TEXT_STYLES } from '#app/styles/tokens.js'
import { convertTimeToX } from './timeline-geometry.js'

const CHARACTER_WIDTH = 7.6
const MIN_TICK_SPACING = 68

export const TimelineRuler = memo(function TimelineRuler ({ view, drawnViewport, durationMs, width }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.text)
  const { intervalMs, timesMs } = listTicks({ viewport: drawnViewport, maxVisibleCount: width / (MIN_TICK_SPACING * fontScale), durationMs })
  const formatTime = intervalMs < 1000 ? formatPreciseDuration : formatDuration

  return (
    <View aria-hidden style={{ height: TEXT_STYLES.label.lineHeight * fontScale, overflow: 'hidden' }}>
      {timesMs.map(atMs => <Tick key={atMs} atMs={atMs} label={formatTime(atMs)} view={view} width={width} fontScale={fontScale} />)}
    </View>
  )
})

function Tick ({ atMs, label, view: { startMs, spanMs }, width, fontScale }) {
  const styles = useStyles()
  const labelWidth = label.length * CHARACTER_WIDTH * fontScale + SPACE.xs
  const position = useAnimatedStyle(() => {
    const x = convertTimeToX({ atMs, startMs: startMs.get(), spanMs: spanMs.get(), width })
    return { opacity: x > -1 && x + labelWidth <= width ? 1 : 0, transform: [{ translateX: x }] }
  })

  return <Animated.View style={[styles.tick, position]}><Text variant='label'>{label}</Text></Animated.View>
}

const useStyles = createThemedStyles(colors => ({
  tick: { position: 'absolute', paddingLeft: SPACE.xs - 1, borderLeftWidth: 1, borderLeftColor: colors.border }
}))
