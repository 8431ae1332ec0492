import { INTERVAL_MS, RECORD_LENGTH, countRecords, resampleRecords, sliceRecords } from '#app/audio/level-records.js'

export const OVERVIEW_CAPACITY = 4096

/** The levels of a whole set in at most 4096 records. Whenever they are full, the resolution halves. */
export function createOverviewBuilder () {
  const records = new Float32Array(OVERVIEW_CAPACITY * RECORD_LENGTH)
  let recordCount = 0
  let recordMs = INTERVAL_MS
  let pendingIntervals = new Float32Array(RECORD_LENGTH)
  let pendingCount = 0

  function storePendingRecord () {
    const record = resampleRecords({ records: pendingIntervals, recordMs: INTERVAL_MS, outputCount: 1, endIndex: pendingCount })
    records.set(record, recordCount * RECORD_LENGTH)
  }

  function halveResolution () {
    recordCount /= 2
    records.set(resampleRecords({ records, recordMs, outputCount: recordCount }))
    recordMs *= 2
    pendingIntervals = new Float32Array(2 * pendingIntervals.length)
  }

  function addIntervals (intervals) {
    for (let index = 0; index < countRecords(intervals);) {
      const taken = sliceRecords(intervals, index, index + countRecords(pendingIntervals) - pendingCount)
      pendingIntervals.set(taken, pendingCount * RECORD_LENGTH)
      pendingCount += countRecords(taken)
      index += countRecords(taken)
      if (pendingCount < countRecords(pendingIntervals)) return

      storePendingRecord()
      pendingCount = 0
      recordCount++
      if (recordCount === OVERVIEW_CAPACITY) halveResolution()
    }
  }

  /** `{ records, recordMs }`, valid until the next `addIntervals`. */
  function getOverview () {
    if (pendingCount > 0) storePendingRecord()
    return { records: sliceRecords(records, 0, recordCount + (pendingCount > 0 ? 1 : 0)), recordMs }
  }

  return { addIntervals, getOverview }
}
