import { SAMPLE_RATE } from '#app/audio/format.js'
import { clampNumber } from '#app/common/numbers.js'
import { TITLE_CARD_BITRATE_KBPS, TITLE_CARD_FRAME_RATE } from './title-card.js'
import { getTitleCardSize } from './title-card-layout.js'
import { convertAudioToVideoMs, convertVideoToAudioMs, getVideoSync } from './video-sync.js'

const COPYABLE_CODECS = ['h264', 'hevc']
// A shorter stretch without video holds the nearest frame. A longer one shows the title card.
const MAX_HELD_FRAME_MS = 2000
const MIN_CAMERA_PART_MS = 200
const MAX_EDGE_PIXELS = 1920
const FULL_HD_PORTRAIT = { width: 1080, height: 1920 }
const BITS_PER_PIXEL = 0.13

const convertFramesToExactMs = frameCount => frameCount * 1000 / SAMPLE_RATE

/**
 * Decides how the picture for a timeline is made. `videosBySessionId` holds the MediaInfo of each playable video.
 *
 * `{ mode: 'copy', media, sync, bitrateKbps }` reuses the camera's stream as it is.
 * `{ mode: 'encode', parts, width, height, frameRate, bitrateKbps, isVertical }` encodes each part and joins them.
 * A part is `{ startMs, frameCount, camera }`, where `camera` is `{ media, sync, videoStartMs }`, or null for the title card.
 */
export function planVideo ({ sessions, segments, videosBySessionId, isClip = false, isVertical = false }) {
  const spans = segments.flatMap(segment => splitByVideoCoverage({ segment, session: sessions[segment.sessionId], media: videosBySessionId[segment.sessionId] }))
  const firstCamera = spans.find(span => span.camera)?.camera

  const isUncut = !isClip && segments.length === 1 && segments[0].frameCount === sessions[segments[0].sessionId].frameCount
  if (isUncut && COPYABLE_CODECS.includes(firstCamera?.media.video.codec)) {
    const { media, sync } = firstCamera
    const coveredShare = Math.min(1, media.video.endMs / convertFramesToExactMs(segments[0].frameCount))
    return { mode: 'copy', media, sync, bitrateKbps: media.video.bitrateKbps * coveredShare }
  }

  const output = chooseOutputFormat({ video: firstCamera?.media.video, isVertical })
  return { mode: 'encode', parts: alignToFrames(mergeCardSpans(spans), output.frameRate), isVertical, ...output }
}

/** Up to three spans: before the video, with it, and after it. Their times are on the output timeline. */
function splitByVideoCoverage ({ segment, session, media }) {
  const startMs = convertFramesToExactMs(segment.startFrame)
  const endMs = convertFramesToExactMs(segment.startFrame + segment.frameCount)
  if (!media) return [{ startMs, endMs, camera: null }]

  const sessionSync = getVideoSync(session)
  const sync = { ...sessionSync, offsetMs: sessionSync.offsetMs + startMs - convertFramesToExactMs(segment.sourceStartFrame) }
  const coverageStartMs = Math.max(startMs, sync.offsetMs)
  const coverageEndMs = Math.min(endMs, convertVideoToAudioMs(sync, media.video.endMs))
  if (coverageEndMs - coverageStartMs < Math.min(MIN_CAMERA_PART_MS, endMs - startMs)) return [{ startMs, endMs, camera: null }]

  const cameraStartMs = coverageStartMs - startMs > MAX_HELD_FRAME_MS ? coverageStartMs : startMs
  const cameraEndMs = endMs - coverageEndMs > MAX_HELD_FRAME_MS ? coverageEndMs : endMs
  return [
    { startMs, endMs: cameraStartMs, camera: null },
    { startMs: cameraStartMs, endMs: cameraEndMs, camera: { media, sync } },
    { startMs: cameraEndMs, endMs, camera: null }
  ].filter(span => span.endMs > span.startMs)
}

function mergeCardSpans (spans) {
  const merged = []
  for (const span of spans) {
    const previous = merged.at(-1)
    if (previous && !previous.camera && !span.camera) previous.endMs = span.endMs
    else merged.push({ ...span })
  }
  return merged
}

// Boundaries are rounded on the output timeline, so rounding errors do not add up over many cuts.
function alignToFrames (spans, frameRate) {
  const frameMs = 1000 / frameRate
  const parts = spans.map(({ startMs, endMs, camera }, index) => {
    const startFrame = Math.round(startMs / frameMs)
    const endFrame = index === spans.length - 1 ? Math.ceil(endMs / frameMs - 1e-6) : Math.round(endMs / frameMs)
    const alignedStartMs = startFrame * frameMs
    return {
      startMs: alignedStartMs,
      frameCount: endFrame - startFrame,
      camera: camera && { ...camera, videoStartMs: convertAudioToVideoMs(camera.sync, alignedStartMs) }
    }
  })
  return parts.filter(part => part.frameCount > 0)
}

function chooseOutputFormat ({ video, isVertical }) {
  if (!video) return { ...getTitleCardSize(isVertical), frameRate: TITLE_CARD_FRAME_RATE, bitrateKbps: TITLE_CARD_BITRATE_KBPS }

  const { width, height } = isVertical ? chooseVerticalSize(video) : limitSize(video)
  const frameRate = video.frameRate < 23 ? 30 : clampNumber(Math.round(video.frameRate), 24, 60)
  return { width, height, frameRate, bitrateKbps: Math.ceil(width * height * frameRate * BITS_PER_PIXEL / 1000) }
}

function chooseVerticalSize (video) {
  return Math.min(video.width, video.height) >= FULL_HD_PORTRAIT.width ? FULL_HD_PORTRAIT : getTitleCardSize(true)
}

function limitSize ({ width, height }) {
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height))
  const roundToEven = pixels => Math.max(2, 2 * Math.round(pixels * scale / 2))
  return { width: roundToEven(width), height: roundToEven(height) }
}
