import pLimit from 'p-limit'
import { createBlockAnalyzer } from '#app/audio/block-analyzer.js'
import { createWavWriter } from '#app/audio/wav-file.js'
import { getAnalysisPath } from './analysis-path.js'
import { createAnalysisWriter } from './analysis-writer.js'
import { createOverviewWaveform, createSummary } from './waveform.js'

/**
 * Writes a new WAV and its analysis file in one pass. Only a failure of the WAV rejects a call. A rejected call
 * changes nothing and can be repeated. `analyzer` turns the appended frames into block records.
 */
export function createAudioFileWriter ({ mediaStore, audioPath, analyzer = createBlockAnalyzer() }) {
  const wavWriter = createWavWriter({ mediaStore, path: audioPath })
  const analysisWriter = createAnalysisWriter({ mediaStore, path: getAnalysisPath(audioPath) })
  const runSerially = pLimit(1)

  async function writeFrames (bytes) {
    await wavWriter.append(bytes)
    await analysisWriter.appendBlocks(await analyzer.analyzeFrames(bytes))
  }

  async function writeHeaders () {
    const { frameCount } = await wavWriter.finish()
    await analysisWriter.appendBlocks(await analyzer.flushFrames())
    return createSummary(await analysisWriter.finish(frameCount))
  }

  return {
    get frameCount () { return wavWriter.frameCount },
    /** The analysis of `bytes` runs in one step, so pass at most a second of audio to keep the interface responsive. */
    append: bytes => runSerially(writeFrames, bytes),
    updateHeader: () => runSerially(wavWriter.updateHeader),
    getWaveform: barCount => createOverviewWaveform({ overview: analysisWriter.getOverview(), barCount }),
    /** null until 400 ms of audio have passed the gate. */
    getIntegratedLufs: analysisWriter.getIntegratedLufs,
    /** Resolves to `{ frameCount, durationMs, sizeBytes, integratedLufs, waveform }`. */
    finish: () => runSerially(writeHeaders)
  }
}
