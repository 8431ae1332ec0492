import { getAssetCues, getAssetTimeline, requireAssetRecord } from '#app/editing/asset-timeline.js'
import { formatTrackName } from '#app/tracklist/format-tracklist.js'
import { EXPORT_FORMATS } from './export-formats.js'
import { convertToSingleLine, createFileName } from './file-name.js'
import { getVideoSync } from './video-sync.js'

/** `Basement set.wav`, or `Basement set - Edit 1.m4a` for anything but the original. */
export function getExportFileName ({ sessions, asset, format }) {
  const record = requireAssetRecord({ sessions, asset })
  const title = asset.kind === 'original' ? record.title : `${sessions[asset.sessionId].title} - ${record.title}`
  return createFileName({ title, extension: EXPORT_FORMATS[format].extension })
}

/** What listeners see: an Edit or a Master carries the title of its set, not its own working name. */
export function getExportMetadata ({ sessions, asset }) {
  const record = requireAssetRecord({ sessions, asset })
  const { tracks } = getAssetCues({ sessions, asset })
  return {
    title: asset.kind === 'clip' ? record.title : sessions[asset.sessionId].title,
    chapters: listChapters({ tracks, durationMs: record.durationMs })
  }
}

/** Equal for two exports only when they would make the same file. The audio of an Asset never changes. */
export function getExportKey ({ sessions, asset, format }) {
  const sessionIds = new Set(getAssetTimeline({ sessions, asset }).segments.map(segment => segment.sessionId))
  const videos = format === 'video' ? [...sessionIds].map(id => [sessions[id].videoPath, getVideoSync(sessions[id])]) : []
  return JSON.stringify([asset.id, getExportFileName({ sessions, asset, format }), getExportMetadata({ sessions, asset }), videos])
}

// An MP4 chapter track has no gaps and no empty chapters.
function listChapters ({ tracks, durationMs }) {
  const namesByStartMs = new Map()
  for (const track of tracks.filter(({ atMs }) => atMs !== null && Math.round(atMs) < durationMs)) {
    const startMs = Math.round(track.atMs)
    namesByStartMs.set(startMs, [...namesByStartMs.get(startMs) ?? [], formatTrackName(track)])
  }
  if (namesByStartMs.size > 0 && !namesByStartMs.has(0)) namesByStartMs.set(0, ['Intro'])

  const startTimesMs = [...namesByStartMs.keys()].sort((first, second) => first - second)
  return startTimesMs.map((startMs, index) => ({ startMs, endMs: startTimesMs[index + 1] ?? durationMs, title: namesByStartMs.get(startMs).join(' / ') }))
}

/** FFmpeg's metadata file. User text travels only in this file, never as an argument. */
export function formatMetadataFile ({ title, chapters }) {
  const chapterLines = chapters.flatMap(chapter =>
    ['[CHAPTER]', 'TIMEBASE=1/1000', `START=${chapter.startMs}`, `END=${chapter.endMs}`, `title=${escapeValue(chapter.title)}`]
  )
  return [';FFMETADATA1', `title=${escapeValue(title)}`, ...chapterLines, ''].join('\n')
}

// FFmpeg joins the next line to one that ends in a backslash, even an escaped one, so a space follows it.
function escapeValue (text) {
  return convertToSingleLine(text).replace(/[=;#\\]/g, '\\$&').replace(/\\$/, '\\ ')
}
