/**
 * The USB audio input. After an unplug both systems keep delivering chunks, from the built-in microphone and
 * without an error, so a caller must compare `getDevice()` before it trusts a chunk.
 *
 * @typedef {object} AudioInput
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<Permission>} requestPermission
 * @property {() => Promise<InputDevice|null>} selectDevice
 *   Claims the audio session for recording and routes it to the USB input. Rejects while a call holds the session.
 * @property {() => Promise<InputDevice|null>} getDevice Has no side effect. Never resolves to a built-in microphone.
 * @property {(options: { firstChannel: number, onChunk: Function, onFailure: Function }) => Promise<void>} open
 *   Calls `onChunk({ left, right })` with CHUNK_FRAMES of 48 kHz Float32 samples, converted from whatever the device
 *   sends, and `onFailure('phone-call' | 'input-failed')` when the system ends the capture. Never plays the input.
 * @property {() => Promise<void>} close
 *
 * @typedef {object} InputDevice
 * @property {string} connectionId Changes each time a device is plugged in.
 * @property {string} name
 * @property {number|null} sampleRate The hardware rate; null when the system does not report it.
 * @property {number|null} channelCount The hardware channel count; null when the system does not report it.
 * @property {boolean} canSelectChannels Whether `open` honours `firstChannel`.
 * @property {boolean} isRouted False while the system captures from another input.
 * @property {boolean} isInterrupted True while a call or another app silences the capture.
 *
 * @typedef {'granted'|'denied'|'undetermined'} Permission
 */

export const CHUNK_FRAMES = 4800
