import assert from 'node:assert/strict'
import http from 'node:http'
import { test } from 'node:test'
import { createId } from '#app/common/create-id.js'
import { getPorts } from '#dev/ports.js'

const ports = getPorts(process.env.BOOTHTAPE_PORT_BASE)
const LIST_PATH = `/phones/${createId()}/files/list?path=a`

/** Node's fetch cannot set the Host header. */
function requestStatus (path, headers) {
  return new Promise((resolve, reject) => {
    http.request({ host: '127.0.0.1', port: ports.devServer, method: 'POST', path, headers }, response => resolve(response.resume().statusCode))
      .on('error', reject)
      .end()
  })
}

test('the preview origin is admitted', async () => {
  assert.equal(await requestStatus(LIST_PATH, { Origin: `http://127.0.0.1:${ports.preview}` }), 200)
})

test('another origin is refused', async () => {
  assert.equal(await requestStatus(LIST_PATH, { Origin: 'http://site.example' }), 403)
})

test('a cross-site request without an origin is refused', async () => {
  assert.equal(await requestStatus(LIST_PATH, { 'Sec-Fetch-Site': 'cross-site' }), 403)
})

test('another host name is refused', async () => {
  assert.equal(await requestStatus(LIST_PATH, { Host: 'site.example' }), 403)
})

test('a path outside the phone directory is refused', async () => {
  assert.equal(await requestStatus(`/phones/${createId()}/files/list?path=..`), 400)
})

test('a phone id that is a path is refused', async () => {
  assert.equal(await requestStatus('/phones/..%2F/files/list?path=a'), 400)
})
