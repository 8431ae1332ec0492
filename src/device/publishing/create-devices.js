import { Linking } from 'react-native'
import { WebView } from 'react-native-webview'
import { createLiveOutput } from '#app/live/live-output.js'
import { createPublisher } from '#app/publishing/publisher.js'
import { createFileBodyRunner } from './request-body.js'
import rootCertificates from './root-certificates.json'
import { createSignInWebView } from './sign-in-web-view.jsx'
import { createSystemBrowser } from './system-browser.js'

/** The Publisher and the LiveOutput depend on the signed-in account's services, so the entry point supplies their factories. */
export function createPublishingDevices () {
  return {
    SignInWebView: createSignInWebView({ WebView }),
    systemBrowser: createSystemBrowser({ Linking }),
    createPublisher: dependencies => createPublisher({ ...dependencies, runWithRequestBody: createFileBodyRunner(dependencies) }),
    createLiveOutput: dependencies => createLiveOutput({ ...dependencies, rootCertificates })
  }
}
