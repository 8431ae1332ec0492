import { convertMsToFrames } from '#app/audio/format.js'
import { createEmitter } from '#app/common/emitter.js'
import { createSimulatedRoute } from './simulated-route.js'

/** An AudioOutput that plays only through `advance`, and hands back what it played. */
export function createFakeAudioOutput () {
  const events = createEmitter()
  let queue = []
  let isOpen = false
  let notifyChange = () => {}

  /** Resolves to undefined when the output closes first. */
  async function takeNextBuffer () {
    while (queue.length === 0) {
      if (!isOpen) return undefined
      await new Promise(resolve => { notifyChange = resolve })
    }
    return queue.shift()
  }

  return {
    ...createSimulatedRoute({ events }),
    subscribe: events.subscribe,
    open: async () => { isOpen = true },
    async close () {
      isOpen = false
      queue = []
      notifyChange()
    },
    enqueue (buffer) {
      if (!isOpen) throw new Error('enqueue needs an open output')
      queue.push(buffer)
      notifyChange()
    },
    clear: () => { queue = [] },

    // Controls
    isOpen: () => isOpen,
    getQueuedFrameCount: () => queue.reduce((sum, buffer) => sum + buffer.left.length, 0),

    /** Plays whole buffers for `durationMs`, or until the output closes. Resolves to the played `{ left, right }`. */
    async advance (durationMs) {
      const buffers = []
      let frameCount = 0
      while (frameCount < convertMsToFrames(durationMs)) {
        const buffer = await takeNextBuffer()
        if (!buffer) break
        buffers.push(buffer)
        frameCount += buffer.left.length
        events.emit({ type: 'bufferEnded' })
      }
      return joinBuffers(buffers, frameCount)
    }
  }
}

function joinBuffers (buffers, frameCount) {
  const joined = { left: new Float32Array(frameCount), right: new Float32Array(frameCount) }
  let offset = 0
  for (const { left, right } of buffers) {
    joined.left.set(left, offset)
    joined.right.set(right, offset)
    offset += left.length
  }
  return joined
}
