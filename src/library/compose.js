import { createObservable } from '#app/common/observable.js'
import { createAssetAudio } from './asset-audio.js'
import { createMarks } from './marks.js'

export function composeLibrary ({ library, mediaStore, tasks, editor, mastering, clips }) {
  return {
    assetAudio: createAssetAudio({ library, mediaStore, tasks, editor, mastering, clips }),
    marks: createMarks({ library }),
    /** Where the user left the Library page, so that it is the same on return. */
    libraryView: createObservable({ query: '', firstVisibleIndex: 0 })
  }
}
