import fs from 'node:fs/promises'
import path from 'node:path'
import { pathToFileURL } from 'node:url'

/** The file at `sourcePath`, or every file below that directory, as PickedFiles in name order. Hidden files are left out. */
export async function listPickedFiles (sourcePath) {
  const stats = await fs.stat(sourcePath)
  if (!stats.isDirectory()) return [{ uri: pathToFileURL(sourcePath).href, name: path.basename(sourcePath), sizeBytes: stats.size }]

  const names = (await fs.readdir(sourcePath)).filter(name => !name.startsWith('.')).sort()
  return (await Promise.all(names.map(name => listPickedFiles(path.join(sourcePath, name))))).flat()
}
