import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getAssetCues, getAssetTimeline } from '#app/editing/asset-timeline.js'

const createTrack = (title, atMs) => ({ id: title, atMs, artist: 'Artist', title })

const BASE_SESSION = {
  frameCount: 48 * 100000,
  marks: [{ id: 'early', atMs: 10000 }, { id: 'middle', atMs: 40000 }, { id: 'last', atMs: 100000 }],
  tracks: [createTrack('One', 0), createTrack('Two', 35000), createTrack('Three', 70000)],
  masters: [{ id: 'ofEdit', editId: 'edit' }, { id: 'ofOriginal', editId: null }],
  clips: [{ id: 'clip', startMs: 30000, endMs: 50000 }]
}
const CUT = { type: 'cut', startMs: 20000, endMs: 50000 }
const JOIN = { type: 'join', sourceSessionId: 'b', startMs: 0, endMs: 100000, durationMs: 2000 }

function createInput ({ kind = 'edit', id = kind, ops = [CUT], undoIndex = ops.length, fields, otherFields }) {
  const sessions = {
    a: { ...BASE_SESSION, id: 'a', edits: [{ id: 'edit', ops, undoIndex }], ...fields },
    b: { ...BASE_SESSION, id: 'b', marks: [], tracks: [], ...otherFields }
  }
  return { sessions, asset: { sessionId: 'a', kind, id } }
}

const listMarks = options => getAssetCues(createInput(options)).marks.map(({ id, atMs }) => [id, atMs])
const listTracks = options => getAssetCues(createInput(options)).tracks.map(({ title, atMs }) => [title, atMs])

test('the original has one segment', () => {
  assert.deepEqual(getAssetTimeline(createInput({ kind: 'original' })).segments, [{ sessionId: 'a', sourceStartFrame: 0, startFrame: 0, frameCount: 4800000 }])
})

test('a master follows the timeline of its edit', () => {
  assert.deepEqual(getAssetTimeline(createInput({ kind: 'master', id: 'ofEdit' })), getAssetTimeline(createInput({})))
})

test('a master of the original keeps the cues of the session', () => {
  assert.deepEqual(getAssetCues(createInput({ kind: 'master', id: 'ofOriginal' })), { marks: BASE_SESSION.marks, tracks: BASE_SESSION.tracks })
})

test('operations past undoIndex are not applied', () => {
  assert.equal(getAssetTimeline(createInput({ undoIndex: 0 })).frameCount, 4800000)
})

test('a deleted asset is reported by kind', () => {
  assert.throws(() => getAssetTimeline(createInput({ kind: 'clip', id: 'gone' })), /This clip has been deleted/)
})

test('a cut drops the marks inside it and moves the later ones', () => {
  assert.deepEqual(listMarks({}), [['early', 10000], ['last', 70000]])
})

test('a track whose start was cut starts at the splice', () => {
  assert.deepEqual(listTracks({}), [['One', 0], ['Two', 20000], ['Three', 40000]])
})

test('a track that was cut whole is dropped', () => {
  assert.deepEqual(listTracks({ ops: [{ type: 'cut', startMs: 35000, endMs: 70000 }] }), [['One', 0], ['Three', 35000]])
})

test('a cut inside a track does not repeat the track', () => {
  assert.deepEqual(listTracks({ ops: [{ type: 'cut', startMs: 40000, endMs: 50000 }] }), [['One', 0], ['Two', 35000], ['Three', 60000]])
})

test('a joined session contributes its marks', () => {
  assert.deepEqual(listMarks({ ops: [JOIN], fields: { marks: [] }, otherFields: { marks: [{ id: 'joined', atMs: 500 }] } }), [['joined', 98500]])
})

test('a track that continues in the joined session is listed once', () => {
  const tracks = [{ ...createTrack('Three', 0), id: 'other' }, createTrack('Four', 9000)]

  assert.deepEqual(listTracks({ ops: [JOIN], otherFields: { tracks } }), [['One', 0], ['Two', 35000], ['Three', 70000], ['Four', 107000]])
})

test('a repeated range gives its cues distinct ids', () => {
  const { tracks } = getAssetCues(createInput({ ops: [{ ...JOIN, sourceSessionId: 'a' }] }))

  assert.equal(new Set(tracks.map(track => track.id)).size, 6)
})

test('a track without a time keeps its position in the play order', () => {
  const tracks = [createTrack('One', 0), createTrack('Untimed', null), createTrack('Three', 70000)]

  assert.deepEqual(listTracks({ fields: { tracks } }), [['One', 0], ['Untimed', null], ['Three', 40000]])
})

test('a clip lists only the timed tracks that play in it', () => {
  const tracks = [createTrack('One', 0), createTrack('Untimed', null), ...BASE_SESSION.tracks.slice(1)]

  assert.deepEqual(listTracks({ kind: 'clip', fields: { tracks } }), [['One', 0], ['Two', 5000]])
})
