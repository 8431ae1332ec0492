import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { runJob } from '#dev/jobs/analyze.js'
import { assertNear } from '#test/support/audio/assert-near.js'
import { convertToWav } from '#test/support/ffmpeg.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'

const corpusDirectory = process.env.BOOTHTAPE_CORPUS
const { files } = JSON.parse(fs.readFileSync(path.join(corpusDirectory, 'manifest.json')))

for (const { file, expected } of files.filter(({ file }) => file.startsWith('loudness/'))) {
  test(`${file} measures its published loudness`, async t => {
    const outputPath = path.join(createTemporaryDirectory(t), 'input.wav')
    await convertToWav({ inputPath: path.join(corpusDirectory, file), outputPath, filter: expected.channels === 1 ? 'pan=stereo|c0=c0' : 'anull' })
    assertNear((await runJob([outputPath])).integratedLufs, expected.published.integrated_lufs, expected.published.tolerance_lu)
  })
}
