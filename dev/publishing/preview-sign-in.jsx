import { useEffect } from 'react'

/** A web view (an iframe) and a system browser (a new tab) for the preview. The local OAuth server posts the redirect to them. */
export function createPreviewSignIn ({ ports }) {
  function subscribe (listener) {
    const handleMessage = ({ origin, data }) => { if (origin === `http://127.0.0.1:${ports.oauth}`) listener(data.redirectUrl) }
    window.addEventListener('message', handleMessage)
    return () => window.removeEventListener('message', handleMessage)
  }

  function SignInWebView ({ url, onRedirect }) {
    useEffect(() => subscribe(onRedirect), [onRedirect])
    return <iframe title='Sign-in page' src={url} style={{ flex: 1, border: 0 }} />
  }

  async function open (url) {
    const tab = window.open(url)
    const unsubscribe = subscribe(() => {
      unsubscribe()
      tab.close()
    })
  }

  return { SignInWebView, systemBrowser: { open, subscribe } }
}
