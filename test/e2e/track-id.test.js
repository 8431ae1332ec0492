import assert from 'node:assert/strict'
import path from 'node:path'
import { test } from 'node:test'
import { paths } from '#app/paths.js'
import { openTestPhone } from '#test/support/browser.js'
import { runFfmpeg } from '#test/support/ffmpeg.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'

test('a track added to My tracks is found in a set that plays it faster, and accepted', async t => {
  const phone = await openTestPhone(t)
  await phone.signIn()
  const session = await phone.addSession({ audioMs: 40000, seed: 77 })
  const referencePath = path.join(createTemporaryDirectory(t), 'dub.mp3')
  const tagArgs = ['-metadata', 'artist=Fifth Artist', '-metadata', 'title=Paper Moon']
  await runFfmpeg(['-i', await phone.getAbsolutePath(session.audioPath), '-ss', '10', '-af', 'asetrate=45600,aresample=44100', ...tagArgs, referencePath])

  await phone.navigate(paths.myTracks)
  const [fileChooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.pressButton('Add tracks')])
  await fileChooser.setFiles(referencePath)
  await phone.page.getByRole('button', { name: 'Remove Paper Moon' }).waitFor()
  await phone.navigate(paths.trackId(session.id))
  await phone.pressButton('Accept Paper Moon')

  const [{ tracks: [track] }] = await phone.getSessions()
  assert.deepEqual([track.artist, track.title, track.source], ['Fifth Artist', 'Paper Moon', 'trackId'])
  assert.ok(Math.abs(track.atMs - 9500) < 500, `atMs is ${track.atMs}`)
  assert.deepEqual(phone.errors, [])
})
