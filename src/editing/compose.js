import { createClips } from './clips.js'
import { createEditor } from './editor.js'
import { createTimelineRenderer } from './timeline-renderer.js'

export function composeEditing ({ library, mediaStore, temporaryFiles, tasks, notices, clock }) {
  const renderer = createTimelineRenderer({ library, mediaStore, temporaryFiles })

  return {
    editor: createEditor({ library, mediaStore, tasks, notices, clock, renderer }),
    clips: createClips({ library, tasks, renderer })
  }
}
