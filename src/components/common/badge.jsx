import { View } from 'react-native'
import { useTheme } from '#app/styles/theme.js'
import { Text } from './text.jsx'

export function Badge ({ label, tone = 'muted' }) {
  const { colors } = useTheme()
  return (
    <View style={{ paddingHorizontal: 5, paddingVertical: 1, borderWidth: 1, borderColor: tone === 'muted' ? colors.border : colors[tone] }}>
      <Text variant='label' tone={tone}>{label}</Text>
    </View>
  )
}
