import { ButtonRow } from './button-row.jsx'
import { Button } from './button.jsx'

const CHARACTER_WIDTH = 7.2
const BUTTON_INSETS = 8

/** One choice of `options`: `{ value, label, isDisabled }`. `label` names the group for screen readers. */
export function SegmentedControl ({ label, options, value, onChange }) {
  const longestLabelLength = Math.max(...options.map(option => option.label.length))

  return (
    <ButtonRow role='radiogroup' aria-label={label} minButtonWidth={longestLabelLength * CHARACTER_WIDTH + BUTTON_INSETS}>
      {options.map(option => (
        <Button
          key={String(option.value)}
          isCompact
          role='radio'
          aria-checked={option.value === value}
          variant={option.value === value ? 'selected' : 'outline'}
          label={option.label}
          isDisabled={option.isDisabled}
          onPress={() => onChange(option.value)}
          style={{ paddingHorizontal: 2 }}
        />
      ))}
    </ButtonRow>
  )
}
