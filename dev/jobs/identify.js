import fs from 'node:fs/promises'
import { addReferenceFiles, identifyFile } from '#dev/track-id/identify-file.js'
import { createLocalTrackIdApi } from '#dev/track-id/local-api.js'
import { listPickedFiles } from '#cli/node/picked-files.js'

export const usage = '<mix.wav> <referenceDirectory>'
export const positionalCount = 2
export const options = {}

export async function runJob ([mixPath, referenceDirectory]) {
  await fs.access(mixPath, fs.constants.R_OK)
  const api = createLocalTrackIdApi()
  const refusals = await addReferenceFiles({ api, files: await listPickedFiles(referenceDirectory) })
  for (const refusal of refusals) console.error(`Skipped ${refusal}`)

  const suggestions = await identifyFile({ api, mixPath })
  return { suggestions: suggestions.map(({ atMs, title, confidence }) => ({ atMs, title, confidence })) }
}
