import { CancelledError, UserError } from '#app/common/errors.js'
import { createObservable } from '#app/common/observable.js'
import { isRedirectUrl } from './authorization.js'

/**
 * @typedef {object} SystemBrowser
 * @property {(url: string) => Promise<void>} open
 * @property {(listener: (url: string) => void) => () => void} subscribe Reports each link that opens the app.
 */

/** The sign-in page of an outside service. `SignInScreen` shows `request`, which is `{ serviceId, title, browser, url }` or null. */
export function createSignInPrompt ({ systemBrowser }) {
  const request = createObservable(null)
  let pending = null

  function settleRequest (error, redirectUrl) {
    if (!pending) return
    const { resolve, reject, unsubscribe } = pending
    pending = null
    unsubscribe()
    request.set(null)
    if (error) reject(error)
    else resolve(redirectUrl)
  }

  const cancel = () => settleRequest(new CancelledError())

  /** A web view can report one redirect twice, so only the first call has an effect. */
  function handleUrl (url) {
    if (isRedirectUrl(url)) settleRequest(null, url)
  }

  /** Resolves to the redirect URL, or rejects with CancelledError when the user closes the page. */
  function open ({ service: { id: serviceId, displayName: title, browser }, url }) {
    cancel()
    return new Promise((resolve, reject) => {
      pending = { resolve, reject, unsubscribe: systemBrowser.subscribe(handleUrl) }
      request.set({ serviceId, title, browser, url })
      // The system's error message repeats the URL, so it is not kept as the cause.
      if (browser === 'system') systemBrowser.open(url).catch(() => settleRequest(new UserError('No browser could be opened. Install one and try again.')))
    })
  }

  return { request, open, handleUrl, cancel, dispose: async () => cancel() }
}
