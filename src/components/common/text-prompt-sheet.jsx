import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { getUserMessage } from '#app/common/errors.js'
import { Button } from './button.jsx'
import { Sheet } from './sheet.jsx'
import { TextField } from './text-field.jsx'

/** Edits one line of text. When `onSave(text)` rejects, the sheet stays open with the text and the error. */
export function TextPromptSheet ({ title, initialText, onSave, onClose, children, ...fieldProps }) {
  const [text, setText] = useState(initialText)
  const save = useMutation({ mutationFn: () => onSave(text), onSuccess: onClose })

  return (
    <Sheet title={title} onClose={onClose} isDismissable={text === initialText}>
      <TextField
        {...fieldProps}
        autoFocus
        selectTextOnFocus
        enterKeyHint='done'
        value={text}
        error={save.error && getUserMessage(save.error)}
        onChangeText={setText}
        onSubmitEditing={() => save.mutate()}
      />
      <Button variant='primary' label='Save' isBusy={save.isPending} onPress={save.mutate} />
      {children}
    </Sheet>
  )
}
