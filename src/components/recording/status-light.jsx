import { View } from 'react-native'
import { useTheme } from '#app/styles/theme.js'

export function StatusLight ({ tone, size = 7 }) {
  const { colors } = useTheme()
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: colors[tone] }} />
}
