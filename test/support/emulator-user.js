import { randomUUID } from 'node:crypto'
import { createApi } from '#app/api/api.js'
import { createSystemClock } from '#app/common/clock.js'
import { getFunctionsUrl } from '#dev/account/project.js'
import { createTestLogin, exchangeCustomToken } from '#dev/account/test-logins.js'
import { getPorts } from '#dev/ports.js'

// The emulator starts a process for each concurrent request, which can exceed the app's timeout on a busy host.
const MINIMUM_TIMEOUT_MS = 120000

export const ports = getPorts(process.env.BOOTHTAPE_PORT_BASE)

export const createTestEmail = () => `dj-${randomUUID()}@example.com`

/** The app's Api against the running stack, sending `idToken`. */
export function createEmulatorApi ({ idToken } = {}) {
  const systemClock = createSystemClock()
  const clock = { schedule: (callback, delayMs) => systemClock.schedule(callback, Math.max(delayMs, MINIMUM_TIMEOUT_MS)) }
  return createApi({ auth: { getIdToken: async () => idToken }, functionsUrl: getFunctionsUrl(ports), fetch, clock })
}

/** A signed-in account on day 1 of its trial. It calls no function, so it is cheap. */
export async function signInTestUser ({ email = createTestEmail() } = {}) {
  const { uid, customToken } = await createTestLogin({ ports, email })
  const idToken = await exchangeCustomToken({ ports, customToken })
  return { uid, email, idToken, api: createEmulatorApi({ idToken }) }
}
