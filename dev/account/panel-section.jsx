import { useEffect, useState, useSyncExternalStore } from 'react'
import { useObservable } from '#app/hooks/use-observable.js'
import { TRIAL_DAYS, selectTrialDaysLeft, selectUser } from '#app/store/account-slice.js'
import { PanelButton, PanelSection, PanelSelect } from '../panel/controls.jsx'
import { STORE_OUTCOMES } from './fake-billing.js'

const TEST_EMAIL = 'dj@example.com'
const INBOX_POLL_INTERVAL_MS = 1500
const SHOWN_MESSAGE_COUNT = 3
const DAY_OPTIONS = Array.from({ length: TRIAL_DAYS + 1 }, (_, index) => ({ value: index + 1, label: index < TRIAL_DAYS ? index + 1 : `${index + 1} (ended)` }))
const OUTCOME_OPTIONS = STORE_OUTCOMES.map(outcome => ({ value: outcome, label: outcome }))

function Inbox ({ listMessages }) {
  const [messages, setMessages] = useState([])

  useEffect(() => {
    const timer = setInterval(() => listMessages().then(setMessages, () => {}), INBOX_POLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [listMessages])

  if (messages.length === 0) return <p>The inbox is empty. Sign-in codes arrive here.</p>
  return messages.slice(0, SHOWN_MESSAGE_COUNT).map(({ id, to, subject }) => <p key={id}><strong>{subject}</strong><br />to {to}</p>)
}

export function AccountPanelSection ({ devices, services: { store } }) {
  const { billing } = devices
  const user = useSyncExternalStore(store.subscribe, () => selectUser(store.getState()))
  const daysLeft = useSyncExternalStore(store.subscribe, () => selectTrialDaysLeft(store.getState()))
  const outcome = useObservable(billing.outcome)

  if (!user) {
    return (
      <PanelSection title='Inbox'>
        <Inbox listMessages={devices.listMessages} />
        <PanelButton label={`Sign in as ${TEST_EMAIL}`} onPress={() => devices.signInAs(TEST_EMAIL)} />
      </PanelSection>
    )
  }

  return (
    <PanelSection title='Trial and store'>
      <PanelSelect label='Trial day' value={TRIAL_DAYS + 1 - daysLeft} options={DAY_OPTIONS} onChange={devices.setTrialDay} />
      <PanelSelect label='Store outcome' value={outcome} options={OUTCOME_OPTIONS} onChange={billing.outcome.set} />
      <PanelButton label='Approve pending payment' onPress={billing.approvePendingPurchase} />
      {devices.platform === 'ios' && <PanelButton label='Refund purchase' onPress={billing.refundPurchase} />}
      <PanelButton label='Forget store purchase' onPress={billing.forgetPurchase} />
    </PanelSection>
  )
}
