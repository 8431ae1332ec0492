import { describe, expect, jest, test } from '@jest/globals'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { BackHandler } from 'react-native'
import { paths } from '#app/paths.js'
import { selectPlayer } from '#app/store/player-slice.js'
import { renderApp } from '#test/support/render-app.jsx'

const pressButton = async name => fireEvent.press(await screen.findByRole('button', { name }))
const MARK = { id: 'mark1', atMs: 2000, method: 'tap', note: '' }

describe('Library', () => {
  test('acceptance check 1: a fresh install shows the empty state and the Record button', async () => {
    const app = await renderApp()
    expect(screen.getByText('No sessions yet')).toBeOnTheScreen()
    await pressButton('Record')
    expect(app.getPath()).toBe(paths.record)
  })

  test('a row shows the duration and the badges', async () => {
    const app = await renderApp()
    await app.addSession({ state: 'interrupted', videoPath: 'video.mp4', publishJobs: [{ id: 'job', state: 'done' }] })
    expect(await screen.findByRole('button', { name: /^Basement closing set, 0:05, .*Interrupted, Video, Published$/ })).toBeOnTheScreen()
  })

  test('search finds a Session by an artist', async () => {
    const app = await renderApp()
    await app.addSession({ title: 'Radio', tracks: [{ id: 'track', atMs: 0, artist: 'Béla', title: 'Low Orbit' }] })
    await app.addSession({ title: 'Rooftop' })
    fireEvent.changeText(screen.getByLabelText('Search sets and tracks'), 'bela')
    expect(await screen.findByText('Béla – Low Orbit')).toBeOnTheScreen()
    expect(screen.queryByText('Rooftop')).toBeNull()
  })

  test('the search is still there after a visit to a Session', async () => {
    const app = await renderApp()
    await app.addSession({ title: 'Radio' })
    fireEvent.changeText(screen.getByLabelText('Search sets and tracks'), 'rad')
    await pressButton(/^Radio, /)
    await pressButton('Back')
    expect(await screen.findByLabelText('Search sets and tracks')).toHaveDisplayValue('rad')
  })

  test('rename changes the row', async () => {
    const app = await renderApp()
    await app.addSession({ title: 'Old' })
    await pressButton('More for Old')
    await pressButton('Rename')
    fireEvent.changeText(await screen.findByLabelText('Title'), ' New ')
    await pressButton('Save')
    expect(await screen.findByText('New')).toBeOnTheScreen()
  })

  test('a failed rename keeps the typed title and shows the cause', async () => {
    const app = await renderApp()
    await app.addSession({ title: 'Old' })
    await pressButton('More for Old')
    await pressButton('Rename')
    app.devices.deviceStorage.failWhen(({ method }) => method === 'setItem')
    fireEvent.changeText(await screen.findByLabelText('Title'), 'New')
    await pressButton('Save')
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('New')
  })

  test('delete removes the files only after the confirmation', async () => {
    const app = await renderApp()
    const session = await app.addSession({ title: 'Old' })
    await pressButton('More for Old')
    await pressButton('Delete')
    await screen.findByText('Delete this session?')
    expect(app.devices.mediaStore.listFilePaths()).toContain(session.audioPath)
    await pressButton('Delete')
    await waitFor(() => expect(app.devices.mediaStore.listFilePaths()).toEqual([]))
  })
})

describe('Session Detail', () => {
  async function openSession (fields) {
    const app = await renderApp()
    const { id } = await app.addSession(fields)
    await app.navigate(paths.session(id))
    return { app, getSession: () => app.services.library.getSession(id) }
  }

  test('a Mark note is stored', async () => {
    const { getSession } = await openSession({ marks: [MARK] })
    await pressButton('Edit note at 0:02')
    fireEvent.changeText(await screen.findByLabelText('Note'), 'Big drop')
    await pressButton('Save')
    await waitFor(() => expect(getSession().marks[0].note).toBe('Big drop'))
  })

  test('a Mark row plays from its time', async () => {
    const { app } = await openSession({ marks: [MARK] })
    await pressButton(/Mark 1/)
    await screen.findByRole('button', { name: 'Pause' })
    expect(app.services.player.positionMs.get()).toBe(2000)
  })

  test('a Mark can be added at the play position', async () => {
    const { app, getSession } = await openSession({ marks: [MARK] })
    await pressButton('Play')
    await screen.findByRole('button', { name: 'Pause' })
    await act(() => app.services.player.seekTo(1000))
    await pressButton('Mark this moment')
    await waitFor(() => expect(getSession().marks.map(mark => mark.atMs)).toEqual([1000, 2000]))
  })

  test('the address of a deleted Session explains itself', async () => {
    const app = await renderApp()
    await app.navigate(paths.session('missing'))
    expect(screen.getByText('Session deleted')).toBeOnTheScreen()
  })
})

describe('Settings', () => {
  test('it shows the days left in the trial', async () => {
    const app = await renderApp({ trialDay: 12 })
    await app.navigate(paths.settings)
    expect(screen.getByText('3 days left')).toBeOnTheScreen()
  })

  test('a gesture switch changes the setting', async () => {
    const app = await renderApp()
    await app.navigate(paths.settings)
    fireEvent.press(screen.getByRole('switch', { name: 'Shake' }))
    expect(await screen.findByRole('switch', { name: 'Shake', checked: false })).toBeOnTheScreen()
  })

  test('signing out clears the Sessions from the store and keeps their files', async () => {
    const app = await renderApp()
    const session = await app.addSession()
    await act(() => app.services.account.signOut())
    await waitFor(() => expect(app.services.store.getState().library.sessions).toEqual({}))
    expect(app.devices.mediaStore.listFilePaths()).toContain(session.audioPath)
  })
})

describe('Storage', () => {
  async function renderWithMaster () {
    const app = await renderApp()
    const { id: sessionId } = await app.addSession({ audioMs: 1000 })
    const { id, renderedPath } = await act(() => app.services.mastering.createMaster({ sessionId, editId: null, targetLufs: -9, ceilingDb: -1 }))
    await app.navigate(paths.storage)
    return { app, master: { sessionId, kind: 'master', id }, renderedPath }
  }

  test('Free up removes a rendered file', async () => {
    const { app, renderedPath } = await renderWithMaster()
    await pressButton(/^Free up/)
    await screen.findByText('Nothing to remove')
    expect(app.devices.mediaStore.listFilePaths()).not.toContain(renderedPath)
  })

  test('Free up stops the playback of a Master', async () => {
    const { app, master } = await renderWithMaster()
    await act(() => app.services.player.playAsset(master))
    await pressButton(/^Free up/)
    await screen.findByText('Nothing to remove')
    expect(selectPlayer(app.services.store.getState()).asset).toBeNull()
  })
})

describe('Tabs', () => {
  test("Android's back button returns from Settings to Library", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener')
    const app = await renderApp({ platform: 'android' })
    await app.navigate(paths.settings)
    const [, handleBack] = addListener.mock.lastCall
    await act(async () => handleBack())
    expect(app.getPath()).toBe(paths.library)
  })
})
