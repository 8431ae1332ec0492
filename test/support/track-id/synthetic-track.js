// Tracks that are as hard to tell apart as dance music gets: every one has the same drum samples and drum pattern,
// opens with drums alone, and takes one of three tempos. They are rendered at the matcher's rate, so thousands are affordable.
import { hashToUnit } from '#dev/recording/instruments.js'
import { SAMPLE_RATE } from '../../../functions/track-id/audio-format.js'

const MINOR_SCALE = [0, 2, 3, 5, 7, 8, 10]
const STEPS_PER_BAR = 16
const BARS_PER_SECTION = 8

function renderSound (durationSeconds, getSample) {
  return Float32Array.from({ length: Math.round(durationSeconds * SAMPLE_RATE) }, (_, index) => getSample(index / SAMPLE_RATE, index))
}

const KICK = renderSound(0.3, time => 0.4 * Math.exp(-14 * time) * Math.sin(2 * Math.PI * (50 * time + 6 * (1 - Math.exp(-40 * time)))))
const CLAP = renderSound(0.2, (time, index) => 0.3 * Math.exp(-25 * time) * (hashToUnit(1, index) - 0.5))
const HAT = renderSound(0.08, (time, index) => 0.08 * Math.exp(-60 * time) * (hashToUnit(2, index) - 0.5))

function renderNote ({ frequencyHz, gain, brightness, decayRate }) {
  const harmonicCount = Math.min(6, Math.floor(SAMPLE_RATE / 2 / frequencyHz))
  return renderSound(0.5, time => {
    let sample = 0
    for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
      sample += brightness ** (harmonic - 1) * Math.sin(2 * Math.PI * harmonic * frequencyHz * time)
    }
    return gain * Math.min(1, time / 0.005, (0.5 - time) / 0.05) * Math.exp(-decayRate * time) * sample
  })
}

/** Mono samples at the matcher's rate. `seed` decides tempo, key, timbre, a one-bar bass line and each section's two-bar riff. */
export function synthesizeTrack ({ seed, durationMs }) {
  const pickInteger = (count, ...keys) => Math.floor(hashToUnit(seed, ...keys) * count)
  const stepSamples = SAMPLE_RATE * 60 / (124 + 2 * pickInteger(3, 1)) / 4
  const rootHz = 55 * 2 ** (pickInteger(12, 2) / 12)
  const timbre = { brightness: 0.3 + 0.5 * hashToUnit(seed, 3), decayRate: 6 + 12 * hashToUnit(seed, 4) }
  const bassNotes = MINOR_SCALE.map(semitones => renderNote({ frequencyHz: rootHz * 2 ** (semitones / 12), gain: 0.12, ...timbre }))
  const leadNotes = MINOR_SCALE.map(semitones => renderNote({ frequencyHz: 4 * rootHz * 2 ** (semitones / 12), gain: 0.07, ...timbre }))
  const samples = new Float32Array(Math.round(durationMs / 1000 * SAMPLE_RATE))

  for (let step = 0; step * stepSamples < samples.length; step++) {
    const section = Math.floor(step / STEPS_PER_BAR / BARS_PER_SECTION)
    const bassStep = step % STEPS_PER_BAR
    const leadStep = step % (2 * STEPS_PER_BAR)
    const riff = pickInteger(4, 5, section)
    const sounds = [
      step % 4 === 0 && KICK,
      step % 8 === 4 && CLAP,
      step % 4 === 2 && HAT,
      section >= 1 && pickInteger(10, 6, bassStep) < 4 && bassNotes[pickInteger(7, 7, bassStep)],
      section >= 2 && pickInteger(10, 8, riff, leadStep) < 5 && leadNotes[pickInteger(7, 9, riff, leadStep)]
    ]
    const offset = Math.round(step * stepSamples)
    for (const sound of sounds.filter(Boolean)) {
      const sampleCount = Math.min(sound.length, samples.length - offset)
      for (let index = 0; index < sampleCount; index++) samples[offset + index] += sound[index]
    }
  }
  return samples
}
