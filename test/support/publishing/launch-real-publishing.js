import { createSystemClock } from '#app/common/clock.js'
import { createPublisher } from '#app/publishing/publisher.js'
import { signInTestUser } from '../emulator-user.js'
import { launchMemoryCore } from '../memory-core.js'
import { createMemoryStorage } from '../memory-storage.js'
import { createTestSecureStore, launchPublishing } from './launch-publishing.js'
import { createLocalAccount } from './local-account.js'

const TIME_SCALE = 10

/** A Clock whose delays are shorter, so that a backoff does not slow the test. */
function createFastClock () {
  const clock = createSystemClock()
  return { ...clock, schedule: (callback, delayMs) => clock.schedule(callback, delayMs / TIME_SCALE) }
}

/** The real Publisher against the running stack, for a new user who has connected a new account at `serviceId`. */
export async function launchRealPublishing (testContext, serviceId) {
  const { api, uid } = await signInTestUser()
  const account = createLocalAccount()
  const secrets = createMemoryStorage()
  const core = await launchMemoryCore({ clock: createFastClock() })
  const app = await launchPublishing({ core, api, createPublisher, secureStore: createTestSecureStore(secrets) })
  testContext.after(app.publishQueue.dispose)
  await app.connect(serviceId, account.signIn)
  return { app, account, secrets, uid }
}
