// Levels are stored as records of three Float32 values, at any time resolution:
//   PEAK         true peak of both channels, linear
//   ENERGY       K-weighted mean square, summed over the channels (ITU-R BS.1770)
//   BASS_ENERGY  mean square of the mono signal from about 40 to 120 Hz
export const PEAK = 0
export const ENERGY = 1
export const BASS_ENERGY = 2
export const RECORD_LENGTH = 3

/** A block is the finest resolution, and the step of the limiter. An interval is the step of the loudness meter. */
export const BLOCK_MS = 5
export const BLOCK_FRAMES = 240
export const INTERVAL_MS = 100
export const BLOCKS_PER_INTERVAL = INTERVAL_MS / BLOCK_MS

// The maximum over minutes of music is the same everywhere and hides a breakdown.
const PEAK_WINDOW_MS = 800

export const countBlocks = frameCount => Math.ceil(frameCount / BLOCK_FRAMES)
export const countRecords = records => records.length / RECORD_LENGTH
export const sliceRecords = (records, startIndex, endIndex) => records.subarray(startIndex * RECORD_LENGTH, endIndex * RECORD_LENGTH)

/**
 * Resamples the records from `startIndex` to `endIndex` (both may be fractional or out of range) to `outputCount`
 * records. Energies are averaged. The peak is the maximum within 800 ms, and the mean of such maxima beyond that.
 */
export function resampleRecords ({ records, recordMs, outputCount, startIndex = 0, endIndex = countRecords(records) }) {
  const output = new Float32Array(outputCount * RECORD_LENGTH)
  const recordsPerOutput = (endIndex - startIndex) / outputCount
  const windowLength = Math.max(1, Math.round(PEAK_WINDOW_MS / recordMs)) * RECORD_LENGTH

  for (let index = 0; index < outputCount; index++) {
    const firstIndex = Math.floor(startIndex + index * recordsPerOutput)
    const nextIndex = Math.max(firstIndex + 1, Math.floor(startIndex + (index + 1) * recordsPerOutput))
    const startOffset = Math.max(0, firstIndex * RECORD_LENGTH)
    const endOffset = Math.min(records.length, nextIndex * RECORD_LENGTH)
    if (endOffset <= startOffset) continue

    let peakSum = 0
    let windowCount = 0
    let energySum = 0
    let bassEnergySum = 0
    for (let offset = startOffset; offset < endOffset; windowCount++) {
      const windowEnd = endOffset - offset < 2 * windowLength ? endOffset : offset + windowLength
      let windowPeak = 0
      for (; offset < windowEnd; offset += RECORD_LENGTH) {
        const peak = records[offset + PEAK]
        if (peak > windowPeak) windowPeak = peak
        energySum += records[offset + ENERGY]
        bassEnergySum += records[offset + BASS_ENERGY]
      }
      peakSum += windowPeak
    }

    const inputCount = (endOffset - startOffset) / RECORD_LENGTH
    output[index * RECORD_LENGTH + PEAK] = peakSum / windowCount
    output[index * RECORD_LENGTH + ENERGY] = energySum / inputCount
    output[index * RECORD_LENGTH + BASS_ENERGY] = bassEnergySum / inputCount
  }
  return output
}

/** One record for every 20 blocks, and one for the remainder. */
export function mergeBlocksToIntervals (blocks) {
  const outputCount = Math.ceil(countRecords(blocks) / BLOCKS_PER_INTERVAL)
  return resampleRecords({ records: blocks, recordMs: BLOCK_MS, outputCount, endIndex: outputCount * BLOCKS_PER_INTERVAL })
}

export function extractField (records, field) {
  const values = new Float32Array(countRecords(records))
  for (let index = 0; index < values.length; index++) values[index] = records[index * RECORD_LENGTH + field]
  return values
}
