import { createTracklistSharing } from './tracklist-sharing.js'
import { createTracklists } from './tracklists.js'

export function composeTracklist ({ library, mediaStore, temporaryFiles, mediaPicker, shareSheet }) {
  return {
    tracklists: createTracklists({ library, mediaStore, temporaryFiles, mediaPicker }),
    tracklistSharing: createTracklistSharing({ library, mediaStore, temporaryFiles, shareSheet })
  }
}
