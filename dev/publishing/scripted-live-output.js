import { createObservable } from '#app/common/observable.js'

export const LIVE_FAULTS = ['none', 'slow', 'down']

/** Makes any LiveOutput fail on demand. `slow` hides its progress, and `down` drops every connection. */
export function createLiveOutputScript () {
  const fault = createObservable('none')

  function connect (encoder, { ingest, signal, onProgress }) {
    const abortController = new AbortController()
    const dropIfDown = () => { if (fault.get() === 'down') abortController.abort() }
    const unsubscribe = fault.subscribe(dropIfDown)
    signal.addEventListener('abort', () => abortController.abort())

    const stream = encoder.connect({
      ingest,
      signal: abortController.signal,
      onProgress: statistics => { if (fault.get() === 'none') onProgress(statistics) }
    })
    dropIfDown()
    return { ...stream, finished: stream.finished.finally(unsubscribe) }
  }

  function wrapLiveOutput (liveOutput) {
    return {
      async open (picture) {
        const encoder = await liveOutput.open(picture)
        return { ...encoder, connect: request => connect(encoder, request) }
      }
    }
  }

  return { fault, wrapLiveOutput }
}
