import { spawn } from 'node:child_process'
import { STREAM_KEY, getRtmpUrl } from './rtmp-address.js'

const RESTART_DELAY_MS = 500

/** Receives one RTMP stream into the FLV file at `outputPath`. `opened` resolves when FFmpeg opens the port, and `ended` when it has exited. */
export function receiveRtmpStream ({ port, outputPath }) {
  const receiver = spawn('ffmpeg', [
    '-nostdin', '-loglevel', 'debug', '-listen', '1', '-analyzeduration', '500000', '-f', 'flv', '-i', `${getRtmpUrl(port)}/${STREAM_KEY}`,
    '-c', 'copy', '-flush_packets', '1', '-y', '-f', 'flv', outputPath
  ], { stdio: ['ignore', 'ignore', 'pipe'] })
  const ended = new Promise(resolve => receiver.on('close', resolve).on('error', resolve))
  const opened = new Promise(resolve => receiver.stderr.on('data', text => { if (text.includes('for reading')) resolve() }))

  return {
    opened,
    ended,
    async kill () {
      receiver.kill('SIGKILL')
      await ended
    }
  }
}

/** Receives one stream after another. `outputPath` holds the latest. */
export function startRtmpReceiver ({ port, outputPath }) {
  let isStopped = false
  let receiver

  function listen () {
    if (isStopped) return
    receiver = receiveRtmpStream({ port, outputPath })
    receiver.ended.then(() => setTimeout(listen, RESTART_DELAY_MS).unref())
  }

  listen()
  return {
    async stop () {
      isStopped = true
      await receiver.kill()
    }
  }
}
