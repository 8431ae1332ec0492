import { randomUUID } from 'node:crypto'
import { startPlayStore } from '#dev/account/play-store.js'
import { getLoopbackUrl } from '#dev/account/project.js'
import { requestJson } from '#dev/account/request-json.js'
import { getPlayServiceAccount } from '#dev/account/store-credentials.js'
import { ports } from '#test/support/emulator-user.js'
import { firestore } from './local-functions.js'

const STACK_STORE_URL = getLoopbackUrl(ports.playStore)

export function issueReceipt (purchase, storeUrl = STACK_STORE_URL) {
  return requestJson(`${storeUrl}/simulator/receipts`, { body: { id: randomUUID(), ...purchase } })
}

export async function isAcknowledged ({ token }, storeUrl = STACK_STORE_URL) {
  return (await requestJson(`${storeUrl}/simulator/purchases/${token}`)).isAcknowledged
}

export const submitReceipt = ({ api }, receipt) => api.callFunction('verifyPurchase', { body: receipt })

export const isUnlocked = async ({ uid }) => (await firestore.doc(`users/${uid}`).get()).get('unlocked')

/**
 * Points this process's functions at a new Play simulator, and resolves to its URL. The emulator does not run
 * scheduled functions, and the stack's simulator accepts only the stack's key.
 */
export async function startLocalPlayStore (testContext) {
  const { url, stop } = await startPlayStore({ ports: { playStore: 0 } })
  testContext.after(stop)
  Object.assign(process.env, { PLAY_API_URL: url, PLAY_SERVICE_ACCOUNT: JSON.stringify(getPlayServiceAccount(url)) })
  return url
}
