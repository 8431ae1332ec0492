import { convertFramesToMs } from '#app/audio/format.js'
import { BASS_ENERGY, PEAK, countRecords, extractField, resampleRecords } from '#app/audio/level-records.js'
import { getWavSizeBytes } from '#app/audio/wav-header.js'
import { clampNumber } from '#app/common/numbers.js'

const SUMMARY_BAR_COUNT = 128
const SCALE_WINDOW_MS = 800
const MAX_SCALE_WINDOW_COUNT = 256
const SCALE_PERCENTILE = 0.95
const LOUD_PEAK_HEIGHT = 0.92
const LOUD_BASS_HEIGHT = 0.66
// Keeps a rim of the outer tone around a kick drum.
const MAX_BASS_SHARE = 0.85
// Floors, so that hiss is not drawn as a set, nor rumble as a bass line.
const MIN_LOUD_PEAK = 0.01
const MIN_LOUD_BASS_PER_PEAK = 0.1

/** The factors that draw the set's loud passages near full height, whatever its recording level. */
export function getWaveformScale ({ records, recordMs }) {
  const outputCount = clampNumber(Math.floor(countRecords(records) * recordMs / SCALE_WINDOW_MS), 1, MAX_SCALE_WINDOW_COUNT)
  const windows = resampleRecords({ records, recordMs, outputCount })
  const findLoudValue = field => extractField(windows, field).sort()[Math.floor(outputCount * SCALE_PERCENTILE)]
  const loudPeak = Math.max(findLoudValue(PEAK), MIN_LOUD_PEAK)
  const loudBass = Math.max(Math.sqrt(findLoudValue(BASS_ENERGY)), loudPeak * MIN_LOUD_BASS_PER_PEAK)
  return { peakFactor: LOUD_PEAK_HEIGHT / loudPeak, bassFactor: LOUD_BASS_HEIGHT / loudBass }
}

/** `{ peaks, bass }`: heights from 0 to 1 of the bars from `startMs` to `endMs`, counted from the first of `records`. */
export function createWaveform ({ records, recordMs, startMs, endMs, barCount, scale }) {
  const bars = resampleRecords({ records, recordMs, outputCount: barCount, startIndex: startMs / recordMs, endIndex: endMs / recordMs })
  const peaks = Array.from(extractField(bars, PEAK), peak => Math.min(1, peak * scale.peakFactor))
  const bass = Array.from(extractField(bars, BASS_ENERGY), (energy, index) =>
    Math.min(Math.sqrt(energy) * scale.bassFactor, peaks[index] * MAX_BASS_SHARE)
  )
  return { peaks: peaks.map(roundHeight), bass: bass.map(roundHeight) }
}

export function createOverviewWaveform ({ overview, barCount }) {
  const endMs = countRecords(overview.records) * overview.recordMs
  return createWaveform({ ...overview, startMs: 0, endMs, barCount, scale: getWaveformScale(overview) })
}

/** The fields that a Session record stores about its audio. */
export function createSummary ({ frameCount, loudness, overview }) {
  return {
    frameCount,
    durationMs: convertFramesToMs(frameCount),
    sizeBytes: getWavSizeBytes(frameCount),
    integratedLufs: loudness.integratedLufs,
    waveform: createOverviewWaveform({ overview, barCount: SUMMARY_BAR_COUNT })
  }
}

const roundHeight = height => Math.round(height * 100) / 100
