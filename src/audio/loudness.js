// Integrated loudness (ITU-R BS.1770-4) and loudness range (EBU Tech 3342), in constant memory.
export const INTERVALS_PER_MOMENTARY_WINDOW = 4

const INTERVALS_PER_SHORT_TERM_WINDOW = 30
const ABSOLUTE_GATE_LUFS = -70
const ABSOLUTE_GATE_ENERGY = 10 ** ((ABSOLUTE_GATE_LUFS + 0.691) / 10)
const INTEGRATED_GATE_LU = -10
const RANGE_GATE_LU = -20
const BINS_PER_LU = 20
const BIN_COUNT = 85 * BINS_PER_LU

/** `energy` is a K-weighted mean square, summed over the channels. */
export function convertEnergyToLufs (energy) {
  return -0.691 + 10 * Math.log10(energy)
}

/** The windows above the absolute gate, by loudness. Each bin keeps its exact energy, so only the gate is quantized. */
export function createLoudnessHistogram () {
  const counts = new Float64Array(BIN_COUNT)
  const energySums = new Float64Array(BIN_COUNT)

  function addWindow (energy) {
    if (energy <= ABSOLUTE_GATE_ENERGY) return
    const position = (convertEnergyToLufs(energy) - ABSOLUTE_GATE_LUFS) * BINS_PER_LU
    const bin = position < BIN_COUNT ? position | 0 : BIN_COUNT - 1
    counts[bin]++
    energySums[bin] += energy
  }

  /** The windows of the bins whose mean energy is above `gateEnergy`. */
  function sumWindows (gateEnergy) {
    let count = 0
    let energySum = 0
    let bin = BIN_COUNT
    while (bin > 0 && energySums[bin - 1] >= gateEnergy * counts[bin - 1]) {
      bin--
      count += counts[bin]
      energySum += energySums[bin]
    }
    return { firstBin: bin, count, meanEnergy: count > 0 ? energySum / count : 0 }
  }

  const applyRelativeGate = gateLu => sumWindows(sumWindows(0).meanEnergy * 10 ** (gateLu / 10))

  function findPercentileLufs ({ firstBin, count }, fraction) {
    let bin = firstBin
    for (let rank = Math.round((count - 1) * fraction); rank >= counts[bin]; bin++) rank -= counts[bin]
    return convertEnergyToLufs(energySums[bin] / counts[bin])
  }

  return {
    addWindow,
    /** null when no window passes the absolute gate. */
    getIntegratedLufs () {
      const { count, meanEnergy } = applyRelativeGate(INTEGRATED_GATE_LU)
      return count > 0 ? convertEnergyToLufs(meanEnergy) : null
    },
    getRangeLu () {
      const gated = applyRelativeGate(RANGE_GATE_LU)
      return gated.count > 0 ? findPercentileLufs(gated, 0.95) - findPercentileLufs(gated, 0.1) : 0
    }
  }
}

/** Takes the energy of each 100 ms interval in turn. */
export function createLoudnessMeter () {
  const momentary = createLoudnessHistogram()
  const shortTerm = createLoudnessHistogram()
  const recentEnergies = new Float64Array(INTERVALS_PER_SHORT_TERM_WINDOW)
  let intervalCount = 0
  let momentarySum = 0
  let shortTermSum = 0

  function addInterval (energy) {
    const getEarlierEnergy = age => recentEnergies[(intervalCount + INTERVALS_PER_SHORT_TERM_WINDOW - age) % INTERVALS_PER_SHORT_TERM_WINDOW]
    momentarySum += energy - getEarlierEnergy(INTERVALS_PER_MOMENTARY_WINDOW)
    shortTermSum += energy - getEarlierEnergy(INTERVALS_PER_SHORT_TERM_WINDOW)
    recentEnergies[intervalCount % INTERVALS_PER_SHORT_TERM_WINDOW] = energy
    intervalCount++
    if (intervalCount >= INTERVALS_PER_MOMENTARY_WINDOW) momentary.addWindow(momentarySum / INTERVALS_PER_MOMENTARY_WINDOW)
    if (intervalCount >= INTERVALS_PER_SHORT_TERM_WINDOW) shortTerm.addWindow(shortTermSum / INTERVALS_PER_SHORT_TERM_WINDOW)
  }

  return { addInterval, getIntegratedLufs: momentary.getIntegratedLufs, getRangeLu: shortTerm.getRangeLu }
}
