import { UserError } from '#app/common/errors.js'
import { getFileName } from '#app/files/media-store.js'

const ANY_TYPE = ['*/*']
const ANDROID_AUDIO_TYPES = ['audio/*', 'application/ogg', 'application/octet-stream', 'video/mp4', 'video/quicktime']

/** A MediaPicker on @dr.pogodin/react-native-fs (`fileSystem`) and react-native-image-picker. */
export function createMediaPicker ({ fileSystem, launchImageLibrary, platform }) {
  // The picker gives only an opaque URI. The patched `stat` resolves its name.
  async function describeFile (uri) {
    const stats = await fileSystem.stat(uri).catch(() => null)
    return { uri, name: getFileName(stats?.originalFilepath ?? ''), sizeBytes: stats?.size ?? null }
  }

  async function pickFiles ({ mimeTypes, multiple = false }) {
    const uris = await fileSystem.pickFile({ mimeTypes, pickerType: multiple ? 'multipleFiles' : 'singleFile' })
    return Promise.all(uris.map(describeFile))
  }

  async function pickVideo () {
    // `current` asks iOS for the file as it is, without a slow conversion.
    const { didCancel, errorCode, assets } = await launchImageLibrary({ mediaType: 'video', assetRepresentationMode: 'current' })
    if (didCancel) return null
    if (errorCode || !assets?.[0]?.uri) {
      throw new UserError('That video could not be opened. Check that it is downloaded to this phone and that there is space for a copy.', { code: 'pick-failed' })
    }
    const [{ uri, originalPath, fileName = '', fileSize = null }] = assets

    // Android makes no copy when a gallery answers with a file URI, and `uri` is then the user's own file.
    async function removeCopy () {
      if (uri !== originalPath) await fileSystem.unlink(decodeURIComponent(uri.replace('file://', '')))
    }
    return { uri, name: fileName, sizeBytes: fileSize, release: removeCopy }
  }

  return {
    // iOS has no `audio/*`, and no MIME type for several of the formats. The importer checks the content anyway.
    pickAudio: ({ multiple } = {}) => pickFiles({ mimeTypes: platform === 'ios' ? ANY_TYPE : ANDROID_AUDIO_TYPES, multiple }),
    pickDocument: async () => (await pickFiles({ mimeTypes: ANY_TYPE }))[0] ?? null,
    pickVideo
  }
}
