import { expect, test } from '@jest/globals'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { measureLevels } from '#app/audio/levels.js'
import { paths } from '#app/paths.js'
import { renderApp } from '#test/support/render-app.jsx'

async function openPage ({ audioMs = 3000, prepareSession } = {}) {
  const app = await renderApp()
  const session = await app.addSession({ audioMs })
  const editId = await act(async () => prepareSession?.({ ...app.services, session }))
  await app.navigate(paths.mastering(session.id, editId))
  return { ...app, session, listMasters: () => app.services.library.getSession(session.id).masters }
}

async function openReadyPage (options) {
  const app = await openPage(options)
  await screen.findByText('Predicted')
  return app
}

const pressControl = (role, name) => act(async () => { fireEvent.press(screen.getByRole(role, { name })) })

function stepSlider (name, actionName, stepCount) {
  for (let step = 0; step < stepCount; step++) fireEvent(screen.getByLabelText(name), 'accessibilityAction', { nativeEvent: { actionName } })
}

async function saveEdit ({ editor, session }) {
  await editor.applyOperations({ sessionId: session.id }, [{ type: 'cut', startMs: 0, endMs: 1000 }])
  return (await editor.saveEdit({ sessionId: session.id })).id
}

test('the page shows the measured loudness and the default settings', async () => {
  const { session } = await openReadyPage()
  expect(screen.getByText(session.integratedLufs.toFixed(1))).toBeTruthy()
  expect(screen.getByRole('radio', { name: 'Club -9', checked: true })).toBeTruthy()
  expect(screen.getByText('-1.0 dBTP')).toBeTruthy()
})

test('Render makes a Master with the chosen settings and leaves the page', async () => {
  const app = await openReadyPage()
  await pressControl('radio', 'Streaming -14')
  stepSlider('Limiter ceiling', 'decrement', 2)
  await pressControl('button', 'Render master')
  await waitFor(() => expect(app.getPath()).toBe(paths.library))
  expect(app.listMasters()).toMatchObject([{ targetLufs: -14, ceilingDb: -1.2, editId: null }])
})

test('the address chooses an Edit as the source', async () => {
  const app = await openReadyPage({ prepareSession: saveEdit })
  expect(screen.getByRole('radio', { name: 'Edit 1', checked: true })).toBeTruthy()
  await pressControl('button', 'Render master')
  await waitFor(() => expect(app.listMasters()).toMatchObject([{ durationMs: 2000 }]))
})

test('a target out of reach is explained, and one tap lowers it', async () => {
  await openReadyPage()
  stepSlider('Target loudness', 'increment', 6)
  stepSlider('Limiter ceiling', 'decrement', 20)
  expect(screen.getByText(/Gain stops at 24 dB, so this master will reach -\d+\.\d LUFS/)).toBeTruthy()
  await pressControl('button', /^Use -\d+\.\d LUFS$/)
  expect(screen.queryByText('Target out of reach')).toBeNull()
})

test('switching from B to A continues at the same position, at the original level', async () => {
  const { devices, services } = await openReadyPage({ audioMs: 6000 })
  async function playRms () {
    const { left, right } = await act(() => devices.audioOutput.advance(1000))
    return measureLevels(left, right).leftRms
  }
  await pressControl('button', 'Play preview')
  const masterRms = await playRms()
  const switchMs = services.player.positionMs.get()
  await pressControl('radio', 'A Original')
  expect(services.player.positionMs.get()).toBe(switchMs)
  expect(await playRms()).toBeLessThan(masterRms / 1.3)
})

test('leaving the page stops the preview', async () => {
  const app = await openReadyPage()
  await pressControl('button', 'Play preview')
  expect(app.devices.audioOutput.isOpen()).toBe(true)
  await app.navigate(paths.library)
  await waitFor(() => expect(app.devices.audioOutput.isOpen()).toBe(false))
})

test('Cancel stops a render and keeps the page', async () => {
  const app = await openReadyPage()
  const { mediaStore } = app.devices
  const freeBytes = await mediaStore.getFreeBytes()
  let finishSpaceCheck
  mediaStore.getFreeBytes = () => new Promise(resolve => { finishSpaceCheck = () => resolve(freeBytes) })
  await pressControl('button', 'Render master')
  await pressControl('button', 'Cancel: Rendering master')
  await act(async () => finishSpaceCheck())
  await screen.findByRole('button', { name: 'Render master' })
  expect(app.listMasters()).toEqual([])
})

test('very short audio gets a message and no Render button', async () => {
  await openPage({ audioMs: 500 })
  await screen.findByText('Too short to master')
  expect(screen.queryByRole('button', { name: 'Render master' })).toBeNull()
})

test('a failed read can be retried', async () => {
  const app = await openPage({ prepareSession: ({ mediaStore }) => { mediaStore.failWhen(({ method }) => method === 'read') } })
  await screen.findByText('Could not measure this set')
  app.devices.mediaStore.failWhen(null)
  await pressControl('button', 'Try again')
  expect(await screen.findByText('Predicted')).toBeTruthy()
})
