import { createAudioFileWriter } from '#app/analysis/audio-file-writer.js'
import { waitForDelay } from '#app/common/clock.js'
import { createEmitter } from '#app/common/emitter.js'
import { UserError } from '#app/common/errors.js'
import { createObservable } from '#app/common/observable.js'
import { captureEnded, endingAcknowledged, interruptionFound, recordingEnded, recordingStarted, selectInput } from '#app/store/recording-slice.js'
import { selectSettings } from '#app/store/settings-slice.js'
import { selectTasks } from '#app/store/tasks-slice.js'
import { callIsolated } from './call-isolated.js'
import { startCapture } from './capture.js'
import { closeSession, createDefaultTitle, createNextPartTitle, describeLength } from './recorded-session.js'
import { assertCanStart, selectStartBlocker } from './start-blocker.js'

const NO_PROGRESS = { elapsedMs: 0, savedMs: 0 }
const SIGNAL_WAIT_STEP_MS = 100
const SIGNAL_WAIT_TIMEOUT_MS = 2000

/** Starts and ends recordings, and keeps each one's Session record true to its audio file. */
export function createRecorder ({ store, clock, mediaStore, library, tasks, notices, player, inputMonitor, spaceEstimator, keepAwake, haptics, backgroundService }) {
  const events = createEmitter()
  const progress = createObservable(NO_PROGRESS)
  let startingPromise = null
  let recording = null

  /** The file comes first, so that a record in the `recording` state always has a WAV. */
  async function createSession (previousSession) {
    const { id, directory, audioPath } = library.allocateSession()
    const createdAt = clock.getTimeMs()
    const { device } = selectInput(store.getState())
    try {
      const writer = createAudioFileWriter({ mediaStore, audioPath })
      await writer.updateHeader()
      const session = await library.addSession({
        id,
        audioPath,
        createdAt,
        title: previousSession ? createNextPartTitle(previousSession.title) : createDefaultTitle(createdAt),
        source: 'recorded',
        state: 'recording',
        deviceName: device.name,
        mixerModelId: selectSettings(store.getState()).mixerModelId,
        previousSessionId: previousSession?.id ?? null
      })
      return { session, writer }
    } catch (cause) {
      // Launch recovery removes the empty file if this removal fails too.
      await mediaStore.remove(directory).catch(() => {})
      throw new UserError('The recording could not start. Free up some space and try again.', { code: 'start-failed', cause })
    }
  }

  /** A render or an import can be repeated and a set cannot, so their temporary files go first when space runs out. */
  async function cancelTasks () {
    const runningTasks = selectTasks(store.getState())
    if (runningTasks.length === 0) return
    notices.emit({ tone: 'error', message: 'Space is running out. Other work was cancelled to protect the recording.' })
    await Promise.all(runningTasks.map(task => tasks.cancel(task.id)))
  }

  async function beginRecording (previousSession) {
    await spaceEstimator.measureRemainingMs()
    assertCanStart(store.getState())

    let earlyLossReason = null
    const unsubscribe = inputMonitor.losses.subscribe(reason => { earlyLossReason = reason })
    const { session, writer } = await createSession(previousSession).finally(unsubscribe)
    const sessionId = session.id

    progress.set(NO_PROGRESS)
    store.dispatch(recordingStarted(sessionId))
    const capture = startCapture({
      store,
      clock,
      inputMonitor,
      spaceEstimator,
      writer,
      reclaimSpace: cancelTasks,
      onAudio: audio => events.emit({ type: 'audio', sessionId, ...audio }),
      onProgress: progress.set,
      onAlert: () => haptics.trigger('notificationWarning'),
      onEnd: reason => { if (recording?.sessionId === sessionId) endRecording(reason) }
    })
    recording = { sessionId, writer, capture, releaseInput: inputMonitor.hold(), endingPromise: null }
    keepAwake.activate()
    backgroundService.start({ title: session.title }).catch(() => {
      notices.emit({ tone: 'error', message: 'Keep Boothtape on screen: this phone may stop the recording in the background.' })
    })
    events.emit({ type: 'started', sessionId })
    if (earlyLossReason) await endRecording(earlyLossReason)
    return sessionId
  }

  /** An input that no page was holding needs time to open and deliver a signal. */
  async function beginAfterSignal (previousSession) {
    await player.pause()
    await inputMonitor.refresh()
    const isWarmingUp = () => ['opening', 'no-signal', 'input-unavailable'].includes(selectStartBlocker(store.getState()))
    for (let waitedMs = 0; waitedMs < SIGNAL_WAIT_TIMEOUT_MS && isWarmingUp(); waitedMs += SIGNAL_WAIT_STEP_MS) {
      await waitForDelay({ clock, delayMs: SIGNAL_WAIT_STEP_MS })
    }
    return beginRecording(previousSession)
  }

  /** The page's own hold ends when the user locks the phone or leaves right after tapping Start. */
  async function beginWithInputHeld (begin) {
    const releaseInput = inputMonitor.hold()
    try {
      return await begin()
    } finally {
      releaseInput()
    }
  }

  /** A second tap on Start joins the first. */
  async function startOnce (begin) {
    if (recording) throw new UserError('A recording is already running.', { code: 'already-recording' })
    startingPromise ??= beginWithInputHeld(begin).finally(() => { startingPromise = null })
    return startingPromise
  }

  async function finishRecording ({ sessionId, writer, capture, releaseInput }, requestedReason) {
    const drainingPromise = capture.finish()
    store.dispatch(captureEnded())
    const endReason = await drainingPromise ? requestedReason : 'write-failed'
    const audioFields = await writer.finish().catch(() => ({ ...describeLength(writer.frameCount), isRepairPending: true }))
    // If this save fails, the library repeats it with its next one; failing that, launch recovery ends the Session.
    await library.updateSession(sessionId, draft => closeSession(draft, { endReason, audioFields })).catch(() => {})

    recording = null
    store.dispatch(recordingEnded())
    releaseInput()
    keepAwake.deactivate()
    backgroundService.stop().catch(() => {})
    haptics.trigger(endReason === 'stopped' ? 'notificationSuccess' : 'notificationError')
    events.emit({ type: 'ended', sessionId, state: library.getSession(sessionId).state })
    return sessionId
  }

  function endRecording (reason) {
    recording.endingPromise ??= finishRecording(recording, reason)
    return recording.endingPromise
  }

  /** Resolves to the id of the Session once its record is final, or to null when nothing was being recorded. */
  async function stop () {
    const stoppingRecording = recording
    if (!stoppingRecording) return null
    await inputMonitor.flush()
    return stoppingRecording.endingPromise ?? endRecording('stopped')
  }

  return {
    /** `{ elapsedMs, savedMs }`: the audio received, and the audio on disk. */
    progress,
    /**
     * `{ type: 'started', sessionId }`, `{ type: 'audio', sessionId, bytes, startFrame, monotonicMs }` and
     * `{ type: 'ended', sessionId, state }`. A listener must not change `bytes`.
     */
    events: { subscribe: listener => events.subscribe(event => callIsolated(listener, event)) },
    /** Resolves to the id of the new Session. The input must be held. Rejects with the start blocker as a UserError. */
    start: () => startOnce(() => beginRecording(null)),
    /** Starts the next part of a set that ended early. */
    continueSession: sessionId => startOnce(() => beginAfterSignal(library.getSession(sessionId))),
    stop,
    /** Presents a Session that a kill cut short as if it had ended just now. */
    reportInterruption ({ id, durationMs }) {
      progress.set({ elapsedMs: durationMs, savedMs: durationMs })
      store.dispatch(interruptionFound(id))
    },
    acknowledgeEnding: () => { store.dispatch(endingAcknowledged()) },
    getWaveform: barCount => recording?.writer.getWaveform(barCount) ?? null,
    getIntegratedLufs: () => recording?.writer.getIntegratedLufs() ?? null,
    setExtraBytesPerSecond: spaceEstimator.setExtraBytesPerSecond,
    async dispose () {
      await startingPromise?.catch(() => {})
      await stop()
    }
  }
}
