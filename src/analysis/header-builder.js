import { convertGainToDb } from '#app/audio/decibels.js'
import { BLOCKS_PER_INTERVAL, ENERGY, PEAK, RECORD_LENGTH, countRecords } from '#app/audio/level-records.js'
import { createLoudnessMeter } from '#app/audio/loudness.js'
import { createOverviewBuilder } from './overview.js'

const roundFigure = value => value === null ? null : Math.round(value * 100) / 100

/** Accumulates what the header of the analysis file holds: the loudness figures and the overview. */
export function createHeaderBuilder () {
  const meter = createLoudnessMeter()
  const { addIntervals: addToOverview, getOverview } = createOverviewBuilder()
  let truePeak = 0

  /** `intervals` cover `blockCount` blocks. An incomplete last interval counts for the peak but not for loudness. */
  function addIntervals (intervals, blockCount) {
    const completeCount = Math.floor(blockCount / BLOCKS_PER_INTERVAL)
    for (let index = 0, count = countRecords(intervals); index < count; index++) {
      const peak = intervals[index * RECORD_LENGTH + PEAK]
      if (peak > truePeak) truePeak = peak
      if (index < completeCount) meter.addInterval(intervals[index * RECORD_LENGTH + ENERGY])
    }
    addToOverview(intervals)
  }

  const getIntegratedLufs = () => roundFigure(meter.getIntegratedLufs())

  function getHeader (frameCount) {
    const loudness = {
      integratedLufs: getIntegratedLufs(),
      truePeakDb: truePeak > 0 ? roundFigure(convertGainToDb(truePeak)) : null,
      lra: roundFigure(meter.getRangeLu())
    }
    return { frameCount, loudness, overview: getOverview() }
  }

  return { addIntervals, getIntegratedLufs, getOverview, getHeader }
}
