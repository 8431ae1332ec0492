import { openTimelineSource } from './timeline-source.js'
import { readTimelineWaveform } from './timeline-waveform.js'

/** The sound and the picture of a Timeline that is not saved. */
export function createTimelinePreviews ({ library, mediaStore, analyses }) {
  return {
    openSource: timeline => openTimelineSource({ mediaStore, sessions: library.getSessionsById(), timeline }),
    readWaveform: ({ signal, ...range }) =>
      readTimelineWaveform({ ...range, openAnalysis: sessionId => analyses.open(library.getSession(sessionId).audioPath, { signal }) })
  }
}
