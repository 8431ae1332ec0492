import { createEmitter } from '#app/common/emitter.js'
import { createLiveOutputScript } from '#dev/publishing/scripted-live-output.js'
import { createPublisherScript } from '#dev/publishing/scripted-publisher.js'
import { createMemoryLiveOutput } from '../publishing/memory-live-output.js'
import { createMemoryPublisher, createMemoryRemote } from '../publishing/memory-publisher.js'

export function createPublishingTestDevices ({ clock, remote = createMemoryRemote() }) {
  const publisherScript = createPublisherScript()
  const liveOutputScript = createLiveOutputScript()
  const memoryLiveOutput = createMemoryLiveOutput({ clock })
  const links = createEmitter()
  const openedUrls = []

  return {
    remote,
    publisherScript,
    liveOutputScript,
    memoryLiveOutput,
    SignInWebView: () => null,
    systemBrowser: { openedUrls, open: async url => { openedUrls.push(url) }, subscribe: links.subscribe, openLink: links.emit },
    createPublisher: dependencies => publisherScript.wrapPublisher(createMemoryPublisher({ ...dependencies, remote })),
    createLiveOutput: () => liveOutputScript.wrapLiveOutput(memoryLiveOutput)
  }
}
