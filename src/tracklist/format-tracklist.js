import { formatDuration } from '#app/common/format.js'
import { normalizeName } from './track-input.js'

const MIN_CHAPTER_DURATION_MS = 10000
const MIN_CHAPTER_COUNT = 3

export const CUE_FRAMES_PER_SECOND = 75

const listTimedTracks = tracks => tracks.filter(track => track.atMs !== null)
const padNumber = number => String(number).padStart(2, '0')
const floorToSecond = atMs => atMs - atMs % 1000

/** DJs write "ID" for a track that they cannot name. */
export function getTrackTitle (track) {
  return track.title || 'ID'
}

/** `Artist - Title` */
export function formatTrackName (track) {
  return [track.artist, getTrackTitle(track)].map(normalizeName).filter(Boolean).join(' - ')
}

const formatLine = ({ atMs, name }) => atMs === null ? name : `${formatDuration(atMs)} ${name}`

/** One `6:12 Artist - Title` line per track. A track without a time has only its name. */
export function formatTracklistText ({ tracks }) {
  return tracks.map(track => formatLine({ atMs: track.atMs, name: formatTrackName(track) })).join('\n')
}

/**
 * Chapters start at 0:00 and last at least 10 s, because one violation makes a video platform ignore them all.
 * A track that would make a shorter chapter shares the chapter before it.
 */
function listChapters ({ tracks, durationMs }) {
  const chapters = []
  for (const track of listTimedTracks(tracks).filter(track => track.atMs < durationMs)) {
    const atMs = floorToSecond(track.atMs)
    // Video descriptions cannot contain angle brackets.
    const name = formatTrackName(track).replace(/</g, '‹').replace(/>/g, '›')
    const previous = chapters[chapters.length - 1]
    const isTooShort = Math.min(atMs - (previous?.atMs ?? 0), durationMs - atMs) < MIN_CHAPTER_DURATION_MS

    if (previous && isTooShort) previous.name += ` / ${name}`
    else if (isTooShort) chapters.push({ atMs: 0, name })
    else if (previous) chapters.push({ atMs, name })
    else chapters.push({ atMs: 0, name: 'Intro' }, { atMs, name })
  }
  return chapters
}

export function formatVideoChapters ({ tracks, durationMs }) {
  return listChapters({ tracks, durationMs }).map(formatLine).join('\n')
}

/** A video platform shows no chapters when there are fewer than three. */
export function hasEnoughChapters ({ tracks, durationMs }) {
  return listChapters({ tracks, durationMs }).length >= MIN_CHAPTER_COUNT
}

/** `mm:ss:ff`, with unbounded minutes. */
function formatCueTime (atMs) {
  const frameCount = Math.round(atMs * CUE_FRAMES_PER_SECOND / 1000)
  const seconds = Math.floor(frameCount / CUE_FRAMES_PER_SECOND)
  return [Math.floor(seconds / 60), seconds % 60, frameCount % CUE_FRAMES_PER_SECOND].map(padNumber).join(':')
}

// The format has no escape for a double quote.
const quoteCueText = text => `"${normalizeName(text).replace(/"/g, "''")}"`

/** A standard cue sheet of the timed tracks, for the WAV file named `audioFileName`. */
export function formatCueSheet ({ tracks, title, audioFileName }) {
  const trackLines = listTimedTracks(tracks).flatMap((track, index) => [
    `  TRACK ${padNumber(index + 1)} AUDIO`,
    `    TITLE ${quoteCueText(getTrackTitle(track))}`,
    ...(track.artist ? [`    PERFORMER ${quoteCueText(track.artist)}`] : []),
    ...(index === 0 && track.atMs > 0 ? ['    INDEX 00 00:00:00'] : []),
    `    INDEX 01 ${formatCueTime(track.atMs)}`
  ])
  return [`TITLE ${quoteCueText(title)}`, `FILE ${quoteCueText(audioFileName)} WAVE`, ...trackLines, ''].join('\r\n')
}
