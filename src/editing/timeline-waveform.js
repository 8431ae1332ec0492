import { SAMPLE_RATE } from '#app/audio/format.js'
import { applyGainRamp } from '#app/audio/gain-ramp.js'
import { getEndFrame } from './regions.js'

const FRAMES_PER_MS = SAMPLE_RATE / 1000

/** The gain of `layer` at a source frame, from the Ramps that are long enough to show in a bar. */
function getVisibleGain ({ layer, sourceFrame, barFrames }) {
  const gain = { left: [1], right: [1] }
  for (const ramp of layer.ramps.filter(ramp => ramp.frameCount >= barFrames)) {
    applyGainRamp(gain, { ...ramp, startIndex: ramp.sourceStartFrame - Math.round(sourceFrame) })
  }
  return gain.left[0]
}

/**
 * `{ peaks, bass }` of a Timeline from `startMs` to `endMs`, with its fades, from the analyses of its originals.
 * `openAnalysis(sessionId)` is called once for each Session in that range.
 */
export async function readTimelineWaveform ({ timeline, startMs, endMs, barCount, openAnalysis }) {
  const startFrame = startMs * FRAMES_PER_MS
  const barFrames = (endMs - startMs) * FRAMES_PER_MS / barCount
  const waveform = { peaks: Array(barCount).fill(0), bass: Array(barCount).fill(0) }
  const analysesBySessionId = {}

  for (const layer of timeline.layers) {
    // A bar belongs to the layers that hold its centre.
    const firstBar = Math.max(0, Math.round((layer.startFrame - startFrame) / barFrames))
    const layerBarCount = Math.min(barCount, Math.round((getEndFrame(layer) - startFrame) / barFrames)) - firstBar
    if (layerBarCount <= 0) continue

    const firstSourceFrame = layer.sourceStartFrame - layer.startFrame + startFrame + firstBar * barFrames
    analysesBySessionId[layer.sessionId] ??= await openAnalysis(layer.sessionId)
    const bars = await analysesBySessionId[layer.sessionId].readWaveform({
      startMs: firstSourceFrame / FRAMES_PER_MS,
      endMs: (firstSourceFrame + layerBarCount * barFrames) / FRAMES_PER_MS,
      barCount: layerBarCount
    })
    for (let index = 0; index < layerBarCount; index++) {
      const gain = getVisibleGain({ layer, sourceFrame: firstSourceFrame + (index + 0.5) * barFrames, barFrames })
      for (const field of ['peaks', 'bass']) {
        waveform[field][firstBar + index] = Math.hypot(waveform[field][firstBar + index], gain * bars[field][index])
      }
    }
  }
  return waveform
}
