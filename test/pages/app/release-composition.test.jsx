import { afterEach, expect, jest, test } from '@jest/globals'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { App } from '#app/app.jsx'
import { startApplication } from '#app/application.js'
import { createAccountTestDevices } from '#test/support/devices/account.js'
import { createMemoryStorage } from '#test/support/memory-storage.js'
import { installNativeModuleStubs } from '#test/support/native-module-stubs.js'

installNativeModuleStubs()
const { createAccountDevices } = require('#app/device/account/create-devices.js')
const { createPhoneDevices } = require('#app/device/phone-devices.js')

const CONFIG = {
  firebase: { apiKey: 'key', projectId: 'project', appId: 'app' },
  functionsUrl: 'https://functions.invalid',
  unlockProductId: 'com.boothtape.unlock'
}

let application

function launchApp (createAccount) {
  application = startApplication(createPhoneDevices(createAccount))
  render(<App application={application} />)
}

afterEach(() => application.stop())

test('the adapters of index.js launch to the sign-in page', async () => {
  launchApp(devices => createAccountDevices({ ...devices, config: CONFIG }))
  expect(await screen.findByLabelText(/e-mail/i)).toBeOnTheScreen()
})

test('for a signed-in account, every controller starts on the phone adapters and Record setup looks for a mixer', async () => {
  const consoleError = jest.spyOn(console, 'error')
  launchApp(devices => {
    const deviceStorage = createMemoryStorage()
    return { deviceStorage, ...createAccountTestDevices({ ...devices, deviceStorage }), fetch: () => Promise.reject(new TypeError('Network request failed')) }
  })
  fireEvent.press(await screen.findByRole('button', { name: 'Record' }))
  expect((await screen.findAllByText(/no mixer/i)).length).toBeGreaterThan(0)
  expect(consoleError).not.toHaveBeenCalled()
})
