import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { createHash } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { launchDiskCore } from '#dev/fakes/node-core.js'
import { addSampleSession } from '#dev/library/sample-session.js'
import { createDanceMusic } from '#dev/recording/dance-music.js'
import { addEditingServices } from '#test/support/editing/editing-services.js'
import { WAV_OUTPUT_ARGS, decodeAudio, probeAudio, runFfmpeg } from '#test/support/ffmpeg.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'

const JOB_RUNNER_PATH = fileURLToPath(new URL('../../../dev/run-job.js', import.meta.url))

async function runJob (...args) {
  return JSON.parse((await promisify(execFile)(process.execPath, [JOB_RUNNER_PATH, ...args])).stdout)
}

const getChecksum = bytes => createHash('sha256').update(bytes).digest('hex')
const getRangeChecksum = (bytes, startMs, endMs) => getChecksum(bytes.subarray(startMs * 288, endMs * 288))

async function addMusicSession (testContext, audioMs) {
  const services = addEditingServices(await launchDiskCore({ directory: createTemporaryDirectory(testContext) }))
  const session = await addSampleSession(services, { audioMs, seed: 7 })
  return { services, session, originalPath: services.mediaStore.getAbsolutePath(session.audioPath) }
}

async function createNoiseFile (testContext) {
  const directory = createTemporaryDirectory(testContext)
  const inputPath = path.join(directory, 'input.wav')
  await runFfmpeg(['-f', 'lavfi', '-i', 'anoisesrc=d=4:a=0.3:seed=1', ...WAV_OUTPUT_ARGS, inputPath])
  return { directory, inputPath, outputPath: path.join(directory, 'output.wav') }
}

test('acceptance check 6: a 30 s cut, undone and redone, shortens the render by 30 s and leaves the original unchanged', async t => {
  const { services: { editor, mediaStore }, session, originalPath } = await addMusicSession(t, 45000)
  const checksum = getChecksum(fs.readFileSync(originalPath))
  const draftKey = { sessionId: session.id }

  await editor.applyOperations(draftKey, [{ type: 'cut', startMs: 5000, endMs: 35000 }])
  await editor.undoChange(draftKey)
  await editor.redoChange(draftKey)
  const renderedPath = await editor.renderEdit(await editor.saveEdit(draftKey))

  assert.deepEqual(await probeAudio(mediaStore.getAbsolutePath(renderedPath)), {
    codecName: 'pcm_s24le', sampleRate: 48000, channelCount: 2, frameCount: (await probeAudio(originalPath)).frameCount - 30 * 48000, durationMs: 15000
  })
  assert.equal(getChecksum(fs.readFileSync(originalPath)), checksum)
})

test('the edit job writes audio that ffmpeg decodes bit-exact away from the splices', async t => {
  const { inputPath, outputPath } = await createNoiseFile(t)
  const ops = [{ type: 'cut', startMs: 1000, endMs: 2000 }, { type: 'join', startMs: 0, endMs: 1500, durationMs: 500 }]

  const result = await runJob('edit', inputPath, outputPath, `--ops=${JSON.stringify(ops)}`)

  const [input, output] = await Promise.all([decodeAudio(inputPath), decodeAudio(outputPath)])
  assert.deepEqual(result, { durationMs: 4000 })
  assert.deepEqual(
    [getRangeChecksum(output, 0, 995), getRangeChecksum(output, 1005, 2500), getRangeChecksum(output, 3000, 4000)],
    [getRangeChecksum(input, 0, 995), getRangeChecksum(input, 2005, 3500), getRangeChecksum(input, 500, 1500)]
  )
})

test('the edit job fails on an invalid operation and leaves no file', async t => {
  const { directory, inputPath, outputPath } = await createNoiseFile(t)

  await assert.rejects(runJob('edit', inputPath, outputPath, '--ops=[{"type":"cut","startMs":0,"endMs":9000}]'), { code: 1, stderr: /ends after the audio/ })

  assert.deepEqual(fs.readdirSync(directory), ['input.wav'])
})

test('the edit job refuses --ops that is not a JSON array', async () => {
  await assert.rejects(runJob('edit', 'input.wav', 'output.wav', '--ops={'), { stderr: /--ops must be a JSON array/ })
})

test('the edit job refuses to replace its input', async t => {
  const { inputPath } = await createNoiseFile(t)

  await assert.rejects(runJob('edit', inputPath, inputPath, '--ops=[]'), { stderr: /would replace the input/ })
})

test('the detect-highlights job prints the drop of a synthesized set', async t => {
  const { originalPath } = await addMusicSession(t, 80000)
  const [dropMs] = createDanceMusic({ seed: 7 }).listDropTimesMs(80000)

  const { highlights } = await runJob('detect-highlights', originalPath)

  assert.deepEqual(highlights.map(highlight => Object.keys(highlight)), [['atMs', 'score']])
  assert.ok(Math.abs(highlights[0].atMs - dropMs) <= 2000)
})
