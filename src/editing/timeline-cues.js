import { convertFramesToMs, convertMsToFrames } from '#app/audio/format.js'
import { listSegments } from './timeline.js'

const convertToTimelineMs = (region, sourceFrame) => convertFramesToMs(region.startFrame + Math.max(0, sourceFrame - region.sourceStartFrame))

function mapMarks ({ sessions, timeline }) {
  const marks = timeline.parts.flatMap(part => {
    const session = sessions[part.sessionId]
    return session.marks.flatMap(mark => {
      // A Mark made as the recording ended belongs to its last frame.
      const frame = Math.min(convertMsToFrames(mark.atMs), session.frameCount - 1)
      const isKept = frame >= part.sourceStartFrame && frame < part.sourceStartFrame + part.frameCount
      return isKept ? [{ ...mark, atMs: convertToTimelineMs(part, frame) }] : []
    })
  })
  return marks.sort((first, second) => first.atMs - second.atMs)
}

/** The source frames in which each track plays. A track without a time may play anywhere between its timed neighbours. */
function listTrackSpans (tracks) {
  let startFrame = 0
  return tracks.map((track, index) => {
    if (track.atMs !== null) startFrame = convertMsToFrames(track.atMs)
    const nextTrack = tracks.slice(index + 1).find(({ atMs }) => atMs !== null)
    return { track, startFrame, endFrame: Math.max(startFrame + 1, nextTrack ? convertMsToFrames(nextTrack.atMs) : Infinity) }
  })
}

const isSameRecording = (first, second) => first.title !== '' && first.title === second.title && first.artist === second.artist

function mapTracks ({ sessions, timeline }) {
  const spansBySessionId = new Map()
  const listedUntimedTracks = new Set()
  const tracks = []
  let playingTrack = null

  for (const segment of listSegments(timeline)) {
    if (!spansBySessionId.has(segment.sessionId)) spansBySessionId.set(segment.sessionId, listTrackSpans(sessions[segment.sessionId].tracks))
    const trackBeforeSplice = playingTrack
    for (const { track, startFrame, endFrame } of spansBySessionId.get(segment.sessionId)) {
      if (endFrame <= segment.sourceStartFrame || startFrame >= segment.sourceStartFrame + segment.frameCount) continue
      if (track.atMs === null) {
        if (!listedUntimedTracks.has(track)) tracks.push(track)
        listedUntimedTracks.add(track)
        continue
      }
      const isContinuation = trackBeforeSplice !== null && startFrame <= segment.sourceStartFrame &&
        (track === trackBeforeSplice || isSameRecording(track, trackBeforeSplice))
      if (!isContinuation) tracks.push({ ...track, atMs: convertToTimelineMs(segment, startFrame) })
      playingTrack = track
    }
  }
  return tracks
}

/** A range that is joined again repeats its cues, and lists need a distinct key for each. */
function makeIdsUnique (cues) {
  const seenIds = new Set()
  return cues.map((cue, index) => {
    const id = seenIds.has(cue.id) ? `${cue.id}-${index}` : cue.id
    seenIds.add(id)
    return { ...cue, id }
  })
}

/**
 * The Marks and tracks of every Session in `timeline`, with `atMs` on that Timeline.
 * A removed Mark is dropped. A track whose start was removed starts at the splice.
 */
export function getTimelineCues ({ sessions, timeline }) {
  return { marks: makeIdsUnique(mapMarks({ sessions, timeline })), tracks: makeIdsUnique(mapTracks({ sessions, timeline })) }
}
