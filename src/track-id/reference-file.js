import { UserError } from '#app/common/errors.js'
import { assertFreeSpace } from '#app/files/free-space.js'
import { createDamagedFileError, inspectMedia } from '#app/media/inspect-media.js'
import { TranscoderError } from '#app/media/transcoder.js'
import { normalizeName } from '#app/tracklist/track-input.js'
import { encodeExcerpt } from './excerpts.js'

// The same limits as in functions/track-id/limits.js.
export const MAX_REFERENCE_MS = 30 * 60000
export const MAX_TAG_LENGTH = 200

const FALLBACK_TITLE = 'Untitled track'

/** Reads a PickedFile in any import format as `{ artist, title, bytes }`. No copy of the audio remains. */
export function readReferenceFile ({ transcoder, mediaStore, temporaryFiles, file, signal }) {
  return temporaryFiles.runInDirectory(async directory => {
    const path = `${directory}/source`
    await assertFreeSpace({ mediaStore, sizeBytes: file.sizeBytes ?? 0 })
    await mediaStore.put(file.uri, path).catch(cause => {
      throw new UserError('This file could not be opened. If it is in the cloud, download it to this phone first.', { cause })
    })

    const media = await inspectMedia({ transcoder, mediaStore, path })
    if (!media.audio) throw new UserError('This file has no audio.')
    if (media.durationMs > MAX_REFERENCE_MS) throw new UserError(`This track is longer than ${MAX_REFERENCE_MS / 60000} minutes.`)

    const inputArgs = [...media.inputArgs, '-map', `0:${media.audio.index}`]
    const bytes = await encodeExcerpt({ transcoder, mediaStore, directory, inputArgs, durationMs: MAX_REFERENCE_MS, signal }).catch(error => {
      throw error instanceof TranscoderError ? createDamagedFileError(error) : error
    })
    return { ...chooseNames({ tags: media.tags, fileName: file.name }), bytes }
  })
}

// Cutting can split a surrogate pair, so the text is cleaned again afterwards.
const cleanTag = (text = '') => normalizeName(normalizeName(text).slice(0, MAX_TAG_LENGTH))

/** Tags come first. Without a title tag, a file name is read as "Artist - Title" or as a title. */
export function chooseNames ({ tags, fileName }) {
  const artist = cleanTag(tags.artist) || cleanTag(tags.album_artist)
  if (cleanTag(tags.title)) return { artist, title: cleanTag(tags.title) }

  const stem = fileName.replace(/\.\w{2,4}$/, '')
  const [, namedArtist = '', namedTitle = stem] = stem.match(/^(?:\d{1,2} - )?(.+?) - (.+)$/) ?? []
  const isTrackNumber = /^\d{1,2}$/.test(namedArtist)
  return { artist: artist || (isTrackNumber ? '' : cleanTag(namedArtist)), title: cleanTag(namedTitle) || FALLBACK_TITLE }
}
