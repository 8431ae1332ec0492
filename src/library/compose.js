import { createAssetAudio } from './asset-audio.js'
import { createMarks } from './marks.js'

export function composeLibrary ({ library, mediaStore, tasks, editor, mastering, clips }) {
  return {
    assetAudio: createAssetAudio({ library, mediaStore, tasks, editor, mastering, clips }),
    marks: createMarks({ library })
  }
}
