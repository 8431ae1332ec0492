import { createId } from '#app/common/create-id.js'
import { TEMPORARY_ROOT } from '#app/files/temporary-files.js'
import { LIVE_INPUT_ARGS, PCM_FORMAT_ARGS } from '#app/media/transcoder.js'

const INPUT_TIMEOUT_MICROSECONDS = 5e6
const NO_BYTES = new Uint8Array(0)

/**
 * A PcmStream through one of FFmpegKit's named pipes.
 *
 * `writeToPipe` copies one file and then closes the pipe, which FFmpeg would take for the end of its input.
 * `-follow` makes it wait for the next write instead, so the input ends only when it times out.
 */
export function startPipeStream ({ args, signal, onProgress, FFmpegKitConfig, mediaStore, runCommand }) {
  const chunkPath = `${TEMPORARY_ROOT}/${createId()}.pcm`
  const pipeCreated = FFmpegKitConfig.registerNewFFmpegPipe()
  let isAccepting = true
  let pendingWriteCount = 0
  let writesSettled = Promise.resolve()

  const createInputArgs = pipePath => [
    '-follow', '1', '-rw_timeout', String(INPUT_TIMEOUT_MICROSECONDS), ...LIVE_INPUT_ARGS, ...PCM_FORMAT_ARGS, '-i', pipePath
  ]

  async function copyToPipe (bytes) {
    await mediaStore.remove(chunkPath)
    await mediaStore.write(chunkPath, 0, bytes)
    await FFmpegKitConfig.writeToPipe(mediaStore.getAbsolutePath(chunkPath), await pipeCreated)
  }

  // After a failed write the stream could resume inside a frame, so it takes no more input and times out.
  function enqueueWrite (bytes) {
    pendingWriteCount++
    writesSettled = writesSettled
      .then(() => copyToPipe(bytes))
      .catch(() => { isAccepting = false })
      .then(() => { pendingWriteCount-- })
    return writesSettled
  }

  /** Opening a pipe blocks a native thread until the other end opens too, so a second command takes any write that is left. */
  async function releasePipe (pipePath) {
    if (pendingWriteCount > 0) {
      await Promise.allSettled([runCommand({ args: [...createInputArgs(pipePath), '-f', 'null', '-'] }), enqueueWrite(NO_BYTES)])
    }
    await Promise.allSettled([FFmpegKitConfig.closeFFmpegPipe(pipePath), mediaStore.remove(chunkPath)])
  }

  async function runStream () {
    const pipePath = await pipeCreated
    try {
      return await runCommand({ args: [...createInputArgs(pipePath), ...args], signal, onProgress })
    } finally {
      isAccepting = false
      releasePipe(pipePath)
    }
  }

  // The empty write lets FFmpeg open the pipe, so that it can time out even if no audio ever comes.
  enqueueWrite(NO_BYTES)
  return {
    write: async bytes => { if (isAccepting && !signal?.aborted) await enqueueWrite(bytes) },
    end: () => { isAccepting = false },
    finished: runStream()
  }
}
