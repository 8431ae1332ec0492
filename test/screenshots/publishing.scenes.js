import { paths } from '#app/paths.js'

const createTrack = (atMs, artist, title) => ({ id: `track${atMs}`, atMs, artist, title, source: 'manual', confidence: null, externalId: null })
const TRACKS = [createTrack(0, 'Sample Artist', 'Low Orbit'), createTrack(12000, 'Second Artist', 'Night Bus (Dub)'), createTrack(25000, 'Третий артист', '東京の夜')]

const setFault = (phone, fault) => phone.evaluate(({ devices }, fault) => devices.publisherScript.fault.set(fault), fault)
const setLiveFault = (phone, fault) => phone.evaluate(({ devices }, fault) => devices.liveOutputScript.fault.set(fault), fault)
const setNetwork = (phone, state) => phone.evaluate(({ devices }, state) => devices.network.state.set({ isOnline: true, isMetered: false, ...state }), state)
const waitForText = (phone, text) => phone.page.getByText(text).first().waitFor()

async function allowSignIn (phone) {
  await phone.page.frameLocator('iframe').getByRole('button', { name: 'Allow' }).click()
  await phone.page.locator('iframe').waitFor({ state: 'detached' })
}

async function connectService (phone, name) {
  await phone.pressButton(`Connect ${name}`)
  await allowSignIn(phone)
  await phone.page.getByRole('button', { name: `Connect ${name}`, exact: true }).waitFor({ state: 'detached' })
}

export async function showLoadingServices ({ phone, capture }) {
  await phone.signIn()
  const session = await phone.addSession({ audioMs: 8000 })
  await setFault(phone, 'loading')
  await phone.navigate(paths.connections)
  await capture('connections-loading')
  await phone.navigate(paths.publish(session.id))
  await capture('publish-loading')
  await phone.navigate(paths.liveSetup)
  await capture('live-loading')
}

export async function showConnections ({ phone, capture }) {
  await phone.signIn()
  await setFault(phone, 'unreachable')
  await phone.navigate(paths.connections)
  await waitForText(phone, 'Could not load')
  await capture('connections-error')
  await setFault(phone, 'notConfigured')
  await phone.pressButton('Try again')
  await waitForText(phone, 'Use the share sheet')
  await capture('connections-not-configured')

  await setFault(phone, 'none')
  await phone.evaluate(({ services }) => services.connections.fetchServices())
  await phone.pressButton('Connect Mix platform')
  await phone.page.frameLocator('iframe').getByLabel('Account name').waitFor()
  await capture('connections-sign-in')
  await allowSignIn(phone)
  await connectService(phone, 'Video platform')
  await setFault(phone, 'tokenRefused')
  await phone.evaluate(({ services }) => services.liveDestinations.listEvents('videoPlatform').catch(() => {}))
  await capture('connections')

  await phone.pressButton('Connect Cloud drive B')
  await waitForText(phone, 'Finish in your browser')
  await capture('connections-system-browser')
  await phone.pressButton('Cancel')
  await setNetwork(phone, { isOnline: false })
  await phone.pressButton('Disconnect Mix platform')
  await capture('connections-disconnect')
}

export async function showPublish ({ phone, capture }) {
  const { page } = phone
  await phone.signIn()
  const session = await phone.addSession({ audioMs: 180000, tracks: TRACKS })
  await phone.navigate(paths.publish(session.id))
  await waitForText(phone, 'Not connected')
  await capture('publish-not-connected')

  await connectService(phone, 'Mix platform')
  await page.getByRole('radio', { name: 'WAV' }).click()
  await phone.pressButton('Add tracklist')
  await page.getByLabel('Tags', { exact: true }).fill('techno, vinyl, dub, live, basement, closing,')
  await page.getByRole('button', { name: 'Remove tag closing' }).scrollIntoViewIfNeeded()
  await capture('publish-limit')
  await phone.pressButton('Remove tag closing')
  await page.getByRole('heading', { name: 'Where' }).scrollIntoViewIfNeeded()
  await capture('publish')

  await setNetwork(phone, { isMetered: true })
  await phone.pressButton('Publish')
  await capture('publish-mobile-data')
  await setFault(phone, 'stalled')
  await phone.pressButton('Wait for Wi-Fi')
  await capture('publish-waiting-for-wifi')
  await phone.pressButton('Use mobile data')
  await waitForText(phone, '41%')
  await capture('publish-uploading')
  await phone.page.getByRole('button', { name: /^Cancel/ }).click()
  await waitForText(phone, 'Cancelled:')
  await capture('publish-cancelled')
  await setFault(phone, 'busy')
  await phone.pressButton('Retry the upload to Mix platform')
  await waitForText(phone, 'retried shortly')
  await capture('publish-backoff')
  await setNetwork(phone, { isOnline: false })
  await capture('publish-offline')
  await setFault(phone, 'tokenRefused')
  await setNetwork(phone, {})
  await waitForText(phone, 'Failed:')
  await capture('publish-failed')

  await setFault(phone, 'slowProcessing')
  await phone.pressButton('Reconnect Mix platform')
  await allowSignIn(phone)
  await waitForText(phone, 'Processing on')
  await capture('publish-processing')
  await setFault(phone, 'none')
  await waitForText(phone, 'Published to')
  await capture('publish-done')
  await phone.navigate(paths.session(session.id))
  await page.getByText('Published to').scrollIntoViewIfNeeded()
  await capture('publish-on-session')
}

export async function showPublishChoices ({ phone, capture }) {
  const { page } = phone
  await phone.signIn()
  const createMaster = (id, title) => ({ id, title, durationMs: 8000, editId: null, targetLufs: -9, ceilingDb: -1, renderedPath: null })
  const masters = [createMaster('streaming', 'Streaming master'), createMaster('club', 'Club master')]
  const session = await phone.addSession({ audioMs: 8000, masters })
  await phone.navigate(paths.publish(session.id))
  await connectService(phone, 'Mix platform')
  await connectService(phone, 'Video platform')
  await page.getByText('Format for Video platform').scrollIntoViewIfNeeded()
  await capture('publish-masters')

  await page.getByRole('radio', { name: 'Original' }).click()
  await phone.pressButton('Publish')
  await waitForText(phone, 'Preparing for Video platform')
  await capture('publish-preparing')
  await waitForText(phone, 'Published to Video platform')
  await capture('publish-two-links')
}

export async function showLive ({ phone, capture }) {
  const { page } = phone
  await phone.signIn()
  await phone.navigate(paths.record)
  await page.getByRole('switch', { name: 'Stream live' }).click()
  await waitForText(phone, 'Not connected')
  await capture('live-not-connected')
  await page.getByRole('radio', { name: 'Paste a key' }).click()
  await page.getByLabel('Server address').fill('https://example.com')
  await phone.pressButton('Go live when I start recording')
  await capture('live-paste-errors')

  await page.getByRole('radio', { name: 'My account' }).click()
  await connectService(phone, 'Video platform')
  await waitForText(phone, 'Scheduled stream')
  await capture('live-events')
  await setNetwork(phone, { isOnline: false })
  await capture('live-offline')
  await setNetwork(phone, {})
  await phone.pressButton('Go live when I start recording')
  await page.getByText('On · Default stream key').scrollIntoViewIfNeeded()
  await capture('live-on-record-setup')

  await phone.evaluate(({ services }) => services.recorder.start())
  await phone.navigate(paths.recording)
  await waitForText(phone, /[1-9]\d+ kbps/)
  await capture('live-recording')
  await setLiveFault(phone, 'slow')
  await waitForText(phone, 'Slow network')
  await capture('live-slow')
  await setLiveFault(phone, 'down')
  await waitForText(phone, 'Retrying')
  await capture('live-reconnecting')
  await waitForText(phone, 'Stream failed')
  await capture('live-failed')
  await phone.pressButton('Change the event or key')
  await waitForText(phone, 'Scheduled stream')
  await capture('live-setup-while-recording')
}
