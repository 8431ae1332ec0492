import assert from 'node:assert/strict'
import { test } from 'node:test'
import express from 'express'
import { getFunctionsUrl } from '#dev/account/project.js'
import { startLoopbackServer } from '#dev/publishing/loopback-server.js'
import { createEmulatorApi, ports, signInTestUser } from '#test/support/emulator-user.js'
import { auth } from './local-functions.js'

const SIGN_IN_FUNCTIONS = ['requestCode', 'verifyCode']

const callGetUser = idToken => createEmulatorApi({ idToken }).callFunction('getUser')

// The Auth emulator's tokens are unsigned, so only their claims are checked here.
function changeClaims (idToken, claims) {
  const [header, payload] = idToken.split('.')
  const changedPayload = JSON.stringify({ ...JSON.parse(Buffer.from(payload, 'base64url')), ...claims })
  return `${header}.${Buffer.from(changedPayload).toString('base64url')}.`
}

test('every HTTP function but the two for sign-in refuses a request without an ID token', async testContext => {
  const functions = await import('../../../functions/index.js')
  const names = Object.keys(functions).filter(name => functions[name].__endpoint.httpsTrigger && !SIGN_IN_FUNCTIONS.includes(name))
  const server = await startLoopbackServer({ handleRequest: express().use('/:name', (request, response) => functions[request.params.name](request, response)) })
  testContext.after(server.stop)

  assert.ok(names.includes('verifyPurchase'))
  for (const name of names) assert.equal((await fetch(`${server.url}/${name}`, { method: 'POST' })).status, 401, name)
})

test('a malformed token is refused', async () => {
  await assert.rejects(callGetUser('text'), { code: 'unauthenticated' })
})

test("another project's token is refused", async () => {
  const { idToken } = await signInTestUser()
  await assert.rejects(callGetUser(changeClaims(idToken, { aud: 'demo-other' })), { code: 'unauthenticated' })
})

test('an expired token is refused', async () => {
  const { idToken } = await signInTestUser()
  await assert.rejects(callGetUser(changeClaims(idToken, { exp: 1 })), { code: 'unauthenticated' })
})

test("a disabled account's token is refused", async () => {
  const { uid, idToken } = await signInTestUser()
  await auth.updateUser(uid, { disabled: true })
  await assert.rejects(callGetUser(idToken), { code: 'unauthenticated' })
})

test('a GET request is refused', async () => {
  const { idToken } = await signInTestUser()
  const response = await fetch(`${getFunctionsUrl(ports)}/getUser`, { headers: { Authorization: `Bearer ${idToken}` } })
  assert.equal(response.status, 400)
})
