import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { ports } from '#test/support/emulator-user.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'
import { writeTrackFile } from '#test/support/track-id/track-files.js'

const COMMAND_PATH = fileURLToPath(new URL('../../../cli/catalogue.js', import.meta.url))

/** The command on a project of its own, so that no other test sees its catalogue. */
function createCommand () {
  const env = {
    ...process.env,
    GOOGLE_CLOUD_PROJECT: `demo-${randomUUID()}`,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none'
  }
  return async (...args) => (await promisify(execFile)(process.execPath, [COMMAND_PATH, ...args], { env })).stdout
}

function createMusicDirectory (t) {
  const directory = createTemporaryDirectory(t)
  writeTrackFile({ path: path.join(directory, 'track.flac'), seed: 1, durationMs: 20000, tags: { artist: 'Artist', title: 'Dub' } })
  return directory
}

test('the command reports a file that is not audio and adds the rest', async t => {
  const runCommand = createCommand()
  const directory = createMusicDirectory(t)
  fs.writeFileSync(path.join(directory, 'notes.txt'), 'not audio')

  await assert.rejects(runCommand('add', directory), { code: 1, stderr: /notes\.txt: / })

  assert.match(await runCommand('list'), /^\w{24}\t0:20\tArtist\tDub\n$/)
})

test('the command removes a track by its id', async t => {
  const runCommand = createCommand()
  const [id] = (await runCommand('add', createMusicDirectory(t))).split('\t')

  await runCommand('remove', id)

  assert.equal(await runCommand('list'), '')
})
