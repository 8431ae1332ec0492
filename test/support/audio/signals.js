// Test signals, as s24le bytes.
import { SAMPLE_RATE } from '#app/audio/format.js'
import { packFrames } from '#app/audio/pcm.js'
import { createWavWriter } from '#app/audio/wav-file.js'
import { createDanceMusic } from '#dev/recording/dance-music.js'

/** `getSample(timeSeconds, channel)` is called for the left channel (0) and then for the right one. */
export function synthesizeFrames (durationSeconds, getSample) {
  const frameCount = Math.round(durationSeconds * SAMPLE_RATE)
  const [left, right] = [0, 1].map(channel => new Float32Array(frameCount).map((_, frame) => getSample(frame / SAMPLE_RATE, channel)))
  return packFrames(left, right)
}

export function synthesizeSine ({ durationSeconds, frequencyHz, amplitude }) {
  return synthesizeFrames(durationSeconds, time => amplitude * Math.sin(2 * Math.PI * frequencyHz * time))
}

/** Returns a function that gives the same uniform noise from -1 to 1 in every run (Park-Miller generator). */
export function createNoise () {
  let state = 20270109
  return () => {
    state = state * 48271 % 2147483647
    return 2 * state / 2147483647 - 1
  }
}

export function synthesizeNoise ({ durationSeconds, amplitude }) {
  const getNoise = createNoise()
  return synthesizeFrames(durationSeconds, () => amplitude * getNoise())
}

export function synthesizeMusic ({ durationSeconds, startSeconds = 0, gain = 1 }) {
  const { left, right } = createDanceMusic({ seed: 1 }).renderFrames(startSeconds * SAMPLE_RATE, Math.round(durationSeconds * SAMPLE_RATE))
  return packFrames(left.map(sample => sample * gain), right.map(sample => sample * gain))
}

export async function writeWav ({ mediaStore, path, bytes }) {
  const writer = createWavWriter({ mediaStore, path })
  await writer.append(bytes)
  return writer.finish()
}
