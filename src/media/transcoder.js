import { CHANNEL_COUNT, SAMPLE_RATE } from '#app/audio/format.js'

/**
 * FFmpeg. Arguments are an array of strings that no shell sees, and paths come from `mediaStore.getAbsolutePath`.
 * The Transcoder adds the global options (overwriting, logging). Never pass `-loglevel`: on the phone it applies to
 * every running command. The phone has FFmpeg 6.0 under the LGPL, so no libx264, MP3 encoder, drawtext or GPL filter.
 *
 * A command rejects with TranscoderError when FFmpeg fails. Aborting `signal` stops FFmpeg, and the command then
 * rejects with CancelledError, after FFmpeg has closed its files.
 *
 * @typedef {object} Transcoder
 * @property {string} h264Encoder The value for `-c:v`.
 * @property {(command: Command) => Promise<{ log: string }>} runCommand `log` is the end of FFmpeg's log.
 * @property {(command: { args: string[] }) => Promise<object>} probe Runs ffprobe and parses its JSON output.
 * @property {(command: Command) => PcmStream} startStream
 *   Runs a command whose input 0 is the PCM passed to `write`. `args` holds any further inputs, then the output.
 *
 * @typedef {{ args: string[], signal?: AbortSignal, onProgress?: (statistics: Statistics) => void }} Command
 *
 * @typedef {object} Statistics Reported about twice a second while FFmpeg produces output.
 * @property {number} timeMs Duration of the output so far.
 * @property {number} sizeBytes Size of the output so far.
 * @property {number} bitrateKbps Average since the start.
 * @property {number} speed Output duration divided by elapsed time, since the start.
 *
 * @typedef {object} PcmStream
 * @property {(bytes: Uint8Array) => Promise<void>} write
 *   Takes s24le stereo frames, and resolves when FFmpeg has accepted them. That is the back-pressure: await each write,
 *   keep what arrives meanwhile, and pass it as one chunk. It never rejects; once the command has ended it discards `bytes`.
 * @property {() => void} end Ends the input. FFmpeg flushes the output, and `finished` resolves.
 * @property {Promise<{ log: string }>} finished
 *   Settles as `runCommand` does. On the phone, 5 s without input also ends the command.
 */

export const PCM_FORMAT_ARGS = ['-f', 's24le', '-ar', String(SAMPLE_RATE), '-ac', String(CHANNEL_COUNT)]

/** Without these limits FFmpeg reads 5 s of a live input before it starts. */
export const LIVE_INPUT_ARGS = ['-probesize', '32', '-analyzeduration', '1']

export const MAX_LOG_LENGTH = 16384

/** `log` can contain an output address with its stream key, so it is kept out of `message`. */
export class TranscoderError extends Error {
  constructor ({ exitCode, log }) {
    super(`FFmpeg failed with exit code ${exitCode}`)
    this.name = 'TranscoderError'
    this.exitCode = exitCode
    this.log = log
  }
}

/** A duration in the seconds that FFmpeg's options take, never in exponent notation. */
export function formatSeconds (durationMs) {
  return (durationMs / 1000).toFixed(6)
}

/** Hardware encoders take a bitrate but no preset or quality factor, and NV12 is the pixel format that all accept. */
export function createH264Args ({ h264Encoder, bitrateKbps, frameRate }) {
  return ['-c:v', h264Encoder, '-b:v', `${bitrateKbps}k`, '-pix_fmt', 'nv12', '-r', String(frameRate), '-g', String(2 * frameRate)]
}
