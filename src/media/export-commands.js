import { AAC_BITRATE_KBPS } from './export-formats.js'
import { createH264Args, formatSeconds } from './transcoder.js'

// Every path that these functions take is absolute.

// The seek lands on a keyframe at least this far before the first frame that is needed.
const SEEK_MARGIN_MS = 500
const FRAME_START_MARGIN_MS = 2

/**
 * Writes the final MP4: the WAV as AAC, the title and chapters, and optionally a video stream, which is copied.
 * `video` is `{ inputArgs, streamIndex, durationMs }`.
 */
export function createMuxArgs ({ audioPath, metadataPath, video, outputPath }) {
  return [
    '-f', 'wav', '-i', audioPath,
    '-f', 'ffmetadata', '-i', metadataPath,
    ...(video ? [...video.inputArgs, '-map', `2:${video.streamIndex}`, '-c:v', 'copy', '-t', formatSeconds(video.durationMs)] : []),
    '-map', '0:a', '-map_metadata', '1', '-map_chapters', '1',
    // FFmpeg's documentation recommends the fast coder at high bitrates.
    '-c:a', 'aac', '-aac_coder', 'fast', '-b:a', `${AAC_BITRATE_KBPS}k`,
    '-movflags', '+faststart', '-f', video ? 'mp4' : 'ipod', outputPath
  ]
}

/** The camera's stream with its timestamps moved onto the audio clock. FFmpeg adds the offset before it scales. */
export function createRetimedVideoInput ({ media, sync: { offsetMs, timeScale } }) {
  return {
    inputArgs: ['-itsoffset', formatSeconds(alignOffset(offsetMs / timeScale, media.video.frameRate)), '-itsscale', timeScale.toFixed(9), ...media.inputArgs],
    streamIndex: media.video.index
  }
}

// Players built on FFmpeg move the first whole frame to time 0 when a file starts inside a frame, up to one frame early.
// Starting just before the nearest frame instead halves the error, and gives every player the same timing.
function alignOffset (offsetMs, frameRate) {
  if (offsetMs >= 0 || !frameRate) return offsetMs
  const frameMs = 1000 / frameRate
  return Math.round(offsetMs / frameMs) * frameMs + FRAME_START_MARGIN_MS
}

export function createJoinedVideoInput ({ listPath }) {
  return { inputArgs: ['-f', 'concat', '-i', listPath], streamIndex: 0 }
}

export const getPartFileName = index => `part-${index}.mp4`

/** The concat demuxer's list. It lies beside the parts. */
export function formatPartList ({ parts, frameRate }) {
  const lines = parts.flatMap((part, index) => [`file ${getPartFileName(index)}`, `duration ${formatSeconds(part.frameCount * 1000 / frameRate)}`])
  return ['ffconcat version 1.0', ...lines, ''].join('\n')
}

export function createCameraPartArgs ({ plan, part, h264Encoder, outputPath }) {
  const { media, sync, videoStartMs } = part.camera
  const seekMs = Math.max(0, videoStartMs - SEEK_MARGIN_MS)
  const retime = `setpts=(T+(${formatSeconds(seekMs - videoStartMs)}))*${sync.timeScale.toFixed(9)}/TB`
  const crop = plan.isVertical ? ['crop=w=min(iw\\,ih*9/16):h=min(ih\\,iw*16/9)', `scale=${plan.width}:${plan.height}`] : []
  return [
    // The frames between the keyframe and the seek position are kept: one of them may still be on screen at the start.
    ...(seekMs > 0 ? ['-noaccurate_seek', '-ss', formatSeconds(seekMs)] : []), ...media.inputArgs,
    ...createPartOutputArgs({ plan, part, h264Encoder, outputPath, graphStart: `[0:${media.video.index}]${retime},`, crop })
  ]
}

export function createCardPartArgs ({ plan, part, card, audioPath, h264Encoder, outputPath }) {
  return [
    '-ss', formatSeconds(part.startMs), '-f', 'wav', '-i', audioPath, ...card.inputArgs,
    // Silence lets the waveform run to the end of the last frame.
    ...createPartOutputArgs({ plan, part, h264Encoder, outputPath, graphStart: `${card.filterGraph.replace('[0:a]', '[0:a]apad,')};[card]`, crop: [] })
  ]
}

// Every part gets the same size, rate and colour matrix, so that the parts can be joined without another encoding.
function createPartOutputArgs ({ plan, part, h264Encoder, outputPath, graphStart, crop }) {
  const { width, height, frameRate, bitrateKbps } = plan
  const filters = [
    `fps=${frameRate}:start_time=0`,
    ...crop,
    `scale=${width}:${height}:force_original_aspect_ratio=decrease:force_divisible_by=2:out_color_matrix=bt709:out_range=tv`,
    `pad=${width}:${height}:-1:-1`,
    'setsar=1',
    'tpad=stop=-1:stop_mode=clone'
  ]
  return [
    '-filter_complex', `${graphStart}${filters.join(',')}[part]`,
    '-map', '[part]', '-map_metadata', '-1', '-map_chapters', '-1', '-frames:v', String(part.frameCount),
    ...createH264Args({ h264Encoder, bitrateKbps, frameRate }), '-colorspace', 'bt709',
    '-f', 'mp4', outputPath
  ]
}

export function createRemuxArgs ({ inputPath, outputPath }) {
  return ['-f', 'mov', '-i', inputPath, '-c', 'copy', '-movflags', '+faststart', '-f', 'mp4', outputPath]
}
