/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every real service. */
export const PROJECT_ID = 'demo-boothtape'
export const API_KEY = 'demo-api-key'
export const APP_ID = 'com.boothtape'
export const PRODUCT_ID = 'com.boothtape.unlock'

export const getLoopbackUrl = port => `http://127.0.0.1:${port}`
export const getFunctionsUrl = ports => `${getLoopbackUrl(ports.functions)}/${PROJECT_ID}/us-central1`
