import { convertFramesToMs, convertMsToFrames } from '#app/audio/format.js'
import { UserError } from '#app/common/errors.js'
import { formatPreciseDuration } from '#app/common/format.js'

/**
 * An Operation's times refer to the Timeline before it, except those of `join`, which refer to its source Session.
 *
 * @typedef {{ type: 'cut'|'trim'|'join'|'fadeIn'|'fadeOut', startMs: number, endMs: number, durationMs?: number, sourceSessionId?: string }} Operation
 * @typedef {{ sessionId: string, sourceStartFrame: number, startFrame: number, frameCount: number }} Region
 *   A range of a Session's original, positioned at `startFrame` of the Timeline.
 * @typedef {{ curve: 'raisedCosine'|'equalPower', isRising: boolean, sourceStartFrame: number, frameCount: number }} Ramp
 *   A gain change, in source frames so that it moves with its audio. The gain outside it is 1.
 * @typedef {object} Timeline
 * @property {number} frameCount
 * @property {Region[]} parts The ranges that the user kept. They overlap only in the crossfade of a join.
 * @property {(Region & { ramps: Ramp[] })[]} layers What is summed to make the audio: the parts, with their Ramps and splice overlaps.
 */

/** Audio within this distance (5 ms) of a splice or a fade is ramped, so that it does not click. */
const DECLICK_FRAME_COUNT = 240

export const MAX_TIMELINE_MS = 24 * 3600e3

export const getEndFrame = region => region.startFrame + region.frameCount

/** The Timeline of a Session's original. */
export function createTimeline ({ id, frameCount }) {
  const part = { sessionId: id, sourceStartFrame: 0, startFrame: 0, frameCount }
  return { frameCount, parts: [part], layers: [{ ...part, ramps: [] }] }
}

/** The Ramps that change any frame of `layer`. */
export function listActiveRamps (layer) {
  return layer.ramps.filter(ramp =>
    ramp.sourceStartFrame < layer.sourceStartFrame + layer.frameCount && ramp.sourceStartFrame + ramp.frameCount > layer.sourceStartFrame
  )
}

// Every Operation copies most Regions, and an object spread is several times slower on Hermes.
function copyRegion ({ sessionId, ramps }, sourceStartFrame, startFrame, frameCount) {
  return ramps ? { sessionId, sourceStartFrame, startFrame, frameCount, ramps } : { sessionId, sourceStartFrame, startFrame, frameCount }
}

/** The portions of `regions` between the two frames, repositioned so that `startFrame` becomes 0. */
export function sliceRegions (regions, startFrame, endFrame) {
  const slices = []
  regions.forEach(region => {
    const regionEndFrame = region.startFrame + region.frameCount
    if (region.startFrame >= endFrame || regionEndFrame <= startFrame || startFrame === endFrame) return
    const firstFrame = region.startFrame > startFrame ? region.startFrame : startFrame
    const frameCount = (regionEndFrame < endFrame ? regionEndFrame : endFrame) - firstFrame
    slices.push(copyRegion(region, region.sourceStartFrame + firstFrame - region.startFrame, firstFrame - startFrame, frameCount))
  })
  return slices
}

function shiftRegions (regions, offsetFrames) {
  return regions.map(region => copyRegion(region, region.sourceStartFrame, region.startFrame + offsetFrames, region.frameCount))
}

function sliceTimeline ({ parts, layers }, startFrame, endFrame) {
  return { frameCount: endFrame - startFrame, parts: sliceRegions(parts, startFrame, endFrame), layers: sliceRegions(layers, startFrame, endFrame) }
}

function addRamp (timeline, { curve = 'raisedCosine', isRising, startFrame, frameCount }) {
  const layers = timeline.layers.map(layer => {
    if (layer.startFrame >= startFrame + frameCount || getEndFrame(layer) <= startFrame) return layer
    const ramp = { curve, isRising, frameCount, sourceStartFrame: layer.sourceStartFrame + startFrame - layer.startFrame }
    return { ...layer, ramps: [...listActiveRamps(layer), ramp] }
  })
  return { ...timeline, layers }
}

/** Fades `first` out and `second` in over `rampFrameCount` frames, of which `overlapFrameCount` sound together. */
function concatenateTimelines (first, second, { curve, rampFrameCount, overlapFrameCount }) {
  const outgoing = addRamp(first, { curve, isRising: false, startFrame: first.frameCount - rampFrameCount, frameCount: rampFrameCount })
  const incoming = addRamp(second, { curve, isRising: true, startFrame: 0, frameCount: rampFrameCount })
  const offsetFrames = first.frameCount - overlapFrameCount
  return {
    frameCount: offsetFrames + second.frameCount,
    parts: [...first.parts, ...shiftRegions(second.parts, offsetFrames)],
    layers: [...outgoing.layers, ...shiftRegions(incoming.layers, offsetFrames)]
  }
}

function isUnprocessedAround (timeline, frame) {
  const startFrame = frame - DECLICK_FRAME_COUNT
  const endFrame = frame + DECLICK_FRAME_COUNT
  if (startFrame < 0 || endFrame > timeline.frameCount) return false
  return sliceRegions(timeline.layers, startFrame, endFrame).every(layer => listActiveRamps(layer).length === 0)
}

/**
 * The crossfade borrows audio from the removed range, so the length drops by exactly that range.
 * Beside an end or another Ramp there is no suitable audio to borrow, and the two sides fade to silence instead.
 */
function applyCut (timeline, { startFrame, endFrame }) {
  if (endFrame - startFrame === timeline.frameCount) throw new UserError('That would cut everything. Select a shorter range.')
  const borrowedFrameCount = isUnprocessedAround(timeline, startFrame) && isUnprocessedAround(timeline, endFrame) ? DECLICK_FRAME_COUNT : 0
  const { frameCount, layers } = concatenateTimelines(
    sliceTimeline(timeline, 0, startFrame + borrowedFrameCount),
    sliceTimeline(timeline, endFrame - borrowedFrameCount, timeline.frameCount),
    { rampFrameCount: DECLICK_FRAME_COUNT + borrowedFrameCount, overlapFrameCount: 2 * borrowedFrameCount }
  )
  const partsAfterCut = shiftRegions(sliceRegions(timeline.parts, endFrame, timeline.frameCount), startFrame)
  return { frameCount, layers, parts: [...sliceRegions(timeline.parts, 0, startFrame), ...partsAfterCut] }
}

/** The second Ramp keeps the step between the fade's silent end and the audio beyond it from clicking. */
function applyFade (timeline, { startFrame, endFrame }, isRising) {
  const faded = addRamp(timeline, { isRising, startFrame, frameCount: endFrame - startFrame })
  return addRamp(faded, { isRising: !isRising, startFrame: isRising ? startFrame - DECLICK_FRAME_COUNT : endFrame, frameCount: DECLICK_FRAME_COUNT })
}

export function applyJoin (timeline, operation, sourceSession) {
  if (!sourceSession) throw new UserError('A session that this edit joins is no longer in the library.', { code: 'session-missing' })
  const { startFrame, endFrame } = resolveRange(operation, sourceSession.frameCount)
  const appended = sliceTimeline(createTimeline(sourceSession), startFrame, endFrame)

  const crossfadeMs = operation.durationMs ?? 0
  const maxOverlapFrameCount = Math.min(timeline.frameCount, appended.frameCount)
  if (!Number.isFinite(crossfadeMs) || crossfadeMs < 0) throw new UserError('The crossfade must be zero or longer.')
  if (crossfadeMs > convertFramesToMs(maxOverlapFrameCount)) throw new UserError('The crossfade is longer than one of the parts. Shorten it.')

  const overlapFrameCount = Math.min(convertMsToFrames(crossfadeMs), maxOverlapFrameCount)
  const joined = overlapFrameCount > 0
    ? concatenateTimelines(timeline, appended, { curve: 'equalPower', rampFrameCount: overlapFrameCount, overlapFrameCount })
    : concatenateTimelines(timeline, appended, { rampFrameCount: DECLICK_FRAME_COUNT, overlapFrameCount })
  if (convertFramesToMs(joined.frameCount) > MAX_TIMELINE_MS + 1) throw new UserError('An edit can be up to 24 hours long. Join a shorter range.')
  return joined
}

/** A duration is rounded to milliseconds, so an `endMs` equal to it means the last frame. */
function resolveRange ({ startMs, endMs }, frameCount) {
  const durationMs = convertFramesToMs(frameCount)
  if (!Number.isFinite(startMs) || !Number.isFinite(endMs) || startMs < 0) throw new UserError('The range needs a start and an end, from 0:00 onwards.')
  if (endMs > durationMs + 1) throw new UserError(`The range ends after the audio, which is ${formatPreciseDuration(durationMs)} long.`)
  const startFrame = convertMsToFrames(startMs)
  const endFrame = endMs >= durationMs ? frameCount : convertMsToFrames(endMs)
  if (startFrame >= endFrame) throw new UserError('The end of the range must come after its start.')
  return { startFrame, endFrame }
}

function applyOperation (timeline, operation, { sessions, sessionId }) {
  switch (operation?.type) {
    case 'cut':
      return applyCut(timeline, resolveRange(operation, timeline.frameCount))
    case 'trim': {
      const { startFrame, endFrame } = resolveRange(operation, timeline.frameCount)
      return sliceTimeline(timeline, startFrame, endFrame)
    }
    case 'fadeIn':
    case 'fadeOut':
      return applyFade(timeline, resolveRange(operation, timeline.frameCount), operation.type === 'fadeIn')
    case 'join':
      return applyJoin(timeline, operation, sessions[operation.sourceSessionId ?? sessionId])
    default:
      throw new UserError('An edit can only use cut, trim, join, fadeIn and fadeOut.')
  }
}

// Building takes time quadratic in the Operation count, and each edit step builds again. Operations and originals never change,
// so every few Operations the result is kept for as long as that Operation object lives.
const CHECKPOINT_INTERVAL = 5
const checkpointsByOperation = new WeakMap()

function findCheckpoint ({ session, ops }) {
  for (let count = ops.length - ops.length % CHECKPOINT_INTERVAL; count > 0; count -= CHECKPOINT_INTERVAL) {
    const checkpoint = checkpointsByOperation.get(ops[count - 1])
    if (checkpoint?.sessionId === session.id && checkpoint.ops.length === count && checkpoint.ops.every((operation, index) => operation === ops[index])) return checkpoint
  }
  return { ops: [], timeline: createTimeline(session) }
}

/** Applies `ops` in order to the original of `sessionId`. Throws a UserError for an invalid Operation. */
export function buildTimeline ({ sessions, sessionId, ops }) {
  const checkpoint = findCheckpoint({ session: sessions[sessionId], ops })
  let { timeline } = checkpoint
  for (let count = checkpoint.ops.length + 1; count <= ops.length; count++) {
    timeline = applyOperation(timeline, ops[count - 1], { sessions, sessionId })
    if (count % CHECKPOINT_INTERVAL === 0) checkpointsByOperation.set(ops[count - 1], { sessionId, ops: ops.slice(0, count), timeline })
  }
  return timeline
}

/** The parts without overlap, in order, covering the whole Timeline. A joined part takes over where its crossfade starts. */
export function listSegments ({ frameCount, parts }) {
  const segments = []
  let endFrame = frameCount
  for (const part of [...parts].reverse()) {
    if (part.startFrame >= endFrame) continue
    segments.push({ ...part, frameCount: endFrame - part.startFrame })
    endFrame = part.startFrame
  }
  return segments.reverse()
}

/** What `ops` took out of the original of `session` and of the ranges that they joined. */
export function getRemovedMs ({ session, ops, timeline }) {
  const joinedMs = ops.filter(({ type }) => type === 'join').reduce((sum, join) => sum + join.endMs - join.startMs - (join.durationMs ?? 0), 0)
  return Math.max(0, convertFramesToMs(session.frameCount - timeline.frameCount) + joinedMs)
}
