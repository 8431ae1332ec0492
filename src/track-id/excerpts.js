// The audio that leaves the phone: mono mu-law at 5 kHz, the format of functions/track-id/audio-format.js.
import { formatSeconds } from '#app/media/transcoder.js'

export const EXCERPT_SAMPLE_RATE = 5000

// The overlap is longer than a match needs, so no track is lost at a boundary. It raises 18 MB an hour to 19.1 MB.
const EXCERPT_STEP_MS = 288000
const EXCERPT_OVERLAP_MS = 18000

/** The `{ startMs, durationMs }` of each excerpt of a set. */
export function planExcerpts (setDurationMs) {
  const excerptCount = Math.max(1, Math.ceil((setDurationMs - EXCERPT_OVERLAP_MS) / EXCERPT_STEP_MS))
  return Array.from({ length: excerptCount }, (_, index) => {
    const startMs = index * EXCERPT_STEP_MS
    return { startMs, durationMs: Math.min(EXCERPT_STEP_MS + EXCERPT_OVERLAP_MS, setDurationMs - startMs) }
  })
}

/** Returns the encoded bytes of at most `durationMs` of the input that `inputArgs` opens. It writes one file in `directory`. */
export async function encodeExcerpt ({ transcoder, mediaStore, directory, inputArgs, durationMs, signal }) {
  const path = `${directory}/excerpt.ul`
  // Mu-law noise follows the signal's level, which the bass would otherwise set.
  const formatArgs = ['-af', 'highpass=f=120', '-ac', '1', '-ar', String(EXCERPT_SAMPLE_RATE), '-f', 'mulaw']
  await transcoder.runCommand({ args: [...inputArgs, '-t', formatSeconds(durationMs), ...formatArgs, mediaStore.getAbsolutePath(path)], signal })
  return mediaStore.read(path, 0, (await mediaStore.get(path)).sizeBytes)
}
