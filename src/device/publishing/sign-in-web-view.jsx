import { isRedirectUrl } from '#app/publishing/authorization.js'

// The library hands a URL outside this list to the system and never calls onShouldStartLoadWithRequest for it.
const ORIGIN_WHITELIST = ['https://*', 'http://*', 'boothtape://*']

/** Returns the component that shows a service's sign-in page. It calls `onRedirect(url)`, possibly twice, and `onError()`. */
export function createSignInWebView ({ WebView }) {
  return function SignInWebView ({ url, onRedirect, onError }) {
    function reportRedirect (event) {
      const isRedirect = isRedirectUrl(event.url)
      if (isRedirect) onRedirect(event.url)
      return isRedirect
    }

    // Android waits 250 ms for the answer and then loads the redirect, which arrives as a navigation and as an error.
    function handleError (event) {
      event.preventDefault()
      if (!reportRedirect({ url: event.nativeEvent.url ?? '' })) onError()
    }

    return (
      <WebView
        incognito
        startInLoadingState
        source={{ uri: url }}
        originWhitelist={ORIGIN_WHITELIST}
        onShouldStartLoadWithRequest={request => !reportRedirect(request)}
        onNavigationStateChange={reportRedirect}
        onError={handleError}
      />
    )
  }
}
