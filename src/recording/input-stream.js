import pLimit from 'p-limit'
import { convertFramesToMs } from '#app/audio/format.js'
import { CHUNK_FRAMES } from './audio-input.js'
import { callIsolated } from './call-isolated.js'

const CHUNK_MS = convertFramesToMs(CHUNK_FRAMES)
// It bounds memory when the system stops answering route checks.
const ROUTE_CHECK_TIMEOUT_MS = 30_000

/**
 * Opens the input and passes on only audio that came from `device`. Each chunk is held until a route check that
 * began after its arrival still finds that device, so audio from the fallback microphone never leaves this module.
 *
 * `onChunk({ left, right, monotonicMs })` carries the arrival time. `onLoss(reason)` is called once and ends the
 * stream. `onSampleRateChange(device)` does not end it, because Android reveals the true rate only while capturing.
 */
export async function openInputStream ({ audioInput, clock, device, firstChannel, onChunk, onSampleRateChange, onLoss }) {
  const runSerially = pLimit(1)
  const unconfirmedChunks = []
  let expectedDevice = device
  let queuedCheck = null
  let isEnded = false
  let unansweredMs = 0
  let lastArrivalMs = clock.getMonotonicMs()

  function endStream (reason) {
    if (isEnded) return
    isEnded = true
    unconfirmedChunks.length = 0
    onLoss(reason)
  }

  async function compareDevice () {
    queuedCheck = null
    const chunkCount = unconfirmedChunks.length
    let currentDevice
    try {
      currentDevice = await audioInput.getDevice()
    } catch {
      // The chunks stay queued, and the next chunk repeats the check.
      return
    }
    if (isEnded) return
    unansweredMs = 0

    const lossReason = findLossReason(expectedDevice, currentDevice)
    if (lossReason) return endStream(lossReason)

    const chunks = unconfirmedChunks.splice(0, chunkCount)
    // Android reports no rate while the library reopens its stream, for example when a Bluetooth device connects.
    if (currentDevice.sampleRate === null || currentDevice.sampleRate === expectedDevice.sampleRate) {
      for (const chunk of chunks) callIsolated(onChunk, chunk)
    } else {
      expectedDevice = currentDevice
      onSampleRateChange(currentDevice)
    }
  }

  /** Resolves when the chunks received so far have been checked. */
  function checkDevice () {
    queuedCheck ??= runSerially(compareDevice)
    return queuedCheck
  }

  function queueChunk ({ left, right }) {
    if (isEnded) return
    const monotonicMs = clock.getMonotonicMs()
    unconfirmedChunks.push({ left, right, monotonicMs })
    // After a blocked JavaScript thread, the answer is queued behind a burst of chunks. Neither the block nor the burst counts.
    unansweredMs += Math.min(monotonicMs - lastArrivalMs, 2 * CHUNK_MS)
    lastArrivalMs = monotonicMs
    if (unansweredMs > ROUTE_CHECK_TIMEOUT_MS) endStream('input-failed')
    else checkDevice()
  }

  await audioInput.open({ firstChannel, onChunk: queueChunk, onFailure: endStream })

  return {
    firstChannel,
    checkDevice,
    get isEnded () { return isEnded },
    async close () {
      isEnded = true
      await audioInput.close()
    }
  }
}

function findLossReason (expectedDevice, currentDevice) {
  if (currentDevice?.connectionId !== expectedDevice.connectionId) return 'unplugged'
  if (currentDevice.isInterrupted) return 'phone-call'
  if (!currentDevice.isRouted) return 'input-failed'
  if (currentDevice.channelCount !== expectedDevice.channelCount) return 'format-changed'
  return null
}
