import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { getOriginalAsset } from '#app/library/assets.js'
import { formatCueSheet, formatTracklistText, formatVideoChapters } from '#app/tracklist/format-tracklist.js'
import { parseTime } from '#app/tracklist/parse-time.js'
import { createTracklistSharing } from '#app/tracklist/tracklist-sharing.js'
import { addToneSession, launchEditing, readWholeFile } from '#test/support/editing/editing-services.js'

const createTrack = (title, atMs, artist = '') => ({ id: title, atMs, artist, title })
const TRACKS = [createTrack('One', 0, 'A'), createTrack('Two', 60000, 'B'), createTrack('Three', 120000, 'C')]

async function launchSharing (fields) {
  const services = await launchEditing()
  const edits = [{ id: 'edit', title: 'Edit 1', durationMs: 150000, ops: [{ type: 'cut', startMs: 10000, endMs: 40000 }], undoIndex: 1 }]
  const { id } = await addToneSession(services, { durationMs: 10, tracks: TRACKS, edits, ...fields })
  await services.library.updateSession(id, draft => Object.assign(draft, { durationMs: 180000, frameCount: 180 * 48000 }))
  const shares = []
  const shareSheet = { shareText: async text => shares.push(text), shareFile: async file => shares.push(file) }
  return { ...services, ...createTracklistSharing({ ...services, shareSheet }), shares, asset: getOriginalAsset({ id }) }
}

test('text lists an untimed track without a time', () => {
  assert.equal(formatTracklistText({ tracks: [createTrack('One', 3723000, 'A'), createTrack('', null, 'B')] }), '1:02:03 A - One\nB - ID')
})

test('chapters open with an intro when the first track starts late', () => {
  assert.equal(formatVideoChapters({ tracks: TRACKS.slice(1), durationMs: 180000 }), '0:00 Intro\n1:00 B - Two\n2:00 C - Three')
})

test('a track under 10 s after the previous one shares its chapter', () => {
  const tracks = [createTrack('One', 4000), createTrack('Two', 9000), createTrack('<3', 60000)]
  assert.equal(formatVideoChapters({ tracks, durationMs: 180000 }), '0:00 One / Two\n1:00 ‹3')
})

test('property: chapters start at 0:00 and each lasts at least 10 s', () => {
  fc.assert(fc.property(fc.array(fc.nat(99999), { minLength: 1 }), timesMs => {
    const tracks = timesMs.sort((first, second) => first - second).map(atMs => createTrack('One', atMs))
    const startsMs = formatVideoChapters({ tracks, durationMs: 100000 }).split('\n').map(line => parseTime(line.split(' ')[0]))
    assert.equal(startsMs[0], 0)
    assert.ok(startsMs.every((startMs, index) => (startsMs[index + 1] ?? 100000) - startMs >= 10000))
  }), { seed: 5 })
})

test('a cue sheet has mm:ss:ff indexes, and INDEX 00 before a late first track', () => {
  assert.deepEqual(formatCueSheet({ tracks: [createTrack('One', 6066867, 'A')], title: 'Set', audioFileName: 'Set.wav' }).split('\r\n'), [
    'TITLE "Set"', 'FILE "Set.wav" WAVE', '  TRACK 01 AUDIO', '    TITLE "One"', '    PERFORMER "A"', '    INDEX 00 00:00:00', '    INDEX 01 101:06:65', ''
  ])
})

test('a name cannot add a cue command', () => {
  const text = formatCueSheet({ tracks: [createTrack('12"\nINDEX 01 09:00:00', 0)], title: 'Set', audioFileName: 'Set.wav' })
  assert.match(text, /^ {4}TITLE "12'' INDEX 01 09:00:00"\r$/m)
})

test('shared times are mapped through the chosen Edit', async () => {
  const { shareTracklist, shares, asset } = await launchSharing()
  await shareTracklist({ asset: { ...asset, kind: 'edit', id: 'edit' }, format: 'chapters' })
  assert.deepEqual(shares, ['0:00 A - One\n0:30 B - Two\n1:30 C - Three'])
})

test('a cue sheet is shared as a UTF-8 file without a BOM, named after the Session', async () => {
  const services = await launchSharing({ title: '../Ночь' })
  await services.shareTracklist({ asset: services.asset, format: 'cue' })
  const [{ path }] = services.shares
  assert.match(path, /^tmp\/\w+\/Ночь\.cue$/)
  assert.ok(Buffer.from(await readWholeFile(services, path)).toString().startsWith('TITLE "../Ночь"\r\n'))
})

test('the cue sheet of an Edit names the exported WAV of that Edit', async () => {
  const services = await launchSharing({ title: 'Set' })
  await services.shareTracklist({ asset: { ...services.asset, kind: 'edit', id: 'edit' }, format: 'cue' })
  const [{ path }] = services.shares
  assert.match(path, /\/Set - Edit 1\.cue$/)
  assert.match(Buffer.from(await readWholeFile(services, path)).toString(), /^FILE "Set - Edit 1\.wav" WAVE/m)
})

test('fewer than three chapters are refused', async () => {
  const { shareTracklist, asset } = await launchSharing({ tracks: TRACKS.slice(0, 2) })
  await assert.rejects(shareTracklist({ asset, format: 'chapters' }), /three tracks/)
})
