import { StatusBar, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { DARK_THEME, ThemeContext, useTheme } from '#app/styles/theme.js'

/** Fills the display with the theme's surface and keeps its children clear of the system bars. */
export function Screen ({ isDark = false, hasBottomInset = true, children }) {
  const systemTheme = useTheme()
  const theme = isDark ? DARK_THEME : systemTheme
  const insets = useSafeAreaInsets()
  const frame = {
    flex: 1,
    backgroundColor: theme.colors.surface,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0
  }

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <View style={frame}>{children}</View>
    </ThemeContext>
  )
}
