import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getServiceConfigs } from '#dev/publishing/functions-config.js'
import { getPorts } from '#dev/ports.js'
import { startLoopbackServer } from '#dev/publishing/loopback-server.js'
import { getPublicService, parseServices } from '../../../functions/publishing/service-config.js'
import { createUploadRelay } from '../../../functions/publishing/upload-relay.js'

const FILE = { sizeBytes: 10, fileVersion: '1', metadata: { filename: 'a.wav', filetype: 'audio/wav', title: 'a', description: '', tags: [] } }

/** A server that answers each request with `respond(request)`: `[status, headers, body]`. */
async function startServer (t, respond = () => [200]) {
  const requests = []
  const server = await startLoopbackServer({
    handleRequest (request, response) {
      requests.push(request.method)
      const [status, headers, body] = respond(request)
      request.resume().on('end', () => response.writeHead(status, headers).end(body))
    }
  })
  t.after(server.stop)
  return { url: server.url, requests }
}

function createConfig (url, { protocol = 'tus', extraOrigins, ...fields } = {}) {
  const oauth = { authorizationUrl: url, tokenUrl: url, revocationUrl: url, clientId: 'app', clientSecret: 'client-secret', scope: 'upload' }
  return { displayName: 'Drive', oauth, upload: { protocol, url, extraOrigins }, apiUrl: `${url}/api`, formats: ['wav'], ...fields }
}

function createRelay ({ url, storedUrl, ...options }) {
  const [service] = parseServices({ driveA: createConfig(url, options) })
  let upload = storedUrl && { service: 'driveA', url: storedUrl, sizeBytes: 10, fileVersion: '1' }
  const record = { get: async () => upload, replace: async changes => { upload = changes.upload } }
  return createUploadRelay({ account: { service, accessToken: 'token' }, record })
}

for (const protocol of ['tus', 'contentRange']) {
  test(`${protocol}: an upload URL on an unconfigured host is refused`, async t => {
    const other = await startServer(t)
    const { url } = await startServer(t, () => [201, { Location: `${other.url}/upload` }])
    await assert.rejects(createRelay({ url, protocol }).open(FILE), { details: { reason: 'unconfigured-host' } })
    assert.deepEqual(other.requests, [])
  })

  test(`${protocol}: a redirect is not followed`, async t => {
    const other = await startServer(t)
    const { url } = await startServer(t, () => [307, { Location: other.url }])
    await assert.rejects(createRelay({ url, protocol, storedUrl: url }).sendChunk({ offset: 0, bytes: Buffer.alloc(10) }), { code: 'failed-precondition' })
    assert.deepEqual(other.requests, [])
  })

  test(`${protocol}: a complete upload whose URL is gone is not created again`, async t => {
    const { url, requests } = await startServer(t, request => request.url.startsWith('/api') ? [200, {}, '{"state":"processing"}'] : [404])
    assert.equal((await createRelay({ url, protocol, storedUrl: url }).open(FILE)).isComplete, true)
    assert.ok(!requests.includes('POST'))
  })
}

test('a complete upload that the status API does not list yet is processing', async t => {
  const { url } = await startServer(t, request => request.url.startsWith('/api') ? [404] : [200, { 'Upload-Offset': '10' }])
  assert.deepEqual(await createRelay({ url, storedUrl: url }).getStatus(), { state: 'processing' })
})

test('an upload that the service has lost is failed', async t => {
  const { url } = await startServer(t, () => [404])
  assert.equal((await createRelay({ url, storedUrl: url }).getStatus()).state, 'failed')
})

test('a stored URL on a host that is no longer configured is not contacted', async t => {
  const other = await startServer(t)
  const { url } = await startServer(t)
  await assert.rejects(createRelay({ url, storedUrl: other.url }).sendChunk({ offset: 0, bytes: Buffer.alloc(10) }), { details: { reason: 'unconfigured-host' } })
  assert.deepEqual(other.requests, [])
})

test('an upload URL on an extra origin is accepted', async t => {
  const other = await startServer(t, () => [204, { 'Upload-Offset': '10' }])
  const { url } = await startServer(t, () => [201, { Location: other.url }])
  const relay = createRelay({ url, extraOrigins: [other.url] })
  await relay.open(FILE)
  assert.deepEqual(await relay.sendChunk({ offset: 0, bytes: Buffer.alloc(10) }), { offset: 10, isComplete: true })
})

test('another version of the file restarts an incomplete upload', async t => {
  const { url, requests } = await startServer(t, () => [200, { 'Upload-Offset': '5', Location: '/new' }])
  assert.equal((await createRelay({ url, storedUrl: url }).open({ ...FILE, fileVersion: '2' })).offset, 0)
  assert.deepEqual(requests, ['HEAD', 'DELETE', 'POST'])
})

for (const [status, expectedError] of [
  [401, { code: 'permission-denied', details: { reason: 'token-refused' } }],
  [403, { code: 'failed-precondition' }],
  [413, { message: /too large/ }],
  [429, { code: 'unavailable', details: { retryAfterMs: 7000 } }],
  [503, { code: 'unavailable' }],
  [507, { message: /account is full/ }]
]) {
  test(`status ${status} maps to its error`, async t => {
    const { url } = await startServer(t, () => [status, { 'Retry-After': '7' }])
    await assert.rejects(createRelay({ url }).open(FILE), expectedError)
  })
}

for (const [name, offset, lengthBytes] of [['empty', 0, 0], ['past the end of the file', 5, 6]]) {
  test(`a chunk that is ${name} is refused`, async t => {
    const { url } = await startServer(t)
    await assert.rejects(createRelay({ url, storedUrl: url }).sendChunk({ offset, bytes: Buffer.alloc(lengthBytes) }), { code: 'invalid-argument' })
  })
}

test('a file over the size limit is refused before the service is contacted', async t => {
  const { url, requests } = await startServer(t)
  await assert.rejects(createRelay({ url, limits: { maxSizeBytes: 9 } }).open(FILE), /too large/)
  assert.deepEqual(requests, [])
})

test('a final link that is not a web address is refused', async t => {
  const { url } = await startServer(t, () => [200, {}, '{"state":"done","url":"tel:123"}'])
  await assert.rejects(createRelay({ url, storedUrl: url }).getStatus(), { code: 'failed-precondition' })
})

test('the public description of a service holds no client secret', () => {
  const [service] = parseServices({ driveA: createConfig('https://drive.invalid') })
  assert.doesNotMatch(JSON.stringify(getPublicService(service)), /client-secret/)
})

test('a service with a plain HTTP address is left out and the others remain', () => {
  const services = parseServices({ ...getServiceConfigs({ ports: getPorts() }), driveA: createConfig('http://drive.invalid') })
  assert.deepEqual(services.map(({ id }) => id), ['videoPlatform', 'mixPlatform', 'driveB'])
})
