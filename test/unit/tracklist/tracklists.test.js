import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import fs from 'node:fs/promises'
import path from 'node:path'
import { describe, test } from 'node:test'
import { promisify } from 'node:util'
import fc from 'fast-check'
import { alignEntries } from '#app/tracklist/align-entries.js'
import { readTrackInput } from '#app/tracklist/track-input.js'
import { replaceTrack, sortTracks } from '#app/tracklist/track-order.js'
import { createTracklists } from '#app/tracklist/tracklists.js'
import { addToneSession } from '#test/support/editing/editing-services.js'
import { launchMemoryCore } from '#test/support/memory-core.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'
import { FORMATS, SAMPLE_ENTRIES } from '#test/support/tracklist/write-formats.js'

const createTrack = (title, atMs) => ({ id: title, atMs, artist: '', title })

async function launchTracklists ({ tracks = [], fileText = null, sizeBytes = null } = {}) {
  const core = await launchMemoryCore()
  const { id: sessionId } = await addToneSession(core, { durationMs: 10, tracks })
  if (fileText) await core.mediaStore.write('picked.txt', 0, new TextEncoder().encode(fileText))
  const mediaPicker = { pickDocument: async () => fileText && { uri: core.mediaStore.getUri('picked.txt'), name: 'picked.txt', sizeBytes } }
  const getTracks = () => core.library.getSession(sessionId).tracks
  return { ...core, sessionId, tracklists: createTracklists({ ...core, mediaPicker }), getTracks, listTitles: () => getTracks().map(({ title }) => title) }
}

describe('saveTrack', () => {
  test('inserts a row by its time', async () => {
    const { tracklists, sessionId, listTitles } = await launchTracklists({ tracks: [createTrack('A', 0), createTrack('C', 9000)] })
    await tracklists.saveTrack(sessionId, createTrack('B', 5000))
    assert.deepEqual(listTitles(), ['A', 'B', 'C'])
  })

  test('moves a row whose time passes another', async () => {
    const { tracklists, sessionId, listTitles } = await launchTracklists({ tracks: [createTrack('A', 0), createTrack('B', 5000)] })
    await tracklists.saveTrack(sessionId, createTrack('A', 6000))
    assert.deepEqual(listTitles(), ['B', 'A'])
  })

  test('keeps an untimed row in position when it receives a time', async () => {
    const { tracklists, sessionId, listTitles } = await launchTracklists({ tracks: ['A', 'B', 'C'].map(title => createTrack(title, null)) })
    await tracklists.saveTrack(sessionId, createTrack('B', 5000))
    assert.deepEqual(listTitles(), ['A', 'B', 'C'])
  })

  test('makes a renamed match a manual row', async () => {
    const { tracklists, sessionId, getTracks } = await launchTracklists({ tracks: [{ ...createTrack('A', 0), source: 'trackId', confidence: 0.9, externalId: 'x' }] })
    await tracklists.saveTrack(sessionId, { ...createTrack('A', 0), title: 'Other' })
    assert.deepEqual(getTracks(), [{ id: 'A', atMs: 0, artist: '', title: 'Other', source: 'manual', confidence: null, externalId: null }])
  })

  test('a retry after a failed save stores one row', async () => {
    const services = await launchTracklists()
    const saveRow = () => services.tracklists.saveTrack(services.sessionId, createTrack('A', 0))
    services.deviceStorage.failWhen(() => true)
    await assert.rejects(saveRow(), { code: 'save-failed' })
    services.deviceStorage.failWhen(null)
    await saveRow()
    assert.equal((await launchMemoryCore(services)).library.getSession(services.sessionId).tracks.length, 1)
  })

  test('property: the timed rows ascend after any change', () => {
    const timeArbitrary = fc.option(fc.nat(20))
    fc.assert(fc.property(fc.array(timeArbitrary, { minLength: 1 }), fc.nat(), timeArbitrary, (timesMs, index, atMs) => {
      const tracks = sortTracks(timesMs.map(timeMs => ({ atMs: timeMs })))
      replaceTrack(tracks, index % tracks.length, { atMs })
      const orderedMs = tracks.map(track => track.atMs).filter(timeMs => timeMs !== null)
      assert.deepEqual([tracks.length, orderedMs], [timesMs.length, [...orderedMs].sort((first, second) => first - second)])
    }), { seed: 5 })
  })
})

describe('readTrackInput', () => {
  const readFields = fields => readTrackInput({ fields: { time: '', artist: '', title: 'One', ...fields }, durationMs: 3600e3 })

  test('an empty time is unknown', () => assert.deepEqual(readFields({}).values, { atMs: null, artist: '', title: 'One' }))
  test('a time past the end names the length', () => assert.match(readFields({ time: '62.03' }).errors.time, /past the end.*1:00:00/))
  test('a row needs a name', () => assert.match(readFields({ title: ' ' }).errors.title, /Type a title/))
})

describe('importTracks', () => {
  const rows = [createTrack('A', 0), createTrack('B', null), createTrack('C', 9000)]

  test('merges by time, and keeps an untimed row behind its predecessor', async () => {
    const { tracklists, sessionId, listTitles } = await launchTracklists({ tracks: [createTrack('Old', 5000)] })
    await tracklists.importTracks(sessionId, { rows, shouldReplace: false })
    assert.deepEqual(listTitles(), ['A', 'B', 'Old', 'C'])
  })

  test('a second import adds no row', async () => {
    const { tracklists, sessionId, listTitles } = await launchTracklists()
    await tracklists.importTracks(sessionId, { rows, shouldReplace: false })
    await tracklists.importTracks(sessionId, { rows, shouldReplace: false })
    assert.deepEqual(listTitles(), ['A', 'B', 'C'])
  })

  test('a timed list gives its times to the same rows without one', async () => {
    const { tracklists, sessionId, getTracks } = await launchTracklists({ tracks: [createTrack('A', null), createTrack('C', null)] })
    await tracklists.importTracks(sessionId, { rows, shouldReplace: false })
    assert.deepEqual(getTracks().map(({ title, atMs }) => [title, atMs]), [['A', 0], ['B', null], ['C', 9000]])
  })

  test('shouldReplace removes the existing rows', async () => {
    const { tracklists, sessionId, listTitles } = await launchTracklists({ tracks: [createTrack('Old', 5000)] })
    await tracklists.importTracks(sessionId, { rows, shouldReplace: true })
    assert.deepEqual(listTitles(), ['A', 'B', 'C'])
  })
})

describe('alignEntries', () => {
  const entries = [createTrack('A', 0), createTrack('B', 100), createTrack('C', 200), createTrack('D', 900)]
  const alignRows = (parsedTracklist, shiftMs) => alignEntries({ parsedTracklist, shiftMs, durationMs: 500 }).map(({ atMs, status }) => [atMs, status])

  test('a history keeps the tracks that played during the recording', () => {
    assert.deepEqual(alignRows({ entries, hasClockTimes: true }, -150), [[null, 'outside'], [0, 'included'], [50, 'included'], [null, 'outside']])
  })

  test('the last track of an earlier set in the same history is left out', () => {
    const twoSetEntries = [createTrack('Earlier', 0), createTrack('First', 3 * 3600e3)]
    assert.deepEqual(alignRows({ entries: twoSetEntries, hasClockTimes: true }, 100 - 3 * 3600e3), [[null, 'outside'], [100, 'included']])
  })

  test('an offset past the end keeps its row without a time', () => {
    assert.deepEqual(alignRows({ entries, hasClockTimes: false }, 10).slice(2), [[210, 'included'], [null, 'pastEnd']])
  })

  test('a track that repeats the one before it is marked, unless it is unidentified', () => {
    const repeatedEntries = ['A', 'A', 'ID', 'ID'].map(title => createTrack(title, null))
    assert.deepEqual(alignRows({ entries: repeatedEntries }, 0).map(([, status]) => status), ['included', 'repeat', 'included', 'included'])
  })
})

describe('pickTracklistFile', () => {
  test('resolves to null when the picker is cancelled', async () => {
    assert.equal(await (await launchTracklists()).tracklists.pickTracklistFile(), null)
  })

  test('refuses a file over 5 MB without reading it', async () => {
    const { tracklists, mediaStore } = await launchTracklists({ fileText: 'a'.repeat(5e6 + 1) })
    mediaStore.failWhen(({ method }) => method === 'read')
    await assert.rejects(tracklists.pickTracklistFile(), /over 5 MB/)
  })

  test('refuses a file whose reported size is over 5 MB without copying it', async () => {
    const { tracklists, mediaStore } = await launchTracklists({ fileText: 'A - One', sizeBytes: 2e9 })
    mediaStore.failWhen(({ method }) => method === 'put')
    await assert.rejects(tracklists.pickTracklistFile(), /over 5 MB/)
  })

  for (const failingMethod of [null, 'put', 'get', 'read']) {
    test(`leaves no temporary file when ${failingMethod ?? 'nothing'} fails`, async () => {
      const { tracklists, mediaStore } = await launchTracklists({ fileText: 'A - One' })
      mediaStore.failWhen(({ method }) => method === failingMethod)
      const [{ status }] = await Promise.allSettled([tracklists.pickTracklistFile()])
      assert.deepEqual([status, await mediaStore.list('tmp')], [failingMethod ? 'rejected' : 'fulfilled', []])
    })
  }
})

describe('parse-tracklist job', () => {
  async function runJob (testContext, text) {
    const filePath = path.join(createTemporaryDirectory(testContext), 'history.csv')
    await fs.writeFile(filePath, text)
    return promisify(execFile)(process.execPath, ['dev/run-job.js', 'parse-tracklist', filePath])
  }

  test('prints the entries', async testContext => {
    const { stdout } = await runJob(testContext, FORMATS['Serato CSV'].writeLines(SAMPLE_ENTRIES).join('\n'))
    assert.deepEqual(JSON.parse(stdout), { entries: SAMPLE_ENTRIES })
  })

  test('prints the message and exits with 1 for a file without tracks', async testContext => {
    await assert.rejects(runJob(testContext, ''), { code: 1, stderr: /No tracks found/ })
  })
})
