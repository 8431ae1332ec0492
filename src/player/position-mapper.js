import { convertFramesToMs, convertMsToFrames } from '#app/audio/format.js'
import { getAssetTimeline } from '#app/editing/asset-timeline.js'

/**
 * Returns a function from a time in `fromAsset` to the time of the same music in `toAsset`.
 * Music that was cut maps to what follows it, or else to 0.
 */
export function createPositionMapper ({ sessions, fromAsset, toAsset }) {
  const fromSegments = getAssetTimeline({ sessions, asset: fromAsset }).segments
  const toSegments = getAssetTimeline({ sessions, asset: toAsset }).segments

  return function mapPositionMs (atMs) {
    const frame = convertMsToFrames(atMs)
    const fromSegment = fromSegments.findLast(segment => segment.startFrame <= frame)
    const sourceFrame = fromSegment.sourceStartFrame + frame - fromSegment.startFrame

    const getSkippedFrameCount = segment => Math.max(0, segment.sourceStartFrame - sourceFrame)
    const [toSegment] = toSegments
      .filter(segment => segment.sessionId === fromSegment.sessionId && segment.sourceStartFrame + segment.frameCount > sourceFrame)
      .sort((first, second) => getSkippedFrameCount(first) - getSkippedFrameCount(second))
    return toSegment ? Math.ceil(convertFramesToMs(toSegment.startFrame + Math.max(0, sourceFrame - toSegment.sourceStartFrame))) : 0
  }
}
