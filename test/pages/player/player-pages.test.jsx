import { describe, expect, test } from '@jest/globals'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { getOriginalAsset } from '#app/library/assets.js'
import { paths } from '#app/paths.js'
import { selectPlayer } from '#app/store/player-slice.js'
import { renderApp } from '#test/support/render-app.jsx'
import { FORMATS } from '#test/support/tracklist/write-formats.js'

const TRACKS = [
  { id: 'first', atMs: 0, artist: 'Sample Artist', title: 'Low Orbit' },
  { id: 'second', atMs: 2000, artist: 'Second Artist', title: 'Night Bus' },
  { id: 'third', atMs: 4000, artist: 'Third Artist', title: 'Glasshouse' }
]
const EDITS = [{ id: 'edit', title: 'Edit 1', durationMs: 4000, ops: [{ type: 'cut', startMs: 500, endMs: 1500 }], undoIndex: 1, renderedPath: null }]

const press = (name, role = 'button') => act(async () => fireEvent.press(screen.getByRole(role, { name })))
const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text)

async function openPage (getPath, fields) {
  const app = await renderApp()
  const session = await app.addSession({ tracks: TRACKS, ...fields })
  await app.navigate(getPath(session.id))
  return {
    app,
    session,
    getPlayerState: () => selectPlayer(app.services.store.getState()),
    getPositionMs: () => app.services.player.positionMs.get(),
    playFrom: atMs => act(() => app.services.player.playAsset(getOriginalAsset(session), { atMs })),
    listRows: () => app.services.library.getSession(session.id).tracks.map(({ atMs, title }) => [atMs, title])
  }
}

async function openPlayer (fields) {
  const page = await openPage(() => paths.player, fields)
  await page.playFrom(0)
  return page
}

describe('Player', () => {
  test('acceptance check 10: tapping row 2 jumps playback to its timestamp', async () => {
    const { app, getPositionMs } = await openPlayer()
    await press(/Night Bus/)
    await act(() => app.devices.audioOutput.advance(100))
    expect(getPositionMs()).toBe(2100)
    expect(screen.getByRole('button', { name: /Night Bus/, selected: true })).toBeTruthy()
  })

  test('the playhead and the times advance without a React render', async () => {
    const { app, getPositionMs } = await openPlayer()
    // A component that renders gives new props objects to its children.
    const listProps = () => screen.UNSAFE_root.findAll(() => true).map(({ props }) => props)
    const propsBefore = listProps()
    await act(() => app.devices.audioOutput.advance(1500))
    expect(getPositionMs()).toBe(1500)
    expect(listProps().filter((props, index) => props !== propsBefore[index])).toHaveLength(0)
  })

  test('Next is disabled in the last track', async () => {
    await openPlayer()
    await press('Next track')
    await press('Next track')
    expect(screen.getByRole('button', { name: 'Next track', disabled: true })).toBeTruthy()
  })

  test('choosing an Edit shows its mapped times', async () => {
    const { getPlayerState } = await openPlayer({ edits: EDITS })
    await press('Version: Original')
    await press('Edit 1', 'radio')
    expect(getPlayerState().asset.kind).toBe('edit')
    expect(screen.getByRole('button', { name: /^0:01, Night Bus/ })).toBeTruthy()
  })

  test('deleting the Session shows the empty state', async () => {
    const { app, session } = await openPlayer()
    await act(() => app.services.library.deleteSession(session.id))
    expect(screen.getByText('Nothing playing')).toBeTruthy()
  })

  test('Play with a USB output that cannot be overridden asks to unplug the mixer', async () => {
    const { app } = await openPlayer()
    await press('Pause')
    app.devices.audioOutput.setCanForceSpeaker(false)
    app.devices.audioOutput.setUsbConnected(true)
    await press('Play')
    expect(await screen.findByText(/Unplug the mixer first/)).toBeTruthy()
  })
})

describe('mini player', () => {
  test('names the current track and opens the Player', async () => {
    const { app, playFrom } = await openPage(() => paths.library)
    await playFrom(2000)
    await press('Open player: Night Bus')
    expect(app.getPath()).toBe(paths.player)
  })

  test('can be closed while paused', async () => {
    const { playFrom } = await openPage(() => paths.library)
    await playFrom(0)
    await press('Pause')
    await press('Close player')
    expect(screen.queryByRole('button', { name: /Open player/ })).toBeNull()
  })
})

describe('Tracklist', () => {
  test('Add inserts a row at the play position', async () => {
    const { playFrom, listRows } = await openPage(paths.tracklist)
    await playFrom(3200)
    await press('Add track')
    typeText('Title', 'Warm Static')
    await press('Save')
    await waitFor(() => expect(listRows()[2]).toEqual([3200, 'Warm Static']))
  })

  test('Add converts the play position of an Edit to the time in the original', async () => {
    const { app, session, listRows } = await openPage(paths.tracklist, { edits: EDITS })
    await act(() => app.services.player.playAsset({ sessionId: session.id, kind: 'edit', id: 'edit' }, { atMs: 2200 }))
    await press('Add track')
    typeText('Title', 'Warm Static')
    await press('Save')
    await waitFor(() => expect(listRows()[2]).toEqual([3200, 'Warm Static']))
  })

  test('the current row and Pause follow an Edit that is playing', async () => {
    const { app, session, getPlayerState } = await openPage(paths.tracklist, { edits: EDITS })
    await act(() => app.services.player.playAsset({ sessionId: session.id, kind: 'edit', id: 'edit' }, { atMs: 1200 }))
    expect(screen.getByRole('button', { name: /^0:02, Night Bus/, selected: true })).toBeTruthy()
    await press('Pause')
    expect(getPlayerState()).toMatchObject({ asset: { kind: 'edit' }, isPlaying: false })
  })

  test('a time past the end shows its message and saves nothing', async () => {
    const { listRows } = await openPage(paths.tracklist)
    await press('Edit Night Bus')
    typeText('Starts at', '62.03')
    await press('Save')
    expect(screen.getByText('That is past the end. This set is 0:05 long.')).toBeTruthy()
    expect(listRows()[1]).toEqual([2000, 'Night Bus'])
  })

  test('a failed save keeps the sheet and its text', async () => {
    const { app } = await openPage(paths.tracklist)
    await press('Edit Night Bus')
    typeText('Title', 'Last Bus')
    app.devices.deviceStorage.failWhen(({ method }) => method === 'setItem')
    await press('Save')
    expect(await screen.findByText(/could not be saved/)).toBeTruthy()
    expect(screen.getByDisplayValue('Last Bus')).toBeTruthy()
    app.devices.deviceStorage.failWhen(null)
  })

  test('closing a changed row asks first', async () => {
    await openPage(paths.tracklist)
    await press('Edit Night Bus')
    typeText('Title', 'Last Bus')
    await press('Close')
    await press('Keep editing')
    expect(screen.getByDisplayValue('Last Bus')).toBeTruthy()
  })

  test('Delete removes the row', async () => {
    const { listRows } = await openPage(paths.tracklist)
    await press('Edit Night Bus')
    await press('Delete track')
    expect(listRows()).toEqual([[0, 'Low Orbit'], [4000, 'Glasshouse']])
  })

  test('Share sends the text with the times of the chosen Edit', async () => {
    const { app } = await openPage(paths.tracklist, { edits: EDITS })
    await press('Share')
    await press('Edit 1', 'radio')
    await press('Share tracklist')
    expect(app.devices.shareSheet.shares).toEqual([{ text: '0:00 Sample Artist - Low Orbit\n0:01 Second Artist - Night Bus\n0:03 Third Artist - Glasshouse' }])
  })
})

describe('tracklist import', () => {
  async function previewText (text) {
    const page = await openPage(paths.tracklist)
    await press('Paste a list')
    typeText('Your list', text)
    await press('Preview')
    return page
  }

  test('the preview shows the lines that were not understood and changes nothing', async () => {
    const { listRows } = await previewText('Tracklist:\n0:01 A - One\nB - Two')
    expect(screen.getByText('1 line not understood')).toBeTruthy()
    expect(screen.getByText('Needs a time')).toBeTruthy()
    expect(listRows()).toHaveLength(3)
  })

  test('Replace applies the previewed rows and returns to the tracklist', async () => {
    const { app, session, listRows } = await previewText('0:01 A - One\nB - Two')
    await press('Replace my 3', 'radio')
    await press('Add 2 tracks')
    expect(listRows()).toEqual([[1000, 'One'], [null, 'Two']])
    expect(app.getPath()).toBe(paths.tracklist(session.id))
  })

  test('a history file is lined up by the time of one track', async () => {
    const { app, listRows } = await openPage(paths.tracklist, { tracks: [] })
    const entries = ['One', 'Two', 'Three', 'Four'].map((title, index) => ({ atMs: [0, 600000, 900000, 902000][index], artist: 'A', title }))
    await app.devices.mediaStore.write('history.csv', 0, new TextEncoder().encode(FORMATS['Serato CSV'].writeLines(entries).join('\n')))
    app.devices.mediaPicker.queueFiles('history.csv')
    await press('More')
    await press(/Open a file/)
    await press(/^Three/)
    typeText('Starts in the recording at', '0:01')
    await press('Save')
    await press('Add 3 tracks')
    expect(listRows()).toEqual([[0, 'Two'], [1000, 'Three'], [3000, 'Four']])
  })
})
