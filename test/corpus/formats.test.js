import assert from 'node:assert/strict'
import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { decodeAudio } from '#test/support/ffmpeg.js'
import { decodeChannels, findMaxDifference, findPeak, launchMedia } from '#test/support/media/media-services.js'

const CORPUS_DIRECTORY = process.env.BOOTHTAPE_CORPUS
// The manifest's allowance for encoder delay and padding, in the file's own frames.
const LOSSY_TOLERANCE_FRAMES = 4096

const { files } = JSON.parse(fs.readFileSync(path.join(CORPUS_DIRECTORY, 'manifest.json'), 'utf8'))

for (const { file, expected } of files.filter(({ file }) => file.startsWith('formats/'))) {
  const filePath = path.join(CORPUS_DIRECTORY, file)

  if (!expected.has_audio) {
    test(`${file} is refused for having no audio track`, async t => {
      await assert.rejects((await launchMedia(t)).importPath(filePath), /no audio track/)
    })
    continue
  }

  test(file, async t => {
    const media = await launchMedia(t)
    const session = await media.importPath(filePath)

    await t.test('has the manifest\'s duration', () => {
      const toleranceSeconds = expected.frame_count_is_exact ? 1 / 48000 : LOSSY_TOLERANCE_FRAMES / expected.sample_rate
      const errorSeconds = Math.abs(session.frameCount / 48000 - expected.frame_count / expected.sample_rate)
      assert.ok(errorSeconds <= toleranceSeconds, `${session.frameCount} frames are ${errorSeconds} s off`)
    })

    await t.test('has the samples of ffmpeg\'s own decode', async () => {
      const [left, right = left] = await decodeChannels(filePath, expected.channels)
      const gain = 1 / Math.max(1, findPeak(left), findPeak(right))
      const actual = await decodeChannels(media.getAudioPath(session))
      const difference = Math.max(findMaxDifference(actual[0], left, gain), findMaxDifference(actual[1], right, gain))
      assert.ok(difference < (gain < 1 ? 1e-4 : 2 ** -22), `samples differ by ${difference}`)
    })

    if (expected.sample_rate === 48000 && expected.channels === 2 && expected.bit_depth <= 24) {
      await t.test('is bit-exact', async () => {
        assert.deepEqual(await decodeAudio(media.getAudioPath(session)), await decodeAudio(filePath))
      })
    }
  })
}
