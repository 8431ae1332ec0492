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

const getReceiptId = token => `play-${createHash('sha256').update(token).digest('hex')}`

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

  async function callPurchasesApi (path, init) {
    const url = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`
    return sendRequest(url, { ...init, headers: { Authorization: `Bearer ${await fetchAccessToken()}` } })
  }

  const getPurchasePath = token => `products/${productId}/tokens/${encodeURIComponent(token)}`

  return {
    /** Resolves to `{ receiptId, needsAcknowledgement }` or `{ isPending: true }`, or throws `permission-denied`. */
    async verifyPurchase (token) {
      if (!/^\w[\w.-]*$/.test(token)) throw createReceiptRefusal('format')
      const response = await callPurchasesApi(getPurchasePath(token), { expectedErrorStatuses: UNKNOWN_TOKEN_STATUSES })
      if (!response.ok) throw createReceiptRefusal('unknownToken')

      const purchase = await response.json()
      if (purchase.productId && purchase.productId !== productId) throw createReceiptRefusal('product')
      if (purchase.purchaseState === PENDING) return { isPending: true }
      if (purchase.purchaseState !== PURCHASED) throw createReceiptRefusal('revoked')
      return { receiptId: getReceiptId(token), needsAcknowledgement: purchase.acknowledgementState === 0 }
    },

    async acknowledgePurchase (token) {
      await callPurchasesApi(`${getPurchasePath(token)}:acknowledge`, { method: 'POST' })
    },

    /** Resolves to `{ receiptId, revokedAtMs }` for each purchase that was refunded or charged back in the last 30 days. */
    async listRefunds () {
      const refunds = []
      let pageToken
      do {
        const response = await callPurchasesApi(pageToken ? `voidedpurchases?token=${encodeURIComponent(pageToken)}` : 'voidedpurchases')
        const { voidedPurchases = [], tokenPagination } = await response.json()
        refunds.push(...voidedPurchases.map(purchase => ({ receiptId: getReceiptId(purchase.purchaseToken), revokedAtMs: Number(purchase.voidedTimeMillis) })))
        pageToken = tokenPagination?.nextPageToken
      } while (pageToken)
      return refunds
    }
  }
}
