import { startApplication } from '#app/application.js'
import { createTestDevices } from './test-devices.js'
import { waitUntil } from './wait-until.js'

/** The whole app without React, signed in. It stops when the test of `testContext` ends. */
export async function launchApplication (testContext, overrides) {
  const application = startApplication(createTestDevices(overrides))
  testContext.after(application.stop)
  const { services } = await waitUntil(() => application.accountScope.get().status === 'open' && application.accountScope.get())
  return { application, services }
}
