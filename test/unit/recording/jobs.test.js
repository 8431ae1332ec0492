import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import path from 'node:path'
import { test } from 'node:test'
import { promisify } from 'node:util'
import { decodeAudio, runFfmpeg } from '#test/support/ffmpeg.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'

const BYTES_PER_MS = 288

async function runJob (...args) {
  const { stdout } = await promisify(execFile)(process.execPath, ['dev/run-job.js', ...args])
  return JSON.parse(stdout)
}

/** Full-scale noise, which exercises all 24 bits, with a length that ends inside a chunk. */
async function createFixture (testContext, { sampleRate = 48000 } = {}) {
  const directory = createTemporaryDirectory(testContext)
  const inputPath = path.join(directory, 'input.wav')
  await runFfmpeg(['-f', 'lavfi', '-i', `aevalsrc=2*random(0)-1|1-2*random(1):s=${sampleRate}:d=4.037`, '-c:a', 'pcm_s24le', inputPath])
  return { inputPath, outputDirectory: path.join(directory, 'phone'), inputBytes: await decodeAudio(inputPath) }
}

test('record saves 24-bit input bit-exact', async testContext => {
  const { inputPath, outputDirectory, inputBytes } = await createFixture(testContext)
  const { audioPath, state } = await runJob('record', inputPath, outputDirectory)
  assert.equal(state, 'saved')
  assert.deepEqual(await decodeAudio(audioPath), inputBytes)
})

test('record --unplug-at-ms keeps the input up to the unplug', async testContext => {
  const { inputPath, outputDirectory, inputBytes } = await createFixture(testContext)
  const { audioPath, state } = await runJob('record', inputPath, outputDirectory, '--unplug-at-ms=2500')
  assert.equal(state, 'interrupted')
  assert.deepEqual(await decodeAudio(audioPath), inputBytes.slice(0, 2500 * BYTES_PER_MS))
})

test('recover after a SIGKILL keeps all but the last second at most', async testContext => {
  const { inputPath, outputDirectory, inputBytes } = await createFixture(testContext)
  await assert.rejects(runJob('record', inputPath, outputDirectory, '--kill-at-ms=3000'), { signal: 'SIGKILL' })
  const { audioPath, state, durationMs } = await runJob('recover', outputDirectory)
  assert.equal(state, 'interrupted')
  assert.ok(durationMs >= 2000, `durationMs is ${durationMs}`)
  assert.deepEqual(await decodeAudio(audioPath), inputBytes.slice(0, durationMs * BYTES_PER_MS))
})

test('record refuses a 44.1 kHz input', async testContext => {
  const { inputPath, outputDirectory } = await createFixture(testContext, { sampleRate: 44100 })
  await assert.rejects(runJob('record', inputPath, outputDirectory), { code: 1, stderr: /Input must be 48 kHz stereo/ })
})
