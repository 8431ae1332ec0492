import path from 'node:path'
import { parseTracklistFile } from '#app/tracklist/parse-tracklist.js'
import { createDiskMediaStore } from '#cli/node/disk-media-store.js'

export const usage = '<file>'
export const positionalCount = 1
export const options = {}

export async function runJob ([filePath]) {
  const mediaStore = createDiskMediaStore({ rootDirectory: path.dirname(filePath) })
  const { entries, skippedLines } = await parseTracklistFile({ mediaStore, path: path.basename(filePath) })
  for (const line of skippedLines) console.error(`Not understood: ${line}`)
  return { entries }
}
