import { View } from 'react-native'
import { ListRow } from './list-row.jsx'
import { Sheet } from './sheet.jsx'

/** A Sheet of `actions`: the props of a ListRow each. `onClose` is called before the action, unless it has `keepsOpen`. */
export function ActionSheet ({ title, actions, onClose }) {
  function chooseAction ({ keepsOpen, onPress }) {
    if (!keepsOpen) onClose()
    onPress()
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map(({ keepsOpen, onPress, ...rowProps }, index) => (
          <ListRow key={index} {...rowProps} onPress={() => chooseAction({ keepsOpen, onPress })} />
        ))}
      </View>
    </Sheet>
  )
}
