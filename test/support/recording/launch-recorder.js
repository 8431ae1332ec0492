import { packFrames } from '#app/audio/pcm.js'
import { openWavSource } from '#app/audio/wav-file.js'
import { selectAlerts } from '#app/store/recording-slice.js'
import { createFakeSystem } from '#dev/fakes/fake-system.js'
import { createManualClock } from '#dev/fakes/manual-clock.js'
import { createDanceMusic } from '#dev/recording/dance-music.js'
import { launchRecording } from '#dev/recording/node-recording.js'
import { launchMemoryCore } from '../memory-core.js'

// One instance, so that its notes are synthesized once per test file.
const music = createDanceMusic({ seed: 1 })

/** The recording controllers in memory, with the input held as on Record setup, and 200 ms of signal received. */
export async function launchRecorder ({ core, mixerOptions, ...overrides } = {}) {
  const { keepAwake, haptics } = createFakeSystem()
  const launchedCore = core ?? await launchMemoryCore()
  const noticeMessages = []
  launchedCore.notices.subscribe(({ message }) => noticeMessages.push(message))
  const services = await launchRecording({ core: launchedCore, mixerOptions: { mix: music, deck: music, ...mixerOptions }, keepAwake, haptics, ...overrides })
  const releaseInput = services.inputMonitor.hold()
  await services.clock.advance(200)

  return { ...services, noticeMessages, releaseInput, select: selectValue => selectValue(services.store.getState()) }
}

/** `launchRecorder` with a recording running. */
export async function launchAndRecord (options) {
  const services = await launchRecorder(options)
  const sessionId = await services.recorder.start()
  return { ...services, sessionId, getSession: () => services.library.getSession(sessionId), getAlerts: () => services.select(selectAlerts) }
}

/** A launch on the same stored data. The earlier services never run again, because their clock stops. */
export async function relaunch ({ deviceStorage, mediaStore, clock }, overrides) {
  const core = await launchMemoryCore({ deviceStorage, mediaStore, clock: createManualClock({ timeMs: clock.getTimeMs() }) })
  return launchRecorder({ core, ...overrides })
}

export async function readRecordedBytes ({ mediaStore }, session) {
  const source = await openWavSource({ mediaStore, path: session.audioPath })
  return source.readFrames(0, source.frameCount)
}

/** What the simulated mixer plays from the moment that `launchAndRecord` starts. */
export function renderExpectedBytes (frameCount) {
  const { left, right } = music.renderFrames(9600, frameCount)
  return packFrames(left, right)
}
