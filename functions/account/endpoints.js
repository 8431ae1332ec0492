import { defineInt } from 'firebase-functions/params'
import { auth } from '../firebase.js'
import { getCallerAddress } from '../http/caller-address.js'
import { defineEndpoint, defineSignInEndpoint } from '../http/endpoint.js'
import { enforceRateLimit } from '../http/rate-limit.js'
import { sendCodeMail, smtpUrl } from './code-mail.js'
import { computeKeyedHash, hashEmail, hashKey } from './keyed-hash.js'
import { issueCode, redeemCode } from './sign-in-codes.js'
import { requestCodeSchema, verifyCodeSchema } from './sign-in-schemas.js'
import { deleteUser, readAccount, registerUser } from './users.js'

const HOUR_MS = 3600000
const CODES_PER_ADDRESS_PER_HOUR = 5
const CODES_PER_ADDRESS_PER_DAY = 15

const requestsPerCallerPerHour = defineInt('SIGN_IN_REQUESTS_PER_CALLER_PER_HOUR', { default: 60 })

function limitCaller (request) {
  const key = computeKeyedHash('caller', getCallerAddress(request))
  return enforceRateLimit({ name: 'signInPerCaller', key, limit: requestsPerCallerPerHour.value(), windowMs: HOUR_MS })
}

async function limitAddress (email) {
  const key = hashEmail(email)
  await enforceRateLimit({ name: 'codesPerHour', key, limit: CODES_PER_ADDRESS_PER_HOUR, windowMs: HOUR_MS })
  await enforceRateLimit({ name: 'codesPerDay', key, limit: CODES_PER_ADDRESS_PER_DAY, windowMs: 24 * HOUR_MS })
}

export const requestCode = defineSignInEndpoint({
  options: { secrets: [hashKey, smtpUrl] },
  schema: requestCodeSchema,
  async handler ({ body: { email }, request }) {
    await limitCaller(request)
    await limitAddress(email)
    await sendCodeMail({ email, code: await issueCode(email) })
  }
})

export const verifyCode = defineSignInEndpoint({
  options: { secrets: [hashKey] },
  schema: verifyCodeSchema,
  async handler ({ body: { email, code }, request }) {
    await limitCaller(request)
    await redeemCode({ email, code })
    const uid = await registerUser(email)
    return { customToken: await auth.createCustomToken(uid), ...await readAccount(uid) }
  }
})

export const getUser = defineEndpoint({ handler: ({ uid }) => readAccount(uid) })

export const deleteAccount = defineEndpoint({ options: { secrets: [hashKey], timeoutSeconds: 300 }, handler: deleteUser })
