import { MD3DarkTheme, MD3LightTheme, configureFonts } from 'react-native-paper'
import { FONTS } from './tokens.js'

const fonts = configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 } })

export function createPaperTheme ({ isDark, colors }) {
  const base = isDark ? MD3DarkTheme : MD3LightTheme
  return {
    ...base,
    fonts,
    roundness: 0,
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.surface,
      surface: colors.surface,
      surfaceVariant: colors.divider,
      onSurface: colors.text,
      outline: colors.border,
      outlineVariant: colors.divider,
      backdrop: colors.backdrop
    }
  }
}
