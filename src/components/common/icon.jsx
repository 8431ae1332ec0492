import { useTheme } from '#app/styles/theme.js'

/** `source` is a Lucide icon component and `tone` is a colour role. */
export function Icon ({ source: Source, size = 20, tone = 'text' }) {
  const { colors } = useTheme()
  return <Source aria-hidden size={size} color={colors[tone]} strokeWidth={1.5} style={{ flexShrink: 0 }} />
}
