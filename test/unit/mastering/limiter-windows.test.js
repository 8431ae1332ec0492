import assert from 'node:assert/strict'
import { test } from 'node:test'
import { WINDOW_BLOCKS, createSequentialBlockReader, readLimiterWindow } from '#app/mastering/limiter-windows.js'
import { measureLoudnessResponse } from '#app/mastering/loudness-response.js'
import { launchMastering } from '#test/support/audio/launch-mastering.js'
import { synthesizeFrames } from '#test/support/audio/signals.js'

const { mastering, mediaStore, addSession } = await launchMastering()
const session = await addSession(synthesizeFrames(125, time => (0.1 + time % 0.7) * Math.sin(600 * time)))
const { analysis } = await mastering.openInput({ sessionId: session.id })
const blockCount = 25000

test('sequential windows equal the windows that are read directly', async () => {
  const blockReader = createSequentialBlockReader(analysis)
  for (let startBlock = 0; startBlock < blockCount; startBlock += WINDOW_BLOCKS) {
    const range = { startBlock, endBlock: Math.min(blockCount, startBlock + WINDOW_BLOCKS) }
    assert.deepEqual(await readLimiterWindow({ analysis: blockReader, ...range }), await readLimiterWindow({ analysis, ...range }))
  }
})

test('the loudness response takes one file read per window', async t => {
  const read = t.mock.method(mediaStore, 'read')
  await measureLoudnessResponse({ analysis })
  assert.equal(read.mock.callCount(), Math.ceil(blockCount / WINDOW_BLOCKS))
})
