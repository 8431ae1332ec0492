import { Children, cloneElement } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { useLayoutWidth } from '#app/hooks/use-layout-width.js'
import { SPACE } from '#app/styles/tokens.js'

const GAP = SPACE.sm

/** The button width that fills the lines evenly: six buttons wrap as three and three, not five and one. */
function getButtonWidth ({ rowWidth, minWidth, buttonCount }) {
  const maxColumnCount = Math.max(1, Math.floor((rowWidth + GAP) / (minWidth + GAP)))
  const columnCount = Math.ceil(buttonCount / Math.ceil(buttonCount / maxColumnCount))
  return Math.floor((rowWidth + GAP) / columnCount - GAP) - 1
}

/** Buttons of equal width. They wrap when one would be narrower than `minButtonWidth`, scaled by the text size. */
export function ButtonRow ({ minButtonWidth = 120, children, ...props }) {
  const minWidth = minButtonWidth * Math.max(1, useWindowDimensions().fontScale)
  const [rowWidth, onLayout] = useLayoutWidth()
  const buttons = Children.toArray(children)
  const flexBasis = rowWidth > 0 ? getButtonWidth({ rowWidth, minWidth, buttonCount: buttons.length }) : minWidth

  return (
    <View {...props} onLayout={onLayout} style={styles.row}>
      {buttons.map(button => cloneElement(button, { style: [styles.button, { flexBasis }, button.props.style] }))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  button: { flexGrow: 1, maxWidth: '100%' }
})
