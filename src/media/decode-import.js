import { convertFramesToMs } from '#app/audio/format.js'
import { openWavSource } from '#app/audio/wav-file.js'
import { UserError } from '#app/common/errors.js'
import { assertFreeSpace } from '#app/files/free-space.js'
import { MAX_IMPORT_HOURS, MAX_IMPORT_MS, countDecodeErrors, createDecodeArgs, hasNanSamples, parsePeakDb } from './import-commands.js'
import { createDamagedFileError } from './inspect-media.js'
import { scaleProgress, trackOutputTime } from './progress.js'
import { TranscoderError } from './transcoder.js'

// How much less audio than its header states a sound file can decode to. The other containers only estimate a duration.
const MAX_SHORTFALL_MS_BY_CONTAINER = { flac: 2, aiff: 2, ogg: 500, mov: 500 }
// A tag or a partial frame at the end of a sound file costs one error.
const MAX_HARMLESS_ERROR_COUNT = 1
// Covers the rounding of the logged peak and of the gain.
const GAIN_MARGIN_DB = 0.0002
const FIRST_PASS_SHARE = 0.6

export function assertImportDuration (durationMs) {
  if (durationMs > MAX_IMPORT_MS) {
    throw new UserError(`This file is longer than ${MAX_IMPORT_HOURS} hours. Split it into shorter parts and import those.`, { code: 'too-long' })
  }
}

/** Decodes `media` to a WAV at `audioPath`. Resolves to notes that tell the user what was changed. */
export async function decodeImport ({ transcoder, mediaStore, media, audioPath, signal, onProgress }) {
  async function runDecoder (gainDb, onPassProgress) {
    const args = createDecodeArgs({ media, gainDb, outputPath: mediaStore.getAbsolutePath(audioPath) })
    try {
      const { log } = await transcoder.runCommand({ args, signal, onProgress: trackOutputTime(onPassProgress, media.durationMs) })
      return log
    } catch (error) {
      if (!(error instanceof TranscoderError)) throw error
      await assertFreeSpace({ mediaStore, sizeBytes: 0 })
      if (/Decoder .* not found|no decoder found/.test(error.log)) {
        throw new UserError('The sound in this file is copy-protected, or in a codec that Boothtape cannot read. Export it as WAV, then import that.', { code: 'unsupported-codec', cause: error })
      }
      throw createDamagedFileError(error)
    }
  }

  const log = await runDecoder(0, scaleProgress(onProgress, 0, FIRST_PASS_SHARE))
  const { frameCount } = await openWavSource({ mediaStore, path: audioPath })
  const durationMs = convertFramesToMs(frameCount)
  const peakDb = parsePeakDb(log)
  const isIncomplete = media.durationMs - durationMs > (MAX_SHORTFALL_MS_BY_CONTAINER[media.container] ?? Infinity)
  if (isIncomplete || peakDb === Infinity || hasNanSamples(log)) throw createDamagedFileError()
  if (frameCount === 0) throw new UserError('This file holds no sound. Choose another file.', { code: 'no-audio' })
  assertImportDuration(durationMs)

  if (peakDb > 0) await runDecoder(-peakDb - GAIN_MARGIN_DB, scaleProgress(onProgress, FIRST_PASS_SHARE, 1))

  return [
    media.audio.channelCount > 2 && `The file has ${media.audio.channelCount} channels. The first two were imported.`,
    peakDb > 0 && `Turned down by ${peakDb < 0.1 ? 'less than 0.1' : peakDb.toFixed(1)} dB so that it does not clip.`,
    countDecodeErrors(log) > MAX_HARMLESS_ERROR_COUNT && 'Parts of the file are damaged and were skipped.'
  ].filter(Boolean)
}
