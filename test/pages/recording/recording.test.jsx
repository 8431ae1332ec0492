import { describe, expect, test } from '@jest/globals'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { paths } from '#app/paths.js'
import { selectPlayer } from '#app/store/player-slice.js'
import { selectIsRecording } from '#app/store/recording-slice.js'
import { MIXER_LAYOUTS } from '#dev/recording/simulated-mixer.js'
import { renderApp } from '#test/support/render-app.jsx'

const getButton = name => screen.getByRole('button', { name })
const pressButton = name => act(async () => { fireEvent.press(getButton(name)) })
const getSessions = app => Object.values(app.services.library.getSessionsById())

async function openRecordSetup (mixerChanges, overrides) {
  const app = await renderApp(overrides)
  app.devices.audioInput.setState(mixerChanges)
  await app.navigate(paths.record)
  await app.advanceClock(200)
  return app
}

async function startRecording () {
  const app = await openRecordSetup()
  await pressButton('Start recording')
  await app.advanceClock(1000)
  return app
}

// A component that renders again gives its children new props objects.
async function countRenderedElements (operation) {
  const listProps = () => screen.root.findAll(() => true).map(element => element.props)
  const previousProps = new Set(listProps())
  await operation()
  return listProps().filter(props => !previousProps.has(props)).length
}

describe('Record setup', () => {
  test('acceptance check 2: a 48 kHz stereo input shows its signal and enables Start', async () => {
    await openRecordSetup()
    expect(screen.getByText(/48 kHz · stereo/)).toBeOnTheScreen()
    expect(screen.getByText('Signal good')).toBeOnTheScreen()
    expect(getButton('Start recording')).toBeEnabled()
  })

  test('acceptance check 3: a 44.1 kHz input blocks Start with the 48 kHz message', async () => {
    await openRecordSetup({ sampleRate: 44100 })
    expect(screen.getByText('Input must be 48 kHz stereo')).toBeOnTheScreen()
    expect(getButton('Start recording')).toBeDisabled()
  })

  test('moving meters cause no render', async () => {
    const app = await openRecordSetup()
    expect(await countRenderedElements(() => app.advanceClock(2000))).toBe(0)
  })

  test('a denied permission links to the system settings', async () => {
    const app = await openRecordSetup({ permission: 'denied' })
    await pressButton('Open Settings')
    expect(app.devices.openedUrls).toEqual(['app-settings:'])
  })

  test('an expired trial leads to Purchase', async () => {
    const app = await openRecordSetup({}, { trialDay: 15 })
    expect(app.getPath()).toBe(paths.purchase)
  })

  test('leaving the page closes the input', async () => {
    const app = await openRecordSetup()
    await app.navigate(paths.library)
    expect(app.devices.audioInput.isOpen()).toBe(false)
  })

  test('the test recording can be played', async () => {
    const app = await openRecordSetup()
    await pressButton('Test')
    await app.advanceClock(10_000)
    await pressButton('Listen')
    expect(selectPlayer(app.services.store.getState())).toMatchObject({ previewKey: 'test-recording', isPlaying: true })
  })

  test('a passed routing check enables Start for a 12-channel mixer', async () => {
    const app = await openRecordSetup(MIXER_LAYOUTS.xone96)
    await pressButton('Check routing')
    await act(async () => fireEvent.press(screen.getByRole('radio', { name: '11/12' })))
    await app.advanceClock(2100)
    app.devices.audioInput.setState({ areFadersOpen: false })
    await pressButton('The faders are closed')
    await app.advanceClock(2000)
    app.devices.audioInput.setState({ areFadersOpen: true })
    await pressButton('Done')
    await app.advanceClock(200)
    expect(getButton('Start recording')).toBeEnabled()
  })
})

describe('Recording', () => {
  test('time, meters, waveform and loudness cause no render', async () => {
    const app = await startRecording()
    expect(await countRenderedElements(() => app.advanceClock(6000))).toBe(0)
  })

  test('a tap on Stop leaves the recording running', async () => {
    const app = await startRecording()
    await pressButton('Hold to stop')
    expect(selectIsRecording(app.services.store.getState())).toBe(true)
  })

  test('holding Stop opens the saved Session', async () => {
    const app = await startRecording()
    await act(async () => fireEvent(getButton('Hold to stop'), 'longPress'))
    expect(app.getPath()).toBe(paths.session(getSessions(app)[0].id))
  })

  test('a screen reader stops the recording through a confirmation', async () => {
    const app = await startRecording()
    await act(async () => fireEvent(getButton('Hold to stop'), 'accessibilityAction'))
    await pressButton('Stop and save')
    expect(getSessions(app)[0].state).toBe('saved')
  })

  test('a stalled input shows an alert', async () => {
    const app = await startRecording()
    app.devices.audioInput.setState({ isStalled: true })
    await app.advanceClock(2500)
    expect(screen.getByText('No audio arriving')).toBeOnTheScreen()
  })

  test('the bar on another page returns to the recording', async () => {
    const app = await startRecording()
    await pressButton('Open Library')
    await pressButton('Recording. Return to the recording')
    expect(app.getPath()).toBe(paths.recording)
  })

  test('the bar reports an unplug', async () => {
    const app = await startRecording()
    await pressButton('Open Library')
    app.devices.audioInput.unplug()
    await app.advanceClock(200)
    expect(screen.getByText('Recording stopped')).toBeOnTheScreen()
  })

  test('the screen stays on after an unplug until the user leaves the page', async () => {
    const app = await startRecording()
    app.devices.audioInput.unplug()
    await app.advanceClock(1000)
    expect(app.devices.keepAwake.isActive).toBe(true)
    await pressButton('Open Library')
    expect(app.devices.keepAwake.isActive).toBe(false)
  })

  test('one tap continues in a new Session after a replug', async () => {
    const app = await startRecording()
    app.devices.audioInput.unplug()
    await app.advanceClock(1000)
    app.devices.audioInput.plug()
    await app.advanceClock(1000)
    await pressButton('Continue')
    expect(getSessions(app).map(session => session.state)).toEqual(['interrupted', 'recording'])
  })

  test('Session Detail continues an interrupted Session', async () => {
    const app = await renderApp()
    const session = await app.addSession({ state: 'interrupted', endReason: 'app-closed', createdAt: app.devices.clock.getTimeMs() })
    await app.navigate(paths.session(session.id))
    await pressButton('Continue recording')
    await app.advanceClock(500)
    expect(app.getPath()).toBe(paths.recording)
  })

  test('Session Detail does not offer to continue a set from yesterday', async () => {
    const app = await renderApp()
    const session = await app.addSession({ state: 'interrupted', endReason: 'unplugged', createdAt: app.devices.clock.getTimeMs() - 86_400_000 })
    await app.navigate(paths.session(session.id))
    expect(screen.getByText('The mixer was unplugged')).toBeOnTheScreen()
    expect(screen.queryByText('Continue recording')).toBeNull()
  })
})

describe('Mixer guides', () => {
  test('the chosen model is remembered', async () => {
    const app = await renderApp()
    await app.navigate(paths.guide('xone-96'))
    await pressButton('This is my mixer')
    await app.navigate(paths.guides)
    expect(screen.getByText('Your mixer · Direct USB')).toBeOnTheScreen()
  })

  test('the Xone:96 guide explains the channel limit on Android', async () => {
    const app = await renderApp({ platform: 'android' })
    await app.navigate(paths.guide('xone-96'))
    expect(screen.getByText(/Android records only USB channels 1\/2/)).toBeOnTheScreen()
  })
})
