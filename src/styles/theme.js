import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'
import { DARK_COLORS, LIGHT_COLORS } from './colors.js'

export const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS }
export const DARK_THEME = { isDark: true, colors: DARK_COLORS }
/** A panel on a dark page sinks into it. */
export const SUNKEN_DARK_THEME = { isDark: true, colors: { ...DARK_COLORS, surface: DARK_COLORS.sunken } }

export const ThemeContext = createContext(LIGHT_THEME)

export function useTheme () {
  return useContext(ThemeContext)
}

/** Returns a hook that gives the style sheet of `defineStyles(colors)` for the nearest theme. */
export function createThemedStyles (defineStyles) {
  const stylesByTheme = new Map(
    [LIGHT_THEME, DARK_THEME, SUNKEN_DARK_THEME].map(theme => [theme, StyleSheet.create(defineStyles(theme.colors))])
  )
  return function useStyles () {
    return stylesByTheme.get(useTheme())
  }
}
