import { View, useWindowDimensions } from 'react-native'
import { createThemedStyles } from '#app/styles/theme.js'
import { SPACE, TEXT_STYLES, TOUCH_TARGET } from '#app/styles/tokens.js'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

const ROW_CONTROL_INSET = 6

/**
 * A hairline frame with its title set into the top edge. `action` is `{ label, onPress, accessibilityLabel }`.
 * ListRow children get dividers between them. `isPadded` spaces any other content.
 */
export function Section ({ title, action, isPadded, children }) {
  const styles = useStyles()
  const { fontScale } = useWindowDimensions()
  const legendHeight = TEXT_STYLES.label.lineHeight * fontScale
  // The legend is as tall as a touch target. With an action, it stays clear of the controls in the first row.
  const legendOverhang = { marginTop: -TOUCH_TARGET / 2, marginBottom: action ? -ROW_CONTROL_INSET : -(TOUCH_TARGET - legendHeight) / 2 }

  return (
    <View style={[styles.frame, { marginTop: legendHeight / 2 }]}>
      <View style={[styles.legend, legendOverhang]}>
        <Text role='heading' variant='label' numberOfLines={1} style={[styles.legendText, styles.title]}>{title}</Text>
        {action && (
          <Touchable label={action.accessibilityLabel ?? action.label} onPress={action.onPress} isDisabled={action.isDisabled} style={styles.action}>
            <Text variant='label' tone='text' style={styles.legendText}>{action.label}</Text>
          </Touchable>
        )}
      </View>
      <View style={styles.body}>
        <View style={isPadded ? styles.paddedContent : styles.rows}>{children}</View>
      </View>
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  frame: { borderWidth: 1, borderColor: colors.border },
  legend: { height: TOUCH_TARGET, zIndex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: SPACE.sm, pointerEvents: 'box-none' },
  legendText: { paddingHorizontal: 6, backgroundColor: colors.surface },
  title: { flexShrink: 1 },
  action: { height: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center', alignItems: 'flex-end' },
  body: { overflow: 'hidden', marginHorizontal: SPACE.md },
  // Each row has a top divider. The negative margin moves the first one out of view.
  rows: { marginTop: -1 },
  paddedContent: { paddingTop: SPACE.xs, paddingBottom: SPACE.md, gap: SPACE.md }
}))
