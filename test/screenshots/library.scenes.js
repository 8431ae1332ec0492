import { paths } from '#app/paths.js'

const HOUR_MS = 3600000

const createTrack = (atMs, artist, title) => ({ id: `track${atMs}`, atMs, artist, title, source: 'manual', confidence: null, externalId: null })
const createMark = (atMs, note) => ({ id: `mark${atMs}`, atMs, method: 'tap', note })

const DETAILS = {
  marks: [createMark(31000, 'Crowd went off'), createMark(62000, 'Big drop'), createMark(125000, ''), createMark(190000, '')],
  tracks: [createTrack(0, 'Sample Artist', 'Low Orbit'), createTrack(72000, 'Second Artist', 'Night Bus (Dub)'), createTrack(160000, 'Третий артист', '東京の夜')]
}

export async function showLibrary ({ phone, capture }) {
  await phone.signIn()
  await capture('library-empty')

  const createdAt = Date.now()
  await phone.addSession({ seed: 1, audioMs: 240000, createdAt, ...DETAILS })
  await phone.addSession({ seed: 2, audioMs: 130000, createdAt: createdAt - 80 * HOUR_MS, title: 'Radio show 42' })
  await phone.addSession({ seed: 3, audioMs: 170000, createdAt: createdAt - 230 * HOUR_MS, title: 'New Year warm-up', state: 'interrupted' })
  await phone.addSession({ seed: 4, audioMs: 90000, createdAt: createdAt - 400 * HOUR_MS, title: 'Ночной сет на крыше · 渋谷 · all night long with friends and guests' })
  await capture('library-list')

  await phone.page.getByLabel('Search sets and tracks').fill('night bus')
  await capture('library-search')
  await phone.page.getByLabel('Search sets and tracks').fill('polka')
  await capture('library-search-empty')
  await phone.pressButton('Show all sessions')

  await phone.pressButton('More for Radio show 42')
  await capture('library-menu')
  await phone.pressButton('Rename')
  await capture('library-rename')
  await phone.pressButton('Close')
  await phone.pressButton('More for Radio show 42')
  await phone.pressButton('Delete')
  await capture('library-delete')
}

export async function showSession ({ phone, capture }) {
  await phone.signIn()
  const session = await phone.addSession({ audioMs: 240000, ...DETAILS })
  await phone.navigate(paths.session(session.id))
  await capture('session')

  await phone.page.getByRole('button', { name: /Big drop/ }).click()
  await phone.page.getByRole('button', { name: 'Pause', exact: true }).waitFor()
  await capture('session-playing')
  await phone.pressButton('Edit note at 1:02')
  await capture('session-mark-note')
  await phone.pressButton('Close')
  await phone.pressButton('Back')
  await capture('library-mini-player')
  await phone.navigate(paths.session('missing'))
  await capture('session-deleted')
}

export async function showSettings ({ phone, capture }) {
  await phone.signIn()
  await phone.addSession({ audioMs: 60000 })
  await phone.navigate(paths.settings)
  await capture('settings')
  await phone.pressButton('Sign out')
  await capture('settings-sign-out')
  await phone.pressButton('Cancel')
  await phone.navigate(paths.storage)
  await capture('storage')
  await phone.navigate(paths.licences)
  await capture('licences')
}

export async function showFailures ({ phone, capture }) {
  await phone.signIn()
  const damagedSession = await phone.addSession({ audioMs: 20000 })
  await phone.evaluate(({ services }, id) => services.storage.setItem(`session/${id}`, '{'), damagedSession.id)
  await phone.relaunch()
  await phone.page.getByText('Interrupted').waitFor()
  await capture('library-unreadable-record')

  // A Mark that is null makes Session Detail throw while it renders.
  const brokenSession = await phone.addSession({ audioMs: 2000, marks: [null] })
  await phone.navigate(paths.session(brokenSession.id))
  await phone.page.getByText('Something went wrong').waitFor()
  await capture('render-error')

  await phone.evaluate(async ({ devices, application }) => {
    await application.stop()
    devices.deviceStorage.getAllKeys = () => new Promise((resolve, reject) => { window.failLaunch = reject })
    application.retryAccount()
  })
  await capture('launch-loading')
  await phone.page.evaluate(() => window.failLaunch(new Error('injected failure in getAllKeys')))
  await phone.page.getByText('Library did not open').waitFor()
  await capture('launch-failed')
}
