import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { FULL_SCALE, packFrames, unpackFrames } from '#app/audio/pcm.js'
import { buildTimeline, listSegments } from '#app/editing/timeline.js'
import { getTimelineCues } from '#app/editing/timeline-cues.js'
import { createTimelineSource } from '#app/editing/timeline-source.js'
import { applyModelOperation, createModelFrames } from '#test/support/editing/edit-model.js'

const SESSION_MS = 80
const FRAME_COUNT = SESSION_MS * 48
const PROPERTY_OPTIONS = { seed: 3, numRuns: 120 }

function createOriginal (id, frequency) {
  const createChannel = phase => Float32Array.from({ length: FRAME_COUNT }, (_, index) => 0.2 * Math.sin(index * frequency + phase))
  const bytes = packFrames(createChannel(0), createChannel(1))
  const marks = Array.from({ length: SESSION_MS }, (_, atMs) => ({ id: `${id}${atMs}`, atMs, note: `${id}:${atMs * 48}` }))
  const tracks = [0, 20, 40, 60].map(atMs => ({ id: `${id}${atMs}`, atMs, artist: id, title: String(atMs) }))
  return {
    session: { id, frameCount: FRAME_COUNT, marks, tracks },
    frames: createModelFrames(id, unpackFrames(bytes)),
    source: { frameCount: FRAME_COUNT, readFrames: async (startFrame, frameCount) => bytes.slice(startFrame * 6, (startFrame + frameCount) * 6) }
  }
}

const originals = { a: createOriginal('a', 0.11), b: createOriginal('b', 0.73) }
const pickField = field => ({ a: originals.a[field], b: originals.b[field] })
const sessions = pickField('session')

const operationSeeds = fc.array(fc.record({
  type: fc.constantFrom('cut', 'cut', 'trim', 'join', 'fadeIn', 'fadeOut'),
  sourceSessionId: fc.constantFrom('a', 'b'),
  numbers: fc.tuple(fc.nat(), fc.nat(), fc.nat())
}), { maxLength: 10 })

/** Turns random numbers into Operations that are valid in sequence, and runs them through the model and the Timeline. */
function runOperations (seeds) {
  let frames = originals.a.frames
  const ops = []
  for (const { type, sourceSessionId, numbers } of seeds) {
    const durationMs = frames.length / 48
    const limitMs = type === 'join' ? SESSION_MS : durationMs
    const startMs = numbers[0] % limitMs
    const lengthMs = 1 + numbers[1] % (limitMs - startMs)
    if (type === 'cut' && lengthMs === durationMs) continue
    const operation = { type, sourceSessionId, startMs, endMs: startMs + lengthMs, durationMs: numbers[2] % (Math.min(lengthMs, durationMs) + 1) }
    frames = applyModelOperation(frames, operation, pickField('frames'))
    ops.push(operation)
  }
  const timeline = buildTimeline({ sessions, sessionId: 'a', ops })
  return { frames, timeline, source: createTimelineSource({ timeline, sourcesBySessionId: pickField('source') }) }
}

const checkProperty = predicate => fc.assert(fc.asyncProperty(operationSeeds.map(runOperations), fc.nat(), predicate), PROPERTY_OPTIONS)

test('the audio matches the per-sample model within 2 least significant bits', () => checkProperty(async ({ frames, source }) => {
  const { left, right } = unpackFrames(await source.readFrames(0, Infinity))

  assert.equal(left.length, frames.length)
  assert.equal(frames.findIndex((frame, index) => Math.max(Math.abs(left[index] - frame.left), Math.abs(right[index] - frame.right)) * FULL_SCALE > 2), -1)
}))

test('frames outside every ramp are bit-exact', () => checkProperty(async ({ frames, source }) => {
  const { left, right } = unpackFrames(await source.readFrames(0, Infinity))

  assert.equal(frames.findIndex((frame, index) => !frame.isRamped && (left[index] !== frame.left || right[index] !== frame.right)), -1)
}))

test('the audio does not depend on the read boundaries', () => checkProperty(async ({ source }, number) => {
  const splitFrame = number % source.frameCount
  const pieces = [await source.readFrames(0, splitFrame), await source.readFrames(splitFrame, source.frameCount)]

  assert.ok(Buffer.concat(pieces).equals(await source.readFrames(0, source.frameCount)))
}))

test('each mark maps to every position of its frame in the model', () => checkProperty(async ({ frames, timeline }) => {
  const expected = frames.flatMap((frame, index) => index % 48 === 0 ? frame.origins.map(origin => `${index / 48} ${origin}`) : [])

  const { marks } = getTimelineCues({ sessions, timeline })

  assert.deepEqual(marks.map(mark => `${mark.atMs} ${mark.note}`).sort(), expected.sort())
}))

test('the segments give the newest origin of each frame in the model', () => checkProperty(async ({ frames, timeline }) => {
  const origins = listSegments(timeline).flatMap(({ sessionId, sourceStartFrame, frameCount }) =>
    Array.from({ length: frameCount }, (_, index) => `${sessionId}:${sourceStartFrame + index}`)
  )

  assert.equal(origins.join(), frames.map(frame => frame.origins.at(-1)).join())
}))

test('the tracklist names the track that plays at each time in the model', () => checkProperty(async ({ frames, timeline }) => {
  const { tracks } = getTimelineCues({ sessions, timeline })

  for (let index = 0; index < frames.length; index += 48) {
    const [sessionId, sourceFrame] = frames[index].origins.at(-1).split(':')
    const expected = sessions[sessionId].tracks.findLast(track => track.atMs * 48 <= Number(sourceFrame))
    const listed = tracks.findLast(track => track.atMs * 48 <= index)
    assert.deepEqual([listed.artist, listed.title], [expected.artist, expected.title])
  }
}))
