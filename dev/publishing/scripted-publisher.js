import { CancelledError, UserError, throwIfCancelled } from '#app/common/errors.js'
import { createObservable } from '#app/common/observable.js'
import { TemporaryError, TokenRefusedError } from '#app/publishing/publish-errors.js'

const rejectWith = createError => async () => { throw createError() }
const failBusy = rejectWith(() => new TemporaryError('The service is busy.'))
const failRefused = rejectWith(() => new TokenRefusedError())

async function stallUpload ({ signal, onProgress }) {
  await onProgress(0.41)
  throwIfCancelled(signal)
  await new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(new CancelledError())))
}

/** The methods that each fault replaces. */
export const PUBLISHER_FAULTS = {
  none: {},
  stalled: { upload: stallUpload },
  busy: { upload: failBusy, getStatus: failBusy, listLiveEvents: failBusy, getLiveIngest: failBusy },
  tokenRefused: { upload: failRefused, getStatus: failRefused, listLiveEvents: failRefused, getLiveIngest: failRefused },
  accountFull: { upload: rejectWith(() => new UserError('Your account is full. Free up space there and retry.')) },
  slowProcessing: { getStatus: async () => ({ state: 'processing' }) },
  fileRejected: { getStatus: async () => ({ state: 'failed', reason: 'The audio matches a blocked recording.' }) },
  loading: { listServices: () => new Promise(() => {}) },
  notConfigured: { listServices: async () => [] },
  unreachable: { listServices: rejectWith(() => new TemporaryError('Boothtape could not be reached. Check your connection and try again.')) }
}

/** Makes any Publisher fail on demand: set `fault` to a key of PUBLISHER_FAULTS. */
export function createPublisherScript () {
  const fault = createObservable('none')

  function wrapPublisher (publisher) {
    const wrapMethod = name => request => (PUBLISHER_FAULTS[fault.get()][name] ?? publisher[name])(request)
    return Object.fromEntries(Object.keys(publisher).map(name => [name, wrapMethod(name)]))
  }

  return { fault, wrapPublisher }
}
