import { View } from 'react-native'
import { DARK_THEME, SUNKEN_DARK_THEME, ThemeContext, useTheme } from '#app/styles/theme.js'
import { SPACE } from '#app/styles/tokens.js'

/** The dark panel for sound and progress. Components inside it read the dark theme. */
export function Panel ({ style, children, ...props }) {
  const isOnDarkPage = useTheme().isDark
  const theme = isOnDarkPage ? SUNKEN_DARK_THEME : DARK_THEME
  const { surface, border } = theme.colors
  const frame = { padding: SPACE.md, gap: SPACE.md, backgroundColor: surface, borderWidth: 1, borderColor: isOnDarkPage ? border : surface }

  return (
    <ThemeContext value={theme}>
      <View {...props} style={[frame, style]}>{children}</View>
    </ThemeContext>
  )
}
