import { SAMPLE_RATE } from '#app/audio/format.js'
import { selectStartBlocker } from '#app/recording/start-blocker.js'
import { selectAlerts, selectIsRecording } from '#app/store/recording-slice.js'

// What a phone's storage keeps up with. Without this limit, input faster than real time would overflow the write queue.
const MAX_UNSAVED_MS = 500
const WRITE_WAIT_MS = 1000
const INPUT_RATING_DELAY_MS = 500

/** Plays chunks through the simulated mixer as fast as the disk allows. The services run on a manual clock. */
export function createFastRecording ({ store, clock, audioInput, inputMonitor, recorder }) {
  function waitForWrite () {
    return new Promise(resolve => {
      const finishWaiting = () => {
        clearTimeout(timer)
        unsubscribe()
        resolve()
      }
      const timer = setTimeout(finishWaiting, WRITE_WAIT_MS)
      const unsubscribe = recorder.progress.subscribe(finishWaiting)
    })
  }

  async function playChunk (chunk) {
    await clock.advance(chunk.left.length * 1000 / SAMPLE_RATE)
    audioInput.deliverChunk(chunk)
    await inputMonitor.flush()
    const { elapsedMs, savedMs } = recorder.progress.get()
    // After a failed write, only further chunks repeat it or end the recording.
    const isWriting = selectIsRecording(store.getState()) && !selectAlerts(store.getState()).includes('slow-storage')
    if (isWriting && elapsedMs - savedMs > MAX_UNSAVED_MS) await waitForWrite()
  }

  /** Plays `soundCheckChunks` until the meters show a signal, then starts. Resolves to the id of the Session. */
  async function start (soundCheckChunks) {
    inputMonitor.hold()
    await inputMonitor.refresh()
    for await (const chunk of soundCheckChunks) {
      await playChunk(chunk)
      if (!['opening', 'no-signal'].includes(selectStartBlocker(store.getState()))) break
    }
    // An input without any chunk is rated only by the monitor's timer.
    await clock.advance(INPUT_RATING_DELAY_MS)
    return recorder.start()
  }

  return { start, playChunk }
}
