import { UserError } from '#app/common/errors.js'

/**
 * A queue of 48 kHz stereo buffers that plays without gaps. An empty queue plays silence.
 *
 * @typedef {object} AudioOutput
 * @property {() => Promise<void>} open Takes the audio focus and sets the `playback` category. May be repeated.
 * @property {() => Promise<void>} close Empties the queue and stops the audio hardware.
 * @property {(buffer: { left: Float32Array, right: Float32Array }) => void} enqueue Needs an open output.
 * @property {() => void} clear Empties the queue. No `bufferEnded` follows for the removed buffers.
 * @property {() => Promise<{ isUsb: boolean }>} getRoute
 * @property {() => Promise<void>} forceSpeaker The system may ignore it; `getRoute` tells.
 * @property {(listener: (event: AudioOutputEvent) => void) => () => void} subscribe
 *
 * @typedef {{ type: 'bufferEnded'|'routeChanged'|'headphonesRemoved'|'interruptionBegan' }
 *   |{ type: 'interruptionEnded', shouldResume: boolean }} AudioOutputEvent
 */

/** Resolves only when the system confirms that the sound will not reach a USB device. */
export async function avoidUsbRoute (audioOutput) {
  if (!(await audioOutput.getRoute()).isUsb) return
  const cause = await audioOutput.forceSpeaker().catch(error => error)
  if ((await audioOutput.getRoute()).isUsb) {
    throw new UserError('Unplug the mixer first. Boothtape plays nothing over USB, not even to headphones.', { code: 'usb-output', cause })
  }
}
