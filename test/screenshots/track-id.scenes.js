import fs from 'node:fs'
import { paths } from '#app/paths.js'
import { createManualTrack, createMatch, createTrackList } from '#test/support/track-id/matches.js'

const LONG_NAMES = { artist: 'Fourth Artist & The Long Name Orchestra', title: 'Warm Static (Second Artist’s Extended Basement Remix)' }
const MATCHES = [
  createMatch({ startMs: 1390000 }),
  createMatch({ title: 'Undertow', artist: 'Sixth Artist', startMs: 1724000, confidence: 0.61 }),
  createMatch({ title: '東京の夜', artist: 'Шестой артист', startMs: 3000000, confidence: 0.88 }),
  createMatch({ ...LONG_NAMES, startMs: 3790000, confidence: 0.93 })
]
const TRACKS = [
  createManualTrack({ id: 'first', artist: 'Sample Artist', title: 'Low Orbit' }),
  createManualTrack({ id: 'second', atMs: null, artist: 'Sixth Artist', title: 'Undertow' })
]
const OUTAGE = { error: { code: 'internal', message: 'Something went wrong on our side. Try again in a moment.' } }

/** Answers the function `name` with `json`, or never when it is null. */
async function stubFunction (phone, name, json) {
  await phone.page.unroute(`**/${name}*`)
  await phone.page.route(`**/${name}*`, route => json && route.fulfill({ json, status: json.error ? 500 : 200, headers: { 'Access-Control-Allow-Origin': '*' } }))
}

const setOnline = (phone, isOnline) => phone.evaluate(({ devices }, isOnline) => devices.network.setOnline(isOnline), isOnline)
const waitForText = (phone, text) => phone.page.getByText(text).first().waitFor()

export async function showTrackId ({ phone, capture }) {
  await phone.signIn()
  const shortSet = await phone.addSession({ audioMs: 20000 })
  await phone.navigate(paths.tracklist(shortSet.id))
  await capture('track-id-start')
  await setOnline(phone, false)
  await capture('track-id-offline')
  await setOnline(phone, true)
  await stubFunction(phone, 'identifyExcerpt', { hasReferences: false })
  await phone.pressButton('Find tracks')
  await waitForText(phone, 'Add your tracks first')
  await capture('track-id-no-references')
  await stubFunction(phone, 'identifyExcerpt', { hasReferences: true, matches: [] })
  await phone.pressButton('Try again')
  await waitForText(phone, 'No tracks recognised')
  await capture('track-id-nothing-found')

  const longSet = await phone.addSession({ durationMs: 7200000, tracks: TRACKS, trackId: { excerptCount: 15, matches: MATCHES, decisions: [] } })
  await stubFunction(phone, 'identifyExcerpt', null)
  await phone.navigate(paths.trackId(longSet.id))
  await capture('track-id-running')
  await phone.pressButton('Cancel Track ID')
  await stubFunction(phone, 'identifyExcerpt', OUTAGE)
  await phone.pressButton('Resume Track ID')
  await waitForText(phone, 'Track ID stopped')
  await capture('track-id-failed')
  await stubFunction(phone, 'identifyExcerpt', { hasReferences: true, matches: [] })
  await phone.pressButton('Resume Track ID')
  await waitForText(phone, 'Recognised 4 tracks')
  await phone.pressButton('Reject 東京の夜')
  await phone.pressButton('Accept Paper Moon')
  await capture('track-id-finished')
}

export async function showMyTracks ({ phone, capture }) {
  async function openMyTracks (json) {
    await stubFunction(phone, 'listReferenceTracks', json)
    await phone.navigate(paths.settings)
    await phone.navigate(paths.myTracks)
  }

  await phone.signIn()
  await openMyTracks(null)
  await capture('my-tracks-loading')
  await openMyTracks(OUTAGE)
  await capture('my-tracks-error')
  await openMyTracks({ ...createTrackList(0), catalogueTrackCount: 840 })
  await capture('my-tracks-empty')

  const list = createTrackList(2000)
  for (const [index, { artist, title }] of MATCHES.entries()) Object.assign(list.tracks[index], { artist, title })
  await openMyTracks({ ...list, catalogueTrackCount: 840 })
  await capture('my-tracks')
  await phone.pressButton('Remove Undertow')
  await capture('my-tracks-remove')
  await phone.pressButton('Cancel')
  await setOnline(phone, false)
  await capture('my-tracks-offline')
  await setOnline(phone, true)

  const session = await phone.addSession({ audioMs: 6000 })
  const audio = { name: 'dub.wav', mimeType: 'audio/wav', buffer: fs.readFileSync(await phone.getAbsolutePath(session.audioPath)) }
  async function addFiles (json) {
    await stubFunction(phone, 'addReferenceTrack', json)
    const [fileChooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.pressButton('Add tracks')])
    await fileChooser.setFiles([{ name: 'cover.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not audio') }, audio, audio])
  }
  await addFiles(null)
  await waitForText(phone, '33%')
  await capture('my-tracks-adding')
  await phone.pressButton('Cancel: Adding 3 tracks')
  await addFiles(OUTAGE)
  await waitForText(phone, '2 tracks still to add')
  await capture('my-tracks-interrupted')
}
