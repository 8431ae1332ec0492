import assert from 'node:assert/strict'
import { test } from 'node:test'
import { measureChunkLevels } from '#app/recording/levels.js'
import { createDanceMusic } from '#dev/recording/dance-music.js'

const music = createDanceMusic({ seed: 3 })

test('a range renders the same alone as within a longer range', () => {
  assert.deepEqual(music.renderFrames(70_001, 5000).left, music.renderFrames(0, 80_000).left.slice(70_001, 75_001))
})

test('another seed renders other samples', () => {
  assert.notDeepEqual(createDanceMusic({ seed: 4 }).renderFrames(0, 4800), music.renderFrames(0, 4800))
})

test('the level rises by over 6 dB at a drop', () => {
  const dropFrame = 48 * music.listDropTimesMs(100_000)[0]
  const measureRmsDb = startFrame => measureChunkLevels(...Object.values(music.renderFrames(startFrame, 192_000))).left.rmsDb
  assert.ok(measureRmsDb(dropFrame) - measureRmsDb(dropFrame - 192_000) > 6)
})
