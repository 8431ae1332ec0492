import pLimit from 'p-limit'
import { createEmitter } from '#app/common/emitter.js'
import { createObservable } from '#app/common/observable.js'
import { selectPlayer } from '#app/store/player-slice.js'
import { inputChanged, selectInput, selectIsRecording } from '#app/store/recording-slice.js'
import { selectSettings } from '#app/store/settings-slice.js'
import { getFirstChannel } from './device-settings.js'
import { openInputStream } from './input-stream.js'
import { measureChunkLevels } from './levels.js'
import { SILENT_READINGS, createLevelHistory } from './meter-readings.js'

const POLL_INTERVAL_MS = 500

/**
 * Owns the AudioInput, and keeps it open while anything holds it: Record setup, the routing check or a recording.
 * It finds a device when one is plugged in, and gives the audio session up to playback outside a recording.
 */
export function createInputMonitor ({ store, clock, audioInput }) {
  const runSerially = pLimit(1)
  const readings = createObservable(SILENT_READINGS)
  const chunks = createEmitter()
  const losses = createEmitter()
  const holders = new Set()
  let levelHistory = createLevelHistory()
  let stream = null
  let isSuspended = false
  let cancelPoll = null

  const getInput = () => selectInput(store.getState())
  const getSettings = () => selectSettings(store.getState())

  function publishInput (changes) {
    const input = getInput()
    const isChanged = Object.keys(changes).some(key => JSON.stringify(changes[key]) !== JSON.stringify(input[key]))
    if (isChanged) store.dispatch(inputChanged(changes))
  }

  function publishSilence (changes) {
    levelHistory = createLevelHistory()
    readings.set(SILENT_READINGS)
    publishInput({ signal: null, ...changes })
  }

  function publishReadings (changes) {
    readings.set(levelHistory.getReadings(clock.getMonotonicMs()))
    publishInput({ signal: readings.get().signal, ...changes })
  }

  function handleChunk (chunk) {
    const levels = measureChunkLevels(chunk.left, chunk.right)
    chunks.emit({ ...chunk, levels })
    levelHistory.addLevels(levels, chunk.monotonicMs)
    publishReadings({ status: 'open' })
  }

  function handleSampleRateChange (device) {
    publishInput({ device })
    losses.emit('format-changed')
  }

  function handleLoss (reason) {
    publishSilence(reason === 'unplugged' ? { status: 'searching', device: null } : { status: 'unavailable' })
    losses.emit(reason)
  }

  async function openStream () {
    const permission = await audioInput.getPermission()
    const device = permission === 'granted' ? await audioInput.selectDevice() : null
    if (!device) return publishInput({ status: 'searching', permission, device })

    const firstChannel = getFirstChannel(getSettings(), device)
    // After a failure, only a confirmed chunk shows that the input works again.
    publishInput({ status: getInput().status === 'unavailable' ? 'unavailable' : 'open', permission, device, firstChannel })
    stream = await openInputStream({
      audioInput, clock, device, firstChannel, onChunk: handleChunk, onSampleRateChange: handleSampleRateChange, onLoss: handleLoss
    })
  }

  async function closeStream () {
    const closingStream = stream
    stream = null
    publishSilence()
    await closingStream.close()
  }

  const isInputNeeded = () => holders.size > 0 && !isSuspended && !selectPlayer(store.getState()).isPlaying
  const isStreamCurrent = () => !stream.isEnded && stream.firstChannel === getFirstChannel(getSettings(), getInput().device)

  async function applyNeededState () {
    if (selectIsRecording(store.getState())) {
      // Playback that began during Start has closed the stream, and no chunk will come.
      if (!stream) losses.emit('input-failed')
      return
    }
    try {
      if (stream && !(isInputNeeded() && isStreamCurrent())) await closeStream()
      if (!isInputNeeded()) publishInput({ status: 'closed' })
      else if (!stream) await openStream()
    } catch {
      publishSilence({ status: 'unavailable' })
    }
  }

  /** Opens, closes or reopens the input to match the holders and settings. Never rejects. */
  const refresh = () => runSerially(applyNeededState)

  // Chunks drive the checks. This timer covers an input that delivers none.
  function pollInput () {
    cancelPoll = clock.schedule(pollInput, POLL_INTERVAL_MS)
    if (stream) {
      stream.checkDevice()
      publishReadings()
    }
    if (runSerially.activeCount === 0) refresh()
  }

  /** Returns the function that releases the input. */
  function hold () {
    const holder = {}
    holders.add(holder)
    if (holders.size === 1) cancelPoll = clock.schedule(pollInput, POLL_INTERVAL_MS)
    refresh()
    return () => {
      holders.delete(holder)
      if (holders.size === 0) cancelPoll()
      refresh()
    }
  }

  /** Closes the input for as long as `operation` runs, so that it can switch the audio session to playback. */
  async function runWithInputClosed (operation) {
    isSuspended = true
    try {
      await refresh()
      await operation()
    } finally {
      isSuspended = false
      refresh()
    }
  }

  async function requestPermission () {
    publishInput({ permission: await audioInput.requestPermission() })
    await refresh()
  }

  return {
    /** An observable of the meter readings (meter-readings.js). */
    readings,
    /** Emits `{ left, right, levels, monotonicMs }` for audio that is confirmed to come from the USB device. */
    chunks,
    /** Emits 'unplugged', 'format-changed', 'phone-call' or 'input-failed'. */
    losses,
    hold,
    refresh,
    runWithInputClosed,
    requestPermission,
    /** Resolves when every chunk received so far has been emitted or discarded. */
    flush: async () => stream?.checkDevice(),
    async dispose () {
      holders.clear()
      cancelPoll?.()
      await refresh()
    }
  }
}
