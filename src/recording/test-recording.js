import { BYTES_PER_FRAME, convertFramesToMs, convertMsToFrames } from '#app/audio/format.js'
import { packFrames } from '#app/audio/pcm.js'
import { getUserMessage } from '#app/common/errors.js'
import { createObservable } from '#app/common/observable.js'
import { selectInput, testStatusChanged } from '#app/store/recording-slice.js'
import { updateDeviceSettings } from './device-settings.js'
import { SIGNAL_THRESHOLD_DB } from './levels.js'

export const TEST_DURATION_MS = 10_000
export const TEST_PREVIEW_KEY = 'test-recording'

const TEST_FRAME_COUNT = convertMsToFrames(TEST_DURATION_MS)

/** The ten-second test. It is kept in memory, and outlasts an unplug so that the user can listen without the mixer. */
export function createTestRecording ({ store, settings, notices, player, inputMonitor }) {
  const elapsedMs = createObservable(0)
  let recordedBytes = null
  let stopListening = () => {}

  function discard () {
    stopListening()
    recordedBytes = null
    store.dispatch(testStatusChanged('none'))
    return player.stopPreview(TEST_PREVIEW_KEY)
  }

  function complete ({ bytes, hasSignal }) {
    stopListening()
    recordedBytes = bytes
    store.dispatch(testStatusChanged(hasSignal ? 'recorded' : 'silent'))
    if (!hasSignal) return
    updateDeviceSettings({ store, settings, device: selectInput(store.getState()).device, changes: { isTested: true } })
      .catch(error => notices.emit({ tone: 'error', message: getUserMessage(error) }))
  }

  async function record () {
    await discard()
    const bytes = new Uint8Array(TEST_FRAME_COUNT * BYTES_PER_FRAME)
    let frameCount = 0
    let hasSignal = false

    function addChunk ({ left, right, levels }) {
      const addedFrameCount = Math.min(left.length, TEST_FRAME_COUNT - frameCount)
      bytes.set(packFrames(left.subarray(0, addedFrameCount), right.subarray(0, addedFrameCount)), frameCount * BYTES_PER_FRAME)
      frameCount += addedFrameCount
      hasSignal ||= levels.peakDb >= SIGNAL_THRESHOLD_DB
      elapsedMs.set(convertFramesToMs(frameCount))
      if (frameCount === TEST_FRAME_COUNT) complete({ bytes, hasSignal })
    }

    function abandonTest () {
      discard()
      notices.emit({ tone: 'error', message: 'The input was lost during the test. Check the cable and test again.' })
    }

    stopListening()
    const unsubscribers = [inputMonitor.chunks.subscribe(addChunk), inputMonitor.losses.subscribe(abandonTest)]
    stopListening = () => unsubscribers.forEach(unsubscribe => unsubscribe())
    elapsedMs.set(0)
    store.dispatch(testStatusChanged('recording'))
  }

  /** Rejects with the player's UserError when the sound would go to the mixer. */
  function play () {
    const bytes = recordedBytes
    const source = {
      frameCount: TEST_FRAME_COUNT,
      readFrames: async (startFrame, frameCount) => bytes.slice(startFrame * BYTES_PER_FRAME, (startFrame + frameCount) * BYTES_PER_FRAME)
    }
    return inputMonitor.runWithInputClosed(() => player.playPreview({ key: TEST_PREVIEW_KEY, source, atMs: 0 }))
  }

  return { elapsedMs, record, play, discard, stopPlayback: () => player.stopPreview(TEST_PREVIEW_KEY) }
}
