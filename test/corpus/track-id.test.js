import assert from 'node:assert/strict'
import path from 'node:path'
import { test } from 'node:test'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'
import { listMusicTracks, scoreMix } from '#test/support/track-id/corpus-mix.js'

test('a mix of real music yields each indexed track at its blend, and nothing else', async t => {
  const tracks = await listMusicTracks(path.join(process.env.BOOTHTAPE_CORPUS, 'music'))

  const { missed, incorrect } = await scoreMix({ tracks, seed: 100, mixPath: path.join(createTemporaryDirectory(t), 'mix.wav') })

  assert.deepEqual({ missed, incorrect }, { missed: [], incorrect: [] })
})
