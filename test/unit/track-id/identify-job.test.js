import assert from 'node:assert/strict'
import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { runJob } from '#dev/jobs/identify.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'
import { planMix, renderMix, scoreSuggestions } from '#test/support/track-id/dj-mix.js'
import { writeTrackFile } from '#test/support/track-id/track-files.js'

test('the job names the references of a blended mix by file name, in any import format', async t => {
  const directory = createTemporaryDirectory(t)
  const referenceDirectory = createTemporaryDirectory(t)
  const tracks = ['flac', 'm4a', 'aiff', 'mp3'].map((extension, index) => ({
    title: `Artist - vol. ${index}`,
    ...writeTrackFile({ path: path.join(referenceDirectory, `Artist - vol. ${index}.${extension}`), seed: 20 + index, durationMs: 120000, tags: { title: 'Tag' } })
  }))
  const plan = planMix({ tracks, seed: 7 })
  const mixPath = path.join(directory, 'mix.wav')
  await renderMix({ plan, outputPath: mixPath })
  fs.rmSync(plan.find(entry => !entry.isIndexed).path)

  const { suggestions } = await runJob([mixPath, referenceDirectory])

  const { missed, incorrect } = scoreSuggestions({ plan, suggestions })
  assert.deepEqual({ missed, incorrect }, { missed: [], incorrect: [] })
})

test('the job suggests nothing when no file is a usable reference', async t => {
  const mix = writeTrackFile({ path: path.join(createTemporaryDirectory(t), 'mix.wav'), seed: 1, durationMs: 10000 })
  const referenceDirectory = createTemporaryDirectory(t)
  fs.writeFileSync(path.join(referenceDirectory, 'notes.txt'), 'not audio')
  t.mock.method(console, 'error', () => {})

  assert.deepEqual(await runJob([mix.path, referenceDirectory]), { suggestions: [] })
})

test('the job fails when the mix is missing', t =>
  assert.rejects(runJob(['missing.wav', createTemporaryDirectory(t)]), { code: 'ENOENT' })
)
