import { after } from 'node:test'
import express from 'express'
import { createApi } from '#app/api/api.js'
import { getFunctionsConfig } from '#dev/account/functions-config.js'
import { startMailServer } from '#dev/account/mail-server.js'
import { PROJECT_ID } from '#dev/account/project.js'
import { exchangeCustomToken } from '#dev/account/test-logins.js'
import { createManualClock } from '#dev/fakes/manual-clock.js'
import { startLoopbackServer } from '#dev/publishing/loopback-server.js'
import { createEmulatorApi, ports } from '#test/support/emulator-user.js'

// The sign-in functions run in the test's process, on the stack's Auth and Firestore. Requests are then truly
// concurrent, where the Functions emulator would start a process for each, and a test can change a parameter.
const mailServer = await startMailServer({ ports: { smtp: 0 } })
const { params, secrets } = getFunctionsConfig({ ports: { ...ports, smtp: mailServer.port } })
Object.assign(process.env, params, secrets, {
  FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
  FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
  METADATA_SERVER_DETECTION: 'none'
})

export const { auth, firestore } = await import('../../../functions/firebase.js')
const { requestCode, verifyCode } = await import('../../../functions/account/endpoints.js')

const handleRequest = express().use(express.json()).use('/requestCode', requestCode).use('/verifyCode', verifyCode)
const server = await startLoopbackServer({ handleRequest })
const api = createApi({ functionsUrl: server.url, fetch, clock: createManualClock() })
after(() => Promise.all([server.stop(), mailServer.stop(), firestore.terminate()]))

export const callSignInFunction = (name, body, headers) => api.callFunction(name, { body, headers, isAnonymous: true })

export const listMessagesTo = email => mailServer.listMessages().filter(message => message.to === email.trim().toLowerCase())

export async function requestMailedCode (email) {
  await callSignInFunction('requestCode', { email })
  return listMessagesTo(email)[0].text.match(/\d{6}/)[0]
}

/** Signs in with the e-mailed code. `api` calls the Functions emulator. */
export async function signInWithCode (email) {
  const { user, customToken } = await callSignInFunction('verifyCode', { email, code: await requestMailedCode(email) })
  return { user, api: createEmulatorApi({ idToken: await exchangeCustomToken({ ports, customToken }) }) }
}
