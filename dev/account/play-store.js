import { randomUUID } from 'node:crypto'
import express from 'express'
import { jwtVerify } from 'jose'
import { startLoopbackServer } from '../publishing/loopback-server.js'
import { APP_ID, PRODUCT_ID, getLoopbackUrl } from './project.js'
import { playKeys, testAuthority } from './store-credentials.js'

const PURCHASES_PATH = '/androidpublisher/v3/applications/:packageName/purchases'
const PURCHASE_PATH = `${PURCHASES_PATH}/products/:productId/tokens/:token`
const PURCHASE_STATES = { purchased: 0, revoked: 1, pending: 2 }

function createPlayApi ({ purchases }) {
  const router = express.Router()
  const accessToken = randomUUID()

  function requireAccessToken (request, response, next) {
    if (request.get('Authorization') !== `Bearer ${accessToken}`) return response.sendStatus(401)
    next()
  }

  function findPurchase (request, response, next) {
    const { packageName, productId, token } = request.params
    const purchase = purchases.get(token)
    if (purchase?.appId !== packageName || purchase.productId !== productId) return response.sendStatus(400)
    response.locals.purchase = purchase
    next()
  }

  router.post('/token', express.urlencoded(), async (request, response) => {
    const audience = `${getLoopbackUrl(request.socket.localPort)}/token`
    const result = await jwtVerify(request.body.assertion, playKeys.publicKey, { audience }).catch(() => null)
    if (result?.payload.scope !== 'https://www.googleapis.com/auth/androidpublisher') return response.status(400).json({ error: 'invalid_grant' })
    response.json({ access_token: accessToken, token_type: 'Bearer', expires_in: 3599 })
  })

  router.use(PURCHASES_PATH, requireAccessToken)

  // One purchase per page, so that two refunds exercise the pagination.
  router.get(`${PURCHASES_PATH}/voidedpurchases`, (request, response) => {
    const voidedPurchases = [...purchases]
      .filter(([, { state }]) => state === 'revoked')
      .map(([purchaseToken, { revocationDate }]) => ({ purchaseToken, voidedTimeMillis: String(revocationDate) }))
    const nextIndex = Number(request.query.token ?? 0) + 1
    const tokenPagination = nextIndex < voidedPurchases.length ? { nextPageToken: String(nextIndex) } : undefined
    response.json({ voidedPurchases: voidedPurchases.slice(nextIndex - 1, nextIndex), tokenPagination })
  })

  router.get(PURCHASE_PATH, findPurchase, (request, response) => {
    const { state, isAcknowledged } = response.locals.purchase
    response.json({ kind: 'androidpublisher#productPurchase', purchaseState: PURCHASE_STATES[state], acknowledgementState: Number(isAcknowledged) })
  })

  router.post(`${PURCHASE_PATH}\\:acknowledge`, findPurchase, (request, response) => {
    const { purchase } = response.locals
    if (purchase.refusesAcknowledgement) return response.sendStatus(503)
    purchase.isAcknowledged = true
    response.sendStatus(204)
  })
  return router
}

function createSimulatorApi ({ purchases }) {
  const router = express.Router()

  // Issues the receipt of a new purchase, or a fresh receipt for an earlier one.
  router.post('/receipts', express.json(), async (request, response) => {
    const { store, id, appId = APP_ID, productId = PRODUCT_ID, state = 'purchased', refusesAcknowledgement = false } = request.body
    const revocationDate = state === 'revoked' ? Date.now() : undefined
    if (store === 'play') {
      purchases.set(id, { isAcknowledged: false, ...purchases.get(id), appId, productId, state, revocationDate, refusesAcknowledgement })
      return response.json({ store, id, token: id })
    }
    response.json({ store, id, token: await testAuthority.signTransaction({ originalTransactionId: id, bundleId: appId, productId, revocationDate }) })
  })

  router.get('/purchases/:token', (request, response) => {
    response.json(purchases.get(request.params.token))
  })
  return router
}

/** Simulates the part of the Google Play Developer API that the functions use, and issues both stores' receipts under `/simulator`. */
export function startPlayStore ({ ports }) {
  const purchases = new Map()
  const handleRequest = express().use(createPlayApi({ purchases })).use('/simulator', createSimulatorApi({ purchases }))
  return startLoopbackServer({ port: ports.playStore, handleRequest })
}
