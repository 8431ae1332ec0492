import { createConnections } from './connections.js'
import { createPublishQueue } from './publish-queue.js'
import { createSignInPrompt } from './sign-in-prompt.js'

export function composePublishing ({
  store, clock, api, accountKey, storage, notices, library, mediaStore, temporaryFiles, assetAudio, exporter,
  keepAwake, secureStore, systemBrowser, createPublisher
}) {
  const signInPrompt = createSignInPrompt({ systemBrowser })
  const publisher = createPublisher({ api, secureStore, signInPrompt, mediaStore, temporaryFiles })
  const connections = createConnections({ store, storage, accountKey, publisher })
  const publishQueue = createPublishQueue({ store, clock, keepAwake, notices, library, mediaStore, assetAudio, exporter, connections, publisher })
  return { signInPrompt, publisher, connections, publishQueue }
}
