import { CancelledError, throwIfCancelled } from '#app/common/errors.js'
import { MAX_LOG_LENGTH, TranscoderError } from '#app/media/transcoder.js'
import { startPipeStream } from './pipe-stream.js'

const GLOBAL_ARGS = ['-hide_banner', '-nostdin', '-y']
// FFmpegKit forgets all but its latest sessions, even running ones, and a live stream outlasts many other commands.
const SESSION_HISTORY_SIZE = 500
const STATISTICS_LINE = /^(frame|size)=.*[\r\n]*/gm

/** A Transcoder on ffmpeg-kit-react-native, passed as `ffmpegKit`. */
export function createFfmpegKitTranscoder ({ ffmpegKit, mediaStore, platform }) {
  const { FFmpegKit, FFmpegKitConfig, FFmpegSession, FFprobeSession, Level, LogRedirectionStrategy } = ffmpegKit
  // By default every line goes to the console, and a line can hold a stream key.
  const { NEVER_PRINT_LOGS } = LogRedirectionStrategy

  async function assertSuccess (session, log) {
    const exitCode = (await session.getReturnCode())?.getValue() ?? null
    if (exitCode !== 0) throw new TranscoderError({ exitCode, log })
  }

  async function runCommand ({ args, signal, onProgress }) {
    const cancelSession = () => FFmpegKit.cancel(session.getSessionId())

    function handleStatistics (statistics) {
      // A cancellation that arrives before the native thread has started is lost.
      if (signal?.aborted) return cancelSession()
      onProgress?.({
        timeMs: Math.max(0, statistics.getTime()),
        sizeBytes: statistics.getSize(),
        bitrateKbps: Math.max(0, statistics.getBitrate()),
        speed: Math.max(0, statistics.getSpeed())
      })
    }

    await FFmpegKitConfig.setSessionHistorySize(SESSION_HISTORY_SIZE)
    const session = await FFmpegSession.create([...GLOBAL_ARGS, ...args], undefined, undefined, handleStatistics, NEVER_PRINT_LOGS)
    throwIfCancelled(signal)
    signal?.addEventListener('abort', cancelSession)
    try {
      await FFmpegKitConfig.ffmpegExecute(session)
    } finally {
      signal?.removeEventListener('abort', cancelSession)
    }
    if (signal?.aborted) throw new CancelledError()

    const log = (await session.getAllLogsAsString()).replace(STATISTICS_LINE, '').slice(-MAX_LOG_LENGTH)
    await assertSuccess(session, log)
    return { log }
  }

  // FFmpegKit sends ffprobe's output and its log through one channel. Only the level tells them apart.
  async function probe ({ args }) {
    const session = await FFprobeSession.create(['-hide_banner', '-print_format', 'json', ...args], undefined, undefined, NEVER_PRINT_LOGS)
    await FFmpegKitConfig.ffprobeExecute(session)
    const entries = await session.getAllLogs()
    const joinEntries = isOutput => entries.filter(entry => (entry.getLevel() === Level.AV_LOG_STDERR) === isOutput).map(entry => entry.getMessage()).join('')
    await assertSuccess(session, joinEntries(false).slice(-MAX_LOG_LENGTH))
    return JSON.parse(joinEntries(true))
  }

  return {
    h264Encoder: platform === 'ios' ? 'h264_videotoolbox' : 'h264_mediacodec',
    runCommand,
    probe,
    startStream: command => startPipeStream({ ...command, FFmpegKitConfig, mediaStore, runCommand })
  }
}
