import { describe, expect, test } from '@jest/globals'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { getOriginalAsset } from '#app/library/assets.js'
import { paths } from '#app/paths.js'
import { renderApp } from '#test/support/render-app.jsx'

const pressControl = async (role, name) => {
  const control = await screen.findByRole(role, { name })
  await act(async () => fireEvent.press(control))
}
const pressButton = name => pressControl('button', name)

describe('import', () => {
  async function importDescribedFile (description, { source = /Audio file/, prepare } = {}) {
    const app = await renderApp()
    await app.devices.writeMediaFile('picked/Night set.m4a', description)
    app.devices.mediaPicker.queueFiles('picked/Night set.m4a')
    prepare?.(app)
    await pressButton('Import')
    await pressButton(source)
    return app
  }

  test('an imported file opens Session Detail, which says what was changed', async () => {
    await importDescribedFile({ durationMs: 1000, channelCount: 6 })
    expect(await screen.findByRole('heading', { name: 'Night set' })).toBeTruthy()
    expect(screen.getByText('The file has 6 channels. The first two were imported.')).toBeTruthy()
  })

  test('a video with no audio track shows the cause', async () => {
    await importDescribedFile({ durationMs: 1000, channelCount: 0, hasVideo: true }, { source: /MP4 or MOV/ })
    expect(await screen.findByText(/no audio track/)).toBeTruthy()
  })

  test('Cancel ends the import with no Session', async () => {
    const app = await importDescribedFile({ durationMs: 1000 }, { prepare: ({ devices }) => devices.transcoder.holdCommands() })
    await pressButton('Cancel: Importing Night set.m4a')
    await waitFor(() => expect(screen.queryByText(/Importing/)).toBeNull())
    expect(app.services.library.getSessionsById()).toEqual({})
  })

  test('after the trial, Import leads to Purchase', async () => {
    const app = await renderApp({ trialDay: 15 })
    await pressButton('Import')
    expect(app.getPath()).toBe(paths.purchase)
  })
})

describe('export', () => {
  async function openExport (overrides, { freeBytes = 1e9 } = {}) {
    const app = await renderApp(overrides)
    const session = await app.addSession({ title: 'Night set' })
    app.devices.mediaStore.setFreeBytes(freeBytes)
    await app.navigate(paths.export(getOriginalAsset(session)))
    return app
  }

  test('the size of each format shows before anything is exported', async () => {
    const app = await openExport()
    expect(await screen.findByText('AAC · about 200 kB')).toBeTruthy()
    expect(await screen.findByText('WAV · 1 MB')).toBeTruthy()
    expect(app.devices.transcoder.commands).toEqual([])
  })

  test('Save to Files passes the chosen format to the sheet, also after the trial', async () => {
    const app = await openExport({ trialDay: 15 })
    await pressControl('radio', /^Video/)
    await pressButton('Save to Files')
    await screen.findByText('Ready')
    expect(app.devices.shareSheet.shares).toEqual([{ path: expect.stringMatching(/\/Night set\.mp4$/), mimeType: 'video/mp4', saveToFiles: true }])
  })

  test('too little space offers the Storage page', async () => {
    const app = await openExport({}, { freeBytes: 0 })
    await pressButton('Manage storage')
    expect(app.getPath()).toBe(paths.storage)
  })

  test('a Session with no audio has nothing to export', async () => {
    const app = await renderApp()
    await app.navigate(paths.export(getOriginalAsset(await app.addSession({ frameCount: 0, durationMs: 0 }))))
    expect(screen.getByText('This session holds no audio.')).toBeTruthy()
  })

  test('a deleted Edit has nothing to export', async () => {
    const app = await renderApp()
    await app.navigate(paths.export({ sessionId: (await app.addSession()).id, kind: 'edit', id: 'missing' }))
    expect(screen.getByText('Nothing to export')).toBeTruthy()
  })
})

describe('filming', () => {
  async function enableFilming (permission) {
    const app = await renderApp()
    await act(async () => app.devices.camera.setPermission(permission))
    await app.navigate(paths.record)
    await pressControl('switch', 'Film the set')
    return app
  }

  test('the switch shows a preview of the chosen camera', async () => {
    const app = await enableFilming('undetermined')
    await pressControl('radio', 'Front camera')
    expect(await screen.findByLabelText('Camera preview')).toBeTruthy()
    expect(app.devices.camera.state.get().position).toBe('front')
  })

  test('the switch shortens the recording time that is left', async () => {
    await enableFilming('granted')
    expect(await screen.findByText('8 h 35 min of space')).toBeTruthy()
  })

  test('a denied permission is explained', async () => {
    await enableFilming('denied')
    expect(await screen.findByText('Camera not allowed')).toBeTruthy()
  })

  test('after a camera error, Recording says so and the audio is whole', async () => {
    const app = await enableFilming('granted')
    await app.advanceClock(2000)
    await pressButton('Start recording')
    await app.advanceClock(1000)
    await act(async () => app.devices.camera.setBroken(true))
    await app.advanceClock(1000)
    expect(screen.getByText('Recording sound only')).toBeTruthy()

    await act(() => app.services.recorder.stop())
    const [session] = Object.values(app.services.library.getSessionsById())
    expect([session.state, Math.round(session.durationMs / 1000)]).toEqual(['saved', 2])
  })

  test('after an unplug and Continue, both parts have a video', async () => {
    const app = await enableFilming('granted')
    await app.advanceClock(2000)
    await pressButton('Start recording')
    await app.advanceClock(1000)
    await act(async () => app.devices.audioInput.unplug())
    await app.advanceClock(1000)
    await act(async () => app.devices.audioInput.plug())
    await app.advanceClock(2000)
    await pressButton('Continue')
    await app.advanceClock(2000)
    await act(() => app.services.recorder.stop())

    const listVideoPaths = () => Object.values(app.services.library.getSessionsById()).map(session => session.videoPath)
    await waitFor(() => expect(listVideoPaths()).toEqual([expect.any(String), expect.any(String)]))
  })
})

describe('video on Session Detail', () => {
  async function openFilmedSession () {
    const app = await renderApp()
    await app.devices.writeMediaFile('video.mp4', { durationMs: 5000, hasVideo: true })
    const session = await app.addSession({ videoPath: 'video.mp4', videoOffsetMs: 400 })
    await app.navigate(paths.session(session.id))
    await act(async () => screen.getByTestId('video-view').props.onLoad())
    await act(() => app.services.player.playAsset(getOriginalAsset(session), { atMs: 3000 }))
    return app
  }

  test('the video plays from the player\'s position less the offset', async () => {
    const app = await openFilmedSession()
    await waitFor(() => expect(screen.getByTestId('video-view').props.isPlaying).toBe(true))
    expect(app.devices.videoSeeksMs.at(-1)).toBe(2600)
  })

  test('a later picture moves the paused video back', async () => {
    const app = await openFilmedSession()
    await act(() => app.services.player.pause())
    await pressButton('Adjust sync')
    await pressButton('Picture 100 ms later')
    expect(app.devices.videoSeeksMs.at(-1)).toBe(2500)
  })
})
