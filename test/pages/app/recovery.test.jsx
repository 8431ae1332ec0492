import { expect, jest, test } from '@jest/globals'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { paths } from '#app/paths.js'
import { selectIsRecording } from '#app/store/recording-slice.js'
import { STORAGE_METHODS, addFaultInjection } from '#test/support/fault-injection.js'
import { createMemoryStorage } from '#test/support/memory-storage.js'
import { renderApp } from '#test/support/render-app.jsx'

/** A Mark that is null makes Session Detail throw while it renders. */
async function openBrokenPage (app) {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  const session = await app.addSession({ marks: [null] })
  await app.navigate(paths.session(session.id))
}

test('a render error shows a recovery page that leads to Library', async () => {
  const app = await renderApp()
  await openBrokenPage(app)
  fireEvent.press(screen.getByRole('button', { name: 'Open Library' }))
  expect(await screen.findByLabelText('Search sets and tracks')).toBeOnTheScreen()
})

test('a render error does not stop the recording', async () => {
  const app = await renderApp()
  await app.navigate(paths.record)
  await app.advanceClock(1000)
  await act(() => app.services.recorder.start())
  await openBrokenPage(app)
  await app.advanceClock(2000)

  expect(screen.getByText(/still being recorded/)).toBeOnTheScreen()
  expect(selectIsRecording(app.services.store.getState())).toBe(true)
  expect(app.services.recorder.progress.get().elapsedMs).toBeGreaterThanOrEqual(1500)
})

test('a library that cannot be read offers another try', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  const deviceStorage = addFaultInjection(createMemoryStorage(), STORAGE_METHODS)
  deviceStorage.failWhen(({ method }) => method === 'getAllKeys')
  const launch = renderApp({ deviceStorage })

  const retryButton = await screen.findByRole('button', { name: 'Try again' })
  deviceStorage.failWhen(null)
  fireEvent.press(retryButton)
  await launch
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen()
})
