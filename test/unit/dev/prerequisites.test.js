import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { once } from 'node:events'
import net from 'node:net'
import { test } from 'node:test'
import { assertPortsFree } from '#dev/prerequisites.js'

test('a busy port is named in one line', async t => {
  const server = net.createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  t.after(() => server.close())
  const { port } = server.address()
  await assert.rejects(assertPortsFree({ smtp: port }), new RegExp(`^Error: Port ${port} \\(smtp\\) is in use.*$`))
})

test('a missing program ends the dev command with one line', () => {
  const { status, stderr } = spawnSync(process.execPath, ['dev/start.js'], { env: { PATH: '/nonexistent' }, encoding: 'utf8' })
  assert.equal(status, 1)
  assert.equal(stderr, '`java` is not on PATH. Install Java 17; see the README.\n')
})
