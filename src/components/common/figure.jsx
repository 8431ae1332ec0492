import { View } from 'react-native'
import { Row } from './stack.jsx'
import { Text } from './text.jsx'

/** A labelled number with its unit. Pass a LiveText as the child in place of `value`. */
export function Figure ({ label, value, unit, tone, style, children }) {
  return (
    <View style={style}>
      <Text variant='label'>{label}</Text>
      <Row gap='xs' style={{ alignItems: 'baseline' }}>
        {children ?? <Text variant='figure' tone={tone}>{value}</Text>}
        {Boolean(unit) && <Text variant='caption'>{unit}</Text>}
      </Row>
    </View>
  )
}
