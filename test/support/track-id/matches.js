/** A match as the identifyExcerpt function returns it. Its reference id follows from `title`. */
export function createMatch ({ title = 'Paper Moon', startMs = 0, ...fields } = {}) {
  return { referenceId: `id of ${title}`, artist: 'Fifth Artist', title, startMs, endMs: startMs + 180000, evidence: 8, confidence: 0.96, isConclusive: true, ...fields }
}

/** A row that the user typed. */
export function createManualTrack (fields) {
  return { id: 'row', atMs: 0, artist: 'Fifth Artist', title: 'Paper Moon', source: 'manual', confidence: null, externalId: null, ...fields }
}

/** `trackCount` entries of My tracks, as the listReferenceTracks function returns them. */
export function createTrackList (trackCount) {
  const tracks = Array.from({ length: trackCount }, (_, index) => ({ id: `id${index}`, artist: `Artist ${index}`, title: `Title ${index}`, durationMs: 372000, addedAt: -index }))
  return { tracks, maxTrackCount: 5000, catalogueTrackCount: 0 }
}
