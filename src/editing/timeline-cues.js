import { convertFramesToMs, convertMsToFrames } from '#app/audio/format.js'
import { listSegments } from './timeline.js'

const convertToTimelineMs = (region, sourceFrame) => convertFramesToMs(region.startFrame + Math.max(0, sourceFrame - region.sourceStartFrame))

/** The `spans`, each `{ startFrame, endFrame }` in source frames, that overlap `region`. A callback per span is slow on Hermes. */
function filterSpans (spans, { sourceStartFrame, frameCount }) {
  const sourceEndFrame = sourceStartFrame + frameCount
  const overlappingSpans = []
  for (let index = 0; index < spans.length; index++) {
    const span = spans[index]
    if (span.startFrame < sourceEndFrame && span.endFrame > sourceStartFrame) overlappingSpans.push(span)
  }
  return overlappingSpans
}

function listMarkSpans ({ marks, frameCount }) {
  return marks.map(mark => {
    // A Mark made as the recording ended belongs to its last frame.
    const startFrame = Math.min(convertMsToFrames(mark.atMs), frameCount - 1)
    return { mark, startFrame, endFrame: startFrame + 1 }
  })
}

function mapMarks ({ sessions, timeline }) {
  const spansBySessionId = {}
  const marks = timeline.parts.flatMap(part => {
    spansBySessionId[part.sessionId] ??= listMarkSpans(sessions[part.sessionId])
    return filterSpans(spansBySessionId[part.sessionId], part).map(({ mark, startFrame }) => ({ ...mark, atMs: convertToTimelineMs(part, startFrame) }))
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
  const spansBySessionId = {}
  const listedUntimedTracks = new Set()
  const tracks = []
  let playingTrack = null

  for (const segment of listSegments(timeline)) {
    spansBySessionId[segment.sessionId] ??= listTrackSpans(sessions[segment.sessionId].tracks)
    const trackBeforeSplice = playingTrack
    for (const { track, startFrame } of filterSpans(spansBySessionId[segment.sessionId], segment)) {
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
