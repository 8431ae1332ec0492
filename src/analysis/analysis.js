import { convertFramesToMs } from '#app/audio/format.js'
import { BASS_ENERGY, ENERGY, INTERVAL_MS, countBlocks, extractField } from '#app/audio/level-records.js'
import { openWavSource } from '#app/audio/wav-file.js'
import { BLOCK_TIER, INTERVAL_TIER, PAGE_FRAMES, countPages, createAnalysisFile, getPageFrameCount } from './analysis-file.js'
import { getAnalysisPath } from './analysis-path.js'
import { createHeaderBuilder } from './header-builder.js'
import { createPageReader } from './page-reader.js'
import { createSummary, createWaveform, getWaveformScale } from './waveform.js'

// With two records per bar, a sound is drawn less than half a bar away from its time.
const MIN_RECORDS_PER_BAR = 2

/** Opens the analysis of the WAV at `audioPath`. Without a valid header, it analyses only the missing pages. */
export async function openAnalysis ({ mediaStore, audioPath, signal, onProgress }) {
  const source = await openWavSource({ mediaStore, path: audioPath })
  const { frameCount } = source
  const file = createAnalysisFile({ mediaStore, path: getAnalysisPath(audioPath) })
  const { readPages, readRecords } = createPageReader({ file, source })
  const header = await file.readHeader(frameCount) ?? await rebuildHeader()
  const { loudness, overview } = header
  const scale = getWaveformScale(overview)

  async function rebuildHeader () {
    const headerBuilder = createHeaderBuilder()
    await readPages({
      tier: INTERVAL_TIER,
      signal,
      handlePage (intervals, pageIndex) {
        headerBuilder.addIntervals(intervals, countBlocks(getPageFrameCount({ frameCount, pageIndex })))
        onProgress?.((pageIndex + 1) / countPages(frameCount))
      }
    })
    const rebuiltHeader = headerBuilder.getHeader(frameCount)
    await file.writeHeader(rebuiltHeader)
    return rebuiltHeader
  }

  /** Reads the coarsest resolution that serves. Bars outside the audio are 0. */
  async function readWaveform ({ startMs, endMs, barCount }) {
    const maxRecordMs = (endMs - startMs) / barCount / MIN_RECORDS_PER_BAR
    if (maxRecordMs >= overview.recordMs) return createWaveform({ ...overview, startMs, endMs, barCount, scale })

    const tier = maxRecordMs >= INTERVAL_MS ? INTERVAL_TIER : BLOCK_TIER
    const recordMs = convertFramesToMs(tier.recordFrames)
    const startIndex = Math.floor(startMs / recordMs)
    const records = await readRecords({ tier, startIndex, endIndex: Math.ceil(endMs / recordMs) })
    const originMs = startIndex * recordMs
    return createWaveform({ records, recordMs, startMs: startMs - originMs, endMs: endMs - originMs, barCount, scale })
  }

  /** `energy` and `bassEnergy` are Float32Arrays of mean squares, as level-records.js defines them. */
  async function readLevels () {
    const energy = new Float32Array(Math.ceil(frameCount / INTERVAL_TIER.recordFrames))
    const bassEnergy = new Float32Array(energy.length)
    await readPages({
      tier: INTERVAL_TIER,
      handlePage (intervals, pageIndex) {
        const startIndex = pageIndex * PAGE_FRAMES / INTERVAL_TIER.recordFrames
        energy.set(extractField(intervals, ENERGY), startIndex)
        bassEnergy.set(extractField(intervals, BASS_ENERGY), startIndex)
      }
    })
    return { intervalMs: INTERVAL_MS, energy, bassEnergy }
  }

  return {
    frameCount,
    /** `integratedLufs` is null for silence and for under 400 ms of audio, and `truePeakDb` for digital silence. */
    loudness,
    overview,
    summary: createSummary(header),
    readWaveform,
    readLevels,
    readBlocks: (startIndex, endIndex) => readRecords({ tier: BLOCK_TIER, startIndex, endIndex })
  }
}
