import { createThemedStyles } from '#app/styles/theme.js'
import { TOUCH_TARGET } from '#app/styles/tokens.js'
import { Icon } from './icon.jsx'
import { Touchable } from './touchable.jsx'

/** `label` is for screen readers. `variant`: plain, outline or selected. */
export function IconButton ({ icon, variant = 'plain', tone, iconSize = 20, style, ...props }) {
  const styles = useStyles()
  return (
    <Touchable {...props} style={[styles.button, styles[variant], style]}>
      <Icon source={icon} size={iconSize} tone={tone ?? (variant === 'selected' ? 'accent' : 'text')} />
    </Touchable>
  )
}

const useStyles = createThemedStyles(colors => ({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  outline: { borderWidth: 1, borderColor: colors.border },
  selected: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.accentWash }
}))
