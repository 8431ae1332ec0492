import { CHANNEL_COUNT, SAMPLE_RATE } from '#app/audio/format.js'
import { createEmitter } from '#app/common/emitter.js'
import { createSimulatedRoute } from './simulated-route.js'

// A start time that has passed by the time the audio thread sees it would overlap the next buffer.
const SCHEDULING_LEAD_FRAME_COUNT = 2400

/** The preview's AudioOutput: Web Audio buffer sources, scheduled back to back. */
export function createWebAudioOutput () {
  const events = createEmitter()
  const scheduledNodes = new Set()
  let context = null
  let nextStartFrame = 0

  function clear () {
    for (const node of scheduledNodes) {
      node.onended = null
      node.stop()
    }
    scheduledNodes.clear()
  }

  function enqueue ({ left, right }) {
    const buffer = context.createBuffer(CHANNEL_COUNT, left.length, SAMPLE_RATE)
    buffer.copyToChannel(left, 0)
    buffer.copyToChannel(right, 1)
    const node = new window.AudioBufferSourceNode(context, { buffer })
    node.connect(context.destination)
    node.onended = () => {
      scheduledNodes.delete(node)
      events.emit({ type: 'bufferEnded' })
    }

    if (scheduledNodes.size === 0) nextStartFrame = Math.round(context.currentTime * SAMPLE_RATE) + SCHEDULING_LEAD_FRAME_COUNT
    node.start(nextStartFrame / SAMPLE_RATE)
    nextStartFrame += left.length
    scheduledNodes.add(node)
  }

  return {
    ...createSimulatedRoute({ events }),
    subscribe: events.subscribe,
    async open () {
      context ??= new window.AudioContext({ sampleRate: SAMPLE_RATE })
      await context.resume()
    },
    async close () {
      clear()
      await context?.suspend()
    },
    enqueue,
    clear
  }
}
