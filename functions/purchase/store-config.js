import { defineSecret, defineString } from 'firebase-functions/params'
import { createAppStore } from './app-store.js'
import { createPlayStore } from './play-store.js'

const productId = defineString('UNLOCK_PRODUCT_ID')
const bundleId = defineString('APP_STORE_BUNDLE_ID')
const environments = defineString('APP_STORE_ENVIRONMENTS')
const rootCertificates = defineString('APP_STORE_ROOT_CERTIFICATES')
const packageName = defineString('PLAY_PACKAGE_NAME')
const playApiUrl = defineString('PLAY_API_URL')
export const playServiceAccount = defineSecret('PLAY_SERVICE_ACCOUNT')

const splitList = text => text.split(',').map(item => item.trim()).filter(Boolean)

export function createConfiguredAppStore () {
  return createAppStore({
    rootCertificates: splitList(rootCertificates.value()),
    environments: splitList(environments.value()),
    bundleId: bundleId.value(),
    productId: productId.value()
  })
}

/** False until there is an Android release. */
export const isPlayConfigured = () => Boolean(JSON.parse(playServiceAccount.value()).private_key)

export function createConfiguredPlayStore () {
  return createPlayStore({
    apiUrl: playApiUrl.value(),
    serviceAccount: JSON.parse(playServiceAccount.value()),
    packageName: packageName.value(),
    productId: productId.value()
  })
}
