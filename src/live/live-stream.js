import { createId } from '#app/common/create-id.js'
import { UserError } from '#app/common/errors.js'
import { formatDateTime } from '#app/common/format.js'
import { destinationChosen, liveStatusChanged, selectLiveStatus } from '#app/store/live-slice.js'
import { selectIsOnline } from '#app/store/network-slice.js'
import { createBroadcast } from './broadcast.js'

// A set can be continued days later from its Session, and must not go live unasked then.
const MAX_RESUME_GAP_MS = 15 * 60e3

export const getLiveSubtitle = timeMs => `Live · ${formatDateTime(timeMs)}`

const isUnfinished = record => record.state === 'setup' || record.state === 'live'

/**
 * Streams the recording while the stream is on. It turns itself off when the recording ends, so no set goes out by accident,
 * and on again only for the next part of a set that was interrupted while it was live.
 */
export function createLiveStream ({ store, clock, library, notices, recorder, liveOutput }) {
  let destination = null
  let sessionId = null
  let run = null
  let previousStream = null
  let unsubscribe = null

  // A failed save must not disturb the stream or the recording, and the library repeats it with the next one.
  const updateRecords = (sessionId, changeRecords) => library.updateSession(sessionId, session => changeRecords(session.liveStreams)).catch(() => {})
  const updateRecord = (run, changes) => updateRecords(run.sessionId, records => Object.assign(records.find(({ id }) => id === run.id), changes))

  function handleStatus (statusRun, status) {
    if (statusRun !== run) return
    store.dispatch(liveStatusChanged(status))
    run.bitrateKbps = status.bitrateKbps || run.bitrateKbps
    if (status.phase === 'live' && !run.hasStarted) {
      run.hasStarted = true
      updateRecord(run, { state: 'live', startedAt: clock.getTimeMs() })
    }
    if (status.phase === 'failed') {
      const problem = run.hasStarted ? 'The live stream stopped.' : 'The stream could not start. Check its address and key.'
      stopRun({ state: 'failed', shouldFlush: false })
      notices.emit({ tone: 'error', message: `${problem} Your set is still recording.` })
    }
  }

  async function openEncoder (newRun, ingest) {
    const { title, createdAt } = library.getSession(newRun.sessionId)
    const onStatus = status => handleStatus(newRun, status)
    try {
      newRun.encoder = await liveOutput.open({ title, subtitle: getLiveSubtitle(createdAt) })
      newRun.broadcast = createBroadcast({ encoder: newRun.encoder, ingest, clock, onStatus })
    } catch {
      onStatus({ phase: 'failed', retryCount: 0, bitrateKbps: 0, isSlow: false })
    }
  }

  function startRun () {
    const id = createId()
    run = { id, sessionId, bitrateKbps: 0, hasStarted: false, encoder: null, broadcast: null }
    updateRecords(sessionId, records => records.push({ id, sessionId, state: 'setup', startedAt: null, bitrateKbps: 0 }))
    store.dispatch(liveStatusChanged({ phase: 'connecting', retryCount: 0, bitrateKbps: 0, isSlow: false }))
    run.opened = openEncoder(run, destination.ingest)
  }

  async function stopRun ({ state, shouldFlush }) {
    const stoppedRun = run
    if (!stoppedRun) return
    run = null
    const saved = updateRecord(stoppedRun, { state, bitrateKbps: stoppedRun.bitrateKbps })
    await stoppedRun.opened
    await stoppedRun.broadcast?.stop({ shouldFlush })
    // The next launch removes a temporary directory that remains.
    await stoppedRun.encoder?.close().catch(() => {})
    await saved
  }

  function setDestination (nextDestination) {
    destination = nextDestination
    store.dispatch(destinationChosen(destination?.name ?? null))
  }

  /** Streams to `nextDestination`: at once during a recording, otherwise from the start of the next one. */
  function turnOn (nextDestination) {
    if (!selectIsOnline(store.getState())) throw new UserError('Needs internet. Connect and try again.', { code: 'offline' })
    if (run) return
    setDestination(nextDestination)
    if (sessionId) startRun()
  }

  function turnOff ({ shouldFlush = false } = {}) {
    setDestination(null)
    return stopRun({ state: 'ended', shouldFlush })
  }

  /** Starts the stream, and the recording when none is running. The input must be held. */
  async function goLive (nextDestination) {
    turnOn(nextDestination)
    if (sessionId) return
    try {
      await recorder.start()
    } catch (error) {
      await turnOff()
      throw error
    }
  }

  function retry () {
    if (selectLiveStatus(store.getState())?.phase === 'failed') turnOn(destination)
  }

  function handleRecordingStart (session) {
    const isResumable = previousStream !== null && previousStream.sessionId === session.previousSessionId &&
      clock.getTimeMs() - previousStream.endedAt <= MAX_RESUME_GAP_MS
    if (!destination && isResumable) setDestination(previousStream.destination)
    sessionId = session.id
    if (destination) startRun()
  }

  function handleRecordingEnd () {
    previousStream = run && { sessionId, destination, endedAt: clock.getTimeMs() }
    sessionId = null
    turnOff({ shouldFlush: true })
  }

  function handleRecorderEvent (event) {
    if (event.type === 'audio') run?.broadcast?.addAudio(event.bytes)
    if (event.type === 'started') handleRecordingStart(library.getSession(event.sessionId))
    if (event.type === 'ended') handleRecordingEnd()
  }

  async function activate () {
    unsubscribe = recorder.events.subscribe(handleRecorderEvent)
    // The app was killed during these streams.
    for (const session of Object.values(library.getSessionsById()).filter(({ liveStreams }) => liveStreams.some(isUnfinished))) {
      await updateRecords(session.id, records => records.filter(isUnfinished).forEach(record => { record.state = 'failed' }))
    }
  }

  async function dispose () {
    unsubscribe?.()
    await turnOff()
  }

  return { activate, dispose, turnOn, turnOff, goLive, retry }
}
