import { Column } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'

export function StepHeading ({ stepNumber, title, message }) {
  return (
    <Column>
      <Text variant='label'>Step {stepNumber} of 2</Text>
      <Text role='heading' variant='heading'>{title}</Text>
      <Text variant='caption'>{message}</Text>
    </Column>
  )
}
