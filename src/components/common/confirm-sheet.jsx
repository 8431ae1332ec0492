import { ButtonRow } from './button-row.jsx'
import { Button } from './button.jsx'
import { Sheet } from './sheet.jsx'
import { Text } from './text.jsx'

export function ConfirmSheet ({ title, message, confirmLabel, cancelLabel = 'Cancel', isBusy, onConfirm, onClose, children }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone='muted'>{message}</Text>
      {children}
      <ButtonRow>
        <Button label={cancelLabel} onPress={onClose} />
        <Button variant='primary' label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      </ButtonRow>
    </Sheet>
  )
}
