// Manages the shared Track ID catalogue. The Admin SDK finds the project and credentials in the environment:
// GOOGLE_CLOUD_PROJECT with GOOGLE_APPLICATION_CREDENTIALS, or with FIRESTORE_EMULATOR_HOST.
import { formatDuration } from '#app/common/format.js'
import { readReferenceFile } from '#app/track-id/reference-file.js'
import { firestoreReferenceStore } from '../functions/track-id/reference-store.js'
import { addReference } from '../functions/track-id/references.js'
import { listPickedFiles } from './node/picked-files.js'
import { runWithTemporaryMedia } from './node/temporary-media.js'

const USAGE = 'Usage: node cli/catalogue.js add <file or directory>... | list | remove <id>...'

const { catalogue } = firestoreReferenceStore

const formatTrack = ({ id, durationMs, artist, title }) => [id, formatDuration(durationMs), artist, title].join('\t')

function reportFailure (message) {
  console.error(message)
  process.exitCode = 1
}

async function addTracks (sourcePaths) {
  const files = (await Promise.all(sourcePaths.map(listPickedFiles))).flat()
  await runWithTemporaryMedia(async services => {
    for (const file of files) {
      try {
        const { track } = await addReference({ collection: catalogue, ...await readReferenceFile({ ...services, file }) })
        console.log(formatTrack(track))
      } catch (error) {
        const isRefusedFile = error.name === 'UserError' || error.code === 'invalid-argument'
        if (!isRefusedFile) throw error
        reportFailure(`${file.name}: ${error.message}`)
      }
    }
  })
}

async function listTracks () {
  for (const track of await catalogue.listTracks()) console.log(formatTrack(track))
}

async function removeTracks (ids) {
  const knownIds = new Set((await catalogue.listTracks()).map(track => track.id))
  for (const id of ids) {
    if (knownIds.has(id)) await catalogue.removeReference(id)
    else reportFailure(`The catalogue has no track with id "${id}"`)
  }
}

function runCommand ([command, ...args]) {
  if (command === 'add' && args.length > 0) return addTracks(args)
  if (command === 'list' && args.length === 0) return listTracks()
  if (command === 'remove' && args.length > 0) return removeTracks(args)
  throw new Error(USAGE)
}

try {
  await runCommand(process.argv.slice(2))
} catch (error) {
  reportFailure(error.message)
}
