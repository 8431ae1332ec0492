import { CHANNEL_COUNT, SAMPLE_RATE } from '#app/audio/format.js'
import { createEmitter } from '#app/common/emitter.js'

const PLAYBACK_SESSION = { iosCategory: 'playback', iosMode: 'default', iosOptions: [], iosAllowHaptics: true }
// iOS lets only this category override the output. A return to `playback` ends the override.
const SPEAKER_SESSION = { ...PLAYBACK_SESSION, iosCategory: 'playAndRecord', iosOptions: ['defaultToSpeaker'] }

/**
 * The phone's AudioOutput (src/player/audio-output.js). `audioApi` is react-native-audio-api.
 * That library reports route changes on iOS only, and `audioRoute` reports them on Android only.
 */
export function createAudioOutput ({ audioApi: { AudioContext, AudioManager }, audioRoute, platform }) {
  const events = createEmitter()
  const queuedBufferIds = new Set()
  let context = null
  let queueNode = null

  AudioManager.addSystemEventListener('interruption', ({ type, shouldResume }) => {
    events.emit(type === 'began' ? { type: 'interruptionBegan' } : { type: 'interruptionEnded', shouldResume })
  })
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    events.emit({ type: reason === 'OldDeviceUnavailable' ? 'headphonesRemoved' : 'routeChanged' })
  })
  audioRoute.subscribe(events.emit)

  async function activateSession (options) {
    AudioManager.setAudioSessionOptions(options)
    await AudioManager.setAudioSessionActivity(true)
  }

  /** Each start has a new context, so that an interruption or a change of device leaves no stale native stream. */
  async function startContext () {
    context = new AudioContext({ sampleRate: SAMPLE_RATE })
    await context.resume()
    queueNode = context.createBufferQueueSource()
    // The event of a buffer that ended just before `clear` arrives after it.
    queueNode.onBufferEnded = ({ bufferId }) => {
      if (queuedBufferIds.delete(bufferId)) events.emit({ type: 'bufferEnded' })
    }
    queueNode.connect(context.destination)
    // The default offset is -1, which the library itself refuses.
    queueNode.start(0, 0)
  }

  function clear () {
    queuedBufferIds.clear()
    queueNode?.clearBuffers()
  }

  /** The session and the interruption events stay on: the recorder shares both, and the end of a call must arrive. */
  async function close () {
    const closingContext = context
    clear()
    if (queueNode) queueNode.onBufferEnded = null
    context = null
    queueNode = null
    await closingContext?.close()
  }

  return {
    subscribe: events.subscribe,
    getRoute: audioRoute.getOutput,
    clear,
    close,

    async open () {
      if (context) return
      await activateSession(PLAYBACK_SESSION)
      AudioManager.observeAudioInterruptions(true)
      await startContext()
    },

    async forceSpeaker () {
      if (platform !== 'ios') return
      // A change of category invalidates the library's running audio graph.
      await close()
      await activateSession(SPEAKER_SESSION)
      await startContext()
      await audioRoute.forceSpeaker()
    },

    enqueue ({ left, right }) {
      const buffer = context.createBuffer(CHANNEL_COUNT, left.length, SAMPLE_RATE)
      // copyToChannel copies a view's whole ArrayBuffer, ignoring its offset and length.
      buffer.getChannelData(0).set(left)
      buffer.getChannelData(1).set(right)
      queuedBufferIds.add(queueNode.enqueueBuffer(buffer))
    }
  }
}
