import { execFileSync } from 'node:child_process'
import { SAMPLE_RATE } from '../../../functions/track-id/audio-format.js'
import { synthesizeTrack } from './synthetic-track.js'

const INPUT_ARGS = ['-v', 'error', '-y', '-f', 'f32le', '-ar', String(SAMPLE_RATE), '-i', '-']

function convertTrack ({ seed, durationMs }, outputArgs) {
  return execFileSync('ffmpeg', [...INPUT_ARGS, ...outputArgs], { input: synthesizeTrack({ seed, durationMs }), maxBuffer: 2 ** 26 })
}

/** Writes a synthetic track in the format that the extension of `path` names, and returns `{ path, durationMs }`. */
export function writeTrackFile ({ path, seed, durationMs = 60000, tags = {} }) {
  const tagArgs = Object.entries(tags).flatMap(([name, value]) => ['-metadata', `${name}=${value}`])
  convertTrack({ seed, durationMs }, ['-ar', '16000', ...tagArgs, path])
  return { path, durationMs }
}

/** A synthetic track as the mu-law bytes of a request, after the ffmpeg filter chain `filter`. */
export function encodeTrack ({ seed, durationMs = 60000, filter = 'anull' }) {
  return new Uint8Array(convertTrack({ seed, durationMs }, ['-af', filter, '-ar', String(SAMPLE_RATE), '-f', 'mulaw', '-']))
}
