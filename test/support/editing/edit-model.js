// A plain model of the edit operations: one array element per frame, and Math.sin for every gain.
// A frame is { left, right, origins, isRamped }; `origins` lists the `sessionId:frame` positions that the user kept there.

const DECLICK_FRAME_COUNT = 240

const toFrames = durationMs => durationMs * 48
const getEqualPowerGain = position => Math.sin(Math.PI / 2 * position)
const getRaisedCosineGain = position => (1 - Math.cos(Math.PI * position)) / 2

function applyRamp (frames, { startIndex, frameCount, isRising, getGain = getRaisedCosineGain }) {
  return frames.map((frame, index) => {
    if (index < startIndex || index >= startIndex + frameCount) return frame
    const position = (index - startIndex + 0.5) / frameCount
    const gain = getGain(isRising ? position : 1 - position)
    return { ...frame, left: frame.left * gain, right: frame.right * gain, isRamped: true }
  })
}

function crossfadeFrames (first, second, { rampFrameCount, overlapFrameCount, getGain }) {
  const outgoing = applyRamp(first, { startIndex: first.length - rampFrameCount, frameCount: rampFrameCount, isRising: false, getGain })
  const incoming = applyRamp(second, { startIndex: 0, frameCount: rampFrameCount, isRising: true, getGain })
  const offset = first.length - overlapFrameCount
  const overlap = outgoing.slice(offset).map((frame, index) => ({
    left: frame.left + incoming[index].left,
    right: frame.right + incoming[index].right,
    origins: [...frame.origins, ...incoming[index].origins],
    isRamped: true
  }))
  return [...outgoing.slice(0, offset), ...overlap, ...incoming.slice(overlapFrameCount)]
}

function cutFrames (frames, startIndex, endIndex) {
  const isUnprocessedAround = index => index >= DECLICK_FRAME_COUNT && index + DECLICK_FRAME_COUNT <= frames.length &&
    frames.slice(index - DECLICK_FRAME_COUNT, index + DECLICK_FRAME_COUNT).every(frame => !frame.isRamped)
  const extensionFrameCount = isUnprocessedAround(startIndex) && isUnprocessedAround(endIndex) ? DECLICK_FRAME_COUNT : 0
  const keptFrames = [...frames.slice(0, startIndex), ...frames.slice(endIndex)]
  return crossfadeFrames(frames.slice(0, startIndex + extensionFrameCount), frames.slice(endIndex - extensionFrameCount), {
    rampFrameCount: DECLICK_FRAME_COUNT + extensionFrameCount,
    overlapFrameCount: 2 * extensionFrameCount
  }).map((frame, index) => ({ ...frame, origins: keptFrames[index].origins }))
}

export function createModelFrames (sessionId, { left, right }) {
  return Array.from(left, (sample, index) => ({ left: sample, right: right[index], origins: [`${sessionId}:${index}`], isRamped: false }))
}

export function applyModelOperation (frames, operation, framesBySessionId) {
  const startIndex = toFrames(operation.startMs)
  const endIndex = toFrames(operation.endMs)
  if (operation.type === 'trim') return frames.slice(startIndex, endIndex)
  if (operation.type === 'cut') return cutFrames(frames, startIndex, endIndex)
  if (operation.type === 'join') {
    const appended = framesBySessionId[operation.sourceSessionId].slice(startIndex, endIndex)
    const overlapFrameCount = toFrames(operation.durationMs)
    return overlapFrameCount > 0
      ? crossfadeFrames(frames, appended, { rampFrameCount: overlapFrameCount, overlapFrameCount, getGain: getEqualPowerGain })
      : crossfadeFrames(frames, appended, { rampFrameCount: DECLICK_FRAME_COUNT, overlapFrameCount })
  }
  const isRising = operation.type === 'fadeIn'
  const faded = applyRamp(frames, { startIndex, frameCount: endIndex - startIndex, isRising })
  return applyRamp(faded, { startIndex: isRising ? startIndex - DECLICK_FRAME_COUNT : endIndex, frameCount: DECLICK_FRAME_COUNT, isRising: !isRising })
}
