import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import path from 'node:path'
import { promisify } from 'node:util'

const runProcess = promisify(execFile)
const Level = { AV_LOG_STDERR: -16, AV_LOG_INFO: 32 }
const LogRedirectionStrategy = { NEVER_PRINT_LOGS: 4 }
const STATISTICS_PATTERN = /size=\s*(\d+)[kK]i?B.*time=(\d+):(\d+):([\d.]+).*bitrate=\s*([\d.]+).*speed=\s*([\d.e+]+)/

/**
 * ffmpeg-kit-react-native 6.0.2 on the system's programs, with its habits: a failure resolves, output and log share a channel,
 * a cancellation is graceful and is lost before the start, and `writeToPipe` opens and closes the pipe each time.
 */
export function createFakeFfmpegKit ({ directory }) {
  const sessions = []
  const printedLines = []
  const state = { blockedWriteCount: 0, pipeCount: 0 }

  function createSession ({ program, args, onStatistics, strategy }) {
    const id = sessions.length + 1
    const entries = []
    const session = {
      getSessionId: () => id,
      getAllLogs: async () => entries,
      getAllLogsAsString: async () => entries.map(entry => entry.getMessage()).join(''),
      getReturnCode: async () => ({ getValue: () => session.child.exitCode ?? 255 }),
      async execute () {
        session.child = spawn(program, args)
        const addEntry = level => message => {
          entries.push({ getLevel: () => level, getMessage: () => message })
          if (strategy !== LogRedirectionStrategy.NEVER_PRINT_LOGS) printedLines.push(message)
          const match = message.match(STATISTICS_PATTERN)
          if (match) onStatistics?.(createStatistics(match))
        }
        session.child.stdout.setEncoding('utf8').on('data', addEntry(Level.AV_LOG_STDERR))
        session.child.stderr.setEncoding('utf8').on('data', addEntry(Level.AV_LOG_INFO))
        await once(session.child, 'close')
      }
    }
    sessions.push(session)
    return session
  }

  return {
    printedLines,
    state,
    Level,
    LogRedirectionStrategy,
    FFmpegSession: { create: async (args, onComplete, onLog, onStatistics, strategy) => createSession({ program: 'ffmpeg', args, onStatistics, strategy }) },
    FFprobeSession: { create: async (args, onComplete, onLog, strategy) => createSession({ program: 'ffprobe', args, strategy }) },
    FFmpegKit: { cancel: async id => { sessions[id - 1].child?.kill('SIGINT') } },
    FFmpegKitConfig: {
      setSessionHistorySize: async () => {},
      ffmpegExecute: session => session.execute(),
      ffprobeExecute: session => session.execute(),
      async registerNewFFmpegPipe () {
        const pipePath = path.join(directory, `fk_pipe_${sessions.length}`)
        await runProcess('mkfifo', [pipePath])
        state.pipeCount++
        return pipePath
      },
      async closeFFmpegPipe (pipePath) {
        fs.rmSync(pipePath, { force: true })
        state.pipeCount--
      },
      async writeToPipe (inputPath, pipePath) {
        state.blockedWriteCount++
        const [exitCode] = await once(spawn('sh', ['-c', 'cat "$0" > "$1"', inputPath, pipePath]), 'close')
        state.blockedWriteCount--
        return exitCode
      }
    }
  }
}

function createStatistics ([, kilobytes, hours, minutes, seconds, bitrateKbps, speed]) {
  return {
    getSize: () => kilobytes * 1024,
    getTime: () => ((hours * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000,
    getBitrate: () => Number(bitrateKbps),
    getSpeed: () => Number(speed)
  }
}
