import { memo } from 'react'
import { View } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated'
import Svg, { Rect } from 'react-native-svg'
import { clampNumber } from '#app/common/numbers.js'
import { Column, Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useObservableSharedValue } from '#app/hooks/use-observable.js'
import { useServices } from '#app/hooks/use-services.js'
import { createThemedStyles, useTheme } from '#app/styles/theme.js'

const MIN_DB = -48
const SEGMENT_COUNT = 40
const SEGMENT_FILL = 0.74
const SCALE_LABELS = [-48, -36, -24, -12, 0]
const SEGMENT_TONES = Array.from({ length: SEGMENT_COUNT }, (_, index) => {
  const levelDb = MIN_DB * (1 - index / SEGMENT_COUNT)
  if (levelDb >= -4) return 'accent'
  return levelDb >= -12 ? 'warning' : 'success'
})
// One reading arrives per chunk. Moving for as long as a chunk lasts joins them up.
const BAR_TIMING = { duration: 100, easing: Easing.linear }

const selectLeft = readings => readings.left
const selectRight = readings => readings.right

function countLitSegments (levelDb) {
  'worklet'
  return Math.round(clampNumber(1 - levelDb / MIN_DB, 0, 1) * SEGMENT_COUNT)
}

/** Stereo meters: the bar is RMS and the single segment is the held peak. They move with no React render. */
export const LevelMeters = memo(function LevelMeters ({ barHeight }) {
  const styles = useStyles()
  return (
    <Column gap='xs' accessible role='img' aria-label='Input level meters'>
      <ChannelMeter label='L' selectChannel={selectLeft} barHeight={barHeight} />
      <ChannelMeter label='R' selectChannel={selectRight} barHeight={barHeight} />
      <Row isSpread style={styles.scale}>
        {SCALE_LABELS.map(levelDb => <Text key={levelDb} variant='label' maxFontSizeMultiplier={1.5}>{levelDb}</Text>)}
      </Row>
    </Column>
  )
})

function ChannelMeter ({ label, selectChannel, barHeight }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const channel = useObservableSharedValue(useServices().inputMonitor.readings, selectChannel)
  const barDb = useDerivedValue(() => withTiming(Math.max(MIN_DB, channel.get().rmsDb), BAR_TIMING))

  const shadeStyle = useAnimatedStyle(() => ({ left: `${100 * countLitSegments(barDb.get()) / SEGMENT_COUNT}%` }))
  const peakStyle = useAnimatedStyle(() => {
    const index = countLitSegments(channel.get().peakDb) - 1
    return { left: `${100 * Math.max(0, index) / SEGMENT_COUNT}%`, opacity: index < 0 ? 0 : 1, backgroundColor: colors[SEGMENT_TONES[Math.max(0, index)]] }
  })

  return (
    <Row gap='xs' style={styles.channel}>
      <Text variant='label' maxFontSizeMultiplier={1.5} style={styles.channelLabel}>{label}</Text>
      <View style={styles.bar}>
        <Svg width='100%' height={barHeight} viewBox={`0 0 ${SEGMENT_COUNT} 1`} preserveAspectRatio='none'>
          {SEGMENT_TONES.map((tone, index) => <Rect key={index} x={index} width={SEGMENT_FILL} height={1} fill={colors[tone]} />)}
        </Svg>
        <Animated.View style={[styles.shade, shadeStyle]} />
        <Animated.View style={[styles.peak, peakStyle]} />
      </View>
    </Row>
  )
}

const useStyles = createThemedStyles(colors => ({
  channel: { marginBottom: 2 },
  channelLabel: { width: 16 },
  bar: { flex: 1 },
  shade: { position: 'absolute', top: -1, bottom: -1, right: 0, backgroundColor: colors.surface, opacity: 0.86 },
  peak: { position: 'absolute', top: 0, bottom: 0, width: `${100 * SEGMENT_FILL / SEGMENT_COUNT}%` },
  scale: { marginLeft: 20 }
}))
