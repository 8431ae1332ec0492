import { useWindowDimensions } from 'react-native'
import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { createThemedStyles } from '#app/styles/theme.js'
import { SPACE } from '#app/styles/tokens.js'

const MIN_HEIGHT_FOR_ICON = 700

/** The one large target of the Recording page. It fills the height that is left. `children` are drawn behind the label. */
export function BoothButton ({ icon, label, caption, children, ...props }) {
  const styles = useStyles()
  const { height, fontScale } = useWindowDimensions()

  return (
    <Touchable {...props} label={label} accessibilityHint={caption} style={styles.button}>
      {children}
      {height / fontScale >= MIN_HEIGHT_FOR_ICON && <Icon source={icon} size={36} tone='accent' />}
      <Text hasGlow variant='display' tone='accent' maxFontSizeMultiplier={1} style={styles.label}>{label}</Text>
      <Text variant='caption' maxFontSizeMultiplier={1.5} style={styles.caption}>{caption}</Text>
    </Touchable>
  )
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexGrow: 1,
    flexShrink: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.md,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentWash
  },
  label: { fontSize: 44, lineHeight: 52 },
  caption: { textAlign: 'center' }
}))
