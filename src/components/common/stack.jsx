import { View } from 'react-native'
import { SPACE } from '#app/styles/tokens.js'

/** `gap` is a key of SPACE. */
export function Column ({ gap = 'sm', style, ...props }) {
  return <View {...props} style={[{ gap: SPACE[gap] }, style]} />
}

/** Children side by side. `isSpread` pushes them to the ends, and `canWrap` lets large text take more lines. */
export function Row ({ gap = 'sm', isSpread, canWrap, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE[gap],
    justifyContent: isSpread ? 'space-between' : 'flex-start',
    flexWrap: canWrap ? 'wrap' : 'nowrap'
  }
  return <View {...props} style={[layout, style]} />
}
