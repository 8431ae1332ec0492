// Every audio file of the app is 48 kHz, 24-bit, little-endian, interleaved stereo PCM.
export const SAMPLE_RATE = 48000
export const BIT_DEPTH = 24
export const CHANNEL_COUNT = 2
export const BYTES_PER_FRAME = 6
export const BYTES_PER_SECOND = SAMPLE_RATE * BYTES_PER_FRAME

export function convertMsToFrames (durationMs) {
  return Math.round(durationMs * SAMPLE_RATE / 1000)
}

export function convertFramesToMs (frameCount) {
  return Math.round(frameCount * 1000 / SAMPLE_RATE)
}
