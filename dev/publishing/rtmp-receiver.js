import { spawn } from 'node:child_process'

export const STREAM_KEY = 'local-stream-key'

const RESTART_DELAY_MS = 500

export const getRtmpUrl = port => `rtmp://127.0.0.1:${port}/live`

/** Receives one RTMP stream into the FLV file at `outputPath`. `ended` resolves when FFmpeg has exited. */
export function receiveRtmpStream ({ port, outputPath }) {
  const receiver = spawn('ffmpeg', [
    '-nostdin', '-listen', '1', '-analyzeduration', '500000', '-f', 'flv', '-i', `${getRtmpUrl(port)}/${STREAM_KEY}`,
    '-c', 'copy', '-flush_packets', '1', '-y', '-f', 'flv', outputPath
  ], { stdio: 'ignore' })
  const ended = new Promise(resolve => receiver.on('close', resolve).on('error', resolve))

  return {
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
