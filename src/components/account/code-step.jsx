import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { normalizeEmail } from '#app/account/email.js'
import { getUserMessage } from '#app/common/errors.js'
import { formatDuration } from '#app/common/format.js'
import { Banner } from '#app/components/common/banner.jsx'
import { Button } from '#app/components/common/button.jsx'
import { Column, Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useHardwareBack } from '#app/hooks/use-hardware-back.js'
import { useServices } from '#app/hooks/use-services.js'
import { CODE_LENGTH, CodeInput } from './code-input.jsx'
import { StepHeading } from './step-heading.jsx'
import { TextButton } from './text-button.jsx'
import { useCountdown } from './use-countdown.js'

const RESEND_DELAY_MS = 30000

const isWrongCode = error => error?.code === 'permission-denied'

export function CodeStep ({ email, isCodeJustSent, onBack }) {
  const { account } = useServices()
  const [code, setCode] = useState('')
  const countdown = useCountdown(isCodeJustSent ? RESEND_DELAY_MS : 0)
  useHardwareBack(onBack)

  const verification = useMutation({
    mutationFn: code => account.verifyCode({ email, code }),
    onError: error => { if (isWrongCode(error)) setCode('') }
  })
  const resend = useMutation({
    mutationFn: () => account.requestCode(email),
    onSuccess () {
      setCode('')
      verification.reset()
      countdown.restart(RESEND_DELAY_MS)
    }
  })

  function submitCode (code) {
    if (resend.isError) resend.reset()
    verification.mutate(code)
  }

  function handleChange (nextCode) {
    if (verification.isPending || nextCode === code) return
    setCode(nextCode)
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode)
    else verification.reset()
  }

  const refusal = isWrongCode(verification.error) ? verification.error : null
  const failure = resend.error ?? (refusal ? null : verification.error)
  const isCodeVoid = refusal?.details.attemptsLeft === 0
  const message = `${resend.isSuccess ? 'New code sent' : 'Sent'} to ${normalizeEmail(email)}. It works for 10 minutes.`

  return (
    <>
      <StepHeading stepNumber={2} title='Enter your code' message={message} />
      <Column>
        <CodeInput value={code} isInvalid={Boolean(refusal)} onChange={handleChange} />
        {refusal && <Text role='alert' variant='caption' tone='accent'>{refusal.message}</Text>}
      </Column>
      {failure && <Banner tone='error' message={getUserMessage(failure)} />}
      <Column>
        {isCodeVoid
          ? <Button variant='primary' label='Send a new code' isBusy={resend.isPending} onPress={resend.mutate} />
          : <Button variant='primary' label={verification.error?.isTransient ? 'Try again' : 'Sign in'} isBusy={verification.isPending} isDisabled={code.length < CODE_LENGTH} onPress={() => submitCode(code)} />}
        <Row isSpread canWrap>
          <TextButton label='Change e-mail' onPress={onBack} />
          {!isCodeVoid && <ResendControl remainingMs={countdown.remainingMs} isPending={resend.isPending} onPress={resend.mutate} />}
        </Row>
      </Column>
    </>
  )
}

function ResendControl ({ remainingMs, isPending, onPress }) {
  if (isPending) return <Text variant='caption'>Sending…</Text>
  if (remainingMs > 0) return <Text variant='caption'>Resend in {formatDuration(remainingMs)}</Text>
  return <TextButton label='Resend code' onPress={onPress} />
}
