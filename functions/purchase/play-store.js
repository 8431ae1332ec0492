import { createHash, createPrivateKey } from 'node:crypto'
import * as logger from 'firebase-functions/logger'
import { HttpsError } from 'firebase-functions/https'
import { SignJWT } from 'jose'
import { createReceiptRefusal } from './receipt-errors.js'

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher'
const REQUEST_TIMEOUT_MS = 8000
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410]
const PURCHASED = 0
const PENDING = 2

function createOutageError (cause) {
  logger.error('Google Play request failed', cause)
  return new HttpsError('unavailable', 'Google Play did not answer. Try again in a moment.')
}

async function sendRequest (url, { expectedErrorStatuses = [], ...init }) {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) })
    .catch(error => { throw createOutageError(error) })
  if (response.ok || expectedErrorStatuses.includes(response.status)) return response
  throw createOutageError({ status: response.status })
}

/**
 * Verifies and acknowledges one-time purchases through the Google Play Developer API at `apiUrl`.
 * `serviceAccount` is a parsed service-account key file, and the only credential that is tried.
 */
export function createPlayStore ({ apiUrl, serviceAccount, packageName, productId }) {
  async function fetchAccessToken () {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(serviceAccount.client_email)
      .setAudience(serviceAccount.token_uri)
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(createPrivateKey(serviceAccount.private_key))
    const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion })
    const response = await sendRequest(serviceAccount.token_uri, { method: 'POST', body })
    return (await response.json()).access_token
  }

  async function callPurchaseApi (token, { suffix = '', ...init }) {
    const path = `applications/${packageName}/purchases/products/${productId}/tokens/${encodeURIComponent(token)}${suffix}`
    return sendRequest(`${apiUrl}/androidpublisher/v3/${path}`, { ...init, headers: { Authorization: `Bearer ${await fetchAccessToken()}` } })
  }

  return {
    /** Resolves to `{ receiptId, needsAcknowledgement }` or `{ isPending: true }`, or throws `permission-denied`. */
    async verifyPurchase (token) {
      if (!/^\w[\w.-]*$/.test(token)) throw createReceiptRefusal('format')
      const response = await callPurchaseApi(token, { expectedErrorStatuses: UNKNOWN_TOKEN_STATUSES })
      if (!response.ok) throw createReceiptRefusal('unknownToken')

      const purchase = await response.json()
      if (purchase.productId && purchase.productId !== productId) throw createReceiptRefusal('product')
      if (purchase.purchaseState === PENDING) return { isPending: true }
      if (purchase.purchaseState !== PURCHASED) throw createReceiptRefusal('revoked')
      return {
        receiptId: `play-${createHash('sha256').update(token).digest('hex')}`,
        needsAcknowledgement: purchase.acknowledgementState === 0
      }
    },

    async acknowledgePurchase (token) {
      await callPurchaseApi(token, { method: 'POST', suffix: ':acknowledge' })
    }
  }
}
