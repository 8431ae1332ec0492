import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { addReferenceFiles, identifyFile } from '#dev/track-id/identify-file.js'
import { createLocalTrackIdApi } from '#dev/track-id/local-api.js'
import { listPickedFiles } from '#cli/node/picked-files.js'
import { probeMedia } from '../ffmpeg.js'
import { planMix, renderMix, scoreSuggestions } from './dj-mix.js'

/** The files of `musicDirectory` as tracks for `planMix`. */
export async function listMusicTracks (musicDirectory) {
  const tracks = []
  for (const file of await listPickedFiles(musicDirectory)) {
    const { format } = await probeMedia(fileURLToPath(file.uri))
    tracks.push({ file, title: path.parse(file.name).name, path: fileURLToPath(file.uri), durationMs: 1000 * format.duration })
  }
  return tracks
}

/** Mixes `tracks` into `mixPath`, indexes three quarters of them, runs Track ID and returns its score. */
export async function scoreMix ({ tracks, seed, mixPath }) {
  const plan = planMix({ tracks, seed })
  await renderMix({ plan, outputPath: mixPath })
  const api = createLocalTrackIdApi()
  await addReferenceFiles({ api, files: plan.filter(entry => entry.isIndexed).map(entry => entry.file) })
  return scoreSuggestions({ plan, suggestions: await identifyFile({ api, mixPath }) })
}
