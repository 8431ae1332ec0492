/**
 * A build runs these functions for every Operation, so they avoid object spreads and callbacks, which are slow on Hermes.
 *
 * @typedef {{ sessionId: string, sourceStartFrame: number, startFrame: number, frameCount: number }} Region
 *   A range of a Session's original, positioned at `startFrame` of the Timeline.
 * @typedef {{ curve: 'raisedCosine'|'equalPower', isRising: boolean, sourceStartFrame: number, frameCount: number }} Ramp
 *   A gain change, in source frames so that it moves with its audio. The gain outside it is 1.
 * @typedef {Region & { ramps: Ramp[] }} Layer Each of its Ramps changes at least one of its frames.
 */

export const getEndFrame = region => region.startFrame + region.frameCount

function filterRamps (ramps, sourceStartFrame, sourceEndFrame) {
  const overlappingRamps = []
  for (let index = 0; index < ramps.length; index++) {
    const ramp = ramps[index]
    if (ramp.sourceStartFrame < sourceEndFrame && ramp.sourceStartFrame + ramp.frameCount > sourceStartFrame) overlappingRamps.push(ramp)
  }
  return overlappingRamps
}

/** Copies of the portions of `regions` from `startFrame` to `endFrame`, repositioned so that `startFrame` becomes `targetFrame`. */
export function sliceRegions (regions, startFrame, endFrame, targetFrame = 0) {
  const slices = []
  for (let index = 0; index < regions.length; index++) {
    const region = regions[index]
    const firstFrame = Math.max(region.startFrame, startFrame)
    const frameCount = Math.min(region.startFrame + region.frameCount, endFrame) - firstFrame
    if (frameCount <= 0) continue
    const sourceStartFrame = region.sourceStartFrame + firstFrame - region.startFrame
    const slice = { sessionId: region.sessionId, sourceStartFrame, startFrame: targetFrame + firstFrame - startFrame, frameCount }
    if (region.ramps) slice.ramps = filterRamps(region.ramps, sourceStartFrame, sourceStartFrame + frameCount)
    slices.push(slice)
  }
  return slices
}

/** Adds a Ramp, in place, to each Layer that overlaps the `frameCount` frames from `startFrame`. */
export function addRamp (layers, { curve = 'raisedCosine', isRising, startFrame, frameCount }) {
  for (let index = 0; index < layers.length; index++) {
    const layer = layers[index]
    if (layer.startFrame >= startFrame + frameCount || layer.startFrame + layer.frameCount <= startFrame) continue
    layer.ramps.push({ curve, isRising, frameCount, sourceStartFrame: layer.sourceStartFrame + startFrame - layer.startFrame })
  }
}

/**
 * Replaces, in place, the run of `regions` that overlaps `startFrame` to `endFrame` with `replaceRun(run)`,
 * and moves the Regions after that run by `offsetFrames`. Copying only the run keeps a build of 500 Operations fast.
 */
export function spliceRegions (regions, { startFrame, endFrame, offsetFrames }, replaceRun) {
  let startIndex = 0
  let endIndex = regions.length
  while (startIndex < endIndex && regions[startIndex].startFrame + regions[startIndex].frameCount <= startFrame) startIndex++
  while (endIndex > startIndex && regions[endIndex - 1].startFrame >= endFrame) regions[--endIndex].startFrame += offsetFrames
  regions.splice(startIndex, endIndex - startIndex, ...replaceRun(regions.slice(startIndex, endIndex)))
}
