import { afterEach } from '@jest/globals'
import { act, render, waitFor } from '@testing-library/react-native'
import { App } from '#app/app.jsx'
import { startApplication } from '#app/application.js'
import { addSampleSession } from '#dev/library/sample-session.js'
import { RouterProbe } from '#dev/preview/router-probe.jsx'
import { createTestDevices } from './test-devices.js'

const applications = []

afterEach(async () => {
  for (const application of applications.splice(0)) await act(() => application.stop())
})

/** Renders the whole app on in-memory devices, at Library. `overrides` go to `createTestDevices`. */
export async function renderApp (overrides) {
  const devices = createTestDevices(overrides)
  const application = startApplication(devices)
  applications.push(application)

  let router
  render(<App application={application}><RouterProbe onChange={nextRouter => { router = nextRouter }} /></App>)
  await waitFor(() => {
    const isSignedOut = application.appServices.store.getState().account.status === 'signedOut'
    if (devices.isSignedIn ? application.accountScope.get().status !== 'open' : !isSignedOut) throw new Error('the app has not finished launching')
  })
  const getServices = () => application.accountScope.get().services ?? application.appServices

  return {
    devices,
    get services () { return getServices() },
    getPath: () => router.path,
    navigate: path => act(async () => router.navigate(path)),
    advanceClock: durationMs => act(() => devices.clock.advance(durationMs)),
    async addSession (fields) {
      let session
      await act(async () => { session = await addSampleSession(getServices(), { audioMs: 5000, ...fields }) })
      return session
    }
  }
}
