import { describe, expect, test } from '@jest/globals'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { paths } from '#app/paths.js'
import { recordingStarted, selectIsRecording } from '#app/store/recording-slice.js'
import { TEST_CODE, TEST_EMAIL } from '#test/support/devices/account.js'
import { createFunctionError } from '#test/support/fake-functions.js'
import { renderApp } from '#test/support/render-app.jsx'

const getButton = name => screen.getByRole('button', { name })
const findLibraryTab = () => screen.findByRole('tab', { name: 'Library' })
const enterCode = code => fireEvent.changeText(screen.getByLabelText('Six-digit code'), code)
const listCalls = (app, name) => app.devices.functions.calls.filter(call => call.name === name)

async function pressButton (name) {
  const button = await screen.findByRole('button', { name })
  await act(async () => fireEvent.press(button))
}

async function submitEmail (email = TEST_EMAIL) {
  fireEvent.changeText(await screen.findByPlaceholderText('you@example.com'), email)
  await pressButton('Send code')
}

async function signIn (email) {
  await submitEmail(email)
  await screen.findByText('Enter your code')
  enterCode(TEST_CODE)
  await findLibraryTab()
}

async function renderPage (path, options) {
  const app = await renderApp(options)
  await app.navigate(path)
  return app
}

describe('Sign-in', () => {
  async function renderCodeStep () {
    const app = await renderApp({ isSignedIn: false })
    await submitEmail()
    await screen.findByText('Enter your code')
    return app
  }

  test('a pasted code with a space signs in without a button press', async () => {
    await renderCodeStep()
    enterCode('481 516')
    expect(await findLibraryTab()).toBeOnTheScreen()
  })

  test('an incomplete address is not sent', async () => {
    const app = await renderApp({ isSignedIn: false })
    await submitEmail('dj@example')
    expect(screen.getByText(/Enter a full e-mail address/)).toBeOnTheScreen()
    expect(listCalls(app, 'requestCode')).toEqual([])
  })

  test('a function slower than 10 s shows Try again and keeps the e-mail', async () => {
    const app = await renderApp({ isSignedIn: false })
    app.devices.functions.setHandler('requestCode', () => new Promise(() => {}))
    await submitEmail()
    await app.advanceClock(10000)
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled()
    expect(screen.getByDisplayValue(TEST_EMAIL)).toBeOnTheScreen()
  })

  test('an unreachable function keeps the code for Try again', async () => {
    const app = await renderCodeStep()
    act(() => app.devices.network.setOnline(false))
    enterCode(TEST_CODE)
    await screen.findByRole('button', { name: 'Try again' })
    act(() => app.devices.network.setOnline(true))
    await pressButton('Try again')
    expect(await findLibraryTab()).toBeOnTheScreen()
  })

  test('a wrong code shows the tries left and clears the field', async () => {
    await renderCodeStep()
    enterCode('000000')
    expect(await screen.findByText(/2 tries left/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('')
  })

  test('a void code offers a new one at once', async () => {
    const app = await renderCodeStep()
    app.devices.functions.setHandler('verifyCode', () => { throw createFunctionError('permission-denied', 'Get a new one.', { attemptsLeft: 0 }) })
    enterCode('000000')
    await pressButton('Send a new code')
    expect(await screen.findByText(/New code sent/)).toBeOnTheScreen()
  })

  test('Resend appears after 30 s', async () => {
    const app = await renderCodeStep()
    expect(screen.getByText('Resend in 0:30')).toBeOnTheScreen()
    await app.advanceClock(30000)
    expect(getButton('Resend code')).toBeEnabled()
  })

  test('Change e-mail returns with the address filled in', async () => {
    await renderCodeStep()
    await pressButton('Change e-mail')
    expect(screen.getByDisplayValue(TEST_EMAIL)).toBeOnTheScreen()
  })

  test('an expired sign-in leads to the form with the address filled in', async () => {
    const app = await renderPage(paths.purchase)
    act(() => app.devices.auth.credential.set(null))
    await pressButton('Sign in again')
    expect(await screen.findByDisplayValue(TEST_EMAIL)).toBeOnTheScreen()
  })

  test('an expired sign-in does not offer sign-out while offline', async () => {
    const app = await renderPage(paths.purchase)
    act(() => app.devices.auth.credential.set(null))
    act(() => app.devices.network.setOnline(false))
    expect(await screen.findByRole('button', { name: 'Needs internet' })).toBeDisabled()
  })

  test('losing the credential does not end a recording', async () => {
    const app = await renderPage(paths.record)
    await app.advanceClock(200)
    await pressButton('Start recording')
    await app.advanceClock(500)
    act(() => app.devices.auth.credential.set(null))
    await app.advanceClock(500)
    expect(selectIsRecording(app.services.store.getState())).toBe(true)
    expect(app.getPath()).toBe(paths.recording)
  })

  test("sign-out keeps an account's recordings and hides them from another account", async () => {
    const app = await renderApp()
    await app.addSession({ title: 'Closing set' })
    await act(() => app.services.account.signOut())
    await signIn('other@example.com')
    expect(app.services.library.getSessionsById()).toEqual({})

    await act(() => app.services.account.signOut())
    await signIn(TEST_EMAIL)
    expect(await screen.findByText('Closing set')).toBeOnTheScreen()
  })
})

describe('Purchase', () => {
  async function buyWithOutcome (outcome) {
    const app = await renderPage(paths.purchase, { trialDay: 12 })
    await screen.findByRole('button', { name: 'Unlock for £19.99' })
    app.devices.billing.outcome.set(outcome)
    await pressButton('Unlock for £19.99')
  }

  test('a successful purchase shows the unlock', async () => {
    await buyWithOutcome('success')
    expect(await screen.findByText('Thank you')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Restore purchase' })).toBeNull()
  })

  test.each([
    ['cancel', 'Cancelled'], ['pending', 'Waiting for payment'], ['failure', 'Not unlocked'], ['unreachable', 'Store unreachable']
  ])('store outcome %s shows "%s" and leaves the trial as it was', async (outcome, title) => {
    await buyWithOutcome(outcome)
    expect(await screen.findByText(title)).toBeOnTheScreen()
    expect(screen.getByText('3 days left')).toBeOnTheScreen()
  })

  test('Restore without a purchase says so', async () => {
    await renderPage(paths.purchase)
    await pressButton('Restore purchase')
    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen()
  })

  test('Try again loads the price after the store was unreachable', async () => {
    const app = await renderApp()
    app.devices.billing.outcome.set('unreachable')
    await app.navigate(paths.purchase)
    await screen.findByText('Store unreachable')
    app.devices.billing.outcome.set('success')
    await pressButton('Try again')
    expect(await screen.findByRole('button', { name: 'Unlock for £19.99' })).toBeEnabled()
  })
})

describe('Delete account', () => {
  async function renderWithSession () {
    const app = await renderApp()
    const session = await app.addSession({ title: 'Closing set' })
    await app.navigate(paths.deleteAccount)
    return { app, session }
  }

  async function deleteAccount ({ shouldEraseRecordings } = {}) {
    if (shouldEraseRecordings) fireEvent.press(screen.getByRole('switch', { name: 'Remove the recordings too' }))
    await pressButton('Delete my account')
    await pressButton('Delete')
  }

  test('by default the same address gets its recordings back', async () => {
    await renderWithSession()
    await deleteAccount()
    await signIn(TEST_EMAIL)
    expect(await screen.findByText('Closing set')).toBeOnTheScreen()
  })

  test('"Remove the recordings too" erases the files and records', async () => {
    const { app, session } = await renderWithSession()
    await deleteAccount({ shouldEraseRecordings: true })
    await waitFor(async () => expect(await app.devices.deviceStorage.getAllKeys()).toEqual([]))
    expect(await app.devices.mediaStore.get(session.audioPath)).toBeNull()
  })

  test('a server failure erases nothing', async () => {
    const { app, session } = await renderWithSession()
    app.devices.functions.setHandler('deleteAccount', () => { throw createFunctionError('internal', 'Try again in a moment.') })
    await deleteAccount({ shouldEraseRecordings: true })
    expect(await screen.findByText('Not deleted')).toBeOnTheScreen()
    expect(await app.devices.mediaStore.get(session.audioPath)).not.toBeNull()
  })

  test('deletion is unavailable offline', async () => {
    const app = await renderPage(paths.deleteAccount)
    act(() => app.devices.network.setOnline(false))
    expect(getButton('Delete my account')).toBeDisabled()
  })

  test('deletion is unavailable during a recording', async () => {
    const { app, session } = await renderWithSession()
    act(() => { app.services.store.dispatch(recordingStarted(session.id)) })
    expect(getButton('Delete my account')).toBeDisabled()
  })

  test('the privacy page names what is kept after deletion', async () => {
    await renderPage(paths.privacy)
    expect(screen.getByText(/keyed hash of your address/)).toBeOnTheScreen()
  })
})
