import fs from 'node:fs/promises'
import path from 'node:path'
import { UserError } from '#app/common/errors.js'
import { inspectMedia } from '#app/media/inspect-media.js'
import { composeTrackId } from '#app/track-id/compose.js'
import { readReferenceFile } from '#app/track-id/reference-file.js'
import { listSuggestions } from '#app/track-id/suggestions.js'
import { launchDiskCore } from '#dev/fakes/node-core.js'
import { runWithTemporaryMedia } from '#cli/node/temporary-media.js'

/** Adds PickedFiles to the account of `api`, titled by file name. Returns a line for each file that was refused. */
export function addReferenceFiles ({ api, files }) {
  return runWithTemporaryMedia(async services => {
    const refusals = []
    for (const file of files) {
      try {
        const { bytes } = await readReferenceFile({ ...services, file })
        await api.callFunction('addReferenceTrack', { bytes, query: { artist: '', title: path.parse(file.name).name } })
      } catch (error) {
        if (!(error instanceof UserError)) throw error
        refusals.push(`${file.name}: ${error.message}`)
      }
    }
    return refusals
  })
}

/** Runs the app's Track ID on the WAV at `mixPath`, of any rate and depth. Returns the suggestions. */
export function identifyFile ({ api, mixPath }) {
  return runWithTemporaryMedia(async media => {
    const services = { ...await launchDiskCore({ directory: media.directory }), transcoder: media.transcoder }
    const { library, mediaStore, clock } = services
    const { id, directory, audioPath } = library.allocateSession()
    await mediaStore.createDirectory(directory)
    await fs.symlink(await fs.realpath(mixPath), mediaStore.getAbsolutePath(audioPath))
    const { container, durationMs } = await inspectMedia({ ...services, path: audioPath })
    if (container !== 'wav') throw new Error(`The mix "${mixPath}" is not a WAV file`)
    await library.addSession({ id, audioPath, durationMs, title: path.basename(mixPath), createdAt: clock.getTimeMs(), source: 'imported', state: 'saved' })

    const { trackId } = composeTrackId({ ...services, api })
    await trackId.identifySession(id)
    const failure = trackId.failures.get()[id]
    if (failure && failure.code !== 'no-references') throw new Error(failure.message)
    return listSuggestions(library.getSession(id))
  })
}
