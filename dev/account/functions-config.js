import { APP_ID, PRODUCT_ID, getLoopbackUrl } from './project.js'
import { getPlayServiceAccount, testAuthority } from './store-credentials.js'

export function getFunctionsConfig ({ ports }) {
  const playStoreUrl = getLoopbackUrl(ports.playStore)

  return {
    params: {
      MAIL_FROM: 'Boothtape <sign-in@boothtape.test>',
      // Every preview and test signs in from one address.
      SIGN_IN_REQUESTS_PER_CALLER_PER_HOUR: 10000,
      UNLOCK_PRODUCT_ID: PRODUCT_ID,
      APP_STORE_BUNDLE_ID: APP_ID,
      APP_STORE_ENVIRONMENTS: 'Sandbox',
      APP_STORE_ROOT_CERTIFICATES: testAuthority.rootCertificate,
      PLAY_PACKAGE_NAME: APP_ID,
      PLAY_API_URL: playStoreUrl
    },
    secrets: {
      HASH_KEY: 'development-hash-key',
      SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
      PLAY_SERVICE_ACCOUNT: JSON.stringify(getPlayServiceAccount(playStoreUrl))
    }
  }
}
