export const VIDEO_FILE_NAME = 'video.mp4'

/**
 * Maps a Session's video onto its audio: `audioMs = offsetMs + videoMs * timeScale`.
 * A positive offset or adjustment shows the picture later.
 */
export function getVideoSync ({ videoOffsetMs, videoAdjustmentMs = 0, videoDriftPpm = 0 }) {
  return { offsetMs: videoOffsetMs + videoAdjustmentMs, timeScale: 1 + videoDriftPpm / 1e6 }
}

export function convertAudioToVideoMs ({ offsetMs, timeScale }, audioMs) {
  return (audioMs - offsetMs) / timeScale
}

export function convertVideoToAudioMs ({ offsetMs, timeScale }, videoMs) {
  return offsetMs + videoMs * timeScale
}
