import { convertMsToFrames } from '#app/audio/format.js'
import { createManualClock } from '#dev/fakes/manual-clock.js'
import { launchDiskCore } from '#dev/fakes/node-core.js'
import { probeFormat, readChunks } from '#dev/recording/audio-file-input.js'
import { createFastRecording } from '#dev/recording/fast-recording.js'
import { describeSession, launchRecording } from '#dev/recording/node-recording.js'

export const usage = '<input.wav> <directory> [--unplug-at-ms=N] [--kill-at-ms=N]'
export const positionalCount = 2
export const options = { 'unplug-at-ms': { type: 'string' }, 'kill-at-ms': { type: 'string' } }

function parseFrameOption (values, name) {
  if (values[name] === undefined) return Infinity
  if (!/^\d+(\.\d+)?$/.test(values[name])) throw new RangeError(`--${name} must be a non-negative number, got "${values[name]}"`)
  return convertMsToFrames(Number(values[name]))
}

export async function runJob ([inputPath, directory], values) {
  const unplugFrame = parseFrameOption(values, 'unplug-at-ms')
  const killFrame = parseFrameOption(values, 'kill-at-ms')
  const mixerOptions = { mix: null, ...await probeFormat(inputPath) }
  const core = await launchDiskCore({ directory, clock: createManualClock({ timeMs: Date.now() }) })
  const services = await launchRecording({ core, mixerOptions })
  const recording = createFastRecording(services)

  const sessionId = await recording.start(readChunks(inputPath))
  let frameCount = 0
  for await (const chunk of readChunks(inputPath)) {
    frameCount += chunk.left.length
    if (frameCount > killFrame && killFrame <= unplugFrame) process.kill(process.pid, 'SIGKILL')
    if (frameCount > unplugFrame) services.audioInput.unplug()
    await recording.playChunk(chunk)
    if (frameCount > unplugFrame) break
  }
  await services.recorder.stop()
  return describeSession({ mediaStore: core.mediaStore, session: core.library.getSession(sessionId) })
}
