import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { isPlausibleEmail } from '#app/account/email.js'
import { getUserMessage } from '#app/common/errors.js'
import { Banner } from '#app/components/common/banner.jsx'
import { Button } from '#app/components/common/button.jsx'
import { Column } from '#app/components/common/stack.jsx'
import { TextField } from '#app/components/common/text-field.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { StepHeading } from './step-heading.jsx'
import { TextButton } from './text-button.jsx'

const INCOMPLETE_ADDRESS_MESSAGE = 'Enter a full e-mail address, like dj@example.com.'

/** `onContinue({ isCodeJustSent })` leads to the code step. */
export function EmailStep ({ email, onChangeEmail, onContinue }) {
  const { account } = useServices()
  const [isIncomplete, setIsIncomplete] = useState(false)
  const request = useMutation({ mutationFn: () => account.requestCode(email), onSuccess: () => onContinue({ isCodeJustSent: true }) })
  const isRefused = request.error?.code === 'invalid-argument'

  function handleChange (text) {
    setIsIncomplete(false)
    request.reset()
    onChangeEmail(text)
  }

  function runIfValid (action) {
    if (!isPlausibleEmail(email)) setIsIncomplete(true)
    else if (!request.isPending) action()
  }

  const sendCode = () => runIfValid(request.mutate)

  return (
    <>
      <StepHeading stepNumber={1} title='Sign in' message='We e-mail you a code, so there is no password. Your first 14 days are free.' />
      <TextField
        label='E-mail'
        placeholder='you@example.com'
        value={email}
        error={isIncomplete ? INCOMPLETE_ADDRESS_MESSAGE : isRefused && request.error.message}
        readOnly={request.isPending}
        inputMode='email'
        autoComplete='email'
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='send'
        onChangeText={handleChange}
        onSubmitEditing={sendCode}
      />
      {request.isError && !isRefused && <Banner tone='error' message={getUserMessage(request.error)} />}
      <Column>
        <Button variant='primary' label={request.error?.isTransient ? 'Try again' : 'Send code'} isBusy={request.isPending} onPress={sendCode} />
        <TextButton label='I already have a code' onPress={() => runIfValid(() => onContinue({ isCodeJustSent: false }))} />
      </Column>
    </>
  )
}
