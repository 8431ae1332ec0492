import { UserError } from '#app/common/errors.js'
import { formatCount } from '#app/common/format.js'
import { getAssetCues, requireAssetRecord } from '#app/editing/asset-timeline.js'
import { getExportFileName } from '#app/media/export-metadata.js'
import { formatCueSheet, formatTracklistText, formatVideoChapters, hasEnoughChapters } from './format-tracklist.js'

/**
 * The tracklist of `asset` in the format 'text', 'cue' or 'chapters', with times mapped through its Edit.
 * Returns `{ text, note }` and for a cue sheet its `fileName`, or `{ error }` when the format cannot hold these tracks.
 */
export function createTracklistExport ({ sessions, asset, format }) {
  const { durationMs } = requireAssetRecord({ sessions, asset })
  const { tracks } = getAssetCues({ sessions, asset })
  if (tracks.length === 0) return { error: 'No track plays in this version. Choose another.' }
  if (format === 'text') return { text: formatTracklistText({ tracks }) }

  const untimedCount = tracks.filter(track => track.atMs === null).length
  const note = untimedCount > 0 ? `Left out: ${formatCount(untimedCount, 'track')} without a time.` : undefined
  if (format === 'chapters') {
    return hasEnoughChapters({ tracks, durationMs })
      ? { text: formatVideoChapters({ tracks, durationMs }), note }
      : { error: 'Video chapters need three tracks with times at least 10 seconds apart. Add more, or share as text.' }
  }

  if (untimedCount === tracks.length) return { error: 'A cue sheet needs times. Add some, or share as text.' }
  // A cue player opens the file that the sheet names, so the name is that of the exported WAV.
  const audioFileName = getExportFileName({ sessions, asset, format: 'wav' })
  const text = formatCueSheet({ tracks, title: sessions[asset.sessionId].title, audioFileName })
  return { text, note, fileName: audioFileName.replace(/wav$/, 'cue') }
}

export function createTracklistSharing ({ library, mediaStore, temporaryFiles, shareSheet }) {
  async function shareTracklist ({ asset, format }) {
    const { text, fileName, error } = createTracklistExport({ sessions: library.getSessionsById(), asset, format })
    if (error) throw new UserError(error)
    if (format !== 'cue') return shareSheet.shareText(text)

    // The receiving app may read the file after the sheet closes, so it stays until the next launch.
    const directory = await temporaryFiles.createDirectory()
    const path = `${directory}/${fileName}`
    await mediaStore.write(path, 0, new TextEncoder().encode(text))
    await shareSheet.shareFile({ path, mimeType: 'application/x-cue' })
  }

  return { shareTracklist }
}
