import { Linking } from 'react-native'
import { fromByteArray } from 'react-native-quick-base64'
import { WebView } from 'react-native-webview'
import { createLiveOutput } from '#app/live/live-output.js'
import { createPublisher } from '#app/publishing/publisher.js'
import { createRequestBodyEncoder } from './request-body.js'
import { createSignInWebView } from './sign-in-web-view.jsx'
import { createSystemBrowser } from './system-browser.js'

/** The Publisher and the LiveOutput depend on the signed-in account's services, so the entry point supplies their factories. */
export function createPublishingDevices () {
  const encodeRequestBody = createRequestBodyEncoder({ fromByteArray })
  return {
    SignInWebView: createSignInWebView({ WebView }),
    systemBrowser: createSystemBrowser({ Linking }),
    createPublisher: dependencies => createPublisher({ ...dependencies, encodeRequestBody }),
    createLiveOutput
  }
}
