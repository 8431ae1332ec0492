import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createApi } from '#app/api/api.js'
import { createManualClock } from '#dev/fakes/manual-clock.js'
import { createFakeAuth } from '#test/support/fake-auth.js'

const waitForever = () => new Promise(() => {})

function setUpApi ({ respond = async () => Response.json({ isDone: true }), auth = createFakeAuth({ uid: 'token' }) } = {}) {
  const clock = createManualClock()
  const requests = []
  function fetch (url, init) {
    requests.push({ url, ...init })
    return respond()
  }
  return { clock, requests, api: createApi({ auth, functionsUrl: 'https://functions.invalid', fetch, clock }) }
}

test('a call posts JSON with the ID token', async () => {
  const { api, requests } = setUpApi()
  assert.deepEqual(await api.callFunction('example', { body: { count: 1 } }), { isDone: true })
  assert.equal(requests[0].body, '{"count":1}')
  assert.equal(requests[0].headers.Authorization, 'Bearer token')
})

test('a binary call encodes its query in a header and omits absent values', async () => {
  const { api, requests } = setUpApi()
  await api.callFunction('example', { bytes: Uint8Array.of(1), query: { title: 'a&b=é', offset: 0, absent: undefined } })
  assert.equal(requests[0].url, 'https://functions.invalid/example')
  assert.equal(requests[0].headers['X-Query'], 'title=a%26b%3D%C3%A9&offset=0')
  assert.equal(requests[0].headers['Content-Type'], 'application/octet-stream')
})

test("a function's error keeps its code, message and details", async () => {
  const error = { code: 'not-found', message: 'No such track.', details: { id: 'track' } }
  const { api } = setUpApi({ respond: async () => Response.json({ error }, { status: 404 }) })
  await assert.rejects(api.callFunction('example'), { name: 'ApiError', isTransient: false, ...error })
})

test('a network failure is unreachable', async () => {
  const { api } = setUpApi({ respond: async () => { throw new TypeError('Network request failed') } })
  await assert.rejects(api.callFunction('example'), { code: 'unreachable', isTransient: true })
})

test("a captive portal's page with status 200 is unreachable", async () => {
  const { api } = setUpApi({ respond: async () => new Response('<html>Club Wi-Fi</html>') })
  await assert.rejects(api.callFunction('example'), { code: 'unreachable' })
})

test('a call is aborted after 10 s', async () => {
  const { api, clock, requests } = setUpApi({ respond: waitForever })
  const rejection = assert.rejects(api.callFunction('example'), { code: 'deadline-exceeded' })
  await clock.advance(9999)
  assert.equal(requests[0].signal.aborted, false)
  await clock.advance(1)
  assert.equal(requests[0].signal.aborted, true)
  await rejection
})

test('the timeout covers a stalled token renewal', async () => {
  const { api, clock } = setUpApi({ auth: { getIdToken: waitForever } })
  await Promise.all([assert.rejects(api.callFunction('example'), { code: 'deadline-exceeded' }), clock.advance(10000)])
})

test('an aborted signal rejects with CancelledError', async () => {
  const { api } = setUpApi({ respond: waitForever })
  const controller = new AbortController()
  const call = api.callFunction('example', { signal: controller.signal })
  controller.abort()
  await assert.rejects(call, { name: 'CancelledError' })
})

test('a call without a credential sends nothing', async () => {
  const { api, requests } = setUpApi({ auth: createFakeAuth() })
  await assert.rejects(api.callFunction('example'), { code: 'unauthenticated' })
  assert.deepEqual(requests, [])
})
