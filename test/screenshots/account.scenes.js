import { createId } from '#app/common/create-id.js'
import { paths } from '#app/paths.js'
import { enterCode, requestCodeThroughForm, waitWithRetry } from '#test/support/sign-in-form.js'

const UNLOCK_LABEL = 'Unlock for £19.99'

const waitForText = (phone, text) => phone.page.getByText(text).first().waitFor()
const setOnline = (phone, isOnline) => phone.evaluate(({ devices }, isOnline) => devices.network.setOnline(isOnline), isOnline)
const setOutcome = (phone, outcome) => phone.evaluate(({ devices }, outcome) => devices.billing.outcome.set(outcome), outcome)
const setTrialDay = (phone, day) => phone.evaluate(({ devices }, day) => devices.setTrialDay(day), day)

export async function showSignIn ({ phone, capture }) {
  const email = `dj-${createId().slice(0, 4)}@example.com`
  const emailField = phone.page.getByRole('textbox', { name: 'E-mail' })
  await emailField.waitFor()
  await capture('sign-in-email')

  await emailField.fill('dj@example')
  await phone.pressButton('Send code')
  await capture('sign-in-invalid-email')

  await setOnline(phone, false)
  await emailField.fill(email)
  await phone.pressButton('Send code')
  await waitForText(phone, 'could not be reached')
  await capture('sign-in-unreachable')

  await setOnline(phone, true)
  await emailField.clear()
  const code = await requestCodeThroughForm(phone, email)
  await enterCode(phone, '481')
  await capture('sign-in-code')

  const wrongCode = code === '000000' ? '111111' : '000000'
  await enterCode(phone, wrongCode)
  await waitWithRetry(phone, phone.page.getByText('not right'))
  await capture('sign-in-wrong-code')

  await enterCode(phone, wrongCode)
  await waitForText(phone, /1 try left|Get a new one/)
  await enterCode(phone, wrongCode)
  await waitForText(phone, 'Send a new code')
  await capture('sign-in-void-code')
}

export async function showPurchase ({ phone, capture }) {
  await phone.signIn()
  await setOutcome(phone, 'unreachable')
  await phone.navigate(paths.purchase)
  await waitForText(phone, 'Store unreachable')
  await capture('purchase-store-unreachable')

  await setOutcome(phone, 'success')
  await phone.pressButton('Try again')
  await setTrialDay(phone, 12)
  await capture('purchase-trial')

  await setTrialDay(phone, 15)
  await capture('purchase-trial-ended')

  await phone.pressButton('Restore purchase')
  await waitForText(phone, 'Nothing to restore')
  await capture('purchase-nothing-to-restore')

  for (const [outcome, title] of [['cancel', 'Cancelled'], ['failure', 'Not unlocked'], ['pending', 'Waiting for payment']]) {
    await setOutcome(phone, outcome)
    await phone.pressButton(UNLOCK_LABEL)
    await waitForText(phone, title)
    await capture(`purchase-${outcome}`)
  }

  await setOutcome(phone, 'success')
  await setOnline(phone, false)
  await phone.pressButton(UNLOCK_LABEL)
  await waitForText(phone, 'Almost there')
  await capture('purchase-unconfirmed')

  await setOnline(phone, true)
  await waitForText(phone, 'Thank you')
  await phone.page.getByText('went through').waitFor({ state: 'hidden' })
  await capture('purchase-unlocked')
}

export async function showPrivacyAndDeletion ({ phone, capture }) {
  await phone.signIn()
  await phone.navigate(paths.privacy)
  await capture('privacy')
  await phone.page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded()
  await capture('privacy-end')

  await phone.pressButton('Delete account')
  await capture('delete-account')

  await phone.page.getByRole('switch', { name: 'Remove the recordings too' }).click()
  await phone.pressButton('Delete my account')
  await capture('delete-account-confirm')

  await phone.pressButton('Cancel')
  await setOnline(phone, false)
  await capture('delete-account-offline')

  await setOnline(phone, true)
  await phone.evaluate(({ devices }) => devices.auth.signOut())
  await phone.navigate(paths.settings)
  await waitForText(phone, 'Your sign-in has expired')
  await capture('sign-in-expired')
}
