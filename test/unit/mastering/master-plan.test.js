import assert from 'node:assert/strict'
import { test } from 'node:test'
import { RECORD_LENGTH, countRecords, sliceRecords } from '#app/audio/level-records.js'
import { getLoudnessGraph } from '#app/mastering/loudness-graph.js'
import { measureLoudnessResponse } from '#app/mastering/loudness-response.js'
import { planMaster } from '#app/mastering/master-plan.js'
import { assertNear } from '#test/support/audio/assert-near.js'
import { launchMastering } from '#test/support/audio/launch-mastering.js'
import { synthesizeFrames, synthesizeMusic } from '#test/support/audio/signals.js'

async function measureBytes (bytes) {
  const { mastering, addSession } = await launchMastering()
  const input = await mastering.openInput({ sessionId: (await addSession(bytes)).id })
  return { analysis: input.analysis, response: await mastering.getResponse(input) }
}

const { analysis, response } = await measureBytes(synthesizeMusic({ startSeconds: 30, durationSeconds: 24.1 }))
const planMusic = targetLufs => planMaster({ response, targetLufs, ceilingDb: -1 })

test('without limiting, the gain is target minus measured', () => {
  const plan = planMusic(-16)
  assert.equal(plan.gainDb, -16 - analysis.loudness.integratedLufs)
  assert.deepEqual([plan.effort, plan.peakReductionDb, plan.lowerTargetLufs], ['none', 0, null])
})

test('with limiting, the gain includes the make-up', () => {
  const plan = planMusic(-9)
  assert.ok(plan.makeUpDb > 0.1)
  assertNear(plan.gainDb, -9 - analysis.loudness.integratedLufs + plan.makeUpDb, 0.001)
})

test('the predicted graph is the source graph plus the gain while nothing is limited', () => {
  const { graphLufs, gainDb } = planMusic(-16)
  getLoudnessGraph(analysis).forEach((lufs, index) => assertNear(graphLufs[index], lufs + gainDb, 0.6))
})

test('past 9 dB of make-up, the offered target is reachable with less', () => {
  const plan = planMaster({ response, targetLufs: -6, ceilingDb: -3 })
  const offeredPlan = planMaster({ response, targetLufs: plan.lowerTargetLufs, ceilingDb: -3 })
  assert.equal(plan.effort, 'extreme')
  assert.ok(offeredPlan.isTargetReached && offeredPlan.makeUpDb <= 4.5)
})

test('the gain stops at 24 dB, and the plan shows the loudness that it reaches', async () => {
  const quiet = await measureBytes(synthesizeMusic({ durationSeconds: 3, gain: 0.01 }))
  const plan = planMaster({ response: quiet.response, targetLufs: -9, ceilingDb: -1 })
  assert.deepEqual([plan.gainDb, plan.isTargetReached, plan.lowerTargetLufs], [24, false, null])
  assertNear(plan.predictedLufs, quiet.analysis.loudness.integratedLufs + 24, 0.001)
})

test('stretches of digital silence keep every value of the plan finite', async () => {
  const gapped = await measureBytes(synthesizeFrames(9, time => time > 8.5 ? 0.5 * Math.sin(2000 * time) : 0))
  const { gainDb, predictedLufs, makeUpDb, graphLufs } = planMaster({ response: gapped.response, targetLufs: -6, ceilingDb: -1 })
  assert.ok([gainDb, predictedLufs, makeUpDb, ...graphLufs].every(Number.isFinite))
})

test('a set of over 10 minutes, gated without overlap, is predicted like the passage that it repeats', async () => {
  const passage = await analysis.readBlocks(0, analysis.frameCount / 240)
  const longAnalysis = {
    loudness: analysis.loudness,
    frameCount: 28 * analysis.frameCount,
    async readBlocks (startBlock, endBlock) {
      const blocks = new Float32Array((endBlock - startBlock) * RECORD_LENGTH)
      for (let block = Math.max(0, startBlock); block < endBlock; block++) {
        const index = block % countRecords(passage)
        blocks.set(sliceRecords(passage, index, index + 1), (block - startBlock) * RECORD_LENGTH)
      }
      return blocks
    }
  }
  const longResponse = await measureLoudnessResponse({ analysis: longAnalysis })
  response.drives.forEach(({ integratedLufs }, drive) => assertNear(longResponse.drives[drive].integratedLufs, integratedLufs, 0.1))
})
