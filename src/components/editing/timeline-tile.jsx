import { memo } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { convertFramesToMs } from '#app/audio/format.js'
import { getUserMessage } from '#app/common/errors.js'
import { Text } from '#app/components/common/text.jsx'
import { MarkFlags } from '#app/components/waveform/mark-flags.jsx'
import { Waveform, useBarCount } from '#app/components/waveform/waveform.jsx'
import { listSegments } from '#app/editing/timeline.js'
import { getTile } from '#app/editing/viewport.js'
import { createThemedStyles } from '#app/styles/theme.js'
import { SPACE } from '#app/styles/tokens.js'
import { convertTimeToX } from './timeline-geometry.js'
import { useTimelineWaveform } from './use-timeline-waveform.js'

const SPLICE_WIDTH = 6

/** The waveform, Marks and splices around the visible range. They are drawn once, and then only moved and stretched. */
export const TimelineTile = memo(function TimelineTile ({ timeline, marks, durationMs, view, drawnViewport, width, height }) {
  const styles = useStyles()
  const barCount = useBarCount()
  const { data: tile, error } = useTimelineWaveform(timeline, getTile({ viewport: drawnViewport, barCount, durationMs }))

  if (!tile) {
    return (
      <View role={error ? 'alert' : 'progressbar'} style={styles.placeholder}>
        <Text variant='caption' style={styles.message}>{error ? getUserMessage(error) : 'Reading the waveform…'}</Text>
      </View>
    )
  }
  // The key gives each range a view of its own, so that new bars never appear with the previous transform.
  return <TileContent key={`${tile.startMs}-${tile.endMs}`} {...{ tile, timeline, marks, view, width, height }} tileWidth={tile.barCount / barCount * width} />
})

function TileContent ({ tile, timeline, marks, view: { startMs, spanMs }, width, height, tileWidth }) {
  const styles = useStyles()
  const tileStartMs = tile.startMs
  const tileSpanMs = tile.endMs - tileStartMs
  const spliceXs = listSegments(timeline).slice(1)
    .map(segment => (convertFramesToMs(segment.startFrame) - tileStartMs) / tileSpanMs * tileWidth)
    .filter(x => x > 0 && x < tileWidth)
    // Splices that would cover each other share one view, which bounds the view count of a long edit.
    .filter((x, index, xs) => index === 0 || Math.floor(x / SPLICE_WIDTH) > Math.floor(xs[index - 1] / SPLICE_WIDTH))

  const transform = useAnimatedStyle(() => {
    const centerX = convertTimeToX({ atMs: tileStartMs + tileSpanMs / 2, startMs: startMs.get(), spanMs: spanMs.get(), width })
    return { transform: [{ translateX: centerX - tileWidth / 2 }, { scaleX: tileSpanMs / spanMs.get() * width / Math.max(1, tileWidth) }] }
  })

  return (
    <Animated.View style={[styles.tile, { width: tileWidth }, transform]}>
      <Waveform waveform={tile.waveform} barCount={tile.barCount} height={height} />
      {spliceXs.map(x => <View key={x} style={[styles.splice, { left: x - SPLICE_WIDTH / 2 }]} />)}
      <View style={styles.flags}><MarkFlags marks={marks} startMs={tileStartMs} durationMs={tileSpanMs} /></View>
    </Animated.View>
  )
}

const useStyles = createThemedStyles(colors => ({
  placeholder: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACE.xxl },
  message: { textAlign: 'center' },
  tile: { position: 'absolute', height: '100%' },
  splice: { position: 'absolute', width: SPLICE_WIDTH, height: '100%', borderLeftWidth: 2, borderRightWidth: 2, borderColor: colors.surface, backgroundColor: colors.warning },
  flags: { position: 'absolute', width: '100%' }
}))
