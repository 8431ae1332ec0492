// Independent measurements of the app's files, by the system's ffmpeg and ffprobe.
import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

const runProcess = promisify(execFile)
const MAX_OUTPUT_BYTES = 2 ** 30

export const WAV_OUTPUT_ARGS = ['-ar', '48000', '-ac', '2', '-c:a', 'pcm_s24le']

/** Resolves to `{ stdout: Buffer, stderr: string }`. */
export async function runFfmpeg (args) {
  const commonArgs = ['-hide_banner', '-nostdin', '-nostats', '-y', '-threads', '1', '-filter_threads', '1']
  const { stdout, stderr } = await runProcess('ffmpeg', [...commonArgs, ...args], { encoding: 'buffer', maxBuffer: MAX_OUTPUT_BYTES })
  return { stdout, stderr: stderr.toString() }
}

/** ffprobe's `{ format, streams }`. */
export async function probeMedia (filePath) {
  const { stdout } = await runProcess('ffprobe', ['-v', 'error', '-show_format', '-show_streams', '-of', 'json', filePath])
  return JSON.parse(stdout)
}

/** The first audio stream. `frameCount` is exact for PCM. */
export async function probeAudio (filePath) {
  const { streams } = await probeMedia(filePath)
  const stream = streams.find(stream => stream.codec_type === 'audio')
  return {
    codecName: stream.codec_name,
    sampleRate: Number(stream.sample_rate),
    channelCount: stream.channels,
    frameCount: stream.duration_ts,
    durationMs: Math.round(stream.duration * 1000)
  }
}

/** The audio as 48 kHz s24le stereo bytes. */
export async function decodeAudio (filePath) {
  const { stdout } = await runFfmpeg(['-i', filePath, '-vn', ...WAV_OUTPUT_ARGS, '-f', 's24le', '-'])
  return new Uint8Array(stdout)
}

/** Writes a WAV in the app's format. `filter` is an optional ffmpeg audio filter chain. */
export async function convertToWav ({ inputPath, outputPath, filter = 'anull' }) {
  await runFfmpeg(['-i', inputPath, '-vn', '-af', filter, ...WAV_OUTPUT_ARGS, outputPath])
}

/** `{ integratedLufs, truePeakDb, lra }` from the ebur128 filter. */
export async function measureLoudness (filePath) {
  const filter = 'ebur128=peak=true:metadata=1:framelog=verbose,ametadata=mode=print:file=-'
  const { stdout, stderr } = await runFfmpeg(['-i', filePath, '-vn', '-af', filter, '-f', 'null', '-'])
  // The summary has one decimal and the metadata three, but only the summary covers the last partial 100 ms.
  const readMetadata = key => Number(stdout.toString().split(`lavfi.r128.${key}=`).at(-1).split('\n')[0])
  const summaryPeakDb = Number(/Peak:\s+(\S+) dBFS/.exec(stderr)[1].replace('inf', 'Infinity'))
  const metadataPeakDb = 20 * Math.log10(readMetadata('true_peak'))
  return {
    integratedLufs: readMetadata('I'),
    truePeakDb: Math.abs(metadataPeakDb - summaryPeakDb) < 0.06 ? metadataPeakDb : summaryPeakDb,
    lra: readMetadata('LRA')
  }
}
