import { StyleSheet } from 'react-native'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { TOUCH_TARGET } from '#app/styles/tokens.js'

/** A secondary action that lines up with the page's text. */
export function TextButton ({ label, ...props }) {
  return (
    <Touchable {...props} label={label} style={styles.target}>
      <Text variant='caption' tone='text' style={styles.label}>{label}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', alignSelf: 'flex-start', justifyContent: 'center' },
  label: { textDecorationLine: 'underline' }
})
