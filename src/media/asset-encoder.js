import { SAMPLE_RATE } from '#app/audio/format.js'
import { createWavWriter } from '#app/audio/wav-file.js'
import { getWavSizeBytes } from '#app/audio/wav-header.js'
import { UserError, throwIfCancelled } from '#app/common/errors.js'
import { getAssetTimeline, requireAssetRecord } from '#app/editing/asset-timeline.js'
import { assertFreeSpace } from '#app/files/free-space.js'
import { createMuxArgs, createRemuxArgs } from './export-commands.js'
import { AAC_BITRATE_KBPS } from './export-formats.js'
import { formatMetadataFile, getExportMetadata } from './export-metadata.js'
import { scaleProgress, trackOutputTime } from './progress.js'
import { TranscoderError } from './transcoder.js'
import { createVideoTrack } from './video-track.js'

// A copy does little work per sample, so the cost of each file call dominates with short chunks.
const COPY_CHUNK_FRAMES = 8 * SAMPLE_RATE
const RENDER_SHARE = 0.2
const VIDEO_ENCODING_END = 0.85

/** Writes an Asset as WAV, AAC or video. */
export function createAssetEncoder ({ transcoder, titleRenderer, mediaStore, temporaryFiles, library, assetAudio, notices }) {
  const videoTrack = createVideoTrack({ transcoder, titleRenderer, mediaStore, library })
  const getRecord = asset => requireAssetRecord({ sessions: library.getSessionsById(), asset })

  /** Resolves to `{ sizeBytes, requiredBytes, videoPlan }`. The size is exact for WAV, and follows from the bitrate otherwise. */
  async function planExport ({ asset, format }) {
    const { frameCount } = getAssetTimeline({ sessions: library.getSessionsById(), asset })
    if (format === 'wav') return { sizeBytes: getWavSizeBytes(frameCount), requiredBytes: getWavSizeBytes(frameCount), videoPlan: null }
    const videoPlan = format === 'video' ? await videoTrack.planAsset(asset) : null
    const bitrateKbps = AAC_BITRATE_KBPS + (videoPlan?.bitrateKbps ?? 0)
    const sizeBytes = Math.ceil(frameCount / SAMPLE_RATE * bitrateKbps * 1000 / 8)
    // Encoded parts and the joined file exist at the same time.
    return { sizeBytes, requiredBytes: videoPlan?.mode === 'encode' ? 2 * sizeBytes : sizeBytes, videoPlan }
  }

  // FFmpeg would give 24-bit audio an extensible header, which many club players refuse.
  async function writeWav ({ asset, path, signal, onProgress }) {
    // A Master has no source but its file, and rendering that again must be cancellable.
    if (asset.kind === 'master') await assetAudio.prepareFile(asset, { signal })
    const source = await assetAudio.openSource(asset)
    const writer = createWavWriter({ mediaStore, path })
    while (writer.frameCount < source.frameCount) {
      throwIfCancelled(signal)
      await writer.append(await source.readFrames(writer.frameCount, COPY_CHUNK_FRAMES))
      onProgress?.(writer.frameCount / source.frameCount)
    }
    await writer.finish()
  }

  async function writeMp4 ({ asset, videoPlan, directory, path, signal, onProgress }) {
    const { durationMs, renderedPath, path: clipVideoPath } = getRecord(asset)
    const outputPath = mediaStore.getAbsolutePath(path)
    if (videoPlan && clipVideoPath && await mediaStore.get(clipVideoPath)) {
      return transcoder.runCommand({ args: createRemuxArgs({ inputPath: mediaStore.getAbsolutePath(clipVideoPath), outputPath }), signal })
    }

    const renderEnd = asset.kind === 'original' || renderedPath ? 0 : RENDER_SHARE
    const muxStart = videoPlan?.mode === 'encode' ? VIDEO_ENCODING_END : renderEnd
    const audioPath = await assetAudio.prepareFile(asset, { signal, onProgress: scaleProgress(onProgress, 0, renderEnd) })
    const videoInput = videoPlan &&
      await videoTrack.prepareInput({ asset, plan: videoPlan, audioPath, directory, signal, onProgress: scaleProgress(onProgress, renderEnd, muxStart) })

    const metadataPath = `${directory}/metadata.txt`
    const metadata = getExportMetadata({ sessions: library.getSessionsById(), asset })
    await mediaStore.write(metadataPath, 0, new TextEncoder().encode(formatMetadataFile(metadata)))
    const args = createMuxArgs({
      audioPath: mediaStore.getAbsolutePath(audioPath),
      metadataPath: mediaStore.getAbsolutePath(metadataPath),
      // `durationMs` is rounded, so one more millisecond keeps the last samples.
      video: videoInput && { ...videoInput, durationMs: durationMs + 1 },
      outputPath
    })
    await transcoder.runCommand({ args, signal, onProgress: trackOutputTime(scaleProgress(onProgress, muxStart, 1), durationMs) })
  }

  /** Nothing appears at `outputPath` until the file is complete. */
  async function exportAsset ({ asset, format, outputPath, signal, onProgress }) {
    if (getRecord(asset).durationMs === 0) throw new UserError('This session holds no audio, so there is nothing to export.', { code: 'no-audio' })
    const { requiredBytes, videoPlan } = await planExport({ asset, format })
    await assertFreeSpace({ mediaStore, sizeBytes: requiredBytes })

    await temporaryFiles.runInDirectory(async directory => {
      const options = { asset, videoPlan, directory, path: `${directory}/output`, signal, onProgress }
      try {
        await (format === 'wav' ? writeWav(options) : writeMp4(options))
      } catch (error) {
        if (!(error instanceof TranscoderError)) throw error
        await assertFreeSpace({ mediaStore, sizeBytes: 0 })
        throw new UserError('This phone could not encode the file. Try again with Boothtape on screen, or export it as WAV.', { code: 'encoding-failed', cause: error })
      }
      throwIfCancelled(signal)
      await mediaStore.move(options.path, outputPath)
    })
    if (videoPlan?.hasDamagedVideo) notices.emit({ tone: 'info', message: 'The video file is damaged, so the title card takes its place.' })
  }

  return { planExport, exportAsset }
}
