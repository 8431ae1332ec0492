import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { StyleSheet } from 'react-native'
import { Icon } from '#app/components/common/icon.jsx'
import { Column, Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useTheme } from '#app/styles/theme.js'
import { SPACE } from '#app/styles/tokens.js'

/** A problem in solid colour, so that it is noticed from across the booth. `tone` is warning or accent. */
export function BoothNotice ({ tone, title, advice }) {
  const { colors } = useTheme()
  return (
    <Row role='alert' aria-live='assertive' gap='md' style={[styles.notice, { backgroundColor: colors[tone] }]}>
      <Icon source={TriangleAlert} size={28} tone='onAccent' />
      <Column style={styles.text}>
        <Text variant='heading' tone='onAccent'>{title}</Text>
        <Text variant='caption' tone='onAccent'>{advice}</Text>
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  text: { flex: 1, gap: 0 }
})
