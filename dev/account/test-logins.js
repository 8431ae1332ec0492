import { normalizeEmail } from '#app/account/email.js'
import { DAY_MS } from '#app/store/account-slice.js'
import { API_KEY, PROJECT_ID, getLoopbackUrl } from './project.js'
import { requestJson } from './request-json.js'

// The emulators treat this token as the project's administrator.
const ADMIN_HEADERS = { Authorization: 'Bearer owner' }

const getAuthUrl = (ports, path) => `${getLoopbackUrl(ports.auth)}/identitytoolkit.googleapis.com/v1/${path}`
const toTimestampValue = timeMs => ({ timestampValue: new Date(timeMs).toISOString() })

function writeUserFields ({ ports, uid, fields }) {
  const mask = Object.keys(fields).map(name => `updateMask.fieldPaths=${name}`).join('&')
  const url = `${getLoopbackUrl(ports.firestore)}/v1/projects/${PROJECT_ID}/databases/(default)/documents/users/${uid}?${mask}`
  return requestJson(url, { method: 'PATCH', headers: ADMIN_HEADERS, body: { fields } })
}

async function findUid ({ ports, email }) {
  const { users } = await requestJson(getAuthUrl(ports, `projects/${PROJECT_ID}/accounts:lookup`), { headers: ADMIN_HEADERS, body: { email: [email] } })
  return users?.[0].localId
}

async function createUser ({ ports, email }) {
  const { localId: uid } = await requestJson(getAuthUrl(ports, `projects/${PROJECT_ID}/accounts`), { headers: ADMIN_HEADERS, body: { email, emailVerified: true } })
  const now = toTimestampValue(Date.now())
  const fields = { email: { stringValue: email }, createdAt: now, trialStartedAt: now, unlocked: { booleanValue: false }, unlockReceiptId: { nullValue: null } }
  await writeUserFields({ ports, uid, fields })
  return uid
}

/** Creates the account of `email` in the emulators when it is missing, without a code. */
export async function createTestLogin ({ ports, email }) {
  const account = { ports, email: normalizeEmail(email) }
  const uid = await findUid(account) ?? await createUser(account)
  // The Auth emulator accepts plain JSON as a custom token.
  return { uid, customToken: JSON.stringify({ uid }) }
}

export async function exchangeCustomToken ({ ports, customToken }) {
  const { idToken } = await requestJson(getAuthUrl(ports, `accounts:signInWithCustomToken?key=${API_KEY}`), { body: { token: customToken, returnSecureToken: true } })
  return idToken
}

/** Moves the start of the trial so that today is `day`, counted from 1. Day 15 is the first after the trial. */
export async function setTrialDay ({ ports, uid, day }) {
  await writeUserFields({ ports, uid, fields: { trialStartedAt: toTimestampValue(Date.now() - (day - 1) * DAY_MS) } })
}
