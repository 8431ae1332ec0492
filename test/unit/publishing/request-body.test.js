import assert from 'node:assert/strict'
import fs from 'node:fs'
import { test } from 'node:test'
import { createFileBodyRunner } from '#app/device/publishing/request-body.js'
import { TEMPORARY_ROOT, createTemporaryFiles } from '#app/files/temporary-files.js'
import { createDiskMediaStore } from '#cli/node/disk-media-store.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'

const BYTES = Uint8Array.of(0, 255, 128, 7)

function createRunner (t) {
  const mediaStore = createDiskMediaStore({ rootDirectory: createTemporaryDirectory(t) })
  return { mediaStore, runWithRequestBody: createFileBodyRunner({ mediaStore, temporaryFiles: createTemporaryFiles({ mediaStore }) }) }
}

test('the body names a file that holds the chunk', async t => {
  const { runWithRequestBody } = createRunner(t)
  assert.deepEqual(await runWithRequestBody(BYTES, ({ uri }) => new Uint8Array(fs.readFileSync(new URL(uri)))), BYTES)
})

test('a failed request leaves no file', async t => {
  const { mediaStore, runWithRequestBody } = createRunner(t)
  await assert.rejects(runWithRequestBody(BYTES, async () => { throw new Error('connection dropped') }), /connection dropped/)
  assert.deepEqual(await mediaStore.list(TEMPORARY_ROOT), [])
})

test('a failed write tells the user to free up space', async t => {
  const { mediaStore, runWithRequestBody } = createRunner(t)
  t.mock.method(mediaStore, 'write', async () => { throw new Error('ENOSPC') })
  await assert.rejects(runWithRequestBody(BYTES, () => {}), /Free up some space/)
})
