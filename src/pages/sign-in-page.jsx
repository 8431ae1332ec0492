import { useState } from 'react'
import { useSelector } from 'react-redux'
import { BrandPanel } from '#app/components/account/brand-panel.jsx'
import { CodeStep } from '#app/components/account/code-step.jsx'
import { EmailStep } from '#app/components/account/email-step.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { selectExpiredEmail } from '#app/store/account-slice.js'

export function SignInPage () {
  const [email, setEmail] = useState(useSelector(selectExpiredEmail) ?? '')
  const [codeStep, setCodeStep] = useState(null)

  return (
    <Page>
      <BrandPanel />
      {codeStep
        ? <CodeStep email={email} isCodeJustSent={codeStep.isCodeJustSent} onBack={() => setCodeStep(null)} />
        : <EmailStep email={email} onChangeEmail={setEmail} onContinue={setCodeStep} />}
    </Page>
  )
}
