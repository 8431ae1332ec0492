import { convertFramesToMs, convertMsToFrames } from '#app/audio/format.js'
import { getAssetTimeline } from '#app/editing/asset-timeline.js'

/** The time in `toAsset` of the music at `atMs` in `fromAsset`. Music that was cut maps to what follows it, or else to 0. */
export function mapPositionMs ({ sessions, fromAsset, toAsset, atMs }) {
  const frame = convertMsToFrames(atMs)
  const from = getAssetTimeline({ sessions, asset: fromAsset }).segments.findLast(segment => segment.startFrame <= frame)
  const sourceFrame = from.sourceStartFrame + frame - from.startFrame

  const getSkippedFrameCount = segment => Math.max(0, segment.sourceStartFrame - sourceFrame)
  const [to] = getAssetTimeline({ sessions, asset: toAsset }).segments
    .filter(segment => segment.sessionId === from.sessionId && segment.sourceStartFrame + segment.frameCount > sourceFrame)
    .sort((first, second) => getSkippedFrameCount(first) - getSkippedFrameCount(second))
  return to ? convertFramesToMs(to.startFrame + Math.max(0, sourceFrame - to.sourceStartFrame)) : 0
}
