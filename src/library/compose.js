import { createAssetAudio } from './asset-audio.js'
import { createMarks } from './marks.js'

export function composeLibrary ({ library, mediaStore, editor, mastering, clips }) {
  return {
    assetAudio: createAssetAudio({ library, mediaStore, editor, mastering, clips }),
    marks: createMarks({ library })
  }
}
