import { parseTrackName, parseTrackPath } from './track-name.js'

export const isM3uPlaylist = text => /^[ \t]*#EXT(?:M3U|INF:)/im.test(text)

/** The playlist holds track lengths only. DJs overlap and shorten tracks, so their sum is no start time. */
export function parseM3uPlaylist (text) {
  const entries = []
  let hasDescription = false
  for (const line of text.split('\n').map(line => line.trim()).filter(Boolean)) {
    const description = /^#EXTINF:[^,]*,(.+)$/i.exec(line)?.[1]
    if (description) {
      entries.push({ atMs: null, ...parseTrackName(description) })
      hasDescription = true
    } else if (!line.startsWith('#')) {
      if (!hasDescription) entries.push({ atMs: null, ...parseTrackPath(line) })
      hasDescription = false
    }
  }
  return { formatName: 'M3U playlist', entries, skippedLines: [] }
}
