import { renderAudioFile } from '#app/analysis/render-audio-file.js'
import { convertMsToFrames } from '#app/audio/format.js'
import { packFrames } from '#app/audio/pcm.js'
import { createDanceMusic } from '#dev/recording/dance-music.js'

/** Adds a saved Session with `audioMs` of synthesized music. `fields` replace those of the record. */
export async function addSampleSession ({ library, mediaStore, temporaryFiles, clock }, { audioMs = 180000, seed = 1, ...fields } = {}) {
  const music = createDanceMusic({ seed })
  const frameCount = convertMsToFrames(audioMs)
  const source = {
    frameCount,
    async readFrames (startFrame, requestedCount) {
      const { left, right } = music.renderFrames(startFrame, Math.min(requestedCount, frameCount - startFrame))
      return packFrames(left, right)
    }
  }

  const { id, audioPath } = library.allocateSession()
  const summary = await renderAudioFile({ mediaStore, temporaryFiles, source, audioPath })
  return library.addSession({
    id, audioPath, title: 'Basement closing set', createdAt: clock.getTimeMs(), source: 'recorded', state: 'saved', deviceName: 'USB mixer', ...summary, ...fields
  })
}
