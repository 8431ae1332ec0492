import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY_MS, selectCanCreateSessions, selectTrialDaysLeft, selectUser } from '#app/store/account-slice.js'
import { createDevices, launchAccount } from './launch-account.js'

const createState = ({ elapsedMs, unlocked = false }) => ({ account: { user: { trialStartedAt: DAY_MS, unlocked }, latestTimeMs: DAY_MS + elapsedMs } })

async function launchOffline (options) {
  const devices = createDevices(options)
  devices.network.setOnline(false)
  return launchAccount(devices)
}

test('days left count down from 14 and stop at 0', () => {
  const elapsedTimesMs = [-1000, 0, DAY_MS - 1, DAY_MS, 14 * DAY_MS - 1, 14 * DAY_MS, 400 * DAY_MS]
  assert.deepEqual(elapsedTimesMs.map(elapsedMs => selectTrialDaysLeft(createState({ elapsedMs }))), [14, 14, 14, 13, 1, 0, 0])
})

test('the trial ends exactly 14 days after its start', () => {
  assert.equal(selectCanCreateSessions(createState({ elapsedMs: 14 * DAY_MS - 1 })), true)
  assert.equal(selectCanCreateSessions(createState({ elapsedMs: 14 * DAY_MS })), false)
})

test('an unlocked account can create sessions after the trial', () => {
  assert.equal(selectCanCreateSessions(createState({ elapsedMs: 400 * DAY_MS, unlocked: true })), true)
})

test('the trial ends while the app stays open', async () => {
  const app = await launchOffline({ trialDay: 14 })
  await app.clock.advance(DAY_MS)
  assert.equal(app.select(selectCanCreateSessions), false)
})

test('setting the clock back does not restore trial days after a relaunch', async () => {
  const app = await launchOffline({ trialDay: 1 })
  const startMs = app.clock.getTimeMs()
  app.clock.setTimeMs(startMs + 15 * DAY_MS)
  const expiredApp = await app.relaunch()

  app.clock.setTimeMs(startMs)
  assert.equal((await expiredApp.relaunch()).select(selectTrialDaysLeft), 0)
})

test('the trial keeps running while the clock is set back', async () => {
  const app = await launchOffline({ trialDay: 5 })
  app.clock.setTimeMs(0)
  await app.clock.advance(DAY_MS)
  assert.equal(app.select(selectTrialDaysLeft), 9)
})

test('the server time overrides a clock that is set back', async () => {
  const app = await launchOffline({ trialDay: 1 })
  const user = app.select(selectUser)
  app.functions.setHandler('getUser', () => ({ user, serverTimeMs: user.trialStartedAt + 20 * DAY_MS }))
  app.network.setOnline(true)
  await app.clock.advance(0)
  assert.equal(app.select(selectTrialDaysLeft), 0)
})

test('the server time returns the days lost to a clock that was set forward', async () => {
  const app = await launchOffline({ trialDay: 1 })
  const startMs = app.clock.getTimeMs()
  app.clock.setTimeMs(startMs + 365 * DAY_MS)
  await app.clock.advance(60000)

  app.clock.setTimeMs(startMs)
  app.network.setOnline(true)
  await app.clock.advance(0)
  assert.equal(app.select(selectTrialDaysLeft), 14)
})
