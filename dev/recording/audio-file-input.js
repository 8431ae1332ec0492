import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { promisify } from 'node:util'
import { BYTES_PER_FRAME, SAMPLE_RATE } from '#app/audio/format.js'
import { concatenateBytes, unpackFrames } from '#app/audio/pcm.js'
import { CHUNK_FRAMES } from '#app/recording/audio-input.js'

const CHUNK_BYTES = CHUNK_FRAMES * BYTES_PER_FRAME

// The prefix keeps FFmpeg from reading a file name as an option or a protocol.
const createFileUrl = inputPath => `file:${path.resolve(inputPath)}`

/** The format that a mixer playing this file would report. */
export async function probeFormat (inputPath) {
  const args = ['-v', 'error', '-select_streams', 'a:0', '-show_entries', 'stream=sample_rate,channels', '-of', 'json', createFileUrl(inputPath)]
  const { stdout } = await promisify(execFile)('ffprobe', args).catch(error => {
    throw new Error(`ffprobe cannot read "${inputPath}": ${error.stderr?.trim() || error.message}`)
  })
  const [stream] = JSON.parse(stdout).streams
  if (!stream) throw new Error(`"${inputPath}" has no audio stream`)
  return { sampleRate: Number(stream.sample_rate), channelCount: stream.channels }
}

/** Yields the file as AudioInput chunks, converted to 48 kHz stereo as the phone's audio library does. */
export async function * readChunks (inputPath) {
  const args = ['-v', 'error', '-i', createFileUrl(inputPath), '-map', '0:a:0', '-ar', String(SAMPLE_RATE), '-ac', '2', '-f', 's24le', '-']
  const ffmpeg = spawn('ffmpeg', args, { stdio: ['ignore', 'pipe', 'ignore'] })
  const closing = once(ffmpeg, 'close')
  try {
    let bytes = new Uint8Array(0)
    for await (const data of ffmpeg.stdout) {
      bytes = concatenateBytes(bytes, data)
      for (; bytes.length >= CHUNK_BYTES; bytes = bytes.subarray(CHUNK_BYTES)) yield unpackFrames(bytes.subarray(0, CHUNK_BYTES))
    }
    const [exitCode] = await closing
    if (exitCode !== 0) throw new Error(`ffmpeg exited with code ${exitCode} while decoding "${inputPath}"`)
    if (bytes.length > 0) yield unpackFrames(bytes)
  } finally {
    ffmpeg.kill('SIGKILL')
  }
}
