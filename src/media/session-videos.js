import { clampNumber } from '#app/common/numbers.js'
import { inspectMedia } from './inspect-media.js'

const MAX_VIDEO_ADJUSTMENT_MS = 5000

/** The MediaInfo of a file that holds a picture, or null when it is missing or damaged. */
export async function inspectVideo ({ transcoder, mediaStore, path }) {
  try {
    const media = await inspectMedia({ transcoder, mediaStore, path })
    return media.video?.endMs > 0 ? media : null
  } catch (error) {
    if (error.code === 'unreadable-media') return null
    throw error
  }
}

/** The video file of a finished Session. */
export function createSessionVideos ({ transcoder, mediaStore, library }) {
  /** Checks what the camera wrote. Only a playable file becomes the `videoPath`; a damaged one is kept until the user removes it. */
  async function attachPendingVideo (sessionId) {
    const path = library.getSession(sessionId)?.pendingVideoPath
    if (!path) return
    const hasData = (await mediaStore.get(path))?.sizeBytes > 0
    const isPlayable = Boolean(await inspectVideo({ transcoder, mediaStore, path }))
    await library.updateSession(sessionId, session => {
      session.pendingVideoPath = null
      if (isPlayable) session.videoPath = path
      else if (hasData) session.damagedVideoPath = path
      else session.videoStopReason ??= 'camera'
    })
  }

  async function removeDamagedVideo (sessionId) {
    await mediaStore.remove(library.getSession(sessionId).damagedVideoPath)
    await library.updateSession(sessionId, session => {
      session.damagedVideoPath = null
      session.videoStopReason = null
    })
  }

  /** Stored video Clips have the old timing, so they are dropped and rendered again on demand. */
  async function adjustVideoSync (sessionId, adjustmentMs) {
    const clipPaths = library.getSession(sessionId).clips.map(clip => clip.path).filter(Boolean)
    await library.updateSession(sessionId, session => {
      session.videoAdjustmentMs = clampNumber(Math.round(adjustmentMs), -MAX_VIDEO_ADJUSTMENT_MS, MAX_VIDEO_ADJUSTMENT_MS)
      for (const clip of session.clips) clip.path = null
    })
    await Promise.allSettled(clipPaths.map(path => mediaStore.remove(path)))
  }

  const inspectSessionVideo = sessionId => inspectVideo({ transcoder, mediaStore, path: library.getSession(sessionId).videoPath })

  return { attachPendingVideo, removeDamagedVideo, adjustVideoSync, inspectSessionVideo }
}
