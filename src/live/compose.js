import { createLiveDestinations } from './live-destinations.js'
import { createLiveStream } from './live-stream.js'

export function composeLive ({
  store, clock, accountKey, notices, library, mediaStore, temporaryFiles, recorder, connections, publisher,
  secureStore, transcoder, titleRenderer, createLiveOutput
}) {
  const liveOutput = createLiveOutput({ transcoder, titleRenderer, mediaStore, temporaryFiles })
  return {
    liveDestinations: createLiveDestinations({ accountKey, secureStore, connections, publisher }),
    liveStream: createLiveStream({ store, clock, library, notices, recorder, liveOutput })
  }
}
