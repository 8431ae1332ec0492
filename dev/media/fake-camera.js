import { createEmitter } from '#app/common/emitter.js'
import { createObservable } from '#app/common/observable.js'
import { createH264Args, formatSeconds } from '#app/media/transcoder.js'

/** A Camera that calls `writeVideo({ path, durationMs })` when a recording ends. `state` and the last five methods are its controls. */
export function createFakeCamera ({ clock, mediaStore, writeVideo }) {
  const events = createEmitter()
  /** `permission` is 'undetermined' (a request grants it), 'granted' or 'denied'. `position` is null while closed. */
  const state = createObservable({ permission: 'undetermined', isBroken: false, damagesFiles: false, isInBackground: false, position: null })
  const changeState = changes => state.set({ ...state.get(), ...changes })
  const hasPermission = () => state.get().permission === 'granted'
  let isRecording = false

  async function startRecording ({ path }) {
    if (!state.get().position) throw new Error('the camera is not open')
    if (isRecording) throw new Error('the previous video file is still open')
    isRecording = true
    const startMs = clock.getMonotonicMs()
    const getRecordedMs = () => clock.getMonotonicMs() - startMs
    let requestStop
    const writeFile = () => state.get().damagesFiles ? mediaStore.write(path, 0, new Uint8Array(4096)) : writeVideo({ path, durationMs: getRecordedMs() })
    const finished = new Promise(resolve => { requestStop = resolve }).then(writeFile).catch(() => {}).then(() => { isRecording = false })
    return { getRecordedMs, finished, stop: async () => requestStop() }
  }

  return {
    hasPermission,
    async requestPermission () {
      if (state.get().permission === 'undetermined') changeState({ permission: 'granted' })
      return hasPermission()
    },
    async open ({ position }) {
      if (state.get().isBroken) throw new Error('the camera is in use by another app')
      changeState({ position })
    },
    close: async () => changeState({ position: null }),
    startRecording,
    subscribe: events.subscribe,

    state,
    /** The permission is changed in the system's settings, from which the user then returns. */
    setPermission (permission) {
      changeState({ permission })
      events.emit('foreground')
    },
    setBroken (isBroken) {
      changeState({ isBroken })
      if (isBroken) events.emit('error')
    },
    setInBackground (isInBackground) {
      changeState({ isInBackground })
      events.emit(isInBackground ? 'background' : 'foreground')
    },
    setDamagesFiles: damagesFiles => changeState({ damagesFiles })
  }
}

/** A `writeVideo` that encodes slowly turning club lights as a real H.264 file. */
export function createLightsVideoWriter ({ transcoder, mediaStore }) {
  return ({ path, durationMs }) => transcoder.runCommand({
    args: [
      '-filter_complex', 'gradients=s=320x180:r=24:n=4:c0=0x130c09:c1=0xc22d14:c2=0x2a1240:c3=0xffb938:x0=20:y0=20:x1=300:y1=160:speed=0.02',
      '-t', formatSeconds(durationMs),
      ...createH264Args({ h264Encoder: transcoder.h264Encoder, bitrateKbps: 300, frameRate: 24 }),
      '-f', 'mp4', mediaStore.getAbsolutePath(path)
    ]
  })
}
