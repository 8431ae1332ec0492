import assert from 'node:assert/strict'
import fs from 'node:fs/promises'
import path from 'node:path'
import { test } from 'node:test'
import { BYTES_PER_FRAME } from '#app/audio/format.js'
import { createWavHeader } from '#app/audio/wav-header.js'
import { runJob } from '#dev/jobs/analyze.js'
import { assertNear } from '#test/support/audio/assert-near.js'
import { synthesizeFrames, synthesizeMusic, synthesizeSine } from '#test/support/audio/signals.js'
import { measureLoudness } from '#test/support/ffmpeg.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'

// Table 1 of EBU Tech 3341 and of EBU Tech 3342. A segment is [seconds, peak dBFS] of a 1 kHz sine.
const INTEGRATED_CASES = [
  [1, -23, [[20, -23]]],
  [2, -33, [[20, -33]]],
  [3, -23, [[10, -36], [60, -23], [10, -36]]],
  [4, -23, [[10, -72], [10, -36], [60, -23], [10, -36], [10, -72]]],
  [5, -23, [[20, -26], [20.1, -20], [20, -26]]]
]
const RANGE_CASES = [
  [1, 10, [[20, -20], [20, -30]]],
  [2, 5, [[20, -20], [20, -15]]],
  [3, 20, [[20, -40], [20, -20]]],
  [4, 15, [[20, -50], [20, -35], [20, -20], [20, -35], [20, -50]]]
]
const TRUE_PEAK_CASES = [
  [15, -6, { frequencyHz: 12000, amplitude: 0.5, phaseDegrees: 0 }],
  [16, -6, { frequencyHz: 12000, amplitude: 0.5, phaseDegrees: 45 }],
  [17, -6, { frequencyHz: 8000, amplitude: 0.5, phaseDegrees: 60 }],
  [18, -6, { frequencyHz: 6000, amplitude: 0.5, phaseDegrees: 67.5 }],
  [19, 3, { frequencyHz: 12000, amplitude: 1.41, phaseDegrees: 45 }]
]

function synthesizeSegments (segments) {
  return Buffer.concat(segments.flatMap(([durationSeconds, peakDb]) =>
    Array(Math.round(durationSeconds * 10)).fill(synthesizeSine({ durationSeconds: 0.1, frequencyHz: 1000, amplitude: 10 ** (peakDb / 20) }))
  ))
}

async function writeInput (t, bytes) {
  const inputPath = path.join(createTemporaryDirectory(t), 'input.wav')
  await fs.writeFile(inputPath, [createWavHeader(bytes.length / BYTES_PER_FRAME), bytes])
  return inputPath
}

const analyzeBytes = async (t, bytes) => runJob([await writeInput(t, bytes)])

for (const [caseNumber, expectedLufs, segments] of INTEGRATED_CASES) {
  test(`EBU Tech 3341 case ${caseNumber}: ${expectedLufs} LUFS`, async t => {
    assertNear((await analyzeBytes(t, synthesizeSegments(segments))).integratedLufs, expectedLufs, 0.1)
  })
}

for (const [caseNumber, expectedDb, { frequencyHz, amplitude, phaseDegrees }] of TRUE_PEAK_CASES) {
  test(`EBU Tech 3341 case ${caseNumber}: ${expectedDb} dBTP, +0.2 to -0.4`, async t => {
    const getFade = time => Math.min(1, time / 0.01, (1 - time) / 0.01)
    const bytes = synthesizeFrames(1, time => getFade(time) * amplitude * Math.sin(2 * Math.PI * (frequencyHz * time + phaseDegrees / 360)))
    assertNear((await analyzeBytes(t, bytes)).truePeakDb, expectedDb - 0.1, 0.3)
  })
}

for (const [caseNumber, expectedLu, segments] of RANGE_CASES) {
  test(`EBU Tech 3342 case ${caseNumber}: ${expectedLu} LU`, async t => {
    assertNear((await analyzeBytes(t, synthesizeSegments(segments))).lra, expectedLu, 1)
  })
}

test('the figures for music agree with ffmpeg', async t => {
  const inputPath = await writeInput(t, synthesizeMusic({ startSeconds: 35, durationSeconds: 25 }))
  const [actual, expected] = [await runJob([inputPath]), await measureLoudness(inputPath)]
  for (const name of ['integratedLufs', 'truePeakDb', 'lra']) assertNear(actual[name], expected[name], 0.1, name)
})

test('digital silence has no loudness and no peak', async t => {
  assert.deepEqual(await analyzeBytes(t, new Uint8Array(6 * 48000)), { integratedLufs: null, truePeakDb: null, lra: 0 })
})

test('audio shorter than one gating window has a peak but no loudness', async t => {
  const bytes = synthesizeSine({ durationSeconds: 0.3, frequencyHz: 100, amplitude: 0.5 })
  assert.deepEqual(await analyzeBytes(t, bytes), { integratedLufs: null, truePeakDb: -6.02, lra: 0 })
})
