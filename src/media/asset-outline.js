import { getAssetTimeline } from '#app/editing/asset-timeline.js'

/** A coarse `{ peaks, bass }` of an Asset, read from the stored waveform of each Session on its timeline. It needs no render. */
export function getAssetOutline ({ sessions, asset, barCount }) {
  const { frameCount, segments } = getAssetTimeline({ sessions, asset })
  const readLevels = name => Array.from({ length: barCount }, (_, barIndex) => {
    const frame = (barIndex + 0.5) / barCount * frameCount
    const segment = segments.find(({ startFrame, frameCount }) => frame < startFrame + frameCount)
    const session = sessions[segment?.sessionId]
    const levels = session?.waveform?.[name]
    return levels?.[Math.floor((segment.sourceStartFrame + frame - segment.startFrame) / session.frameCount * levels.length)] ?? 0
  })
  return { peaks: readLevels('peaks'), bass: readLevels('bass') }
}
