import assert from 'node:assert/strict'
import { test } from 'node:test'
import { unpackFrames } from '#app/audio/pcm.js'
import { UserError } from '#app/common/errors.js'
import { buildTimeline, createJoinedTimeline } from '#app/editing/timeline.js'
import { createTimelineSource } from '#app/editing/timeline-source.js'
import { createToneSource } from '#test/support/editing/editing-services.js'

const sessions = { a: { id: 'a', frameCount: 48000 * 4 }, odd: { id: 'odd', frameCount: 48017 }, long: { id: 'long', frameCount: 48000 * 3600 * 13 } }
const buildSessionTimeline = (ops, sessionId = 'a') => buildTimeline({ sessions, sessionId, ops })

async function renderTone (ops) {
  const source = createTimelineSource({ timeline: buildSessionTimeline(ops), sourcesBySessionId: { a: createToneSource({ durationMs: 4000, frequencyHz: 110 }) } })
  return unpackFrames(await source.readFrames(0, source.frameCount)).left
}

/** The largest change between neighbouring samples, counting silence before and after. */
const getLargestStep = samples => [...samples, 0].reduce((largest, sample, index) => Math.max(largest, Math.abs(sample - (samples[index - 1] ?? 0))), 0)

const TONE_STEP = 0.5 * 2 * Math.PI * 110 / 48000

const SPLICES = {
  'a cut between opposite peaks': [{ type: 'cut', startMs: 1002, endMs: 2007 }],
  'a cut of 1 ms': [{ type: 'cut', startMs: 1002, endMs: 1003 }],
  'a cut from the start': [{ type: 'cut', startMs: 0, endMs: 1002 }],
  'a cut to the end': [{ type: 'cut', startMs: 1002, endMs: 4000 }],
  'a second cut at the same splice': [{ type: 'cut', startMs: 1002, endMs: 2007 }, { type: 'cut', startMs: 1002, endMs: 1507 }],
  'a fade in the middle': [{ type: 'fadeOut', startMs: 500, endMs: 1002 }, { type: 'fadeIn', startMs: 2002, endMs: 2500 }],
  'a join without crossfade': [{ type: 'trim', startMs: 0, endMs: 1002 }, { type: 'join', startMs: 2007, endMs: 4000, durationMs: 0 }]
}

for (const [name, ops] of Object.entries(SPLICES)) {
  test(`${name} adds no discontinuity`, async () => {
    assert.ok(getLargestStep(await renderTone(ops)) < 1.3 * TONE_STEP)
  })
}

test('a cut between a fade out and a fade in leaks none of the removed audio', async () => {
  const samples = await renderTone([
    { type: 'fadeOut', startMs: 0, endMs: 1002 }, { type: 'fadeIn', startMs: 2002, endMs: 3000 }, { type: 'cut', startMs: 1002, endMs: 2002 }
  ])

  assert.ok(samples.subarray(48 * 997, 48 * 1007).every(sample => Math.abs(sample) < 0.0001))
})

test('a join keeps the power of uncorrelated parts through a crossfade of several mix blocks', async () => {
  const timeline = buildTimeline({
    sessions: { ...sessions, b: { ...sessions.a, id: 'b' } },
    sessionId: 'a',
    ops: [{ type: 'join', sourceSessionId: 'b', startMs: 0, endMs: 4000, durationMs: 2000 }]
  })
  const sourcesBySessionId = { a: createToneSource({ durationMs: 4000, frequencyHz: 400 }), b: createToneSource({ durationMs: 4000, frequencyHz: 1000 }) }

  const { left } = unpackFrames(await createTimelineSource({ timeline, sourcesBySessionId }).readFrames(0, timeline.frameCount))

  for (let start = 0; start < left.length; start += 4800) {
    const meanSquare = left.subarray(start, start + 4800).reduce((sum, sample) => sum + sample ** 2, 0) / 4800
    assert.ok(Math.abs(meanSquare - 0.125) < 0.001, `mean square ${meanSquare} at frame ${start}`)
  }
})

test('a range that ends at the rounded duration includes the last frame', () => {
  assert.equal(buildSessionTimeline([{ type: 'cut', startMs: 500, endMs: 1000 }], 'odd').frameCount, 24000)
})

test('a join without sourceSessionId appends from the same session', () => {
  const { parts } = buildSessionTimeline([{ type: 'join', startMs: 1000, endMs: 2000 }])

  assert.deepEqual(parts[1], { sessionId: 'a', sourceStartFrame: 48000, startFrame: 192000, frameCount: 48000 })
})

test('repeated cuts at one splice keep the layer count bounded', () => {
  const { layers } = buildSessionTimeline(Array.from({ length: 500 }, () => ({ type: 'cut', startMs: 1000, endMs: 1001 })))

  assert.ok(layers.length <= 4)
})

test('a build that shares its last operation with an earlier build uses its own earlier operations', () => {
  const createCuts = lengthMs => Array.from({ length: 4 }, () => ({ type: 'cut', startMs: 0, endMs: lengthMs }))
  const sharedCut = { type: 'cut', startMs: 0, endMs: 100 }
  buildSessionTimeline([...createCuts(100), sharedCut])

  assert.equal(buildSessionTimeline([...createCuts(200), sharedCut]).frameCount, 3100 * 48)
})

test('a join preview leaves its input timeline unchanged', () => {
  const timeline = buildSessionTimeline([{ type: 'cut', startMs: 1000, endMs: 2000 }])
  const expected = structuredClone(timeline)

  createJoinedTimeline({ timeline, join: { type: 'join', startMs: 0, endMs: 4000, durationMs: 2500 }, sourceSession: sessions.a })

  assert.deepEqual(timeline, expected)
})

test('a source shorter than its record rejects the read', async () => {
  const sourcesBySessionId = { a: { readFrames: async () => new Uint8Array(6) } }

  await assert.rejects(createTimelineSource({ timeline: buildSessionTimeline([]), sourcesBySessionId }).readFrames(0, 10), /ends before frame 10/)
})

const INVALID_OPERATIONS = [
  ['an unknown type', { type: 'reverse', startMs: 0, endMs: 1 }, /can only use/],
  ['a null operation', null, /can only use/],
  ['a time that is not a number', { type: 'cut', startMs: '0', endMs: 10 }, /needs a start and an end/],
  ['a negative start', { type: 'trim', startMs: -1, endMs: 10 }, /needs a start and an end/],
  ['an empty range', { type: 'fadeIn', startMs: 10, endMs: 10 }, /after its start/],
  ['a range past the end', { type: 'cut', startMs: 10, endMs: 4100 }, /0:04\.0 long/],
  ['a cut of everything', { type: 'cut', startMs: 0, endMs: 4000 }, /cut everything/],
  ['a negative crossfade', { type: 'join', startMs: 0, endMs: 100, durationMs: -5 }, /zero or longer/],
  ['a crossfade longer than the range', { type: 'join', startMs: 0, endMs: 100, durationMs: 101 }, /longer than one of the parts/],
  ['a missing source session', { type: 'join', sourceSessionId: 'gone', startMs: 0, endMs: 100 }, /no longer in the library/]
]

for (const [name, operation, message] of INVALID_OPERATIONS) {
  test(`${name} is refused`, () => {
    assert.throws(() => buildSessionTimeline([operation]), error => error instanceof UserError && message.test(error.message))
  })
}

test('a join past 24 hours is refused', () => {
  assert.throws(() => buildSessionTimeline([{ type: 'join', startMs: 0, endMs: 12 * 3600e3 }], 'long'), /up to 24 hours/)
})
