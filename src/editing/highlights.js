import { waitForDelay } from '#app/common/clock.js'
import { requireAssetRecord } from './asset-timeline.js'
import { detectHighlights } from './detect-highlights.js'

/** Standout moments, found in the analysis file of a Session's original. */
export function createHighlights ({ library, analyses, clock }) {
  /** Resolves to Highlights (see detect-highlights.js), best first. */
  async function findHighlights (sessionId, { signal } = {}) {
    const { audioPath } = requireAssetRecord({ sessions: library.getSessionsById(), asset: { sessionId, kind: 'original', id: sessionId } })
    const analysis = await analyses.open(audioPath, { signal })
    return detectHighlights({ levels: await analysis.readLevels(), yieldThread: () => waitForDelay({ clock, delayMs: 0, signal }) })
  }

  return { findHighlights }
}
