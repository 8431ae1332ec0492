import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import path from 'node:path'
import { test } from 'node:test'
import { promisify } from 'node:util'
import fc from 'fast-check'
import { convertDbToGain } from '#app/audio/decibels.js'
import { unpackFrames } from '#app/audio/pcm.js'
import { planMaster } from '#app/mastering/master-plan.js'
import { createMasterSource } from '#app/mastering/master-source.js'
import { createPreviewSource } from '#app/mastering/preview-source.js'
import { assertNear } from '#test/support/audio/assert-near.js'
import { launchDiskMastering, launchMastering } from '#test/support/audio/launch-mastering.js'
import { createNoise, synthesizeFrames, synthesizeMusic, synthesizeSine } from '#test/support/audio/signals.js'
import { convertToWav, decodeAudio, measureLoudness, probeAudio } from '#test/support/ffmpeg.js'

const music = synthesizeMusic({ durationSeconds: 12.3456 })
const getNoise = createNoise()
const getTone = (time, frequencyHz, amplitude) => amplitude * Math.sin(2 * Math.PI * frequencyHz * time)

async function openBytes (bytes, services) {
  const { mastering, addSession } = services ?? await launchMastering()
  const { id: sessionId } = await addSession(bytes)
  const input = await mastering.openInput({ sessionId })
  return { sessionId, input, response: await mastering.getResponse(input) }
}

async function masterBytes (t, bytes, settings) {
  const services = await launchDiskMastering(t)
  const { sessionId, input, response } = await openBytes(bytes, services)
  const master = await services.mastering.createMaster({ sessionId, ...settings })
  const filePath = services.mediaStore.getAbsolutePath(master.renderedPath)
  return { input, master, filePath, plan: planMaster({ response, ...settings }), measured: await measureLoudness(filePath) }
}

async function limitBytes (bytes, levels) {
  const { input } = await openBytes(bytes)
  return unpackFrames(await createMasterSource({ ...input, ...levels }).readFrames(0, Infinity))
}

test('acceptance check 7: the master job takes a set at -14 LUFS to -9 LUFS under the ceiling', async t => {
  const { mediaStore, addSession } = await launchDiskMastering(t)
  const musicPath = mediaStore.getAbsolutePath((await addSession(music)).audioPath)
  const [inputPath, outputPath] = ['input.wav', 'output.wav'].map(name => path.join(path.dirname(musicPath), name))
  await convertToWav({ inputPath: musicPath, outputPath: inputPath, filter: `volume=${-14 - (await measureLoudness(musicPath)).integratedLufs}dB` })

  const jobArgs = ['dev/run-job.js', 'master', inputPath, outputPath, '--target-lufs=-9', '--ceiling-db=-1']
  const { stdout } = await promisify(execFile)(process.execPath, jobArgs)
  const measured = await measureLoudness(outputPath)
  assertNear(measured.integratedLufs, -9, 0.2)
  assert.ok(measured.truePeakDb <= -1)
  assert.deepEqual(Object.keys(JSON.parse(stdout)), ['measuredLufs', 'truePeakDb', 'lra'])
})

test('the stored figures and length describe the rendered file', async t => {
  const { master, measured, filePath } = await masterBytes(t, music, { targetLufs: -10, ceilingDb: -2 })
  assertNear(master.measuredLufs, measured.integratedLufs, 0.15)
  assertNear(master.truePeakDb, measured.truePeakDb, 0.1)
  assertNear(master.lra, measured.lra, 0.2)
  assert.equal((await probeAudio(filePath)).frameCount, music.length / 6)
})

test('an unreachable target lands on the predicted loudness', async t => {
  const { plan, measured } = await masterBytes(t, music, { targetLufs: -6, ceilingDb: -3 })
  assert.equal(plan.isTargetReached, false)
  assertNear(measured.integratedLufs, plan.predictedLufs, 0.5)
})

for (const [name, getSample] of Object.entries({
  'white noise': time => getNoise() * (time % 1 < 0.3 ? 0.9 : 0.02),
  'noise bursts': time => getTone(time, 220, 0.03) + 0.8 * getNoise() * Math.exp(-60 * (time % 0.47)),
  'single-sample clicks': time => getTone(time, 220, 0.05) + (Math.round(time * 48000) % 24001 === 0 ? 0.9 : 0),
  'a clipped bass line': time => getTone(time, 55, time % 1 < 0.2 ? 4 : 0.2),
  'a gated sweep to 24 kHz': time => time % 0.25 < 0.03 ? getTone(time, 3000 * time, 0.5) : 0
})) {
  test(`ffmpeg's true peak stays under the ceiling for ${name}`, async t => {
    const { plan, measured } = await masterBytes(t, synthesizeFrames(4, getSample), { targetLufs: -6, ceilingDb: -3 })
    assert.ok(plan.peakReductionDb > 0)
    assert.ok(measured.truePeakDb <= -3, `true peak is ${measured.truePeakDb} dBTP`)
  })
}

// The largest difference between the two meters grows with the duration, so a short render must keep headroom.
test('limited clipped noise stays 0.1 dB under the ceiling', async t => {
  const getRandomSample = createNoise()
  const bytes = synthesizeFrames(15, (time, channel) => channel === 0 ? 3 * getRandomSample() : 0)
  const { measured } = await masterBytes(t, bytes, { targetLufs: -6, ceilingDb: -3 })
  assert.ok(measured.truePeakDb <= -3.1, `true peak is ${measured.truePeakDb} dBTP`)
})

for (const frequencyHz of [30, 50, 61]) {
  test(`a ${frequencyHz} Hz sine limited by 6 dB has under 1% THD`, async () => {
    const { left } = await limitBytes(synthesizeSine({ durationSeconds: 3, frequencyHz, amplitude: 0.5 }), { gainDb: 6, thresholdDb: -6.02 })
    const samples = left.subarray(48000, 96000)
    const getUnitTone = index => getTone(index / 48000, frequencyHz, 1)
    const amplitude = samples.reduce((sum, sample, index) => sum + sample * getUnitTone(index), 0) / 24000
    const residualEnergy = samples.reduce((sum, sample, index) => sum + (sample - amplitude * getUnitTone(index)) ** 2, 0) / 24000
    assertNear(amplitude, 0.5, 0.005)
    assert.ok(Math.sqrt(residualEnergy) / amplitude < 0.01)
  })
}

test('away from a peak, each sample keeps its position and changes only by the gain', async () => {
  const bytes = synthesizeFrames(2, time => time >= 1 && time < 1.05 ? getTone(time, 440, 0.9) : 0.1 * getNoise())
  const input = unpackFrames(bytes).left
  const { left } = await limitBytes(bytes, { gainDb: 6, thresholdDb: -1 })
  const isChanged = frame => Math.abs(left[frame] - input[frame] * convertDbToGain(6)) > 2 ** -23
  const changedFrames = [...left.keys()].filter(isChanged)
  assert.ok(changedFrames[0] >= 0.99 * 48000 && changedFrames.at(-1) < 1.1 * 48000, `frames ${changedFrames[0]} to ${changedFrames.at(-1)} changed`)
})

test('a peak on one channel turns both down equally', async () => {
  const { right } = await limitBytes(synthesizeFrames(1, (time, channel) => getTone(time, 1000, channel === 0 ? 0.8 : 0.08)), { gainDb: 12, thresholdDb: -6.02 })
  assertNear(Math.max(...right.subarray(24000, 24480)), 0.05, 0.001)
})

test('the preview equals the render from any position', async t => {
  const { input, plan, filePath } = await masterBytes(t, music, { targetLufs: -8, ceilingDb: -1 })
  const rendered = await decodeAudio(filePath)
  await fc.assert(fc.asyncProperty(fc.noBias(fc.nat(music.length / 6)), fc.nat(9000), async (startFrame, frameCount) => {
    const source = createPreviewSource({ input, plan, side: 'master', isLevelMatched: false })
    assert.deepEqual(await source.readFrames(startFrame, frameCount), rendered.slice(startFrame * 6, (startFrame + frameCount) * 6))
  }), { seed: 1, numRuns: 40 })
})

for (const targetLufs of [-9, -16]) {
  test(`with level matching, both sides of the preview for ${targetLufs} LUFS are equally loud`, async () => {
    const { input, response } = await openBytes(music)
    const plan = planMaster({ response, targetLufs, ceilingDb: -1 })
    const [sourceLufs, masterLufs] = await Promise.all(['source', 'master'].map(async side => {
      const bytes = await createPreviewSource({ input, plan, side, isLevelMatched: true }).readFrames(0, Infinity)
      return (await openBytes(bytes)).input.analysis.loudness.integratedLufs
    }))
    assertNear(masterLufs, sourceLufs, 0.2)
  })
}
