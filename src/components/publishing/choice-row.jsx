import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import SquareDot from 'lucide-react-native/icons/square-dot'
import { Icon } from '#app/components/common/icon.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'

const CHECKED_ICON_BY_ROLE = { checkbox: SquareCheck, radio: SquareDot }

/** A ListRow with a `role` of checkbox or radio. Without `onPress` it cannot be chosen. */
export function ChoiceRow ({ role, isChecked, ...props }) {
  const icon = <Icon source={isChecked ? CHECKED_ICON_BY_ROLE[role] : Square} tone={isChecked ? 'accent' : 'muted'} />
  return <ListRow {...props} role={role} aria-checked={isChecked} label={props.title} leading={icon} />
}
