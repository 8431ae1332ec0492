import { UserError } from '#app/common/errors.js'

export const TARGET_LUFS = { minimum: -16, maximum: -6, step: 0.5, initial: -9 }
export const CEILING_DB = { minimum: -3, maximum: -0.1, step: 0.1, initial: -1 }
export const MAX_GAIN_DB = 24

// True-peak meters differ in their filters. On minutes of limited noise, ffmpeg's reads 0.3 dB above ours.
const CEILING_MARGIN_DB = 0.4
const MIN_DURATION_MS = 1000

/** The level at which the limiter works. */
export const getThresholdDb = ceilingDb => ceilingDb - CEILING_MARGIN_DB

export function assertMasterSettings ({ targetLufs, ceilingDb }) {
  assertInRange(targetLufs, TARGET_LUFS, 'target loudness', 'LUFS')
  assertInRange(ceilingDb, CEILING_DB, 'limiter ceiling', 'dBTP')
}

function assertInRange (value, { minimum, maximum }, name, unit) {
  if (!Number.isFinite(value) || value < minimum || value > maximum) {
    throw new UserError(`Choose a ${name} from ${minimum} to ${maximum} ${unit}.`, { code: 'invalid-setting' })
  }
}

export function assertMasterable ({ summary, loudness }) {
  if (summary.durationMs < MIN_DURATION_MS) {
    throw new UserError('This audio is too short to master. Measuring loudness takes at least one second of sound.', { code: 'too-short' })
  }
  if (loudness.integratedLufs === null) {
    throw new UserError('This audio is silent, so there is no loudness to set. Check the meters in Record setup before your next set.', { code: 'silent' })
  }
}
