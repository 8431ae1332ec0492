import { spawn } from 'node:child_process'
import readline from 'node:readline'
import { text } from 'node:stream/consumers'
import { CancelledError } from '#app/common/errors.js'
import { LIVE_INPUT_ARGS, MAX_LOG_LENGTH, PCM_FORMAT_ARGS, TranscoderError } from '#app/media/transcoder.js'

const GLOBAL_ARGS = ['-hide_banner', '-nostdin', '-nostats', '-y', '-progress', 'pipe:1']

/** A Transcoder on the computer's own `ffmpeg` and `ffprobe`. */
export function createSystemTranscoder () {
  return {
    h264Encoder: 'libx264',

    runCommand: command => startFfmpeg(command).finished,

    async probe ({ args }) {
      const child = spawn('ffprobe', ['-hide_banner', '-print_format', 'json', ...args])
      const [output] = await Promise.all([text(child.stdout), waitForExit({ child })])
      return JSON.parse(output)
    },

    startStream ({ args, signal, onProgress }) {
      const { child, finished } = startFfmpeg({ args: [...LIVE_INPUT_ARGS, ...PCM_FORMAT_ARGS, '-i', 'pipe:0', ...args], signal, onProgress })
      // A write fails with EPIPE once FFmpeg has exited, and `finished` reports the exit.
      child.stdin.on('error', () => {})
      return {
        write: bytes => new Promise(resolve => child.stdin.write(bytes, () => resolve())),
        end: () => { child.stdin.end() },
        finished
      }
    }
  }
}

function startFfmpeg ({ args, signal, onProgress }) {
  const child = spawn('ffmpeg', [...GLOBAL_ARGS, ...args])
  const fields = {}
  readline.createInterface({ input: child.stdout }).on('line', line => {
    const [name, value] = line.split('=')
    fields[name] = Math.max(0, parseFloat(value) || 0)
    if (name !== 'progress') return
    onProgress?.({ timeMs: fields.out_time_us / 1000, sizeBytes: fields.total_size, bitrateKbps: fields.bitrate, speed: fields.speed })
  })
  return { child, finished: waitForExit({ child, signal }) }
}

function waitForExit ({ child, signal }) {
  // FFmpeg defers SIGTERM while it waits for a pipe or a socket.
  const killChild = () => child.kill('SIGKILL')
  if (signal?.aborted) killChild()
  signal?.addEventListener('abort', killChild)

  let log = ''
  child.stderr.setEncoding('utf8').on('data', chunk => { log = (log + chunk).slice(-MAX_LOG_LENGTH) })

  return new Promise((resolve, reject) => {
    child.on('error', reject)
    child.on('close', exitCode => {
      signal?.removeEventListener('abort', killChild)
      if (signal?.aborted) reject(new CancelledError())
      else if (exitCode === 0) resolve({ log })
      else reject(new TranscoderError({ exitCode, log }))
    })
  })
}
