import { SAMPLE_RATE, convertFramesToMs } from '#app/audio/format.js'
import { createObservable } from '#app/common/observable.js'
import { CHUNK_FRAMES } from '#app/recording/audio-input.js'
import { createDanceMusic } from './dance-music.js'

const CHUNK_MS = convertFramesToMs(CHUNK_FRAMES)
const SIGNAL_GAINS = { normal: 1, quiet: 0.03, hot: 4, silent: 0 }
const ROOM_HUM_HZ = 1000

/** Channel layouts. The mix is on `mixFirstChannel`; a raw deck, which ignores the faders, is on `deckFirstChannel`. */
export const MIXER_LAYOUTS = {
  stereo: { name: 'USB Mixer', channelCount: 2, mixFirstChannel: 0, deckFirstChannel: null },
  mono: { name: 'USB Mono Input', channelCount: 1, mixFirstChannel: 0, deckFirstChannel: null },
  xone24c: { name: 'Xone:24C', channelCount: 6, mixFirstChannel: 0, deckFirstChannel: 2 },
  xone96: { name: 'Xone:96', channelCount: 12, mixFirstChannel: 10, deckFirstChannel: 0 },
  unreported: { name: 'USB Audio Device', channelCount: null, mixFirstChannel: 0, deckFirstChannel: null }
}

/**
 * An AudioInput with the controls of a mixer. Like a phone, it goes on delivering audio after an unplug: a tone
 * stands for the room. It plays `mix` (anything with `renderFrames`) at the pace of `clock`, from the first frame
 * at each `open`. With `mix: null` it delivers only what is passed to `deliverChunk`.
 */
export function createSimulatedMixer ({ clock, mix = createDanceMusic({ seed: 1 }), deck = createDanceMusic({ seed: 2 }), ...initialState }) {
  const state = createObservable({
    ...MIXER_LAYOUTS.stereo,
    sampleRate: SAMPLE_RATE,
    isPlugged: true,
    canSelectChannels: true,
    areFadersOpen: true,
    signal: 'normal',
    isStalled: false,
    isInCall: false,
    permission: 'granted',
    ...initialState
  })
  let connectionCount = 1
  let capture = null

  const setState = changes => state.set({ ...state.get(), ...changes })

  function getDevice () {
    const { isPlugged, name, sampleRate, channelCount, canSelectChannels } = state.get()
    if (!isPlugged) return null
    return {
      connectionId: String(connectionCount),
      name,
      sampleRate: channelCount === null ? null : sampleRate,
      channelCount,
      canSelectChannels,
      isRouted: true,
      isInterrupted: false
    }
  }

  function renderChunk (startFrame, firstChannel) {
    const { isPlugged, mixFirstChannel, deckFirstChannel, areFadersOpen, signal } = state.get()
    if (!isPlugged) return renderRoom(startFrame)
    if (firstChannel === deckFirstChannel) return applyGain(deck.renderFrames(startFrame, CHUNK_FRAMES), SIGNAL_GAINS[signal])
    const isAudible = firstChannel === mixFirstChannel && areFadersOpen
    return applyGain(mix.renderFrames(startFrame, CHUNK_FRAMES), isAudible ? SIGNAL_GAINS[signal] : 0)
  }

  // A late timer delivers every chunk that is due, as the library's event queue does after a busy JavaScript thread.
  function deliverDueChunks () {
    capture.cancelTimer = clock.schedule(deliverDueChunks, CHUNK_MS)
    const dueChunkCount = Math.floor((clock.getMonotonicMs() - capture.startMs) / CHUNK_MS)
    for (; capture.chunkCount < dueChunkCount; capture.chunkCount++) {
      if (!state.get().isStalled && !state.get().isInCall) capture.onChunk(renderChunk(capture.chunkCount * CHUNK_FRAMES, capture.firstChannel))
    }
  }

  function plug (changes) {
    connectionCount += 1
    setState({ ...changes, isPlugged: true })
  }

  return {
    getPermission: async () => state.get().permission,
    async requestPermission () {
      if (state.get().permission === 'undetermined') setState({ permission: 'granted' })
      return state.get().permission
    },
    getDevice: async () => getDevice(),
    async selectDevice () {
      if (state.get().isInCall) throw new Error('the audio session cannot be activated during a call')
      return getDevice()
    },
    async open ({ firstChannel, onChunk, onFailure }) {
      if (capture) throw new Error('the input is already open')
      capture = { firstChannel: state.get().canSelectChannels ? firstChannel : 0, onChunk, onFailure, startMs: clock.getMonotonicMs(), chunkCount: 0 }
      if (mix) deliverDueChunks()
    },
    async close () {
      capture?.cancelTimer?.()
      capture = null
    },

    // Controls for the dev panel, the jobs and tests
    state,
    setState,
    plug,
    unplug: () => setState({ isPlugged: false }),
    isOpen: () => capture !== null,
    deliverChunk: chunk => capture?.onChunk(chunk),
    /** Delivers the next `durationMs` of the mix at once. */
    skipAhead (durationMs) {
      capture.cancelTimer()
      capture.startMs -= durationMs
      deliverDueChunks()
    },
    startCall () {
      setState({ isInCall: true })
      capture?.onFailure('phone-call')
    },
    endCall: () => setState({ isInCall: false })
  }
}

function applyGain (chunk, gain) {
  if (gain === 1) return chunk
  const scaleSample = sample => Math.max(-1, Math.min(1, sample * gain))
  return { left: chunk.left.map(scaleSample), right: chunk.right.map(scaleSample) }
}

function renderRoom (startFrame) {
  const samples = Float32Array.from({ length: CHUNK_FRAMES }, (_, index) => 0.2 * Math.sin(2 * Math.PI * ROOM_HUM_HZ * (startFrame + index) / SAMPLE_RATE))
  return { left: samples, right: samples }
}
