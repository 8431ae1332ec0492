import { SAMPLE_RATE } from '#app/audio/format.js'
import { formatSeconds } from './transcoder.js'

export const MAX_IMPORT_HOURS = 12
export const MAX_IMPORT_MS = MAX_IMPORT_HOURS * 3600 * 1000

/**
 * Decodes the audio track of `media` (a MediaInfo) to a 48 kHz, 24-bit stereo WAV.
 * Integer samples at 48 kHz are only rearranged, so up to 24 bits stay exact. Anything else passes through floating point,
 * where a lossy decoder or the resampler can exceed full scale: FFmpeg then logs the peak, after `gainDb`.
 */
export function createDecodeArgs ({ media, gainDb = 0, outputPath }) {
  const { index, channelCount, sampleRate, isFloat } = media.audio
  const filters = [
    `pan=stereo|c0=c0|c1=${channelCount > 1 ? 'c1' : 'c0'}`,
    // Silence fills a late start and any gap in the timestamps, so that the sound stays on the picture's clock.
    ...(media.video ? ['aresample=async=1:first_pts=0'] : [])
  ]
  if (isFloat || sampleRate !== SAMPLE_RATE) {
    filters.push(
      `aresample=osr=${SAMPLE_RATE}:osf=flt`,
      ...(gainDb === 0 ? [] : [`volume=${gainDb.toFixed(4)}dB`]),
      'astats=measure_perchannel=none:measure_overall=Peak_level+Number_of_NaNs'
    )
  }
  return [
    ...media.inputArgs,
    '-map', `0:${index}`, '-map_metadata', '-1', '-map_chapters', '-1',
    '-af', filters.join(','),
    // A header can understate the duration. One more second is enough to detect that.
    '-t', formatSeconds(MAX_IMPORT_MS + 1000),
    '-c:a', 'pcm_s24le', '-rf64', 'auto', '-f', 'wav', outputPath
  ]
}

/** The highest sample peak in the log of a decode command, in dBFS. A file that changes format logs several. */
export function parsePeakDb (log) {
  const peaks = [...log.matchAll(/Peak level dB: (inf|-?\d+\.\d+)/g)].map(([, value]) => value === 'inf' ? Infinity : Number(value))
  return Math.max(-Infinity, ...peaks)
}

/** Whether the log of a decode command reports samples that are not numbers. They would be written at full scale. */
export function hasNanSamples (log) {
  return [...log.matchAll(/Number of NaNs: ([\d.]+)/g)].some(([, count]) => Number(count) > 0)
}

/** FFmpeg skips a packet that it cannot decode and still exits with 0. The wording depends on its version. */
export function countDecodeErrors (log) {
  const matches = [...log.matchAll(/(?:Error while decoding|Decoding error|Error submitting packet).*(?:\s+Last message repeated (\d+))?/g)]
  return matches.reduce((count, [, repeatCount = 0]) => count + 1 + Number(repeatCount), 0)
}
