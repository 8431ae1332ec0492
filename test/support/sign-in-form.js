import { waitUntil } from './wait-until.js'

/** Waits for `locator`, and presses Try again when a cold start of the emulator exceeds the app's timeout. */
export async function waitWithRetry (phone, locator) {
  const retryButton = phone.page.getByRole('button', { name: 'Try again' })
  await waitUntil(async () => {
    if (await retryButton.isVisible() && await retryButton.isEnabled()) await retryButton.click()
    return locator.isVisible()
  }, { timeoutMs: 120000, intervalMs: 200 })
}

/** Fills in the first step of the sign-in page, and returns the code that the mail server received. */
export async function requestCodeThroughForm (phone, email) {
  await phone.page.getByRole('textbox', { name: 'E-mail' }).fill(email)
  await phone.pressButton('Send code')
  await waitWithRetry(phone, phone.page.getByText('Enter your code'))
  const messages = await phone.evaluate(({ devices }) => devices.listMessages())
  return messages.find(message => message.to === email).text.match(/\d{6}/)[0]
}

export const enterCode = (phone, code) => phone.page.getByLabel('Six-digit code').fill(code)
