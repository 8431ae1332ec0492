import assert from 'node:assert/strict'
import { test } from 'node:test'
import { findIngestErrors, getIngestHost, normalizeIngest, splitIngestUrl } from '#app/live/ingest.js'

const listInvalidFields = ingest => Object.keys(findIngestErrors(normalizeIngest({ url: 'rtmp://host.invalid/live', streamKey: 'key', ...ingest })))

test('pasted text is trimmed, and only its scheme and host are lowercased', () => {
  const ingest = normalizeIngest({ url: ' RTMPS://Host.invalid:443/Live/\n', streamKey: ' Key?s=1&a=B ' })
  assert.deepEqual(ingest, { url: 'rtmps://host.invalid:443/Live', streamKey: 'Key?s=1&a=B' })
  assert.deepEqual(findIngestErrors(ingest), {})
})

for (const url of ['', 'host.invalid/live', 'https://host.invalid', 'file:///original.wav', 'rtmp://', 'rtmp://host.invalid/live app=other', '-y', 'rtmps://user:password@host.invalid']) {
  test(`the address "${url}" is refused`, () => assert.deepEqual(listInvalidFields({ url }), ['url']))
}

for (const streamKey of ['', 'two words', 'ключ']) {
  test(`the key "${streamKey}" is refused`, () => assert.deepEqual(listInvalidFields({ streamKey }), ['streamKey']))
}

test('the shown name holds neither the path nor a password', () => {
  assert.equal(getIngestHost({ url: 'rtmp://user:password@host.invalid:1935/live/key' }), 'host.invalid')
})

for (const applicationName of ['', 'live', 'live/main?backup=1']) {
  test(`the application name "${applicationName}" is split from the server`, () => {
    const { url } = normalizeIngest({ url: `rtmps://host.invalid:443/${applicationName}`, streamKey: 'key' })
    assert.deepEqual(splitIngestUrl(url), { serverUrl: 'rtmps://host.invalid:443/', applicationName })
  })
}
