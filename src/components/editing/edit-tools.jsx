import Crop from 'lucide-react-native/icons/crop'
import Link from 'lucide-react-native/icons/link'
import Scissors from 'lucide-react-native/icons/scissors'
import TrendingDown from 'lucide-react-native/icons/trending-down'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import { formatPreciseDuration } from '#app/common/format.js'
import { ButtonRow } from '#app/components/common/button-row.jsx'
import { Button } from '#app/components/common/button.jsx'

const TOOLS = {
  cut: { icon: Scissors, label: 'Cut', result: 'Cut', hint: 'Removes the selection', needsPartialSelection: true },
  trim: { icon: Crop, label: 'Trim', result: 'Trimmed to', hint: 'Keeps only the selection', needsPartialSelection: true },
  join: { icon: Link, label: 'Join', result: 'Joined', hint: 'Adds audio to the end' },
  fadeIn: { icon: TrendingUp, label: 'Fade in', result: 'Faded in', hint: 'Fades in over the selection' },
  fadeOut: { icon: TrendingDown, label: 'Fade out', result: 'Faded out', hint: 'Fades out over the selection' }
}

export function describeOperation ({ type, startMs, endMs }) {
  return `${TOOLS[type].result} ${formatPreciseDuration(startMs)}–${formatPreciseDuration(endMs)}.`
}

/** `onChoose` gets the type of the Operation. */
export function EditTools ({ isEverythingSelected, onChoose }) {
  return (
    <ButtonRow minButtonWidth={62}>
      {Object.entries(TOOLS).map(([type, { icon, label, hint, needsPartialSelection = false }]) => (
        <Button key={type} isStacked icon={icon} label={label} accessibilityHint={hint} isDisabled={needsPartialSelection && isEverythingSelected} onPress={() => onChoose(type)} />
      ))}
    </ButtonRow>
  )
}
