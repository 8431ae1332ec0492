import assert from 'node:assert/strict'
import { test } from 'node:test'
import { networkChanged } from '#app/store/network-slice.js'
import { getTrackIdProgress } from '#app/track-id/track-id.js'
import { createFunctionError } from '#test/support/fake-functions.js'
import { launchTrackId } from '#test/support/track-id/launch-track-id.js'
import { createMatch } from '#test/support/track-id/matches.js'
import { waitUntil } from '#test/support/wait-until.js'

const OUTAGE = createFunctionError('unavailable', 'The server is busy.')

test('a suggestion is timed from the start of the set', async () => {
  const app = await launchTrackId()

  await app.identifySession([], [createMatch({ startMs: 12000 })])

  assert.deepEqual(app.getSuggestions().map(suggestion => suggestion.atMs), [300000])
})

test('a failure is reported with its message', async () => {
  const app = await launchTrackId()

  await app.identifySession(OUTAGE)

  assert.deepEqual(app.getFailure(), { code: 'unavailable', message: 'The server is busy.' })
})

test('a failure emits an error notice', async () => {
  const app = await launchTrackId()
  const tones = []
  app.notices.subscribe(notice => tones.push(notice.tone))

  await app.identifySession([], OUTAGE)

  assert.deepEqual(tones, ['error'])
})

test('a failed run resumes at the failed excerpt after a restart', async () => {
  const firstLaunch = await launchTrackId()
  await firstLaunch.identifySession([createMatch({ title: 'First' })], OUTAGE)
  const app = await launchTrackId(firstLaunch)

  await app.identifySession([createMatch({ title: 'Second' })])

  assert.equal(app.functions.calls.length, 2)
  assert.deepEqual(app.getSuggestions().map(({ title, atMs }) => [title, atMs]), [['First', 0], ['Second', 288000]])
})

test('a second run that fails at once keeps the earlier suggestions', async () => {
  const app = await launchTrackId()
  await app.identifySession([createMatch()])

  await app.identifySession(OUTAGE)

  assert.equal(app.getSuggestions().length, 1)
})

test('offline, a run sends nothing and reports that it needs internet', async () => {
  const app = await launchTrackId()
  app.store.dispatch(networkChanged({ isOnline: false }))

  await app.identifySession()

  assert.deepEqual(app.functions.calls, [])
  assert.match(app.getFailure().message, /Needs internet/)
})

test('without references, a run stops after the first excerpt', async () => {
  const app = await launchTrackId()
  app.functions.setHandler('identifyExcerpt', () => ({ hasReferences: false, matches: [] }))

  await app.trackId.identifySession(app.sessionId)

  assert.deepEqual([app.functions.calls.length, app.getFailure().code], [1, 'no-references'])
})

test('a second start during a run is ignored', async () => {
  const app = await launchTrackId()

  await Promise.all([app.identifySession(), app.identifySession()])

  assert.equal(app.functions.calls.length, 3)
})

for (const [cause, stopRun] of Object.entries({
  cancelling: app => app.tasks.cancelForSession(app.sessionId),
  'deleting the Session': app => app.library.deleteSession(app.sessionId)
})) {
  test(`${cause} stops a run without a failure or a temporary file`, async () => {
    const app = await launchTrackId()
    app.transcoder.holdCommands()
    const run = app.identifySession()
    await waitUntil(() => app.transcoder.commands.length === 1)

    await Promise.all([stopRun(app), run])

    assert.deepEqual([app.getFailure(), await app.mediaStore.list('tmp')], [undefined, []])
  })
}

test('a run completes after a restart, whichever file or storage call failed', async () => {
  for (let failingIndex = 0, hasFailed = true; hasFailed; failingIndex++) {
    const firstLaunch = await launchTrackId()
    let callCount = 0
    for (const device of [firstLaunch.mediaStore, firstLaunch.deviceStorage]) device.failWhen(() => callCount++ === failingIndex)
    await firstLaunch.identifySession([createMatch()])
    hasFailed = callCount > failingIndex
    for (const device of [firstLaunch.mediaStore, firstLaunch.deviceStorage]) device.failWhen(null)

    const app = await launchTrackId(firstLaunch)
    await app.identifySession()

    assert.deepEqual([getTrackIdProgress(app.getSession()), await app.mediaStore.list('tmp')], [1, []], `after failing call ${failingIndex}`)
  }
})
