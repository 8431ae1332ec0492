import { describe, expect, jest, test } from '@jest/globals'
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { createSignInWebView } from '#app/device/publishing/sign-in-web-view.jsx'
import { paths } from '#app/paths.js'
import { REDIRECT_URI } from '#app/publishing/authorization.js'
import { holdNextUpload } from '#test/support/publishing/launch-publishing.js'
import { TEST_INGEST } from '#test/support/publishing/memory-publisher.js'
import { renderApp } from '#test/support/render-app.jsx'

const TRACKS = [{ id: 'track', atMs: 0, artist: 'Artist', title: 'Title', source: 'manual' }]

async function pressButton (name, role = 'button') {
  const button = await screen.findByRole(role, { name })
  await act(async () => { fireEvent.press(button) })
}

async function connectService (app, name, label = 'Connect') {
  await pressButton(`${label} ${name}`)
  await act(async () => app.services.signInPrompt.handleUrl(REDIRECT_URI))
}

async function openPublish ({ isConnected = true } = {}) {
  const app = await renderApp()
  const session = await app.addSession({ audioMs: 500, tracks: TRACKS })
  await app.navigate(paths.publish(session.id))
  if (isConnected) {
    await connectService(app, 'Mix platform')
    await pressButton('WAV', 'radio')
    await screen.findByText('145 kB')
  }
  return { app, session, listJobs: () => app.services.library.getSession(session.id).publishJobs }
}

async function openLiveSetup () {
  const app = await renderApp()
  await app.navigate(paths.record)
  await pressButton('Stream live', 'switch')
  await app.advanceClock(500)
  return app
}

describe('Publish', () => {
  test('acceptance check 8: with nothing connected there is no job, and the target shows Connect', async () => {
    const { listJobs } = await openPublish({ isConnected: false })
    expect(await screen.findByRole('button', { name: 'Connect Mix platform' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled()
    expect(listJobs()).toEqual([])
  })

  test('acceptance check 11: a job queued offline moves to uploading on reconnect', async () => {
    const { app } = await openPublish()
    await act(async () => app.devices.network.setOnline(false))
    await pressButton('Publish')
    expect(await screen.findByText(/Queued for Mix platform/)).toBeOnTheScreen()

    holdNextUpload(app.devices.remote)
    await act(async () => app.devices.network.setOnline(true))
    expect(await screen.findByText(/Uploading to Mix platform · 50%/)).toBeOnTheScreen()
  })

  test('the tracklist and an unfinished tag are published', async () => {
    const { listJobs } = await openPublish()
    await pressButton('Add tracklist')
    fireEvent.changeText(screen.getByLabelText('Tags'), 'techno')
    await pressButton('Publish')
    expect(listJobs()[0].details).toEqual({ title: 'Basement closing set', description: '0:00 Artist - Title', tags: ['techno'] })
  })

  test('the file named in the address is chosen ahead of the latest Master', async () => {
    const app = await renderApp()
    const masters = ['first', 'latest'].map(id => ({ id, title: `The ${id} master`, durationMs: 500, editId: null, renderedPath: null }))
    const session = await app.addSession({ audioMs: 500, masters })
    await app.navigate(paths.publish(session.id, { kind: 'master', id: 'first' }))
    expect(await screen.findByRole('radio', { name: 'The first master' })).toBeChecked()
  })

  test('Library shows the Published badge after the upload', async () => {
    const { app } = await openPublish()
    await pressButton('Publish')
    await screen.findByText('Published to Mix platform')
    await app.navigate(paths.library)
    expect(await screen.findByText('Published')).toBeOnTheScreen()
  })

  test('a broken limit disables Publish', async () => {
    await openPublish()
    fireEvent.changeText(screen.getByLabelText('Title'), 'x'.repeat(101))
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled()
  })

  test('typed text survives a visit to Connections', async () => {
    await openPublish()
    fireEvent.changeText(screen.getByLabelText('Description'), 'Recorded live')
    await pressButton('Connections')
    await pressButton('Back')
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Recorded live')
  })

  test('a large upload on mobile data asks before it creates a job', async () => {
    const { app, listJobs } = await openPublish()
    app.services.exporter.estimateSizeBytes = async () => 2e9
    await pressButton('AAC', 'radio')
    await screen.findByText('~2.0 GB')
    await act(async () => app.devices.network.setMetered(true))
    await pressButton('Publish')
    expect(listJobs()).toEqual([])
    await pressButton('Wait for Wi-Fi')
    expect(await screen.findByText('Waiting for Wi-Fi.')).toBeOnTheScreen()
  })

  test('publishing the same file again asks first', async () => {
    const { listJobs } = await openPublish()
    await pressButton('Publish')
    await screen.findByText('Published to Mix platform')
    await pressButton('Publish more')
    await pressButton('Publish')
    expect(screen.getByText('Publish it again?')).toBeOnTheScreen()
    expect(listJobs()).toHaveLength(1)
  })

  test('publishing again asks first when the file arrived and only its status check failed', async () => {
    const { app } = await openPublish()
    app.services.publisher.getStatus = async () => { throw new Error('status check failed') }
    await pressButton('Publish')
    await screen.findByText('Failed: Mix platform')
    await pressButton('Publish more')
    await pressButton('Publish')
    expect(screen.getByText('Publish it again?')).toBeOnTheScreen()
  })

  test('Reconnect on a failed job retries it', async () => {
    const { app } = await openPublish()
    app.devices.publisherScript.fault.set('tokenRefused')
    await pressButton('Publish')
    await screen.findByText('Failed: Mix platform')
    app.devices.publisherScript.fault.set('none')
    await connectService(app, 'Mix platform', 'Reconnect')
    expect(await screen.findByText('Published to Mix platform')).toBeOnTheScreen()
  })

  test('a service that is not configured offers the share sheet', async () => {
    const { app, session } = await openPublish({ isConnected: false })
    await pressButton('Share to Cloud drive B')
    expect(app.getPath()).toContain(`/sessions/${session.id}/export`)
  })
})

test('Disconnect asks, and then offers Connect again', async () => {
  const app = await renderApp()
  await app.navigate(paths.connections)
  await connectService(app, 'Mix platform')
  await pressButton('Disconnect Mix platform')
  fireEvent.press(within(screen.getByLabelText('Disconnect Mix platform?')).getByRole('button', { name: 'Disconnect' }))
  expect(await screen.findByRole('button', { name: 'Connect Mix platform' })).toBeOnTheScreen()
})

describe('Live stream setup', () => {
  test.each([[1, /^\d{4} kbps$/], [2, /^Live \d{4} kbps$/]])('Go live starts the recording and shows the bitrate at font scale %d', async (fontScale, expectedText) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } })
    const app = await openLiveSetup()
    await connectService(app, 'Video platform')
    await screen.findByText('Friday stream')
    await pressButton(/^Go live$/)
    await waitFor(() => expect(app.getPath()).toBe(paths.recording))
    await app.advanceClock(2000)
    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  test('Recording opens when the stream starts before Go live has resolved', async () => {
    const app = await openLiveSetup()
    await act(async () => app.services.liveStream.turnOn({ name: 'Friday stream', ingest: TEST_INGEST }))
    await act(() => app.services.recorder.start())
    expect(app.getPath()).toBe(paths.recording)
  })

  test('a failed stream leads back to the setup while the recording runs', async () => {
    const app = await openLiveSetup()
    app.devices.liveOutputScript.fault.set('down')
    await act(() => app.services.liveStream.goLive({ name: 'Friday stream', ingest: TEST_INGEST }))
    await app.advanceClock(17e3)
    await pressButton('Change the event or key')
    expect(await screen.findByRole('button', { name: /^Go live$/ })).toBeOnTheScreen()
  })

  test('a pasted key turns the stream on and is not shown again', async () => {
    const app = await openLiveSetup()
    await pressButton('Paste a key', 'radio')
    fireEvent.changeText(screen.getByLabelText('Server address'), TEST_INGEST.url)
    fireEvent.changeText(screen.getByLabelText('Stream key'), TEST_INGEST.streamKey)
    await pressButton('Go live when I start recording')
    expect(await screen.findByRole('switch', { name: 'Stream live' })).toBeChecked()

    await app.navigate(paths.liveSetup)
    expect(await screen.findByText('ingest.invalid')).toBeOnTheScreen()
    expect(screen.queryByDisplayValue(TEST_INGEST.streamKey)).toBeNull()
  })

  test('offline shows "Needs internet" and disables Go live', async () => {
    const app = await openLiveSetup()
    await act(async () => app.devices.network.setOnline(false))
    expect(screen.getByText('Needs internet')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /^Go live$/ })).toBeDisabled()
  })
})

describe('SignInWebView', () => {
  function renderWebView () {
    const WebView = jest.fn(() => null)
    const SignInWebView = createSignInWebView({ WebView })
    const handlers = { onRedirect: jest.fn(), onError: jest.fn() }
    render(<SignInWebView url='https://service.invalid' {...handlers} />)
    return { ...handlers, props: WebView.mock.calls[0][0] }
  }

  test('the web view loads every address except the redirect', () => {
    const { props, onRedirect } = renderWebView()
    expect(['https://service.invalid/next', `${REDIRECT_URI}?code=1`].map(url => props.onShouldStartLoadWithRequest({ url }))).toEqual([true, false])
    expect(onRedirect.mock.calls).toEqual([[`${REDIRECT_URI}?code=1`]])
  })

  test('a redirect that Android reports as a load error completes the sign-in', () => {
    const { props, onRedirect, onError } = renderWebView()
    props.onError({ preventDefault: () => {}, nativeEvent: { url: REDIRECT_URI } })
    expect([onRedirect.mock.calls.length, onError.mock.calls.length]).toEqual([1, 0])
  })
})
