import { memo } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '#app/styles/theme.js'

const FLAG_SIZE = 10

/** A strip with one triangle per Mark, to place above a waveform that spans `startMs` to `startMs + durationMs`. */
export const MarkFlags = memo(function MarkFlags ({ marks, startMs = 0, durationMs }) {
  const styles = useStyles()
  const visibleMarks = marks.filter(mark => mark.atMs >= startMs && mark.atMs <= startMs + durationMs)

  return (
    <View aria-hidden style={styles.strip}>
      {visibleMarks.map((mark, index) => (
        <View key={index} style={[styles.flag, { left: `${100 * (mark.atMs - startMs) / Math.max(1, durationMs)}%` }]} />
      ))}
    </View>
  )
})

const useStyles = createThemedStyles(colors => ({
  strip: { height: FLAG_SIZE + 2 },
  flag: {
    position: 'absolute',
    marginLeft: -FLAG_SIZE / 2,
    borderTopWidth: FLAG_SIZE - 2,
    borderLeftWidth: FLAG_SIZE / 2,
    borderRightWidth: FLAG_SIZE / 2,
    borderTopColor: colors.warning,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent'
  }
}))
