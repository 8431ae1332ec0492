import assert from 'node:assert/strict'
import { test } from 'node:test'
import { buildTimeline } from '#app/editing/timeline.js'
import { readTimelineWaveform } from '#app/editing/timeline-waveform.js'

const sessions = { a: { id: 'a', frameCount: 480000 }, b: { id: 'b', frameCount: 480000 } }

/** Reads one bar per second. A bar of Session a is as high as its source time in seconds, and one of Session b is 100. */
async function readPeaks (ops, { startMs = 0, endMs }) {
  const openAnalysis = async sessionId => ({
    async readWaveform ({ startMs, barCount }) {
      const peaks = Array.from({ length: barCount }, (_, index) => sessionId === 'a' ? startMs / 1000 + index : 100)
      return { peaks, bass: peaks }
    }
  })
  const timeline = buildTimeline({ sessions, sessionId: 'a', ops })
  const { peaks } = await readTimelineWaveform({ timeline, startMs, endMs, barCount: (endMs - startMs) / 1000, openAnalysis })
  return peaks.map(Math.round)
}

test('the bars after a cut come from later in the original', async () => {
  assert.deepEqual(await readPeaks([{ type: 'cut', startMs: 3000, endMs: 7000 }], { startMs: 1000, endMs: 5000 }), [1, 2, 7, 8])
})

test('the bars of a joined session follow its fade', async () => {
  const ops = [{ type: 'join', sourceSessionId: 'b', startMs: 0, endMs: 4000 }, { type: 'fadeOut', startMs: 11000, endMs: 14000 }]

  assert.deepEqual(await readPeaks(ops, { startMs: 9000, endMs: 14000 }), [9, 100, 93, 50, 7])
})

test('the bars past the end are empty', async () => {
  assert.deepEqual(await readPeaks([], { startMs: 9000, endMs: 12000 }), [9, 0, 0])
})
