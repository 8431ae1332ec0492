import { createLiveOutput } from '#app/live/live-output.js'
import { createPublisher } from '#app/publishing/publisher.js'
import { createPreviewSignIn } from './preview-sign-in.jsx'
import { createLiveOutputScript } from './scripted-live-output.js'
import { createPublisherScript } from './scripted-publisher.js'

/** The real adapters against the local servers, with failures on demand. */
export function createPublishingPreviewDevices ({ ports }) {
  const publisherScript = createPublisherScript()
  const liveOutputScript = createLiveOutputScript()

  return {
    ...createPreviewSignIn({ ports }),
    publisherScript,
    liveOutputScript,
    createPublisher: dependencies => publisherScript.wrapPublisher(createPublisher(dependencies)),
    createLiveOutput: dependencies => liveOutputScript.wrapLiveOutput(createLiveOutput({ ...dependencies, rootCertificates: [] }))
  }
}
