import { UserError } from '#app/common/errors.js'
import { ASSET_KIND_LABELS, findAssetRecord } from '#app/library/assets.js'
import { getClipOperations } from './clip-range.js'
import { getAppliedOperations } from './history.js'
import { buildTimeline, listSegments } from './timeline.js'
import { getTimelineCues } from './timeline-cues.js'

/** The record of `asset`. Throws a UserError when it has been deleted. */
export function requireAssetRecord ({ sessions, asset }) {
  const record = findAssetRecord(sessions[asset.sessionId], asset)
  if (record) return record
  const noun = asset.kind === 'original' ? 'session' : ASSET_KIND_LABELS[asset.kind].toLowerCase()
  throw new UserError(`This ${noun} has been deleted.`, { code: 'asset-missing' })
}

function getAssetOperations ({ sessions, asset }) {
  const record = requireAssetRecord({ sessions, asset })
  if (asset.kind === 'edit') return getAppliedOperations(record)
  if (asset.kind === 'clip') return getClipOperations(record)
  if (asset.kind === 'master' && record.editId) return getAssetOperations({ sessions, asset: { ...asset, kind: 'edit', id: record.editId } })
  return []
}

/**
 * The Timeline (see timeline.js) of an Asset of any kind, plus its `segments`:
 * `{ sessionId, sourceStartFrame, startFrame, frameCount }` in order, without gap or overlap.
 * `sessions` holds every Session by id.
 */
export function getAssetTimeline ({ sessions, asset }) {
  const timeline = buildTimeline({ sessions, sessionId: asset.sessionId, ops: getAssetOperations({ sessions, asset }) })
  return { ...timeline, segments: listSegments(timeline) }
}

/** `{ marks, tracks }` with `atMs` measured in the Asset's own audio. Playback and every export use this mapping. */
export function getAssetCues ({ sessions, asset }) {
  const ops = getAssetOperations({ sessions, asset })
  const session = sessions[asset.sessionId]
  if (ops.length === 0) return { marks: session.marks, tracks: session.tracks }

  const { marks, tracks } = getTimelineCues({ sessions, timeline: buildTimeline({ sessions, sessionId: session.id, ops }) })
  // A track without a time is unlikely to be in a short excerpt.
  return { marks, tracks: asset.kind === 'clip' ? tracks.filter(track => track.atMs !== null) : tracks }
}
