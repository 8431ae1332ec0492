// The playback side of react-native-audio-api 0.13.6, with the defects that are in its source.
import { EventEmitter } from 'node:events'

function createBuffer (channelCount, length) {
  const channels = Array.from({ length: channelCount }, () => new Float32Array(length))
  return {
    channels,
    getChannelData: channel => channels[channel],
    copyToChannel: (source, channel) => channels[channel].set(new Float32Array(source.buffer))
  }
}

function createQueueNode () {
  let nextBufferId = 0
  return {
    queue: [],
    isStarted: false,
    connect (destination) { this.destination = destination },
    start (when = 0, offset = -1) {
      if (offset < 0) throw new RangeError(`offset must be a finite non-negative number: ${offset}`)
      this.isStarted = true
    },
    enqueueBuffer (buffer) {
      const bufferId = String(nextBufferId++)
      this.queue.push({ bufferId, buffer })
      return bufferId
    },
    clearBuffers () { this.queue = [] }
  }
}

export function createFakeAudioApi () {
  const systemEvents = new EventEmitter()
  const session = { category: 'record', isActive: false, isObservingInterruptions: false }
  let runningContext = null

  class AudioContext {
    destination = {}
    createBuffer = createBuffer
    constructor ({ sampleRate }) { this.sampleRate = sampleRate }
    createBufferQueueSource () { return (this.node = createQueueNode()) }
    async resume () { runningContext = this }
    async close () { runningContext = null }
  }

  const AudioManager = {
    addSystemEventListener: (name, listener) => systemEvents.on(name, listener),
    setAudioSessionOptions: ({ iosCategory }) => { session.category = iosCategory },
    setAudioSessionActivity: async isActive => { session.isActive = isActive },
    observeAudioInterruptions: isEnabled => { session.isObservingInterruptions = isEnabled }
  }

  /** Returns the channels of the next audible buffer. Its event is delivered asynchronously, as from the audio thread. */
  function renderBuffer () {
    const node = runningContext?.node
    if (!node?.isStarted || node.destination !== runningContext.destination || node.queue.length === 0) return null
    const { bufferId, buffer } = node.queue.shift()
    queueMicrotask(() => node.onBufferEnded?.({ bufferId, isLastBufferInQueue: node.queue.length === 0 }))
    return buffer.channels
  }

  return { AudioContext, AudioManager, session, systemEvents, renderBuffer, getRunningContext: () => runningContext }
}

/** Android's behaviour: no control is enabled at first, and `hide` disables them all again. */
export function createFakeNotificationManager () {
  const events = new EventEmitter()
  const controls = new Set()
  const shownInfos = []
  return {
    events,
    controls,
    shownInfos,
    addEventListener: (name, listener) => events.on(name, listener),
    enableControl: async (name, isEnabled) => { controls[isEnabled ? 'add' : 'delete'](name) },
    show: async info => { shownInfos.push(info) },
    hide: async () => controls.clear()
  }
}
