import { paths } from '#app/paths.js'
import { FORMATS } from '#test/support/tracklist/write-formats.js'

const TRACKS = [
  [0, 'Sample Artist', 'Low Orbit'],
  [22000, 'Second Artist', 'Night Bus (Dub)'],
  [48000, 'Third Artist', 'Glasshouse'],
  [71000, 'Fourth Artist & The Long Name Orchestra', 'Warm Static (Second Artist’s Extended Basement Remix)'],
  [null, 'Fifth Artist', 'Paper Moon'],
  [96000, 'Шестой артист', '東京の夜'],
  [110000, '', 'ID']
].map(([atMs, artist, title], index) => ({ id: `track${index}`, atMs, artist, title, source: 'manual', confidence: null, externalId: null }))

const MARKS = [31000, 62000, 100000].map(atMs => ({ id: `mark${atMs}`, atMs, method: 'tap', note: '' }))
const EDITS = [{ id: 'edit', title: 'Edit 1', durationMs: 110000, ops: [{ type: 'cut', startMs: 5000, endMs: 15000 }], undoIndex: 1, renderedPath: null }]

const addSession = (phone, fields) => phone.addSession({ audioMs: 120000, title: 'Radio show 42', tracks: TRACKS, marks: MARKS, edits: EDITS, ...fields })
const pressRow = (phone, name) => phone.page.getByRole('button', { name }).first().click()
const playOriginal = (phone, { id }, atMs) => phone.evaluate(({ services }, [id, atMs]) => services.player.playAsset({ sessionId: id, kind: 'original', id }, { atMs }), [id, atMs])

export async function showPlayer ({ phone, capture }) {
  await phone.signIn()
  await phone.navigate(paths.player)
  await capture('player-empty')

  await playOriginal(phone, await addSession(phone), 24000)
  await capture('player')
  await pressRow(phone, /Warm Static/)
  await phone.pressButton('Version: Original')
  await capture('player-versions')
  await phone.page.getByRole('radio', { name: 'Edit 1' }).click()
  await phone.pressButton('Pause')
  await capture('player-edit-paused')
  await phone.pressButton('Edit tracklist')
  await capture('tracklist-following-edit')
  await phone.navigate(paths.library)
  await capture('player-mini-paused')

  await playOriginal(phone, await addSession(phone, { audioMs: 40000, title: 'Vinyl practice', tracks: [], marks: [], edits: [] }), 9000)
  await phone.navigate(paths.player)
  await capture('player-no-tracklist')
  await phone.evaluate(({ devices: { audioOutput } }) => {
    audioOutput.setCanForceSpeaker(false)
    audioOutput.setUsbConnected(true)
  })
  await phone.page.getByText(/Unplug the mixer first/).waitFor()
  await capture('player-mixer-plugged-in')
}

export async function showTracklist ({ phone, capture }) {
  await phone.signIn()
  const session = await addSession(phone)
  await phone.navigate(paths.tracklist(session.id))
  await pressRow(phone, /Night Bus/)
  await capture('tracklist')

  await phone.pressButton('Add track')
  await phone.page.getByLabel('Starts at').fill('62.03')
  await phone.pressButton('Save')
  await capture('tracklist-add-errors')
  await phone.pressButton('Close')
  await capture('tracklist-discard')
  await phone.pressButton('Discard')
  await phone.pressButton('Edit Glasshouse')
  await capture('tracklist-edit')
  await phone.pressButton('Close')

  await phone.pressButton('Share')
  await phone.page.getByRole('radio', { name: 'Chapters' }).click()
  await capture('tracklist-share')
  await phone.pressButton('Close')
  await phone.pressButton('More')
  await capture('tracklist-menu')
  await pressRow(phone, /Delete all tracks/)
  await phone.pressButton('Delete')
  await capture('tracklist-empty')
}

export async function showTracklistImport ({ phone, capture }) {
  await phone.signIn()
  const session = await addSession(phone, { tracks: TRACKS.slice(0, 2) })
  await phone.navigate(paths.tracklistImport(session.id))
  await capture('tracklist-paste')

  async function previewText (lines) {
    await phone.page.getByLabel('Your list').fill(lines.join('\n'))
    await phone.pressButton('Preview')
  }
  await previewText(['Thanks for listening'])
  await capture('tracklist-paste-error')
  await previewText(['Tracklist:', '0:48 Third Artist - Glasshouse', 'Fifth Artist - Paper Moon', '1:36 Шестой артист - 東京の夜', '28:44 Sixth Artist - Undertow'])
  await capture('tracklist-preview')

  await phone.pressButton('Back')
  await previewText(FORMATS['Serato CSV'].writeLines(TRACKS.filter(({ atMs }) => atMs !== null).map(track => ({ ...track, atMs: track.atMs * 2 }))))
  await pressRow(phone, /Night Bus/)
  await phone.page.getByLabel('Starts in the recording at').fill('0:00')
  await capture('tracklist-shift')
  await phone.pressButton('Save')
  await capture('tracklist-preview-history')
}
