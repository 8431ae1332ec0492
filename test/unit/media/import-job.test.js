import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { promisify } from 'node:util'
import { probeAudio, runFfmpeg } from '#test/support/ffmpeg.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'

const runImportJob = (...args) => promisify(execFile)(process.execPath, ['dev/run-job.js', 'import', ...args])

test('the import job writes the WAV and prints its duration', async t => {
  const [inputPath, outputPath] = ['in.flac', 'out.wav'].map(name => path.join(createTemporaryDirectory(t), name))
  await runFfmpeg(['-f', 'lavfi', '-i', 'sine=d=1.5', inputPath])
  assert.deepEqual(JSON.parse((await runImportJob(inputPath, outputPath)).stdout), { durationMs: 1500 })
  assert.equal((await probeAudio(outputPath)).frameCount, 72000)
})

test('the import job prints a refusal, exits non-zero and writes nothing', async t => {
  const directory = createTemporaryDirectory(t)
  fs.writeFileSync(path.join(directory, 'notes.wav'), 'not audio')
  await assert.rejects(runImportJob(path.join(directory, 'notes.wav'), path.join(directory, 'out.wav')), { code: 1, stderr: /not in a format/ })
  assert.deepEqual(fs.readdirSync(directory), ['notes.wav'])
})
