import { getSessionDirectory } from './session-record.js'

/**
 * An Asset names something that can be played, exported or published.
 * The original's id is the id of its Session.
 *
 * @typedef {{ sessionId: string, kind: 'original'|'edit'|'master'|'clip', id: string }} Asset
 */

export const ASSET_KIND_LABELS = { original: 'Original', edit: 'Edit', master: 'Master', clip: 'Clip' }

const LIST_FIELD_BY_KIND = { edit: 'edits', master: 'masters', clip: 'clips' }

export function getOriginalAsset (session) {
  return { sessionId: session.id, kind: 'original', id: session.id }
}

export function isSameAsset (first, second) {
  return Boolean(first && second) && first.kind === second.kind && first.id === second.id
}

/** The Session, Edit, Master or Clip record. Each has a `title` and a `durationMs`. */
export function findAssetRecord (session, { kind, id }) {
  return kind === 'original' ? session : session?.[LIST_FIELD_BY_KIND[kind]]?.find(record => record.id === id)
}

export function removeAssetRecord (sessionDraft, { kind, id }) {
  const field = LIST_FIELD_BY_KIND[kind]
  sessionDraft[field] = sessionDraft[field].filter(record => record.id !== id)
}

/** Each Asset of the Session with its `title` and `durationMs`: the original, then Edits, Masters and Clips. */
export function listAssets (session) {
  const derivedAssets = Object.entries(LIST_FIELD_BY_KIND).flatMap(([kind, field]) =>
    session[field].map(({ id, title, durationMs }) => ({ sessionId: session.id, kind, id, title, durationMs }))
  )
  return [{ ...getOriginalAsset(session), title: ASSET_KIND_LABELS.original, durationMs: session.durationMs }, ...derivedAssets]
}

/** Where the WAV of an Edit, Master or Clip is stored once its `renderedPath` is set. */
export function getRenderPath (session, { kind, id }) {
  return `${getSessionDirectory(session)}/${kind}-${id}.wav`
}

const ACTIVE_JOB_STATES = ['queued', 'uploading', 'processing']

export function isAssetBeingPublished (session, { kind, id }) {
  return session.publishJobs.some(job => job.assetKind === kind && job.assetId === id && ACTIVE_JOB_STATES.includes(job.state))
}
