import { SAMPLE_RATE, convertFramesToMs } from '#app/audio/format.js'
import { hashToUnit, synthesizeClap, synthesizeHat, synthesizeKick, synthesizeNote } from './instruments.js'

const STEPS_PER_BAR = 16
const GROOVE_BARS = 24
const CYCLE_BARS = 32
const LONGEST_SOUND_STEPS = 8
const MINOR_SCALE = [0, 2, 3, 5, 7, 8, 10]

/**
 * Endless house music at 48 kHz, about -16 LUFS. `seed` is an integer that decides tempo, key, timbre and melody.
 * Each cycle is 24 bars of groove, then an 8-bar breakdown without kick or bass; the next cycle opens with the drop.
 * The samples depend only on the seed and the frame index, so ranges can be rendered in any order.
 */
export function createDanceMusic ({ seed }) {
  const pickInteger = (count, ...keys) => Math.floor(hashToUnit(seed, ...keys) * count)
  const beatsPerMinute = 120 + 12 * hashToUnit(seed, 1)
  const stepFrames = Math.round(SAMPLE_RATE * 60 / beatsPerMinute / 4)
  const rootHz = 44 * 2 ** (0.6 * hashToUnit(seed, 2))
  const brightness = 0.35 + 0.3 * hashToUnit(seed, 3)

  const kick = synthesizeKick({ frameCount: 3 * stepFrames, pitchHz: rootHz })
  const hat = synthesizeHat({ seed, frameCount: stepFrames })
  const clap = synthesizeClap({ seed, frameCount: 2 * stepFrames })
  const notes = new Map()

  function getNote ({ degree, octave, stepCount }) {
    const key = `${degree}/${octave}/${stepCount}`
    if (!notes.has(key)) {
      const semitones = MINOR_SCALE[degree % 7] + 12 * (octave + Math.floor(degree / 7))
      notes.set(key, synthesizeNote({ frameCount: stepCount * stepFrames, pitchHz: rootHz * 2 ** (semitones / 12), brightness }))
    }
    return notes.get(key)
  }

  /** The sounds that begin on a sixteenth note, each as [samples, left gain, right gain]. */
  function listSounds (step) {
    const bar = Math.floor(step / STEPS_PER_BAR)
    const stepInBar = step % STEPS_PER_BAR
    const isGroove = bar % CYCLE_BARS < GROOVE_BARS
    const chord = pickInteger(6, 4, Math.floor(bar / 2))
    const sounds = []

    if (isGroove) {
      if (step % 4 === 0) sounds.push([kick, 0.46, 0.46])
      if (step % 4 === 2) sounds.push([getNote({ degree: chord, octave: 0, stepCount: 2 }), 0.34, 0.34], [hat, 0.07, 0.1])
      if (step % 2 === 1) sounds.push([hat, 0.03, 0.02])
      if (step % 8 === 4) sounds.push([clap, 0.11, 0.1])
    } else if (bar % CYCLE_BARS === CYCLE_BARS - 1) {
      const rollGain = 0.02 + 0.005 * stepInBar
      sounds.push([clap, rollGain, rollGain])
    }
    if (step % LONGEST_SOUND_STEPS === 0) {
      for (const interval of [0, 2, 4]) {
        sounds.push([getNote({ degree: chord + interval, octave: 3, stepCount: LONGEST_SOUND_STEPS }), 0.035 + 0.004 * interval, 0.05 - 0.004 * interval])
      }
    }
    if (pickInteger(10, 5, Math.floor(bar / 4), stepInBar) < 6) {
      const melodyNote = getNote({ degree: chord + pickInteger(9, 6, bar, stepInBar), octave: 4, stepCount: 2 })
      sounds.push(step % 2 === 0 ? [melodyNote, 0.1, 0.07] : [melodyNote, 0.07, 0.1])
    }
    return sounds
  }

  function renderFrames (startFrame, frameCount) {
    const left = new Float32Array(frameCount)
    const right = new Float32Array(frameCount)
    const firstStep = Math.max(0, Math.floor(startFrame / stepFrames) - LONGEST_SOUND_STEPS)

    for (let step = firstStep; step * stepFrames < startFrame + frameCount; step++) {
      const offset = step * stepFrames - startFrame
      for (const [samples, leftGain, rightGain] of listSounds(step)) {
        const endIndex = Math.min(frameCount, offset + samples.length)
        for (let index = Math.max(0, offset); index < endIndex; index++) {
          const sample = samples[index - offset]
          left[index] += sample * leftGain
          right[index] += sample * rightGain
        }
      }
    }
    return { left, right }
  }

  function listDropTimesMs (durationMs) {
    const cycleFrames = CYCLE_BARS * STEPS_PER_BAR * stepFrames
    const timesMs = []
    for (let frame = cycleFrames; convertFramesToMs(frame) < durationMs; frame += cycleFrames) timesMs.push(convertFramesToMs(frame))
    return timesMs
  }

  return { renderFrames, listDropTimesMs }
}
