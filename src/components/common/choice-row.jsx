import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { Icon } from './icon.jsx'
import { ListRow } from './list-row.jsx'

const ICONS_BY_ROLE = { checkbox: { checked: SquareCheck, unchecked: Square }, radio: { checked: CircleCheck, unchecked: Circle } }

/** A ListRow with a `role` of checkbox or radio. Without `onPress` it cannot be chosen. */
export function ChoiceRow ({ role, isChecked, ...props }) {
  const icon = <Icon source={ICONS_BY_ROLE[role][isChecked ? 'checked' : 'unchecked']} tone={isChecked ? 'accent' : 'muted'} />
  return <ListRow {...props} role={role} aria-checked={isChecked} label={props.title} leading={icon} />
}
