import { useRef, useState } from 'react'
import { useMutation } from '@tanstack/react-query'
import { getUserMessage } from '#app/common/errors.js'
import { formatDuration } from '#app/common/format.js'
import { Banner } from '#app/components/common/banner.jsx'
import { ButtonRow } from '#app/components/common/button-row.jsx'
import { Button } from '#app/components/common/button.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { TextField } from '#app/components/common/text-field.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { readTrackInput } from '#app/tracklist/track-input.js'
import { TIME_INPUT_PROPS } from './time-input-props.js'

const getFields = ({ atMs, artist, title }) => ({ time: atMs === null ? '' : formatDuration(atMs), artist, title })

/** Adds or edits `track`. `positionMs` is the observable play position in the Session's original. */
export function TrackSheet ({ session, track, isNew, positionMs, onClose }) {
  const { tracklists } = useServices()
  const initialFields = getFields(track)
  const [fields, setFields] = useState(initialFields)
  const [errors, setErrors] = useState({})
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const artistInput = useRef(null)
  const save = useMutation({ mutationFn: values => tracklists.saveTrack(session.id, { ...values, id: track.id }), onSuccess: onClose })
  const deletion = useAction(() => tracklists.deleteTracks(session.id, [track.id]), { onSuccess: onClose })
  const isChanged = Object.keys(fields).some(name => fields[name] !== initialFields[name])

  function setField (name, text) {
    setFields({ ...fields, [name]: text })
    setErrors({ ...errors, [name]: undefined })
  }

  function submitTrack () {
    const { values, errors: fieldErrors } = readTrackInput({ fields, durationMs: session.durationMs })
    if (fieldErrors) return setErrors(fieldErrors)
    // The field shows whole seconds, so an untouched time keeps its fraction.
    save.mutate(fields.time === initialFields.time ? { ...values, atMs: track.atMs } : values)
  }

  const getFieldProps = name => ({ value: fields[name], error: errors[name], onChangeText: text => setField(name, text) })

  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        title='Discard changes?'
        message='This track has not been saved.'
        cancelLabel='Keep editing'
        confirmLabel='Discard'
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    )
  }

  return (
    <Sheet title={isNew ? 'Add track' : 'Edit track'} isDismissable={!isChanged} onClose={isChanged ? () => setIsConfirmingDiscard(true) : onClose}>
      <TextField {...TIME_INPUT_PROPS} {...getFieldProps('time')} label='Starts at'>
        <Button isCompact variant='plain' label='Use playhead' onPress={() => setField('time', formatDuration(positionMs.get()))} />
      </TextField>
      <TextField
        {...getFieldProps('title')}
        label='Title'
        autoFocus={isNew}
        autoCapitalize='words'
        autoCorrect={false}
        enterKeyHint='next'
        submitBehavior='submit'
        onSubmitEditing={() => artistInput.current.focus()}
      />
      <TextField {...getFieldProps('artist')} ref={artistInput} label='Artist' autoCapitalize='words' autoCorrect={false} enterKeyHint='done' onSubmitEditing={submitTrack} />
      {save.error && <Banner tone='error' message={getUserMessage(save.error)} />}
      <ButtonRow>
        {!isNew && <Button label='Delete' accessibilityLabel='Delete track' onPress={deletion.run} />}
        <Button variant='primary' label='Save' isBusy={save.isPending} onPress={submitTrack} />
      </ButtonRow>
    </Sheet>
  )
}
