import { convertFramesToMs, convertMsToFrames } from '#app/audio/format.js'
import { UserError } from '#app/common/errors.js'
import { formatPreciseDuration } from '#app/common/format.js'
import { addRamp, sliceRegions, spliceRegions } from './regions.js'

/**
 * An Operation's times refer to the Timeline before it, except those of `join`, which refer to its source Session.
 *
 * @typedef {{ type: 'cut'|'trim'|'join'|'fadeIn'|'fadeOut', startMs: number, endMs: number, durationMs?: number, sourceSessionId?: string }} Operation
 * @typedef {object} Timeline
 * @property {number} frameCount
 * @property {import('./regions.js').Region[]} parts The ranges that the user kept. They overlap only in the crossfade of a join.
 * @property {import('./regions.js').Layer[]} layers What is summed to make the audio: the parts, with their Ramps and splice overlaps.
 */

/** Audio within this distance (5 ms) of a splice or a fade is ramped, so that it does not click. */
const DECLICK_FRAME_COUNT = 240

export const MAX_TIMELINE_MS = 24 * 3600e3

/** The Timeline of a Session's original. */
export function createTimeline ({ id, frameCount }) {
  const part = { sessionId: id, sourceStartFrame: 0, startFrame: 0, frameCount }
  return { frameCount, parts: [part], layers: [{ ...part, ramps: [] }] }
}

function isUnprocessedAround (layers, frame) {
  return sliceRegions(layers, frame - DECLICK_FRAME_COUNT, frame + DECLICK_FRAME_COUNT).every(layer => layer.ramps.length === 0)
}

/** `regions` without the frames from `startFrame` to `endFrame`. */
function removeFrames (regions, { startFrame, endFrame }) {
  return sliceRegions(regions, 0, startFrame).concat(sliceRegions(regions, endFrame, Infinity, startFrame))
}

/**
 * `removeFrames` with a crossfade that extends both sides into the removed range, so the length drops by exactly that range.
 * Beside an end or another Ramp there is no suitable audio to extend into, and the two sides fade to silence instead.
 */
function removeFramesWithCrossfade (layers, { startFrame, endFrame }, frameCount) {
  const isBesideEnd = startFrame < DECLICK_FRAME_COUNT || endFrame + DECLICK_FRAME_COUNT > frameCount
  const extensionFrameCount = !isBesideEnd && isUnprocessedAround(layers, startFrame) && isUnprocessedAround(layers, endFrame) ? DECLICK_FRAME_COUNT : 0
  const rampFrameCount = DECLICK_FRAME_COUNT + extensionFrameCount
  const outgoing = sliceRegions(layers, 0, startFrame + extensionFrameCount)
  const incoming = sliceRegions(layers, endFrame - extensionFrameCount, Infinity, startFrame - extensionFrameCount)
  addRamp(outgoing, { isRising: false, startFrame: startFrame - DECLICK_FRAME_COUNT, frameCount: rampFrameCount })
  addRamp(incoming, { isRising: true, startFrame: startFrame - extensionFrameCount, frameCount: rampFrameCount })
  return outgoing.concat(incoming)
}

/** Removes `range` from `timeline`. `removeFromLayers` gets the Layers within 5 ms of it. */
function removeRange (timeline, range, removeFromLayers = removeFrames) {
  const offsetFrames = range.startFrame - range.endFrame
  const paddedRange = { startFrame: range.startFrame - DECLICK_FRAME_COUNT, endFrame: range.endFrame + DECLICK_FRAME_COUNT, offsetFrames }
  spliceRegions(timeline.parts, paddedRange, parts => removeFrames(parts, range))
  spliceRegions(timeline.layers, paddedRange, layers => removeFromLayers(layers, range, timeline.frameCount))
  timeline.frameCount += offsetFrames
}

function applyCut (timeline, range) {
  if (range.endFrame - range.startFrame === timeline.frameCount) throw new UserError('That would cut everything. Select a shorter range.')
  removeRange(timeline, range, removeFramesWithCrossfade)
}

function applyTrim (timeline, { startFrame, endFrame }) {
  removeRange(timeline, { startFrame: endFrame, endFrame: timeline.frameCount })
  removeRange(timeline, { startFrame: 0, endFrame: startFrame })
}

/** The second Ramp keeps the step between the fade's silent end and the audio beyond it from clicking. */
function applyFade ({ layers }, { startFrame, endFrame }, isRising) {
  addRamp(layers, { isRising, startFrame, frameCount: endFrame - startFrame })
  addRamp(layers, { isRising: !isRising, startFrame: isRising ? startFrame - DECLICK_FRAME_COUNT : endFrame, frameCount: DECLICK_FRAME_COUNT })
}

function applyJoin (timeline, operation, sourceSession) {
  if (!sourceSession) throw new UserError('A session that this edit joins is no longer in the library.', { code: 'session-missing' })
  const { startFrame, endFrame } = resolveRange(operation, sourceSession.frameCount)

  const crossfadeMs = operation.durationMs ?? 0
  const maxOverlapFrameCount = Math.min(timeline.frameCount, endFrame - startFrame)
  if (!Number.isFinite(crossfadeMs) || crossfadeMs < 0) throw new UserError('The crossfade must be zero or longer.')
  if (crossfadeMs > convertFramesToMs(maxOverlapFrameCount)) throw new UserError('The crossfade is longer than one of the parts. Shorten it.')

  const overlapFrameCount = Math.min(convertMsToFrames(crossfadeMs), maxOverlapFrameCount)
  const curve = overlapFrameCount > 0 ? 'equalPower' : 'raisedCosine'
  const rampFrameCount = overlapFrameCount > 0 ? overlapFrameCount : DECLICK_FRAME_COUNT
  const joinFrame = timeline.frameCount - overlapFrameCount
  const source = createTimeline(sourceSession)
  const incoming = sliceRegions(source.layers, startFrame, endFrame, joinFrame)
  addRamp(timeline.layers, { curve, isRising: false, startFrame: timeline.frameCount - rampFrameCount, frameCount: rampFrameCount })
  addRamp(incoming, { curve, isRising: true, startFrame: joinFrame, frameCount: rampFrameCount })

  timeline.layers.push(...incoming)
  timeline.parts.push(...sliceRegions(source.parts, startFrame, endFrame, joinFrame))
  timeline.frameCount = joinFrame + endFrame - startFrame
  if (convertFramesToMs(timeline.frameCount) > MAX_TIMELINE_MS + 1) throw new UserError('An edit can be up to 24 hours long. Join a shorter range.')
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

/** Changes `timeline` in place. */
function applyOperation (timeline, operation, { sessions, sessionId }) {
  switch (operation?.type) {
    case 'cut':
      return applyCut(timeline, resolveRange(operation, timeline.frameCount))
    case 'trim':
      return applyTrim(timeline, resolveRange(operation, timeline.frameCount))
    case 'fadeIn':
    case 'fadeOut':
      return applyFade(timeline, resolveRange(operation, timeline.frameCount), operation.type === 'fadeIn')
    case 'join':
      return applyJoin(timeline, operation, sessions[operation.sourceSessionId ?? sessionId])
    default:
      throw new UserError('An edit can only use cut, trim, join, fadeIn and fadeOut.')
  }
}

// The controller that validates a change and the page that shows it build the same Timeline in one step.
let lastBuild = { inputs: [], timeline: null }

/** Applies `ops` in order to the original of `sessionId`. Throws a UserError for an invalid Operation. The result must not be modified. */
export function buildTimeline ({ sessions, sessionId, ops }) {
  const inputs = [sessionId, sessions[sessionId].frameCount, ...ops]
  if (inputs.length === lastBuild.inputs.length && inputs.every((input, index) => input === lastBuild.inputs[index])) return lastBuild.timeline

  const timeline = createTimeline(sessions[sessionId])
  for (const operation of ops) applyOperation(timeline, operation, { sessions, sessionId })
  lastBuild = { inputs, timeline }
  return timeline
}

/** A copy of `timeline` with the Operation `join` applied, which appends a range of `sourceSession`. */
export function createJoinedTimeline ({ timeline: { frameCount, parts, layers }, join, sourceSession }) {
  const joinedTimeline = { frameCount, parts: sliceRegions(parts, 0, frameCount), layers: sliceRegions(layers, 0, frameCount) }
  applyJoin(joinedTimeline, join, sourceSession)
  return joinedTimeline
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
