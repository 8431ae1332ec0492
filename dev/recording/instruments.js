import { SAMPLE_RATE } from '#app/audio/format.js'

const FULL_TURN = 2 * Math.PI
const ATTACK_FRAMES = 96
const RELEASE_FRAMES = 480
const HARMONIC_COUNT = 4

/** Maps integers to a repeatable, evenly distributed number from 0 up to 1. */
export function hashToUnit (...integers) {
  let hash = 0x2545f491
  for (const integer of integers) {
    hash = Math.imul(hash ^ integer, 0x85ebca6b)
    hash = Math.imul(hash ^ (hash >>> 15), 0xc2b2ae35)
    hash ^= hash >>> 13
  }
  return (hash >>> 0) / 2 ** 32
}

const getNoise = (seed, index) => 2 * hashToUnit(seed, index) - 1

/** Samples `getSample(seconds, index)` under an exponential decay. The ramps at both ends prevent clicks. */
function synthesizeSound ({ frameCount, decaySeconds, getSample }) {
  const samples = new Float32Array(frameCount)
  for (let index = 0; index < frameCount; index++) {
    const seconds = index / SAMPLE_RATE
    const ramp = Math.min(1, index / ATTACK_FRAMES, (frameCount - index) / RELEASE_FRAMES)
    samples[index] = ramp * Math.exp(-seconds / decaySeconds) * getSample(seconds, index)
  }
  return samples
}

export function synthesizeKick ({ frameCount, pitchHz }) {
  // The second term is the phase of a pitch sweep that settles on pitchHz.
  const getSample = seconds => Math.sin(FULL_TURN * (pitchHz * seconds + 2.6 * (1 - Math.exp(-seconds / 0.022))))
  return synthesizeSound({ frameCount, decaySeconds: 0.17, getSample })
}

export function synthesizeHat ({ seed, frameCount }) {
  const getSample = (seconds, index) => (getNoise(seed, index) - getNoise(seed, index + 2)) / 2
  return synthesizeSound({ frameCount, decaySeconds: 0.035, getSample })
}

export function synthesizeClap ({ seed, frameCount }) {
  const getSample = (seconds, index) => 0.7 * getNoise(seed + 1, index >> 3) + 0.3 * Math.sin(FULL_TURN * 330 * seconds)
  return synthesizeSound({ frameCount, decaySeconds: 0.05, getSample })
}

/** `brightness` is the amplitude ratio between consecutive harmonics. */
export function synthesizeNote ({ frameCount, pitchHz, brightness }) {
  function getSample (seconds) {
    let sample = 0
    for (let harmonic = 1, gain = 0.75; harmonic <= HARMONIC_COUNT; harmonic++, gain *= brightness) {
      sample += gain * Math.sin(FULL_TURN * pitchHz * harmonic * seconds)
    }
    return sample
  }
  return synthesizeSound({ frameCount, decaySeconds: 0.7 * frameCount / SAMPLE_RATE, getSample })
}
