import assert from 'node:assert/strict'
import path from 'node:path'
import { test } from 'node:test'
import { getOriginalAsset } from '#app/library/assets.js'
import { paths } from '#app/paths.js'
import { openTestPhone } from '#test/support/browser.js'
import { decodeAudio, probeMedia, runFfmpeg } from '#test/support/ffmpeg.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'

test('a picked FLAC is imported, then exported as WAV and as video', async t => {
  const inputPath = path.join(createTemporaryDirectory(t), 'Night set.flac')
  await runFfmpeg(['-f', 'lavfi', '-i', 'anoisesrc=d=1:seed=1', '-ac', '2', '-sample_fmt', 's32', inputPath])
  const phone = await openTestPhone(t)
  await phone.signIn()

  await phone.pressButton('Import')
  const fileChooser = phone.page.waitForEvent('filechooser')
  await phone.page.getByRole('button', { name: /Audio file/ }).click()
  await (await fileChooser).setFiles(inputPath)
  await phone.page.getByRole('heading', { name: 'Night set' }).waitFor()
  await phone.navigate(paths.export(getOriginalAsset((await phone.getSessions())[0])))

  async function shareFormat (name) {
    await phone.page.getByRole('radio', { name }).click()
    const download = phone.page.waitForEvent('download')
    await phone.pressButton('Share')
    return download
  }

  const wav = await shareFormat('WAV')
  assert.equal(wav.suggestedFilename(), 'Night set.wav')
  assert.deepEqual(await decodeAudio(await wav.path()), await decodeAudio(inputPath))

  const { streams } = await probeMedia(await (await shareFormat('Video')).path())
  assert.deepEqual(streams.map(stream => [stream.codec_name, Number(stream.duration)]), [['h264', 1], ['aac', 1]])
  assert.deepEqual(phone.errors, [])
})
