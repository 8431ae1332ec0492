import { ActivityIndicator } from 'react-native-paper'
import { createThemedStyles, useTheme } from '#app/styles/theme.js'
import { SPACE, TOUCH_TARGET } from '#app/styles/tokens.js'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

const TONE_BY_VARIANT = { primary: 'onAccent', outline: 'text', selected: 'accent', destructive: 'accent', plain: 'text' }

/**
 * `variant`: primary (one per page), outline, selected, destructive or plain.
 * `isCompact` suits headers and rows. `isStacked` puts the icon above the label.
 */
export function Button ({ label, icon, variant = 'outline', isCompact, isStacked, isBusy = false, isDisabled, accessibilityLabel, style, ...props }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const tone = TONE_BY_VARIANT[variant]

  return (
    <Touchable
      {...props}
      label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[styles.button, styles[variant], isCompact && styles.compact, isStacked && styles.stacked, style]}
    >
      {isBusy ? <ActivityIndicator aria-hidden size={16} color={colors[tone]} /> : icon && <Icon source={icon} size={18} tone={tone} />}
      <Text variant='action' tone={tone} style={[styles.label, (isCompact || isStacked) && styles.smallLabel]}>{label}</Text>
    </Touchable>
  )
}

const useStyles = createThemedStyles(colors => ({
  button: { minHeight: 48, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, borderWidth: 1 },
  compact: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: 10 },
  stacked: { minHeight: 62, flexDirection: 'column', gap: 6, paddingHorizontal: 1, paddingVertical: SPACE.sm },
  label: { flexShrink: 1, textAlign: 'center' },
  smallLabel: { fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  outline: { borderColor: colors.border },
  selected: { backgroundColor: colors.accentWash, borderColor: colors.accent },
  destructive: { borderColor: colors.accent },
  plain: { borderColor: 'transparent' }
}))
