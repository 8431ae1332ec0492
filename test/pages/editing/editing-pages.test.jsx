import { describe, expect, test } from '@jest/globals'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { getOriginalAsset } from '#app/library/assets.js'
import { paths } from '#app/paths.js'
import { addToneSession, saveOperations } from '#test/support/editing/editing-services.js'
import { renderApp } from '#test/support/render-app.jsx'

const getButton = name => screen.getByRole('button', { name })
const pressControl = (role, name) => act(async () => { fireEvent.press(screen.getByRole(role, { name })) })
const pressButton = name => pressControl('button', name)

async function typeEdge (label, text) {
  await pressButton(new RegExp(`^${label} \\d`))
  fireEvent.changeText(screen.getByLabelText('Time'), text)
  await pressButton('Save')
}

/** Opens `getPath(session)` from Session Detail. */
async function openPage (getPath, fields) {
  const app = await renderApp()
  const addSession = fields => act(() => addToneSession(app.services, { durationMs: 8000, ...fields }))
  const session = await addSession(fields)
  await app.navigate(paths.session(session.id))
  if (getPath) await app.navigate(getPath(session))
  return { ...app, session, addSession, getSession: () => app.services.library.getSession(session.id) }
}

describe('Editor', () => {
  const openEditor = fields => openPage(session => paths.editor(session.id), fields)

  async function cutFromSecond (second) {
    await typeEdge('Start', `0:0${second}`)
    await pressButton('Cut')
  }

  test('Cut, Trim and Save are disabled before anything is selected', async () => {
    await openEditor()
    for (const name of ['Cut', 'Trim', 'Save edit', 'Undo', 'Redo']) expect(getButton(name)).toBeDisabled()
  })

  test('the length follows a cut, its undo and its redo', async () => {
    await openEditor()
    await cutFromSecond(6)
    expect(getButton('End 0:06.0')).toBeTruthy()
    await pressButton('Undo')
    expect(getButton('End 0:08.0')).toBeTruthy()
    await pressButton('Redo')
    expect(getButton('End 0:06.0')).toBeTruthy()
  })

  test('a step moves an edge by a tenth of a second', async () => {
    await openEditor()
    await pressButton('Move end earlier')
    expect(getButton('End 0:07.9')).toBeTruthy()
  })

  test('a held step button repeats until it is released', async () => {
    const app = await openEditor()
    fireEvent(getButton('Move start later'), 'longPress')
    for (let count = 0; count < 3; count++) await app.advanceClock(70)
    fireEvent(getButton('Move start later'), 'pressOut')
    await app.advanceClock(1000)
    expect(getButton('Start 0:00.3')).toBeTruthy()
  })

  test('a typed time past the end is refused beside the field', async () => {
    await openEditor()
    await typeEdge('End', '0:30')
    expect(await screen.findByText('The audio ends at 0:08.0.')).toBeTruthy()
  })

  test('Save stores the Edit, returns to Session Detail and renders the file', async () => {
    const app = await openEditor()
    await cutFromSecond(2)
    await pressButton('Save edit')
    await waitFor(() => expect(app.getSession().edits).toMatchObject([{ durationMs: 2000, renderedPath: expect.any(String) }]))
    expect(app.getPath()).toBe(paths.session(app.session.id))
  })

  test('a draft that is kept is open on the next visit', async () => {
    const app = await openEditor()
    await cutFromSecond(5)
    await pressButton('Close')
    await pressButton(/Keep for later/)
    await app.navigate(paths.editor(app.session.id))
    expect(screen.getByText(/Cut 0:05.0–0:08.0/)).toBeTruthy()
  })

  test('Discard removes the draft', async () => {
    const app = await openEditor()
    await cutFromSecond(5)
    await pressButton('Close')
    await pressButton(/Discard changes/)
    expect(app.getSession().editDraft).toBeNull()
  })

  test('Join suggests the continuation of an interrupted set and appends it', async () => {
    const app = await openEditor({ state: 'interrupted' })
    const continuation = await app.addSession({ title: 'Second half', createdAt: 60000 })
    await pressButton('Join')
    await pressButton(/Continues this set/)
    await pressControl('radio', '5 s')
    await pressButton('Add to edit')
    expect(app.getSession().editDraft.ops).toEqual([{ type: 'join', sourceSessionId: continuation.id, startMs: 0, endMs: 8000, durationMs: 5000 }])
  })

  test('Join explains the length limit when the edit is 24 hours long', async () => {
    const app = await openEditor()
    const dayLongSession = await app.addSession()
    await act(() => app.services.library.updateSession(dayLongSession.id, draft => { Object.assign(draft, { durationMs: 24 * 3600e3, frameCount: 24 * 3600 * 48000 }) }))
    await app.navigate(paths.editor(dayLongSession.id))
    await pressButton('Join')
    expect(screen.getByText(/up to 24 hours long/)).toBeTruthy()
  })

  test('playback includes an unsaved fade', async () => {
    const app = await openEditor()
    await pressButton('Fade in')
    await pressButton('Play edit')
    await waitFor(() => expect(app.devices.audioOutput.isOpen()).toBe(true))
    const { left } = await act(() => app.devices.audioOutput.advance(100))
    expect(Math.max(...left.subarray(0, 4800))).toBeLessThan(0.001)
  })

  test('the playhead moves without a React render', async () => {
    const app = await openEditor()
    await pressButton('Play edit')
    await screen.findByRole('button', { name: 'Pause edit' })
    await waitFor(() => expect(screen.queryByText('Reading the waveform…')).toBeNull())
    const listProps = () => screen.getByRole('slider', { name: /^Playhead/ }).findAll(() => true).concat(screen.getByLabelText('Playhead')).map(node => node.props)
    await act(() => app.devices.audioOutput.advance(500))
    const propsBefore = listProps()

    await act(() => app.devices.audioOutput.advance(2000))

    expect(app.services.player.positionMs.get()).toBeGreaterThan(2000)
    expect(listProps().filter((props, index) => props !== propsBefore[index])).toHaveLength(0)
  })

  test('an operation during a preview leaves the position of the displaced session unchanged', async () => {
    const app = await openEditor()
    await act(() => app.services.player.playAsset(getOriginalAsset(app.session), { atMs: 1000 }))
    await pressButton('Play edit')
    await screen.findByRole('button', { name: 'Pause edit' })
    await pressButton('Fade in')
    expect(app.services.player.positionMs.get()).toBe(1000)
  })

  test('leaving stops playback', async () => {
    const app = await openEditor()
    await pressButton('Play edit')
    await screen.findByRole('button', { name: 'Pause edit' })
    await pressButton('Close')
    await waitFor(() => expect(app.devices.audioOutput.isOpen()).toBe(false))
  })
})

describe('Edits on Session Detail', () => {
  async function openSessionWithEdit () {
    const app = await openPage()
    const asset = await act(() => saveOperations(app.services, app.session, [{ type: 'cut', startMs: 0, endMs: 1000 }]))
    return { ...app, asset }
  }

  test('Share opens Export for the edit', async () => {
    const app = await openSessionWithEdit()
    await pressButton('Share Edit 1')
    expect(app.getPath()).toBe(paths.export(app.asset))
  })

  test('Edit again opens the operations of the edit', async () => {
    await openSessionWithEdit()
    await pressButton('More for Edit 1')
    await pressButton(/Edit again/)
    expect(screen.getByText(/Cut 0:00.0–0:01.0/)).toBeTruthy()
  })
})

describe('Clips', () => {
  const openClipMaker = fields => openPage(session => paths.clipMaker(session.id, 6000), fields)

  test('a clip takes its title from the note of its mark and is listed on Session Detail', async () => {
    await openClipMaker({ marks: [{ id: 'mark', atMs: 6000, method: 'tap', note: 'Rewind' }] })
    await pressButton('Save clip')
    expect(await screen.findByRole('button', { name: 'Play clip Rewind' })).toBeTruthy()
  })

  test('the range cannot shrink below 5 seconds', async () => {
    await openClipMaker()
    await typeEdge('Start', '0:07')
    expect(screen.getByText('Selected 0:05.0')).toBeTruthy()
  })

  test('Share makes a vertical video clip and opens Export', async () => {
    const app = await openClipMaker()
    await pressControl('radio', 'Video')
    await pressControl('switch', 'Vertical 9:16')
    await pressButton('Share')
    await waitFor(() => expect(app.getPath()).toContain('/export'))
    expect(app.getSession().clips).toMatchObject([{ kind: 'video', isVertical: true, path: expect.stringMatching(/\.mp4$/) }])
  })

  test('Cancel keeps no clip and stays on the page', async () => {
    const app = await openClipMaker()
    app.devices.transcoder.holdCommands()
    await pressControl('radio', 'Video')
    await pressButton('Save clip')
    await waitFor(() => expect(app.devices.transcoder.commands).toHaveLength(1))
    await pressButton(/^Cancel/)
    await screen.findByRole('button', { name: 'Save clip' })
    expect(app.getSession().clips).toEqual([])
  })

  test('a session under 5 seconds explains why it cannot be clipped', async () => {
    await openClipMaker({ durationMs: 3000 })
    expect(screen.getByText('Too short to clip')).toBeTruthy()
  })

  test('deleting a clip removes its file', async () => {
    const app = await openPage()
    await act(() => app.services.clips.createClip({ sessionId: app.session.id, startMs: 0, endMs: 5000, title: 'Intro' }))
    const [{ renderedPath }] = app.getSession().clips
    await pressButton('More for Intro')
    await pressButton('Delete')
    await pressButton('Delete')
    await screen.findByText('No clips')
    expect(await app.devices.mediaStore.get(renderedPath)).toBeNull()
  })

  test('one tap turns a highlight into a clip', async () => {
    const app = await renderApp()
    app.services.highlights.findHighlights = async () => [{ atMs: 6000, score: 0.9, kind: 'drop' }]
    const session = await act(() => addToneSession(app.services, { durationMs: 8000 }))
    await app.navigate(paths.session(session.id))
    await screen.findByText('Drop at 0:06')
    await pressButton('Clip Drop at 0:06')
    expect(await screen.findByRole('button', { name: 'Drop at 0:06 is in Clips' })).toBeDisabled()
  })
})
