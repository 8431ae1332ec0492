import { createClips } from './clips.js'
import { createEditor } from './editor.js'
import { createHighlights } from './highlights.js'
import { createTimelinePreviews } from './timeline-previews.js'
import { createTimelineRenderer } from './timeline-renderer.js'

export function composeEditing ({ library, mediaStore, temporaryFiles, tasks, notices, clock, analyses }) {
  const renderer = createTimelineRenderer({ library, mediaStore, temporaryFiles })

  return {
    editor: createEditor({ library, tasks, notices, clock, renderer }),
    clips: createClips({ library, tasks, renderer }),
    highlights: createHighlights({ library, analyses, clock }),
    timelinePreviews: createTimelinePreviews({ library, mediaStore, analyses })
  }
}
