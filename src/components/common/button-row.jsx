import { Children, cloneElement } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { SPACE } from '#app/styles/tokens.js'

/** Buttons of equal width. They wrap when one would be narrower than `minButtonWidth`, scaled by the text size. */
export function ButtonRow ({ minButtonWidth = 120, children, ...props }) {
  const { fontScale } = useWindowDimensions()
  const buttonStyle = { flexGrow: 1, flexBasis: minButtonWidth * Math.max(1, fontScale), maxWidth: '100%' }

  return (
    <View {...props} style={styles.row}>
      {Children.toArray(children).map(child => cloneElement(child, { style: [buttonStyle, child.props.style] }))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm }
})
