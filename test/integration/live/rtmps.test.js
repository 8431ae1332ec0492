import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import net from 'node:net'
import path from 'node:path'
import { pipeline } from 'node:stream'
import { test } from 'node:test'
import tls from 'node:tls'
import { BYTES_PER_SECOND } from '#app/audio/format.js'
import { createTemporaryFiles } from '#app/files/temporary-files.js'
import { createLiveOutput } from '#app/live/live-output.js'
import { createDiskMediaStore } from '#cli/node/disk-media-store.js'
import { createBoxTitleRenderer } from '#dev/media/box-title-renderer.js'
import { createSystemTranscoder } from '#cli/node/system-transcoder.js'
import { STREAM_KEY } from '#dev/publishing/rtmp-address.js'
import { startTestReceiver } from '#test/support/publishing/test-receiver.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'

const SHIPPED_CERTIFICATES = JSON.parse(fs.readFileSync(new URL('../../../src/device/publishing/root-certificates.json', import.meta.url)))

function createSelfSignedCertificate (t, hostName) {
  const directory = createTemporaryDirectory(t)
  execFileSync('openssl', [
    'req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '1', '-subj', `/CN=${hostName}`, '-addext', `subjectAltName=DNS:${hostName}`,
    '-keyout', 'key.pem', '-out', 'cert.pem'
  ], { cwd: directory, stdio: 'ignore' })
  const readPem = name => fs.readFileSync(path.join(directory, name), 'utf8').trim()
  return { key: readPem('key.pem'), cert: readPem('cert.pem') }
}

/** Terminates TLS in front of an RTMP receiver. `getReceivedText` returns what a client has sent inside TLS. */
async function startTlsProxy (t, certificate) {
  const { port: receiverPort } = await startTestReceiver(t)
  const chunks = []
  const server = tls.createServer(certificate, socket => {
    socket.on('data', chunk => chunks.push(chunk))
    pipeline(socket, net.connect(receiverPort, '127.0.0.1'), socket, () => {})
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  t.after(() => server.close())
  return { url: `rtmps://localhost:${server.address().port}/live`, getReceivedText: () => Buffer.concat(chunks).toString('latin1') }
}

/** Streams one second of silence to a proxy whose certificate is for `hostName`. Resolves to FFmpeg's log and the decrypted traffic. */
async function streamThroughProxy (t, { hostName, isTrusted }) {
  const certificate = createSelfSignedCertificate(t, hostName)
  const proxy = await startTlsProxy(t, certificate)
  const mediaStore = createDiskMediaStore({ rootDirectory: createTemporaryDirectory(t) })
  const transcoder = createSystemTranscoder()
  const liveOutput = createLiveOutput({
    transcoder,
    mediaStore,
    titleRenderer: createBoxTitleRenderer({ transcoder, mediaStore }),
    temporaryFiles: createTemporaryFiles({ mediaStore }),
    rootCertificates: isTrusted ? [...SHIPPED_CERTIFICATES, certificate.cert] : SHIPPED_CERTIFICATES
  })

  const encoder = await liveOutput.open({ title: 'Set', subtitle: 'Live' })
  const stream = encoder.connect({ ingest: { url: proxy.url, streamKey: STREAM_KEY } })
  const result = stream.finished.catch(error => error)
  await stream.write(new Uint8Array(BYTES_PER_SECOND))
  stream.end()
  return { log: (await result).log, receivedText: proxy.getReceivedText() }
}

test('a server with a trusted certificate', async t => {
  const { log, receivedText } = await streamThroughProxy(t, { hostName: 'localhost', isTrusted: true })

  await t.test('receives the stream key', () => assert.ok(receivedText.includes(STREAM_KEY)))
  await t.test('is logged without the stream key', () => {
    assert.match(log, /Output #0, flv, to 'rtmps:/)
    assert.ok(!log.includes(STREAM_KEY))
  })
})

for (const [description, options] of [
  ['from an unknown issuer', { hostName: 'localhost', isTrusted: false }],
  ['for another host', { hostName: 'other.invalid', isTrusted: true }]
]) {
  test(`a server with a certificate ${description}`, async t => {
    const { log, receivedText } = await streamThroughProxy(t, options)

    await t.test('receives nothing', () => assert.equal(receivedText, ''))
    await t.test('is logged without the stream key', () => {
      assert.match(log, /certificate/)
      assert.ok(!log.includes(STREAM_KEY))
    })
  })
}
