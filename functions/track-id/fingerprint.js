import FFT from 'fft.js'
import { SAMPLE_RATE } from './audio-format.js'
import { PITCH_STEPS_PER_OCTAVE, TICK_MS, packPeak } from './peak.js'

// A 205 ms window favours notes over drum hits, which many tracks share.
const FFT_SIZE = 1024
const HOP_SIZE = 100
const BIN_HZ = SAMPLE_RATE / FFT_SIZE
const BIN_COUNT = FFT_SIZE / 2
const MIN_BIN = Math.round(100 / BIN_HZ)
const MAX_BIN = Math.round(2200 / BIN_HZ)

// Pitch 0 is G2, so the notes of music tuned to 440 Hz fall on whole semitones.
const PITCH_ORIGIN_HZ = 98
// Just above the quantization noise of mu-law.
const MIN_POWER = 1e-4

const MAXIMUM_RADIUS_FRAMES = 4
const MAXIMUM_RADIUS_BINS = 3
const RANK_RADIUS_TICKS = 750 / TICK_MS
const RANK_RADIUS_PITCH = 0.75 * PITCH_STEPS_PER_OCTAVE

const PROMINENCE_BIN_OFFSETS = [-12, -10, -8, -6, -4, 4, 6, 8, 10, 12]
const MIN_TONAL_PROMINENCE_DB = 14

const HANN_WINDOW = Float64Array.from({ length: FFT_SIZE }, (_, index) => Math.sin(Math.PI * index / FFT_SIZE) ** 2)

/** The spectrogram's local maxima with a rank below `rankLimit`, as packed peaks in time order. */
export function computeFingerprint (samples, rankLimit) {
  const maxima = findLocalMaxima(computePowerSpectrogram(samples)).sort((first, second) => first.tick - second.tick)
  assignRanks(maxima)
  return Uint32Array.from(maxima.filter(maximum => maximum.rank < rankLimit), packPeak).sort()
}

/** Rows of BIN_COUNT values, one row per frame. */
function computePowerSpectrogram (samples) {
  const frameCount = Math.max(0, Math.floor((samples.length - FFT_SIZE) / HOP_SIZE) + 1)
  const power = new Float32Array(frameCount * BIN_COUNT)
  const fft = new FFT(FFT_SIZE)
  const input = new Float64Array(FFT_SIZE)
  const output = new Float64Array(2 * FFT_SIZE)

  for (let frame = 0; frame < frameCount; frame++) {
    for (let index = 0; index < FFT_SIZE; index++) input[index] = samples[frame * HOP_SIZE + index] * HANN_WINDOW[index]
    fft.realTransform(output, input)
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      power[frame * BIN_COUNT + bin] = output[2 * bin] * output[2 * bin] + output[2 * bin + 1] * output[2 * bin + 1]
    }
  }
  return power
}

function findLocalMaxima (power) {
  const maxima = []
  const frameCount = power.length / BIN_COUNT
  for (let frame = MAXIMUM_RADIUS_FRAMES; frame < frameCount - MAXIMUM_RADIUS_FRAMES; frame++) {
    for (let bin = MIN_BIN; bin < MAX_BIN; bin++) {
      const index = frame * BIN_COUNT + bin
      const isMaximumOfFrame = power[index] > power[index - 1] && power[index] >= power[index + 1]
      if (!isMaximumOfFrame || power[index] < MIN_POWER || !isLocalMaximum(power, index)) continue

      const frequencyHz = (bin + interpolateOffset(power, index, 1)) * BIN_HZ
      const centerSample = (frame + interpolateOffset(power, index, BIN_COUNT)) * HOP_SIZE + FFT_SIZE / 2
      maxima.push({
        tick: Math.round(centerSample / SAMPLE_RATE * 1000 / TICK_MS),
        pitch: Math.max(0, Math.round(Math.log2(frequencyHz / PITCH_ORIGIN_HZ) * PITCH_STEPS_PER_OCTAVE)),
        // The factor offsets the 3 dB per octave by which the spectrum of music falls.
        strength: power[index] * frequencyHz,
        isTonal: getProminenceDb(power, index) >= MIN_TONAL_PROMINENCE_DB,
        rank: 0
      })
    }
  }
  return maxima
}

function isLocalMaximum (power, index) {
  if (power[index] <= power[index - BIN_COUNT] || power[index] < power[index + BIN_COUNT]) return false
  for (let frameOffset = -MAXIMUM_RADIUS_FRAMES; frameOffset <= MAXIMUM_RADIUS_FRAMES; frameOffset++) {
    for (let binOffset = -MAXIMUM_RADIUS_BINS; binOffset <= MAXIMUM_RADIUS_BINS; binOffset++) {
      if (power[index + frameOffset * BIN_COUNT + binOffset] > power[index]) return false
    }
  }
  return true
}

/** The vertex, from -0.5 to 0.5, of the parabola through the log power at `index` and `index ± stride`. */
function interpolateOffset (power, index, stride) {
  const before = Math.log(power[index - stride] / power[index])
  const after = Math.log(power[index + stride] / power[index])
  return 0.5 * (before - after) / (before + after) || 0
}

function getProminenceDb (power, index) {
  const sumDb = PROMINENCE_BIN_OFFSETS.reduce((sum, offset) => sum + 10 * Math.log10(power[index] / power[index + offset]), 0)
  return sumDb / PROMINENCE_BIN_OFFSETS.length
}

// A peak competes only with those near it in time and pitch, so gain and EQ leave most ranks unchanged.
function assignRanks (maxima) {
  for (const [index, maximum] of maxima.entries()) {
    for (let laterIndex = index + 1; laterIndex < maxima.length; laterIndex++) {
      const later = maxima[laterIndex]
      if (later.tick - maximum.tick >= RANK_RADIUS_TICKS) break
      if (Math.abs(later.pitch - maximum.pitch) >= RANK_RADIUS_PITCH) continue
      const weaker = later.strength > maximum.strength ? maximum : later
      weaker.rank++
    }
  }
}
