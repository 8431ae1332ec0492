import { packFrames } from '#app/audio/pcm.js'
import { renderAudioFile } from '#app/analysis/render-audio-file.js'
import { createSystemClock } from '#app/common/clock.js'
import { createDanceMusic } from '#dev/recording/dance-music.js'
import { hashToUnit } from '#dev/recording/instruments.js'
import { launchEditing } from './editing-services.js'

/** The Highlights of an AudioSource, through the app's own analysis. */
export async function findSourceHighlights (source) {
  const services = await launchEditing({ clock: createSystemClock() })
  const { id, audioPath } = services.library.allocateSession()
  const summary = await renderAudioFile({ ...services, source, audioPath })
  await services.library.addSession({ id, audioPath, title: 'Set', createdAt: 0, source: 'recorded', state: 'saved', ...summary })
  return services.highlights.findHighlights(id)
}

/**
 * Synthesizes a set, with a seeded start, recording level (0 to -24 dB) and slow gain drift (±3 dB), and detects its Highlights.
 * Resolves to the distance from each known drop to the nearest Highlight, and the Highlights near no drop.
 */
export async function runDropTrial ({ seed, durationMs }) {
  const music = createDanceMusic({ seed })
  const skippedMs = Math.round(30000 * hashToUnit(seed, 101))
  const levelDb = -24 * hashToUnit(seed, 102)

  async function readFrames (startFrame, frameCount) {
    const { left, right } = music.renderFrames(skippedMs * 48 + startFrame, frameCount)
    const gain = 10 ** ((levelDb - 3 + 3 * Math.sin(startFrame / 48000 / 20 + seed)) / 20)
    for (let index = 0; index < frameCount; index++) {
      left[index] *= gain
      right[index] *= gain
    }
    return packFrames(left, right)
  }

  const highlights = await findSourceHighlights({ frameCount: durationMs * 48, readFrames })
  const dropTimesMs = music.listDropTimesMs(skippedMs + durationMs).map(atMs => atMs - skippedMs)
  const getDistanceMs = (atMs, timesMs) => Math.min(...timesMs.map(otherMs => Math.abs(otherMs - atMs)))
  return {
    errorsMs: dropTimesMs.map(atMs => getDistanceMs(atMs, highlights.map(highlight => highlight.atMs))),
    unmatchedHighlights: highlights.filter(highlight => getDistanceMs(highlight.atMs, dropTimesMs) > 2000)
  }
}
