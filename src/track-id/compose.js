import { createMyTracks } from './my-tracks.js'
import { createTrackId } from './track-id.js'

export function composeTrackId ({ store, api, transcoder, mediaStore, temporaryFiles, library, tasks, notices }) {
  const myTracks = createMyTracks({ api, transcoder, mediaStore, temporaryFiles, tasks, notices })
  const trackId = createTrackId({ store, api, transcoder, mediaStore, temporaryFiles, library, tasks, notices, myTracks })
  return { myTracks, trackId }
}
