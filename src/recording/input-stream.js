import pLimit from 'p-limit'

// 30 s of audio. It bounds memory when the system stops answering route checks.
const MAX_UNCONFIRMED_CHUNKS = 300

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

    const lossReason = findLossReason(expectedDevice, currentDevice)
    if (lossReason) return endStream(lossReason)

    const chunks = unconfirmedChunks.splice(0, chunkCount)
    if (currentDevice.sampleRate === expectedDevice.sampleRate) {
      for (const chunk of chunks) onChunk(chunk)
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
    unconfirmedChunks.push({ left, right, monotonicMs: clock.getMonotonicMs() })
    if (unconfirmedChunks.length > MAX_UNCONFIRMED_CHUNKS) endStream('input-failed')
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
