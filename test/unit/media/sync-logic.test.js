import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { createSyncEstimator } from '#app/media/sync-estimator.js'
import { createSeekPlanner, findVideoPositionMs } from '#app/media/video-playback.js'
import { convertVideoToAudioMs, getVideoSync } from '#app/media/video-sync.js'

test('the estimate holds within 10 ms at both ends of an hour, despite late callbacks and stale readings', () => {
  const durationMs = 3600000
  fc.assert(fc.property(fc.integer({ min: -2000, max: 2000 }), fc.integer({ min: -200, max: 200 }), (offsetMs, driftPpm) => {
    const truth = { offsetMs, timeScale: 1 + driftPpm / 1e6 }
    const estimator = createSyncEstimator()
    for (let index = 1; index * 100 <= durationMs; index++) {
      const audioMs = index * 100
      const delayMs = index * 37 % 400
      const stalenessMs = index * 11 % 67
      const videoMs = (audioMs + delayMs - stalenessMs - offsetMs) / truth.timeScale
      estimator.addSample({ audioMs, audioHostMs: 5000 + audioMs + delayMs, videoMs, videoHostMs: 5000 + audioMs + delayMs })
    }
    const sync = getVideoSync(estimator.getEstimate())
    for (const videoMs of [0, durationMs]) assert.ok(Math.abs(convertVideoToAudioMs(sync, videoMs) - convertVideoToAudioMs(truth, videoMs)) < 10)
  }), { seed: 1, numRuns: 20 })
})

test('a dropout is not taken for drift', () => {
  const estimator = createSyncEstimator()
  for (let hostMs = 100; hostMs < 100000; hostMs += 100) {
    estimator.addSample({ audioMs: hostMs - (hostMs > 30000 ? 3000 : 0), audioHostMs: hostMs, videoMs: hostMs, videoHostMs: hostMs })
  }
  assert.deepEqual(estimator.getEstimate(), { videoOffsetMs: 0, videoDriftPpm: 0 })
})

const SESSION = { id: 'filmed', videoOffsetMs: 500 }
const SEGMENTS = [
  { sessionId: 'filmed', sourceStartFrame: 0, startFrame: 0, frameCount: 48000 },
  { sessionId: 'filmed', sourceStartFrame: 480000, startFrame: 48000, frameCount: 96000 },
  { sessionId: 'joined', sourceStartFrame: 0, startFrame: 144000, frameCount: 48000 }
]
for (const [description, positionMs, expected] of [
  ['the first frame stands in just before the video starts', 100, 0],
  ['the video position follows a cut', 1200, 9700],
  ['there is no position after the video ends', 2900, null],
  ['there is no position in a joined Session', 3500, null]
]) {
  test(description, () => {
    assert.equal(findVideoPositionMs({ session: SESSION, segments: SEGMENTS, positionMs, videoEndMs: 11000 }), expected)
  })
}

/** Plays 20 s against a video whose seeks take `seekDelayMs`. */
function simulatePlayback ({ seekDelayMs }) {
  let hostMs = 0
  const planner = createSeekPlanner({ clock: { getMonotonicMs: () => hostMs } })
  let video = { positionMs: 0, resumeHostMs: 0 }
  const getVideoMs = () => video.positionMs + Math.max(0, hostMs - video.resumeHostMs)
  let seekCount = 0
  for (; hostMs < 20000; hostMs += 50) {
    if (hostMs % 250 === 0) planner.reportPosition(getVideoMs())
    const seekMs = planner.planSeek({ targetMs: 60000 + hostMs, isPlaying: true })
    if (seekMs === null) continue
    video = { positionMs: seekMs, resumeHostMs: hostMs + seekDelayMs }
    seekCount++
  }
  return { seekCount, lagMs: 60000 + hostMs - getVideoMs() }
}

test('a video that keeps time seeks only once', () => {
  assert.deepEqual(simulatePlayback({ seekDelayMs: 0 }), { seekCount: 1, lagMs: 0 })
})

test('a video with slow seeks catches up with its second seek', () => {
  assert.deepEqual(simulatePlayback({ seekDelayMs: 300 }), { seekCount: 2, lagMs: 0 })
})
