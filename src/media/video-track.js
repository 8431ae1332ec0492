import moment from 'moment'
import { getAssetTimeline, requireAssetRecord } from '#app/editing/asset-timeline.js'
import {
  createCameraPartArgs, createCardPartArgs, createJoinedVideoInput, createRetimedVideoInput, formatPartList, getPartFileName
} from './export-commands.js'
import { getExportMetadata } from './export-metadata.js'
import { scaleProgress, trackOutputTime } from './progress.js'
import { inspectVideo } from './session-videos.js'
import { createTitleCard } from './title-card.js'
import { planVideo } from './video-plan.js'

/** The picture of a video export. */
export function createVideoTrack ({ transcoder, titleRenderer, mediaStore, library }) {
  /** The plan (see video-plan.js), plus `hasDamagedVideo`: the title card stands in for a file that cannot be read. */
  async function planAsset (asset) {
    const sessions = library.getSessionsById()
    const { segments } = getAssetTimeline({ sessions, asset })
    const videosBySessionId = {}
    for (const sessionId of new Set(segments.map(segment => segment.sessionId))) {
      const path = sessions[sessionId].videoPath
      if (path) videosBySessionId[sessionId] = await inspectVideo({ transcoder, mediaStore, path })
    }
    const { isVertical } = requireAssetRecord({ sessions, asset })
    return {
      ...planVideo({ sessions, segments, videosBySessionId, isClip: asset.kind === 'clip', isVertical }),
      hasDamagedVideo: Object.values(videosBySessionId).includes(null)
    }
  }

  function createCard ({ asset, plan, directory, signal }) {
    const sessions = library.getSessionsById()
    const session = sessions[asset.sessionId]
    const { title } = getExportMetadata({ sessions, asset })
    // The date of an import says nothing about when the set was played.
    const sessionSubtitle = session.source === 'recorded' ? `DJ set · ${moment(session.createdAt).format('D MMMM YYYY')}` : 'DJ set'
    const subtitle = asset.kind === 'clip' ? session.title : sessionSubtitle
    return createTitleCard({ titleRenderer, mediaStore, directory, title, subtitle, isVertical: plan.height > plan.width, signal })
  }

  /** Resolves to the `video` input of `createMuxArgs`. Parts are encoded one at a time, so memory does not grow with the cuts. */
  async function prepareInput ({ asset, plan, audioPath, directory, signal, onProgress }) {
    if (plan.mode === 'copy') return createRetimedVideoInput(plan)

    const card = plan.parts.some(part => !part.camera) ? await createCard({ asset, plan, directory, signal }) : null
    const getEndMs = part => part.startMs + part.frameCount * 1000 / plan.frameRate
    const durationMs = getEndMs(plan.parts.at(-1))
    for (const [index, part] of plan.parts.entries()) {
      const options = { plan, part, h264Encoder: transcoder.h264Encoder, outputPath: mediaStore.getAbsolutePath(`${directory}/${getPartFileName(index)}`) }
      const args = part.camera ? createCameraPartArgs(options) : createCardPartArgs({ ...options, card, audioPath: mediaStore.getAbsolutePath(audioPath) })
      const onPartProgress = scaleProgress(onProgress, part.startMs / durationMs, getEndMs(part) / durationMs)
      await transcoder.runCommand({ args, signal, onProgress: trackOutputTime(onPartProgress, getEndMs(part) - part.startMs) })
    }

    const listPath = `${directory}/parts.txt`
    await mediaStore.write(listPath, 0, new TextEncoder().encode(formatPartList(plan)))
    return createJoinedVideoInput({ listPath: mediaStore.getAbsolutePath(listPath) })
  }

  return { planAsset, prepareInput }
}
