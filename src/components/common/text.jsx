import { StyleSheet } from 'react-native'
import { Text as PaperText } from 'react-native-paper'
import { useTheme } from '#app/styles/theme.js'
import { FONTS, MAX_FONT_SCALE, TEXT_STYLES } from '#app/styles/tokens.js'

const variantStyles = StyleSheet.create(TEXT_STYLES)
const MUTED_VARIANTS = ['label', 'caption']

/** The style and scaling props of a text variant, for Text and for text inputs. */
export function useTextAppearance ({ variant = 'body', tone, hasGlow = false }) {
  const { colors } = useTheme()
  const color = colors[tone ?? (MUTED_VARIANTS.includes(variant) ? 'muted' : 'text')]
  return {
    style: [variantStyles[variant], { color }, hasGlow && { textShadowColor: colors.glow, textShadowOffset: { width: 0, height: 0 }, textShadowRadius: 12 }],
    maxFontSizeMultiplier: TEXT_STYLES[variant].fontFamily === FONTS.display ? MAX_FONT_SCALE.display : MAX_FONT_SCALE.text
  }
}

/** `variant` is a key of TEXT_STYLES and `tone` is a colour role. */
export function Text ({ variant, tone, hasGlow, style, ...props }) {
  const appearance = useTextAppearance({ variant, tone, hasGlow })
  return <PaperText {...appearance} {...props} style={[appearance.style, style]} />
}
