import { convertDbToGain } from '#app/audio/decibels.js'
import { BLOCKS_PER_INTERVAL, ENERGY, RECORD_LENGTH, countBlocks } from '#app/audio/level-records.js'
import { INTERVALS_PER_MOMENTARY_WINDOW, createLoudnessHistogram } from '#app/audio/loudness.js'
import { throwIfCancelled } from '#app/common/errors.js'
import { WINDOW_BLOCKS, createSequentialBlockReader, readLimiterWindow } from './limiter-windows.js'
import { countGraphPoints } from './loudness-graph.js'
import { CEILING_DB, MAX_GAIN_DB, getThresholdDb } from './master-settings.js'

export const DRIVE_STEP_DB = 0.5

const MAX_DRIVE_DB = MAX_GAIN_DB - getThresholdDb(CEILING_DB.minimum)
const GATE_BLOCKS = INTERVALS_PER_MOMENTARY_WINDOW * BLOCKS_PER_INTERVAL
// The meter's gating windows overlap. Past 10 minutes, every fourth window gives the same result for far less work.
const MAX_OVERLAPPED_BLOCKS = 120000

/**
 * How loud the source comes out of the limiter, for every setting, from one pass over its block data.
 *
 * Apart from a constant factor, the limiter's output depends only on the drive: gain minus threshold, in dB.
 * The result holds, for a threshold of 0 dB and each drive from `firstDriveDb` in steps of DRIVE_STEP_DB, the
 * `integratedLufs` and the `graphEnergies`. Below `firstDriveDb` nothing is limited.
 */
export async function measureLoudnessResponse ({ analysis, signal, onProgress }) {
  const { integratedLufs, truePeakDb } = analysis.loudness
  const firstDriveDb = Math.min(-truePeakDb, MAX_DRIVE_DB)
  const driveCount = Math.ceil((MAX_DRIVE_DB - firstDriveDb) / DRIVE_STEP_DB) + 1
  const sourceBlockCount = countBlocks(analysis.frameCount)
  const stepBlocks = sourceBlockCount > MAX_OVERLAPPED_BLOCKS ? GATE_BLOCKS : BLOCKS_PER_INTERVAL
  const blockCount = sourceBlockCount - sourceBlockCount % stepBlocks
  const histograms = Array.from({ length: driveCount }, createLoudnessHistogram)
  const points = Array.from({ length: countGraphPoints(analysis.frameCount) }, () => ({ energySums: new Float64Array(driveCount), blockCount: 0 }))
  const sumLimitedEnergies = createEnergyLimiter({ firstDriveDb, driveCount, stepBlocks })
  const blockReader = createSequentialBlockReader(analysis)
  const gateSteps = []

  function addStep (energySums, point) {
    addValues(point.energySums, energySums)
    point.blockCount += stepBlocks
    gateSteps.push(energySums)
    if (gateSteps.length * stepBlocks < GATE_BLOCKS) return
    // The oldest step is in no later window, so it can hold this window's sum.
    const gateSums = gateSteps.shift()
    for (const step of gateSteps) addValues(gateSums, step)
    for (let drive = 0; drive < driveCount; drive++) histograms[drive].addWindow(gateSums[drive] / GATE_BLOCKS)
  }

  for (let startBlock = 0; startBlock < blockCount; startBlock += WINDOW_BLOCKS) {
    throwIfCancelled(signal)
    const endBlock = Math.min(blockCount, startBlock + WINDOW_BLOCKS)
    const limiterWindow = await readLimiterWindow({ analysis: blockReader, startBlock, endBlock })
    for (let block = startBlock; block < endBlock; block += stepBlocks) {
      addStep(sumLimitedEnergies(limiterWindow, block - startBlock), points[Math.floor(block * points.length / blockCount)])
    }
    onProgress?.(endBlock / blockCount)
  }

  // Anchored to the meter's figure, so that any error affects only what the limiter removes.
  const getUnlimitedLufs = drive => integratedLufs + firstDriveDb + drive * DRIVE_STEP_DB
  const lufsByDrive = histograms.map((histogram, drive) => histogram.getIntegratedLufs() ?? getUnlimitedLufs(drive))
  return {
    source: analysis.loudness,
    firstDriveDb,
    drives: lufsByDrive.map((lufs, drive) => ({
      integratedLufs: lufs - lufsByDrive[0] + getUnlimitedLufs(0),
      graphEnergies: points.map(point => point.energySums[drive] / point.blockCount)
    }))
  }
}

function addValues (sums, values) {
  for (let index = 0, length = sums.length; index < length; index++) sums[index] += values[index]
}

/**
 * Returns the function that sums the limited energy of `stepBlocks` blocks, for each drive.
 * A block's energy grows with the drive until the limiter reaches it and is constant from there,
 * so sorting the blocks by that drive serves all drives at once.
 */
function createEnergyLimiter ({ firstDriveDb, driveCount, stepBlocks }) {
  const firstSquareGain = convertDbToGain(firstDriveDb) ** 2
  const squareGainStep = convertDbToGain(DRIVE_STEP_DB) ** 2
  const drivesPerDecade = 10 / DRIVE_STEP_DB
  const inputEnergies = new Float64Array(driveCount + 1)
  const limitedEnergies = new Float64Array(driveCount + 1)

  return function sumLimitedEnergies ({ blocks, envelope }, startIndex) {
    inputEnergies.fill(0)
    limitedEnergies.fill(0)
    let inputEnergy = 0
    let startGain = 1 / envelope[startIndex]
    for (let index = startIndex; index < startIndex + stepBlocks; index++) {
      const energy = blocks[index * RECORD_LENGTH + ENERGY]
      const endGain = 1 / envelope[index + 1]
      const squareGain = (startGain * startGain + startGain * endGain + endGain * endGain) / 3
      const exactDrive = drivesPerDecade * Math.log10(squareGain / firstSquareGain)
      startGain = endGain
      inputEnergy += energy
      if (exactDrive >= driveCount) continue
      const drive = exactDrive < 0 ? 0 : (exactDrive | 0) + 1
      inputEnergies[drive] += energy
      limitedEnergies[drive] += energy * squareGain
    }

    const energySums = new Float64Array(driveCount)
    let limitedEnergy = 0
    for (let drive = 0, squareGain = firstSquareGain; drive < driveCount; drive++, squareGain *= squareGainStep) {
      inputEnergy -= inputEnergies[drive]
      limitedEnergy += limitedEnergies[drive]
      energySums[drive] = Math.max(0, inputEnergy) * squareGain + limitedEnergy
    }
    return energySums
  }
}
